import type { Chunk } from "../pdf/chunks";
import { conceptsOf, type Concept, type Wording } from "./concepts";

export type IndexedChunk = Pick<
	Chunk,
	"position" | "page" | "headingTerms" | "terms"
>;

interface Ranking {
	/** Of the chunks that bear on the question, the best first. */
	positions: number[];
	concepts: Concept[];
}

interface Candidate extends IndexedChunk {
	/** Above 1 for a chunk that is longer than most, where a match says less. */
	dilution: number;
}

// BM25's usual constants, with less weight on length as chunks are much alike in it.
const SATURATION = 1.2;
const LENGTH_WEIGHT = 0.5;
const HEADING_WEIGHT = 1.5;
/** Each further passage from one page yields a little to other pages, which may hold the exception to its rule. */
const SAME_PAGE_WEIGHT = 0.75;
/** A passage that scores less than this share of the best one is noise. */
const LEAST_SHARE_OF_BEST = 0.2;

function countIn(terms: string, phrases: string[]): number {
	return phrases.reduce(
		(count, phrase) => count + terms.split(` ${phrase} `).length - 1,
		0,
	);
}

/** BM25. */
function scoreWording(
	{ phrases, weight }: Wording,
	candidates: Candidate[],
): number[] {
	const strengths = candidates.map(
		({ headingTerms, terms, dilution }) =>
			countIn(terms, phrases) / dilution +
			HEADING_WEIGHT * countIn(headingTerms, phrases),
	);
	const holders = strengths.filter(Boolean).length;
	const rarity = Math.log(
		1 + (candidates.length - holders + 0.5) / (holders + 0.5),
	);
	return strengths.map(
		(strength) => (weight * rarity * strength) / (strength + SATURATION),
	);
}

/** A concept scores once in a chunk, by its best wording. */
function scoreConcept(concept: Concept, candidates: Candidate[]): number[] {
	const scores = concept.map((wording) => scoreWording(wording, candidates));
	return candidates.map((_, index) =>
		Math.max(...scores.map((row) => row[index] ?? 0)),
	);
}

function toCandidates(chunks: IndexedChunk[]): Candidate[] {
	const usualLength =
		chunks.reduce((sum, chunk) => sum + chunk.terms.length, 1) / chunks.length;
	return chunks.map((chunk) => ({
		...chunk,
		headingTerms: ` ${chunk.headingTerms} `,
		terms: ` ${chunk.terms} `,
		dilution:
			1 - LENGTH_WEIGHT + (LENGTH_WEIGHT * chunk.terms.length) / usualLength,
	}));
}

function bestFirst<T extends { score: number }>(scored: T[]): T[] {
	return scored.sort((a, b) => b.score - a.score);
}

/** Any one of the question's words is enough to match. */
export function rankChunks({
	question,
	chunks,
}: {
	question: string;
	chunks: IndexedChunk[];
}): Ranking {
	const candidates = toCandidates(chunks);
	const concepts = conceptsOf(
		question,
		candidates.map(({ headingTerms, terms }) => headingTerms + terms).join(""),
	);
	const scores = concepts.map((concept) => scoreConcept(concept, candidates));
	const ranked = bestFirst(
		chunks.map(({ position, page }, index) => ({
			position,
			page,
			score: scores.reduce((sum, row) => sum + (row[index] ?? 0), 0),
		})),
	);

	const pageWeights = new Map<number, number>();
	for (const chunk of ranked) {
		const weight = pageWeights.get(chunk.page) ?? 1;
		chunk.score *= weight;
		pageWeights.set(chunk.page, weight * SAME_PAGE_WEIGHT);
	}
	const floor = (ranked[0]?.score ?? 0) * LEAST_SHARE_OF_BEST;
	return {
		positions: bestFirst(ranked.filter(({ score }) => score > floor)).map(
			({ position }) => position,
		),
		concepts,
	};
}
