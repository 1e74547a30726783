import { foldName } from "@lidlift/core/names";

/** Keeps a name in any script within one index entry. */
const INDEXED_LENGTH = 400;

/** Words that users add to a name. "and" is one because the index drops "&". */
const STOP_WORD = /^(the|an?|and|of|board|game|boardgame|(19|20)\d\d)$/;

export interface SearchTerms {
	words: string[];
	/** The words run together, so that "7wonders" and "wing span" are found too. */
	key: string;
}

export function searchTerms(text: string): SearchTerms {
	const folded = [...foldName(text)].slice(0, INDEXED_LENGTH).join("");
	const words = folded.split(" ").filter(Boolean);
	return { words, key: words.join("") };
}

export function removeStopWords(terms: SearchTerms): SearchTerms {
	const words = terms.words.filter((word) => !STOP_WORD.test(word));
	return { words, key: words.join("") };
}
