import type { Profile } from "@lidlift/core/profile/schemas";
import type { Database } from "@lidlift/db/database";

/** The members of the profile's household, or the profile alone. */
export async function listMemberIds(
	db: Database,
	{ id, householdId }: Profile,
): Promise<string[]> {
	if (!householdId) return [id];
	const members = await db.models.Profile.findAll({
		attributes: ["id"],
		where: { householdId },
		transaction: db.transaction,
	});
	return members.map((member) => member.id);
}
