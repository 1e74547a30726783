import type { Game } from "@lidlift/core/games/schemas";
import { notFound } from "@lidlift/core/http/api-error";
import type { Database } from "@lidlift/db/database";
import { resolveGameIds } from "../../games/game-redirects";
import { countVotes } from "./count-votes";
import { findBarcode } from "./find-barcode";

/** Records a person's one vote. A vote for a manual game is only ever its maker's answer. */
export function linkBarcode(
	database: Database,
	viewerId: string,
	code: string,
	gameId: string,
): Promise<Game> {
	return database.inTransaction(async (db) => {
		const currentIds = await resolveGameIds(db, viewerId, [gameId]);
		const votes = await db.query(
			`INSERT INTO barcode_votes AS v (code, profile_id, game_id)
			SELECT $code, $viewerId::uuid, id FROM games
			WHERE id = $gameId AND (NOT is_manual OR created_by = $viewerId::uuid)
			ON CONFLICT (code, profile_id) DO UPDATE SET
				game_id = excluded.game_id,
				voted_at = CASE WHEN v.game_id = excluded.game_id THEN v.voted_at ELSE excluded.voted_at END
			RETURNING code`,
			{ code, viewerId, gameId: currentIds.get(gameId) },
		);
		if (votes.length === 0) throw notFound("Game");
		await countVotes(db, [code]);
		return findBarcode(db, viewerId, code);
	});
}
