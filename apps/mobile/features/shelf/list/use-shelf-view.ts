import { useDeferredValue, useMemo } from "react";
import {
	countGames,
	type FilteredGroups,
	type GameCounts,
} from "@lidlift/core/shelf/game-groups";
import { tallyPlays } from "@lidlift/core/shelf/play-tallies";
import type { ShelfStatus } from "@lidlift/core/shelf/schemas";
import {
	addPlayTallies,
	type ShelfGame,
} from "@lidlift/core/shelf/shelf-games";
import type { ShelfLists } from "@lidlift/core/shelf/shelf-lists";
import {
	narrowShelf,
	viewFromParams,
	viewToParams,
	type ShelfView,
} from "@lidlift/core/shelf/shelf-view";
import { sortShelf } from "@lidlift/core/shelf/sorting";
import { countTags, type TagCount } from "@lidlift/core/shelf/tag-counts";
import { useLibrary } from "@/lib/library/use-library";
import { useFocusedValue } from "@/lib/use-focused-value";
import { useUrlParams } from "@/lib/use-url-params";

export interface ViewedShelf extends FilteredGroups<ShelfGame> {
	view: ShelfView;
	changeView: (changes: Partial<ShelfView>) => void;
	showAll: () => void;
	counts: Record<ShelfStatus, number>;
	/** The list in view, before any filter. */
	listed: ShelfGame[];
	listedCounts: GameCounts;
	matchCounts: GameCounts;
	tags: TagCount[];
}

/** Each step has a memo of its own, so that a filter change only filters. */
export function useShelfView(lists: ShelfLists): ViewedShelf {
	const plays = useLibrary((library) => library.plays);
	const [params, setParams] = useUrlParams();
	const view = useMemo(() => viewFromParams(params), [params]);

	// Saving a play must not wait for the shelf behind it, nor returning to the shelf for the new counts.
	const deferredPlays = useDeferredValue(useFocusedValue(plays));
	const tallies = useMemo(() => tallyPlays(deferredPlays), [deferredPlays]);
	const list = lists[view.status].items;
	const tags = useMemo(() => countTags(list), [list]);
	const listed = useMemo(() => {
		const items = addPlayTallies(list, tallies);
		return view.order === "name" ? items : sortShelf(items, view.order);
	}, [list, tallies, view.order]);

	return useMemo(() => {
		const changeView = (changes: Partial<ShelfView>) =>
			setParams(viewToParams({ ...view, ...changes }));
		const { owned, wishlist } = lists;
		const listedCounts = lists[view.status].counts;
		const filtered = narrowShelf(listed, view);
		const isFiltered = filtered.matches.length < listed.length;
		return {
			view,
			changeView,
			showAll: () => changeView({ query: "", filters: {}, only: [] }),
			counts: {
				owned: owned.counts.games,
				wishlist: wishlist.counts.games + wishlist.counts.expansions,
			},
			listed,
			listedCounts,
			matchCounts: isFiltered ? countGames(filtered.matches) : listedCounts,
			tags,
			...filtered,
		};
	}, [view, setParams, lists, listed, tags]);
}
