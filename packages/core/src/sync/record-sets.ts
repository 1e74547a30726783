import type { Account } from "../account/schemas";
import {
	mapCollections,
	type CollectionMaps,
	type RegisteredCollection,
} from "../collection-registry";
import type { RecordOf } from "../collections/define-collection";
import type { Game } from "../games/schemas";
import { byGameId, byId } from "../index-rows";
import type { Library } from "../library";
import { memoizeByIdentity } from "../memoize-by-identity";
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

// An unchanged set keeps its array, so loading the plays or pulling one record indexes no other set again.
const INDEXERS = {
	id: memoizeByIdentity(byId),
	gameId: memoizeByIdentity(byGameId),
};

export function indexSets(
	sets: Omit<RecordSets, "plays">,
): Omit<Library, "plays"> {
	const collectionMaps = mapCollections(({ name, key }) =>
		(INDEXERS[key] as (records: readonly object[]) => unknown)(sets[name]),
	);
	return {
		account: sets.account[0],
		games: INDEXERS.id(sets.games),
		people: INDEXERS.id(sets.people),
		shelf: INDEXERS.gameId(sets.shelf),
		keptAside: INDEXERS.gameId(sets.keptAside),
		removed: INDEXERS.gameId(sets.removed),
		...(collectionMaps as CollectionMaps),
	};
}
