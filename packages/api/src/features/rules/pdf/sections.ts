import { groupAdjacent } from "./group-adjacent";
import { lineJoinerFor } from "./hyphenation";
import { CELL_DIVIDER, commonest, type Line } from "./line";
import { endsSentence, LIST_MARKER } from "./prose";

export interface Paragraph {
	page: number;
	text: string;
}

export interface Section {
	/** Empty for text that stands before any heading. */
	heading: string;
	parent: Section | undefined;
	paragraphs: Paragraph[];
}

interface BodyType extends Pick<Line, "size" | "font"> {
	/** From one baseline to the next, in ems. */
	leading: number;
}

const USUAL_LEADING = 1.2;
const LONGEST_HEADING = 70;
const LONGEST_SMALL_HEADING = 40;

function startsInLowerCase(line: Line | undefined): boolean {
	return /^\p{Ll}/u.test(line?.text ?? "");
}

function findBodyType(lines: Line[]): BodyType {
	// Only a line that starts in mid-sentence surely has no space above it.
	const wrapped = lines
		.map((line, index) => ({
			...line,
			baseline: line.baseline - (lines[index - 1]?.baseline ?? 0),
		}))
		.filter(startsInLowerCase);
	const leading =
		commonest(wrapped, (line) => (line.baseline / line.size).toFixed(1)) ??
		USUAL_LEADING;
	return {
		size: commonest(lines, (line) => line.size) ?? 0,
		font:
			commonest(
				lines.filter((line) => line.font),
				(line) => line.font,
			) ?? null,
		leading: Math.min(Math.max(Number(leading), 1.1), 2),
	};
}

function startsParagraph(
	line: Line,
	before: Line | undefined,
	body: BodyType,
): boolean {
	if (
		!before ||
		LIST_MARKER.test(line.text) ||
		Math.abs(line.size - before.size) > 1
	)
		return true;
	if ((line.baseline - before.baseline) / line.size > body.leading + 0.25)
		return true;
	if (startsInLowerCase(line)) return false;
	if ((before.text + line.text).includes(CELL_DIVIDER)) return true;
	const isNewColumn = line.baseline < before.baseline;
	return (
		endsSentence(before.text) &&
		(isNewColumn || before.right < line.right - 6 * line.size)
	);
}

/** Zero for running text. A heading ranks above the headings within its section. */
function headingRank(
	line: Line,
	before: Line | undefined,
	after: Line | undefined,
	body: BodyType,
): number {
	const { text, size, font } = line;
	if (
		text.length > LONGEST_HEADING ||
		!/\p{L}{2}/u.test(text) ||
		/[.,;]$/.test(text) ||
		text.includes(CELL_DIVIDER)
	)
		return 0;
	const isCapitals = text === text.toUpperCase() && text !== text.toLowerCase();
	const isSmallHeading =
		size >= body.size &&
		text.length <= LONGEST_SMALL_HEADING &&
		(isCapitals ||
			(font !== null && font !== body.font && font !== after?.font)) &&
		startsParagraph(line, before, body) &&
		!startsInLowerCase(after);
	return size >= body.size * 1.15 || isSmallHeading
		? size + (isCapitals ? 0.25 : 0)
		: 0;
}

/** Finds the headings and paragraphs of pages whose lines are in reading order. */
export function toSections(pages: Line[][]): Section[] {
	const body = findBodyType(pages.flat());
	const joinLines = lineJoinerFor(pages.flat().map((line) => line.text));
	let section: Section = { heading: "", parent: undefined, paragraphs: [] };
	const sections = [section];
	let open: { rank: number; section: Section }[] = [];

	pages.forEach((lines, pageIndex) => {
		const ranked = lines.map((line, index) => ({
			text: line.text,
			rank: headingRank(line, lines[index - 1], lines[index + 1], body),
			isStart: startsParagraph(line, lines[index - 1], body),
		}));
		for (const block of groupAdjacent(
			ranked,
			(line, [first]) => line.rank === first.rank && !line.isStart,
		)) {
			const [{ rank }] = block;
			const text = joinLines(block.map((line) => line.text));
			if (rank === 0) {
				section.paragraphs.push({ page: pageIndex + 1, text });
				continue;
			}
			open = open.filter((outer) => outer.rank > rank);
			section = {
				heading: text.replace(/:$/, ""),
				parent: open.at(-1)?.section,
				paragraphs: [],
			};
			open.push({ rank, section });
			sections.push(section);
		}
	});

	// A first heading that is still open at the end is the book's title, which says nothing about any one section.
	const title = open[0]?.section === sections[1] ? sections[1] : undefined;
	for (const each of sections)
		if (each.parent === title) each.parent = undefined;
	return sections;
}
