import { useCallback } from "react";
import { getStyleIndex } from "@/features/people/use-player-look";
import { getBestsFinder } from "@/features/plays/bests/use-personal-bests";
import { useLibrary } from "@/lib/library/use-library";
import { useLoadState } from "@/lib/library/use-load-state";
import { useSession } from "@/lib/session";
import { useIdleTask } from "@/lib/use-idle-task";

/** Makes the passes over all plays that History and Log play need while the app is idle, instead of when they open. */
export function useHistoryPreload(): void {
	const { account, people, guests, plays } = useLibrary();
	const { profile } = useSession();
	const { ready } = useLoadState("plays");
	const indexPlayerStyles = useCallback(
		() => getStyleIndex({ account, people, guests, plays }),
		[account, people, guests, plays],
	);
	const findBests = useCallback(
		() => getBestsFinder(profile)(plays),
		[profile, plays],
	);
	useIdleTask(indexPlayerStyles, ready);
	useIdleTask(findBests, ready);
}
