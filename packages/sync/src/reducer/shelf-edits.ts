import {
	addShelfRecord,
	changeShelfRecord,
} from "@lidlift/core/shelf/shelf-records";
import { renameTag } from "@lidlift/core/shelf/tags";
import {
	requireGame,
	requireShelf,
	type LocalLibrary,
	type Reducers,
} from "./local-library";
import { shelfRecordOf, withShelfRecords } from "./shelf-records";

export const shelfEdits: Reducers<"addToShelf" | "updateShelf" | "renameTag"> =
	{
		addToShelf(library, edit) {
			const { body } = edit.input;
			requireShelf(library, edit.shelfId);
			requireGame(library, body.gameId);
			const existing = shelfRecordOf(library, body.gameId);
			return withShelfRecords(library, [addShelfRecord(existing, body, edit)]);
		},

		updateShelf(library, { shelfId, input: { body } }) {
			requireShelf(library, shelfId);
			const changed = body.gameIds
				.filter((gameId) => library.games.has(gameId))
				.flatMap((gameId) => shelfRecordOf(library, gameId) ?? [])
				.map((record) => changeShelfRecord(record, body));
			return withShelfRecords(library, changed);
		},

		renameTag(library, { shelfId, input: { body } }) {
			requireShelf(library, shelfId);
			const renamedIn = (entries: LocalLibrary["shelf"]) =>
				new Map(
					[...entries].map(([id, entry]) => [id, renameTag(entry, body)]),
				);
			return {
				...library,
				shelf: renamedIn(library.shelf),
				removed: renamedIn(library.removed),
			};
		},
	};
