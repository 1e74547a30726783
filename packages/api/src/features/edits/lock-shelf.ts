import { shelfChanged } from "@lidlift/core/edits/errors";
import { getShelfId } from "@lidlift/core/profile/shelf-id";
import type { StoreEdit } from "./apply-once";

/** Serializes housemates' edits, and resolves to the shelf's id. Throws for an edit that was queued before the viewer joined or left. */
export async function lockShelf({
	store,
	viewer,
	intendedShelfId,
}: StoreEdit): Promise<string> {
	const shelfId = getShelfId(viewer);
	if (intendedShelfId && intendedShelfId !== shelfId) throw shelfChanged();
	await store.lock(`shelf:${shelfId}`);
	return shelfId;
}
