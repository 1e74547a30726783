import { useDeferredValue, useMemo } from "react";
import {
	countGames,
	type FilteredGroups,
} from "@lidlift/core/shelf/game-groups";
import { tallyPlays } from "@lidlift/core/shelf/play-tallies";
import type { ShelfStatus } from "@lidlift/core/shelf/schemas";
import {
	addPlayTallies,
	listShelfGames,
	type ShelfGame,
} from "@lidlift/core/shelf/shelf-games";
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
	tags: TagCount[];
}

/** Each step has a memo of its own, so that a filter change only filters. */
export function useShelfView(): ViewedShelf {
	const {
		shelf,
		games,
		personal,
		copies,
		loans,
		wishes,
		people,
		guests,
		plays,
	} = useLibrary();
	const [params, setParams] = useUrlParams();
	const view = useMemo(() => viewFromParams(params), [params]);

	// Saving a play must not wait for the shelf behind it, nor returning to the shelf for the new counts.
	const deferredPlays = useDeferredValue(useFocusedValue(plays));
	const tallies = useMemo(() => tallyPlays(deferredPlays), [deferredPlays]);
	const lists = useMemo(() => {
		// In name order, so that a later sort meets its ties already ordered.
		const all = sortShelf(
			listShelfGames({
				shelf,
				games,
				personal,
				copies,
				loans,
				wishes,
				people,
				guests,
			}),
			"name",
		);
		return {
			owned: all.filter(({ status }) => status === "owned"),
			wishlist: all.filter(({ status }) => status === "wishlist"),
		};
	}, [shelf, games, personal, copies, loans, wishes, people, guests]);
	const list = lists[view.status];
	const tags = useMemo(() => countTags(list), [list]);
	const listed = useMemo(() => {
		const items = addPlayTallies(list, tallies);
		return view.order === "name" ? items : sortShelf(items, view.order);
	}, [list, tallies, view.order]);
	const counts = useMemo(
		() => ({
			owned: countGames(lists.owned).games,
			wishlist: lists.wishlist.length,
		}),
		[lists],
	);

	return useMemo(() => {
		const changeView = (changes: Partial<ShelfView>) =>
			setParams(viewToParams({ ...view, ...changes }));
		return {
			view,
			changeView,
			showAll: () => changeView({ query: "", filters: {}, only: [] }),
			counts,
			listed,
			tags,
			...narrowShelf(listed, view),
		};
	}, [view, setParams, counts, listed, tags]);
}
