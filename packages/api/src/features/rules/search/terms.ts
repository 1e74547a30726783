import { LRUCache } from "lru-cache";
import { stemmer } from "stemmer";
import { foldName } from "@lidlift/core/names";
import type { TextRange } from "@lidlift/core/rules/schemas";
import { FILLER_WORDS, IRREGULAR_FORMS } from "./vocabulary";

export interface Token extends TextRange {
	term: string;
}

// Chinese and Japanese put no spaces between words, so there each character is one.
const WORD =
	/[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}]|[\p{L}\p{N}][\p{L}\p{N}\p{M}]*(?:['’]\p{L}+)?/gu;

const PAIR_GAP = /^[ -]?(?!and |or )(\p{L}{1,3} )?$/u;

const fillers = new Set(FILLER_WORDS.trim().split(/\s+/));

const plainForms = new Map(
	IRREGULAR_FORMS.split(",").flatMap((group) => {
		const [plain = "", ...forms] = group.trim().split(" ");
		return forms.map((form) => [form, plain] as const);
	}),
);

/** The stem of each word as it is written, or "" for a filler word. */
const stems = new LRUCache<string, string>({
	max: 10_000,
	memoMethod: (written) => {
		const word = foldName(written.replace(/['’]s$/i, ""));
		return fillers.has(word) ? "" : stemmer(plainForms.get(word) ?? word);
	},
});

/** The words of `text` that are worth searching for, each as its stem. */
export function findWords(text: string): Token[] {
	return Array.from(text.matchAll(WORD), ({ 0: written, index: start }) => ({
		term: stems.memo(written),
		start,
		end: start + written.length,
	})).filter(({ term }) => term !== "");
}

/** The words of `text`, and each pair of them with no more than a short filler word between. */
export function findTokens(text: string): Token[] {
	const words = findWords(text);
	const pairs = words.flatMap((word, index) => {
		const next = words[index + 1];
		return next && PAIR_GAP.test(text.slice(word.end, next.start))
			? { term: `${word.term} ${next.term}`, start: word.start, end: next.end }
			: [];
	});
	return [...words, ...pairs];
}

export function listTerms(text: string): string[] {
	return findTokens(text).map(({ term }) => term);
}

/** The term of each phrase in the comma-separated `list`. */
export function parsePhrases(list: string): string[] {
	return list.split(",").map((phrase) =>
		findWords(phrase)
			.map(({ term }) => term)
			.join(" "),
	);
}
