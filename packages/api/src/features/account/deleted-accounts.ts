import type { Database } from "@lidlift/db/database";

const ID_HASH = "sha256(uuid_send($id::uuid))";

export async function recordDeletion(db: Database, id: string): Promise<void> {
	await db.query(`INSERT INTO deleted_accounts VALUES (${ID_HASH})`, { id });
}

/** False for an unknown id: after a restore from an older backup, devices must keep their unsent edits. */
export async function isAccountDeleted(
	db: Database,
	id: string,
): Promise<boolean> {
	const rows = await db.query(
		`SELECT 1 FROM deleted_accounts WHERE id_hash = ${ID_HASH}`,
		{ id },
	);
	return rows.length > 0;
}
