import { pickBy } from "es-toolkit";
import { collections } from "@lidlift/core/collection-registry";
import type { Collection } from "@lidlift/core/collections/define-collection";
import {
	getRecordKey,
	indexRecords,
	isValidRecord,
	mergeRecords,
	type StoredRecord,
} from "@lidlift/core/collections/records";
import type { EditStore } from "../../edit-store";

export interface HouseholdMove {
	profileId: string;
	householdId: string;
}

export interface Departure extends HouseholdMove {
	broughtGames: boolean;
	/** In Unix milliseconds. */
	joinedAt: number;
	/** The member who has been there longest, unless nobody stays. */
	successorId: string | undefined;
}

export const shelfCollections = collections.filter(
	({ scope }) => scope === "shelf",
);

/** Records with an id move to the household. A game's record is copied, and the household's own values win. */
export async function bringRecords(
	store: EditStore,
	{ profileId, householdId }: HouseholdMove,
): Promise<void> {
	for (const collection of shelfCollections) {
		const getKey = ({ record }: StoredRecord) =>
			getRecordKey(collection, record);
		const own = await store.readRecords(collection, { ownerId: profileId });
		const shared = indexRecords(
			collection,
			await store.readRecords(collection, { ownerId: householdId }),
		);
		const brought = own.map((row) => {
			const existing = shared.get(getKey(row));
			return existing && !existing.deleted
				? mergeRecords(collection, existing, row)
				: { ...row, ownerId: householdId };
		});
		await store.saveRecords(collection, brought);
		// A record that merged into a housemate's, as when both imported one archive, stays on the personal shelf too.
		const moved = brought.filter((row) => row.profileId === profileId);
		if (collection.key === "id")
			await store.deleteRecords(collection, profileId, moved.map(getKey));
	}
}

/** `brought` keeps the values that a housemate's overrode at the join, and takes the fields that were edited since. */
function restoreBroughtRecord(
	collection: Collection,
	brought: StoredRecord,
	shared: StoredRecord,
	joinedAt: number,
): StoredRecord {
	const merged = mergeRecords(collection, brought, shared);
	const record = {
		...merged.record,
		...pickBy(
			shared.record,
			(_, field) => (shared.stamps[field] ?? 0) >= joinedAt,
		),
	};
	// One edited bound of a player range can contradict the other, brought one.
	return {
		...merged,
		record: isValidRecord(collection, record) ? record : shared.record,
	};
}

/** Records with an id go with whoever recorded them. A game's record stays, and the leaver gets a copy if they have the game or wrote it. */
export async function returnRecords(
	store: EditStore,
	{ profileId, householdId, broughtGames, joinedAt, successorId }: Departure,
	returnedGameIds: ReadonlySet<string>,
): Promise<void> {
	for (const collection of shelfCollections) {
		const getKey = ({ record }: StoredRecord) =>
			getRecordKey(collection, record);
		const shared = await store.readRecords(collection, {
			ownerId: householdId,
		});
		const personal = indexRecords(
			collection,
			await store.readRecords(collection, { ownerId: profileId }),
		);
		const isOwn = (row: StoredRecord) => row.profileId === profileId;
		const returned = shared
			.filter(
				(row) =>
					isOwn(row) ||
					(collection.key === "gameId" && returnedGameIds.has(getKey(row))),
			)
			.map((row) => {
				const existing = personal.get(getKey(row));
				if (existing && !broughtGames)
					return mergeRecords(collection, existing, row);
				return existing && collection.key === "gameId"
					? restoreBroughtRecord(collection, existing, row, joinedAt)
					: { ...row, ownerId: profileId, profileId };
			});
		await store.saveRecords(collection, returned);

		const recorded = shared.filter(isOwn);
		if (collection.key === "gameId" && successorId)
			await store.saveRecords(
				collection,
				recorded.map((row) => ({
					...row,
					profileId: successorId,
					importJobId: null,
				})),
			);
		else
			await store.deleteRecords(collection, householdId, recorded.map(getKey));
	}
}
