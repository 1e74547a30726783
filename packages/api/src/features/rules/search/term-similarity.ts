import { LRUCache } from "lru-cache";
import { findSenses } from "./wordnet";

/** A sparse unit vector. Parallel arrays take less memory than a map. */
interface TermVector {
	dimensions: string[];
	values: number[];
}

/** Returns the cosine similarity to `term` of every vocabulary term for which it is above 0. */
export type FindSimilarTerms = (term: string) => Map<string, number>;

const WEIGHTS = { synonym: 1, definition: 0.4, link: 0.35 };

/** Bounds the time that the first question about a long rulebook spends creating vectors. */
const MAX_VOCABULARY_SIZE = 2_000;

/** Describes `term` by the terms in its WordNet entries, so that terms with similar definitions have similar vectors. */
function createTermVector(term: string): TermVector {
	const weights = new Map([[term, WEIGHTS.synonym]]);
	let totalWeight = WEIGHTS.synonym;
	function addTerms(dimensions: string[], weight: number): void {
		for (const dimension of dimensions)
			weights.set(dimension, (weights.get(dimension) ?? 0) + weight);
		totalWeight += dimensions.length * weight;
	}

	for (const sense of findSenses(term)) {
		addTerms(sense.synonyms, WEIGHTS.synonym / sense.rank);
		addTerms(sense.definitionTerms, WEIGHTS.definition / sense.rank);
		addTerms(sense.linkedTerms, WEIGHTS.link / sense.rank);
	}
	return {
		dimensions: [...weights.keys()],
		// The square root damps repeated terms and gives the vector unit length.
		values: [...weights.values()].map((weight) =>
			Math.sqrt(weight / totalWeight),
		),
	};
}

const vectorCache = new LRUCache<string, TermVector>({
	max: 3 * MAX_VOCABULARY_SIZE,
	memoMethod: createTermVector,
});

function calculateSimilarities(
	term: string,
	vectorsByTerm: Map<string, TermVector>,
): Map<string, number> {
	const query = vectorCache.memo(term);
	const queryValues = new Map(
		query.dimensions.map((dimension, index) => [
			dimension,
			query.values[index],
		]),
	);
	const similarities = new Map<string, number>();
	for (const [candidate, { dimensions, values }] of vectorsByTerm) {
		const similarity = dimensions.reduce(
			(sum, dimension, index) =>
				sum + (queryValues.get(dimension) ?? 0) * (values[index] ?? 0),
			0,
		);
		if (similarity > 0) similarities.set(candidate, similarity);
	}
	return similarities;
}

/** `termsByFrequency` starts with the most frequent term. Terms beyond MAX_VOCABULARY_SIZE are never found. */
export function createSimilaritySearch(
	termsByFrequency: string[],
): FindSimilarTerms {
	const vectorsByTerm = new Map(
		termsByFrequency
			.slice(0, MAX_VOCABULARY_SIZE)
			.map((term) => [term, vectorCache.memo(term)]),
	);
	return (term) => calculateSimilarities(term, vectorsByTerm);
}
