import { getDigest } from "@lidlift/core/sync/digests";
import {
	NON_PLAY_SET_NAMES,
	SET_NAMES,
	type SetName,
} from "@lidlift/core/sync/record-sets";
import { syncRoutes } from "@lidlift/core/sync/routes";
import type { Manifest, Restore } from "@lidlift/core/sync/schemas";
import type { ServerClock } from "../queue/server-clock";
import type { Send } from "../send-as";
import type { ProfileStorage } from "../storage/profile-storage";
import { createPage, listCachedRecords, splitIntoPages } from "./pages";
import { pullSet } from "./pull-set";
import { readFormat1Cache } from "./read-format-1-cache";
import { findRollbackTime, type CachedSets, type Snapshot } from "./snapshot";
import {
	readIndex,
	readNewestPlays,
	readProgress,
	readSets,
	writeProgress,
	writeSnapshot,
} from "./snapshot-cache";

/** The server was restored, between two pulls, to its state at `backupAt`. */
export interface Rollback {
	before: Snapshot;
	after: Snapshot;
	backupAt: number;
}

interface SnapshotKeeperOptions {
	storage: ProfileStorage;
	send: Send;
	clock: ServerClock;
	onSnapshot(snapshot: Snapshot): void;
	/** Must resolve before the earlier snapshot is replaced. */
	onRollback(rollback: Rollback): Promise<void>;
}

/** Calls must not overlap. */
interface SnapshotKeeper {
	/** Loads the stored snapshot, unless a later one is in memory. Resolves to whether all of it is loaded. */
	load(): Promise<boolean>;
	/** Fetches what differs from the server, and stores it. */
	pull(): Promise<void>;
}

const MAX_PULL_ATTEMPTS = 3;
/** For a set that an older server lacks. */
const EMPTY_SET = { digest: 0, count: 0 };

function isCurrent(
	sets: CachedSets,
	name: SetName,
	manifest: Manifest,
): boolean {
	const { digest } = manifest.sets[name] ?? EMPTY_SET;
	const pages = sets[name] ?? [];
	return getDigest(pages.map((page) => [page.digest])) === digest;
}

export function createSnapshotKeeper({
	storage,
	send,
	clock,
	onSnapshot,
	onRollback,
}: SnapshotKeeperOptions): SnapshotKeeper {
	let current: Snapshot | undefined;

	function publishSnapshot(snapshot: Snapshot): void {
		current = snapshot;
		onSnapshot(snapshot);
	}

	async function load(): Promise<boolean> {
		const index = await readIndex(storage);
		if (!index && !current) await readFormat1Cache(storage, publishSnapshot);
		if (!index || index.pulledAt < (current?.pulledAt ?? 0)) return false;
		const { pulledAt, restoredAt, pageDigests } = index;
		// An older app's ETag also covers the sets that it did not pull.
		const etag = SET_NAMES.every((name) => pageDigests[name])
			? index.etag
			: null;
		if (current?.sets.plays && etag && etag === current.etag) {
			publishSnapshot({ ...current, pulledAt });
			return true;
		}

		const loaded = current?.sets;
		const [sets, newestPlays] = await Promise.all([
			readSets(storage, index, NON_PLAY_SET_NAMES, loaded),
			loaded?.plays ? undefined : readNewestPlays(storage, index),
		]);
		if (!sets) return false;
		if (!loaded?.plays)
			publishSnapshot({ sets, newestPlays, etag, pulledAt, restoredAt });
		const loadedPlays = newestPlays ? { plays: [newestPlays] } : loaded;
		const plays =
			pageDigests.plays &&
			(await readSets(storage, index, ["plays"], loadedPlays));
		if (!plays) return false;
		publishSnapshot({
			sets: { ...sets, ...plays },
			etag,
			pulledAt,
			restoredAt,
		});
		return true;
	}

	/** Saves the clock first, so that no edit is stamped earlier than the snapshot that it was made on. */
	async function storeSnapshot(snapshot: Snapshot): Promise<boolean> {
		await clock.save();
		return writeSnapshot(storage, snapshot);
	}

	async function fetchSets(
		names: readonly SetName[],
		manifest: Manifest,
		cachedSets: CachedSets = {},
	): Promise<Snapshot> {
		const pulledAt = clock.now();
		const sets = { ...cachedSets };

		async function fetchSet(name: SetName): Promise<void> {
			sets[name] ??= [];
			if (isCurrent(sets, name, manifest)) return;
			const records = await pullSet({
				send,
				name,
				pulledAt,
				summary: manifest.sets[name] ?? EMPTY_SET,
				cached: listCachedRecords(
					await readProgress(storage, name, sets[name]),
				),
				saveProgress: (fetched) =>
					writeProgress(storage, name, createPage(fetched)),
			});
			sets[name] = splitIntoPages(name, records);
		}

		await Promise.all(names.map(fetchSet));
		const restoredAt = manifest.restores.at(-1)?.restoredAt ?? 0;
		return { sets, etag: null, pulledAt, restoredAt };
	}

	/** The result has no ETag if the library kept changing during every attempt. */
	async function fetchSnapshot(
		cached: Snapshot | undefined,
		attempt = 1,
	): Promise<{ snapshot: Snapshot; restores: Restore[] }> {
		const etag = cached?.sets.plays && cached.etag;
		const {
			status,
			data: manifest,
			headers,
		} = await send(
			syncRoutes.getManifest,
			{},
			{ headers: etag ? { "If-None-Match": etag } : {} },
		);
		if (cached && status === 304)
			return { snapshot: { ...cached, pulledAt: clock.now() }, restores: [] };

		const base = cached ?? (await pullShelf(manifest));
		const snapshot = await fetchSets(SET_NAMES, manifest, base.sets);
		if (SET_NAMES.every((name) => isCurrent(snapshot.sets, name, manifest)))
			snapshot.etag = headers.etag ?? null;
		else if (attempt < MAX_PULL_ATTEMPTS)
			return fetchSnapshot(snapshot, attempt + 1);
		return { snapshot, restores: manifest.restores };
	}

	/** A new device shows its shelf before it fetches any play. */
	async function pullShelf(manifest: Manifest): Promise<Snapshot> {
		const snapshot = await fetchSets(NON_PLAY_SET_NAMES, manifest);
		publishSnapshot(snapshot);
		await storeSnapshot(snapshot);
		return snapshot;
	}

	async function pull(): Promise<void> {
		const before = current;
		const { snapshot: after, restores } = await fetchSnapshot(before);
		const backupAt = before && findRollbackTime(restores, before.restoredAt);
		if (before && backupAt !== undefined)
			await onRollback({ before, after, backupAt });
		const isStored = await storeSnapshot(after);
		publishSnapshot({ ...after, isStorageFull: !isStored });
	}

	return { load, pull };
}
