import { ApiError } from "@lidlift/core/http/api-error";
import type { Passage, Rulebook } from "@lidlift/core/rules/schemas";
import type { Context } from "../../context";
import { createIsolatedRunner } from "../../threads/isolated-process";
import { getChunkKey, readReferencedChunks, toPassage } from "./passages";
import { citeChunk, type Match } from "./search/cite-chunk";
import type { SearchQuery } from "./search/search-tasks";

const runSearchTask = createIsolatedRunner(
	"ranking",
	() =>
		new ApiError(
			413,
			"too_large",
			"These rulebooks hold too much to search at once. Delete one that you don't need.",
		),
);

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
	const cachedMatches = await runSearchTask(context, "findMatches", {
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
		(await runSearchTask(context, "findMatches", {
			indexKey,
			query,
			chunks,
		})) ?? []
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
