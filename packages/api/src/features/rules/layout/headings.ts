import { isProseLine, type Typography } from "./blocks";
import type { Line, Word } from "./lines";
import {
	ASIDE,
	BULLET_MARKER,
	CELL_DIVIDER,
	isListItem,
	isUpperCase,
	startsInLowerCase,
} from "./prose";

const MAX_SMALL_HEADING_LENGTH = 50;
const MAX_RUN_IN_WORD_COUNT = 6;
/** Up to four words without punctuation, after an optional section number. */
const PLAIN_TITLE = /^(\d+(\.\d+)+ )?\p{Lu}\p{L}*( \p{L}+){0,3}$/u;
/** Looks like a run-in heading, but introduces one remark and not a section. */
const REMARK = /\b(notes?|important|exception|reminder|remember|attention)\b/i;

export function joinHeading(words: Word[]): string {
	return words
		.map(({ text }) => text)
		.join(" ")
		.replace(/[\s:.–—-]{1,4}$/, "");
}

/** A heading in the body's size, on a line of its own: in capitals, in another font, or a few words above running text. */
export function isSmallHeading(
	line: Line,
	next: Line | undefined,
	{ bodySize, bodyFont }: Typography,
): boolean {
	if (!next) return false;
	const { text, size, words } = line;
	const isLarger = size > next.size * 1.05;
	const hasOwnFont = words.every(
		({ font }) => font !== bodyFont && (isLarger || font !== next.font),
	);
	const isPlainTitle = PLAIN_TITLE.test(text) && isProseLine(next);
	return (
		size >= bodySize * 0.9 &&
		!ASIDE.test(text) &&
		text.length <= MAX_SMALL_HEADING_LENGTH &&
		(isUpperCase(text) || hasOwnFont || isPlainTitle) &&
		!/[.,;!]\)?$/.test(text) &&
		!text.includes(CELL_DIVIDER) &&
		!BULLET_MARKER.test(text) &&
		!startsInLowerCase(text) &&
		(isLarger || !startsInLowerCase(next.text))
	);
}

/** Returns the words of the heading that a paragraph starts with, as in "PREPARATION: Place the board", or none. */
export function findRunInHeading(
	words: Word[],
	{ bodyFont }: Typography,
): Word[] {
	const wordCount =
		words
			.slice(0, MAX_RUN_IN_WORD_COUNT)
			.findIndex(({ text }) => /[:.]$|^[–—-]$/.test(text)) + 1;
	const heading = words.slice(0, wordCount);
	const text = heading.map((word) => word.text).join(" ");
	const next = words[wordCount];
	if (
		!next ||
		!/^["“]?\p{Lu}/u.test(text) ||
		isListItem(`${text} `) ||
		ASIDE.test(text) ||
		REMARK.test(text)
	)
		return [];
	const hasOwnFont = heading
		.filter((word) => /\p{L}/u.test(word.text))
		.every(({ font }) => font !== bodyFont && font !== next.font);
	// An emphasized sentence also has its own font, but ends in a full stop.
	return isUpperCase(text) || (hasOwnFont && !text.endsWith("."))
		? heading
		: [];
}
