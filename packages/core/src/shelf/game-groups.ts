import type { Game } from "../games/schemas";
import { memoizeByIdentity } from "../memoize-by-identity";
import {
	filterByTags,
	matchFacts,
	type FilterOptions,
	type Filters,
} from "./filters";

export interface GameItem {
	game: Game;
	tags?: readonly string[];
}

/** A game with its expansions, or an expansion whose base game is not in the list. */
export interface GameGroup<Item> {
	item: Item;
	expansions: readonly Item[];
	/** Set when the game fits the player filter only with this expansion. */
	requiredExpansion?: Item;
}

export interface FilteredGroups<Item> {
	groups: GameGroup<Item>[];
	/** Every game and expansion of `groups`, once. */
	matches: Item[];
	/** How many groups were left out only because a value that a filter needs is not known. */
	unknown: number;
}

export interface GameCounts {
	games: number;
	expansions: number;
}

const NO_EXPANSIONS: readonly never[] = [];

/** A promo lists the player range of the game with all its expansions, but has no pieces for another player. */
export function isPromo({ name }: Game): boolean {
	return /\bpromo/i.test(name);
}

export function countGames(items: readonly GameItem[]): GameCounts {
	const expansions = items.filter(({ game }) => game.isExpansion).length;
	return { games: items.length - expansions, expansions };
}

/** An expansion can change the player range and lengthen `base`, but never shortens it. */
export function applyExpansion(base: Game, expansion: Game): Game {
	const hasOwnRange =
		expansion.minPlayers !== null || expansion.maxPlayers !== null;
	return {
		...base,
		minPlayers: expansion.minPlayers ?? base.minPlayers,
		maxPlayers: hasOwnRange ? expansion.maxPlayers : base.maxPlayers,
		playMinutes:
			base.playMinutes &&
			Math.max(base.playMinutes, expansion.playMinutes ?? 0),
	};
}

/** The expansions in `items`, by the id of each of their base games in `items`. */
const indexExpansions = memoizeByIdentity(
	<Item extends GameItem>(
		items: readonly Item[],
	): ReadonlyMap<string, Item[]> => {
		const byBaseId = new Map<string, Item[]>();
		for (const item of items.filter(({ game }) => game.baseGameIds.length)) {
			for (const baseId of item.game.baseGameIds) {
				const expansions = byBaseId.get(baseId);
				if (expansions) expansions.push(item);
				else byBaseId.set(baseId, [item]);
			}
		}
		const index = new Map<string, Item[]>();
		items.forEach(({ game }) => {
			const expansions = byBaseId.get(game.id);
			if (expansions && !game.isExpansion) index.set(game.id, expansions);
		});
		return index;
	},
);

/** The oldest expansion that fits, because later ones list the range that it introduced. */
function findRequiredExpansion<Item extends GameItem>(
	base: Game,
	expansions: readonly Item[] | undefined,
	filters: Filters,
): Item | undefined {
	const getYear = ({ game }: Item) => game.year ?? Number.MAX_SAFE_INTEGER;
	return expansions
		?.filter(
			({ game }) =>
				!isPromo(game) && matchFacts(applyExpansion(base, game), filters),
		)
		.sort((a, b) => getYear(a) - getYear(b))[0];
}

/**
 * Nests the expansions in `selectedItems` under their base games, and filters the groups.
 * `selectedItems` is a subset of `allItems`, any of whose expansions can extend a game's player range.
 */
export function filterGameGroups<Item extends GameItem>(
	allItems: readonly Item[],
	selectedItems: readonly Item[],
	filters: Filters,
	options?: FilterOptions,
): FilteredGroups<Item> {
	const items = filterByTags(selectedItems, filters.tags);
	const expansionsByBaseId = indexExpansions(items);
	const nestedItems = new Set([...expansionsByBaseId.values()].flat());
	const groups: GameGroup<Item>[] = [];
	const matchedExpansions = new Set<Item>();
	let unknown = 0;

	items.forEach((item) => {
		if (item.game.baseGameIds.length > 0 && nestedItems.has(item)) return;
		const { game } = item;
		const isMatch = matchFacts(game, filters, options);
		const requiredExpansion =
			isMatch === false
				? findRequiredExpansion(
						game,
						indexExpansions(allItems).get(game.id),
						filters,
					)
				: undefined;
		if (isMatch === null) unknown++;
		if (!isMatch && !requiredExpansion) return;
		const expansions = expansionsByBaseId.get(game.id) ?? NO_EXPANSIONS;
		expansions.forEach((expansion) => matchedExpansions.add(expansion));
		groups.push({ item, expansions, requiredExpansion });
	});
	return {
		groups,
		matches: [...groups.map(({ item }) => item), ...matchedExpansions],
		unknown,
	};
}
