import type { ParsedUpload } from "../files/parse-upload";
import { readChunks } from "../files/spool";
import { withUpload } from "../files/uploads";
import type { Attempt } from "../jobs/attempt";
import { openArchive } from "../own/read-own-archive";
import type { CleanQuestion, CleanRulebook } from "./clean-rules";
import { importQuestions } from "./import-questions";
import { importRulebook } from "./import-rulebook";
import { getImportedQuestionId } from "./imported-ids";

/** Questions come first, so that they exist when a rulebook's processing moves their citations. */
export async function importRules(
	attempt: Attempt,
	uploadId: string,
	{ spool, sections }: ParsedUpload,
): Promise<void> {
	const rulebooks: CleanRulebook[] = [];
	for await (const rows of readChunks<CleanRulebook>(spool, sections.rulebooks))
		rulebooks.push(...rows);

	const questionIdsByRulebookId = new Map<string | null, string[]>(
		rulebooks.map(({ id }) => [id, []]),
	);
	for await (const rows of readChunks<CleanQuestion>(
		spool,
		sections.questions,
	)) {
		await attempt.saveChunk((scope) => importQuestions(scope, rows, rulebooks));
		for (const question of rows)
			questionIdsByRulebookId
				.get(question.rulebookId)
				?.push(getImportedQuestionId(attempt.profileId, question));
	}

	if (!rulebooks.some(({ file }) => file)) return;
	await withUpload(attempt.context.db, uploadId, async (path) => {
		const archive = await openArchive(path);
		try {
			for (const { file, ...rulebook } of rulebooks) {
				if (!file) continue;
				const questionIds = questionIdsByRulebookId.get(rulebook.id) ?? [];
				await importRulebook(attempt, archive, {
					...rulebook,
					file,
					questionIds,
				});
			}
		} finally {
			archive.close();
		}
	});
}
