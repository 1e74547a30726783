import type { Database } from "@lidlift/db/database";
import { lockProfile } from "../../profile/lock-profile";
import { CHUNK_SIZE } from "../chunk-scope";
import { HALF_UNDONE, requireImport } from "../jobs/read-imports";
import { deleteCreatedPlays, deleteUnusedGames } from "./repository";
import { restoreFilledPlays } from "./undo-fills";
import { revertItems } from "./undo-items";
import { restoreFilledRecords } from "./undo-record-fills";
import { deleteCreatedRecords } from "./undo-records";
import { deleteCreatedRules } from "./undo-rules";

/** Each takes back one chunk, and says how large that was. */
const STEPS = [
	deleteCreatedPlays,
	restoreFilledPlays,
	revertItems,
	restoreFilledRecords,
	deleteCreatedRecords,
	deleteCreatedRules,
	deleteUnusedGames,
];

/** Stops the job, takes back what it did and forgets it. If this is cut short, another Undo does the rest. */
export async function undoImport(
	database: Database,
	profileId: string,
	jobId: string,
): Promise<void> {
	const job = await requireImport(database, profileId, jobId);
	await job.update({
		state: "failed",
		code: HALF_UNDONE,
		message: "This import is only partly undone. Undo it again to finish.",
	});
	for (const step of STEPS) {
		let taken;
		do {
			taken = await database.inTransaction(async (db) =>
				step({
					db,
					jobId,
					viewer: await lockProfile(db, profileId),
					startedAt: job.createdAt.getTime(),
				}),
			);
		} while (taken === CHUNK_SIZE);
	}
	await job.destroy();
	if (job.uploadId)
		await database.models.ImportUpload.destroy({ where: { id: job.uploadId } });
}
