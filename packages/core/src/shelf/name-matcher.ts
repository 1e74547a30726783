import { getOriginalNameKey, nameKeyOf } from "../games/name-keys";
import type { Game } from "../games/schemas";
import { foldName } from "../names";

type Searchable = Pick<Game, "name" | "originalName" | "alternateNameWords">;

/** Words that users add to a name. "and" is one because normalization drops "&". */
const STOP_WORD = /^(the|an?|and|of|board|game|boardgame)$/;

/** A shorter query is a prefix of some translated title of most games. */
const MIN_ALTERNATE_QUERY_LENGTH = 4;

export function isStopWord(word: string): boolean {
	return STOP_WORD.test(word);
}

/** The normalized words of `query`. Stop words are dropped unless there are no others. */
export function listQueryWords(query: string): string[] {
	const words = foldName(query).split(" ").filter(Boolean);
	const significantWords = words.filter((word) => !isStopWord(word));
	return significantWords.length > 0 ? significantWords : words;
}

/** Matches games whose name, original name or alternate names hold every word of `query`, whatever their order, case, accents or spacing. */
export function nameMatcher(query: string): (game: Searchable) => boolean {
	const words = listQueryWords(query);
	const usesAlternates = words.join("").length >= MIN_ALTERNATE_QUERY_LENGTH;
	const hasAlternateWord = (game: Searchable, prefix: string) =>
		usesAlternates &&
		game.alternateNameWords?.some((word) => word.startsWith(prefix));
	return (game) =>
		words.every(
			(word) =>
				nameKeyOf(game).includes(word) ||
				(game.originalName && getOriginalNameKey(game).includes(word)) ||
				hasAlternateWord(game, word),
		);
}
