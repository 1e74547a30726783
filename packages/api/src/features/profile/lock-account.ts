import { Transaction } from "sequelize";
import { ApiError } from "@lidlift/core/http/api-error";
import type { Database } from "@lidlift/db/database";

/** Makes saving a profile and deleting the account take turns, so a late save can't bring the profile back. */
export async function lockAccount(db: Database, id: string): Promise<void> {
	const user = await db.models.AuthUser.findByPk(id, {
		transaction: db.transaction,
		lock: Transaction.LOCK.NO_KEY_UPDATE,
	});
	if (!user)
		throw new ApiError(401, "signed_out", "This account no longer exists");
}
