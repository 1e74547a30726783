import type { Library } from "../library";
import { nameKey } from "../names";
import type { Game, GameFacts } from "../shapes/game";
import { nameKeyOf } from "./name-keys";

/**
 * The game that a manual entry would double: one on the shelf, or else one that the person
 * made earlier, which may still hold their plays. Different years tell namesakes apart.
 */
export function findNamesake(
	{ name, year }: Pick<GameFacts, "name" | "year">,
	{ games, shelf }: Pick<Library, "games" | "shelf">,
): Game | undefined {
	const key = nameKey(name);
	const namesakes = [...games.values()].filter(
		(game) =>
			nameKeyOf(game) === key &&
			(year === null || game.year === null || game.year === year),
	);
	return (
		namesakes.find((game) => shelf.has(game.id)) ??
		namesakes.find((game) => game.isMine)
	);
}
