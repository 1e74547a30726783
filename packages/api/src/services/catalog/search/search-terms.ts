import { foldName } from "@lidlift/core/names";

/** Keeps a name in any script within one index entry. */
const INDEXED_LENGTH = 400;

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
