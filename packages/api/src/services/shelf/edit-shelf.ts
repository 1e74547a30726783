import { openLedger } from "@lidlift/core/records/ledger";
import { shelfChanged } from "@lidlift/core/records/refusals";
import {
	addShelfRecord,
	changeShelfRecord,
	contributorsAfter,
	isDuplicateRemoval,
	refuseDuplicate,
	type ShelfAddition,
	type ShelfChange,
} from "@lidlift/core/records/shelf-records";
import { renameTag } from "@lidlift/core/records/tags";
import type { ShelfItem } from "@lidlift/core/shapes/shelf";
import { shelfIdOf } from "@lidlift/core/shelf-id";
import { randomUUID } from "node:crypto";
import type { Edit } from "../edits/apply-once";
import { requireVisibleGame, resolveLinks } from "../games/visible-games";
import { readShelfItem } from "./read-shelf";
import { lockItems, saveItems, type StoredItem } from "./stored-items";

/** Makes housemates take turns, and refuses an edit that was made before its maker joined or left. */
async function lockShelf({
	db,
	viewer,
	intendedShelfId,
}: Edit): Promise<string> {
	const shelfId = shelfIdOf(viewer);
	if (intendedShelfId && intendedShelfId !== shelfId) throw shelfChanged();
	await db.lock(`shelf:${shelfId}`);
	return shelfId;
}

async function lockGames(edit: Edit, gameIds: string[]): Promise<StoredItem[]> {
	const shelfId = await lockShelf(edit);
	return lockItems(
		edit.db,
		"shelf_id = $shelfId AND game_id = ANY ($gameIds::uuid[])",
		{ shelfId, gameIds },
	);
}

export async function addToShelf(
	edit: Edit,
	addition: ShelfAddition,
): Promise<ShelfItem> {
	const { db, viewer, stamp } = edit;
	const { id: gameId } = await requireVisibleGame(db, viewer, addition.gameId);
	const [existing] = await lockGames(edit, [gameId]);
	if (!edit.wasQueued) refuseDuplicate(existing, addition);

	const ledger = openLedger(existing?.stamps, stamp);
	const adder = { profileId: viewer.id, stamp };
	await saveItems(db, [
		{
			...addShelfRecord(existing, { ...addition, gameId }, adder, ledger),
			id: existing?.id ?? randomUUID(),
			shelfId: shelfIdOf(viewer),
			householdId: viewer.householdId,
			ownerProfileId: viewer.householdId ? null : viewer.id,
			contributorIds: contributorsAfter(
				existing?.contributorIds ?? [],
				viewer.id,
				"added",
			),
			withdrawnBy: null,
			stamps: ledger.stamps,
		},
	]);
	return readShelfItem(db, viewer, gameId);
}

function changeItem(
	item: StoredItem,
	change: ShelfChange,
	{ viewer, stamp }: Edit,
): StoredItem {
	const ledger = openLedger(item.stamps, stamp);
	const changed = {
		...changeShelfRecord(item, change, ledger),
		stamps: ledger.stamps,
	};
	if (changed.removed === item.removed) return changed;
	if (changed.removed) {
		return {
			...changed,
			contributorIds: contributorsAfter(
				item.contributorIds,
				viewer.id,
				"removed",
			),
			withdrawnBy: item.contributorIds.includes(viewer.id) ? viewer.id : null,
		};
	}
	const contributorIds = item.withdrawnBy
		? contributorsAfter(item.contributorIds, item.withdrawnBy, "added")
		: item.contributorIds;
	return { ...changed, contributorIds, withdrawnBy: null };
}

export async function updateShelf(
	edit: Edit,
	{ gameIds, ...change }: ShelfChange & { gameIds: string[] },
): Promise<void> {
	const resolvedIds = await resolveLinks(edit.db, gameIds);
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
		[...targets].map((item) => changeItem(item, change, edit)),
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
