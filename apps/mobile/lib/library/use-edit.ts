import type { Edit } from "@lidlift/sync/replica";
import { useReplica } from "./use-replica";

/** The one way to change the shelf or a play, online or off. */
export function useEdit(): Edit {
	return useReplica().edit;
}
