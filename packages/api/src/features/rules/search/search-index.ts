import { sumBy, uniqBy } from "es-toolkit";
import MiniSearch from "minisearch";
import { HEADING_DIVIDER } from "@lidlift/core/rules/schemas";
import type { RulebookChunkRow } from "@lidlift/db/models/rules-models";
import { scoreText, type Match } from "./cite-chunk";
import { findConcepts, type Concept } from "./concepts";
import { countAnswerForms } from "./question-types";
import { findWords, listTerms } from "./terms";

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

type Hit = Match["hits"][number] & { concept: Concept; isInHeading?: boolean };

const MAX_ANSWER_MATCHES = 5;
const MAX_SEARCH_MATCHES = 30;
/** Only this many of the best chunks have their sentences scored. */
const CANDIDATE_COUNT = 20;
const FIELD_WEIGHTS = { parentHeading: 0.5, heading: 1, text: 1 };
const ASIDE_WEIGHT = 0.5;
const NO_SUBJECT_WEIGHT = 0.1;
const ANSWER_FORM_WEIGHT = 0.75;
/** A section states its rule first and the details after, so a chunk gets this share of the next one's score. */
const NEXT_WEIGHT = 0.2;
/** A passage with this many of a question's subjects is about it, whatever else the question mentions. */
const CONCLUSIVE_SUBJECT_COUNT = 3;
/** A word that is in this many chunks, or in a heading, is one of the game's own terms. */
const GAME_TERM_CHUNK_COUNT = 4;

const SENTENCE_BREAK = /(?<=[.!?]) |\n/;
const RULING_REQUEST = /^((can|may) (I|we)|what if)\b/i;

export function createSearchIndex(chunks: IndexedChunk[]): SearchIndex {
	const engine = new MiniSearch({
		fields: Object.keys(FIELD_WEIGHTS),
		tokenize: listTerms,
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

/** The hits for `concept`, by chunk id. */
function findHits(engine: MiniSearch, concept: Concept): Map<number, Hit> {
	const hitById = new Map<number, Hit>();
	for (const [term, weight] of concept.weightByTerm) {
		const results = engine.search(term, { tokenize: () => [term] });
		for (const { id, score, match } of results) {
			const hit = hitById.get(id) ?? { concept, terms: [], score: 0 };
			hit.terms.push(term);
			hit.score = Math.max(hit.score, score * weight);
			hit.isInHeading ||= match[term]?.includes("heading");
			hitById.set(id, hit);
		}
	}
	return hitById;
}

function isSubject({ kind }: Concept): boolean {
	return kind === "subject" || kind === "cue";
}

function countSubjects(hits: Hit[]): number {
	return hits.filter(({ concept }) => isSubject(concept)).length;
}

/** True if the evidence that `question` is about this game outweighs its subjects that the rulebooks lack. */
function isCovered(
	question: string,
	concepts: Concept[],
	chunkHits: Hit[][],
): boolean {
	const subjects = concepts.filter(isSubject).map((concept) => ({
		// Only the hobby's words have synonyms or cues, and they do not make a question off-topic.
		isHobbyWord: concept.weightByTerm.size > 1,
		hits: chunkHits.flat().filter((hit) => hit.concept === concept),
	}));
	const foundCount = Math.max(0, ...chunkHits.map(countSubjects));
	if (foundCount === 0) return subjects.length === 0;
	const missingCount = subjects.filter(
		({ isHobbyWord, hits }) => !isHobbyWord && hits.length === 0,
	).length;
	const hasGameTerm = subjects.some(
		({ isHobbyWord, hits }) =>
			hits.length >= (isHobbyWord ? 1 : GAME_TERM_CHUNK_COUNT) ||
			hits.some(({ isInHeading }) => isInHeading),
	);
	const evidence =
		foundCount + Number(hasGameTerm) + Number(RULING_REQUEST.test(question));
	return foundCount >= CONCLUSIVE_SUBJECT_COUNT || evidence > missingCount;
}

function compareScores(a: { score: number }, b: { score: number }): number {
	return b.score - a.score;
}

/** The chunks that best answer `question`, or none if the rulebooks do not cover it. */
export function rankChunks(
	{ chunks, engine }: SearchIndex,
	{ question, weightByRulebookId = {} }: RankingQuery,
): Match[] {
	const concepts = findConcepts(question);
	const conceptHits = concepts.map((concept) => findHits(engine, concept));
	const matches = chunks.flatMap((chunk, id) => {
		const hits = conceptHits.flatMap((hitById) => hitById.get(id) ?? []);
		const weight =
			(countSubjects(hits) || NO_SUBJECT_WEIGHT) *
			(weightByRulebookId[chunk.rulebookId] ?? 1) *
			(chunk.isAside ? ASIDE_WEIGHT : 1);
		const score = weight * sumBy(hits, (hit) => hit.score);
		return score > 0 ? { ...chunk, id, hits, weight, score } : [];
	});
	const chunkHits = matches.map(({ hits }) => hits);
	if (!isCovered(question, concepts, chunkHits)) return [];

	const candidates = matches.sort(compareScores).slice(0, CANDIDATE_COUNT);
	for (const candidate of candidates) {
		const { text, hits, weight } = candidate;
		const formScores = text
			.split(SENTENCE_BREAK)
			.map((part) => countAnswerForms(question, part) * scoreText(part, hits));
		candidate.score += ANSWER_FORM_WEIGHT * weight * Math.max(...formScores);
	}
	const ranked = candidates
		.map((candidate) => {
			const next = candidates.find(({ id }) => id === candidate.id + 1);
			const nextScore = next?.heading === candidate.heading ? next.score : 0;
			return { ...candidate, score: candidate.score + NEXT_WEIGHT * nextScore };
		})
		.sort(compareScores);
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
