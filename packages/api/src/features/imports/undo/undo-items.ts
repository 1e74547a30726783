import type { FieldTimestamps } from "@lidlift/core/edits/field-timestamps";
import { blankPersonal } from "@lidlift/core/games/game-records";
import { setContribution } from "@lidlift/core/household/contributions";
import { getShelfId } from "@lidlift/core/profile/shelf-id";
import { shelfCollections } from "../../collections/move-records";
import { readRecords } from "../../collections/repository";
import {
	lockShelfItems,
	saveItems,
	type StoredItem,
} from "../../shelf/repository";
import type { UndoScope } from "../chunk-scope";
import { PERSONAL_FIELDS, type Written } from "../items/fill-item";
import {
	lockPersonal,
	savePersonal,
	type StoredPersonal,
} from "../items/stored-personal";
import {
	deleteBlankPersonalData,
	removeOffers,
	takeReceipts,
	transferAdditions,
} from "./repository";
import { revertShelfDetails } from "./undo-details";

/** The item without the import's part in it, or nothing when that was all of it. */
function withoutImport(
	item: StoredItem,
	{ status, addedAt, tags = [] }: Written,
	viewerId: string,
	isAddedByImport: boolean,
): StoredItem | undefined {
	const otherTags = item.tags.filter((tag) => !tags.includes(tag));
	if (!isAddedByImport) {
		const wasMovedToOwned = status && !addedAt;
		const isWithdrawn = item.contributions[viewerId]?.removed;
		const reverted =
			wasMovedToOwned && !isWithdrawn
				? setContribution(item, viewerId, "wishlist")
				: item;
		return { ...reverted, tags: otherTags };
	}

	const released = setContribution(item, viewerId, null);
	if (addedAt !== item.addedAt) return { ...released, tags: otherTags };
	// A housemate who brought the same game keeps it.
	if (Object.keys(released.contributions).length > 0) return released;
	// The import re-added a removed game, which keeps its earlier tags.
	if (otherTags.length > 0 && !item.removed)
		return { ...released, tags: otherTags, removed: true };
	return undefined;
}

function blankAgain(
	personal: StoredPersonal,
	written: Written,
): StoredPersonal {
	const blank = blankPersonal(personal.gameId);
	const fields = PERSONAL_FIELDS.filter(
		(field) => written[field] === personal[field],
	);
	return {
		...personal,
		...Object.fromEntries(fields.map((field) => [field, blank[field]])),
	};
}

/** Joining a household copies items, so the hidden personal shelf holds the import's too, but only if the import preceded the join. */
async function readJoinState({
	db,
	viewer,
	startedAt,
}: UndoScope): Promise<{ hasJoinedSince: boolean; broughtGames: boolean }> {
	const { householdJoinedAt, broughtGames } = await db.models.Profile.findByPk(
		viewer.id,
		{ transaction: db.transaction, rejectOnEmpty: true },
	);
	return {
		hasJoinedSince: Number(householdJoinedAt) > startedAt,
		broughtGames,
	};
}

/** The timestamps of the games' shelf records, such as copies, loans and covers. */
async function readRecordTimestamps(
	{ db, viewer }: UndoScope,
	gameIds: string[],
): Promise<{ gameId: string; stamps: FieldTimestamps }[]> {
	const filter = { ownerId: getShelfId(viewer), ids: gameIds, target: "games" };
	const rowLists = [];
	for (const collection of shelfCollections)
		rowLists.push(await readRecords(db, collection, filter));
	return rowLists
		.flat()
		.filter(({ deleted }) => !deleted)
		.map(({ record, stamps }) => ({ gameId: record.gameId as string, stamps }));
}

/** A game stays as it is if its item, personal data or a shelf record has been edited since the import. */
export async function revertItems(scope: UndoScope): Promise<number> {
	const { db, viewer, startedAt } = scope;
	const { transaction, models } = db;
	const shelfId = getShelfId(viewer);
	await db.lock(`shelf:${shelfId}`);
	const receipts = await transferAdditions(scope, await takeReceipts(scope));
	const gameIds = receipts.map(({ gameId }) => gameId);
	const { hasJoinedSince, broughtGames } = await readJoinState(scope);
	const shelfIds = hasJoinedSince ? [shelfId, viewer.id] : [shelfId];
	const stored = await lockShelfItems(db, { shelfIds, gameIds });
	const personals = await lockPersonal(db, viewer.id, gameIds);

	const isEdited = ({ stamps }: { stamps: FieldTimestamps }) =>
		Object.values(stamps).some((stamp) => stamp > startedAt);
	const edited = [
		...stored.filter((item) => !item.removed),
		...personals.values(),
		...(await readRecordTimestamps(scope, gameIds)),
	].filter(isEdited);
	const keptGameIds = new Set(edited.map(({ gameId }) => gameId));

	const writes = new Map(
		receipts.map(({ gameId, written }) => [
			gameId,
			keptGameIds.has(gameId) ? {} : written,
		]),
	);
	// A brought item that merged with a housemate's older copy has that copy's `addedAt`, so the original is compared.
	const originals = new Map(
		stored
			.filter((item) => broughtGames && item.shelfId === viewer.id)
			.map((item) => [item.gameId, item]),
	);
	const items = stored.flatMap((item) => {
		const written = writes.get(item.gameId) ?? {};
		const original = originals.get(item.gameId) ?? item;
		const isAddedByImport =
			written.addedAt === item.addedAt || written.addedAt === original.addedAt;
		return withoutImport(item, written, viewer.id, isAddedByImport) ?? [];
	});
	const left = new Set(items.map(({ id }) => id));
	await models.ShelfItem.destroy({
		where: { id: stored.map(({ id }) => id).filter((id) => !left.has(id)) },
		transaction,
	});
	await saveItems(db, items);
	await savePersonal(
		db,
		viewer.id,
		[...personals.values()].map((personal) =>
			blankAgain(personal, writes.get(personal.gameId) ?? {}),
		),
	);
	await deleteBlankPersonalData(scope, gameIds);
	for (const id of shelfIds) await revertShelfDetails(db, id, writes);
	await removeOffers(scope, writes);
	return receipts.length;
}
