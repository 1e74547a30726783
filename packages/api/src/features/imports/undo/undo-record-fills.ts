import { pickBy } from "es-toolkit";
import { collections } from "@lidlift/core/collection-registry";
import type { Collection } from "@lidlift/core/collections/define-collection";
import {
	getOwnerId,
	getRecordKey,
	isValidRecord,
	type StoredRecord,
} from "@lidlift/core/collections/records";
import { getShelfId } from "@lidlift/core/profile/shelf-id";
import { readRecords, saveRecords } from "../../collections/repository";
import type { UndoScope } from "../chunk-scope";
import { deriveId } from "../derive-id";
import { takeRecordFills, type RecordFill } from "../records/repository";

function revertFill(
	collection: Collection,
	row: StoredRecord,
	{ previousFields, writtenDigests }: RecordFill,
): StoredRecord {
	const record = {
		...row.record,
		...pickBy(
			previousFields,
			(_, field) =>
				!row.stamps[field] &&
				deriveId(row.record[field]) === writtenDigests[field],
		),
	};
	return isValidRecord(collection, record) ? { ...row, record } : row;
}

/** Reverts the fields that the job filled or corrected in existing records, except those that have changed since. */
export async function restoreFilledRecords(scope: UndoScope): Promise<number> {
	const { db, viewer } = scope;
	await db.lock(`shelf:${getShelfId(viewer)}`);
	const allFills = await takeRecordFills(scope);
	for (const collection of collections) {
		const fills = new Map(
			allFills
				.filter((fill) => fill.collection === collection.name)
				.map((fill) => [fill.recordKey, fill]),
		);
		if (fills.size === 0) continue;
		// Joining a household copies the personal shelf's records.
		for (const ownerId of new Set([
			viewer.id,
			getOwnerId(collection, viewer),
		])) {
			const rows = await readRecords(db, collection, {
				ownerId,
				ids: [...fills.keys()],
			});
			const revertedRows = rows.flatMap((row) => {
				const fill = fills.get(getRecordKey(collection, row.record));
				return fill ? revertFill(collection, row, fill) : [];
			});
			await saveRecords(db, collection, revertedRows);
		}
	}
	return allFills.length;
}
