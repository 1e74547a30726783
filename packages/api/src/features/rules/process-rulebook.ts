import { ApiError } from "@lidlift/core/http/api-error";
import type { Database } from "@lidlift/db/database";
import type { Job } from "../../jobs/define-job";
import { withTempFile } from "../../temp-files";
import { readPieces } from "../storage/file-pieces";
import type { RulebookText } from "./pdf/pdf-tasks";
import { runPdfTask } from "./pdf/run-pdf-task";
import { insertChunks } from "./repository";

async function markReady(
	db: Database,
	id: string,
	{ guide, chunksJson }: RulebookText,
): Promise<void> {
	const [changed] = await db.models.Rulebook.update(
		{ status: "ready", guide },
		{ where: { id, status: "processing" }, transaction: db.transaction },
	);
	// It was deleted meanwhile, or an earlier run of this job got here first.
	if (!changed) return;
	await insertChunks(db, id, chunksJson);
}

async function markFailed(
	db: Database,
	id: string,
	message: string,
): Promise<void> {
	await db.models.Rulebook.update(
		{ status: "failed", message },
		{ where: { id, status: "processing" } },
	);
}

/** Takes over when every attempt has failed or been killed, so that no rulebook is processing for ever. */
const abandonRulebook: Job<{ id: string }> = {
	name: "abandon-rulebook",
	run: ({ db }, { id }) =>
		markFailed(
			db,
			id,
			"Something went wrong while this rulebook was read. Upload it again.",
		),
};

export const processRulebook: Job<{ id: string }> = {
	name: "process-rulebook",
	queue: { retryLimit: 3, retryDelay: 1, deadLetter: abandonRulebook.name },
	async run(context, { id }) {
		try {
			const text = await withTempFile(
				readPieces(context.db.models.RulebookPiece, id),
				(path) => runPdfTask(context, "readText", path),
			);
			await context.db.inTransaction((db) => markReady(db, id, text));
		} catch (error) {
			if (!(error instanceof ApiError)) throw error;
			await markFailed(context.db, id, error.message);
		}
	},
};

// A dead-letter queue must exist before the queue that names it.
export const rulesJobs: Job<never>[] = [abandonRulebook, processRulebook];
