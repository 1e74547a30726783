import { dropWhile } from "es-toolkit";
import { isWrittenDate } from "../../../csv/date-cells";
import { PackedRows } from "../../../csv/packed-rows";
import {
	appendRow,
	createTable,
	type CsvRow,
	type CsvTable,
} from "../../../csv/read-table";
import { takeLazily } from "../../../iterables";
import { isKnownGame } from "../columns";
import { canMean, meaningsOf, rateHeader, startsWithGame } from "../headings";
import { isLikelyPersonName } from "../person-names";
import { isTotal } from "../select-data-rows";

const MAX_ROW_COUNT = 40;
/** Some categories, such as "Civilization", are also names of games. */
const MAX_GAME_SHARE = 0.25;

const PLAY_HEADINGS: [string, (title: string) => boolean][] = [
	["Date", isWrittenDate],
	["Game", isKnownGame],
	["Play number", (title) => /^(game|play|match)\s*#?\d+$/i.test(title)],
];

function getLabel({ cells }: CsvRow): string {
	return cells[0]?.trim() ?? "";
}

function isTitleRow({ cells }: CsvRow): boolean {
	return cells.slice(1).filter((cell) => cell.trim()).length < 2;
}

/** One play, with a column for each player, a row for each category and a total. */
function isScorePad([header, ...body]: CsvRow[]): boolean {
	if (!header || !body.some(isTotal)) return false;
	const names = header.cells.slice(1).flatMap((cell) => cell.trim() || []);
	const labels = body.map(getLabel);
	// With games, dates or play numbers in the first column, the table is a log that ends in a total.
	return (
		!canMean(getLabel(header), "name") &&
		labels.every((label) => /^\D+$/.test(label)) &&
		labels.filter(isKnownGame).length < labels.length * MAX_GAME_SHARE &&
		names.length > 1 &&
		names.every(
			(name) => isLikelyPersonName(name) && meaningsOf(name).length === 0,
		)
	);
}

/** A log with a column for each play, whose headings run down the first column. */
function isColumnPerPlay(rows: CsvRow[]): boolean {
	const labels = rows.map(getLabel);
	return (
		labels.some((label) => canMean(label, "date")) &&
		labels.some((label) => startsWithGame(label) && canMean(label, "name"))
	);
}

/** For a table with a row for each person and a column for each play, the heading of what its header lists. */
function findPlayHeading([header, ...body]: CsvRow[]): string | undefined {
	if (!header || body.length < 2) return undefined;
	const labels = body.filter((row) => !isTotal(row)).map(getLabel);
	const listsPeople =
		new Set(labels).size === labels.length &&
		labels.every((label) => isLikelyPersonName(label) && !isKnownGame(label));
	if (!listsPeople || startsWithGame(getLabel(header))) return undefined;
	const titles = header.cells.slice(1).flatMap((cell) => cell.trim() || []);
	return PLAY_HEADINGS.find(
		([, isTitle]) => titles.filter(isTitle).length > titles.length / 2,
	)?.[0];
}

/** Transposes a score pad or a log with a column for each play. Any other table is returned unchanged. */
export function orientTable(table: CsvTable): CsvTable {
	const allRows = [...takeLazily(table.rows, MAX_ROW_COUNT + 1)];
	if (allRows.length > MAX_ROW_COUNT) return table;
	const rows = dropWhile(allRows, isTitleRow);
	const isPad = isScorePad(rows);
	const firstHeading = isPad ? "Player" : findPlayHeading(rows);
	if (!firstHeading && !isColumnPerPlay(rows)) return table;

	const transposed = new PackedRows();
	const names = new Set<string>();
	const columnCount = Math.max(...rows.map(({ cells }) => cells.length));
	for (let index = 0; index < columnCount; index++) {
		const cells = rows.map((row) => row.cells[index] ?? "");
		if (firstHeading && index === 0) cells[0] = firstHeading;
		else if (isPad) {
			// A repeated name would start another play.
			const name = cells[0]?.trim() ?? "";
			if (name && names.has(name)) cells[0] = `${name} ${index}`;
			names.add(name);
		}
		// A pad's unused columns hold only the results of formulas.
		if (!isPad || cells[0]?.trim())
			appendRow(transposed, { number: index + 1, cells });
	}
	return createTable(transposed, rateHeader);
}
