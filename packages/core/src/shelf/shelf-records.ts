import { alreadyOnShelf } from "../edits/errors";
import {
	mergeStamps,
	openLedger,
	writeFields,
	type Ledger,
	type Stamps,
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
	ledger: Ledger = openLedger(),
): ShelfRecord {
	const isLatest = ledger.claim("removed");
	if (existing && !(existing.removed && isLatest)) {
		const move = status === "owned" ? status : undefined;
		return changeShelfRecord(existing, { status: move, addTags: tags }, ledger);
	}
	// A first wish leaves the status unstamped, so that it can't outvote an earlier "owned" from another device.
	if (existing || status === "owned") ledger.claim("status");
	return {
		gameId,
		status,
		tags: changeTags(existing?.tags ?? [], { addTags: tags }, ledger),
		addedAt: new Date(addedAt ?? adder.stamp).toISOString(),
		addedBy: adder.profileId,
		removed: false,
	};
}

export function changeShelfRecord<Item extends ShelfRecord>(
	item: Item,
	change: ShelfChange,
	ledger: Ledger = openLedger(),
): Item {
	const { status, removed } = change;
	return {
		...item,
		...writeFields<ShelfRecord>(item, { status, removed }, ledger),
		tags: changeTags(item.tags, change, ledger),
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

interface StampedItem {
	removed: boolean;
	stamps: Stamps;
}

/**
 * The stamps for the result of `mergeShelfRecords`. Merging two shelved items counts as adding the game at `mergedAt`,
 * so that neither an earlier removal of one item nor undoing its import deletes both.
 */
export function mergeItemStamps(
	a: StampedItem,
	b: StampedItem,
	mergedAt: number,
): Stamps {
	const stamps = mergeStamps(a.stamps, b.stamps);
	if (a.removed || b.removed) return stamps;
	return mergeStamps(stamps, { removed: mergedAt });
}

function getDuplicateField(manualGameId: string): string {
	return `duplicate:${manualGameId}`;
}

/** `mergeItemStamps` for a manual game that is linked to a shelved catalog game. Records it for `isDuplicateRemoval`. */
export function mergeLinkedItemStamps(
	catalogItem: StampedItem,
	manualItem: StampedItem & { gameId: string },
	linkedAt: number,
): Stamps {
	const stamps = mergeItemStamps(catalogItem, manualItem, linkedAt);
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
	stamps: Stamps,
): boolean {
	return (
		change.removed === true && getDuplicateField(requestedGameId) in stamps
	);
}
