import { isWrittenDate } from "../../../csv/date-cells";
import {
	createTable,
	getHeadings,
	type CsvRow,
	type CsvTable,
} from "../../../csv/read-table";
import { takeLazily } from "../../../iterables";
import { guessHeaderRow, isKnownGame, MAX_COLUMN_COUNT } from "../columns";
import { canMean, holdsValues, rateHeader } from "../headings";

const MAX_SAMPLE_ROWS = 5_000;

interface SectionKind {
	heading: string;
	field: "date" | "name";
	isTitle: (text: string) => boolean;
	/** At least one title must pass it. */
	isEvidence: (text: string) => boolean;
}

const SECTION_KINDS: SectionKind[] = [
	{
		heading: "Date",
		field: "date",
		isTitle: isWrittenDate,
		isEvidence: isWrittenDate,
	},
	{
		heading: "Game",
		field: "name",
		isTitle: (text) => /\p{L}/u.test(text) && !isWrittenDate(text),
		isEvidence: isKnownGame,
	},
];

/** The text of a row that has one filled cell, if it is a title of `kind`. */
function readTitle({ cells }: CsvRow, kind: SectionKind): string | undefined {
	const [text, otherText] = cells.flatMap((cell) => cell.trim() || []);
	return text && !otherText && kind.isTitle(text) ? text : undefined;
}

/** True if every row of data is under a title of `kind`. */
function hasSections(
	rows: CsvRow[],
	headerRow: number,
	kind: SectionKind,
): boolean {
	const titleRows = rows.filter((row) => readTitle(row, kind));
	const dataRows = rows.filter(
		({ number, cells }) =>
			number > headerRow && cells.filter((cell) => cell.trim()).length > 1,
	);
	return (
		titleRows.some(({ number }) => number > headerRow) &&
		(titleRows[0]?.number ?? 0) < (dataRows[0]?.number ?? 0) &&
		titleRows.some((row) => kind.isEvidence(readTitle(row, kind) ?? "")) &&
		// Otherwise the titles are short rows of a column with an unknown heading.
		!dataRows.some(({ cells }) => kind.isEvidence(cells[0] ?? ""))
	);
}

/**
 * Joins blocks that are stacked in one sheet. A date or a game that titles a block becomes a column, and a block with
 * its own headings, such as other players, gets columns for them. Any other table is returned unchanged.
 */
export function joinStackedTables(table: CsvTable): CsvTable {
	const headerRow = guessHeaderRow(table);
	const trimCells = (cells: string[]) => cells.map((cell) => cell.trim());
	const firstHeadings = trimCells(getHeadings(table, headerRow));
	const namedHeadings = firstHeadings.filter(Boolean);
	if (namedHeadings.length < 2) return table;

	const sample = [...takeLazily(table.rows, MAX_SAMPLE_ROWS)];
	const kinds = SECTION_KINDS.filter(
		(kind) =>
			!namedHeadings.some((heading) => canMean(heading, kind.field)) &&
			hasSections(sample, headerRow, kind),
	);
	const keyIndex = firstHeadings.findIndex(
		(heading) => canMean(heading, "date") || canMean(heading, "name"),
	);
	const hasUniqueHeadings =
		new Set(namedHeadings).size === namedHeadings.length;
	const isHeader = ({ number, cells }: CsvRow): boolean =>
		hasUniqueHeadings &&
		keyIndex >= 0 &&
		number > headerRow &&
		cells[keyIndex]?.trim() === firstHeadings[keyIndex] &&
		!holdsValues(cells);
	const otherHeaders = sample
		.filter(isHeader)
		.map(({ cells }) => trimCells(cells))
		.filter((cells) => cells.join() !== firstHeadings.join());
	if (kinds.length === 0 && otherHeaders.length === 0) return table;

	const headings = [
		...firstHeadings,
		...new Set(
			otherHeaders.flat().filter((one) => one && !firstHeadings.includes(one)),
		),
	].slice(0, MAX_COLUMN_COUNT);
	function* readRows(): Generator<CsvRow> {
		let titles = kinds.map(() => "");
		let sourceIndexes: number[] | undefined;
		for (const row of table.rows) {
			const { number, cells } = row;
			const rowTitles = kinds.map((kind) => readTitle(row, kind));
			if (rowTitles.some(Boolean))
				titles = titles.map((title, index) => rowTitles[index] ?? title);
			else if (number < headerRow)
				yield { number, cells: [...kinds.map(() => ""), ...cells] };
			else if (number === headerRow)
				yield {
					number,
					cells: [...kinds.map((kind) => kind.heading), ...headings],
				};
			else if (isHeader(row))
				sourceIndexes = headings.map((one) => trimCells(cells).indexOf(one));
			else {
				const values = sourceIndexes?.map((index) => cells[index] ?? "");
				yield { number, cells: [...titles, ...(values ?? cells)] };
			}
		}
	}
	return createTable({ [Symbol.iterator]: readRows }, rateHeader);
}
