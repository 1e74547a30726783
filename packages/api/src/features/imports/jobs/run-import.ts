import { ApiError } from "@lidlift/core/http/api-error";
import type { Database } from "@lidlift/db/database";
import type { ImportJobRow } from "@lidlift/db/models/import-models";
import type { Context } from "../../../context";
import { downloadBggUser } from "../bgg/download-bgg-user";
import { readBggUser } from "../bgg/read-bgg-user";
import { saveInferredBaseGames } from "../details/import-details";
import { importFile } from "../files/import-file";
import { createUploadGoneError } from "../files/uploads";
import { importCoverPhotos } from "../records/import-cover-photos";
import { Attempt } from "./attempt";
import { startNextAttempt } from "./repository";

export const UNDER_WAY: ImportJobRow["state"][] = ["queued", "running"];

async function importSource(
	attempt: Attempt,
	{ source, name, uploadId, mapping }: ImportJobRow,
): Promise<void> {
	if (uploadId) return importFile(attempt, uploadId, mapping ?? {});
	if (source !== "bgg") throw createUploadGoneError();
	for await (const batch of readBggUser(attempt, name))
		await attempt.save(batch);
}

/** An ApiError fails the job. Any other error is left to the queue, which starts another attempt. */
export async function runImport(
	context: Context,
	{ id }: { id: string },
	{ signal }: { signal: AbortSignal },
): Promise<void> {
	const job = await startNextAttempt(context.db, { id, state: UNDER_WAY });
	if (!job) return;
	const attempt = new Attempt(context, job, signal);
	try {
		if (job.isPreview)
			return await attempt.finishPreview(
				await downloadBggUser(attempt, job.name),
			);
		await attempt.loadEarlierJobs();
		await importSource(attempt, job);
		await attempt.saveChunk(saveInferredBaseGames);
		if (job.uploadId) await importCoverPhotos(attempt, job.uploadId);
		await attempt.finish();
	} catch (error) {
		if (error instanceof ApiError) return attempt.fail(error);
		if (!signal.aborted)
			context.log.error({ err: error }, "import attempt failed");
		throw error;
	}
}

/** For a job whose every attempt crashed. */
export async function giveUpImport(db: Database, id: string): Promise<void> {
	await db.models.ImportJob.update(
		{
			state: "failed",
			code: "unavailable",
			message: "Something went wrong on our side. Nothing is lost: try again.",
		},
		{ where: { id, state: UNDER_WAY } },
	);
}
