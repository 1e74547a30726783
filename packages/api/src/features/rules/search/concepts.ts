import { QUESTION_TYPES } from "./question-types";
import type { SentenceIndex } from "./sentence-index";
import { getSynonymGroups } from "./synonyms";
import { parsePhrases, termsOf } from "./terms";
import { IDIOMS, LIGHT_WORDS, QUALIFIER_WORDS } from "./vocabulary";
import { findSenses } from "./wordnet";

/** Phrases that match with the same weight. A phrase is one or more terms, separated by spaces. */
export interface Expansion {
	phrases: string[];
	weight: number;
}

/** One word or phrase of a question, as expansions from the literal to the loosest. */
export type Concept = Expansion[];

/** A term of a question that counts toward the semantic score. */
export interface Keyword {
	term: string;
	weight: number;
}

interface ParsedQuestion {
	/** One for each word and each adjacent pair, with only the phrases that occur in the index. */
	concepts: Concept[];
	keywords: Keyword[];
}

const WEIGHTS = {
	synonym: 0.9,
	substitute: 0.2,
	pair: 0.4,
	quantity: 0.5,
	cue: 1,
	lightWord: 0.4,
};

/** By a term's closest lexical match: the weaker it is, the more the semantic score has to contribute. */
const KEYWORD_WEIGHTS = { literal: 1, synonym: 1.3, unmatched: 2 };

const lightTerms = new Set(termsOf(LIGHT_WORDS));
const qualifierTerms = new Set(termsOf(QUALIFIER_WORDS));

function findSubstitutes(term: string): string[] {
	return findSenses(term)
		.flatMap(({ synonyms, linkedTerms }) => [...synonyms, ...linkedTerms])
		.filter((substitute) => !lightTerms.has(substitute));
}

function replaceIdioms(question: string): string {
	return IDIOMS.reduce(
		(text, [idiom, replacement]) => text.replace(idiom, replacement),
		question,
	);
}

export function parseQuestion(
	rawQuestion: string,
	index: SentenceIndex,
): ParsedQuestion {
	const groups = getSynonymGroups(index);
	const isIndexed = (phrase: string): boolean =>
		index.findSentences(phrase).length > 0;
	const getSynonyms = (phrase: string): string[] =>
		groups
			.filter(({ sources }) => sources.includes(phrase))
			.flatMap(({ targets }) => targets);
	const getEquivalents = (term: string): string[] =>
		[term, ...getSynonyms(term)].filter(isIndexed);

	function expandWord(term: string): Concept {
		const weight = lightTerms.has(term) ? WEIGHTS.lightWord : 1;
		// WordNet's many senses add noise, so only a word that matches nothing else is substituted.
		const needsSubstitutes = weight === 1 && getEquivalents(term).length === 0;
		return [
			{ phrases: [term], weight },
			{ phrases: getSynonyms(term), weight: weight * WEIGHTS.synonym },
			{
				phrases: needsSubstitutes ? findSubstitutes(term) : [],
				weight: WEIGHTS.substitute,
			},
		];
	}

	function getKeywordWeight(term: string): number {
		if (isIndexed(term)) return KEYWORD_WEIGHTS.literal;
		return getEquivalents(term).length > 0
			? KEYWORD_WEIGHTS.synonym
			: KEYWORD_WEIGHTS.unmatched;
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
	const terms = termsOf(question);
	const searchTerms = [...new Set(terms)].filter(
		(term) => !qualifierTerms.has(term),
	);
	const pairs = new Set(
		terms.slice(1).map((term, previous) => `${terms[previous]} ${term}`),
	);
	const quantifiedTerms = termsOf(
		/\bhow (?:many|much) (\w+)/i.exec(question)?.[1] ?? "",
	);
	const concepts = [
		...searchTerms.map(expandWord),
		...[...pairs].map(expandPair),
		...quantifiedTerms.map(expandQuantity),
	].map((concept) =>
		concept.map(({ phrases, weight }) => ({
			phrases: [...new Set(phrases)].filter(isIndexed),
			weight,
		})),
	);
	const keywords = searchTerms
		.filter((term) => !lightTerms.has(term))
		.map((term) => ({ term, weight: getKeywordWeight(term) }));
	return { concepts, keywords };
}

/** A concept for each type that `question` has, with the phrases that its answer is likely to contain. */
export function extractCues(question: string): Concept[] {
	// Phone keyboards type curly apostrophes.
	const normalized = question.replaceAll("’", "'");
	return Object.values(QUESTION_TYPES)
		.filter(({ pattern }) => pattern.test(normalized))
		.map(({ cues }) => [{ phrases: parsePhrases(cues), weight: WEIGHTS.cue }]);
}
