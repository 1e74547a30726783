import type {
	Collection,
	RecordFields,
} from "../collections/define-collection";
import { mapReferences } from "../collections/references";
import { copies, type Copy } from "../copies/collection";
import { resolveCopies } from "../copies/copy-index";
import { byId } from "../index-rows";
import type { Library } from "../library";
import { toNamedGame } from "./exported-games";
import type { ExportNames } from "./exported-play";
import type { ExportedRecord } from "./format";

/** A record that names its games, and has nobody's profile id. */
export function toExportedRecord(
	collection: Pick<Collection, "name" | "references">,
	record: RecordFields,
	library: ExportNames,
): ExportedRecord {
	const games: ExportedRecord["games"] = {};
	const people: ExportedRecord["people"] = {};
	const fields = mapReferences(
		record,
		collection.references,
		({ target, id }) => {
			const game = target === "games" && library.games.get(id);
			if (game) games[id] = toNamedGame(game);
			if (target !== "people") return id;
			if (id === library.account.profile.id) return "me";
			const person = library.people.get(id);
			if (!person) return null;
			people[`@${person.handle}`] = person.displayName;
			return `@${person.handle}`;
		},
	);
	return { collection: collection.name, fields, games, people };
}

/** An archive merges the household's shelf with the games kept aside, so a game that is owned on either counts. */
function addShownStatuses(
	stored: Copy[],
	{ shelf, keptAside }: Pick<Library, "shelf" | "keptAside">,
): RecordFields[] {
	const storedById = byId(stored);
	return resolveCopies(stored, (gameId) =>
		keptAside.get(gameId)?.status === "owned"
			? "owned"
			: shelf.get(gameId)?.status,
	).map((copy) => ({
		enteredStatus: storedById.get(copy.id)?.status,
		...copy,
	}));
}

/** Takes all of a collection's records at once, because a copy's status depends on the game's other copies. */
export function toExportedRecords(
	collection: Collection,
	stored: RecordFields[],
	library: Omit<Library, "plays">,
): ExportedRecord[] {
	const records =
		collection.name === copies.name
			? addShownStatuses(stored as Copy[], library)
			: stored;
	return records.map((record) => toExportedRecord(collection, record, library));
}
