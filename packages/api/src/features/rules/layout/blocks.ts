import { minBy, sumBy, union } from "es-toolkit";
import { groupAdjacent } from "./group-adjacent";
import { countCharacters, findCommonest, type Line } from "./lines";
import {
	BULLET_MARKER,
	CELL_DIVIDER,
	endsSentence,
	startsInLowerCase,
} from "./prose";

/** Consecutive lines of one size, each directly below the one before. */
export interface Block {
	lines: [Line, ...Line[]];
	isHeading: boolean;
}

/** How a rulebook sets its running text. */
export interface Typography {
	bodySize: number;
	bodyFont: string;
	/** From one baseline to the next, in ems. */
	leading: number;
	/** The share of the rulebook's running text that has the font and size of `line`. */
	getStyleShare: (line: Line) => number;
}

const DEFAULT_LEADING = 1.2;
const MIN_HEADING_SCALE = 1.15;
const MIN_DISPLAY_FONT_SCALE = 1.1;
const MAX_HEADING_LENGTH = 70;
const MIN_PROSE_SCALE = 0.7;
const RARE_STYLE_SHARE = 0.005;
const COMMON_STYLE_SHARE = 0.02;
const COMMON_SMALL_STYLE_SHARE = 0.1;
const MAX_CARD_WORD_COUNT = 40;
const MIN_NOTE_WORD_COUNT = 22;
const PROSE_LINE_LENGTH = 32;
/** A picture below a short heading can indent the text this far beyond the heading's end. */
const MAX_PICTURE_INDENT_EMS = 20;

const CONTENTS_ENTRY = /(\. ?){5}[\s|]*\d+$/;
const PRINT_MARK = /\.(indd|qx[dp])\b/i;

export function getLastLine({ lines }: Block): Line {
	return lines.at(-1) ?? lines[0];
}

export function isProseLine({ text }: Line): boolean {
	return text.length >= PROSE_LINE_LENGTH;
}

export function findTypography(lines: Line[]): Typography {
	// Pictures of cards can hold more text than the rules, but in short lines.
	const longLines = lines.filter(isProseLine);
	const proseLines = longLines.length > lines.length / 10 ? longLines : lines;
	// Only a line that starts in mid-sentence surely has no space above it.
	const wrappedLines = lines.flatMap((line, index) => {
		const leading =
			(line.baseline - (lines[index - 1]?.baseline ?? 0)) / line.size;
		return startsInLowerCase(line.text) && leading > 0.8 && leading < 2.2
			? { ...line, leading }
			: [];
	});
	const getStyle = ({ font, size }: Line) => `${font} ${size}`;
	const styleCounts = countCharacters(proseLines, getStyle);
	const characterCount = sumBy(proseLines, ({ text }) => text.length);
	return {
		bodySize: findCommonest(proseLines, ({ size }) => size) ?? 0,
		bodyFont: findCommonest(proseLines, ({ font }) => font) ?? "",
		leading: Number(
			findCommonest(wrappedLines, ({ leading }) => leading.toFixed(1)) ??
				DEFAULT_LEADING,
		),
		getStyleShare: (line) =>
			(styleCounts.get(getStyle(line)) ?? 0) / characterCount,
	};
}

function isBelow(
	line: Line,
	above: Line,
	maxEms: number,
	maxIndentEms = 1,
): boolean {
	const drop = line.baseline - above.baseline;
	return (
		drop > 0 &&
		drop < maxEms * above.size &&
		line.left < above.right + maxIndentEms * above.size &&
		above.left < line.right
	);
}

function isNoise({ text }: Line): boolean {
	const hasContent =
		/\p{L}{2}|\p{Lo}|\d.*[.)]$/u.test(text) || text.includes(CELL_DIVIDER);
	return !hasContent || CONTENTS_ENTRY.test(text) || PRINT_MARK.test(text);
}

