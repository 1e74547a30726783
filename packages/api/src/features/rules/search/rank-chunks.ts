import { extractCues, parseQuestion, type Concept } from "./concepts";
import { calculateSemanticScores } from "./semantic-scores";
import {
	createSentenceIndex,
	type IndexedChunk,
	type Sentence,
	type SentenceIndex,
} from "./sentence-index";
import { termsOf } from "./terms";
import { SECONDARY_HEADING_WORDS } from "./vocabulary";

interface Ranking {
	/** The positions of the matching chunks, best first. */
	positions: number[];
	concepts: Concept[];
}

interface ScoredChunk {
	chunk: IndexedChunk;
	score: number;
}

/** One concept's score in each sentence that matches it. */
type Matches = Map<Sentence, number>;

const WEIGHTS = {
	/** Of the logarithm of the number of sentences that match a concept. */
	repetition: 0.35,
	/** Of the chunk's best sentence, which rewards concepts that occur together. */
	sentence: 0.6,
	/** Of the chunk's page, since a rule can depend on the text around it. */
	page: 0.5,
	/** Of the chunk's semantic score. */
	semantic: 2,
	/** For variants, tips and introductions, unless the question matches their heading. */
	secondarySection: 0.7,
};

/** A chunk that scores less than this fraction of the best one is dropped as noise. */
const MIN_RELATIVE_SCORE = 0.2;

/** This many leading results come from different pages, since another page may hold the exception to a rule. */
const DISTINCT_PAGE_COUNT = 3;

const secondaryTerms = termsOf(SECONDARY_HEADING_WORDS);

function findMatches(
	concept: Concept,
	index: SentenceIndex,
	chunkCount: number,
): Matches {
	const weights = new Map<Sentence, number>();
	for (const { phrases, weight } of concept) {
		for (const sentence of phrases.flatMap(index.findSentences))
			weights.set(sentence, Math.max(weights.get(sentence) ?? 0, weight));
	}
	const { size } = new Set([...weights.keys()].map(({ chunk }) => chunk));
	const idf = Math.log(1 + (chunkCount - size + 0.5) / (size + 0.5));
	// In a text this short a word is often rare by chance, so BM25's inverse document frequency is damped.
	const rarity = Math.sqrt(idf);
	return new Map(
		[...weights].map(([sentence, weight]) => [sentence, weight * rarity]),
	);
}

/** Groups sentences by `getGroup`, and sums every concept's best match in a group, raised by its further matches. */
function sumConceptScores<Group>(
	matchesByConcept: Matches[],
	getGroup: (sentence: Sentence) => Group,
): Map<Group, number> {
	const totals = new Map<Group, number>();
	for (const matches of matchesByConcept) {
		const statsByGroup = new Map<Group, { maxScore: number; count: number }>();
		for (const [sentence, score] of matches) {
			const group = getGroup(sentence);
			const { maxScore = 0, count = 0 } = statsByGroup.get(group) ?? {};
			statsByGroup.set(group, {
				maxScore: Math.max(maxScore, score),
				count: count + 1,
			});
		}
		for (const [group, { maxScore, count }] of statsByGroup) {
			const score = maxScore * (1 + WEIGHTS.repetition * Math.log(count));
			totals.set(group, (totals.get(group) ?? 0) + score);
		}
	}
	return totals;
}

function isSecondarySection({ headingTerms }: IndexedChunk): boolean {
	return headingTerms.split(" ").some((term) => secondaryTerms.includes(term));
}

/** Adds to each chunk's score those of its heading, its best sentence and its page, and its semantic score. */
function scoreChunks(
	matchesByConcept: Matches[],
	semanticScores: Map<IndexedChunk, number>,
): ScoredChunk[] {
	const sentenceScores = sumConceptScores(
		matchesByConcept,
		(sentence) => sentence,
	);
	const chunkScores = sumConceptScores(matchesByConcept, ({ chunk }) => chunk);
	const pageScores = sumConceptScores(
		matchesByConcept,
		({ chunk }) => chunk.page,
	);

	const headingScores = new Map<IndexedChunk, number>();
	const maxSentenceScores = new Map<IndexedChunk, number>();
	for (const [{ chunk, isHeading }, score] of sentenceScores) {
		if (isHeading) headingScores.set(chunk, score);
		maxSentenceScores.set(
			chunk,
			Math.max(maxSentenceScores.get(chunk) ?? 0, score),
		);
	}

	return [...semanticScores].map(([chunk, semanticScore]) => {
		const score =
			(chunkScores.get(chunk) ?? 0) +
			(headingScores.get(chunk) ?? 0) +
			WEIGHTS.sentence * (maxSentenceScores.get(chunk) ?? 0) +
			WEIGHTS.page * (pageScores.get(chunk.page) ?? 0) +
			WEIGHTS.semantic * semanticScore;
		const isDemoted = !headingScores.has(chunk) && isSecondarySection(chunk);
		return {
			chunk,
			score: isDemoted ? score * WEIGHTS.secondarySection : score,
		};
	});
}

function prioritizeDistinctPages(chunks: IndexedChunk[]): IndexedChunk[] {
	const firstChunkByPage = new Map<number, IndexedChunk>();
	for (const chunk of chunks) {
		if (firstChunkByPage.size === DISTINCT_PAGE_COUNT) break;
		if (!firstChunkByPage.has(chunk.page))
			firstChunkByPage.set(chunk.page, chunk);
	}
	return [...new Set([...firstChunkByPage.values(), ...chunks])];
}

/** Finds nothing unless some chunk has one of the question's concepts: a cue or a semantic score is not enough. */
export function rankChunks({
	question,
	chunks,
}: {
	question: string;
	chunks: IndexedChunk[];
}): Ranking {
	const index = createSentenceIndex(chunks);
	const matchConcept = (concept: Concept): Matches =>
		findMatches(concept, index, chunks.length);
	const { concepts, keywords } = parseQuestion(question, index);
	const conceptMatches = concepts.map(matchConcept);
	const cueMatches = extractCues(question).map(matchConcept);
	const matchingChunks = new Set(
		conceptMatches.flatMap((matches) =>
			[...matches.keys()].map(({ chunk }) => chunk),
		),
	);
	if (matchingChunks.size === 0) return { positions: [], concepts };

	const semanticScores = calculateSemanticScores(keywords, index);
	const isRelevant = ({ chunk }: ScoredChunk): boolean =>
		matchingChunks.has(chunk) || (semanticScores.get(chunk) ?? 0) > 0;
	const results = scoreChunks(
		[...conceptMatches, ...cueMatches],
		semanticScores,
	)
		.filter(isRelevant)
		.sort((left, right) => right.score - left.score);
	const minScore = (results[0]?.score ?? 0) * MIN_RELATIVE_SCORE;
	const rankedChunks = results
		.filter(({ score }) => score > minScore)
		.map(({ chunk }) => chunk);
	return {
		positions: prioritizeDistinctPages(rankedChunks).map(
			({ position }) => position,
		),
		concepts,
	};
}
