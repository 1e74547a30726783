import { CHUNK_SIZE, type UndoScope } from "../chunk-scope";

/** Deletes one chunk of the rulebooks and questions that the job created. */
export async function deleteCreatedRules({
	db: { models, transaction },
	jobId,
}: UndoScope): Promise<number> {
	const receipts = await models.ImportedRulesRecord.findAll({
		where: { jobId },
		limit: CHUNK_SIZE,
		transaction,
	});
	const options = { where: { id: receipts.map(({ id }) => id) }, transaction };
	await models.RulesQuestion.destroy(options);
	await models.Rulebook.destroy(options);
	await models.ImportedRulesRecord.destroy(options);
	return receipts.length;
}
