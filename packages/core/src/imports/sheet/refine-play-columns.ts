import { isWrittenDate } from "../../csv/date-cells";
import type { Mapping } from "../mapping-schemas";
import {
	hasField,
	hasMostly,
	hasRepeats,
	isKnownGame,
	selectColumns,
	type Column,
	type GuessedColumn,
} from "./columns";
import { findCategoryColumns } from "./find-category-columns";
import { findExtraPeople } from "./find-extra-people";
import { findPersonColumns } from "./find-person-columns";
import { findPlayerColumns, findUnlabelledScores } from "./find-player-columns";
import { canMean } from "./headings";
import { ORDINAL } from "./layouts/assign-values";
import { SIDE_RESULT } from "./layouts/first-side-result";
import { getSlotLabels } from "./layouts/player-slots";

const SEQUENCE_NUMBER = /^(game\s*)?#?\d{1,3}$/i;
const MIN_TITLE_COUNT = 10;

/** "Game" holds 1, 2, 3 in a log of one game. "ID" and "Round" identify plays only if adjacent rows share a value. */
function refinePlayId(columns: GuessedColumn[]): void {
	for (const column of selectColumns(columns, "playId")) {
		const isGeneric = /^(id|index|no\.?|number|#|round)$/i.test(column.heading);
		const hasRuns = column.values.some(
			(value, index) => value === column.values[index + 1],
		);
		if (isGeneric && !hasRuns) column.field = null;
	}
	for (const column of selectColumns(columns, "name"))
		if (
			new Set(column.values).size > 1 &&
			column.values.every(
				(value) => SEQUENCE_NUMBER.test(value) || /total|average/i.test(value),
			)
		)
			column.field = hasField(columns, "playId") ? null : "playId";
}

/** In a tournament with a row per player, the round and the table identify a play together. */
function findTableNumbers(columns: GuessedColumn[]): void {
	const parts = selectColumns(columns, null).filter(({ heading }) =>
		/^(round|runde|table|tisch|pod)( ?(no\.?|#|number))?$/i.test(heading),
	);
	const hasTables = parts.some(({ heading }) => !/^r/i.test(heading));
	if (hasTables && selectColumns(columns, "player").length === 1)
		for (const column of parts) column.field = "playId";
}

/** Numbered, dated rows whose names never repeat and include no known game are sessions with titles. */
function findSessionTitles(columns: GuessedColumn[]): void {
	if (
		!hasField(columns, "playId") ||
		!hasField(columns, "date") ||
		hasField(columns, "player", "winner", "playerScore", "bggId")
	)
		return;
	for (const column of selectColumns(columns, "name"))
		if (
			column.values.length >= MIN_TITLE_COUNT &&
			!hasRepeats(column) &&
			!column.values.some(isKnownGame)
		)
			column.field = "note";
}

function findUnlabelledGames(columns: GuessedColumn[]): void {
	if (hasField(columns, "name")) return;
	const column = selectColumns(columns, null).find((one) =>
		hasMostly(one, isKnownGame),
	);
	if (column) column.field = "name";
}

function findUnlabelledDate(columns: GuessedColumn[]): void {
	if (hasField(columns, "date")) return;
	const column = selectColumns(columns, null).find(
		(one) => !canMean(one.heading, "added") && hasMostly(one, isWrittenDate),
	);
	if (
		column &&
		(hasField(columns, "winner", "player") || !hasField(columns, "name"))
	)
		column.field = "date";
}

/** "Result" can hold points, ranks or "52-40". */
function refineNumericResults(columns: GuessedColumn[]): void {
	for (const column of selectColumns(columns, "winner")) {
		if (!/result|outcome|ergebnis/i.test(column.heading)) continue;
		const isNumeric = hasMostly(column, (value) =>
			/^-?\d[^\p{L}]*$/u.test(value),
		);
		const isFlag = column.values.every((value) => SIDE_RESULT.test(value));
		if (isNumeric && !isFlag)
			column.field = hasField(columns, "score") ? "rank" : "score";
		if (column.values.every((value) => ORDINAL.test(value)))
			column.field = "rank";
	}
}

/** Without a second place, "First" is the player who started. */
function dropStartPlayer(columns: GuessedColumn[]): void {
	if (columns.some(({ heading }) => /2nd|second|runner/i.test(heading))) return;
	for (const column of selectColumns(columns, "winner"))
		if (/^first$/i.test(column.heading)) column.field = null;
}

/** A 0 can be the first seat or an unknown one, so the other numbers could be off by one. */
function dropZeroBasedTurnOrder(columns: GuessedColumn[]): void {
	const orders = selectColumns(columns, "turnOrder");
	if (orders.some(({ values }) => values.includes("0")))
		for (const column of orders) column.field = null;
}

/** Beside "Opponent", a bare "Score" or "Faction" is the importer's. */
function findOwnColumns(columns: GuessedColumn[]): void {
	if (!hasField(columns, "opponent") || hasField(columns, "player")) return;
	const isOwn = ({ heading }: Column): boolean =>
		!/opp|their|\d/i.test(heading);
	const score = selectColumns(columns, "score").find(
		(one) => isOwn(one) && hasMostly(one, (value) => /^-?\d+$/.test(value)),
	);
	if (score && !hasField(columns, "myScore")) score.field = "myScore";
	const role = selectColumns(columns, "role").find(isOwn);
	if (role && !hasField(columns, "myRole")) role.field = "myRole";
}

/** One column of players has one score, rank and role: the total, or else the first unnumbered column. */
function dropSurplusDetails(columns: GuessedColumn[]): void {
	const nameColumns = columns.filter(
		({ field }) => field === "player" || field === "opponent",
	);
	if (
		nameColumns.length > 1 ||
		nameColumns.some(({ heading }) => /los|2nd|second|runner/i.test(heading))
	)
		return;
	for (const field of ["score", "rank", "role"] as const) {
		const details = selectColumns(columns, field);
		const unnumbered = details.filter(
			({ heading }) => getSlotLabels(heading).length === 0,
		);
		const kept =
			unnumbered.find(({ heading }) => /total|fin/i.test(heading)) ??
			unnumbered.find(({ heading }) => !/^pos/i.test(heading));
		for (const column of details)
			if (kept && column !== kept) column.field = null;
	}
}

const REFINEMENTS = [
	refinePlayId,
	findUnlabelledDate,
	findUnlabelledGames,
	refineNumericResults,
	dropStartPlayer,
	dropZeroBasedTurnOrder,
	findPlayerColumns,
	findUnlabelledScores,
	findTableNumbers,
	findOwnColumns,
	findPersonColumns,
	findExtraPeople,
	dropSurplusDetails,
	findCategoryColumns,
	findSessionTitles,
];

/** Corrects `fields`, which were guessed from one heading at a time, with the evidence of the other columns. */
export function refinePlayColumns(
	columns: Column[],
	fields: Mapping["columns"],
): Mapping["columns"] {
	const guesses = columns.map((column, index) => ({
		...column,
		field: fields[index] ?? null,
	}));
	for (const refine of REFINEMENTS) refine(guesses);
	return guesses.map(({ field }) => field);
}
