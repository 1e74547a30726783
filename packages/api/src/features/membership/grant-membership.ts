import type { Day } from "@lidlift/core/days";
import type { Database } from "@lidlift/db/database";
import type { PurchaseRow } from "@lidlift/db/models/account-models";
import { lockProfile } from "../profile/lock-profile";
import { lockOrCreateHousehold, settleRenewal } from "./covered-household";

/** The API rejects an empty receipt, so no store purchase has this one. */
const GRANT_RECEIPT = "";

export function isGrant({ receipt }: PurchaseRow): boolean {
	return receipt === GRANT_RECEIPT;
}

async function findProfileId(db: Database, email: string): Promise<string> {
	const user = await db.models.AuthUser.findOne({
		where: { email: email.toLowerCase() },
		include: { association: "profile", attributes: [], required: true },
		transaction: db.transaction,
	});
	if (!user)
		throw new Error(
			`No profile has the address ${email}. Its owner must sign in and choose a handle first.`,
		);
	return user.id;
}

/**
 * Covers the household of `email` through `lastDay` (UTC), replacing its earlier grant.
 * A `lastDay` in the past only ends an earlier grant, and throws if there is none.
 */
export function grantMembership(
	database: Database,
	email: string,
	lastDay: Day,
): Promise<"granted" | "ended"> {
	const renewsAt = new Date(`${lastDay}T23:59:59Z`);
	const isPast = renewsAt <= new Date();
	return database.inTransaction(async (db) => {
		const { transaction, models } = db;
		const profile = await lockProfile(db, await findProfileId(db, email));
		const { id: householdId } = await lockOrCreateHousehold(db, profile);
		const id = `grant:${householdId}`;
		if (isPast && !(await models.Purchase.findByPk(id, { transaction })))
			throw new Error(
				`${lastDay} is in the past, and ${email} has no grant to end.`,
			);
		await models.Purchase.upsert(
			{ id, receipt: GRANT_RECEIPT, renewsAt, buyerId: null, householdId },
			{ transaction },
		);
		await settleRenewal(db, householdId);
		return isPast ? "ended" : "granted";
	});
}
