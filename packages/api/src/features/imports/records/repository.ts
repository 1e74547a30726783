import { isEqual, mapValues, pickBy } from "es-toolkit";
import type {
	Collection,
	RecordFields,
} from "@lidlift/core/collections/define-collection";
import { getRecordKey } from "@lidlift/core/collections/records";
import { CHUNK_SIZE, type JobScope } from "../chunk-scope";
import { deriveId } from "../derive-id";

export interface RecordChange {
	before: RecordFields;
	after: RecordFields;
}

export interface RecordFill {
	collection: string;
	recordKey: string;
	previousFields: RecordFields;
	/** `deriveId` of each written value, by field. */
	writtenDigests: Record<string, string>;
}

/** Stores the fields that the job changed in existing records, for Undo. Each record may be in `changes` once. */
export async function saveRecordFills(
	{ db, jobId }: JobScope,
	collection: Collection,
	changes: RecordChange[],
): Promise<void> {
	if (changes.length === 0) return;
	const fills = changes.map(({ before, after }) => {
		const previous = pickBy(
			before,
			(value, field) => !isEqual(value, after[field]),
		);
		return {
			key: getRecordKey(collection, after),
			previous,
			digests: mapValues(previous, (_, field) => deriveId(after[field])),
		};
	});
	await db.query(
		`INSERT INTO filled_records AS existing (job_id, collection, record_key, previous_fields, written_digests)
		SELECT $jobId, $collection, * FROM jsonb_to_recordset($fills) AS given (key uuid, previous jsonb, digests jsonb)
		ON CONFLICT (job_id, collection, record_key) DO UPDATE SET
			previous_fields = excluded.previous_fields || existing.previous_fields,
			written_digests = existing.written_digests || excluded.written_digests`,
		{ jobId, collection: collection.name, fills: JSON.stringify(fills) },
	);
}

export function takeRecordFills({
	db,
	jobId,
}: JobScope): Promise<RecordFill[]> {
	return db.query(
		`DELETE FROM filled_records
		WHERE ctid = ANY (ARRAY(SELECT ctid FROM filled_records WHERE job_id = $jobId LIMIT ${CHUNK_SIZE}))
		RETURNING collection, record_key AS "recordKey", previous_fields AS "previousFields", written_digests AS "writtenDigests"`,
		{ jobId },
	);
}
