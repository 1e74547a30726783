import type { Game } from "@lidlift/core/games/schemas";
import type { Database } from "@lidlift/db/database";
import { GAME_COLUMNS } from "../games/game-columns";

/** A hit has hundreds of promo cards, so its best-known expansions come first. */
export async function readRelatedGames(
	db: Database,
	viewerId: string,
	gameId: string,
): Promise<{ baseGames: Game[]; expansions: Game[] }> {
	const [baseGames, expansions] = await Promise.all([
		db.query<Game>(
			`SELECT ${GAME_COLUMNS} FROM game_expansions link JOIN games g ON g.id = link.base_id
			WHERE link.expansion_id = $gameId AND NOT g.is_manual ORDER BY link.position`,
			{ viewerId, gameId },
		),
		db.query<Game>(
			`SELECT ${GAME_COLUMNS} FROM game_expansions link JOIN games g ON g.id = link.expansion_id
			WHERE link.base_id = $gameId AND NOT g.is_manual ORDER BY g.popularity DESC, g.year, g.name`,
			{ viewerId, gameId },
		),
	]);
	return { baseGames, expansions };
}
