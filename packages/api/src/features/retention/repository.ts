import { mapKeys } from "es-toolkit";
import type {
	Collection,
	RecordFields,
} from "@lidlift/core/collections/define-collection";
import { DAY_MS } from "@lidlift/core/days";
import { playKey } from "@lidlift/core/imports/batch";
import type { Database } from "@lidlift/db/database";
import { getCollectionTable } from "@lidlift/db/models/collection-tables";
import { toColumnName } from "../../sql/bulk-repository";

/** How long a deleted play or record keeps its content. */
export const RETENTION_MS = 30 * DAY_MS;

/** Keeps the plays' import keys, and the key that they have in the exports of everyone who was in them. */
export async function saveErasedKeys(
	db: Database,
	playIds: string[],
): Promise<void> {
	await db.query(
		`INSERT INTO erased_play_keys (profile_id, source_key, job_id)
		SELECT profile_id, source_key, CASE WHEN made THEN job_id END FROM imported_plays WHERE play_id = ANY ($playIds::uuid[])
		UNION ALL
		SELECT profile_id, $exportKeyPrefix::text || play_id, NULL FROM (
			SELECT created_by AS profile_id, id AS play_id FROM plays
			UNION ALL SELECT profile_id, play_id FROM play_participants
			UNION ALL SELECT profile_id, play_id FROM play_departures
		) viewer WHERE play_id = ANY ($playIds::uuid[]) AND profile_id IS NOT NULL
		ON CONFLICT DO NOTHING`,
		{ playIds, exportKeyPrefix: playKey("lidlift", "") },
	);
}

/**
 * Writes `blankFields` to the records that were deleted and last edited before the retention period, and deletes
 * the rows that quote them. Resolves to their ids.
 */
export async function eraseRecords(
	db: Database,
	collection: Collection,
	blankFields: RecordFields,
): Promise<string[]> {
	const { tableName } = getCollectionTable(collection);
	const blankRow = mapKeys(blankFields, (_, field) => toColumnName(field));
	const listColumns = (prefix = "") =>
		Object.keys(blankRow)
			.map((column) => `${prefix}"${column}"`)
			.join();
	const ownerColumn = collection.scope === "shelf" ? "shelf_id" : "profile_id";
	const rows = await db.query<{ id: string }>(
		`WITH erased AS (
			UPDATE ${tableName} record SET (${listColumns()}) = ROW(${listColumns("blank.")})
			FROM json_populate_record(NULL::${tableName}, $blankRow) blank
			WHERE record.deleted AND coalesce((record.stamps ->> 'receivedAt')::numeric, 0) < $cutoff
				AND ROW(${listColumns("record.")}) IS DISTINCT FROM ROW(${listColumns("blank.")})
			RETURNING record.id, record.${ownerColumn} AS owner_id
		), imported AS (
			SELECT job.id AS job_id, $name::text AS collection, erased.id FROM erased
			JOIN profiles member ON member.id = owner_id OR member.household_id = owner_id
			JOIN import_jobs job ON job.profile_id = member.id
		), deleted_corrections AS (
			DELETE FROM import_corrections WHERE (job_id, collection, record_key) IN (TABLE imported)
		), deleted_fills AS (
			DELETE FROM filled_records WHERE (job_id, collection, record_key) IN (TABLE imported)
		), deleted_notifications AS (
			DELETE FROM notifications WHERE (subject_id, actor_id) IN (TABLE erased)
		)
		SELECT id FROM erased`,
		{
			name: collection.name,
			blankRow: JSON.stringify(blankRow),
			cutoff: Date.now() - RETENTION_MS,
		},
	);
	return rows.map(({ id }) => id);
}

/** The stored response of an edit is a copy of the play or record that it wrote. */
export async function clearEditOutcomes(
	db: Database,
	ids: string[],
): Promise<void> {
	await db.query(
		`UPDATE applied_edits SET outcome = NULL, mentioned_ids = '{}'
		WHERE mentioned_ids && $ids::uuid[] AND outcome ->> 'id' = ANY ($ids::uuid[]::text[])`,
		{ ids },
	);
}
