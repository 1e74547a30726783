import type { Passage } from "@lidlift/core/rules/schemas";
import type { Context } from "../../context";
import { createThreadPool } from "../../threads/thread-pool";
import { markWords } from "./search/mark-words";
import type { IndexedChunk } from "./search/sentence-index";

const MAX_PASSAGES = 5;

// Questions come in bursts during a game, so the thread outlives the pauses between them.
const inThread = createThreadPool("ranking", {
	maxThreads: 1,
	idleTimeout: 15 * 60_000,
	// Each question builds a short-lived index. Without limits V8 grows the heap instead of collecting it.
	resourceLimits: { maxOldGenerationSizeMb: 256, maxYoungGenerationSizeMb: 12 },
});

/** The passages that match `question`, best first. */
export async function findPassages(
	context: Context,
	rulebookId: string,
	question: string,
): Promise<Passage[]> {
	const chunks = await context.db.query<IndexedChunk>(
		`SELECT position, page, heading_terms AS "headingTerms", terms FROM rulebook_chunks
		WHERE rulebook_id = $rulebookId ORDER BY position`,
		{ rulebookId },
	);
	const { positions, concepts } = await inThread(context, "rankChunks", {
		question,
		chunks,
	});
	const passages = await context.db.query<Omit<Passage, "marks">>(
		`SELECT position, page, heading, text FROM rulebook_chunks
		WHERE rulebook_id = $rulebookId AND position = ANY($positions) ORDER BY array_position($positions, position)`,
		{ rulebookId, positions: positions.slice(0, MAX_PASSAGES) },
	);
	return passages.map((passage) => ({
		...passage,
		marks: markWords(passage.text, concepts),
	}));
}
