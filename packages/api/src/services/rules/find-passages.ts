import type { Passage } from "@lidlift/core/shapes/rules";
import type { Database } from "@lidlift/db/database";
import { markWords, type UnmarkedPassage } from "./search/mark-words";
import { rankChunks, type IndexedChunk } from "./search/rank-chunks";

const MOST_PASSAGES = 5;

/** The passages that bear on a question, the best first. */
export async function findPassages(
	db: Database,
	rulebookId: string,
	question: string,
): Promise<Passage[]> {
	const chunks = await db.query<IndexedChunk>(
		`SELECT position, heading_terms AS "headingTerms", terms FROM rulebook_chunks WHERE rulebook_id = $rulebookId`,
		{ rulebookId },
	);
	const passages = await db.query<UnmarkedPassage>(
		`SELECT position, page, heading, text FROM rulebook_chunks
		WHERE rulebook_id = $rulebookId AND position = ANY($positions) ORDER BY array_position($positions, position)`,
		{
			rulebookId,
			positions: rankChunks({ question, chunks }).slice(0, MOST_PASSAGES),
		},
	);
	return markWords(question, passages);
}
