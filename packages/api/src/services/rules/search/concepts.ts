import { QUESTION_TYPES } from "./question-types";
import type { SentenceIndex } from "./sentence-index";
import { getSynonymGroups } from "./synonyms";
import { parsePhrases, termsOf, wordsOf } from "./terms";
import { IDIOMS, LIGHT_WORDS, QUALIFIER_WORDS } from "./vocabulary";
import { lookUp } from "./wordnet";

/** Phrases that match with the same weight. A phrase is one or more terms, separated by spaces. */
export interface Expansion {
	phrases: string[];
	weight: number;
}

/** One word or phrase of a question, as expansions from the literal to the loosest. */
export type Concept = Expansion[];

const WEIGHTS = {
	synonym: 0.9,
	sameSense: 0.4,
	nearSense: 0.2,
	pair: 0.4,
	quantity: 0.5,
	cue: 1,
	lightWord: 0.4,
};

const lightTerms = new Set(termsOf(LIGHT_WORDS));
const qualifierTerms = new Set(termsOf(QUALIFIER_WORDS));

function getContentTerms(words: string[]): string[] {
	return words.flatMap(termsOf).filter((term) => !lightTerms.has(term));
}

function replaceIdioms(question: string): string {
	return IDIOMS.reduce(
		(text, [idiom, replacement]) => text.replace(idiom, replacement),
		question,
	);
}

/** A concept for each word of `rawQuestion` and each adjacent pair, with only the phrases that occur in `index`. */
export function extractConcepts(
	rawQuestion: string,
	index: SentenceIndex,
): Concept[] {
	const groups = getSynonymGroups(index);
	const isIndexed = (phrase: string): boolean =>
		index.findSentences(phrase).length > 0;
	const getSynonyms = (phrase: string): string[] =>
		groups
			.filter(({ sources }) => sources.includes(phrase))
			.flatMap(({ targets }) => targets);
	const getEquivalents = (term: string): string[] =>
		[term, ...getSynonyms(term)].filter(isIndexed);

	function expandWord(term: string, word: string): Concept {
		const weight = lightTerms.has(term) ? WEIGHTS.lightWord : 1;
		// WordNet's many senses add noise, so it is used only for a word that matches nothing else.
		const needsWordNet = weight === 1 && getEquivalents(term).length === 0;
		const { same = [], near = [] } = needsWordNet
			? lookUp(word.toLowerCase())
			: {};
		return [
			{ phrases: [term], weight },
			{ phrases: getSynonyms(term), weight: weight * WEIGHTS.synonym },
			{ phrases: getContentTerms(same), weight: WEIGHTS.sameSense },
			{ phrases: getContentTerms(near), weight: WEIGHTS.nearSense },
		];
	}

	// A pair can have a meaning of its own ("run out"). Otherwise it rewards the same word order.
	function expandPair(pair: string): Concept {
		const [first = "", second = ""] = pair.split(" ");
		const equivalentPairs = getEquivalents(first).flatMap((left) =>
			getEquivalents(second).map((right) => `${left} ${right}`),
		);
		return [
			{ phrases: getSynonyms(pair), weight: WEIGHTS.synonym },
			{ phrases: equivalentPairs, weight: WEIGHTS.pair },
		];
	}

	// "How many rounds?" is answered where a number precedes the term.
	function expandQuantity(term: string): Concept {
		const phrases = getEquivalents(term).flatMap((noun) => {
			const pattern = new RegExp(`\\d+ ${noun}(?= )`, "g");
			return index
				.findSentences(noun)
				.flatMap(({ terms }) => terms.match(pattern) ?? []);
		});
		return [{ phrases, weight: WEIGHTS.quantity }];
	}

	const question = replaceIdioms(rawQuestion);
	const words = wordsOf(question);
	const wordsByTerm = new Map(
		words
			.filter(({ term }) => !qualifierTerms.has(term))
			.map(({ term, start, end }) => [term, question.slice(start, end)]),
	);
	const pairs = new Set(
		words
			.slice(1)
			.map(({ term }, previous) => `${words[previous]?.term} ${term}`),
	);
	const quantifiedTerms = termsOf(
		/\bhow (?:many|much) (\w+)/i.exec(question)?.[1] ?? "",
	);
	return [
		...[...wordsByTerm].map(([term, word]) => expandWord(term, word)),
		...[...pairs].map(expandPair),
		...quantifiedTerms.map(expandQuantity),
	].map((concept) =>
		concept.map(({ phrases, weight }) => ({
			phrases: [...new Set(phrases)].filter(isIndexed),
			weight,
		})),
	);
}

/** A concept for each type that `question` has, with the phrases that its answer is likely to contain. */
export function extractCues(question: string): Concept[] {
	// Phone keyboards type curly apostrophes.
	const normalized = question.replaceAll("’", "'");
	return Object.values(QUESTION_TYPES)
		.filter(({ pattern }) => pattern.test(normalized))
		.map(({ cues }) => [{ phrases: parsePhrases(cues), weight: WEIGHTS.cue }]);
}
