import { getResolvedPDFJS, type getDocumentProxy } from "unpdf";
import {
	gapBetween,
	joinLines,
	shareBaseline,
	type Line,
	type Page,
} from "./line";

export type Pdf = Awaited<ReturnType<typeof getDocumentProxy>>;

const SPACE_EMS = 0.12;
const WIDEST_SPACE_EMS = 0.9;
// Control codes, halves of surrogate pairs and the private codes of icon fonts.
const UNPRINTABLE = /[\p{Cc}\p{Cs}\p{Co}]/gu;

function joinNeighbours(runs: Line[]): Line[] {
	const lines: Line[] = [];
	runs.forEach((run, index) => {
		const before = runs[index - 1];
		// Outlined and shadowed type is drawn twice.
		if (
			before?.text === run.text &&
			shareBaseline(before, run) &&
			Math.abs(before.left - run.left) < run.size / 5
		)
			return;
		const line = lines.at(-1);
		const gap =
			line && shareBaseline(line, run) ? gapBetween(line, run) : Infinity;
		if (line && Math.abs(gap) < WIDEST_SPACE_EMS) {
			lines[lines.length - 1] = joinLines(
				line,
				run,
				gap > SPACE_EMS ? " " : "",
			);
		} else lines.push(run);
	});
	return lines;
}

/** A page's upright text, in the order in which it is drawn. */
export async function readPage(pdf: Pdf, number: number): Promise<Page> {
	const { Util } = await getResolvedPDFJS();
	const page = await pdf.getPage(number);
	const viewport = page.getViewport({ scale: 1 });
	const { items } = await page.getTextContent();
	page.cleanup();

	const runs = items.flatMap((item): Line[] => {
		if (!("str" in item)) return [];
		const text = item.str.replace(UNPRINTABLE, "").trim();
		const [
			across = 0,
			slope = 0,
			,
			height = 0,
			left = 0,
			baseline = 0,
		]: number[] = Util.transform(viewport.transform, item.transform);
		const size = Math.round(Math.abs(height) * 2) / 2;
		if (!text || !size || Math.abs(slope) > Math.abs(across)) return [];
		return [
			{
				text,
				left,
				right: left + item.width,
				baseline,
				size,
				font: item.fontName,
			},
		];
	});
	return { height: viewport.height, lines: joinNeighbours(runs) };
}
