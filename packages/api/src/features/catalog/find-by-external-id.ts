import type { Game } from "@lidlift/core/games/schemas";
import type { Database } from "@lidlift/db/database";
import { GAME_COLUMNS } from "../games/game-columns";

/** The catalog's game with this BoardGameGeek id, then the viewer's manual games that carry it. */
export function findByExternalId(
	db: Database,
	viewerId: string,
	externalId: number,
): Promise<Game[]> {
	return db.query<Game>(
		`SELECT ${GAME_COLUMNS} FROM games g
		WHERE g.external_id = $externalId AND (NOT g.is_manual OR g.created_by = $viewerId)
		ORDER BY g.is_manual`,
		{ viewerId, externalId },
	);
}
