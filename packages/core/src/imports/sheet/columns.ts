import {
	getHeadings,
	iterateRowsBelow,
	type CsvTable,
} from "../../csv/read-table";
import { saysNothing } from "../../csv/word-cells";
import type { Field } from "../mapping-schemas";
import { canMean, holdsValues, meaningsOf } from "./headings";

export interface Column {
	/** Empty where the file has none. */
	heading: string;
	/** The first cells that hold something. */
	values: string[];
	/** The number of non-blank cells in the whole column. */
	filledCount: number;
}

export interface GuessedColumn extends Column {
	field: Field | null;
}

const MOST_COLUMNS = 500;
const MOST_VALUES = 200;
const MOST_TITLE_ROWS = 10;

/** Where no heading is known, the first full row is the header unless it holds numbers or links. */
export function guessHeaderRow({ openingRows, header }: CsvTable): number {
	const isFull = (cells: string[]) =>
		cells.filter((cell) => cell.trim()).length > 1;
	const opening = openingRows.slice(0, MOST_TITLE_ROWS);
	const full = opening.filter(({ cells }) => isFull(cells));
	// A lone "Games" above a wide table is its title.
	if (header && (isFull(header.cells) || full.length <= opening.length / 2))
		return header.number;
	const [first] = full;
	return first && !holdsValues(first.cells) ? first.number : 0;
}

function createColumn(heading = ""): Column {
	return { heading: heading.trim(), values: [], filledCount: 0 };
}

/** Resolves a two-row header: under a merged "Position" cell, "Ana" and "Ben" become "Ana Position" and "Ben Position". */
function getFullHeadings(table: CsvTable, headerRow: number): string[] {
	const headings = getHeadings(table, headerRow)
		.slice(0, MOST_COLUMNS)
		.map((heading) => heading.trim());
	const labels = getHeadings(table, headerRow - 1);
	const hasResultBlocks = labels.slice(1, MOST_COLUMNS).some(namesResult);
	const hasPlayerColumn = headings.some((heading) =>
		meaningsOf(heading).some(
			({ field, doubt }) => field === "player" && doubt === 0,
		),
	);
	let label = "";
	return headings.map((heading, index) => {
		// Text in the first cell is the sheet's title.
		if (index > 0) label = labels[index]?.trim() || label;
		if (!heading || !label) return heading;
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

/** True if at least half of the column's sampled values satisfy `predicate`. */
export function hasMostly(
	{ values }: Column,
	predicate: (value: string) => boolean,
): boolean {
	return values.filter(predicate).length >= values.length / 2;
}

export function getColumns(table: CsvTable, headerRow: number): Column[] {
	const columns = getFullHeadings(table, headerRow).map(createColumn);
	for (const { cells } of iterateRowsBelow(table, headerRow)) {
		for (let index = 0; index < Math.min(cells.length, MOST_COLUMNS); index++) {
			const column = (columns[index] ??= createColumn());
			const value = cells[index]?.trim() ?? "";
			if (value) column.filledCount += 1;
			if (column.values.length < MOST_VALUES && !saysNothing(value))
				column.values.push(value);
		}
	}
	return columns;
}

export function labelOf(columns: Column[], index: number): string {
	return columns[index]?.heading || `Column ${index + 1}`;
}
