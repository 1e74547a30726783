import { isEqual, mapValues } from "es-toolkit";
import type { RecordFields } from "@lidlift/core/collections/define-collection";
import {
	buildRecord,
	getRecordKey,
	type StoredRecord,
} from "@lidlift/core/collections/records";
import { shelfDetails } from "@lidlift/core/games/shelf-details";
import type { Database } from "@lidlift/db/database";
import {
	deleteRecords,
	readRecords,
	saveRecords,
} from "../../collections/repository";
import type { Written } from "../items/fill-item";

/** Clears the details on one shelf that still have the value that the import wrote. `writes` is keyed by game id. */
export async function revertShelfDetails(
	db: Database,
	ownerId: string,
	writes: ReadonlyMap<string, Written>,
): Promise<void> {
	const rows = await readRecords(db, shelfDetails, {
		ownerId,
		ids: [...writes.keys()],
	});
	const revertedRows: StoredRecord[] = [];
	const blankGameIds: string[] = [];
	for (const row of rows) {
		const gameId = getRecordKey(shelfDetails, row.record);
		const written: RecordFields | undefined = writes.get(gameId)?.details;
		if (!written) continue;
		const record = mapValues(row.record, (value, field) =>
			isEqual(value, written[field]) && !row.stamps[field] ? null : value,
		);
		if (
			isEqual(row.stamps, {}) &&
			isEqual(record, buildRecord(shelfDetails, gameId))
		)
			blankGameIds.push(gameId);
		else revertedRows.push({ ...row, record });
	}
	await saveRecords(db, shelfDetails, revertedRows);
	await deleteRecords(db, shelfDetails, ownerId, blankGameIds);
}
