import { notFound } from "@lidlift/core/http/api-error";
import {
	isUnderWay,
	type ImportHeadline,
	type ImportJob,
	type UnmatchedGame,
} from "@lidlift/core/imports/job-schemas";
import type { Database } from "@lidlift/db/database";
import type {
	ImportJobRow,
	ImportModels,
} from "@lidlift/db/models/import-models";
import { selectCurrentGameId } from "../../games/redirect-repository";
import { MOST_NAMES } from "../summary";

export const HALF_UNDONE = "half_undone";
const MOST_LISTED = 100;

function toHeadline(job: ImportJobRow): ImportHeadline {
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

function readUnmatched(
	db: Database,
	viewerId: string,
	id: string,
): Promise<(UnmatchedGame & { count: number })[]> {
	return db.query(
		`SELECT CASE WHEN latest.is_manual THEN latest.id ELSE g.id END AS "gameId",
			CASE WHEN latest.is_manual THEN latest.name ELSE g.name END AS name,
			CASE WHEN NOT latest.is_manual THEN latest.name END AS "linkedTo", made.reason, made.count::int
		FROM (
			SELECT *, count(*) OVER () FROM imported_games WHERE job_id = $id AND reason IS NOT NULL
			ORDER BY position LIMIT ${MOST_NAMES}
		) made JOIN games g ON g.id = made.game_id
		JOIN games latest ON latest.id = ${selectCurrentGameId("g.id")}
		ORDER BY made.position`,
		{ viewerId, id },
	);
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
		...toHeadline(job),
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
		limit: MOST_LISTED,
	});
	return jobs.map(toHeadline);
}
