import {
	getLastLine,
	isProseLine,
	type Block,
	type Typography,
} from "./blocks";
import { groupAdjacent } from "./group-adjacent";
import { findRunInHeading, isSmallHeading } from "./headings";
import type { Line } from "./lines";
import {
	BULLET,
	CELL_DIVIDER,
	endsSentence,
	isListItem,
	startsInLowerCase,
} from "./prose";

/** The lines of one paragraph or one heading. */
export interface LineGroup extends Block {
	startsBlock: boolean;
}

/** Restores bullets that are pictures: after a colon, indented lines that each start with a capital are a list. */
function addMissingBullets(lines: Line[]): Line[] {
	let listLeft: number | undefined;
	const isItemAt = (line: Line | undefined, left: number | undefined) =>
		line !== undefined &&
		left !== undefined &&
		Math.abs(line.left - left) < 1 &&
		/^\p{Lu}/u.test(line.text) &&
		!isListItem(line.text);

	return lines.map((line, index) => {
		const previous = lines[index - 1];
		const isIndented =
			previous?.text.endsWith(":") && line.left > previous.left + line.size;
		if (isIndented && isItemAt(lines[index + 1], line.left))
			listLeft = line.left;
		if (!isItemAt(line, listLeft)) {
			listLeft = undefined;
			return line;
		}
		const bullet = { ...line.words[0], text: BULLET };
		return {
			...line,
			text: `${BULLET} ${line.text}`,
			words: [bullet, ...line.words],
		};
	});
}

function startsParagraph(
	line: Line,
	previous: Line,
	typography: Typography,
): boolean {
	if (isListItem(line.text)) return true;
	if (startsInLowerCase(line.text) && !endsSentence(previous.text))
		return false;
	if (
		(line.baseline - previous.baseline) / line.size >
		Math.max(typography.leading, 1.1) + 0.25
	)
		return true;
	if (previous.text.includes(CELL_DIVIDER) || line.text.includes(CELL_DIVIDER))
		return true;
	if (isListItem(previous.text) && line.left < previous.left - line.size / 2)
		return true;
	if (!endsSentence(previous.text)) return false;
	const isIndented =
		line.left > previous.left + 0.9 * line.size && !isListItem(previous.text);
	const followsShortLine = previous.right < line.right - 6 * line.size;
	const hasRunIn = findRunInHeading(line.words, typography).length > 0;
	return isIndented || followsShortLine || hasRunIn;
}

function splitBlock(
	{ lines, isHeading }: Block,
	typography: Typography,
): Block[] {
	if (isHeading) return [{ lines, isHeading }];
	const paragraphs = groupAdjacent(
		addMissingBullets(lines),
		(line, previous) => !startsParagraph(line, previous, typography),
	);
	return paragraphs.flatMap((paragraph, index): Block[] => {
		const [first, second, ...rest] = paragraph;
		if (
			!isSmallHeading(first, second ?? paragraphs[index + 1]?.[0], typography)
		)
			return [{ lines: paragraph, isHeading: false }];
		const heading: Block = { lines: [first], isHeading: true };
		return second
			? [heading, { lines: [second, ...rest], isHeading: false }]
			: [heading];
	});
}

/** True for the rest of a sentence that the end of a column or a picture interrupted. */
function continuesParagraph(group: LineGroup, previous: LineGroup): boolean {
	const [first] = group.lines;
	const end = getLastLine(previous);
	const isInterruptedProse =
		group.startsBlock &&
		first.font === end.font &&
		[first, end].every(isProseLine);
	return (
		!group.isHeading &&
		!previous.isHeading &&
		(startsInLowerCase(first.text) || isInterruptedProse) &&
		!isListItem(first.text) &&
		!endsSentence(end.text) &&
		Math.abs(first.size - end.size) < 1
	);
}

/** Splits a page's blocks into paragraphs and headings. */
export function toLineGroups(
	blocks: Block[],
	typography: Typography,
): LineGroup[] {
	const groups = blocks.flatMap((block) =>
		splitBlock(block, typography).map((group, index) => ({
			...group,
			startsBlock: index === 0,
		})),
	);
	return groupAdjacent(groups, continuesParagraph).map(([first, ...rest]) => ({
		...first,
		lines: [...first.lines, ...rest.flatMap(({ lines }) => lines)],
	}));
}
