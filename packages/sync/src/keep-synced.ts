import { ApiError } from "@lidlift/core/http/api-error";
import type { Replica } from "./replica";
import type { ReplicaState } from "./replica-state";

export interface Surroundings {
	isInFront(): boolean;
	/** Calls back when the app comes to the front or a connection returns. */
	onWake(listener: () => void): () => void;
}

const BEAT_MS = 30_000;
const FIRST_RETRY_MS = 1000;

/** The session has ended. The queue waits until the same person signs in again. */
export function isPaused({ syncError }: ReplicaState): boolean {
	return syncError instanceof ApiError && syncError.status === 401;
}

/** Syncs now, after each edit, on waking and at a slow beat, until the returned function is called. */
export function keepSynced(replica: Replica, app: Surroundings): () => void {
	const seen = new WeakSet<object>();
	let timer: ReturnType<typeof setTimeout> | undefined;
	let round: Promise<boolean> | undefined;
	let failures = 0;
	let stopped = false;

	async function sync(): Promise<void> {
		const joined = replica.sync();
		if (joined === round) return;
		round = joined;
		failures = (await joined) ? 0 : failures + 1;
		clearTimeout(timer);
		if (stopped || isPaused(replica.getState())) return;
		const backOff = failures ? FIRST_RETRY_MS * 2 ** (failures - 1) : BEAT_MS;
		timer = setTimeout(beat, Math.min(backOff, BEAT_MS));
	}

	function beat(): void {
		if (app.isInFront() || replica.getState().backlog.waiting.length)
			void sync();
	}

	function syncNewEdits(): void {
		const { waiting } = replica.getState().backlog;
		if (waiting.every((edit) => seen.has(edit))) return;
		for (const edit of waiting) seen.add(edit);
		void sync();
	}

	const stops = [
		replica.followTabs(),
		replica.subscribe(syncNewEdits),
		app.onWake(() => {
			failures = 0;
			void sync();
		}),
	];
	// Another tab may be in the middle of a long sync, and the screen need not wait for it.
	void replica.load();
	void sync();

	return () => {
		stopped = true;
		clearTimeout(timer);
		for (const stop of stops) stop();
	};
}
