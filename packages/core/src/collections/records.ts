import {
	mergeTimestamps,
	writeFields,
	type FieldTimestamps,
	type TimestampTracker,
} from "../edits/field-timestamps";
import { formatCount } from "../formats";
import { ApiError, invalid } from "../http/api-error";
import type { Profile } from "../profile/schemas";
import { getShelfId } from "../profile/shelf-id";
import type {
	Collection,
	MergeRequest,
	RecordFields,
} from "./define-collection";
import { listReferencedIds, mapReferences } from "./references";

const MAX_RECORD_COUNT = 50_000;
export const MAX_MERGED_IDS = 100;

/** A record as a server stores it, with the state that devices never receive. */
export interface StoredRecord<Fields = RecordFields> {
	record: Fields;
	/** The profile or shelf that has the record, by the collection's scope. */
	ownerId: string;
	/** Who recorded it. */
	profileId: string;
	stamps: FieldTimestamps;
	/** A deleted record keeps its row, so that references stay valid and neither a late edit nor an import restores it. Its fields are erased later. */
	deleted?: boolean;
	/** The import that created it. An edit clears it, so that undoing the import keeps the record. */
	importJobId?: string | null;
}

/** Replaces ids of one reference target, as when a game is linked or two guests merge. */
export interface Redirection {
	target: string;
	redirects: Record<string, string>;
	request?: MergeRequest;
}

export function getOwnerId({ scope }: Collection, profile: Profile): string {
	return scope === "shelf" ? getShelfId(profile) : profile.id;
}

export function getRecordKey(
	{ key }: Collection,
	record: RecordFields,
): string {
	return record[key] as string;
}

/** By key, and by the ids in `mergedIds`, the field of a collection whose records can be merged. */
export function indexRecords<Row extends { record: RecordFields }>(
	collection: Collection,
	rows: readonly Row[],
): Map<string, Row> {
	return new Map([
		...rows.flatMap((row) =>
			((row.record.mergedIds ?? []) as string[]).map(
				(id) => [id, row] as const,
			),
		),
		...rows.map((row) => [getRecordKey(collection, row.record), row] as const),
	]);
}

export function addMergedIds<Fields extends RecordFields>(
	record: Fields,
	ids: readonly string[],
): Fields {
	const mergedIds = [...(record.mergedIds as string[]), ...ids];
	return { ...record, mergedIds: mergedIds.slice(-MAX_MERGED_IDS) };
}

export function buildRecord(
	collection: Collection,
	key: string,
	fields: RecordFields = {},
): RecordFields {
	return changeRecord(
		collection,
		{ ...collection.defaults, [collection.key]: key },
		fields,
	);
}

/** Writes the fields that `timestamps` allows, and validates the result. */
export function changeRecord(
	collection: Collection,
	record: RecordFields,
	change: RecordFields,
	timestamps?: TimestampTracker,
): RecordFields {
	const changed = writeFields(
		record,
		collection.completeChange?.(change) ?? change,
		timestamps,
	);
	collection.validateRecord?.(changed);
	return changed;
}

export function isValidRecord(
	collection: Collection,
	record: RecordFields,
): boolean {
	try {
		collection.validateRecord?.(record);
		return true;
	} catch (error) {
		if (error instanceof ApiError) return false;
		throw error;
	}
}

export function checkRecordCount({ name }: Collection, count: number): void {
	if (count > MAX_RECORD_COUNT)
		throw invalid(
			`You can keep at most ${formatCount(MAX_RECORD_COUNT)} ${name}`,
		);
}

type MergeableRow = Pick<StoredRecord, "record" | "importJobId"> & {
	stamps?: FieldTimestamps;
};

/** Merges two records that have the same key. */
export function mergeRecords<Row extends MergeableRow>(
	collection: Collection,
	target: Row,
	source: Row,
	request?: MergeRequest,
): Row {
	const fields =
		collection.mergeRecords?.(target.record, source.record, request) ??
		Object.fromEntries(
			Object.entries(source.record).filter(
				([field]) =>
					JSON.stringify(target.record[field]) ===
					JSON.stringify(collection.defaults[field]),
			),
		);
	return {
		...target,
		record: { ...target.record, ...fields },
		stamps: mergeTimestamps(target.stamps, source.stamps),
		// Undoing the import that created `target` must not delete the edits of `source`.
		...(source.stamps?.receivedAt && { importJobId: null }),
	};
}

/**
 * Takes one owner's `rows`, and returns those to write when `redirects` replaces ids of `target`.
 * The caller also deletes the rows whose key is a replaced id.
 */
export function redirectRecords<Row extends MergeableRow>(
	collection: Collection,
	rows: readonly Row[],
	{ target, redirects, request }: Redirection,
): Row[] {
	const stored = indexRecords(collection, rows);
	const written = new Map<string, Row>();
	for (const row of rows) {
		const ids = listReferencedIds(row.record, collection.references, target);
		if (!ids.some((id) => id in redirects)) continue;
		const record = mapReferences(
			row.record,
			collection.references,
			({ id }) => redirects[id] ?? id,
		);
		const key = getRecordKey(collection, record);
		const existing = written.get(key) ?? stored.get(key);
		const moved = { ...row, record };
		written.set(
			key,
			existing && existing !== row
				? mergeRecords(collection, existing, moved, request)
				: moved,
		);
	}
	return [...written.values()];
}
