import { useMemo } from "react";
import { isPaused } from "@lidlift/sync/keep-synced";
import { playIdOf } from "@lidlift/sync/queue/subjects";
import { useReplicaState } from "./use-replica";

interface SyncStatus {
	waiting: number;
	/** Plays that show a change which the server doesn't have yet. */
	waitingPlayIds: ReadonlySet<string>;
	refused: number;
	paused: boolean;
}

export function useSyncStatus(): SyncStatus {
	const { waiting, refused } = useReplicaState(({ backlog }) => backlog);
	const paused = useReplicaState(isPaused);
	return useMemo(() => {
		const unsent = [
			...waiting,
			...refused.flatMap(({ dependents }) => dependents),
		];
		return {
			waiting: waiting.length,
			waitingPlayIds: new Set(unsent.flatMap((edit) => playIdOf(edit) ?? [])),
			refused: refused.length,
			paused,
		};
	}, [waiting, refused, paused]);
}
