import type { Keyword } from "./concepts";
import type { IndexedChunk, Sentence, SentenceIndex } from "./sentence-index";

/** Each sentence is padded with this many terms of average similarity, so that a short one cannot lead by chance. */
const SMOOTHING_TERM_COUNT = 10;

/** Added to both mean similarities, so that a word that is related to nothing does not score by chance overlaps. */
const NOISE_FLOOR = 0.005;

/** By sentence id, the sum of the terms' similarities to `term`. */
function sumSimilarities(term: string, index: SentenceIndex): Float64Array {
	const sums = new Float64Array(index.sentences.length);
	for (const [similarTerm, similarity] of index.findSimilarTerms(term)) {
		for (const { id } of index.findSentences(similarTerm))
			sums[id] = (sums[id] ?? 0) + similarity;
	}
	return sums;
}

/** The score is the log ratio of a sentence's mean similarity to the rulebook's: 0 for an average sentence. */
function createSentenceScorer(
	{ term, weight }: Keyword,
	index: SentenceIndex,
): (sentence: Sentence) => number {
	const sums = sumSimilarities(term, index);
	const rulebookSum = sums.reduce((total, sum) => total + sum, 0);
	const rulebookMean = rulebookSum / index.termCount;
	return (sentence) => {
		const sentenceMean =
			((sums[sentence.id] ?? 0) + SMOOTHING_TERM_COUNT * rulebookMean) /
			(sentence.termCount + SMOOTHING_TERM_COUNT);
		return (
			weight *
			Math.log((sentenceMean + NOISE_FLOOR) / (rulebookMean + NOISE_FLOOR))
		);
	};
}

/**
 * Scores every chunk by its sentence that is closest in meaning to `keywords`, whether or not it contains them.
 * The minimum is 0, so that a semantic score never cancels a lexical match.
 */
export function calculateSemanticScores(
	keywords: Keyword[],
	index: SentenceIndex,
): Map<IndexedChunk, number> {
	const scorers = keywords.map((keyword) =>
		createSentenceScorer(keyword, index),
	);
	const scores = new Map<IndexedChunk, number>();
	for (const sentence of index.sentences) {
		const score = scorers.reduce(
			(total, scoreSentence) => total + scoreSentence(sentence),
			0,
		);
		scores.set(
			sentence.chunk,
			Math.max(scores.get(sentence.chunk) ?? 0, score),
		);
	}
	return scores;
}
