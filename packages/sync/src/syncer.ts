import type { Device } from "./device";
import { oneAtATime } from "./one-at-a-time";
import { backlogOf } from "./queue/backlog";
import type { EditQueue } from "./queue/edit-queue";
import { mayBeCausedByEdit, recordFailure } from "./queue/failing-edit";
import type { QueuedEdit } from "./queue/queued-edit";
import { sendQueue } from "./queue/send-queue";
import type { ServerClock } from "./queue/server-clock";
import { findLostRecords, type LostRecord } from "./recovery/lost-records";
import { planEdits } from "./recovery/plan-edits";
import type { StateStore } from "./replica-state";
import { sendAs } from "./send-as";
import {
	createSnapshotKeeper,
	type Rollback,
} from "./snapshot/snapshot-keeper";
import type { DeviceValues } from "./storage/device-values";
import { LOST_RECORDS_VALUE } from "./storage/keys";
import type { ProfileStorage } from "./storage/profile-storage";

interface SyncerParts {
	profileId: string;
	device: Device;
	storage: ProfileStorage;
	clock: ServerClock;
	queue: EditQueue;
	store: StateStore;
	values: DeviceValues;
}

/** Brings the queue and the snapshot up to date, from storage or from the server. Nothing here rejects. */
interface Syncer {
	catchUp(): Promise<void>;
	sync(): Promise<boolean>;
	/** For good. Resolves once nothing is in flight. */
	stop(): Promise<void>;
}

const isAcknowledged = ({ outcome }: QueuedEdit): boolean =>
	outcome.state === "acknowledged";

export function createSyncer(parts: SyncerParts): Syncer {
	const { profileId, device, storage, clock, queue, store, values } = parts;
	const stopper = new AbortController();
	const send = sendAs(profileId, device.api, clock, stopper.signal);
	const snapshots = createSnapshotKeeper({
		storage,
		send,
		clock,
		onSnapshot: (snapshot) => store.update({ snapshot }),
		onRollback: handleRollback,
	});
	const inTurn = oneAtATime();
	let nextRound: Promise<boolean> | undefined;

	function attempt(work: () => Promise<void>): Promise<boolean> {
		return inTurn(work).then(
			() => true,
			(syncError: Error) => {
				if (!stopper.signal.aborted) store.update({ syncError });
				return false;
			},
		);
	}

	// The queue is read first. An edit that is gone from it is then sure to be in the snapshot.
	async function readStorage(): Promise<void> {
		const [finished] = await Promise.all([queue.load(), clock.load()]);
		const hasTheirPull = await snapshots.load();
		await queue.remove(
			finished.filter((edit) => hasTheirPull || !isAcknowledged(edit)),
		);
	}

	async function readLostRecords(): Promise<LostRecord[]> {
		return ((await values.read(LOST_RECORDS_VALUE)) ?? []) as LostRecord[];
	}

	async function writeLostRecords(records: LostRecord[]): Promise<void> {
		await values.update(LOST_RECORDS_VALUE, () =>
			records.length > 0 ? records : null,
		);
		device.onValuesChange?.();
	}

	/** Drops the lost records that another device has sent. */
	async function pruneLostRecords(): Promise<void> {
		const lostRecords = await readLostRecords();
		// With queued edits, the library is not what the server has.
		if (queue.edits().length > 0) return;
		const { library } = store.getState();
		const remaining = lostRecords.filter(
			({ set, data }) => planEdits(set, data, library).length > 0,
		);
		if (remaining.length < lostRecords.length)
			await writeLostRecords(remaining);
	}

	async function handleRollback(rollback: Rollback): Promise<void> {
		const acknowledged = queue.edits().filter(isAcknowledged);
		const lostRecords = findLostRecords(rollback, acknowledged);
		if (lostRecords.length > 0)
			await writeLostRecords([...lostRecords, ...(await readLostRecords())]);
		// The backup may lack these edits. The server ignores a repeat of those that it has.
		await queue.put(
			acknowledged.map((edit) => ({ ...edit, outcome: { state: "waiting" } })),
		);
	}

	async function pull(): Promise<void> {
		const acknowledged = new Set(queue.edits().filter(isAcknowledged));
		await snapshots.pull();
		await queue.remove(queue.edits().filter((edit) => acknowledged.has(edit)));
	}

	async function sendEdits(): Promise<void> {
		try {
			await sendQueue(queue, send, device.toUpload);
		} catch (error) {
			const [edit] = backlogOf(queue.edits()).waiting;
			if (!edit || !mayBeCausedByEdit(error, edit)) throw error;
			// In an outage the pull throws too, so the failure is not counted against the edit.
			await pull();
			const { isRefused } = await recordFailure(queue, edit, clock.now());
			if (!isRefused) throw error;
			await sendEdits();
		}
	}

	async function runRound(): Promise<void> {
		await readStorage();
		await sendEdits();
		await pull();
		await pruneLostRecords();
		store.update({ syncError: null });
	}

	return {
		async catchUp() {
			await attempt(readStorage);
			store.update({ hasReadStorage: true });
		},
		// Callers share a round only while it has yet to begin, so each gets a pull that starts after its call.
		sync: () =>
			(nextRound ??= device.tabs.takeTurn(async () => {
				const finished = await attempt(() => {
					nextRound = undefined;
					return runRound();
				});
				device.tabs.announce("changed");
				return finished;
			})),
		stop() {
			stopper.abort();
			return inTurn(() => Promise.resolve());
		},
	};
}
