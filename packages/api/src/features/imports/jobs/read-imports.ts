import { notFound } from "@lidlift/core/http/api-error";
import {
	isUnderWay,
	type ImportHeadline,
	type ImportJob,
} from "@lidlift/core/imports/job-schemas";
import type { Database } from "@lidlift/db/database";
import type {
	ImportJobRow,
	ImportModels,
} from "@lidlift/db/models/import-models";
import { countPendingCorrections } from "../corrections/repository";
import { readUnmatched } from "../games/repository";

export const HALF_UNDONE = "half_undone";
const MAX_LISTED_COUNT = 100;

function toHeadline(
	job: ImportJobRow,
	correctionCounts: ReadonlyMap<string, number>,
): ImportHeadline {
	const { id, profileId, source, name, state, skipped, counts, code, message } =
		job;
	const added = counts.owned + counts.wishlist + counts.plays;
	return {
		id,
		profileId,
		source,
		name,
		state,
		createdAt: job.createdAt.toISOString(),
		added,
		skipped,
		counts,
		correctionCount: correctionCounts.get(id) ?? 0,
		preview: job.isPreview ? { uploadId: job.uploadId } : undefined,
		code,
		message,
	};
}

export function canRetry({
	state,
	code,
	source,
	uploadId,
}: ImportJobRow): boolean {
	return (
		state === "failed" &&
		code !== HALF_UNDONE &&
		(source === "bgg" || uploadId !== null)
	);
}

export async function requireImport(
	db: Database,
	profileId: string,
	id: string,
): Promise<InstanceType<ImportModels["ImportJob"]>> {
	const job = await db.models.ImportJob.findOne({
		where: { id, profileId },
		transaction: db.transaction,
	});
	if (!job) throw notFound("Import");
	return job;
}

/** The lists come once the job has ended, which keeps polling light. */
export async function readImport(
	db: Database,
	profileId: string,
	id: string,
): Promise<ImportJob> {
	const job = await requireImport(db, profileId, id);
	const unmatched = isUnderWay(job)
		? []
		: await readUnmatched(db, profileId, id);
	return {
		...toHeadline(
			job,
			await countPendingCorrections(db, isUnderWay(job) ? [] : [id]),
		),
		steps: job.steps,
		unmatched: unmatched.map(({ name }) => name),
		unmatchedGames: unmatched.map(({ count, ...game }) => game),
		unmatchedCount: unmatched[0]?.count ?? 0,
		skips: job.skips,
		remarks: job.remarks,
		canRetry: canRetry(job),
	};
}

export async function listImports(
	db: Database,
	profileId: string,
): Promise<ImportHeadline[]> {
	const jobs = await db.models.ImportJob.findAll({
		attributes: { exclude: ["skips", "remarks", "mapping"] },
		where: { profileId },
		order: [["createdAt", "DESC"]],
		limit: MAX_LISTED_COUNT,
	});
	const correctionCounts = await countPendingCorrections(
		db,
		jobs.map(({ id }) => id),
	);
	return jobs.map((job) => toHeadline(job, correctionCounts));
}
