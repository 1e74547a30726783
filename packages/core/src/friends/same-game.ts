import { nameKey } from "../names";
import type { Game } from "../shapes/game";

const nameKeys = new WeakMap<Game, string>();

function nameKeyOf(game: Game): string {
	const key = nameKeys.get(game) ?? nameKey(game.name);
	nameKeys.set(game, key);
	return key;
}

/** Ids decide where there are any. A name counts only for a manual game, as the catalog has true namesakes. */
export function isSameGame(a: Game, b: Game): boolean {
	if (a.id === b.id) return true;
	if (a.externalId !== null && b.externalId !== null)
		return a.externalId === b.externalId;
	return (a.isManual || b.isManual) && nameKeyOf(a) === nameKeyOf(b);
}

export interface GameIndex<Item> {
	add(item: Item): void;
	/** The items that are this game, the surest match first. */
	matches(game: Game): Item[];
}

/** Finds a game among thousands without comparing it to each. */
export function indexGames<Item extends { game: Game }>(
	items: Iterable<Item> = [],
): GameIndex<Item> {
	const byKey = new Map<string | number, Item[]>();
	const keysOf = (game: Game) => [
		game.id,
		game.externalId ?? game.id,
		nameKeyOf(game),
	];
	const index: GameIndex<Item> = {
		add(item) {
			for (const key of new Set(keysOf(item.game))) {
				const known = byKey.get(key);
				if (known) known.push(item);
				else byKey.set(key, [item]);
			}
		},
		matches(game) {
			const candidates = keysOf(game).flatMap((key) => byKey.get(key) ?? []);
			return [...new Set(candidates)].filter((item) =>
				isSameGame(item.game, game),
			);
		},
	};
	for (const item of items) index.add(item);
	return index;
}
