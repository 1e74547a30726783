import type { CsvRow, CsvTable } from "../../csv/read-table";
import { excerpt } from "../excerpt";
import type { SheetOutline } from "../preview-schemas";
import { labelOf, type Column } from "./columns";

type Findings = Omit<SheetOutline, "columns" | "openingRows">;

const OPENING_ROWS = 10;
const EXAMPLES = 3;

export function quoteRow({ cells }: CsvRow): string {
	return cells.filter((cell) => cell.trim()).join(", ");
}

/** What the mapping step shows of a file. */
export function outlineSheet(
	table: CsvTable,
	columns: Column[],
	findings: Findings,
): SheetOutline {
	return {
		...findings,
		columns: columns.map(({ values }, index) => ({
			heading: excerpt(labelOf(columns, index)),
			examples: [...new Set(values)]
				.slice(0, EXAMPLES)
				.map((value) => excerpt(value)),
		})),
		openingRows: table.openingRows
			.slice(0, OPENING_ROWS)
			.map((row) => ({ number: row.number, text: excerpt(quoteRow(row), 60) })),
	};
}
