import { randomUUID } from "node:crypto";
import { trackTimestamps } from "@lidlift/core/edits/field-timestamps";
import {
	addTrackedItem,
	changeTrackedItem,
	type ItemEdit,
} from "@lidlift/core/household/tracked-items";
import {
	isDuplicateRemoval,
	refuseDuplicate,
	type ShelfAddition,
	type ShelfChange,
} from "@lidlift/core/shelf/shelf-records";
import { renameTag } from "@lidlift/core/shelf/tags";
import type { StoreEdit } from "../edits/apply-once";
import { lockShelf } from "../edits/lock-shelf";
import {
	keepConflictingFacts,
	mergeDuplicateGames,
} from "../games/merge-duplicates";
import type { StoredItem } from "./repository";

function toItemEdit({ viewer, stamp, receivedAt }: StoreEdit): ItemEdit {
	return { profileId: viewer.id, stamp, receivedAt };
}

/** The id under which the requested game goes onto the shelf: a housemate may have entered the same game. */
async function resolveAddedGameId(
	edit: StoreEdit,
	requestedId: string,
): Promise<string> {
	const { store, viewer } = edit;
	const game = await store.requireVisibleGame(viewer, requestedId);
	if (!game.isManual || !viewer.householdId) return game.id;
	await keepConflictingFacts(edit, await mergeDuplicateGames(edit, [game]));
	return (await store.requireVisibleGame(viewer, game.id)).id;
}

/** Resolves to the id of the added game, which differs from the requested one if that has been replaced. */
export async function addShelfItem(
	edit: StoreEdit,
	addition: ShelfAddition,
): Promise<string> {
	const { store, viewer } = edit;
	const shelfId = await lockShelf(edit);
	const gameId = await resolveAddedGameId(edit, addition.gameId);
	const [existing] = await store.lockShelfItems({
		shelfIds: [shelfId],
		gameIds: [gameId],
	});
	if (!edit.wasQueued) refuseDuplicate(existing, addition);

	await store.saveItems([
		{
			...addTrackedItem(existing, { ...addition, gameId }, toItemEdit(edit)),
			id: existing?.id ?? randomUUID(),
			shelfId,
			householdId: viewer.householdId,
			ownerProfileId: viewer.householdId ? null : viewer.id,
		},
	]);
	if (viewer.householdId) await store.deleteRedirectsFromShelf(shelfId);
	return gameId;
}

export async function updateShelf(
	edit: StoreEdit,
	{ gameIds, ...change }: ShelfChange & { gameIds: string[] },
): Promise<void> {
	const shelfId = await lockShelf(edit);
	const resolvedIds = await edit.store.resolveGameIds(edit.viewer.id, gameIds);
	const items = await edit.store.lockShelfItems({
		shelfIds: [shelfId],
		gameIds: [...resolvedIds.values()],
	});
	const itemsByGameId = new Map(items.map((item) => [item.gameId, item]));
	const targets = new Set<StoredItem>();
	for (const [requestedId, gameId] of resolvedIds) {
		const item = itemsByGameId.get(gameId);
		if (item && !isDuplicateRemoval(change, requestedId, item.stamps))
			targets.add(item);
	}
	await edit.store.saveItems(
		[...targets].map((item) =>
			changeTrackedItem(item, change, toItemEdit(edit)),
		),
	);
}

export async function renameShelfTag(
	edit: StoreEdit,
	renaming: { from: string; to: string | null },
): Promise<void> {
	const shelfId = await lockShelf(edit);
	const items = await edit.store.lockShelfItems({ shelfIds: [shelfId] });
	const changed = items.flatMap((item) => {
		const timestamps = trackTimestamps(item.stamps, edit.stamp);
		const renamed = renameTag(item, renaming, timestamps);
		return renamed === item ? [] : { ...renamed, stamps: timestamps.stamps };
	});
	await edit.store.saveItems(changed);
}
