import { useReplica, useReplicaState } from "./use-replica";

interface LoadState {
	ready: boolean;
	/** Why the first load failed. Once there is something to show, a failed sync is no error. */
	error: Error | null;
	retry: () => void;
}

export function useLoadState(part: "shelf" | "plays"): LoadState {
	return {
		ready: useReplicaState(({ loaded }) => loaded[part]),
		error: useReplicaState(({ loaded, syncError }) =>
			loaded[part] ? null : syncError,
		),
		retry: useReplica().sync,
	};
}
