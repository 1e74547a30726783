import { groupBy, maxBy, uniqBy } from "es-toolkit";
import { parseDate } from "../../csv/date-cells";
import { PackedRows } from "../../csv/packed-rows";
import {
	appendRow,
	createTable,
	iterateRowsBelow,
	type CsvTable,
} from "../../csv/read-table";
import { nameKey } from "../../names";
import type { Field, Mapping } from "../mapping-schemas";
import {
	getColumns,
	guessHeaderRow,
	hasMostly,
	isKnownGame,
	MAX_COLUMN_COUNT,
	type Column,
} from "./columns";
import { guessColumns, guessKind } from "./guess-columns";
import { canMean, rateHeader, startsWithGame } from "./headings";
import { normalizeTable } from "./normalize-table";
import {
	expandInitial,
	isPersonField,
	listWinners,
	parsePersonHeading,
} from "./person-headings";
import { isLikelyPersonName } from "./person-names";
import { isTotal } from "./select-data-rows";
import { STANDINGS_HEADING } from "./side-tables";

export interface Worksheet {
	name: string;
	rowCount: number;
	table: CsvTable;
	headerRow: number;
	columns: Column[];
	kind: Mapping["kind"];
	fields: Mapping["columns"];
	/** The names of the workbook's sheets whose rows it holds. */
	sourceNames: string[];
	/** The headings of those sheets' columns that it lacks. */
	unusedHeadings: string[];
}

const MIN_VIEW_DAY_COUNT = 3;
const LAYOUT_FIELDS: Field[] = [
	"name",
	"date",
	"player",
	"opponent",
	"winner",
	"score",
	"rank",
];
const RESULT_FIELDS: Field[] = [
	"winner",
	"score",
	"rank",
	"playerScore",
	"playerRank",
];

export function createWorksheet(name: string, rows: PackedRows): Worksheet {
	const table = normalizeTable(createTable(rows, rateHeader));
	const headerRow = guessHeaderRow(table);
	const columns = getColumns(table, headerRow);
	const kind = guessKind(columns);
	return {
		name,
		rowCount: rows.length,
		table,
		headerRow,
		columns,
		kind,
		fields: guessColumns(columns, kind),
		sourceNames: [name],
		unusedHeadings: [],
	};
}

/** The heading of a column that holds the sheets' names. Null if the sheets may be of different, unknown games. */
function guessSheetNameHeading(
	{ fields }: Worksheet,
	names: string[],
): string | null {
	if (!fields.includes("name")) {
		if (names.some(isKnownGame)) return "Game";
		if (!names.every((name) => /\d/.test(name))) return null;
	}
	if (fields.includes("date") || fields.includes("playId")) return "Sheet";
	// A bare number would parse as a spreadsheet's day number.
	return names.every((name) => /\D/.test(name) && parseDate(name))
		? "Date"
		: "Play number";
}

/** Sheets that start with the same row, or list the same days, are copies or views of one log. */
function hasCopies(parts: Worksheet[]): boolean {
	const fingerprints = parts.map(({ table, headerRow, columns, fields }) => {
		const dates = columns[fields.indexOf("date")]?.values ?? [];
		const [row] = iterateRowsBelow(table, headerRow);
		return [row?.cells, new Set(dates).size >= MIN_VIEW_DAY_COUNT && dates];
	});
	const texts = fingerprints
		.flat()
		.flatMap((one) => (one ? JSON.stringify(one) : []));
	return new Set(texts).size < texts.length;
}

/** Equal for logs that differ only in their people, number of players and minor columns. */
function getLayoutKey({ columns }: Worksheet): string {
	const headings = columns.map(({ heading }) => heading);
	return LAYOUT_FIELDS.map((field) =>
		nameKey(headings.find((heading) => canMean(heading, field)) ?? ""),
	).join();
}

/**
 * Identifies each column across sheets, by its heading and the number of equal ones before it.
 * "Ana", "A-points" and "Ana total" are equal, so that each sheet's scores go to her one column.
 */
function listColumnKeys({ columns, fields }: Worksheet): string[] {
	const winners = listWinners(columns[fields.indexOf("winner")]?.values ?? []);
	const keys = columns.map(({ heading }, index) => {
		const field = fields[index] ?? null;
		if (!isPersonField(field)) return nameKey(heading);
		const name = expandInitial(parsePersonHeading(heading).name, winners);
		return `${field} ${nameKey(name)}`;
	});
	return keys.map(
		(key, index) =>
			`${key} ${keys.slice(0, index).filter((other) => other === key).length}`,
	);
}

/** Joins the largest set of logs with one layout: a sheet for each play, year or game. Undefined if there is none. */
export function joinWorksheets(worksheets: Worksheet[]): Worksheet | undefined {
	const logsByLayout = groupBy(
		worksheets.filter(
			(sheet) => sheet.kind === "plays" && rateWorksheet(sheet) > 0,
		),
		getLayoutKey,
	);
	const parts =
		maxBy(Object.values(logsByLayout), ({ length }) => length) ?? [];
	const [first] = parts;
	if (!first || parts.length < 2 || hasCopies(parts)) return undefined;
	const sourceNames = parts.map(({ name }) => name);
	const sheetNameHeading = guessSheetNameHeading(first, sourceNames);
	if (!sheetNameHeading) return undefined;

	const rows = new PackedRows();
	const appendCells = (cells: string[]): void =>
		appendRow(rows, { number: rows.length + 1, cells });
	const joinedColumns = uniqBy(
		parts.flatMap((part) =>
			listColumnKeys(part).map((key, index) => ({
				key,
				heading: part.columns[index]?.heading ?? "",
			})),
		),
		({ key }) => key,
	);
	if (joinedColumns.length >= MAX_COLUMN_COUNT) return undefined;
	appendCells([
		sheetNameHeading,
		...joinedColumns.map(({ heading }) => heading),
	]);
	for (const part of parts) {
		const keys = listColumnKeys(part);
		const indexes = joinedColumns.map(({ key }) => keys.indexOf(key));
		for (const row of iterateRowsBelow(part.table, part.headerRow))
			if (!isTotal(row))
				appendCells([
					part.name,
					...indexes.map((index) => row.cells[index] ?? ""),
				]);
	}
	// A sheet's own name cannot contain a colon, so this one is unique.
	const name = `${parts.length} sheets: ${first.name} to ${sourceNames.at(-1)}`;
	return { ...createWorksheet(name, rows), sourceNames };
}

/** 3 for a collection or a dated log with results, less for another log or list, 0 for anything else. */
function rateWorksheet({ kind, fields, columns }: Worksheet): number {
	if (kind === "plays") {
		const isStandings =
			!fields.includes("date") &&
			columns.some(({ heading }) => STANDINGS_HEADING.test(heading));
		if (isStandings) return 0;
		if (!RESULT_FIELDS.some((field) => fields.includes(field))) return 1;
		return fields.includes("date") ? 3 : 2;
	}
	const names = columns[fields.indexOf("name")];
	if (!names) return 0;
	// "Name" also heads a list of players.
	if (startsWithGame(names.heading) || names.values.some(isKnownGame)) return 3;
	return hasMostly(names, isLikelyPersonName) ? 0 : 1;
}

/** The first of the best rated. */
export function guessWorksheet(worksheets: Worksheet[]): Worksheet | undefined {
	return maxBy(worksheets, rateWorksheet);
}
