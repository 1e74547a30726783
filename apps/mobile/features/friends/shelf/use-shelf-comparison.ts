import { useMemo } from "react";
import {
	filterOverlapGames,
	selectRegion,
	type FriendShelfView,
} from "@lidlift/core/friends/friend-shelf-view";
import {
	compareShelves,
	countRegions,
	type OverlapCounts,
	type OverlapGame,
} from "@lidlift/core/friends/overlap";
import type { OwnedGame } from "@lidlift/core/friends/schemas";
import { listShelfCopies } from "@lidlift/core/friends/shelf-copies";
import type { Game } from "@lidlift/core/games/schemas";
import { countGames, type GameGroup } from "@lidlift/core/shelf/game-groups";
import { countTags, type TagCount } from "@lidlift/core/shelf/tag-counts";
import { useLibrary } from "@/lib/library/use-library";

interface ShelfComparison {
	tags: TagCount[];
	/** Before filtering. */
	wishlistedCount: number;
	/** After filtering. */
	counts: OverlapCounts;
	commonGames: Game[];
	/** The selected region's games that pass the filters. */
	matches: OverlapGame[];
	/** `matches`, with expansions nested. */
	groups: GameGroup<OverlapGame>[];
	/** The selected region's games before filtering, without expansions. */
	totalGameCount: number;
	/** The selected region's games that the filters exclude. */
	hiddenCount: number;
	/** The part of `hiddenCount` that is excluded only for a missing value. */
	unknownCount: number;
}

export function useShelfComparison(
	theirs: readonly OwnedGame[],
	view: FriendShelfView,
): ShelfComparison {
	const { shelf, games } = useLibrary();
	const items = useMemo(
		() =>
			compareShelves({
				mine: listShelfCopies({ shelf, games }, "owned"),
				myWishlist: listShelfCopies({ shelf, games }, "wishlist"),
				theirs,
			}),
		[shelf, games, theirs],
	);
	const tags = useMemo(() => countTags(items), [items]);

	return useMemo(() => {
		const { matches } = filterOverlapGames(items, view);
		const regionItems = selectRegion(items, view.region);
		const regionResult = filterOverlapGames(items, view, regionItems);
		return {
			tags,
			wishlistedCount: items.filter((item) => item.isWishlisted).length,
			counts: countRegions(matches),
			commonGames: selectRegion(matches, "both")
				.map(({ game }) => game)
				.filter((game) => !game.isExpansion),
			matches: regionResult.matches,
			groups: regionResult.groups,
			totalGameCount: countGames(regionItems).games,
			hiddenCount: regionItems.length - regionResult.matches.length,
			unknownCount: regionResult.unknown,
		};
	}, [items, tags, view]);
}
