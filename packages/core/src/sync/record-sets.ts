import type { Account } from "../account/schemas";
import {
	mapCollections,
	type CollectionMaps,
	type CollectionName,
	type RegisteredCollection,
} from "../collection-registry";
import type { RecordOf } from "../collections/define-collection";
import type { Game } from "../games/schemas";
import { byGameId, byId, indexRows } from "../index-rows";
import type { Library } from "../library";
import type { Play } from "../plays/schemas";
import type { Person } from "../profile/schemas";
import type { ShelfEntry } from "../shelf/schemas";

/** A library as devices pull it. */
export type RecordSets = {
	account: [Account];
	games: Game[];
	people: Person[];
	shelf: ShelfEntry[];
	keptAside: ShelfEntry[];
	/** As they were when removed, so that Undo shows at once. */
	removed: ShelfEntry[];
	plays: Play[];
} & { [C in RegisteredCollection as C["name"]]: RecordOf<C>[] };

export type SetName = keyof RecordSets;

/** The field that identifies a record. The account is the only record of its set. */
const KEY_FIELDS: Record<SetName, string | null> = {
	account: null,
	games: "id",
	people: "id",
	shelf: "gameId",
	keptAside: "gameId",
	removed: "gameId",
	...mapCollections(({ key }) => key),
	plays: "id",
};

/** A set follows the sets that it references. */
export const SET_NAMES = Object.keys(KEY_FIELDS) as SetName[];

export const NON_PLAY_SET_NAMES = SET_NAMES.filter((name) => name !== "plays");

export function getKeyInSet(name: SetName, record: unknown): string {
	const field = KEY_FIELDS[name];
	return field ? ((record as Record<string, string>)[field] ?? "") : name;
}

export function indexSets(
	sets: Omit<RecordSets, "plays">,
): Omit<Library, "plays"> {
	const indexCollection = (name: CollectionName): Map<string, object> =>
		indexRows<object>(sets[name], (record) => getKeyInSet(name, record));
	return {
		account: sets.account[0],
		games: byId(sets.games),
		people: byId(sets.people),
		shelf: byGameId(sets.shelf),
		keptAside: byGameId(sets.keptAside),
		removed: byGameId(sets.removed),
		...(mapCollections(({ name }) => indexCollection(name)) as CollectionMaps),
	};
}
