import { rowsBelow, type CsvRow, type CsvTable } from "../../csv/read-table";
import { plural } from "../../words";
import type { Skip } from "../batch";
import { excerpt } from "../excerpt";
import { quoteRow } from "./outline-sheet";

const TOTAL_LABEL =
	/^((grand |sub)?totals?|sum|summe|gesamt|totale|totaal)\s*(:.*)?$/i;

interface DataRows {
	rows: CsvRow[];
	skipped: Skip[];
	remarks: string[];
}

export function createRowSkip(row: CsvRow, reason: string): Skip {
	return { name: `Row ${row.number}: ${excerpt(quoteRow(row))}`, reason };
}

function describeTitleRows(table: CsvTable, headerRow: number): string[] {
	const titleRows = table.rows.filter((row) => row.number < headerRow);
	if (titleRows.length === 0) return [];
	const text = excerpt(titleRows.map(quoteRow).join(" / "), 80);
	return [
		`${plural(titleRows.length, "row")} above the headings left out: "${text}".`,
	];
}

function describeOverlongRows(rows: CsvRow[], columnCount: number): string[] {
	const overlongRows = rows.filter(({ cells }) =>
		cells.slice(columnCount).join("").trim(),
	);
	const [firstRow] = overlongRows;
	if (columnCount === 0 || !firstRow) return [];
	return [
		`${plural(overlongRows.length, "row has", "rows have")} more cells than the header, starting with row ${firstRow.number}. A name with a comma in it needs quotation marks.`,
	];
}

/** The rows below `headerRow`, without repeated headers (from concatenated sheets) and a trailing total. */
export function selectDataRows(table: CsvTable, headerRow: number): DataRows {
	const headings =
		table.rows.find(({ number }) => number === headerRow)?.cells ?? [];
	const isRepeatedHeader = ({ cells }: CsvRow): boolean =>
		headings.length > 1 &&
		headings.every((heading, index) => heading === cells[index]);
	const rows = rowsBelow(table, headerRow).filter(
		(row) => !isRepeatedHeader(row),
	);
	const lastRowLabel = rows.at(-1)?.cells.find((cell) => cell.trim()) ?? "";
	const totalRows = TOTAL_LABEL.test(lastRowLabel.trim())
		? rows.splice(-1)
		: [];
	return {
		rows,
		skipped: totalRows.map((row) => createRowSkip(row, "A total, not a game")),
		remarks: [
			...describeTitleRows(table, headerRow),
			...describeOverlongRows(rows, headings.length),
		],
	};
}
