import {
	getHeadings,
	iterateRowsBelow,
	type CsvRow,
	type CsvTable,
} from "../../csv/read-table";
import { isDittoMark, saysNothing } from "../../csv/word-cells";
import { findStarterEntry } from "../../starter/find-starter-entry";
import type { Field } from "../mapping-schemas";
import { canMean, holdsValues, meaningsOf } from "./headings";

export interface Column {
	/** Empty where the file has none. */
	heading: string;
	/** The first cells that hold something. */
	values: string[];
	/** The cells of the first rows, blanks included, so that indexes agree between columns. */
	cells: string[];
	/** The number of non-blank cells in the whole column. */
	filledCount: number;
	/** The number of rows down to its last non-blank cell. */
	height: number;
}

export interface GuessedColumn extends Column {
	field: Field | null;
}

export const MAX_COLUMN_COUNT = 500;
const MAX_VALUE_COUNT = 200;
const MAX_TITLE_ROWS = 10;
const MAX_SAMPLE_ROWS = 50;
const MAX_DISTINCT_SHARE = 0.75;
/** What pandas writes for a column that had no heading. */
const GENERATED_HEADING = /^Unnamed: \d+$/;

/** The second row of a header whose first cell is merged downwards and whose other cells are merged sideways. */
function findSubheader(header: CsvRow, rows: CsvRow[]): CsvRow | undefined {
	const next = rows.find(({ number }) => number > header.number);
	if (!next || holdsValues(next.cells)) return undefined;
	const firstIndex = header.cells.findIndex((cell) => cell.trim());
	const filledGaps = next.cells.filter(
		(cell, index) => cell.trim() && !header.cells[index]?.trim(),
	);
	return !next.cells[firstIndex]?.trim() && filledGaps.length > 0
		? next
		: undefined;
}

/** Where no heading is known, the first full row is the header unless it holds numbers, links, or only values of later rows. */
export function guessHeaderRow({ openingRows, header }: CsvTable): number {
	const isFull = (cells: string[]) =>
		cells.filter((cell) => cell.trim()).length > 1;
	const opening = openingRows.slice(0, MAX_TITLE_ROWS);
	const full = opening.filter(({ cells }) => isFull(cells));
	// A lone "Games" above a wide table is its title.
	if (header && (isFull(header.cells) || full.length <= opening.length / 2))
		return (findSubheader(header, openingRows) ?? header).number;
	const [first] = full;
	if (!first || holdsValues(first.cells)) return 0;
	const laterCells = new Set(
		openingRows
			.filter(({ cells }) => cells.join() !== first.cells.join())
			.flatMap(({ cells }) => cells.map((cell) => cell.trim())),
	);
	return first.cells.every((cell) => laterCells.has(cell.trim()))
		? 0
		: first.number;
}

export function createColumn(heading = ""): Column {
	return {
		heading: heading.trim(),
		values: [],
		cells: [],
		filledCount: 0,
		height: 0,
	};
}

/** Resolves a two-row header: under a merged "Position" cell, "Ana" and "Ben" become "Ana Position" and "Ben Position". */
function getFullHeadings(table: CsvTable, headerRow: number): string[] {
	const headings = getHeadings(table, headerRow)
		.slice(0, MAX_COLUMN_COUNT)
		.map((heading) => heading.trim().replace(GENERATED_HEADING, ""));
	const findRowAbove = (
		predicate: (cell: string) => boolean,
	): CsvRow | undefined =>
		table.openingRows
			.filter(
				({ number, cells }) =>
					number < headerRow &&
					cells.slice(1, MAX_COLUMN_COUNT).some(predicate),
			)
			.at(-1);
	const resultRow = findRowAbove(namesResult);
	const labels =
		(resultRow ?? findRowAbove((cell) => cell.trim() !== ""))?.cells ?? [];
	const hasResultBlocks = resultRow !== undefined;
	const hasPlayerColumn = headings.some((heading) =>
		meaningsOf(heading).some(
			({ field, doubt }) => field === "player" && doubt === 0,
		),
	);
	let label = "";
	return headings.map((heading, index) => {
		// Text in the first cell is the sheet's title.
		if (index > 0) label = labels[index]?.trim() || label;
		const cellAbove = labels[index]?.trim() ?? "";
		if (!heading) return meaningsOf(cellAbove).length > 0 ? cellAbove : "";
		if (!label) return heading;
		const isRepeated =
			headings.indexOf(heading) !== headings.lastIndexOf(heading);
		const isNameUnderResult = isRepeated
			? hasResultBlocks
			: namesResult(label) && meaningsOf(heading).length === 0;
		const isResultUnderName =
			isRepeated &&
			!hasPlayerColumn &&
			(namesResult(heading) || canMean(heading, "role"));
		return isNameUnderResult || isResultUnderName
			? `${heading} ${label}`
			: heading;
	});
}

function namesResult(heading: string): boolean {
	return canMean(heading, "rank") || canMean(heading, "score");
}

export function isKnownGame(name: string): boolean {
	return findStarterEntry({ name }) !== undefined;
}

/** True if at least half of the column's sampled values satisfy `predicate`. */
export function hasMostly(
	{ values }: Column,
	predicate: (value: string) => boolean,
): boolean {
	return values.filter(predicate).length >= values.length / 2;
}

export function hasRepeats({ values }: Column): boolean {
	return (
		values.length > 0 &&
		new Set(values).size <= values.length * MAX_DISTINCT_SHARE
	);
}

/** The columns that have values and one of `fields`. */
export function selectColumns(
	columns: GuessedColumn[],
	...fields: (Field | null)[]
): GuessedColumn[] {
	return columns.filter(
		({ field, values }) => fields.includes(field) && values.length > 0,
	);
}

export function hasField(
	columns: GuessedColumn[],
	...fields: Field[]
): boolean {
	return columns.some(({ field }) => field && fields.includes(field));
}

export function getColumns(table: CsvTable, headerRow: number): Column[] {
	const columns = getFullHeadings(table, headerRow).map(createColumn);
	let rowIndex = 0;
	for (const { cells } of iterateRowsBelow(table, headerRow)) {
		for (
			let index = 0;
			index < Math.min(cells.length, MAX_COLUMN_COUNT);
			index++
		) {
			const column = (columns[index] ??= createColumn());
			const value = cells[index]?.trim() ?? "";
			if (rowIndex < MAX_SAMPLE_ROWS) column.cells[rowIndex] = value;
			if (!value) continue;
			column.filledCount += 1;
			column.height = rowIndex + 1;
			if (
				column.values.length < MAX_VALUE_COUNT &&
				!saysNothing(value) &&
				!isDittoMark(value)
			)
				column.values.push(value);
		}
		rowIndex += 1;
	}
	return columns;
}

export function labelOf(columns: Column[], index: number): string {
	return columns[index]?.heading || `Column ${index + 1}`;
}
