import { useMemo } from "react";
import { addToDay } from "@lidlift/core/days";
import type { Play } from "@lidlift/core/plays/schemas";
import { useToday } from "@/lib/use-today";

/** The play that was just saved, unless the newest play of today or yesterday was logged after it. */
export function useFeaturedPlay(
	plays: readonly Play[],
	savedPlayId: string | null,
): Play | undefined {
	const today = useToday();

	return useMemo(() => {
		// Yesterday is included, because a game night can continue past midnight.
		const yesterday = addToDay(today, -1, "day");
		const newest = plays.find(({ playedOn }) => (playedOn ?? "") <= today);
		const latest = (newest?.playedOn ?? "") >= yesterday ? newest : undefined;
		const saved =
			savedPlayId &&
			plays.find(
				({ id, loggedAt }) => id === savedPlayId && loggedAt >= yesterday,
			);
		return saved && saved.loggedAt >= (latest?.loggedAt ?? "") ? saved : latest;
	}, [plays, savedPlayId, today]);
}
