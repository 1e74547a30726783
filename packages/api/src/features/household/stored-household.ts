import { randomInt } from "node:crypto";
import { Transaction } from "sequelize";
import { notInHousehold } from "@lidlift/core/household/errors";
import { newInvite } from "@lidlift/core/household/invites";
import type { Household } from "@lidlift/core/household/schemas";
import type { Profile } from "@lidlift/core/profile/schemas";
import type { Database } from "@lidlift/db/database";
import type { HouseholdRow } from "@lidlift/db/models/account-models";

export type StoredHousehold = InstanceType<Database["models"]["Household"]>;

/**
 * Makes joins, leaves and purchases take turns. Against deadlocks, every transaction locks in one order:
 * one profile (that of the person who moves), then the household, then the shelf.
 */
export function lockHousehold(
	db: Database,
	where: { id: string } | { inviteCode: string },
): Promise<StoredHousehold | null> {
	return db.models.Household.findOne({
		where,
		transaction: db.transaction,
		lock: Transaction.LOCK.NO_KEY_UPDATE,
	});
}

export async function lockHouseholdOf(
	db: Database,
	{ householdId }: Profile,
): Promise<StoredHousehold> {
	const household =
		householdId && (await lockHousehold(db, { id: householdId }));
	if (!household) throw notInHousehold();
	return household;
}

export function inviteColumns(): Pick<
	HouseholdRow,
	"inviteCode" | "inviteExpiresAt"
> {
	const { inviteCode, inviteExpiresAt } = newInvite(randomInt);
	return { inviteCode, inviteExpiresAt: new Date(inviteExpiresAt) };
}

export async function describeHousehold(
	db: Database,
	{
		id,
		ownerId,
		inviteCode,
		inviteExpiresAt,
		membershipRenewsAt,
	}: HouseholdRow,
): Promise<Household> {
	const members = await db.models.Profile.findAll({
		attributes: ["id"],
		where: { householdId: id },
		order: ["householdJoinedAt", "id"],
		transaction: db.transaction,
	});
	return {
		id,
		ownerId,
		inviteCode,
		inviteExpiresAt: inviteExpiresAt.toISOString(),
		memberIds: members.map((member) => member.id),
		membershipActive: Number(membershipRenewsAt) > Date.now(),
		membershipRenewsAt: membershipRenewsAt?.toISOString() ?? null,
	};
}
