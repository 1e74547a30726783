import { Transaction } from "sequelize";
import { ApiError } from "@lidlift/core/http/api-error";
import type { Profile } from "@lidlift/core/profile/schemas";
import type { Database } from "@lidlift/db/database";
import type { ProfileRow } from "@lidlift/db/models/account-models";

export function toProfile({
	id,
	handle,
	displayName,
	householdId,
	createdAt,
}: ProfileRow): Profile {
	return {
		id,
		handle,
		displayName,
		householdId,
		createdAt: createdAt.toISOString(),
	};
}

/** Makes one person's writes take turns, and keeps them in their household until the transaction ends. */
export async function lockProfile(db: Database, id: string): Promise<Profile> {
	const row = await db.models.Profile.findByPk(id, {
		transaction: db.transaction,
		lock: Transaction.LOCK.NO_KEY_UPDATE,
	});
	if (!row)
		throw new ApiError(401, "signed_out", "This account no longer exists");
	return toProfile(row);
}
