import { Transaction } from "sequelize";
import { notTheOwner } from "@lidlift/core/household/errors";
import type { Household } from "@lidlift/core/household/schemas";
import { invalid, notFound } from "@lidlift/core/http/api-error";
import type { Profile } from "@lidlift/core/profile/schemas";
import type { Database } from "@lidlift/db/database";
import { insertNotifications } from "../notifications/repository";
import { moveOut } from "./move-person";
import {
	describeHousehold,
	inviteColumns,
	lockHouseholdOf,
	type StoredHousehold,
} from "./stored-household";

async function lockAsOwner(
	db: Database,
	viewer: Profile,
): Promise<StoredHousehold> {
	const household = await lockHouseholdOf(db, viewer);
	if (household.ownerId !== viewer.id) throw notTheOwner();
	return household;
}

export function renewInvite(
	database: Database,
	viewer: Profile,
): Promise<Household> {
	return database.inTransaction(async (db) => {
		const household = await lockAsOwner(db, viewer);
		await household.update(inviteColumns(), { transaction: db.transaction });
		return describeHousehold(db, household);
	});
}

export function removeMember(
	database: Database,
	viewer: Profile,
	memberId: string,
): Promise<Household> {
	return database.inTransaction(async (db) => {
		const member =
			viewer.householdId &&
			(await db.models.Profile.findOne({
				where: { id: memberId, householdId: viewer.householdId },
				transaction: db.transaction,
				lock: Transaction.LOCK.NO_KEY_UPDATE,
			}));
		const household = await lockAsOwner(db, viewer);
		if (!member) throw notFound("Member");
		if (member.id === viewer.id)
			throw invalid("To remove yourself, leave the household");

		await moveOut(db, member.id, household);
		await insertNotifications(db, {
			kind: "householdRemoval",
			recipientIds: [member.id],
		});
		return describeHousehold(db, household);
	});
}
