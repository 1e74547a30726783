import type { Database } from "@lidlift/db/database";

/** A household is covered for as long as its longest purchase. The caller holds its lock. */
export async function settleRenewal(
	db: Database,
	householdId: string,
): Promise<void> {
	await db.query(
		`UPDATE households
		SET membership_renews_at = (SELECT max(renews_at) FROM purchases WHERE household_id = $householdId)
		WHERE id = $householdId`,
		{ householdId },
	);
}
