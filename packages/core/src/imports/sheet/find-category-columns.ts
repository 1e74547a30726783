import { parseScoreCell } from "../../csv/score-cells";
import type { GuessedColumn } from "./columns";
import { mentionsScore } from "./headings";
import { findCategoryLabel } from "./layouts/score-categories";
import { isPersonField, parsePersonHeading } from "./person-headings";

const MIN_MATCHING_SHARE = 0.75;
const MAX_CATEGORY_COUNT = 30;

function isNumeric({ values }: GuessedColumn): boolean {
	return values.some((value) => parseScoreCell(value) !== null);
}

/** The adjacent `candidates` that add up to `total` in most of the rows that have both. Empty if there are none. */
function findAddends(
	total: GuessedColumn,
	candidates: GuessedColumn[],
): GuessedColumn[] {
	const totals = total.cells.map(parseScoreCell);
	const numbers = candidates.map(({ cells }) => cells.map(parseScoreCell));
	let best = { start: 0, end: 0, matchCount: 0 };
	for (let start = 0; start < candidates.length; start++) {
		let sums = totals.map(() => 0);
		numbers
			.slice(start, start + MAX_CATEGORY_COUNT)
			.forEach((addends, offset) => {
				sums = sums.map((sum, row) => sum + (addends[row] ?? 0));
				const rowCount = sums.filter((sum, row) => sum && totals[row]).length;
				const matchCount = sums.filter(
					(sum, row) => sum && sum === totals[row],
				).length;
				if (
					matchCount > best.matchCount &&
					matchCount >= rowCount * MIN_MATCHING_SHARE
				)
					best = { start, end: start + offset + 1, matchCount };
			});
	}
	// A single addend is a copy of the total.
	return best.end - best.start > 1
		? candidates.slice(best.start, best.end)
		: [];
}

function markAddends(
	total: GuessedColumn,
	candidates: GuessedColumn[],
): boolean {
	const addends = findAddends(total, candidates);
	for (const column of addends) column.field = "category";
	return addends.length > 0;
}

/** Assigns `category` to the unmapped columns that add up to a score. */
export function findCategoryColumns(columns: GuessedColumn[]): void {
	const unmapped = columns.filter(
		(column) => column.field === null && isNumeric(column),
	);
	if (columns.some(({ field }) => isPersonField(field))) {
		for (const total of columns.filter(
			({ field }) => field === "playerScore",
		)) {
			const { name } = parsePersonHeading(total.heading);
			markAddends(
				total,
				unmapped.filter(({ heading }) => findCategoryLabel(heading, name)),
			);
		}
		return;
	}

	if (columns.filter(({ field }) => field === "player").length > 1) return;
	const labelledTotal = columns.find(({ field }) => field === "score");
	const total =
		labelledTotal ??
		unmapped.filter(({ heading }) => !heading || mentionsScore(heading)).at(-1);
	if (!total) return;
	const candidates = unmapped.filter((column) => column !== total);
	if (markAddends(total, candidates)) total.field = "score";
}
