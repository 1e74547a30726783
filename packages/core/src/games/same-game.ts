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
	const pendingItems: Item[] = [];
	let hasManualGame = false;

	// Only a manual game matches by name, so no name is normalized until one is involved.
	function findByName(game: Game): Item[] {
		if (!game.isManual && !hasManualGame) return [];
		for (const item of pendingItems.splice(0))
			appendItem(byName, getOriginalNameKey(item.game), item);
		return byName.get(getOriginalNameKey(game)) ?? [];
	}

	const index: GameIndex<Item> = {
		add(item) {
			const { game } = item;
			appendItem(byId, game.id, item);
			if (game.externalId !== null)
				appendItem(byExternalId, game.externalId, item);
			pendingItems.push(item);
			hasManualGame ||= game.isManual;
		},
		matches(game) {
			const candidates = (byId.get(game.id) ?? []).concat(
				byExternalId.get(game.externalId) ?? [],
				findByName(game),
			);
			return [...new Set(candidates)].filter((item) =>
				isSameGame(item.game, game),
			);
		},
	};
	for (const item of items) index.add(item);
	return index;
}
