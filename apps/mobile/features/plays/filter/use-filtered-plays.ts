import { useMemo } from "react";
import type { Play } from "@lidlift/core/plays/schemas";
import { filterPlays } from "@lidlift/core/stats/filter-plays";
import type { PlayFilter } from "@lidlift/core/stats/play-filter";
import { useBotIds } from "@/features/people/use-bot-ids";
import { useLibrary } from "@/lib/library/use-library";

/** `filter` must be memoized. */
export function useFilteredPlays(
	plays: readonly Play[],
	filter: Partial<PlayFilter>,
): readonly Play[] {
	const profileId = useLibrary(({ account }) => account.profile.id);
	const groups = useLibrary((library) => library.groups);
	const shelf = useLibrary((library) => library.shelf);
	const games = useLibrary((library) => library.games);
	const botIds = useBotIds();
	return useMemo(
		() =>
			filterPlays(plays, filter, { profileId, groups, shelf, games, botIds }),
		[plays, filter, profileId, groups, shelf, games, botIds],
	);
}
