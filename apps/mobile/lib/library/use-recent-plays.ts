import type { Play } from "@lidlift/core/plays/schemas";
import { useReplicaState } from "./use-replica";

/** All plays, or only the latest days' while the others load. Never compute a figure from the result. */
export function useRecentPlays(): readonly Play[] {
	return useReplicaState((state) => state.recentPlays);
}
