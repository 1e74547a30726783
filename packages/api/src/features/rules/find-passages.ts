import type { Passage } from "@lidlift/core/rules/schemas";
import type { Context } from "../../context";
import { createThreadPool } from "../../threads/thread-pool";
import { readPassageTexts } from "./repository";
import { markWords } from "./search/mark-words";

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
	const chunks = await context.db.models.RulebookChunk.findAll({
		attributes: ["position", "page", "headingTerms", "terms"],
		where: { rulebookId },
		order: ["position"],
		raw: true,
	});
	const { positions, concepts } = await inThread(context, "rankChunks", {
		question,
		chunks,
	});
	const passages = await readPassageTexts(context.db, {
		rulebookId,
		position: positions.slice(0, MAX_PASSAGES),
	});
	passages.sort(
		(a, b) => positions.indexOf(a.position) - positions.indexOf(b.position),
	);
	return passages.map((passage) => ({
		...passage,
		marks: markWords(passage.text, concepts),
	}));
}
