import { randomUUID } from "node:crypto";
import { fn } from "sequelize";
import {
	listBroughtItems,
	listReleasedItems,
	listReturnedItems,
} from "@lidlift/core/household/moving-games";
import type { Household } from "@lidlift/core/household/schemas";
import type { TrackedItem } from "@lidlift/core/household/tracked-items";
import { getShelfId } from "@lidlift/core/profile/shelf-id";
import type { Database } from "@lidlift/db/database";
import {
	listManualGames,
	mergeDuplicateGames,
} from "../games/merge-duplicates";
import { deleteRedirectsFromShelf } from "../games/redirect-repository";
import { lockProfile } from "../profile/lock-profile";
import { lockItems, saveItems } from "../shelf/repository";
import {
	describeHousehold,
	inviteColumns,
	type StoredHousehold,
} from "./stored-household";

async function lockShelves(
	db: Database,
	profileId: string,
	householdId: string,
) {
	await db.lock(`shelf:${householdId}`);
	const itemsOn = (shelfId: string) =>
		lockItems(db, "shelf_id = $shelfId", { shelfId });
	return {
		profileId,
		personal: await itemsOn(profileId),
		shared: await itemsOn(householdId),
	};
}

function writeShelf(
	db: Database,
	shelf: { id: string; householdId: string | null },
	items: TrackedItem[],
): Promise<void> {
	const { householdId } = shelf;
	const place = {
		shelfId: getShelfId(shelf),
		householdId,
		ownerProfileId: householdId ? null : shelf.id,
	};
	// An item that is already on the shelf keeps the id that it has.
	return saveItems(
		db,
		items.map((item) => ({ ...item, ...place, id: randomUUID() })),
	);
}

async function copyToSharedShelf(
	db: Database,
	id: string,
	householdId: string,
): Promise<void> {
	await mergeDuplicateGames(
		{ db, viewer: await lockProfile(db, id), stamp: Date.now() },
		await listManualGames(db, {
			viewerId: id,
			shelfId: id,
			addedByOthers: false,
		}),
	);
	const move = await lockShelves(db, id, householdId);
	await writeShelf(db, { id, householdId }, listBroughtItems(move));
	await deleteRedirectsFromShelf(db, householdId);
}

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
	if (bringGames) await copyToSharedShelf(db, id, householdId);
	return describeHousehold(db, household);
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
	const heirId = memberIds.find((memberId) => memberId !== id);
	const leaver = await models.Profile.findByPk(id, {
		transaction,
		rejectOnEmpty: true,
	});

	const move = await lockShelves(db, id, household.id);
	const returnedItems = listReturnedItems(move, {
		broughtGames: leaver.broughtGames,
		isLast: !heirId,
		leftAt: Date.now(),
	});
	await writeShelf(db, { id, householdId: null }, returnedItems);
	await leaver.update(
		{ householdId: null, householdJoinedAt: null, broughtGames: true },
		{ transaction },
	);

	if (heirId) {
		await writeShelf(
			db,
			{ id, householdId: household.id },
			listReleasedItems(move),
		);
		const ownerId = household.ownerId === id ? heirId : household.ownerId;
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
