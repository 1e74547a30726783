import type { Restore } from "@lidlift/core/sync/schemas";
import type { Database } from "@lidlift/db/database";

const toUnixMs = (column: string): string =>
	`(extract(epoch FROM ${column}) * 1000)::float8`;

const UNRECORDED_RESTORE =
	"SELECT * FROM latest_restore WHERE restored_at NOT IN (SELECT restored_at FROM restores)";

/** Selects each Restore, oldest first, including one that happened while this process was running. */
export const RESTORES = `
	SELECT ${toUnixMs("restored_at")} AS "restoredAt", ${toUnixMs("backup_at")} AS "backupAt"
	FROM (TABLE restores UNION ALL ${UNRECORDED_RESTORE}) restore
	WHERE backup_at IS NOT NULL ORDER BY restored_at`;

export function listRestores(db: Database): Promise<Restore[]> {
	return db.query<Restore>(RESTORES);
}

/**
 * After a restore, ends every session, sign-in code and share link, because the backup contains some that have since been
 * revoked or used. Resolves to false, and changes nothing, if there was no restore since the last call.
 */
export async function recordRestore(db: Database): Promise<boolean> {
	const recorded = await db.query(`
		WITH recorded AS (
			INSERT INTO restores ${UNRECORDED_RESTORE} ON CONFLICT DO NOTHING RETURNING restored_at
		), sessions AS (
			DELETE FROM auth_sessions WHERE EXISTS (TABLE recorded)
		), codes AS (
			DELETE FROM auth_verifications WHERE EXISTS (TABLE recorded)
		), links AS (
			DELETE FROM share_links WHERE EXISTS (TABLE recorded)
		)
		SELECT * FROM recorded`);
	return recorded.length > 0;
}

/** For a restore that does not recompute `latest_restore`, such as a disk snapshot or point-in-time recovery. */
export function declareRestore(database: Database): Promise<boolean> {
	return database.inTransaction(async (db) => {
		await db.query("REFRESH MATERIALIZED VIEW latest_restore");
		return recordRestore(db);
	});
}
