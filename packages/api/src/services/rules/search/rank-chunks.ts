import type { Chunk } from "../pdf/chunks";
import { conceptsOf, placesOf, type Concept, type Phrase } from "./concepts";

export type IndexedChunk = Pick<Chunk, "position" | "headingTerms" | "terms">;

interface Candidate {
	heading: string[];
	body: string[];
	/** Above 1 for a chunk that is longer than most, where a match says less. */
	dilution: number;
}

// BM25's usual constants, with less weight on length as chunks are much alike in it.
const SATURATION = 1.2;
const LENGTH_WEIGHT = 0.5;
const HEADING_WEIGHT = 2;
const SYNONYM_WEIGHT = 0.7;
const PAIR_WEIGHT = 0.4;
/** A passage that scores less than this share of the best one is noise. */
const LEAST_SHARE_OF_BEST = 0.3;

function strengthsOf(phrase: Phrase, candidates: Candidate[]): number[] {
	return candidates.map(
		({ heading, body, dilution }) =>
			placesOf(phrase, body).length / dilution + HEADING_WEIGHT * placesOf(phrase, heading).length,
	);
}

/** BM25, with the phrases counting as one word. */
function scorePhrases(phrases: Phrase[], candidates: Candidate[]): number[] {
	const each = phrases.map((phrase) => strengthsOf(phrase, candidates));
	const strengths = candidates.map((_, index) => each.reduce((sum, row) => sum + (row[index] ?? 0), 0));
	const holders = strengths.filter(Boolean).length;
	const rarity = Math.log(1 + (candidates.length - holders + 0.5) / (holders + 0.5));
	return strengths.map((strength) => (rarity * strength) / (strength + SATURATION));
}

function scoreConcept({ asked, synonyms }: Concept, candidates: Candidate[]): number[] {
	// A pair's words have scored already, unless together they mean something else ("run out").
	const weight = asked.length > 1 && synonyms.length === 0 ? PAIR_WEIGHT : 1;
	const loosely = synonyms.length > 0 ? scorePhrases([asked, ...synonyms], candidates) : [];
	return scorePhrases([asked], candidates).map(
		(exactly, index) => weight * Math.max(exactly, SYNONYM_WEIGHT * (loosely[index] ?? 0)),
	);
}

function toCandidates(chunks: IndexedChunk[]): Candidate[] {
	const usualLength = chunks.reduce((sum, chunk) => sum + chunk.terms.length, 1) / chunks.length;
	return chunks.map(({ headingTerms, terms }) => ({
		heading: headingTerms.split(" "),
		body: terms.split(" "),
		dilution: 1 - LENGTH_WEIGHT + (LENGTH_WEIGHT * terms.length) / usualLength,
	}));
}

/** The positions of the chunks that bear on the question, the best first. Any one of its words is enough to match. */
export function rankChunks({ question, chunks }: { question: string; chunks: IndexedChunk[] }): number[] {
	const candidates = toCandidates(chunks);
	const scores = conceptsOf(question).map((concept) => scoreConcept(concept, candidates));
	const ranked = chunks
		.map(({ position }, index) => ({ position, score: scores.reduce((sum, row) => sum + (row[index] ?? 0), 0) }))
		.sort((a, b) => b.score - a.score || a.position - b.position);
	const floor = (ranked[0]?.score ?? 0) * LEAST_SHARE_OF_BEST;
	return ranked.filter(({ score }) => score > floor).map(({ position }) => position);
}
