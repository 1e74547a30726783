import { useReplica } from "./use-replica";

/** Forgets the person's cache, queue, drafts and preferences. End their session next. */
export function useWipeDevice(): () => Promise<void> {
	return useReplica().wipe;
}
