import {
	filtersFromParams,
	filtersToParams,
	type UrlParams,
} from "./filter-params";
import type { Filters } from "./filters";
import { filterGameGroups, type FilteredGroups } from "./game-groups";
import { nameMatcher } from "./name-matcher";
import type { ShelfStatus } from "./schemas";
import type { ShelfGame } from "./shelf-games";
import { shelfOrders, type ShelfOrder } from "./sorting";

export const shelfToggles = [
	"favorites",
	"unplayed",
	"base",
	"lent",
	"trade",
] as const;
export type ShelfToggle = (typeof shelfToggles)[number];

const passes: Record<ShelfToggle, (item: ShelfGame) => boolean> = {
	favorites: (item) => item.favorite,
	unplayed: (item) => item.playCount === 0,
	lent: (item) => item.borrowerNames !== undefined,
	trade: (item) => item.isForTrade,
	base: (item) => !item.game.isExpansion,
};

/** How a person is looking at their own shelf. All of it fits in the address. */
export interface ShelfView {
	status: ShelfStatus;
	order: ShelfOrder;
	query: string;
	filters: Filters;
	only: readonly ShelfToggle[];
}

export function viewFromParams(params: UrlParams): ShelfView {
	const status = params.list === "wishlist" ? "wishlist" : "owned";
	const order = shelfOrders.find((value) => value === params.sort) ?? "name";
	return {
		status,
		order: order === "priority" && status === "owned" ? "name" : order,
		query: typeof params.q === "string" ? params.q : "",
		filters: filtersFromParams(params),
		only: shelfToggles.filter((toggle) =>
			[params.only].flat().includes(toggle),
		),
	};
}

export function viewToParams({
	status,
	order,
	query,
	filters,
	only,
}: ShelfView): UrlParams {
	return {
		list: status === "owned" ? undefined : status,
		sort: order === "name" ? undefined : order,
		q: query || undefined,
		...filtersToParams(filters),
		only: only.length > 0 ? [...only] : undefined,
	};
}

export function narrowShelf(
	items: readonly ShelfGame[],
	{ query, filters, only }: Pick<ShelfView, "query" | "filters" | "only">,
): FilteredGroups<ShelfGame> {
	let matches = items;
	if (query) {
		const isNamed = nameMatcher(query);
		matches = matches.filter(({ game }) => isNamed(game));
	}
	for (const toggle of only) matches = matches.filter(passes[toggle]);
	return filterGameGroups(items, matches, filters);
}
