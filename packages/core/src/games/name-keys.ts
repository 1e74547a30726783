import { memoizeByIdentity } from "../memoize-by-identity";
import { nameKey, sortKey } from "../names";

export interface Named {
	name: string;
	originalName?: string | null;
}

// Folding 2,000 names takes longer than a frame, and a game keeps its identity until it changes.
export const nameKeyOf = memoizeByIdentity(({ name }: Named) => nameKey(name));
export const sortKeyOf = memoizeByIdentity(({ name }: Named) => sortKey(name));

/** The key of the name that the game has on every shelf, whatever one shelf calls it. */
export const getOriginalNameKey = memoizeByIdentity((game: Named) =>
	game.originalName ? nameKey(game.originalName) : nameKeyOf(game),
);
