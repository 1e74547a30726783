import type { Database } from "@lidlift/db/database";
import { IS_REPLACED, IS_UNUSED } from "../games/reference-repository";

const MAKERLESS = `SELECT id FROM games g WHERE is_manual AND created_by IS NULL AND NOT ${IS_REPLACED}`;

/** A manual game outlives its maker only while someone else uses it. */
export async function deleteUnusedGames(db: Database): Promise<void> {
	// Waits for plays that are being logged with these games: `expansion_ids` has no foreign key.
	await db.query(`${MAKERLESS} ORDER BY id FOR UPDATE`);
	await db.query(
		`DELETE FROM shelf_items
		WHERE game_id IN (${MAKERLESS}) AND removed AND household_id IS NOT NULL AND contributions = '{}'`,
	);
	await db.query(
		`DELETE FROM games g WHERE g.id IN (${MAKERLESS}) AND ${IS_UNUSED}`,
	);
}
