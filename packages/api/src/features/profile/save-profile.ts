import { UniqueConstraintError } from "sequelize";
import { ApiError } from "@lidlift/core/http/api-error";
import {
	changeProfileNames,
	type ProfileNames,
} from "@lidlift/core/profile/change-profile";
import type { Profile } from "@lidlift/core/profile/schemas";
import type { Database } from "@lidlift/db/database";
import { lockAccount } from "./lock-account";
import { toProfile } from "./lock-profile";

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
