import { PackedRows } from "../../csv/packed-rows";
import { appendRow, iterateRowsBelow } from "../../csv/read-table";
import { nameKey } from "../../names";
import type { Field } from "../mapping-schemas";
import { isKnownGame, type Column } from "./columns";
import { guessColumns } from "./guess-columns";
import { createWorksheet, type Worksheet } from "./worksheets";

const MIN_KNOWN_SHARE = 0.1;

/** What a sheet with a row per play can add to one with a row per player. */
const PLAY_DETAILS: Field[] = [
	"date",
	"name",
	"bggId",
	"place",
	"minutes",
	"hours",
	"variant",
];

/** Names that are seldom known games are the sessions' titles. */
function holdsTitles({ values }: Column): boolean {
	return values.filter(isKnownGame).length < values.length * MIN_KNOWN_SHARE;
}

/** The columns of `plays` that `results` lacks. Empty unless one is a date, which shows that the rows are plays. */
function findDetails(
	plays: Worksheet,
	results: Worksheet,
): { index: number; heading: string }[] {
	const fields = guessColumns(plays.columns, "plays");
	if (!fields.includes("date")) return [];
	return plays.columns.flatMap((column, index) => {
		const field = fields[index];
		// Under their own heading, titles would be read as games.
		if (field === "note" || (field === "name" && holdsTitles(column)))
			return { index, heading: "Notes" };
		const isDetail =
			field && PLAY_DETAILS.includes(field) && !results.fields.includes(field);
		return isDetail ? { index, heading: column.heading } : [];
	});
}

/** The rows of `plays` by their cell under `idHeading` or "ID". Undefined without such a column, or if an id repeats. */
function indexPlayRows(
	{ table, headerRow, columns }: Worksheet,
	idHeading: string,
): Map<string, string[]> | undefined {
	const keys = columns.map(({ heading }) => nameKey(heading));
	const idKey = [nameKey(idHeading), "id"].find((key) => keys.includes(key));
	if (idKey === undefined) return undefined;
	const idIndex = keys.indexOf(idKey);
	const cellsById = new Map<string, string[]>();
	for (const { cells } of iterateRowsBelow(table, headerRow)) {
		const id = cells[idIndex]?.trim() ?? "";
		if (cellsById.has(id)) return undefined;
		if (id) cellsById.set(id, cells);
	}
	return cellsById;
}

function linkPair(plays: Worksheet, results: Worksheet): Worksheet | undefined {
	const idIndex = results.fields.indexOf("playId");
	const ids = results.columns[idIndex];
	const details = findDetails(plays, results);
	if (!ids || details.length === 0) return undefined;
	const cellsById = indexPlayRows(plays, ids.heading);
	if (!cellsById || !ids.values.every((id) => cellsById.has(id)))
		return undefined;

	const rows = new PackedRows();
	const appendCells = (cells: string[]): void =>
		appendRow(rows, { number: rows.length + 1, cells });
	const headings = [...details, ...results.columns].map(
		({ heading }) => heading,
	);
	appendCells(headings);
	for (const { cells } of iterateRowsBelow(results.table, results.headerRow)) {
		const playCells = cellsById.get(cells[idIndex]?.trim() ?? "") ?? [];
		appendCells([
			...details.map(({ index }) => playCells[index] ?? ""),
			...cells,
		]);
	}
	const unusedHeadings = plays.columns
		.filter((_, index) => !details.some((detail) => detail.index === index))
		.map(({ heading }) => heading)
		.filter((heading) => heading && !headings.includes(heading));
	return {
		...createWorksheet(`2 sheets: ${plays.name} with ${results.name}`, rows),
		sourceNames: [plays.name, results.name],
		unusedHeadings,
	};
}

/** Adds each play's date, game and location from one sheet to the undated results in another. Undefined if no two sheets share play ids. */
export function linkWorksheets(worksheets: Worksheet[]): Worksheet | undefined {
	const results = worksheets.find(
		({ kind, fields }) =>
			kind === "plays" &&
			fields.includes("playId") &&
			fields.includes("player") &&
			!fields.includes("date"),
	);
	if (!results) return undefined;
	for (const plays of worksheets) {
		const linked = plays !== results && linkPair(plays, results);
		if (linked) return linked;
	}
	return undefined;
}
