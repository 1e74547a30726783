import { extractConcepts, type Concept } from "./concepts";
import {
	createSentenceIndex,
	type IndexedChunk,
	type SentenceIndex,
} from "./sentence-index";
import { termsOf } from "./terms";
import { SECONDARY_HEADING_WORDS } from "./vocabulary";

interface Ranking {
	/** The positions of the matching chunks, by descending score. */
	positions: number[];
	concepts: Concept[];
}

interface ScoredChunk {
	chunk: IndexedChunk;
	score: number;
}

interface Match extends ScoredChunk {
	isHeading: boolean;
}

const WEIGHTS = {
	/** Of the logarithm of a concept's match count in one chunk. */
	repetition: 0.2,
	/** For variants, tips and examples, unless the question matches their heading. */
	secondarySection: 0.7,
	/** For each further chunk of one page, as another page may hold the exception to its rule. */
	repeatedPage: 0.75,
};

/** A chunk that scores less than this fraction of the best one is dropped as noise. */
const MIN_RELATIVE_SCORE = 0.2;

const secondaryTerms = termsOf(SECONDARY_HEADING_WORDS);

function findMatches(
	concept: Concept,
	index: SentenceIndex,
	chunkCount: number,
): Match[] {
	/** BM25's inverse document frequency. */
	function getIdf(phrases: string[]): number {
		const { size } = new Set(
			phrases.flatMap(index.findSentences).map(({ chunk }) => chunk),
		);
		return Math.log(1 + (chunkCount - size + 0.5) / (size + 0.5));
	}
	// A rare word is weak evidence when its synonyms are on every page, so the two frequencies are averaged.
	const conceptIdf = getIdf(concept.flatMap(({ phrases }) => phrases));
	return concept.flatMap(({ phrases, weight }) => {
		const score = (weight * (getIdf(phrases) + conceptIdf)) / 2;
		return phrases
			.flatMap(index.findSentences)
			.map(({ chunk, isHeading }) => ({ chunk, isHeading, score }));
	});
}

/** For each chunk, the sum of every concept's best match, raised slightly by its further matches. */
function sumConceptScores(
	matchesByConcept: Match[][],
): Map<IndexedChunk, number> {
	const totals = new Map<IndexedChunk, number>();
	for (const matches of matchesByConcept) {
		const statsByChunk = new Map<
			IndexedChunk,
			{ maxScore: number; count: number }
		>();
		for (const { chunk, score } of matches) {
			const { maxScore = 0, count = 0 } = statsByChunk.get(chunk) ?? {};
			statsByChunk.set(chunk, {
				maxScore: Math.max(maxScore, score),
				count: count + 1,
			});
		}
		for (const [chunk, { maxScore, count }] of statsByChunk) {
			const score = maxScore * (1 + WEIGHTS.repetition * Math.log(count));
			totals.set(chunk, (totals.get(chunk) ?? 0) + score);
		}
	}
	return totals;
}

function isSecondarySection({ headingTerms }: IndexedChunk): boolean {
	return headingTerms.split(" ").some((term) => secondaryTerms.includes(term));
}

/** A match in the heading counts twice. */
function scoreChunks(matchesByConcept: Match[][]): ScoredChunk[] {
	const headingScores = sumConceptScores(
		matchesByConcept.map((matches) =>
			matches.filter(({ isHeading }) => isHeading),
		),
	);
	return [...sumConceptScores(matchesByConcept)].map(([chunk, score]) => {
		const headingScore = headingScores.get(chunk);
		if (headingScore) return { chunk, score: score + headingScore };
		const weight = isSecondarySection(chunk) ? WEIGHTS.secondarySection : 1;
		return { chunk, score: score * weight };
	});
}

function sortByScore(results: ScoredChunk[]): ScoredChunk[] {
	return results.sort((left, right) => right.score - left.score);
}

/** A chunk matches if it has any one of the question's concepts. */
export function rankChunks({
	question,
	chunks,
}: {
	question: string;
	chunks: IndexedChunk[];
}): Ranking {
	const index = createSentenceIndex(chunks);
	const concepts = extractConcepts(question, index);
	const results = sortByScore(
		scoreChunks(
			concepts.map((concept) => findMatches(concept, index, chunks.length)),
		),
	);

	const pageWeights = new Map<number, number>();
	for (const result of results) {
		const weight = pageWeights.get(result.chunk.page) ?? 1;
		result.score *= weight;
		pageWeights.set(result.chunk.page, weight * WEIGHTS.repeatedPage);
	}
	const minScore = (results[0]?.score ?? 0) * MIN_RELATIVE_SCORE;
	return {
		positions: sortByScore(results.filter(({ score }) => score > minScore)).map(
			({ chunk }) => chunk.position,
		),
		concepts,
	};
}
