import {
	recordArrival,
	trackTimestamps,
	type FieldTimestamps,
} from "../edits/field-timestamps";
import {
	addShelfRecord,
	changeShelfRecord,
	mergeLinkedItemTimestamps,
	mergeShelfRecords,
	type ShelfAddition,
	type ShelfChange,
	type ShelfRecord,
} from "../shelf/shelf-records";
import {
	changeContribution,
	createContribution,
	getContributedStatus,
	mergeContributions,
	type Contributions,
} from "./contributions";

/** A shelf item as a server stores it, with the state that devices never receive. */
export interface TrackedItem extends ShelfRecord {
	contributions: Contributions;
	stamps: FieldTimestamps;
}

export interface ItemEdit {
	profileId: string;
	stamp: number;
	/** Server time, in Unix milliseconds. */
	receivedAt: number;
}

/** Once the game is back on the shelf, an earlier removal can no longer be undone. */
export function pruneContributions<Item extends TrackedItem>(item: Item): Item {
	if (item.removed) return item;
	const activeEntries = Object.entries(item.contributions).filter(
		([, { removed }]) => !removed,
	);
	return { ...item, contributions: Object.fromEntries(activeEntries) };
}

export function addTrackedItem(
	existing: TrackedItem | undefined,
	addition: ShelfAddition,
	edit: ItemEdit,
): TrackedItem {
	const timestamps = trackTimestamps(existing?.stamps, edit.stamp);
	const record = addShelfRecord(existing, addition, edit, timestamps);
	// A wish for a game that is on the shelf is a merge, in which owned beats wishlist.
	const setsStatus = addition.status === "owned" || existing?.removed;
	const contribution = changeContribution(
		existing?.contributions[edit.profileId] ??
			createContribution(addition.status),
		{ status: setsStatus ? addition.status : undefined, removed: false },
		edit.stamp,
	);
	return pruneContributions({
		...record,
		contributions: {
			...existing?.contributions,
			[edit.profileId]: contribution,
		},
		stamps: recordArrival(timestamps.stamps, edit.receivedAt),
	});
}

/** Moving a wish to owned adds a copy, unless it only moves a housemate's copy back. */
function addsCopy(item: TrackedItem, change: ShelfChange): boolean {
	return (
		change.status === "owned" &&
		item.status === "wishlist" &&
		getContributedStatus(...Object.values(item.contributions)) !== "owned"
	);
}

export function changeTrackedItem<Item extends TrackedItem>(
	item: Item,
	change: ShelfChange,
	{ profileId, stamp, receivedAt }: ItemEdit,
): Item {
	const contributions = { ...item.contributions };
	const contribution =
		contributions[profileId] ??
		(addsCopy(item, change) ? createContribution("owned") : undefined);
	if (contribution)
		contributions[profileId] = changeContribution(contribution, change, stamp);

	const timestamps = trackTimestamps(item.stamps, stamp);
	return pruneContributions({
		...changeShelfRecord(item, change, timestamps),
		contributions,
		stamps: recordArrival(timestamps.stamps, receivedAt),
	});
}

/** Merges the item of a replaced manual game into the item of its replacement, on the same shelf. */
export function mergeTrackedItems<Item extends TrackedItem>(
	target: Item,
	source: Item,
	mergedAt: number,
): Item {
	return pruneContributions({
		...target,
		...mergeShelfRecords(target, source),
		contributions: mergeContributions(
			target.contributions,
			source.contributions,
		),
		stamps: mergeLinkedItemTimestamps(target, source, mergedAt),
	});
}
