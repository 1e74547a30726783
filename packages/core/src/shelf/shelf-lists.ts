import { countGames, filterGameGroups, type GameCounts } from "./game-groups";
import type { ShelfStatus } from "./schemas";
import type { ShelfGame } from "./shelf-games";
import { sortShelf } from "./sorting";

/** Devices cache `ShelfLists`. Raise this when the fields of an item or its game change, so that they ignore older lists. */
export const SHELF_LISTS_FORMAT = 1;

export interface ShelfList {
	/** In name order, so that a later sort meets its ties already ordered. */
	items: ShelfGame[];
	/** Of the whole list, also when `items` is truncated. */
	counts: GameCounts;
}

export type ShelfLists = Record<ShelfStatus, ShelfList>;

export function buildShelfLists(shelfGames: readonly ShelfGame[]): ShelfLists {
	const sorted = sortShelf(shelfGames, "name");
	function buildList(status: ShelfStatus): ShelfList {
		const items = sorted.filter((item) => item.status === status);
		return { items, counts: countGames(items) };
	}
	return { owned: buildList("owned"), wishlist: buildList("wishlist") };
}

/** Keeps the counts, and the first `groupCount` owned games with their expansions. */
export function truncateShelfLists(
	{ owned, wishlist }: ShelfLists,
	groupCount: number,
): ShelfLists {
	const { groups } = filterGameGroups(owned.items, owned.items, {});
	const items = groups
		.slice(0, groupCount)
		.flatMap(({ item, expansions }) => [item, ...expansions]);
	return {
		// An expansion can be in the groups of several base games.
		owned: { ...owned, items: [...new Set(items)] },
		wishlist: { ...wishlist, items: [] },
	};
}
