import type { CsvRow } from "../../csv/read-table";
import { isKnownGame } from "./columns";
import { findPartIndex } from "./layouts/score-parts";
import type { RowReader } from "./row-reader";
import { isTotal } from "./select-data-rows";

const MIN_ADDEND_COUNT = 3;
const MAX_FOOTER_ROWS = 30;
const STATISTIC_LABEL =
	/^(mean|median|m(ax|in)(imum)?|st(d|andard)? ?dev\w*|losses|ties|durchschnitt|siege|moyenne|promedio|win ?(%|rate|ratio|percentage)|(games|times) (won|played)|(total|average|avg|max|min|high(est)?|low(est)?|best|worst) (scores?|points|games|plays|rank|place))\W*$/i;

/** By number, the rows that sum up a play log: labelled ones, bare sums, and the undated rows after the last total. */
export function findSummaryRows(
	reader: RowReader,
	rows: Iterable<CsvRow>,
): Map<number, CsvRow> {
	// Where rows are rounds or categories, a total belongs to its play.
	if (findPartIndex(reader) !== undefined) return new Map();
	const summaryRows: CsvRow[] = [];
	let footerRows: CsvRow[] = [];
	let sums: number[] = [];
	let addendCount = 0;
	for (const row of rows) {
		const date = reader.text(row, "date");
		const name = reader.text(row, "name");
		const scores = reader.all(row, "playerScore").map(Number);
		const isBareSum =
			!date &&
			!name &&
			addendCount >= MIN_ADDEND_COUNT &&
			scores.some((score) => score > 1) &&
			scores.every((score, index) => score === sums[index]);
		const isDated = /\d/.test(date);
		const isStatistic =
			!isDated &&
			[date, name, reader.text(row, "playId")].some((label) =>
				STATISTIC_LABEL.test(label),
			);
		if (isBareSum || isStatistic || isTotal(row)) {
			summaryRows.push(row);
			if (reader.has("date")) footerRows.push(row);
			continue;
		}
		if (isDated || isKnownGame(name) || footerRows.length > MAX_FOOTER_ROWS)
			footerRows = [];
		else if (footerRows.length > 0) footerRows.push(row);
		sums = scores.map((score, index) => (sums[index] ?? 0) + (score || 0));
		addendCount += 1;
	}
	return new Map(
		[...summaryRows, ...footerRows].map((row) => [row.number, row]),
	);
}
