import { foldName } from "../names";
import { isStopWord } from "../shelf/name-matcher";

/** Keeps a name in any script within one index entry. */
const INDEXED_LENGTH = 400;

const YEAR = /^(19|20)\d\d$/;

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
	const words = terms.words.filter(
		(word) => !isStopWord(word) && !YEAR.test(word),
	);
	return { words, key: words.join("") };
}
