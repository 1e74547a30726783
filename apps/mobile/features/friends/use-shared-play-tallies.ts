import { useMemo } from "react";
import { tallySharedPlays } from "@lidlift/core/friends/head-to-head";
import type { PlayTally } from "@lidlift/core/shelf/play-tallies";
import { useLibrary } from "@/lib/library/use-library";
import { useSession } from "@/lib/session";

/** By profile id. */
export function useSharedPlayTallies(): ReadonlyMap<string, PlayTally> {
	const viewerId = useSession().profile.id;
	const plays = useLibrary((library) => library.plays);
	return useMemo(() => tallySharedPlays(plays, viewerId), [plays, viewerId]);
}
