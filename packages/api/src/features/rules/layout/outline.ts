import { findTypography, toBlocks } from "./blocks";
import { findRunInHeading, joinHeading } from "./headings";
import { createHyphenResolver } from "./hyphenation";
import { findCommonest, toLines, type PageWords } from "./lines";
import { toLineGroups } from "./paragraphs";
import { ASIDE, isUpperCase } from "./prose";
import { dropRunningHeaders } from "./running-headers";
import { joinSentences, toSentences, type Sentence } from "./sentences";

export interface Heading {
	text: string;
	page: number;
	/** Greater than the rank of every heading in its section. */
	rank: number;
}

export interface Paragraph {
	page: number;
	/** The headings of the sections that contain it, outermost first. */
	headings: Heading[];
	text: string;
	sentences: Sentence[];
	/** The left edge of its first line, in points. */
	left: number;
	/** An example, a tip, a side note or a legal notice, and not a rule. */
	isAside: boolean;
	isRecognized: boolean;
}

/** A rulebook's text in reading order. */
export interface Outline {
	headings: Heading[];
	paragraphs: Paragraph[];
}

// Other headings are ranked by their size in points.
const CAPITAL_RUN_IN_RANK = 2;
const BOLD_RUN_IN_RANK = 1;

const ITALIC_FONT = /Italic|Obl|It$/;

/** A first heading that contains all the others is the rulebook's title, which says nothing about any one section. */
function dropTitle({ headings, paragraphs }: Outline): Outline {
	const [outermost] = paragraphs.at(-1)?.headings ?? [];
	const hasSubsections = paragraphs.some(
		(paragraph) => paragraph.headings.length > 1,
	);
	const containsAll = paragraphs.every((paragraph) =>
		[undefined, outermost].includes(paragraph.headings[0]),
	);
	if (!hasSubsections || !containsAll) return { headings, paragraphs };
	return {
		headings: headings.filter((heading) => heading !== outermost),
		paragraphs: paragraphs.map((paragraph) => ({
			...paragraph,
			headings: paragraph.headings.slice(1),
		})),
	};
}

export function toOutline(pages: PageWords[]): Outline {
	const pageLines = pages.map(({ words }) => toLines(words));
	const typography = findTypography(pageLines.flat());
	const resolveHyphen = createHyphenResolver(pageLines.flat());
	const outline: Outline = { headings: [], paragraphs: [] };
	let openHeadings: Heading[] = [];
	// An example in italics continues for as long as the italics do.
	let asideFont: string | undefined;

	function closeSections(maxRank: number): void {
		openHeadings = openHeadings.filter(({ rank }) => rank > maxRank);
	}

	function openSection(heading: Heading): void {
		closeSections(heading.rank);
		openHeadings = [...openHeadings, heading];
		outline.headings.push(heading);
	}

	dropRunningHeaders(pageLines, typography.bodySize).forEach(
		(lines, pageIndex) => {
			const page = pageIndex + 1;
			const isRecognized = pages[pageIndex]?.isRecognized ?? false;
			for (const group of toLineGroups(
				toBlocks(lines, typography),
				typography,
			)) {
				const [{ left, size }] = group.lines;
				const font = findCommonest(group.lines, (line) => line.font) ?? "";
				const words = group.lines.flatMap((line) => line.words);
				if (group.isHeading) {
					const text = joinHeading(words);
					openSection({
						text,
						page,
						rank: Math.round(size) + (isUpperCase(text) ? 0.25 : 0),
					});
					continue;
				}
				// A bold run-in heading defines a term, and its section ends with its text frame.
				if (group.startsBlock) closeSections(BOLD_RUN_IN_RANK);
				const runIn = findRunInHeading(words, typography);
				if (runIn.length > 0) {
					const text = joinHeading(runIn);
					openSection({
						text,
						page,
						rank: isUpperCase(text) ? CAPITAL_RUN_IN_RANK : BOLD_RUN_IN_RANK,
					});
				}
				const sentences = toSentences(words.slice(runIn.length), resolveHyphen);
				const text = joinSentences(sentences);
				const isSideNote =
					group.lines.every((line) => ITALIC_FONT.test(line.font)) &&
					size !== typography.bodySize &&
					!isRecognized;
				const isAside = ASIDE.test(text) || isSideNote || font === asideFont;
				asideFont = isAside && ITALIC_FONT.test(font) ? font : undefined;
				outline.paragraphs.push({
					page,
					headings: openHeadings,
					text,
					sentences,
					left,
					isAside,
					isRecognized,
				});
			}
		},
	);
	return dropTitle(outline);
}
