import { sumBy, uniqBy } from "es-toolkit";
import MiniSearch from "minisearch";
import { HEADING_DIVIDER } from "@lidlift/core/rules/schemas";
import type { RulebookChunkRow } from "@lidlift/db/models/rules-models";
import type { Match } from "./cite-chunk";
import { findConcepts, type Concept } from "./concepts";
import { findTokens, findWords } from "./terms";

export type IndexedChunk = Omit<RulebookChunkRow, "page" | "sentences">;

export interface SearchIndex {
	chunks: IndexedChunk[];
	/** A document's id is its index in `chunks`. */
	engine: MiniSearch;
}

export interface RankingQuery {
	question: string;
	/** Multiplies the scores of each rulebook's chunks. The default is 1. */
	weightByRulebookId?: Record<string, number>;
}

type Hit = Match["hits"][number] & { concept: Concept };

const MAX_ANSWER_MATCHES = 5;
const MAX_SEARCH_MATCHES = 30;
const FIELD_WEIGHTS = { parentHeading: 0.3, heading: 0.7, text: 1 };
const ASIDE_WEIGHT = 0.6;
/** A passage with this many of a question's subjects is about it, whatever else the question mentions. */
const CONCLUSIVE_SUBJECT_COUNT = 3;

export function createSearchIndex(chunks: IndexedChunk[]): SearchIndex {
	const engine = new MiniSearch({
		fields: Object.keys(FIELD_WEIGHTS),
		tokenize: (text) => findTokens(text).map(({ term }) => term),
		searchOptions: { boost: FIELD_WEIGHTS, bm25: { k: 1.5, b: 0.7, d: 0 } },
	});
	engine.addAll(
		chunks.map((chunk, id) => {
			const [heading, parentHeading = ""] = chunk.heading
				.split(HEADING_DIVIDER)
				.reverse();
			return { id, parentHeading, heading, text: chunk.text };
		}),
	);
	return { chunks, engine };
}

function findHits(engine: MiniSearch, concepts: Concept[]): Map<number, Hit[]> {
	const hitsById = new Map<number, Hit[]>();
	for (const concept of concepts) {
		const conceptHits = new Map<number, Hit>();
		for (const [term, weight] of concept.weightByTerm) {
			for (const { id, score } of engine.search(term, {
				tokenize: () => [term],
			})) {
				const hit = conceptHits.get(id) ?? { concept, terms: [], score: 0 };
				conceptHits.set(id, {
					concept,
					terms: [...hit.terms, term],
					score: Math.max(hit.score, score * weight),
				});
			}
		}
		for (const [id, hit] of conceptHits)
			hitsById.set(id, [...(hitsById.get(id) ?? []), hit]);
	}
	return hitsById;
}

function isSubject({ kind }: Concept): boolean {
	return kind !== "light" && kind !== "pair";
}

function countSubjects(hits: Hit[]): number {
	return hits.filter(({ concept }) => isSubject(concept)).length;
}

/** True if one chunk has more of the question's subjects than the rulebooks lack altogether. */
function isCovered(concepts: Concept[], chunkHits: Hit[][]): boolean {
	if (!concepts.some(isSubject)) return true;
	const foundConcepts = new Set(chunkHits.flat().map(({ concept }) => concept));
	const missingCount = concepts.filter(
		(concept) => concept.kind === "subject" && !foundConcepts.has(concept),
	).length;
	// A tie is decided by a matching phrase, or by one of the hobby's words, which alone have synonyms or cues.
	const isAboutGames = [...foundConcepts].some(
		(concept) =>
			concept.kind === "pair" ||
			(isSubject(concept) && concept.weightByTerm.size > 1),
	);
	const minSubjectCount = Math.min(
		missingCount + (isAboutGames ? 0 : 1),
		CONCLUSIVE_SUBJECT_COUNT,
	);
	return chunkHits.some((hits) => countSubjects(hits) >= minSubjectCount);
}

/** The chunks that best answer `question`, or none if the rulebooks do not cover it. */
export function rankChunks(
	{ chunks, engine }: SearchIndex,
	{ question, weightByRulebookId = {} }: RankingQuery,
): Match[] {
	const concepts = findConcepts(question);
	const hitsById = findHits(engine, concepts);
	if (!isCovered(concepts, [...hitsById.values()])) return [];

	const ranked = chunks
		.flatMap(({ rulebookId, position, text, isAside }, id) => {
			const hits = hitsById.get(id);
			if (!hits) return [];
			const weight =
				(weightByRulebookId[rulebookId] ?? 1) * (isAside ? ASIDE_WEIGHT : 1);
			const score =
				sumBy(hits, (hit) => hit.score) * (1 + countSubjects(hits)) * weight;
			return { rulebookId, position, text, hits, score };
		})
		.sort((a, b) => b.score - a.score);
	// Two housemates may have uploaded the same rulebook.
	return uniqBy(ranked, ({ text }) => text).slice(0, MAX_ANSWER_MATCHES);
}

/** The chunks that have every word of `query`, best first. The last word may be incomplete. */
export function searchChunks(
	{ chunks, engine }: SearchIndex,
	query: string,
): Match[] {
	return engine
		.search(query, {
			tokenize: (text) => findWords(text).map(({ term }) => term),
			combineWith: "AND",
			prefix: (_term, index, terms) => index === terms.length - 1,
		})
		.slice(0, MAX_SEARCH_MATCHES)
		.flatMap(({ id, terms }) => {
			const chunk = chunks[id];
			return chunk
				? { ...chunk, hits: terms.map((term) => ({ terms: [term], score: 1 })) }
				: [];
		});
}
