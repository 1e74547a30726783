import { groupAdjacent } from "./group-adjacent";
import {
	CELL_DIVIDER,
	gapBetween,
	joinLines,
	shareBaseline,
	type Line,
} from "./line";
import { LIST_MARKER } from "./prose";

const PROSE_EMS = 10;
const CELL_GAP_EMS = 2.5;

function countProse(lines: Line[]): number {
	return lines.filter((line) => line.right - line.left >= PROSE_EMS * line.size)
		.length;
}

/** Where a second column starts: the edge with the most prose on both sides. A table's short cells make none. */
function findGutter(lines: Line[]): number | undefined {
	const edges = new Set(lines.map((line) => Math.floor(line.left)));
	let best: { edge?: number; score: number } = { score: 0 };
	for (const edge of [...edges].sort((a, b) => a - b)) {
		const before = countProse(lines.filter((line) => line.right < edge));
		const after = lines.filter((line) => line.left >= edge);
		// The last column may hold no more than the tail of a paragraph.
		const isTail = after.length < before / 2;
		const score = Math.min(before, countProse(after) || Number(isTail));
		if (score > best.score) best = { edge, score };
	}
	return best.edge;
}

function toRows(lines: Line[]): Line[][] {
	return groupAdjacent(
		[...lines].sort((a, b) => a.baseline - b.baseline),
		(line, [first]) => shareBaseline(first, line),
	);
}

function joinRow(row: Line[]): Line {
	return row
		.sort((a, b) => a.left - b.left)
		.reduce((line, next) => {
			const isMarker = `${line.text} `.replace(LIST_MARKER, "") === "";
			const isCell = !isMarker && gapBetween(line, next) > CELL_GAP_EMS;
			return joinLines(line, next, isCell ? CELL_DIVIDER : " ");
		});
}

/** Orders a page as a person reads it: down each column, with whatever spans the columns in its place. */
export function inReadingOrder(lines: Line[]): Line[] {
	const gutter = findGutter(lines);
	if (gutter === undefined) return toRows(lines).map(joinRow);

	const spans = (row: Line[]): boolean =>
		row.some((line) => line.left < gutter && line.right >= gutter);
	const regions = spans(lines)
		? groupAdjacent(
				toRows(lines),
				(row, [first]) => spans(row) === spans(first),
			).map((rows) => rows.flat())
		: [
				lines.filter((line) => line.left < gutter),
				lines.filter((line) => line.left >= gutter),
			];
	return regions.length > 1
		? regions.flatMap(inReadingOrder)
		: toRows(lines).map(joinRow);
}
