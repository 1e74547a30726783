import { PART_NAMES } from "@lidlift/core/sync/part-names";
import type { MonthOfPlays } from "@lidlift/core/sync/schemas";
import type { ServerClock } from "../queue/server-clock";
import type { Send } from "../send-as";
import type { ProfileStorage } from "../storage/profile-storage";
import {
	fetchAllParts,
	fetchChangedParts,
	fetchManifest,
	fetchMonths,
	inBatches,
} from "./fetch-changes";
import type { Snapshot } from "./snapshot";
import {
	readIndex,
	readMonth,
	readParts,
	writeMonths,
	writeSnapshot,
	type ListedMonth,
} from "./snapshot-cache";

/** Calls must not overlap. */
interface SnapshotKeeper {
	/** Takes up the stored snapshot, unless a later one is held. Says whether all of it is now held. */
	load(): Promise<boolean>;
	/** Fetches what differs from the server, and stores it. */
	pull(): Promise<void>;
}

export function createSnapshotKeeper(
	storage: ProfileStorage,
	send: Send,
	clock: ServerClock,
	onSnapshot: (snapshot: Snapshot) => void,
): SnapshotKeeper {
	let held: Snapshot | undefined;

	function publishSnapshot(snapshot: Snapshot): Snapshot {
		held = snapshot;
		onSnapshot(snapshot);
		return snapshot;
	}

	/** Those of the wanted months that are in memory or in storage. */
	async function monthsAtHand(
		wanted: readonly ListedMonth[],
	): Promise<Map<string, MonthOfPlays>> {
		const inMemory = new Map(held?.months?.map((one) => [one.month, one]));
		const found = new Map<string, MonthOfPlays>();
		for (const listed of wanted) {
			const known = inMemory.get(listed.month);
			const month =
				known?.digest === listed.digest
					? known
					: await readMonth(storage, listed);
			if (month) found.set(month.month, month);
		}
		return found;
	}

	async function load(): Promise<boolean> {
		const index = await readIndex(storage);
		if (!index || index.pulledAt < (held?.pulledAt ?? 0)) return false;
		const { etag, pulledAt } = index;
		if (held && etag && etag === held.etag) {
			publishSnapshot({ ...held, pulledAt });
			return true;
		}

		const parts = await readParts(storage, index.parts, held?.parts);
		if (!parts) return false;
		if (!held?.months)
			publishSnapshot({ parts, months: null, etag: null, pulledAt });
		const months = await monthsAtHand(index.months ?? []);
		if (months.size !== index.months?.length) return false;
		publishSnapshot({ parts, months: [...months.values()], etag, pulledAt });
		return true;
	}

	/** Saves the clock first, so that no edit is stamped earlier than the snapshot that it was made on. */
	async function storeSnapshot(snapshot: Snapshot): Promise<boolean> {
		await clock.save();
		return writeSnapshot(storage, snapshot);
	}

	/** On a new device the shelf takes one request. */
	async function pullShelf(): Promise<Snapshot> {
		const parts = await fetchAllParts(send);
		const snapshot = publishSnapshot({
			parts,
			months: null,
			etag: null,
			pulledAt: clock.now(),
		});
		await storeSnapshot(snapshot);
		return snapshot;
	}

	async function fetchSnapshot(before: Snapshot): Promise<Snapshot> {
		const manifest = await fetchManifest(send, before.etag);
		const pulledAt = clock.now();
		if (!manifest) return { ...before, pulledAt };

		const parts = await fetchChangedParts(send, manifest.parts, before.parts);
		const found = await monthsAtHand(manifest.months);
		const lacking = manifest.months.filter(({ month }) => !found.has(month));
		for (const batch of inBatches(lacking)) {
			const fetched = await fetchMonths(send, batch);
			await writeMonths(storage, fetched);
			for (const month of fetched) found.set(month.month, month);
		}
		const matches =
			PART_NAMES.every((name) => parts[name].digest === manifest.parts[name]) &&
			manifest.months.every(
				({ month, digest }) => found.get(month)?.digest === digest,
			);
		const months = manifest.months.flatMap(
			({ month }) => found.get(month) ?? [],
		);
		return { parts, months, etag: matches ? manifest.etag : null, pulledAt };
	}

	return {
		load,
		async pull() {
			const snapshot = await fetchSnapshot(held ?? (await pullShelf()));
			const isStored = await storeSnapshot(snapshot);
			publishSnapshot({ ...snapshot, isStorageFull: !isStored });
		},
	};
}
