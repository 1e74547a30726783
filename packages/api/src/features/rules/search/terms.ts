import { stemmer } from "stemmer";
import { foldName } from "@lidlift/core/names";
import { FILLER_WORDS, IRREGULAR_FORMS } from "./vocabulary";

interface Word {
	term: string;
	start: number;
	end: number;
}

// Chinese and Japanese put no spaces between words, so there each character is one.
const WORD =
	/[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}]|[\p{L}\p{N}][\p{L}\p{N}\p{M}]*(?:['’]\p{L}+)?/gu;

const fillers = new Set(FILLER_WORDS.trim().split(/\s+/));

const plainForms = new Map(
	IRREGULAR_FORMS.split(",").flatMap((group) => {
		const [plain = "", ...forms] = group.trim().split(" ");
		return forms.map((form) => [form, plain] as const);
	}),
);

/** The words of a text that are worth searching for, each as its stem and with its place. */
export function wordsOf(text: string): Word[] {
	return [...text.matchAll(WORD)].flatMap(({ 0: written, index: start }) => {
		const word = foldName(written.replace(/['’]s$/i, ""));
		if (fillers.has(word)) return [];
		return {
			term: stemmer(plainForms.get(word) ?? word),
			start,
			end: start + written.length,
		};
	});
}

export function termsOf(text: string): string[] {
	return wordsOf(text).map((word) => word.term);
}

/** Each phrase of the comma-separated `list` as terms, separated by spaces. */
export function parsePhrases(list: string): string[] {
	return list.split(",").map((phrase) => termsOf(phrase).join(" "));
}
