import type { Profile } from "@lidlift/core/profile/schemas";
import type { Database } from "@lidlift/db/database";
import { toProfile } from "./lock-profile";

export async function findProfile(
	db: Database,
	id: string,
): Promise<Profile | null> {
	const row = await db.models.Profile.findByPk(id, {
		raw: true,
		transaction: db.transaction,
	});
	return row && toProfile(row);
}
