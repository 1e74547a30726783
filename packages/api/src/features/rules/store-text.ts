import type { Database } from "@lidlift/db/database";
import type { RulebookRow } from "@lidlift/db/models/rules-models";
import type { Context } from "../../context";
import { enqueue } from "../../jobs/define-job";
import { enforceStorageQuota } from "../stored-files/quota";
import { moveCitations } from "./move-citations";
import { MIN_PRERENDERED_BYTES, prerenderPages } from "./page-images";
import type { RulebookText } from "./pdf/pdf-tasks";
import { insertChunks } from "./repository";
import { lockRulebook } from "./rulebooks";

/** The new chunks are numbered after the old, so a citation that is stored meanwhile cannot point to the wrong text. */
async function replaceChunks(
	db: Database,
	rulebook: Pick<RulebookRow, "id" | "uploadedBy">,
	chunksJson: string,
): Promise<void> {
	const { RulebookChunk } = db.models;
	const options = {
		where: { rulebookId: rulebook.id },
		transaction: db.transaction,
		raw: true,
	};
	const oldChunks = await RulebookChunk.findAll(options);
	await RulebookChunk.destroy(options);
	await insertChunks(db, rulebook.id, chunksJson, oldChunks.length);
	await moveCitations(db, rulebook, oldChunks);
}

/** Makes a processing rulebook ready, or replaces the text of an outdated one. */
export function storeText(
	{ db: database, boss }: Context,
	id: string,
	{ guide, chunksJson }: RulebookText,
): Promise<void> {
	return database.inTransaction(async (db) => {
		const locked = await lockRulebook(db, id);
		if (!locked) return;
		const { status, isOutdated, byteCount } = locked.rulebook;
		// An earlier run of the job got here first.
		if (status !== "processing" && !isOutdated) return;

		await locked.rulebook.update(
			{
				status: "ready",
				progress: null,
				isOutdated: false,
				guide,
				// The text counts too, because a small PDF can unpack to a lot of it.
				byteCount: byteCount + Buffer.byteLength(chunksJson),
			},
			{ transaction: db.transaction },
		);
		if (!isOutdated) await enforceStorageQuota(db, locked.uploader);
		// An imported rulebook has placeholder chunks.
		await replaceChunks(db, locked.rulebook, chunksJson);
		if (!isOutdated && byteCount >= MIN_PRERENDERED_BYTES)
			await enqueue({ boss, db }, prerenderPages, { id });
	});
}

/** A new rulebook keeps its row for `message`, and loses its file. An outdated one keeps its file and its text. */
export function storeFailure(
	database: Database,
	id: string,
	message: string,
): Promise<void> {
	return database.inTransaction(async ({ models, transaction }) => {
		await models.Rulebook.update(
			{ isOutdated: false, progress: null },
			{ where: { id }, transaction },
		);
		const [failedCount] = await models.Rulebook.update(
			{ status: "failed", message, byteCount: 0 },
			{ where: { id, status: "processing" }, transaction },
		);
		if (failedCount === 0) return;
		await models.RulebookChunk.destroy({
			where: { rulebookId: id },
			transaction,
		});
		await models.RulebookPiece.destroy({
			where: { fileId: id },
			transaction,
		});
	});
}
