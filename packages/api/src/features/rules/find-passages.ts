import type { Passage, Rulebook } from "@lidlift/core/rules/schemas";
import type { Context } from "../../context";
import { createThreadPool } from "../../threads/thread-pool";
import { getChunkKey, readReferencedChunks, toPassage } from "./passages";
import { citeChunk, type Match } from "./search/cite-chunk";
import type { SearchQuery } from "./search/search-tasks";

// Questions come in bursts during a game, so the thread and its indexes outlive the pauses between them.
const runInThread = createThreadPool("ranking", {
	maxThreads: 1,
	idleTimeout: 15 * 60_000,
	// Without limits V8 grows the heap instead of collecting evicted indexes.
	resourceLimits: { maxOldGenerationSizeMb: 256, maxYoungGenerationSizeMb: 12 },
});

async function findMatches(
	context: Context,
	rulebookIds: string[],
	query: SearchQuery,
): Promise<Match[]> {
	const { models } = context.db;
	// A ready rulebook's chunks change only when it stops being outdated.
	const indexKey = JSON.stringify(
		await models.Rulebook.findAll({
			attributes: ["id", "isOutdated"],
			where: { id: rulebookIds },
			order: ["id"],
			raw: true,
		}),
	);
	const cachedMatches = await runInThread(context, "findMatches", {
		indexKey,
		query,
	});
	if (cachedMatches) return cachedMatches;

	const chunks = await models.RulebookChunk.findAll({
		attributes: { exclude: ["page", "sentences"] },
		where: { rulebookId: rulebookIds },
		order: ["rulebookId", "position"],
		raw: true,
	});
	return (
		(await runInThread(context, "findMatches", { indexKey, query, chunks })) ??
		[]
	);
}

/** The passages of `rulebooks` that match `query`, best first. */
export async function findPassages(
	context: Context,
	rulebooks: Rulebook[],
	query: SearchQuery,
): Promise<Passage[]> {
	const matches = await findMatches(
		context,
		rulebooks.map(({ id }) => id),
		query,
	);
	const chunksByKey = await readReferencedChunks(
		context.db,
		rulebooks,
		matches,
	);
	const question = "question" in query ? query.question : undefined;
	return matches.flatMap((match) => {
		const chunk = chunksByKey.get(getChunkKey(match));
		return chunk
			? toPassage(chunk, citeChunk(chunk, match.hits, question))
			: [];
	});
}
