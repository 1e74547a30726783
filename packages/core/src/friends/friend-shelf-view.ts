import {
	filtersFromParams,
	filtersToParams,
	type UrlParams,
} from "../shelf/filter-params";
import type { Filters } from "../shelf/filters";
import { filterGameGroups, type FilteredGroups } from "../shelf/game-groups";
import { nameMatcher } from "../shelf/name-matcher";
import {
	overlapRegions,
	type OverlapGame,
	type OverlapRegion,
} from "./overlap";

const DEFAULT_PLAYER_COUNT = 2;
const ANY_PLAYER_COUNT = "any";

/** The state of the friend shelf screen. All of it is stored in the URL. */
export interface FriendShelfView {
	/** Null lists the friend's whole shelf. */
	region: OverlapRegion | null;
	query: string;
	filters: Filters;
	/** True until the user sets the player filter. The default keeps games with an unknown player count. */
	hasDefaultPlayers: boolean;
	isWishlistOnly: boolean;
}

export function parseFriendShelfView(params: UrlParams): FriendShelfView {
	const hasDefaultPlayers = params.players === undefined;
	const filters = filtersFromParams(params);
	return {
		region: overlapRegions.find((region) => region === params.region) ?? null,
		query: typeof params.q === "string" ? params.q : "",
		filters: hasDefaultPlayers
			? { ...filters, players: DEFAULT_PLAYER_COUNT }
			: filters,
		hasDefaultPlayers,
		isWishlistOnly: params.only === "wishlist",
	};
}

export function serializeFriendShelfView(view: FriendShelfView): UrlParams {
	const { players = ANY_PLAYER_COUNT, ...otherFilters } = filtersToParams(
		view.filters,
	);
	return {
		region: view.region ?? undefined,
		q: view.query || undefined,
		players: view.hasDefaultPlayers ? undefined : players,
		...otherFilters,
		only: view.isWishlistOnly ? "wishlist" : undefined,
	};
}

export function selectRegion(
	items: readonly OverlapGame[],
	region: OverlapRegion | null,
): OverlapGame[] {
	return items.filter((item) =>
		region ? item.region === region : item.region !== "mine",
	);
}

/** Applies the view's query and filters to `regionItems`, a subset of `items`. */
export function filterOverlapGames(
	items: readonly OverlapGame[],
	{ query, filters, hasDefaultPlayers, isWishlistOnly }: FriendShelfView,
	regionItems = items,
): FilteredGroups<OverlapGame> {
	const matchesQuery = nameMatcher(query);
	// Without a query the list keeps its identity, and so its index of expansions.
	const selectedItems =
		query || isWishlistOnly
			? regionItems.filter(
					(item) =>
						matchesQuery(item.game) && (item.isWishlisted || !isWishlistOnly),
				)
			: regionItems;
	return filterGameGroups(items, selectedItems, filters, {
		keepUnknownPlayers: hasDefaultPlayers,
	});
}
