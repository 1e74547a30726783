import { sortKeyOf, type Named } from "../games/name-keys";
import { compareText } from "../names";
import type { ShelfGame } from "./shelf-games";

export function byName(a: Named, b: Named): number {
	return compareText(sortKeyOf(a), sortKeyOf(b));
}

export const shelfOrders = [
	"name",
	"added",
	"rating",
	"lastPlayed",
	"mostPlayed",
	"priority",
] as const;
export type ShelfOrder = (typeof shelfOrders)[number];

const comparers: Record<ShelfOrder, (a: ShelfGame, b: ShelfGame) => number> = {
	name: () => 0,
	priority: (a, b) =>
		(a.priority ?? Number.MAX_SAFE_INTEGER) -
		(b.priority ?? Number.MAX_SAFE_INTEGER),
	added: (a, b) => compareText(b.addedAt, a.addedAt),
	rating: (a, b) => (b.rating ?? 0) - (a.rating ?? 0),
	lastPlayed: (a, b) =>
		compareText(b.lastPlayedOn ?? "", a.lastPlayedOn ?? "") ||
		Math.sign(b.playCount) - Math.sign(a.playCount),
	mostPlayed: (a, b) => b.playCount - a.playCount,
};

/** Newest, best or most first. Games with no such value come last, and ties go by name, then year. */
export function sortShelf(
	items: readonly ShelfGame[],
	order: ShelfOrder,
): ShelfGame[] {
	const compare = comparers[order];
	// One key lookup per item instead of two per comparison.
	return items
		.map((item) => ({ item, key: sortKeyOf(item.game) }))
		.sort(
			(a, b) =>
				compare(a.item, b.item) ||
				compareText(a.key, b.key) ||
				(a.item.game.year ?? 0) - (b.item.game.year ?? 0),
		)
		.map(({ item }) => item);
}
