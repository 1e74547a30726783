import { isStopWord } from "../shelf/name-matcher";
import { expandAbbreviation } from "./abbreviations";
import type { SearchTerms } from "./search-terms";

/** One interpretation of a query. A name matches by one of `keys`, or by all of `spellings` and `wholeWords`. */
export interface SearchPattern {
	/** For each typed word, the prefixes of which one must start a word of the name. */
	spellings: string[][];
	wholeWords: string[];
	/** Prefixes of the name's key. A key equal to one is an exact match. */
	keys: string[];
	/** Multiplies the score: 1 for the query as typed. */
	confidence: number;
}

/** The words that one typed word may stand for. */
interface Substitution {
	words: string[];
	confidence: number;
}

const MAX_PATTERNS = 16;
/** Bounds the size of the SQL query. Nobody abbreviates in a longer search. */
const MAX_SUBSTITUTED_WORDS = 8;
const NUMBER_CONFIDENCE = 0.5;
const ABBREVIATION_CONFIDENCE = 0.2;
const EXTRA_ARTICLE_CONFIDENCE = 0.2;

/** The digits, the cardinal forms, and the ordinal forms. */
const NUMBERS = [
	["1", ["one"], ["first", "1st"]],
	["2", ["two", "ii"], ["second", "2nd", "2e"]],
	["3", ["three", "iii"], ["third", "3rd", "3e"]],
	["4", ["four", "iv"], ["fourth", "4th", "4e"]],
	["5", ["five"], ["fifth", "5th"]],
	["6", ["six"], ["sixth", "6th"]],
	["7", ["seven"], ["seventh", "7th"]],
	["8", ["eight"], ["eighth", "8th"]],
	["9", ["nine"], ["ninth", "9th"]],
	["10", ["ten"], ["tenth", "10th"]],
] satisfies [string, string[], string[]][];

/** Digits may stand for any form ("descent 2"), but "first" never means "one". */
function listNumberForms(word: string): string[] {
	return NUMBERS.flatMap(([digits, cardinals, ordinals]) => {
		if (word === digits) return [...cardinals, ...ordinals];
		if (cardinals.includes(word)) return [digits, ...cardinals];
		return ordinals.includes(word) ? ordinals : [];
	}).filter((form) => form !== word);
}

function listSubstitutions(word: string): Substitution[] {
	return [
		...listNumberForms(word).map((form) => ({
			words: [form],
			confidence: NUMBER_CONFIDENCE,
		})),
		...expandAbbreviation(word).map((words) => ({
			words,
			confidence: ABBREVIATION_CONFIDENCE,
		})),
	];
}

function appendWord(pattern: SearchPattern, word: string): SearchPattern[] {
	const { spellings, wholeWords, keys, confidence } = pattern;
	return [
		{
			...pattern,
			spellings: [...spellings, [word]],
			keys: keys.map((key) => key + word),
		},
		...listSubstitutions(word).map((substitution) => ({
			spellings,
			wholeWords: [
				...wholeWords,
				...substitution.words.filter((word) => !isStopWord(word)),
			],
			keys: keys.map((key) => key + substitution.words.join("")),
			confidence: confidence * substitution.confidence,
		})),
	];
}

export function createPattern(
	spellings: string[][],
	keys: string[],
): SearchPattern {
	return { spellings, wholeWords: [], keys, confidence: 1 };
}

function expandWords(words: string[], confidence: number): SearchPattern[] {
	const emptyPattern = { ...createPattern([], ["", "the"]), confidence };
	return words.reduce(
		(patterns, word) =>
			patterns
				.flatMap((pattern) => appendWord(pattern, word))
				.sort((a, b) => b.confidence - a.confidence)
				.slice(0, MAX_PATTERNS),
		[emptyPattern],
	);
}

/** The query as typed, then with its numbers and abbreviations substituted. A leading "the" is optional in both query and name. */
export function listPatterns({ words, key }: SearchTerms): SearchPattern[] {
	if (words.length > MAX_SUBSTITUTED_WORDS) {
		const spellings = [...new Set(words)].map((word) => [word]);
		return [createPattern(spellings, [key])];
	}
	const patterns = expandWords(words, 1);
	const hasArticle = words[0] === "the" && words.length > 1;
	return hasArticle
		? [...patterns, ...expandWords(words.slice(1), EXTRA_ARTICLE_CONFIDENCE)]
		: patterns;
}
