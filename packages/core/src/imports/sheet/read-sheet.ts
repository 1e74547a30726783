import { type CsvRow, type CsvTable } from "../../csv/read-table";
import { filterLazily } from "../../iterables";
import type { ImportBatch, Skip, SourceItem } from "../batch";
import {
	GAME_FIELDS,
	PLAY_FIELDS,
	type Field,
	type Mapping,
	type MappingChoices,
} from "../mapping-schemas";
import type { SheetOutline } from "../preview-schemas";
import { getColumns, guessHeaderRow, type Column } from "./columns";
import { groupPlayRows, type PlayRows } from "./group-play-rows";
import { guessColumns, guessKind } from "./guess-columns";
import { outlineSheet } from "./outline-sheet";
import { readGameRow } from "./read-game-row";
import { readPlayRows } from "./read-play-rows";
import { RowReader } from "./row-reader";
import { createRowSkip, selectDataRows } from "./select-data-rows";
import { surveyDates } from "./survey-dates";
import { guessMe, listPlayers, type Importer } from "./survey-players";

const MAX_STARS = 5;
const NO_NAME = "No game name";
const STAR_SCALE_REMARK =
	'Ratings are read as out of 10, and none is above 5. If they are out of 5, import their column as "Rating of 5".';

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

function hasName(reader: RowReader, row: CsvRow): boolean {
	return reader.text(row, "name") !== "";
}

function readCollection(
	reader: RowReader,
	rows: Iterable<CsvRow>,
): ImportBatch {
	const items: SourceItem[] = [];
	const skipped: Skip[] = [];
	for (const row of rows) {
		if (hasName(reader, row)) items.push(readGameRow(reader, row));
		else skipped.push(createRowSkip(row, NO_NAME));
	}
	const isStarScale = reader.has("rating") && isPossiblyStarScale(items);
	return { items, skipped, remarks: isStarScale ? [STAR_SCALE_REMARK] : [] };
}

function* readPlayLog(
	reader: RowReader,
	groups: Iterable<PlayRows>,
): Generator<ImportBatch> {
	for (const group of groups) {
		const [{ row }] = group;
		yield hasName(reader, row)
			? readPlayRows(reader, group)
			: { skipped: [createRowSkip(row, NO_NAME)] };
	}
}

/** Reads `table` as a collection or a play log. Mapping options that `choices` omits are guessed. */
export function readSheet(
	table: CsvTable,
	choices: MappingChoices,
	importer?: Importer,
): { batches: Iterable<ImportBatch>; sheet: SheetOutline } {
	const headerRow = choices.headerRow ?? guessHeaderRow(table);
	const columns = getColumns(table, headerRow);
	const { rows, rowCount, skipped, remarks } = selectDataRows(table, headerRow);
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
	const [firstNamedRow] = filterLazily(rows, (row) => hasName(reader, row));
	const isEmpty = !firstNamedRow;

	let groups: Iterable<PlayRows> = [];
	let playerNames: string[] = [];
	if (!isEmpty && mapping.kind === "plays") {
		groups = groupPlayRows(reader, rows, rowCount);
		playerNames = listPlayers(
			reader,
			filterLazily(groups, ([{ row }]) => hasName(reader, row)),
		);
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
	}

	function* readBatches(): Generator<ImportBatch> {
		if (mapping.kind === "games") yield readCollection(reader, rows);
		else yield* readPlayLog(reader, groups);
		// The reader knows its unreadable cells only after the last row.
		yield { skipped, remarks: [...remarks, ...reader.remarks()] };
	}

	return {
		batches: isEmpty ? [] : readBatches(),
		sheet: outlineSheet(
			table,
			columns,
			{ mapping, ambiguousDate, playerNames },
			isEmpty,
		),
	};
}
