import Papa from "papaparse";
import { formatCount } from "../formats";
import { invalid } from "../http/api-error";
import { filterLazily } from "../iterables";
import { limits } from "../limits";
import { PackedRows, type CsvRow } from "./packed-rows";
import { tidyCsv, tooManyRows } from "./tidy-csv";

export type { CsvRow };

export interface CsvTable {
	/** Every row that holds something, titles and header included. Callers must not modify them. */
	rows: Iterable<CsvRow>;
	/** The first of `rows`, among which the header is sought. */
	openingRows: CsvRow[];
	header: CsvRow | undefined;
}

/** How much a row looks like the header; 0 for not at all. */
type RateHeader = (cells: string[]) => number;

// On a tie the earlier wins, as commas also stand in decimals and lists.
const SEPARATORS = ["\t", ";", ",", "|"];
const SEPARATOR_LINE = /^"?sep=([\t;,|])"?[\t;,| ]*(?:\r\n?|\n)/i;
const MARKDOWN_FENCE = /^```\w*$/;
const OPENING_CHARACTERS = 50_000;
const OPENING_ROWS = 30;
const MOST_COLUMNS = 16_384;

function countFilled(cells: string[]): number {
	return cells.filter((cell) => cell.trim()).length;
}

function guessSeparator(text: string, rateHeader: RateHeader): string {
	const opening = text.trimStart().slice(0, OPENING_CHARACTERS);
	const trials = SEPARATORS.map((separator) => {
		const [segment = ""] = tidyCsv(opening, separator);
		const rows = Papa.parse<string[]>(segment, {
			delimiter: separator,
			newline: "\n",
			skipEmptyLines: "greedy",
		}).data.slice(0, OPENING_ROWS);
		const split = rows.filter((cells) => cells.length > 1);
		return {
			separator,
			rating: Math.max(0, ...split.map(rateHeader)),
			share: split.length / (rows.length || 1),
		};
	});
	const [best] = trials.sort(
		(a, b) => b.rating - a.rating || b.share - a.share,
	);
	// In a plain list, the comma of "Unmatched: Battle of Legends, Volume One" separates nothing.
	return best && (best.rating > 0 || best.share > 0.5)
		? best.separator
		: Papa.UNIT_SEP;
}

/** Appends `row` unless it is empty. Throws an ApiError past the row or column limit. */
export function appendRow(rows: PackedRows, row: CsvRow): void {
	if (row.cells.length > MOST_COLUMNS)
		throw invalid(
			`Row ${row.number} has more than ${formatCount(MOST_COLUMNS)} columns`,
		);
	if (row.cells.some((cell) => cell.trim())) rows.push(row);
	if (rows.length > limits.importRows + 1) throw tooManyRows();
}

function readRows(text: string, separator: string): PackedRows {
	const rows = new PackedRows();
	let number = 0;
	const config: Papa.ParseConfig<string[]> = {
		delimiter: separator,
		newline: "\n",
		step: ({ data: cells, errors }) => {
			number += 1;
			if (errors.length > 0)
				throw invalid(
					`Row ${number} opens a quotation mark (") that is never closed. Close or remove it, and try again.`,
				);
			if (MARKDOWN_FENCE.test(cells[0] ?? "") && cells.length === 1) return;
			appendRow(rows, { number, cells });
		},
	};
	for (const segment of tidyCsv(text, separator)) Papa.parse(segment, config);
	return rows;
}

function getOpeningRows(rows: Iterable<CsvRow>): CsvRow[] {
	const openingRows: CsvRow[] = [];
	for (const row of rows) {
		if (openingRows.length === OPENING_ROWS) break;
		openingRows.push(row);
	}
	return openingRows;
}

function findHeader(
	rows: CsvRow[],
	rateHeader: RateHeader,
): CsvRow | undefined {
	const rated = rows.map((row) => ({ row, rating: rateHeader(row.cells) }));
	const top = Math.max(...rated.map(({ rating }) => rating));
	const best = rated.filter(({ rating }) => rating > 0 && rating === top);
	// A title such as "Games" reads like a heading too, but stands alone in its row.
	return (best.find(({ row }) => countFilled(row.cells) > 1) ?? best[0])?.row;
}

export function createTable(
	rows: Iterable<CsvRow>,
	rateHeader: RateHeader,
): CsvTable {
	const openingRows = getOpeningRows(rows);
	return { rows, openingRows, header: findHeader(openingRows, rateHeader) };
}

/** Reads a CSV as people save it: any separator, a `sep=` line, titles above the header, empty and short rows. */
export function readTable(text: string, rateHeader: RateHeader): CsvTable {
	const [line = "", named] = SEPARATOR_LINE.exec(text) ?? [];
	const body = text.slice(line.length);
	const rows = readRows(body, named ?? guessSeparator(body, rateHeader));
	return createTable(rows, rateHeader);
}

/** The rows under the header, which is named by its row number; with 0, all of them. */
export function iterateRowsBelow(
	{ rows }: CsvTable,
	headerRow: number,
): Iterable<CsvRow> {
	return filterLazily(rows, (row) => row.number > headerRow);
}

export function rowsBelow(table: CsvTable, headerRow: number): CsvRow[] {
	return [...iterateRowsBelow(table, headerRow)];
}

/** The cells of the row numbered `headerRow`, or none. */
export function getHeadings({ rows }: CsvTable, headerRow: number): string[] {
	const [row] = filterLazily(rows, ({ number }) => number >= headerRow);
	return row?.number === headerRow ? row.cells : [];
}
