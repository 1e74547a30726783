import { rowsBelow, type CsvRow, type CsvTable } from "../../csv/read-table";
import {
	GAME_FIELDS,
	PLAY_FIELDS,
	type Field,
	type Mapping,
	type MappingChoices,
} from "../../shapes/import-mapping";
import type { SheetOutline } from "../../shapes/import-preview";
import { plural } from "../../words";
import type { ImportBatch, Skip } from "../batch";
import { excerpt } from "../excerpt";
import { columnsOf, guessHeaderRow, type Column } from "./columns";
import { groupPlayRows } from "./group-play-rows";
import { guessColumns, guessKind } from "./guess-columns";
import { outlineSheet, quoteRow } from "./outline-sheet";
import { readGameRow } from "./read-game-row";
import { readPlayRows } from "./read-play-rows";
import { RowReader } from "./row-reader";
import { surveyDates } from "./survey-dates";
import { guessMe, listPlayers, type Importer } from "./survey-players";

const TOTAL =
	/^((grand |sub)?totals?|sum|summe|gesamt|totale|totaal)\s*(:.*)?$/i;

/** Drops headers that come again, as where two sheets were pasted together, and a closing total. */
function dataRows(
	table: CsvTable,
	headerRow: number,
): { rows: CsvRow[]; skipped: Skip[]; remarks: string[] } {
	const header =
		table.rows.find(({ number }) => number === headerRow)?.cells ?? [];
	const rows = rowsBelow(table, headerRow).filter(
		({ cells }) =>
			header.length < 2 ||
			header.some((heading, index) => heading !== cells[index]),
	);
	const closing = rows.at(-1)?.cells.find((cell) => cell.trim()) ?? "";
	const totals = TOTAL.test(closing.trim()) ? rows.splice(-1) : [];
	const overlong = rows.filter(
		({ cells }) =>
			header.length > 0 && cells.slice(header.length).join("").trim(),
	);
	return {
		rows,
		skipped: totals.map((row) => skipRow(row, "A total, not a game")),
		remarks: overlong
			.slice(0, 1)
			.map(
				({ number }) =>
					`${plural(overlong.length, "row has", "rows have")} more cells than the header, starting with row ${number}. A name with a comma in it needs quotation marks.`,
			),
	};
}

function skipRow(row: CsvRow, reason: string): Skip {
	return { name: `Row ${row.number}: ${excerpt(quoteRow(row))}`, reason };
}

function chooseFields(
	columns: Column[],
	choices: MappingChoices,
): Pick<Mapping, "kind" | "columns"> {
	const isGameField = (field: Field | null) =>
		field === null || GAME_FIELDS.some((one) => one === field);
	const implied =
		choices.columns && (choices.columns.every(isGameField) ? "games" : "plays");
	const kind = choices.kind ?? implied ?? guessKind(columns);
	const fields = choices.columns ?? guessColumns(columns, kind);
	const allowed: readonly Field[] =
		kind === "games" ? GAME_FIELDS : PLAY_FIELDS;
	return {
		kind,
		columns: columns.map(
			(_, index) => allowed.find((field) => field === fields[index]) ?? null,
		),
	};
}

/** Reads a person's spreadsheet as a collection or a play log, guessing whatever they have not chosen. */
export function readSheet(
	table: CsvTable,
	choices: MappingChoices,
	importer?: Importer,
): { batch: ImportBatch; sheet: SheetOutline } {
	const headerRow = choices.headerRow ?? guessHeaderRow(table);
	const columns = columnsOf(table, headerRow);
	const { rows, skipped, remarks } = dataRows(table, headerRow);
	const fields = chooseFields(columns, choices);
	const { ambiguousDate, order } = surveyDates(rows, fields.columns);
	const mapping: Mapping = {
		...fields,
		headerRow,
		dateOrder: choices.dateOrder ?? order,
		me: choices.me ?? null,
		status: choices.status ?? "owned",
	};

	const reader = new RowReader(mapping, columns);
	function isNamed(row: CsvRow): boolean {
		if (reader.text(row, "name")) return true;
		skipped.push(skipRow(row, "No game name"));
		return false;
	}

	let batch: ImportBatch = {};
	let playerNames: string[] = [];
	if (reader.has("name") && mapping.kind === "games") {
		batch = {
			items: rows.filter(isNamed).map((row) => readGameRow(reader, row)),
		};
	} else if (reader.has("name")) {
		const groups = groupPlayRows(reader, rows).filter(([{ row }]) =>
			isNamed(row),
		);
		playerNames = listPlayers(reader, groups);
		if (importer && choices.me === undefined)
			mapping.me = guessMe(playerNames, importer);
		if (
			mapping.me === null &&
			playerNames.length > 0 &&
			!reader.has("opponent")
		)
			remarks.push(
				"None of the players is marked as you, so these plays don't count towards your wins and best scores.",
			);
		batch = readPlayRows(reader, groups);
	}

	const isEmpty =
		!batch.items?.length && !batch.plays?.length && !batch.skipped?.length;
	return {
		batch: {
			...batch,
			skipped: skipped.concat(batch.skipped ?? []),
			remarks: isEmpty ? [] : [...remarks, ...reader.remarks()],
		},
		sheet: outlineSheet(
			table,
			columns,
			{ mapping, ambiguousDate, playerNames },
			isEmpty,
		),
	};
}
