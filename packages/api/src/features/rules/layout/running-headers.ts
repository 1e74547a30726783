import { clamp, countBy, uniq } from "es-toolkit";
import type { Line } from "./lines";

const MARGIN_SHARE = 0.08;
const PAGE_NUMBER = /^\W*(page )?\d+( ?(of|\/|\|) ?\d+)?[\s–—-]*$/i;

function isInMargin({ words: [{ box }] }: Line): boolean {
	const center = box.y + box.height / 2;
	return Math.min(center, 1 - center) < MARGIN_SHARE;
}

/** Each page's lines, without page numbers and the headers and footers that repeat from page to page. */
export function dropRunningHeaders(
	pages: Line[][],
	bodySize: number,
): Line[][] {
	// In large type, "Scenario 4" and "Scenario 5" are two headings and not one header.
	const getKey = ({ text, size, baseline }: Line): string =>
		`${Math.round(baseline)} ${size > bodySize ? text : text.replace(/\d+/g, "#")}`;

	const pageCounts = countBy(
		pages.flatMap((lines) => uniq(lines.filter(isInMargin).map(getKey))),
		(key) => key,
	);
	// Left and right pages often carry different headers.
	const minPageCount = clamp(Math.floor((pages.length - 1) / 2), 2, 3);
	const isRunning = (line: Line): boolean =>
		PAGE_NUMBER.test(line.text) ||
		(pageCounts[getKey(line)] ?? 0) >= minPageCount;

	return pages.map((lines) =>
		lines.filter((line) => !(isInMargin(line) && isRunning(line))),
	);
}
