import { areYearsCompatible } from "../games/duplicates";
import { canEditGame } from "../games/edit-scope";
import { getOriginalNameKey, nameKeyOf } from "../games/name-keys";
import type { Game, GameFacts } from "../games/schemas";
import type { Library } from "../library";
import { nameKey } from "../names";

/**
 * The game that a manual entry would double: one on the shelf, or else a manual one that the person
 * made or used earlier, which may still hold their plays. Different years tell namesakes apart.
 */
export function findNamesake(
	{ name, year }: Pick<GameFacts, "name" | "year">,
	library: Library,
): Game | undefined {
	const { games, shelf } = library;
	const key = nameKey(name);
	const namesakes = [...games.values()].filter(
		(game) =>
			[nameKeyOf(game), getOriginalNameKey(game)].includes(key) &&
			areYearsCompatible(game.year, year),
	);
	return (
		namesakes.find((game) => shelf.has(game.id)) ??
		namesakes.find((game) => canEditGame(library, game))
	);
}

/**
 * The change to a removed manual game that is entered again. Blank fields keep their earlier values, except that the
 * player range is replaced whole: an earlier bound, which the form does not show, could contradict the typed one.
 */
export function getReenteredFacts(facts: GameFacts): Partial<GameFacts> {
	const { minPlayers, maxPlayers } = facts;
	const hasPlayerRange = minPlayers !== null || maxPlayers !== null;
	return {
		...Object.fromEntries(
			Object.entries(facts).filter(([, value]) => value !== null),
		),
		...(hasPlayerRange && { minPlayers, maxPlayers }),
	};
}
