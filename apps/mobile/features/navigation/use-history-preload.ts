import { useCallback } from "react";
import { getStyleIndex } from "@/features/people/use-player-look";
import { getBestsFinder } from "@/features/plays/bests/use-personal-bests";
import { useLoadState } from "@/lib/library/use-load-state";
import { useReplica } from "@/lib/library/use-replica";
import { useSession } from "@/lib/session";
import { useIdleTask } from "@/lib/use-idle-task";

/** Makes the passes over all plays that History and Log play need while the app is idle, instead of when they first open. */
export function useHistoryPreload(): void {
	const { getState } = useReplica();
	const { profile } = useSession();
	const { ready } = useLoadState("plays");
	const indexPlayerStyles = useCallback(
		() => getStyleIndex(getState().library),
		[getState],
	);
	const findBests = useCallback(
		() => getBestsFinder(profile)(getState().library.plays),
		[getState, profile],
	);
	useIdleTask(indexPlayerStyles, ready);
	useIdleTask(findBests, ready);
}
