import { nameKey, sortKey } from "../names";

export interface Named {
	name: string;
}

/** Folding 2,000 names takes longer than a frame, and a game keeps its identity until it changes. */
function oncePerGame(fold: (name: string) => string): (game: Named) => string {
	const keys = new WeakMap<Named, string>();
	return (game) => {
		let key = keys.get(game);
		if (key === undefined) keys.set(game, (key = fold(game.name)));
		return key;
	};
}

export const nameKeyOf = oncePerGame(nameKey);
export const sortKeyOf = oncePerGame(sortKey);
