import type { GuideStep } from "@lidlift/core/rules/schemas";
import { groupAdjacent } from "../pdf/group-adjacent";
import { CELL_DIVIDER } from "../pdf/line";
import { endsSentence, LIST_MARKER, splitToLength } from "../pdf/prose";
import type { Paragraph, Section } from "../pdf/sections";

/** About two breaths. */
const STEP_LENGTH = 320;
const ASIDE = /^(for )?(example|tip|hint|designer'?s note)\b/i;

export function withoutNumbering(heading: string): string {
	return heading.replace(
		/^(\d+(\.\d+)*[.)]?|[IVX]+\.|[A-Z][.)])\s+(?!players?\b)/i,
		"",
	);
}

function isTableRow({ text }: Paragraph): boolean {
	return text.includes(CELL_DIVIDER);
}

/** True for a table's next row, and for the rest of a sentence that a page break cut. */
function continues(paragraph: Paragraph, before: Paragraph): boolean {
	if (isTableRow(paragraph) || isTableRow(before))
		return isTableRow(paragraph) && isTableRow(before);
	return (
		paragraph.page > before.page &&
		!endsSentence(before.text) &&
		!LIST_MARKER.test(paragraph.text)
	);
}

/** A section's own text in pieces that can be read out, without its examples and the labels of its pictures. */
export function stepsOf({ paragraphs }: Section): GuideStep[] {
	return groupAdjacent(paragraphs, (paragraph, run) =>
		continues(paragraph, run.at(-1) ?? run[0]),
	).flatMap((run) => {
		const [{ page }] = run;
		const texts = run.map((paragraph) => paragraph.text);
		if (isTableRow(run[0]))
			return { title: null, text: texts.join("\n"), page };
		const whole = texts.join(" ");
		if (
			ASIDE.test(whole) ||
			!(/[.!:。]/.test(whole) || LIST_MARKER.test(whole))
		)
			return [];
		return splitToLength(whole.replace(LIST_MARKER, ""), STEP_LENGTH).map(
			(text) => ({ title: null, text, page }),
		);
	});
}
