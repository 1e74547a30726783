import { ApiError } from "@lidlift/core/http/api-error";
import type { Database } from "@lidlift/db/database";
import type { Job } from "../../jobs/define-job";
import { withTempFile } from "../../temp-files";
import { lockProfile } from "../profile/lock-profile";
import { readPieces } from "../stored-files/file-pieces";
import { enforceStorageQuota } from "../stored-files/quota";
import type { RulebookText } from "./pdf/pdf-tasks";
import { runPdfTask } from "./pdf/run-pdf-task";
import { insertChunks } from "./repository";

async function markReady(
	db: Database,
	id: string,
	{ guide, chunksJson }: RulebookText,
): Promise<void> {
	const { models, transaction } = db;
	const rulebook = await models.Rulebook.findByPk(id, { transaction });
	if (!rulebook) return;
	const uploader = await lockProfile(db, rulebook.uploadedBy);
	const [updatedCount] = await models.Rulebook.update(
		// The text counts too, because a small PDF can unpack to a lot of it.
		{
			status: "ready",
			guide,
			byteCount: rulebook.byteCount + Buffer.byteLength(chunksJson),
		},
		{ where: { id, status: "processing" }, transaction },
	);
	// It was deleted meanwhile, or an earlier run of this job got here first.
	if (updatedCount === 0) return;
	await enforceStorageQuota(db, uploader);
	await insertChunks(db, id, chunksJson);
}

/** Keeps the row for its `message`, and deletes the file. */
function markFailed(
	database: Database,
	id: string,
	message: string,
): Promise<void> {
	return database.inTransaction(async ({ models, transaction }) => {
		const [updatedCount] = await models.Rulebook.update(
			{ status: "failed", message, byteCount: 0 },
			{ where: { id, status: "processing" }, transaction },
		);
		if (updatedCount > 0)
			await models.RulebookPiece.destroy({
				where: { fileId: id },
				transaction,
			});
	});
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
