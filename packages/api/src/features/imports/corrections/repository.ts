import { uniqBy } from "es-toolkit";
import type { Database } from "@lidlift/db/database";
import type { ImportCorrectionRow } from "@lidlift/db/models/import-models";
import { insertRows } from "../../../sql/bulk-repository";
import type { ChunkScope } from "../chunk-scope";

export type NewCorrection = Omit<
	ImportCorrectionRow,
	"jobId" | "position" | "state"
>;

/** Saves corrections of one collection. Omits those that were dismissed in an earlier job, and supersedes earlier pending ones for the same records. */
export async function saveCorrections(
	{ db, jobId, earlierJobs }: ChunkScope,
	corrections: NewCorrection[],
): Promise<void> {
	const [first] = corrections;
	if (!first) return;
	const { models, transaction } = db;
	const isSameRecord = {
		collection: first.collection,
		recordKey: corrections.map(({ recordKey }) => recordKey),
		jobId: [...earlierJobs.keys()],
	};
	const dismissed = await models.ImportCorrection.findAll({
		attributes: ["id"],
		where: { ...isSameRecord, state: "dismissed" },
		transaction,
	});
	const dismissedIds = new Set(dismissed.map(({ id }) => id));
	await models.ImportCorrection.update(
		{ state: "outdated" },
		{ where: { ...isSameRecord, state: "pending" }, transaction },
	);
	await insertRows(
		db,
		models.ImportCorrection,
		uniqBy(corrections, ({ id }) => id)
			.filter(({ id }) => !dismissedIds.has(id))
			.map((correction) => ({ ...correction, jobId, state: "pending" })),
		{ keyFields: ["jobId", "id"], overrides: { state: "existing.state" } },
	);
}

/** By job id. */
export async function countPendingCorrections(
	db: Database,
	jobIds: string[],
): Promise<Map<string, number>> {
	if (jobIds.length === 0) return new Map();
	const rows = await db.query<{ jobId: string; count: number }>(
		`SELECT job_id AS "jobId", count(*)::int FROM import_corrections
		WHERE job_id = ANY ($jobIds::uuid[]) AND state = 'pending' GROUP BY job_id`,
		{ jobIds },
	);
	return new Map(rows.map(({ jobId, count }) => [jobId, count]));
}
