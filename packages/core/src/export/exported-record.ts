import type {
	Collection,
	RecordFields,
} from "../collections/define-collection";
import { mapReferences } from "../collections/references";
import { toNamedGame } from "./exported-games";
import type { ExportNames } from "./exported-play";
import type { ExportedRecord } from "./format";

/** A record that names its games, and has nobody's profile id. */
export function toExportedRecord(
	collection: Collection,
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
