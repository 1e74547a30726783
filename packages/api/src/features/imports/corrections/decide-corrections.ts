import { difference } from "es-toolkit";
import { Op } from "sequelize";
import { ApiError } from "@lidlift/core/http/api-error";
import type { CorrectionDecision } from "@lidlift/core/imports/correction-schemas";
import { isUnderWay, type ImportJob } from "@lidlift/core/imports/job-schemas";
import type { Database } from "@lidlift/db/database";
import type { ImportCorrectionRow } from "@lidlift/db/models/import-models";
import { lockProfile } from "../../profile/lock-profile";
import { CHUNK_SIZE, type JobScope } from "../chunk-scope";
import { HALF_UNDONE, readImport, requireImport } from "../jobs/read-imports";
import { addSeparatePlays, applyCorrections } from "./apply-corrections";

interface Action {
	state: ImportCorrectionRow["state"];
	/** Returns the rows that it carried out. The others are outdated. */
	run(
		scope: JobScope,
		rows: ImportCorrectionRow[],
	): Promise<ImportCorrectionRow[]>;
}

const ACTIONS: Record<CorrectionDecision["action"], Action> = {
	apply: { state: "applied", run: applyCorrections },
	add: { state: "added", run: addSeparatePlays },
	dismiss: { state: "dismissed", run: (_, rows) => Promise.resolve(rows) },
};

/** Returns the number of corrections in the chunk. */
async function decideChunk(
	scope: JobScope,
	{ action, ids }: CorrectionDecision,
): Promise<number> {
	const { db, viewer, jobId } = scope;
	const { models, transaction } = db;
	const job = await requireImport(db, viewer.id, jobId);
	if (isUnderWay(job) || job.code === HALF_UNDONE)
		throw new ApiError(
			409,
			"import_busy",
			"This import is still running, or is being undone",
		);
	const rows = await models.ImportCorrection.findAll({
		where: {
			jobId,
			...(ids
				? { id: ids, state: ["pending", "dismissed"] }
				: { state: "pending" }),
			...(action === "add" && { sourceKey: { [Op.ne]: null } }),
		},
		order: ["position"],
		limit: CHUNK_SIZE,
		transaction,
		raw: true,
	});
	const { state, run } = ACTIONS[action];
	const decidedRows = await run(scope, rows);
	const saveState = (
		newState: Action["state"],
		targets: ImportCorrectionRow[],
	) =>
		models.ImportCorrection.update(
			{ state: newState },
			{ where: { jobId, id: targets.map(({ id }) => id) }, transaction },
		);
	await saveState(state, decidedRows);
	await saveState("outdated", difference(rows, decidedRows));
	if (action === "add")
		await job.update(
			{
				counts: { ...job.counts, plays: job.counts.plays + decidedRows.length },
			},
			{ transaction },
		);
	return rows.length;
}

/** Idempotent: a correction that was applied or added is not selected again. */
export async function decideCorrections(
	database: Database,
	profileId: string,
	jobId: string,
	decision: CorrectionDecision,
): Promise<ImportJob> {
	let rowCount;
	do {
		rowCount = await database.inTransaction(async (db) =>
			decideChunk(
				{ db, jobId, viewer: await lockProfile(db, profileId) },
				decision,
			),
		);
	} while (!decision.ids && rowCount === CHUNK_SIZE);
	return readImport(database, profileId, jobId);
}
