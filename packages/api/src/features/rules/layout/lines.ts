import { maxBy } from "es-toolkit";
import type { Box } from "@lidlift/core/rules/schemas";
import { groupAdjacent } from "./group-adjacent";
import { BULLET, CELL_DIVIDER, isListItem } from "./prose";

/** Distances are in points, along the writing direction and down from it, so they also hold on a rotated page. */
interface TextSpan {
	text: string;
	left: number;
	right: number;
	baseline: number;
	size: number;
	font: string;
}

export interface Word extends TextSpan {
	box: Box;
}

export interface Line extends TextSpan {
	words: [Word, ...Word[]];
}

export interface PageWords {
	words: Word[];
	/** The words come from optical character recognition. */
	isRecognized: boolean;
}

/** Wider than the gap that an icon leaves in a sentence. */
const CELL_GAP_EMS = 3.5;
const MAX_SHADOW_OFFSET = 2;
const CLOSING_PUNCTUATION = /^[,.;)]+$/;

/** The value that the most characters of `spans` have. */
export function findCommonest<Span extends TextSpan, Value>(
	spans: Span[],
	getValue: (span: Span) => Value,
): Value | undefined {
	return maxBy(
		[...countCharacters(spans, getValue)],
		([, count]) => count,
	)?.[0];
}

export function countCharacters<Span extends TextSpan, Key>(
	spans: Span[],
	getKey: (span: Span) => Key,
): Map<Key, number> {
	const counts = new Map<Key, number>();
	for (const span of spans) {
		const key = getKey(span);
		counts.set(key, (counts.get(key) ?? 0) + span.text.length);
	}
	return counts;
}

function continuesLine(word: Word, previous: Word): boolean {
	const size = Math.max(word.size, previous.size);
	return (
		Math.abs(word.baseline - previous.baseline) < size / 2 &&
		word.left > previous.right - size
	);
}

/** Keeps an icon only as a list's bullet, and closes up the punctuation that stood around the others. */
function dropIcons(words: Word[]): Word[] {
	const kept: Word[] = [];
	for (const word of words) {
		const previous = kept.at(-1);
		if (previous && word.text === BULLET) continue;
		if (previous && CLOSING_PUNCTUATION.test(word.text)) {
			const text = previous.text.replace(/[,:]$/, "") + word.text;
			kept.splice(-1, 1, { ...previous, text, right: word.right });
		} else kept.push(word);
	}
	return kept;
}

function divideCells(words: Word[]): Word[] {
	return words.map((word, index) => {
		const gap = (words[index + 1]?.left ?? word.right) - word.right;
		const isMarker = index === 0 && isListItem(`${word.text} `);
		return gap > CELL_GAP_EMS * word.size && !isMarker
			? { ...word, text: `${word.text} ${CELL_DIVIDER}` }
			: word;
	});
}

function toLine(run: [Word, ...Word[]]): Line {
	const [first = run[0], ...rest] = divideCells(dropIcons(run));
	const words: Line["words"] = [first, ...rest];
	// The first words can be a run-in heading in a larger size.
	const size = findCommonest(
		words.slice(Math.floor(words.length / 2)),
		(word) => word.size,
	);
	const typical = words.find((word) => word.size === size) ?? first;
	return {
		words,
		text: words.map(({ text }) => text).join(" "),
		left: first.left,
		right: (rest.at(-1) ?? first).right,
		baseline: typical.baseline,
		size: typical.size,
		font: findCommonest(words, (word) => word.font) ?? first.font,
	};
}

/** A shadow or an outline repeats a line at nearly the same position. */
function dropShadows(lines: Line[]): Line[] {
	const latestByText = new Map<string, Line>();
	return lines.filter((line) => {
		const twin = latestByText.get(line.text);
		latestByText.set(line.text, line);
		return (
			!twin ||
			Math.hypot(twin.left - line.left, twin.baseline - line.baseline) >
				MAX_SHADOW_OFFSET
		);
	});
}

export function toLines(words: Word[]): Line[] {
	return dropShadows(groupAdjacent(words, continuesLine).map(toLine));
}
