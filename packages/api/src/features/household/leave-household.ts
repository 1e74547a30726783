import type { Household } from "@lidlift/core/household/schemas";
import type { Database } from "@lidlift/db/database";
import { lockProfile } from "../profile/lock-profile";
import { moveOut } from "./move-person";
import { lockHouseholdOf } from "./stored-household";

export function leaveHousehold(
	database: Database,
	profileId: string,
): Promise<Household> {
	return database.inTransaction(async (db) => {
		const leaver = await lockProfile(db, profileId);
		return moveOut(db, profileId, await lockHouseholdOf(db, leaver));
	});
}
