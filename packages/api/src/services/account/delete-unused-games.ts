import type { Database } from "@lidlift/db/database";

const MAKERLESS = "SELECT id FROM games WHERE is_manual AND created_by IS NULL";

/** A manual game outlives its maker only while someone else uses it. */
export async function deleteUnusedGames(db: Database): Promise<void> {
	// Waits for plays that are being logged with these games: `expansion_ids` has no foreign key.
	await db.query(`${MAKERLESS} ORDER BY id FOR UPDATE`);
	await db.query(
		`DELETE FROM shelf_items
		WHERE game_id IN (${MAKERLESS}) AND removed AND contributor_ids = '{}' AND withdrawn_by IS NULL`,
	);
	await db.query(
		`DELETE FROM games g
		WHERE g.id IN (${MAKERLESS} EXCEPT SELECT unnest(expansion_ids) FROM plays WHERE expansion_ids <> '{}')
			AND NOT EXISTS (SELECT FROM shelf_items WHERE game_id = g.id)
			AND NOT EXISTS (SELECT FROM plays WHERE game_id = g.id)
			AND NOT EXISTS (SELECT FROM personal_game_data WHERE game_id = g.id)
			AND NOT EXISTS (SELECT FROM rulebooks WHERE game_id = g.id)
			AND NOT EXISTS (SELECT FROM rules_questions WHERE game_id = g.id)`,
	);
}
