import { Transaction, UniqueConstraintError } from "sequelize";
import { ApiError } from "@lidlift/core/http/api-error";
import {
	changeProfileNames,
	type ProfileNames,
} from "@lidlift/core/profile/change-profile";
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

/** Makes saving a profile and deleting the account take turns, so a late save can't bring the profile back. */
export async function lockAccount(db: Database, id: string): Promise<void> {
	const user = await db.models.AuthUser.findByPk(id, {
		transaction: db.transaction,
		lock: Transaction.LOCK.NO_KEY_UPDATE,
	});
	if (!user)
		throw new ApiError(401, "signed_out", "This account no longer exists");
}

export async function saveProfile(
	database: Database,
	id: string,
	changes: Partial<ProfileNames>,
): Promise<Profile> {
	try {
		return await database.inTransaction(async (db) => {
			const { models, transaction } = db;
			await lockAccount(db, id);
			const known = await models.Profile.findByPk(id, { transaction });
			const fields = changeProfileNames(known, changes);
			return toProfile(
				known
					? await known.update(fields, { transaction })
					: await models.Profile.create({ id, ...fields }, { transaction }),
			);
		});
	} catch (error) {
		if (!(error instanceof UniqueConstraintError)) throw error;
		throw new ApiError(409, "handle_taken", "That handle is taken");
	}
}
