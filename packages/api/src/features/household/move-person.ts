import { fn } from "sequelize";
import type { StoredRecord } from "@lidlift/core/collections/records";
import { covers } from "@lidlift/core/games/covers";
import type { Household } from "@lidlift/core/household/schemas";
import type { Database } from "@lidlift/db/database";
import { createEditStore } from "../../edit-store";
import { readRecords, saveRecords } from "../collections/repository";
import {
	clearDanglingCovers,
	listDanglingCovers,
} from "../games/cover-repository";
import { deleteRedirectsFromShelf } from "../games/redirect-repository";
import { lockProfile } from "../profile/lock-profile";
import { bringShelf, returnShelf } from "./move-shelf";
import {
	describeHousehold,
	inviteColumns,
	type StoredHousehold,
} from "./stored-household";

/** The caller holds the locks of the profile and the household. */
export async function moveIn(
	db: Database,
	id: string,
	household: StoredHousehold,
	bringGames: boolean,
): Promise<Household> {
	const householdId = household.id;
	await db.lock(`shelf:${householdId}`);
	await db.models.Profile.update(
		{
			householdId,
			// The one clock that all server processes share, read under the lock.
			householdJoinedAt: fn("clock_timestamp"),
			broughtGames: bringGames,
		},
		{ where: { id }, transaction: db.transaction },
	);
	await deleteRedirectsFromShelf(db, householdId);
	if (bringGames)
		await bringShelf(
			{
				store: createEditStore(db),
				viewer: await lockProfile(db, id),
				stamp: Date.now(),
			},
			householdId,
		);
	return describeHousehold(db, household);
}

/** Where a housemate's photo replaced one of `broughtCovers`, the leaver gets their own back. */
async function restoreReplacedCovers(
	db: Database,
	profileId: string,
	broughtCovers: StoredRecord[],
): Promise<void> {
	const danglingCovers = await listDanglingCovers(db, profileId);
	const gameIds = new Set(danglingCovers.map(({ gameId }) => gameId));
	await saveRecords(
		db,
		covers,
		broughtCovers.filter(({ record }) => gameIds.has(record.gameId as string)),
	);
}

/** The caller holds the same locks. Resolves to the household as the person leaves it, with the invite code that no longer works. */
export async function moveOut(
	db: Database,
	id: string,
	household: StoredHousehold,
): Promise<Household> {
	const { transaction, models } = db;
	const { memberIds, inviteCode, inviteExpiresAt } = await describeHousehold(
		db,
		household,
	);
	const successorId = memberIds.find((memberId) => memberId !== id);
	const leaver = await models.Profile.findByPk(id, {
		transaction,
		rejectOnEmpty: true,
	});

	const broughtCovers = await readRecords(db, covers, { ownerId: id });
	await returnShelf(
		createEditStore(db),
		{
			profileId: id,
			householdId: household.id,
			broughtGames: leaver.broughtGames,
			joinedAt: Number(leaver.householdJoinedAt),
			successorId,
		},
		Date.now(),
	);
	await leaver.update(
		{ householdId: null, householdJoinedAt: null, broughtGames: true },
		{ transaction },
	);

	// A cover photo goes with whoever took it.
	await restoreReplacedCovers(db, id, broughtCovers);
	await clearDanglingCovers(db, [id, household.id]);

	if (successorId) {
		const ownerId = household.ownerId === id ? successorId : household.ownerId;
		await household.update({ ownerId, ...inviteColumns() }, { transaction });
	} else {
		await household.destroy({ transaction });
	}
	return {
		...(await describeHousehold(db, household)),
		inviteCode,
		inviteExpiresAt,
	};
}
