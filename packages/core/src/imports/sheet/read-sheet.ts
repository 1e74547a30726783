import { type CsvRow, type CsvTable } from "../../csv/read-table";
import type { ImportBatch, SourceItem } from "../batch";
import {
	GAME_FIELDS,
	PLAY_FIELDS,
	type Field,
	type Mapping,
	type MappingChoices,
} from "../mapping-schemas";
import type { SheetOutline } from "../preview-schemas";
import { getColumns, guessHeaderRow, type Column } from "./columns";
import { groupPlayRows } from "./group-play-rows";
import { guessColumns, guessKind } from "./guess-columns";
import { outlineSheet } from "./outline-sheet";
import { readGameRow } from "./read-game-row";
import { readPlayRows } from "./read-play-rows";
import { RowReader } from "./row-reader";
import { createRowSkip, selectDataRows } from "./select-data-rows";
import { surveyDates } from "./survey-dates";
import { guessMe, listPlayers, type Importer } from "./survey-players";

const MAX_STARS = 5;

function isPossiblyStarScale(items: SourceItem[]): boolean {
	const ratings = items.flatMap((item) => item.rating || []);
	return ratings.length > 1 && ratings.every((rating) => rating <= MAX_STARS);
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

/** Reads `table` as a collection or a play log. Mapping options that `choices` omits are guessed. */
export function readSheet(
	table: CsvTable,
	choices: MappingChoices,
	importer?: Importer,
): { batch: ImportBatch; sheet: SheetOutline } {
	const headerRow = choices.headerRow ?? guessHeaderRow(table);
	const columns = getColumns(table, headerRow);
	const { rows, skipped, remarks } = selectDataRows(table, headerRow);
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
		skipped.push(createRowSkip(row, "No game name"));
		return false;
	}

	let batch: ImportBatch = {};
	let playerNames: string[] = [];
	if (reader.has("name") && mapping.kind === "games") {
		const items = rows.filter(isNamed).map((row) => readGameRow(reader, row));
		if (reader.has("rating") && isPossiblyStarScale(items))
			remarks.push(
				'Ratings are read as out of 10, and none is above 5. If they are out of 5, import their column as "Rating of 5".',
			);
		batch = { items };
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
