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
import type { ImportProblem, SheetOutline } from "../preview-schemas";
import { getColumns, guessHeaderRow, type Column } from "./columns";
import { findTotalsProblem } from "./find-layout-problem";
import { guessColumns, guessKind } from "./guess-columns";
import { normalizeTable } from "./normalize-table";
import { outlineSheet } from "./outline-sheet";
import { readGameRow } from "./read-game-row";
import {
	readPlayLog,
	type SheetContents,
	type SheetOptions,
} from "./read-play-log";
import { RowReader } from "./row-reader";
import { createRowSkip, NO_NAME, selectDataRows } from "./select-data-rows";
import { isNewestFirst, listDateTexts, surveyDates } from "./survey-dates";

const MAX_STARS = 5;
const STAR_SCALE_REMARK =
	'Ratings are read as out of 10, and none is above 5. If they are out of 5, import their column as "Rating of 5".';
const WIN_TOTALS_REMARK =
	"This file has totals of wins, which don't say who won which play. Its games go on your shelf, and no plays are added.";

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
	const kind =
		choices.kind ?? (choices.gameId ? "plays" : implied) ?? guessKind(columns);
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
	choices: MappingChoices,
): SheetContents {
	const problem = findTotalsProblem(reader, choices);
	const hasWinTotals = reader.columns.some(({ heading }) =>
		/\bwins\b/i.test(heading),
	);
	function* readBatches(): Generator<ImportBatch> {
		const items: SourceItem[] = [];
		const skipped: Skip[] = [];
		for (const row of rows) {
			if (hasName(reader, row)) items.push(readGameRow(reader, row));
			else skipped.push(createRowSkip(row, NO_NAME));
		}
		const isStarScale = reader.has("rating") && isPossiblyStarScale(items);
		const remarks = isStarScale ? [STAR_SCALE_REMARK] : [];
		if (hasWinTotals && !problem) remarks.push(WIN_TOTALS_REMARK);
		yield { items, skipped, remarks };
	}
	return {
		batches: readBatches(),
		playerNames: [],
		uncertainWinners: [],
		gamesWithoutRule: [],
		readings: [],
		problem,
	};
}

function findGameProblem(
	reader: RowReader,
	rows: Iterable<CsvRow>,
): ImportProblem | null {
	const { kind, gameId } = reader.mapping;
	if (!reader.has("name") && kind === "games")
		return {
			code: "no_name_column",
			message:
				'This file has no name column. Choose the column that holds the games\' names, or head it "Name".',
		};
	const [firstRow] = filterLazily(
		rows,
		(row) => !reader.has("name") || hasName(reader, row),
	);
	if (!firstRow)
		return { code: "no_rows", message: "No row of this file names a game." };
	if (reader.has("name") || gameId) return null;
	return {
		code: "no_game",
		message:
			"Which game are these plays of? This file has no name column, so choose the game, or the column that names the games.",
	};
}

/** Reads `sourceTable` as a collection or a play log. Mapping options that `choices` omits are guessed. */
export function readSheet(
	sourceTable: CsvTable,
	choices: MappingChoices,
	options: SheetOptions = {},
): Pick<SheetContents, "batches" | "readings"> & {
	sheet: SheetOutline;
	isNewestFirst: boolean;
} {
	const table = normalizeTable(sourceTable);
	const headerRow = choices.headerRow ?? guessHeaderRow(table);
	const columns = getColumns(table, headerRow);
	const { rows, skipped, remarks } = selectDataRows(table, headerRow, columns);
	const fields = chooseFields(columns, choices);
	const { ambiguousDate, order } = surveyDates(
		listDateTexts(rows, fields.columns),
	);
	const mapping: Mapping = {
		...fields,
		headerRow,
		dateOrder: choices.dateOrder ?? order,
		me: choices.me ?? null,
		isMeInEveryPlay: null,
		fillsBlanks: null,
		confirmedWinners: choices.confirmedWinners ?? null,
		status: choices.status ?? "owned",
		gameId: choices.gameId ?? null,
		worksheet: choices.worksheet ?? null,
		numbers: choices.numbers ?? null,
		lowestWins: choices.lowestWins ?? [],
		merges: choices.merges ?? [],
	};

	const reader = new RowReader(mapping, columns);
	const { batches, readings, problem, ...findings } =
		mapping.kind === "games"
			? readCollection(reader, rows, choices)
			: readPlayLog(reader, rows, choices, options);
	const gameProblem = findGameProblem(reader, rows);
	const dateProblem: ImportProblem | null =
		ambiguousDate && !mapping.dateOrder
			? {
					code: "ambiguous_dates",
					message: `The date "${ambiguousDate.text}" can be read two ways. Choose whether the day or the month comes first.`,
				}
			: null;

	function* readBatches(): Generator<ImportBatch> {
		yield* batches;
		// The reader knows its unreadable cells only after the last row.
		yield { skipped, remarks: [...remarks, ...reader.remarks()] };
	}

	return {
		batches: gameProblem && gameProblem.code !== "no_game" ? [] : readBatches(),
		readings,
		isNewestFirst: isNewestFirst(rows, mapping),
		sheet: outlineSheet(table, columns, {
			...findings,
			mapping,
			ambiguousDate,
			// No other answer helps while the layout is unreadable.
			problem:
				problem?.code === "ambiguous_plays"
					? problem
					: (gameProblem ?? dateProblem ?? problem),
		}),
	};
}
