import {
	createTable,
	type CsvRow,
	type CsvTable,
} from "../../../csv/read-table";
import { nameKey } from "../../../names";
import { canMean, rateHeader } from "../headings";

const PART_HEADINGS = [
	/^(year|jahr|annee|ano|anno|jaar)$/,
	/^(month|monat|mois|mes|mese|maand)$/,
	/^(day|tag|jour|dia|giorno|dag)$/,
];

/** Replaces "Year", "Month" and "Day" columns with one date column. A table that has one is returned unchanged. */
export function joinSplitDates(table: CsvTable): CsvTable {
	const { number: headerRow = 0, cells: headings = [] } = table.header ?? {};
	const indexes = PART_HEADINGS.map((pattern) =>
		headings.findIndex((heading) => pattern.test(nameKey(heading))),
	);
	const omitParts = (cells: string[]): string[] =>
		cells.filter((_, index) => !indexes.includes(index));
	if (
		indexes.includes(-1) ||
		omitParts(headings).some((heading) => canMean(heading, "date"))
	)
		return table;

	function* readRows(): Generator<CsvRow> {
		for (const { number, cells } of table.rows) {
			const parts = indexes.map((index) => cells[index] ?? "");
			const date = number === headerRow ? "Date" : parts.join(" ");
			const joinedCells = omitParts(cells);
			joinedCells.splice(Math.min(...indexes), 0, date);
			yield { number, cells: joinedCells };
		}
	}
	return createTable({ [Symbol.iterator]: readRows }, rateHeader);
}
