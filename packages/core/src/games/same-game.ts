import { appendItem } from "../index-rows";
import { getOriginalNameKey } from "./name-keys";
import type { Game } from "./schemas";

/** Ids decide where there are any. A name counts only for a manual game, as the catalog has true namesakes. */
export function isSameGame(a: Game, b: Game): boolean {
	if (a.id === b.id) return true;
	if (a.externalId !== null && b.externalId !== null)
		return a.externalId === b.externalId;
	return (
		(a.isManual || b.isManual) &&
		getOriginalNameKey(a) === getOriginalNameKey(b)
	);
}

export interface GameIndex<Item> {
	add(item: Item): void;
	/** The items that are this game, the surest match first. */
	matches(game: Game): Item[];
}

/** A hash index over the three keys that `isSameGame` compares. */
export function indexGames<Item extends { game: Game }>(
	items: Iterable<Item> = [],
): GameIndex<Item> {
	const byId = new Map<string, Item[]>();
	const byExternalId = new Map<number | null, Item[]>();
	const byName = new Map<string, Item[]>();
	const index: GameIndex<Item> = {
		add(item) {
			const { game } = item;
			appendItem(byId, game.id, item);
			if (game.externalId !== null)
				appendItem(byExternalId, game.externalId, item);
			appendItem(byName, getOriginalNameKey(game), item);
		},
		matches(game) {
			const candidates = new Set([
				...(byId.get(game.id) ?? []),
				...(byExternalId.get(game.externalId) ?? []),
				...(byName.get(getOriginalNameKey(game)) ?? []),
			]);
			return [...candidates].filter((item) => isSameGame(item.game, game));
		},
	};
	for (const item of items) index.add(item);
	return index;
}
