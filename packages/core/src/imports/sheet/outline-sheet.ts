import type { CsvRow, CsvTable } from "../../csv/read-table";
import { excerpt } from "../excerpt";
import type { SheetOutline } from "../preview-schemas";
import { labelOf, type Column } from "./columns";

type Findings = Pick<SheetOutline, "mapping" | "ambiguousDate" | "playerNames">;

const OPENING_ROWS = 10;
const EXAMPLES = 3;

export function quoteRow({ cells }: CsvRow): string {
	return cells.filter((cell) => cell.trim()).join(", ");
}

function findProblem(
	{ mapping, ambiguousDate }: Findings,
	isEmpty: boolean,
): SheetOutline["problem"] {
	if (!mapping.columns.includes("name"))
		return {
			code: "no_name_column",
			message:
				'This file has no name column. Choose the column that holds the games\' names, or head it "Name".',
		};
	if (isEmpty)
		return { code: "no_rows", message: "No row of this file names a game." };
	if (ambiguousDate && !mapping.dateOrder)
		return {
			code: "ambiguous_dates",
			message: `The date "${ambiguousDate.text}" can be read two ways. Choose whether the day or the month comes first.`,
		};
	return null;
}

/** What the mapping step shows of a file. */
export function outlineSheet(
	table: CsvTable,
	columns: Column[],
	findings: Findings,
	isEmpty: boolean,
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
		problem: findProblem(findings, isEmpty),
	};
}
