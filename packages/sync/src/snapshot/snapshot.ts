import type { Account } from "@lidlift/core/account/schemas";
import { collections } from "@lidlift/core/collection-registry";
import { listReferencedIds } from "@lidlift/core/collections/references";
import { redirectPlay } from "@lidlift/core/games/redirects";
import { memoizeByIdentity } from "@lidlift/core/memoize-by-identity";
import type { Play } from "@lidlift/core/plays/schemas";
import {
	indexSets,
	SET_NAMES,
	type RecordSets,
	type SetName,
} from "@lidlift/core/sync/record-sets";
import type { Restore } from "@lidlift/core/sync/schemas";
import type { LocalLibrary } from "../reducer/local-library";
import type { Page } from "./pages";

export type CachedSets = Partial<Record<SetName, readonly Page[]>>;

/** The server's state as of the last pull. */
export interface Snapshot {
	/** `plays` is missing until it is loaded: the shelf renders without it. */
	sets: CachedSets;
	/** The first page of the cached plays, while the others are being read. */
	newestPlays?: Page;
	/** The ETag of the manifest that every set matches. */
	etag: string | null;
	/** Server time, in milliseconds. */
	pulledAt: number;
	/** The time of the server's latest restore as of this pull, or 0. */
	restoredAt: number;
	/** Part of the snapshot is in memory only. */
	isStorageFull?: boolean;
}

/** The earliest time that the server was rolled back to by the restores after `restoredAt`, if any. */
export function findRollbackTime(
	restores: readonly Restore[],
	restoredAt: number,
): number | undefined {
	const backupTimes = restores
		.filter((restore) => restore.restoredAt > restoredAt)
		.map(({ backupAt }) => backupAt);
	return backupTimes.length > 0 ? Math.min(...backupTimes) : undefined;
}

const listData = memoizeByIdentity((pages: readonly Page[]) =>
	([] as unknown[]).concat(...pages.map(({ records }) => records)),
);

/** A record that changed during a pull may reference a game that only the next pull fetches. */
function omitDanglingRecords(sets: RecordSets): RecordSets {
	const gameIds = new Set(sets.games.map(({ id }) => id));
	const isCached = (id: string): boolean => gameIds.has(id);
	const collectionSets = collections.map(({ name, references }) => [
		name,
		sets[name].filter((record: object) =>
			listReferencedIds(record, references, "games").every(isCached),
		),
	]);
	return {
		...sets,
		...(Object.fromEntries(collectionSets) as Partial<RecordSets>),
		shelf: sets.shelf.filter(({ gameId }) => isCached(gameId)),
		keptAside: sets.keptAside.filter(({ gameId }) => isCached(gameId)),
		plays: sets.plays.filter(
			(play) => isCached(play.gameId) && play.expansionIds.every(isCached),
		),
	};
}

/** A friend's play keeps the game that its logger chose, and counts here towards that game's replacement. */
export function redirectPlays(plays: Play[], account: Account): Play[] {
	const redirects = account.gameRedirects ?? {};
	return Object.keys(redirects).length > 0
		? plays.map((play) => redirectPlay(play, redirects))
		: plays;
}

export function buildLibrary(snapshot: Snapshot): LocalLibrary {
	const pulledSets = Object.fromEntries(
		SET_NAMES.map((name) => [name, listData(snapshot.sets[name] ?? [])]),
	) as RecordSets;
	const sets = snapshot.etag ? pulledSets : omitDanglingRecords(pulledSets);
	const library = indexSets(sets);
	return {
		...library,
		plays: redirectPlays(sets.plays, library.account),
	};
}
