import { randomUUID } from "node:crypto";
import { shelfChanged } from "@lidlift/core/edits/errors";
import { openLedger } from "@lidlift/core/edits/field-timestamps";
import {
	addTrackedItem,
	changeTrackedItem,
	type ItemEdit,
} from "@lidlift/core/household/tracked-items";
import { getShelfId } from "@lidlift/core/profile/shelf-id";
import type { ShelfItem } from "@lidlift/core/shelf/schemas";
import {
	isDuplicateRemoval,
	refuseDuplicate,
	type ShelfAddition,
	type ShelfChange,
} from "@lidlift/core/shelf/shelf-records";
import { renameTag } from "@lidlift/core/shelf/tags";
import type { Edit } from "../edits/apply-once";
import { mergeDuplicateGames } from "../games/merge-duplicates";
import {
	deleteRedirectsFromShelf,
	resolveGameIds,
} from "../games/redirect-repository";
import { requireVisibleGame } from "../games/repository";
import {
	lockItems,
	readShelfItem,
	saveItems,
	type StoredItem,
} from "./repository";

/** Makes housemates take turns, and refuses an edit that was made before its maker joined or left. */
async function lockShelf({
	db,
	viewer,
	intendedShelfId,
}: Edit): Promise<string> {
	const shelfId = getShelfId(viewer);
	if (intendedShelfId && intendedShelfId !== shelfId) throw shelfChanged();
	await db.lock(`shelf:${shelfId}`);
	return shelfId;
}

function lockGames(
	{ db, viewer }: Edit,
	gameIds: string[],
): Promise<StoredItem[]> {
	return lockItems(
		db,
		"shelf_id = $shelfId AND game_id = ANY ($gameIds::uuid[])",
		{ shelfId: getShelfId(viewer), gameIds },
	);
}

function toItemEdit({ viewer, stamp }: Edit): ItemEdit {
	return { profileId: viewer.id, stamp, receivedAt: Date.now() };
}

/** The id under which the requested game goes onto the shelf: a housemate may have entered the same game. */
async function resolveAddedGameId(
	edit: Edit,
	requestedId: string,
): Promise<string> {
	const { db, viewer } = edit;
	const game = await requireVisibleGame(db, viewer, requestedId);
	if (!game.isManual || !viewer.householdId) return game.id;
	await mergeDuplicateGames(edit, [game]);
	return (await requireVisibleGame(db, viewer, game.id)).id;
}

export async function addToShelf(
	edit: Edit,
	addition: ShelfAddition,
): Promise<ShelfItem> {
	const { db, viewer } = edit;
	const shelfId = await lockShelf(edit);
	const gameId = await resolveAddedGameId(edit, addition.gameId);
	const [existing] = await lockGames(edit, [gameId]);
	if (!edit.wasQueued) refuseDuplicate(existing, addition);

	await saveItems(db, [
		{
			...addTrackedItem(existing, { ...addition, gameId }, toItemEdit(edit)),
			id: existing?.id ?? randomUUID(),
			shelfId,
			householdId: viewer.householdId,
			ownerProfileId: viewer.householdId ? null : viewer.id,
		},
	]);
	if (viewer.householdId) await deleteRedirectsFromShelf(db, shelfId);
	return readShelfItem(db, viewer, gameId);
}

export async function updateShelf(
	edit: Edit,
	{ gameIds, ...change }: ShelfChange & { gameIds: string[] },
): Promise<void> {
	await lockShelf(edit);
	const resolvedIds = await resolveGameIds(edit.db, edit.viewer.id, gameIds);
	const items = await lockGames(edit, [...resolvedIds.values()]);
	const itemsByGameId = new Map(items.map((item) => [item.gameId, item]));
	const targets = new Set<StoredItem>();
	for (const [requestedId, gameId] of resolvedIds) {
		const item = itemsByGameId.get(gameId);
		if (item && !isDuplicateRemoval(change, requestedId, item.stamps))
			targets.add(item);
	}
	await saveItems(
		edit.db,
		[...targets].map((item) =>
			changeTrackedItem(item, change, toItemEdit(edit)),
		),
	);
}

export async function renameShelfTag(
	edit: Edit,
	renaming: { from: string; to: string | null },
): Promise<void> {
	const shelfId = await lockShelf(edit);
	const tagged = await lockItems(
		edit.db,
		"shelf_id = $shelfId AND tags <> '{}'",
		{ shelfId },
	);
	const changed = tagged.flatMap((item) => {
		const ledger = openLedger(item.stamps, edit.stamp);
		const renamed = renameTag(item, renaming, ledger);
		return renamed === item ? [] : { ...renamed, stamps: ledger.stamps };
	});
	await saveItems(edit.db, changed);
}
