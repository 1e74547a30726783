import type { Profile } from "@lidlift/core/profile/schemas";
import type { Database } from "@lidlift/db/database";
import { createHousehold } from "../household/service";
import { lockHouseholdOf } from "../household/stored-household";

/** A membership belongs to a household, so a `profile` without one gets one with their games. The caller holds the profile's lock. */
export function lockOrCreateHousehold(
	db: Database,
	profile: Profile,
): Promise<{ id: string }> {
	return profile.householdId
		? lockHouseholdOf(db, profile)
		: createHousehold(db, profile.id, true);
}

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
