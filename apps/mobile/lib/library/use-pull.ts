import { useReplica } from "./use-replica";

/** For after a change that the server made. Resolves true once the queue is sent and a fresh pull is stored. */
export function usePull(): () => Promise<boolean> {
	return useReplica().sync;
}
