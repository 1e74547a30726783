import { Op } from "sequelize";
import { ApiError } from "@lidlift/core/http/api-error";
import type { Profile } from "@lidlift/core/profile/schemas";
import type { Database } from "@lidlift/db/database";

export async function isMember(
	db: Database,
	profile: Profile,
): Promise<boolean> {
	if (!profile.householdId) return false;
	const covering = await db.models.Household.count({
		where: {
			id: profile.householdId,
			membershipRenewsAt: { [Op.gt]: new Date() },
		},
		transaction: db.transaction,
	});
	return covering > 0;
}

/** `feature` begins the refusal, as in "Box scanning is". */
export function createMembersOnlyError(feature: string): ApiError {
	return new ApiError(402, "members_only", `${feature} for members`);
}

export async function requireMember(
	db: Database,
	profile: Profile,
	feature: string,
): Promise<void> {
	if (!(await isMember(db, profile))) throw createMembersOnlyError(feature);
}
