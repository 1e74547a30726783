import { col, Op, where } from "sequelize";
import type { Database } from "@lidlift/db/database";
import type { Job } from "../../jobs/define-job";
import { clearEditOutcomes, RETENTION_MS, saveErasedKeys } from "./repository";

const BATCH_SIZE = 500;

/** Returns the number of erased plays. Their participants and photos go by cascade. */
async function eraseBatch(db: Database): Promise<number> {
	const { models, transaction } = db;
	const plays = await models.Play.findAll({
		attributes: ["id", "createdBy"],
		// A trigger sets this column, so the model does not have it.
		where: where(col("deleted_at"), Op.lt, new Date(Date.now() - RETENTION_MS)),
		limit: BATCH_SIZE,
		lock: true,
		skipLocked: true,
		transaction,
	});
	const ids = plays.map(({ id }) => id);
	await saveErasedKeys(db, ids);
	await clearEditOutcomes(db, ids);
	await models.collections.replacedNotes.destroy({
		where: { profileId: plays.map(({ createdBy }) => createdBy), playId: ids },
		transaction,
	});
	return models.Play.destroy({ where: { id: ids }, transaction });
}

export async function eraseDeletedPlays(db: Database): Promise<void> {
	let erasedCount;
	do erasedCount = await db.inTransaction(eraseBatch);
	while (erasedCount === BATCH_SIZE);
}

export const eraseDeletedPlaysJob: Job<object> = {
	name: "erase-deleted-plays",
	schedule: "29 * * * *",
	run: ({ db }) => eraseDeletedPlays(db),
};