function isHeadingBlock(
	lines: Block["lines"],
	{ bodySize, bodyFont }: Typography,
): boolean {
	const [{ size, font }] = lines;
	const minScale =
		font === bodyFont ? MIN_HEADING_SCALE : MIN_DISPLAY_FONT_SCALE;
	const text = lines.map((line) => line.text).join(" ");
	return (
		size >= bodySize * minScale &&
		text.length <= MAX_HEADING_LENGTH &&
		!/[.,;]$/.test(text) &&
		!BULLET_MARKER.test(text) &&
		!text.includes(CELL_DIVIDER)
	);
}

/** Pictures are scaled to fit, so the text in them is tiny, or has a size that the rulebook uses nowhere else. */
function isProseBlock(
	lines: Block["lines"],
	{ bodySize, bodyFont, getStyleShare }: Typography,
): boolean {
	const [{ size }] = lines;
	const styleShare = Math.max(...lines.map(getStyleShare));
	if (size < bodySize * MIN_PROSE_SCALE)
		return styleShare >= COMMON_SMALL_STYLE_SHARE;
	const hasBodyStyle = lines.some(
		(line) =>
			(line.size === bodySize && isProseLine(line)) ||
			(line.font === bodyFont &&
				Math.abs(line.size / bodySize - 1) < MIN_HEADING_SCALE - 1),
	);
	const isTypesetSize = Number.isInteger(size * 2);
	const isTable =
		lines.filter(({ text }) => text.includes(CELL_DIVIDER)).length > 1;
	const wordCount = sumBy(lines, ({ words }) => words.length);
	const isNote =
		(styleShare >= RARE_STYLE_SHARE || wordCount >= MIN_NOTE_WORD_COUNT) &&
		lines.some(({ text }) => endsSentence(text));
	return (
		hasBodyStyle ||
		styleShare >= COMMON_STYLE_SHARE ||
		(isTypesetSize && (isTable || isNote)) ||
		wordCount > MAX_CARD_WORD_COUNT
	);
}

/** A large heading can be in lower case too, if its font has only capitals. */
function isLabel({ lines: [{ text, size }] }: Block, next: Block): boolean {
	return startsInLowerCase(text) && size < 2 * next.lines[0].size;
}

/**
 * A heading in a frame of its own can be anywhere in the content stream. This moves it before the text below it,
 * or to the start if it is the page's title, and drops large labels that head nothing.
 */
function placeHeadings(blocks: Block[]): Block[] {
	let ordered = blocks.filter(({ isHeading }) => !isHeading);
	const proseTop = Math.min(...ordered.map(({ lines }) => lines[0].baseline));
	const headings = blocks.filter(({ isHeading }) => isHeading);
	// From the bottom up, so that a subheading is in place before the heading above it.
	for (const heading of headings.toSorted(
		(a, b) => b.lines[0].baseline - a.lines[0].baseline,
	)) {
		const line = getLastLine(heading);
		const isPageTitle =
			line.baseline < proseTop &&
			headings.every(
				(other) => other === heading || other.lines[0].size < line.size,
			);
		const blocksBelow = ordered.filter(
			({ lines: [first] }) =>
				first.size < line.size && isBelow(first, line, 3.5),
		);
		const next =
			blocksBelow.find(
				(block) => block === blocks[blocks.indexOf(heading) + 1],
			) ?? minBy(blocksBelow, ({ lines }) => lines[0].baseline);
		const isIntroduction =
			next && !next.isHeading && !ordered[ordered.indexOf(next) - 1]?.isHeading;
		if (isPageTitle)
			ordered = union(isIntroduction ? [heading, next] : [heading], ordered);
		else if (next && !isLabel(heading, next))
			ordered.splice(ordered.indexOf(next), 0, heading);
	}
	return ordered;
}

/** A page's headings and rules in reading order, without the text in its pictures. */
export function toBlocks(pageLines: Line[], typography: Typography): Block[] {
	const blocks = groupAdjacent(
		pageLines.filter((line) => !isNoise(line)),
		(line, previous) =>
			Math.abs(line.size / previous.size - 1) < 0.1 &&
			isBelow(line, previous, 3, MAX_PICTURE_INDENT_EMS),
	).map((lines) => ({ lines, isHeading: isHeadingBlock(lines, typography) }));
	return placeHeadings(
		blocks.filter(
			({ lines, isHeading }) => isHeading || isProseBlock(lines, typography),
		),
	);
}
