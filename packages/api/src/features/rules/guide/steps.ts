import type { GuideStep } from "@lidlift/core/rules/schemas";
import { groupAdjacent } from "../layout/group-adjacent";
import type { Paragraph } from "../layout/outline";
import {
	BULLET_MARKER,
	CELL_DIVIDER,
	endsSentence,
	isListItem,
	NUMBER_MARKER,
	startsInLowerCase,
} from "../layout/prose";

/** A paragraph, with the list or the indented paragraphs that belong to it. */
export type StepSource = [Paragraph, ...Paragraph[]];

/** In points. A greater offset is another column. */
const INDENT_RANGE = { min: 4, max: 50 };

export function removeNumbering(heading: string): string {
	return heading.replace(
		/^(\d+(\.\d+)*[.)]?|[IVX]+\.|[A-Z][.)])\s+(?!players?\b)/i,
		"",
	);
}

export function isNumbered({ text }: Paragraph): boolean {
	return NUMBER_MARKER.test(text);
}

function isTableRow({ text }: Paragraph): boolean {
	return text.includes(CELL_DIVIDER);
}

/** True for the rest of a sentence that a page break interrupted. */
function continuesSentence(paragraph: Paragraph, previous: Paragraph): boolean {
	return (
		!endsSentence(previous.text) &&
		startsInLowerCase(paragraph.text) &&
		!isListItem(paragraph.text) &&
		paragraph.page > previous.page
	);
}

function continuesStep(
	paragraph: Paragraph,
	previous: Paragraph,
	[first]: StepSource,
): boolean {
	if (paragraph.headings.at(-1) !== first.headings.at(-1)) return false;
	// A recognized step is shown as a picture of one page.
	if (first.isRecognized && paragraph.page !== first.page) return false;
	if (continuesSentence(paragraph, previous)) return true;
	if (isTableRow(paragraph))
		return isTableRow(previous) || previous.text.endsWith(":");
	if (
		BULLET_MARKER.test(paragraph.text) &&
		(isNumbered(first) || first.text.endsWith(":"))
	)
		return true;
	const indent = paragraph.left - first.left;
	return (
		isListItem(first.text) &&
		(isListItem(paragraph.text) || endsSentence(paragraph.text)) &&
		paragraph.page === first.page &&
		indent > INDENT_RANGE.min &&
		indent < INDENT_RANGE.max
	);
}

function isPictureLabel([first, ...rest]: StepSource): boolean {
	return (
		rest.length === 0 &&
		!isListItem(first.text) &&
		!first.sentences.some(({ text }) => endsSentence(text))
	);
}

export function groupSteps(paragraphs: Paragraph[]): StepSource[] {
	return groupAdjacent(paragraphs, continuesStep).filter(
		(source) => !isPictureLabel(source),
	);
}

export function toStep(
	source: StepSource,
	title: string | null = null,
): GuideStep {
	const [first] = source;
	const texts = source.map((paragraph, index) => {
		const previous = source[index - 1];
		if (!previous)
			return paragraph.text
				.replace(NUMBER_MARKER, "")
				.replace(BULLET_MARKER, "");
		const separator = continuesSentence(paragraph, previous) ? " " : "\n";
		return (
			separator +
			paragraph.text.replace(BULLET_MARKER, (marker) => `${marker.trim()} `)
		);
	});
	return {
		title,
		text: texts.join(""),
		page: first.page,
		highlights: source
			.filter(({ page }) => page === first.page)
			.flatMap(({ sentences }) => sentences.flatMap(({ boxes }) => boxes)),
		isTextExact: !first.isRecognized,
	};
}
