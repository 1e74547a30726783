import type { Database } from "@lidlift/db/database";

/** A household is covered for as long as its longest purchase. The caller holds its lock. */
export async function settleRenewal(
	{ models, transaction }: Database,
	householdId: string,
): Promise<void> {
	const membershipRenewsAt: Date | null = await models.Purchase.max(
		"renewsAt",
		{ where: { householdId }, transaction },
	);
	await models.Household.update(
		{ membershipRenewsAt },
		{ where: { id: householdId }, transaction },
	);
}
