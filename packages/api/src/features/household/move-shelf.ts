import { randomUUID } from "node:crypto";
import {
	listBroughtItems,
	listReleasedItems,
	listReturnedItems,
} from "@lidlift/core/household/moving-games";
import type { TrackedItem } from "@lidlift/core/household/tracked-items";
import { getShelfId } from "@lidlift/core/profile/shelf-id";
import type { EditStore } from "../../edit-store";
import {
	bringRecords,
	returnRecords,
	type Departure,
	type HouseholdMove,
} from "../collections/move-records";
import {
	keepConflictingFacts,
	mergeDuplicateGames,
} from "../games/merge-duplicates";
import type { GameEdit } from "../games/service";

async function lockShelves(
	store: EditStore,
	{ profileId, householdId }: HouseholdMove,
) {
	await store.lock(`shelf:${householdId}`);
	return {
		profileId,
		personal: await store.lockShelfItems({ shelfIds: [profileId] }),
		shared: await store.lockShelfItems({ shelfIds: [householdId] }),
	};
}

function writeShelf(
	store: EditStore,
	shelf: { id: string; householdId: string | null },
	items: TrackedItem[],
): Promise<void> {
	const { householdId } = shelf;
	const owner = {
		shelfId: getShelfId(shelf),
		householdId,
		ownerProfileId: householdId ? null : shelf.id,
	};
	return store.saveItems(
		items.map((item) => ({ ...item, ...owner, id: randomUUID() })),
	);
}

/** Copies the games of a viewer who has just joined `householdId` to its shelf, with their records. */
export async function bringShelf(
	edit: GameEdit,
	householdId: string,
): Promise<void> {
	const { store, viewer } = edit;
	const move = { profileId: viewer.id, householdId };
	const duplicates = await mergeDuplicateGames(
		edit,
		await store.listManualGames({
			viewerId: viewer.id,
			shelfId: viewer.id,
			addedByOthers: false,
		}),
	);
	await writeShelf(
		store,
		viewer,
		listBroughtItems(await lockShelves(store, move)),
	);
	await bringRecords(store, move);
	// After `bringRecords`, which would copy them over the housemate's facts.
	await keepConflictingFacts(edit, duplicates);
	await store.deleteRedirectsFromShelf(householdId);
}

/** Returns a leaver's games and records to their personal shelf. */
export async function returnShelf(
	store: EditStore,
	departure: Departure,
	leftAt: number,
): Promise<void> {
	const { profileId: id, householdId, broughtGames, successorId } = departure;
	const shelves = await lockShelves(store, departure);
	const returnedItems = listReturnedItems(shelves, {
		broughtGames,
		isLast: !successorId,
		leftAt,
	});
	await writeShelf(store, { id, householdId: null }, returnedItems);
	if (successorId)
		await writeShelf(store, { id, householdId }, listReleasedItems(shelves));
	await returnRecords(
		store,
		departure,
		new Set(returnedItems.map(({ gameId }) => gameId)),
	);
}
