import { commonest, type Line, type Page } from "./line";

const MARGIN_SHARE = 0.08;
const FEWEST_REPEATS = 3;
const PAGE_NUMBER = /^\W*(page )?\d+( ?(of|\/) ?\d+)?[\s–—-]*$/i;

function isInMargin({ baseline }: Line, { height }: Page): boolean {
	return Math.min(baseline, height - baseline) < height * MARGIN_SHARE;
}

/** Each page's lines, without page numbers and the headers and footers that repeat from page to page. */
export function dropRunningHeaders(pages: Page[]): Line[][] {
	const bodySize =
		commonest(
			pages.flatMap((page) => page.lines),
			(line) => line.size,
		) ?? 0;
	// In large type, "Scenario 4" and "Scenario 5" are two headings and not one header.
	const keyOf = ({ text, size, baseline }: Line): string =>
		`${Math.round(baseline)} ${size > bodySize ? text : text.replace(/\d+/g, "#")}`;

	const repeats = new Map<string, number>();
	for (const page of pages) {
		const keys = page.lines.filter((line) => isInMargin(line, page)).map(keyOf);
		for (const key of new Set(keys))
			repeats.set(key, (repeats.get(key) ?? 0) + 1);
	}
	// Left and right pages often carry different headers.
	const enough = Math.max(
		2,
		Math.min(FEWEST_REPEATS, Math.floor((pages.length - 1) / 2)),
	);
	const isRunning = (line: Line): boolean =>
		PAGE_NUMBER.test(line.text) || (repeats.get(keyOf(line)) ?? 0) >= enough;

	return pages.map((page) =>
		page.lines.filter((line) => !(isInMargin(line, page) && isRunning(line))),
	);
}
