import { sumBy } from "es-toolkit";
import { LRUCache } from "lru-cache";
import type { Match } from "./cite-chunk";
import {
	createSearchIndex,
	rankChunks,
	searchChunks,
	type IndexedChunk,
	type RankingQuery,
	type SearchIndex,
} from "./search-index";

export type SearchQuery = RankingQuery | { words: string };

/** In characters: about two rulebooks of 600 dense pages. */
const MAX_CACHED_TEXT_LENGTH = 4_000_000;

const indexes = new LRUCache<string, SearchIndex>({
	maxSize: MAX_CACHED_TEXT_LENGTH,
	max: 20,
	sizeCalculation: ({ chunks }) => 1 + sumBy(chunks, ({ text }) => text.length),
});

/** Runs in an isolated process. Returns undefined if no index is cached under `indexKey` and `chunks` is not given. */
export function findMatches({
	indexKey,
	chunks,
	query,
}: {
	indexKey: string;
	chunks?: IndexedChunk[];
	query: SearchQuery;
}): Match[] | undefined {
	const index = indexes.get(indexKey) ?? (chunks && createSearchIndex(chunks));
	if (!index) return undefined;
	indexes.set(indexKey, index);
	return "words" in query
		? searchChunks(index, query.words)
		: rankChunks(index, query);
}
