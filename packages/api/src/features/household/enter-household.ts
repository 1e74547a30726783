import {
	alreadyInHousehold,
	wrongInvite,
} from "@lidlift/core/household/errors";
import { refuseJoining } from "@lidlift/core/household/invites";
import type { Household } from "@lidlift/core/household/schemas";
import { signInLimits } from "@lidlift/core/sign-in/sign-in-limits";
import type { Database } from "@lidlift/db/database";
import type { Context } from "../../context";
import { rateLimit } from "../../rate-limits/rate-limit";
import { retryConflicts } from "../edits/retry-conflicts";
import { lockProfile } from "../profile/lock-profile";
import { moveIn } from "./move-person";
import {
	describeHousehold,
	inviteColumns,
	lockHousehold,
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
