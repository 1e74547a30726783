import { alreadyOnShelf } from "../edits/errors";
import {
	mergeTimestamps,
	trackTimestamps,
	writeFields,
	type FieldTimestamps,
	type TimestampTracker,
} from "../edits/field-timestamps";
import type { CheckedInput } from "../http/define-route";
import type { shelfRoutes } from "./routes";
import type { ShelfEntry } from "./schemas";
import { changeTags, uniteTags } from "./tags";

export interface ShelfRecord extends ShelfEntry {
	removed: boolean;
}

export type ShelfAddition = CheckedInput<typeof shelfRoutes.addToShelf>["body"];

export type ShelfChange = Omit<
	CheckedInput<typeof shelfRoutes.updateShelf>["body"],
	"gameIds"
>;

/** For an add that is made now. One that waited in a queue merges instead, as its maker could not know. */
export function refuseDuplicate(
	existing: (Pick<ShelfRecord, "status"> & { removed?: boolean }) | undefined,
	{ status }: Pick<ShelfAddition, "status">,
): void {
	if (!existing || existing.removed) return;
	if (existing.status === "wishlist" && status === "owned") return;
	throw alreadyOnShelf();
}

/** Adds a game, or merges with the item that is there: owned beats wishlist, and tags are united, a removed item's too. */
export function addShelfRecord(
	existing: ShelfRecord | undefined,
	{ gameId, status, tags, addedAt }: ShelfAddition,
	adder: { profileId: string; stamp: number },
	timestamps: TimestampTracker = trackTimestamps(),
): ShelfRecord {
	const isLatest = timestamps.claim("removed");
	if (existing && !(existing.removed && isLatest)) {
		const move = status === "owned" ? status : undefined;
		return changeShelfRecord(
			existing,
			{ status: move, addTags: tags },
			timestamps,
		);
	}
	// A first wish leaves the status unstamped, so that it can't outvote an earlier "owned" from another device.
	if (existing || status === "owned") timestamps.claim("status");
	return {
		gameId,
		status,
		tags: changeTags(existing?.tags ?? [], { addTags: tags }, timestamps),
		addedAt: new Date(addedAt ?? adder.stamp).toISOString(),
		addedBy: adder.profileId,
		removed: false,
	};
}

export function changeShelfRecord<Item extends ShelfRecord>(
	item: Item,
	change: ShelfChange,
	timestamps: TimestampTracker = trackTimestamps(),
): Item {
	const { status, removed } = change;
	return {
		...item,
		...writeFields<ShelfRecord>(item, { status, removed }, timestamps),
		tags: changeTags(item.tags, change, timestamps),
	};
}

/** Two items become one, as when a manual game is linked or two shelves meet. */
export function mergeShelfRecords(
	kept: ShelfRecord,
	other: ShelfRecord,
): ShelfRecord {
	const tags = uniteTags(kept.tags, other.tags);
	if (other.removed) return { ...kept, tags };
	if (kept.removed) return { ...other, gameId: kept.gameId, tags };
	const { addedAt, addedBy } = other.addedAt < kept.addedAt ? other : kept;
	return {
		...kept,
		status: other.status === "owned" ? "owned" : kept.status,
		tags,
		addedAt,
		addedBy,
	};
}

interface TimestampedItem {
	removed: boolean;
	stamps: FieldTimestamps;
}

/**
 * The stamps for the result of `mergeShelfRecords`. Merging two shelved items counts as adding the game at `mergedAt`,
 * so that neither an earlier removal of one item nor undoing its import deletes both.
 */
export function mergeItemTimestamps(
	a: TimestampedItem,
	b: TimestampedItem,
	mergedAt: number,
): FieldTimestamps {
	const stamps = mergeTimestamps(a.stamps, b.stamps);
	if (a.removed || b.removed) return stamps;
	return mergeTimestamps(stamps, { removed: mergedAt });
}

function getDuplicateField(manualGameId: string): string {
	return `duplicate:${manualGameId}`;
}

/** `mergeItemTimestamps` for a manual game that is linked to a shelved catalog game. Records it for `isDuplicateRemoval`. */
export function mergeLinkedItemTimestamps(
	catalogItem: TimestampedItem,
	manualItem: TimestampedItem & { gameId: string },
	linkedAt: number,
): FieldTimestamps {
	const stamps = mergeItemTimestamps(catalogItem, manualItem, linkedAt);
	if (catalogItem.removed) return stamps;
	return { ...stamps, [getDuplicateField(manualItem.gameId)]: 0 };
}

/**
 * Whether `change` removes a manual game that has since merged into the item with these `stamps`.
 * A device that still lists both games means to remove only the duplicate, so the change is ignored.
 */
export function isDuplicateRemoval(
	change: ShelfChange,
	requestedGameId: string,
	stamps: FieldTimestamps,
): boolean {
	return (
		change.removed === true && getDuplicateField(requestedGameId) in stamps
	);
}
