import { Transaction } from "sequelize";
import {
	alreadyInHousehold,
	notTheOwner,
	wrongInvite,
} from "@lidlift/core/household/errors";
import { refuseJoining } from "@lidlift/core/household/invites";
import type { Household } from "@lidlift/core/household/schemas";
import { invalid, notFound } from "@lidlift/core/http/api-error";
import type { Profile } from "@lidlift/core/profile/schemas";
import { signInLimits } from "@lidlift/core/sign-in/sign-in-limits";
import type { Database } from "@lidlift/db/database";
import type { Context } from "../../context";
import { rateLimit } from "../../rate-limits/rate-limit";
import { retryConflicts } from "../edits/retry-conflicts";
import { insertNotifications } from "../notifications/repository";
import { lockProfile } from "../profile/lock-profile";
import { moveIn, moveOut } from "./move-person";
import {
	describeHousehold,
	inviteColumns,
	lockHousehold,
	lockHouseholdOf,
	type StoredHousehold,
} from "./stored-household";

const guesses = {
	times: 10,
	perMinutes: 60,
	excess: "Too many wrong invite codes",
};
const guessesByPerson = rateLimit({ ...guesses, name: "invites-by-person" });
const guessesByClient = rateLimit({
	...guesses,
	name: "invites-by-client",
	times: guesses.times * signInLimits.peoplePerClient,
});

async function lockNewcomer(db: Database, profileId: string): Promise<void> {
	const { householdId } = await lockProfile(db, profileId);
	if (householdId) throw alreadyInHousehold();
}

export function createHousehold(
	database: Database,
	ownerId: string,
	bringGames: boolean,
): Promise<Household> {
	return database.inTransaction(async (db) => {
		await lockNewcomer(db, ownerId);
		const household = await db.models.Household.create(
			{ ownerId, ...inviteColumns() },
			{ transaction: db.transaction },
		);
		return moveIn(db, ownerId, household, bringGames);
	});
}

export async function joinHousehold(
	context: Context,
	{ profileId, client }: { profileId: string; client: string },
	{ code, bringGames }: { code: string; bringGames: boolean },
): Promise<Household> {
	// Every try is counted first, so that a burst can't outrun the limit. A right code gets it back.
	const where = { inviteCode: code };
	await guessesByPerson.spend(context, profileId);
	await guessesByClient.spend(context, client);
	if (await context.db.models.Household.count({ where })) {
		await guessesByPerson.refund(context, profileId);
		await guessesByClient.refund(context, client);
	}

	return retryConflicts(() =>
		context.db.inTransaction(async (db) => {
			await lockNewcomer(db, profileId);
			const household = await lockHousehold(db, where);
			if (!household) throw wrongInvite();
			refuseJoining(await describeHousehold(db, household));
			return moveIn(db, profileId, household, bringGames);
		}),
	);
}

export function leaveHousehold(
	database: Database,
	profileId: string,
): Promise<Household> {
	return database.inTransaction(async (db) => {
		const leaver = await lockProfile(db, profileId);
		return moveOut(db, profileId, await lockHouseholdOf(db, leaver));
	});
}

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
