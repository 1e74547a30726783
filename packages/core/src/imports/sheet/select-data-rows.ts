import {
	getHeadings,
	iterateRowsBelow,
	type CsvRow,
	type CsvTable,
} from "../../csv/read-table";
import { filterLazily } from "../../iterables";
import { plural } from "../../words";
import type { Skip } from "../batch";
import { excerpt } from "../excerpt";
import type { Column } from "./columns";
import { quoteRow } from "./outline-sheet";

export const TOTAL_LABEL =
	/^((grand |sub)?totals?|sum|summe|gesamt|totale|totaal|averages?|avg|(total )?wins)\s*(:.*)?$/i;

export const NO_NAME = "No game name";

interface DataRows {
	rows: Iterable<CsvRow>;
	skipped: Skip[];
	remarks: string[];
}

export function createRowSkip(row: CsvRow, reason: string): Skip {
	return { name: `Row ${row.number}: ${excerpt(quoteRow(row))}`, reason };
}

function describeTitleRows(table: CsvTable, headerRow: number): string[] {
	const titleRows: CsvRow[] = [];
	for (const row of table.rows) {
		if (row.number >= headerRow) break;
		titleRows.push(row);
	}
	if (titleRows.length === 0) return [];
	const text = excerpt(titleRows.map(quoteRow).join(" / "), 80);
	return [
		`${plural(titleRows.length, "row")} above the headings left out: "${text}".`,
	];
}

function describeOverlongRows(rowNumbers: number[]): string[] {
	if (rowNumbers.length === 0) return [];
	return [
		`${plural(rowNumbers.length, "row has", "rows have")} more cells than the header, starting with row ${rowNumbers[0]}. A name with a comma in it needs quotation marks.`,
	];
}

export function isTotal({ cells }: CsvRow): boolean {
	return TOTAL_LABEL.test(cells.find((cell) => cell.trim())?.trim() ?? "");
}

/** The rows below `headerRow`, without repeated headers (from concatenated sheets) and a trailing total. */
export function selectDataRows(
	table: CsvTable,
	headerRow: number,
	columns: Column[],
): DataRows {
	const headings = getHeadings(table, headerRow);
	const hasTwoRowHeader = columns.some(
		({ heading }, index) => heading !== (headings[index]?.trim() ?? ""),
	);
	const isRepeatedHeader = ({ cells }: CsvRow): boolean =>
		headings.length > 1 &&
		headings.every((heading, index) => heading === cells[index]);
	const isOverlong = ({ cells }: CsvRow): boolean =>
		headings.length > 0 && cells.slice(headings.length).join("").trim() !== "";
	const rows = filterLazily(
		iterateRowsBelow(table, headerRow),
		(row) => !isRepeatedHeader(row),
	);

	let lastRow: CsvRow | undefined;
	const overlongRowNumbers: number[] = [];
	for (const row of rows) {
		lastRow = row;
		if (isOverlong(row) && !isTotal(row)) overlongRowNumbers.push(row.number);
	}
	const totalRow = lastRow && isTotal(lastRow) ? lastRow : undefined;
	return {
		rows: filterLazily(rows, (row) => row.number !== totalRow?.number),
		skipped: totalRow ? [createRowSkip(totalRow, "A total, not a game")] : [],
		remarks: [
			...describeTitleRows(table, hasTwoRowHeader ? headerRow - 1 : headerRow),
			...describeOverlongRows(overlongRowNumbers),
		],
	};
}
