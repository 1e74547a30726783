import { isStopWord } from "../shelf/name-matcher";
import { STARTER_ENTRIES } from "../starter/starter-entries";
import { searchTerms } from "./search-terms";

const MAX_PHRASES = 3;
const SUBTITLE_SEPARATOR = /[:–(]/;

let phrasesByInitials: Map<string, Set<string>> | undefined;

/** For "the lord of the rings": "tlotr", "lotr" and "lr". */
function listInitials(words: string[]): string[] {
	const withoutArticle = isStopWord(words[0] ?? "") ? words.slice(1) : words;
	return [words, withoutArticle, words.filter((word) => !isStopWord(word))]
		.filter((variant) => variant.length > 1)
		.map((variant) => variant.map((word) => word[0]).join(""));
}

// Only well-known games get abbreviated, so the starter list serves as the dictionary for a catalog of any size.
function indexPhrases(): Map<string, Set<string>> {
	const index = new Map<string, Set<string>>();
	for (const { name } of STARTER_ENTRIES) {
		for (const phrase of new Set([name, ...name.split(SUBTITLE_SEPARATOR)])) {
			const { words } = searchTerms(phrase);
			for (const initials of listInitials(words)) {
				const phrases = index.get(initials) ?? new Set<string>();
				if (phrases.size < MAX_PHRASES)
					index.set(initials, phrases.add(words.join(" ")));
			}
		}
	}
	return index;
}

/** The words of each title, series name or subtitle whose initials are `word`, most popular first. */
export function expandAbbreviation(word: string): string[][] {
	if (isStopWord(word)) return [];
	phrasesByInitials ??= indexPhrases();
	return [...(phrasesByInitials.get(word) ?? [])].map((phrase) =>
		phrase.replace(/^the /, "").split(" "),
	);
}
