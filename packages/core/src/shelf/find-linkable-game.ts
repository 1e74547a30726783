import { indexGames } from "../friends/same-game";
import type { Library } from "../library";
import { memoizeByIdentity } from "../memoize-by-identity";
import type { Game } from "../shapes/game";

const indexOwnManualGames = memoizeByIdentity((games: Library["games"]) =>
	indexGames(
		[...games.values()].filter((game) => game.isMine).map((game) => ({ game })),
	),
);

/** The user's manual game on `shelf` that appears to be `catalogGame`. Different years tell namesakes apart. */
export function findLinkableGame(
	catalogGame: Game,
	{ games, shelf }: Pick<Library, "games" | "shelf">,
): Game | undefined {
	if (catalogGame.isManual) return undefined;
	const hasCompatibleYear = ({ year }: Game) =>
		year === null || catalogGame.year === null || year === catalogGame.year;
	return indexOwnManualGames(games)
		.matches(catalogGame)
		.map(({ game }) => game)
		.find((game) => shelf.has(game.id) && hasCompatibleYear(game));
}
