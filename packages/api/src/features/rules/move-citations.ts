import { intersection, maxBy, uniq, uniqBy } from "es-toolkit";
import { Op } from "sequelize";
import type { Database } from "@lidlift/db/database";
import type {
	Citation,
	RulebookChunkRow,
	RulebookRow,
} from "@lidlift/db/models/rules-models";
import { getChunkKey } from "./passages";
import { readChunks } from "./repository";
import { citeChunk } from "./search/cite-chunk";
import { findConcepts } from "./search/concepts";
import { listTerms } from "./search/terms";

/** Cites the chunk of the same page that now has the sentence that answered `question` in `oldChunk`. */
export async function citeReplacement(
	db: Database,
	oldChunk: Pick<RulebookChunkRow, "rulebookId" | "page" | "text">,
	question: string,
): Promise<Citation | undefined> {
	const { rulebookId, page } = oldChunk;
	const oldTerms = uniq(listTerms(oldChunk.text));
	const answerTerms = intersection(oldTerms, listTerms(question));
	const replacement = maxBy(
		await readChunks(db, { rulebookId, page }),
		({ text }) => {
			const terms = listTerms(text);
			// The first factor decides when the old chunk was split in two.
			return (
				(1 + intersection(answerTerms, terms).length) *
				intersection(oldTerms, terms).length
			);
		},
	);
	const hits = findConcepts(question).map(({ weightByTerm }) => ({
		terms: [...weightByTerm.keys()],
		score: Math.max(...weightByTerm.values()),
	}));
	return replacement && citeChunk(replacement, hits, question);
}

/** Points the stored questions of a rulebook from `oldChunks` to its current chunks. */
export async function moveCitations(
	db: Database,
	{ id: rulebookId, uploadedBy }: Pick<RulebookRow, "id" | "uploadedBy">,
	oldChunks: RulebookChunkRow[],
): Promise<void> {
	if (oldChunks.length === 0) return;
	const { models, transaction } = db;
	for (const question of await models.RulesQuestion.findAll({
		// The uploader's questions of a related rulebook can cite this one too.
		where: { [Op.or]: [{ rulebookId }, { profileId: uploadedBy }] },
		transaction,
	})) {
		const citations: Citation[] = [];
		for (const citation of question.passages) {
			const oldChunk = oldChunks.find(
				(chunk) => getChunkKey(chunk) === getChunkKey(citation),
			);
			citations.push(
				(oldChunk &&
					(await citeReplacement(db, oldChunk, question.question))) ??
					citation,
			);
		}
		await question.update(
			{ passages: uniqBy(citations, getChunkKey) },
			{ transaction },
		);
	}
}
