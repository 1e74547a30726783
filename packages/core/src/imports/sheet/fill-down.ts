import type { CsvRow } from "../../csv/read-table";
import { isDittoMark } from "../../csv/word-cells";
import { filterLazily, takeLazily } from "../../iterables";
import type { Field } from "../mapping-schemas";
import type { RowReader } from "./row-reader";

export interface FilledRow extends CsvRow {
	/** As the file has it. */
	source: CsvRow;
}

const MAX_SAMPLE_ROWS = 3_000;
const MIN_GAP_COUNT = 3;
const MIN_BLANK_SHARE = 0.25;
const RESULT_FIELDS: Field[] = [
	"player",
	"opponent",
	"winner",
	"score",
	"myScore",
	"playerRank",
	"playerResult",
];
/** What formulas and checkboxes leave in an unused row. */
const UNUSED_CELL = /^(0|false|tie|draw|#.*|)$/i;

function isPlayRow(reader: RowReader, row: CsvRow): boolean {
	if (reader.text(row, "name")) return true;
	// Beside people's scores, a formula can name a winner in every row.
	const fields: Field[] = reader.has("playerScore")
		? ["playerScore", "playerRank"]
		: RESULT_FIELDS;
	return fields.some((field) =>
		reader.all(row, field).some((cell) => !UNUSED_CELL.test(cell)),
	);
}

/** True if `cells` leaves repeated values blank. In a column that writes its repeats out, a blank is an unknown value. */
function omitsRepeats(cells: string[]): boolean {
	const values = cells.filter(Boolean);
	const blankCount = cells.length - values.length;
	const gapCount = cells.filter((cell, row) => !cell && cells[row - 1]).length;
	const repeatCount = values.filter(
		(value, index) => value === values[index - 1],
	).length;
	if (repeatCount >= gapCount) return false;
	// Sorting moves the rows with an unknown value to the end.
	if (gapCount === 1 && !cells.at(-1))
		return blankCount >= Math.max(values.length, 2);
	return (
		gapCount >= MIN_GAP_COUNT || blankCount >= cells.length * MIN_BLANK_SHARE
	);
}

/** The columns whose blank cells may stand for the cell above, and whether the log shows that they do. */
export function findFillableColumns(
	reader: RowReader,
	rows: Iterable<CsvRow>,
): { indexes: number[]; isLikely: boolean } {
	const sample = [
		...filterLazily(
			takeLazily(rows, MAX_SAMPLE_ROWS),
			(row) => isPlayRow(reader, row) || reader.text(row, "date") !== "",
		),
	];
	const getCells = (index: number): string[] =>
		sample.map((row) => row.cells[index]?.trim() ?? "");
	const candidates = [
		...reader.indexesOf("date"),
		...reader.indexesOf("name"),
	].filter((index) => getCells(index).includes(""));
	const likelyIndexes = candidates.filter((index) =>
		omitsRepeats(getCells(index)),
	);
	const isLikely = likelyIndexes.length > 0;
	const indexes = isLikely ? likelyIndexes : candidates;
	if (!reader.indexesOf("date").some((index) => indexes.includes(index)))
		return { indexes, isLikely };

	// An evening's place and players can be written once too, beside its date.
	const undatedRows = sample.filter((row) => !reader.text(row, "date"));
	const eveningIndexes = (["place", "player"] as const)
		.filter((field) => !undatedRows.some((row) => reader.text(row, field)))
		.flatMap((field) => reader.indexesOf(field));
	return { indexes: [...indexes, ...eveningIndexes], isLikely };
}

/** True if `row` only supplies values to `nextRow`, as a date above the plays of its evening does. */
function isHeading(row: CsvRow, nextRow: CsvRow, indexes: number[]): boolean {
	return row.cells.every(
		(cell, index) =>
			!cell.trim() ||
			(indexes.includes(index) && !nextRow.cells[index]?.trim()),
	);
}

/** Replaces ditto marks, and a play's blank cells in the columns `indexes`, with the last value above. */
export function fillDown(
	reader: RowReader,
	rows: Iterable<CsvRow>,
	indexes: number[],
): Iterable<FilledRow> {
	const fields = reader.mapping.columns;
	function fillRow(row: CsvRow, lastValues: string[]): FilledRow {
		const takesValues = indexes.length > 0 && isPlayRow(reader, row);
		const cells = [...row.cells];
		fields.forEach((field, index) => {
			const cell = cells[index]?.trim() ?? "";
			const isOmitted = !cell && indexes.includes(index);
			// A new evening does not inherit the last one's place or players.
			if (isOmitted && field !== "name" && reader.text(row, "date"))
				lastValues[index] = "";
			if ((isOmitted && takesValues) || (field !== "note" && isDittoMark(cell)))
				cells[index] = lastValues[index] ?? cell;
			else if (cell) lastValues[index] = cell;
			else cells[index] = "";
		});
		return { number: row.number, cells, source: row };
	}
	return {
		*[Symbol.iterator](): Generator<FilledRow> {
			const lastValues: string[] = [];
			let previous: FilledRow | undefined;
			for (const row of rows) {
				const isPreviousHeading =
					previous &&
					isHeading(previous.source, row, indexes) &&
					isPlayRow(reader, row);
				if (previous && !isPreviousHeading) yield previous;
				previous = fillRow(row, lastValues);
			}
			if (previous) yield previous;
		},
	};
}
