import { areYearsCompatible } from "../games/duplicates";
import { indexGames } from "../games/same-game";
import type { Game } from "../games/schemas";
import type { Library } from "../library";
import { memoizeByIdentity } from "../memoize-by-identity";

const indexManualGames = memoizeByIdentity((games: Library["games"]) =>
	indexGames(
		[...games.values()]
			.filter((game) => game.isManual)
			.map((game) => ({ game })),
	),
);

/** The manual game on `shelf` that appears to be `catalogGame`. Different years tell namesakes apart. */
export function findLinkableGame(
	catalogGame: Game,
	{ games, shelf }: Pick<Library, "games" | "shelf">,
): Game | undefined {
	if (catalogGame.isManual) return undefined;
	return indexManualGames(games)
		.matches(catalogGame)
		.map(({ game }) => game)
		.find(
			(game) =>
				shelf.has(game.id) && areYearsCompatible(game.year, catalogGame.year),
		);
}
