import { MEGABYTE } from "@lidlift/core/limits";
import type { Profile } from "@lidlift/core/profile/schemas";
import { getShelfId } from "@lidlift/core/profile/shelf-id";
import { VERSION_MODULUS } from "@lidlift/core/sync/digests";
import {
	SET_NAMES,
	type RecordSets,
	type SetName,
} from "@lidlift/core/sync/record-sets";
import type { ChangesRequest } from "@lidlift/core/sync/schemas";
import type { Database } from "@lidlift/db/database";
import { jsonRows, selectJson } from "../../sql/json";
import { RESTORES } from "./restore-repository";
import { setQueries } from "./set-repository";

/** Of the 4 MB of a response, the rest is for `staleVersions`, which can be as long as the request. */
const MAX_RECORD_BYTES = 3 * MEGABYTE;

/** A restore can reuse transaction ids, and a migration can change records without writing their rows. Both change every version. */
const VERSION_SEED = `(
	SELECT hashint8extended((extract(epoch FROM restored_at) * 1000)::bigint, (SELECT count(*) FROM migrations)) FROM latest_restore
)`;

const DIGEST = `coalesce(sum(version), 0) % ${VERSION_MODULUS}`;

function bindViewer(viewer: Profile): Record<string, string> {
	return { viewerId: viewer.id, shelfId: getShelfId(viewer) };
}

function selectVersions(name: SetName, seed = VERSION_SEED): string {
	return `
		SELECT id, uuid_hash_extended(id, revision # ${seed}) & ${VERSION_MODULUS - 1} AS version
		FROM (${setQueries[name].revisions}) revisions`;
}

/**
 * Reads its parameters from a row `viewer`, which hides their values from the planner. With the values, PostgreSQL
 * plans a small account's manifest anew for every poll, which takes several times as long as running it.
 */
function selectSummary(name: SetName): string {
	const versions = selectVersions(name, "viewer.seed")
		.replaceAll("$viewerId", "viewer.id")
		.replaceAll("$shelfId", "viewer.shelf_id");
	return `(SELECT json_build_object('digest', ${DIGEST}, 'count', count(*)) FROM (${versions}) versions) AS "${name}"`;
}

const MANIFEST = `
	SELECT json_build_object('sets', sets, 'restores', ${jsonRows(RESTORES)}) FROM (
		SELECT ${SET_NAMES.map(selectSummary).join()}
		FROM (SELECT $viewerId::uuid AS id, $shelfId::uuid AS shelf_id, ${VERSION_SEED} AS seed OFFSET 0) viewer
	) sets`;

/** One statement, so that all digests describe the same moment. */
export function readManifestJson(
	db: Database,
	viewer: Profile,
): Promise<string> {
	return selectJson(db.prepared, MANIFEST, bindViewer(viewer));
}

export async function readBucketDigests(
	db: Database,
	viewer: Profile,
	name: SetName,
	bucketCount: number,
): Promise<number[]> {
	const rows = await db.prepared.query<{ bucket: number; digest: string }>(
		`SELECT (version % $bucketCount)::int AS bucket, ${DIGEST} AS digest
		FROM (${selectVersions(name)}) versions GROUP BY bucket`,
		{ ...bindViewer(viewer), bucketCount },
	);
	const digests = new Array<number>(bucketCount).fill(0);
	for (const { bucket, digest } of rows) digests[bucket] = Number(digest);
	return digests;
}

/**
 * Core's `changesPage`. The recursion serializes one record at a time and stops at MAX_RECORD_BYTES, so neither PostgreSQL
 * nor this process holds more than a page. The first record is always included, whatever its size.
 */
export function readChangesJson(
	db: Database,
	viewer: Profile,
	name: SetName,
	request: ChangesRequest,
): Promise<string> {
	const record = setQueries[name].selectRecord(
		"((SELECT ids FROM missing)::uuid[])[page.record_count + 1]",
	);
	return selectJson(
		db,
		`WITH RECURSIVE requested AS (
			SELECT * FROM (${selectVersions(name)}) versions WHERE version % $bucketCount = ANY ($buckets::bigint[])
		), cached AS (
			SELECT unnest($versions::bigint[]) AS version
		), missing AS (
			SELECT array_agg(id) AS ids, array_agg(version) AS versions FROM requested WHERE version NOT IN (TABLE cached)
		), page (record_count, byte_count, json) AS (
			SELECT 0, 0, NULL::text
			UNION ALL
			SELECT record_count + 1, byte_count + octet_length(next_record.json) + 1, next_record.json
			FROM page, LATERAL (
				SELECT concat('[', (SELECT versions FROM missing)[page.record_count + 1], ',', to_json(record), ']') AS json
				FROM (${record}) record LIMIT 1
			) next_record
			WHERE byte_count <= ${MAX_RECORD_BYTES}
		), included AS (
			SELECT json FROM page WHERE record_count = 1 OR (record_count > 1 AND byte_count <= ${MAX_RECORD_BYTES})
		)
		SELECT format('{"records":[%s],"staleVersions":%s,"hasMore":%s}',
			string_agg(json, ','),
			to_json(ARRAY(TABLE cached EXCEPT SELECT version FROM requested)),
			to_json(count(*) < (SELECT coalesce(cardinality(ids), 0) FROM missing))
		) FROM included`,
		{ ...bindViewer(viewer), ...request },
	);
}

/** The whole sets in `names`, as of one moment. */
export async function readSets<Name extends SetName>(
	db: Database,
	viewer: Profile,
	names: readonly Name[],
): Promise<Pick<RecordSets, Name>> {
	const sets = names.map((name) => {
		const { revisions, selectRecord } = setQueries[name];
		const records = `SELECT record.* FROM (${revisions}) revisions, LATERAL (${selectRecord("revisions.id")}) record`;
		return `${jsonRows(records)} AS "${name}"`;
	});
	const json = await selectJson(
		db,
		`SELECT to_json(sets) FROM (SELECT ${sets.join()}) sets`,
		bindViewer(viewer),
	);
	return JSON.parse(json) as Pick<RecordSets, Name>;
}
