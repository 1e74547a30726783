import { resolveShelfGames } from "@lidlift/core/games/apply-shelf-details";
import { keepInMap } from "./keep-unchanged";
import type { LocalLibrary } from "./local-library";

/** Returns a function that applies the shelf's details to a library's games. A game keeps its identity until it changes. */
export function createShelfProjection(
	first: LocalLibrary,
): (library: LocalLibrary) => LocalLibrary {
	let input = first;
	let output = first;
	return (library) => {
		if (library === input) return output;
		const isUnchanged =
			library.games === input.games &&
			library.shelfDetails === input.shelfDetails &&
			library.covers === input.covers;
		const resolved = isUnchanged ? output.games : resolveShelfGames(library);
		input = library;
		output =
			resolved === library.games
				? library
				: {
						...library,
						games: keepInMap(output.games, resolved),
						originalGames: library.games,
					};
		return output;
	};
}
