import { compareText } from "../names";
import type { SearchPattern } from "./search-patterns";
import type { SearchTerms } from "./search-terms";

export const SEARCH_LIMIT = 25;

/** A popular game has a translated title for every letter of the alphabet, so those weigh less. */
export const ALTERNATE_NAME_FACTOR = 0.1;

const PREFIX_FACTOR = 5;
const EXACT_FACTOR = 25;
/** An exact match with no ratings ranks with a prefix match that has 3,000. */
const EXACT_BONUS = 3_000 * PREFIX_FACTOR;
/** However obscure, the best exact match stays on the first screen. */
const MAX_EXACT_INDEX = 3;

/** A title or alternate name of a game. */
export interface IndexedName extends SearchTerms {
	gameId: string;
	/** The game's popularity, times `ALTERNATE_NAME_FACTOR` for an alternate name. */
	weight: number;
}

function isExactMatch(name: IndexedName, pattern: SearchPattern): boolean {
	return pattern.confidence === 1 && pattern.keys.includes(name.key);
}

function hasAllWords({ words }: IndexedName, pattern: SearchPattern): boolean {
	const startsWord = (prefix: string): boolean =>
		words.some((word) => word.startsWith(prefix));
	return (
		pattern.wholeWords.every((word) => words.includes(word)) &&
		pattern.spellings.every((prefixes) => prefixes.some(startsWord))
	);
}

function getMatchFactor(name: IndexedName, pattern: SearchPattern): number {
	if (pattern.keys.includes(name.key)) return EXACT_FACTOR;
	if (pattern.keys.some((key) => name.key.startsWith(key)))
		return PREFIX_FACTOR;
	return hasAllWords(name, pattern) ? 1 : 0;
}

/** The ids of the games that match any of `patterns`, best first. The server and the device both rank with it. */
export function rankNames(
	names: readonly IndexedName[],
	patterns: readonly SearchPattern[],
): string[] {
	const matches: { name: IndexedName; score: number; isExact: boolean }[] = [];
	for (const pattern of patterns) {
		for (const name of names) {
			const factor = getMatchFactor(name, pattern) * pattern.confidence;
			if (factor === 0) continue;
			const isExact = isExactMatch(name, pattern);
			const score = name.weight * factor + (isExact ? EXACT_BONUS : 0);
			matches.push({ name, score, isExact });
		}
	}
	matches.sort(
		(a, b) => b.score - a.score || compareText(a.name.key, b.name.key),
	);

	const gameIds = [...new Set(matches.map(({ name }) => name.gameId))];
	const exactMatch = matches.find(({ isExact }) => isExact);
	if (exactMatch) gameIds.splice(MAX_EXACT_INDEX, 0, exactMatch.name.gameId);
	return [...new Set(gameIds)].slice(0, SEARCH_LIMIT);
}
