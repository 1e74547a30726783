import type { Profile } from "@lidlift/core/profile/schemas";
import type { Database } from "@lidlift/db/database";
import { createHousehold } from "../household/enter-household";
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
