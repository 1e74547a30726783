import type { Game } from "@lidlift/core/games/schemas";
import type { Database } from "@lidlift/db/database";
import { GAME_COLUMNS } from "../games/repository";

const POPULAR_NAME_COUNT = 2000;
const NEAREST_NAME_COUNT = 10;

/** Tolerates any number of misread letters, at the cost of comparing only the most popular names. */
export function findNearestPopularGames(
	db: Database,
	viewerId: string,
	nameKeys: string[],
): Promise<Game[]> {
	return db.query<Game>(
		`WITH popular AS MATERIALIZED (
			SELECT game_id, name_key FROM game_names ORDER BY weight DESC LIMIT ${POPULAR_NAME_COUNT}
		)
		SELECT ${GAME_COLUMNS} FROM games g WHERE g.id IN (
			SELECT nearest.game_id FROM unnest($nameKeys::text[]) AS key, LATERAL (
				SELECT game_id FROM popular ORDER BY name_key <-> key LIMIT ${NEAREST_NAME_COUNT}
			) AS nearest
		)`,
		{ viewerId, nameKeys },
	);
}
