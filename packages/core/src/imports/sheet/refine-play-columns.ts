import { parseDate } from "../../csv/date-cells";
import { findReadySheet } from "../../score-sheets/find-ready-sheet";
import type { Field, Mapping } from "../mapping-schemas";
import { hasMostly, type Column, type GuessedColumn } from "./columns";
import { findPersonColumns } from "./find-person-columns";
import { canMean, startsWithGame } from "./headings";
import { isLikelyPersonName } from "./person-names";
import { parseVerdict } from "./verdicts";

const SEQUENCE_NUMBER = /^(game\s*)?#?\d{1,3}$/i;
const MAX_DISTINCT_SHARE = 0.75;

export function hasRepeats({ values }: Column): boolean {
	return (
		values.length > 0 &&
		new Set(values).size <= values.length * MAX_DISTINCT_SHARE
	);
}

function selectColumns(
	columns: GuessedColumn[],
	field: Field | null,
): GuessedColumn[] {
	return columns.filter(
		(column) => column.field === field && column.values.length > 0,
	);
}

function hasField(columns: GuessedColumn[], ...fields: Field[]): boolean {
	return columns.some(({ field }) => field && fields.includes(field));
}

/** "Game" holds 1, 2, 3 in a log of one game. "ID" and "Round" identify plays only if adjacent rows share a value. */
function refinePlayId(columns: GuessedColumn[]): void {
	for (const column of selectColumns(columns, "playId")) {
		const isGeneric = /^(id|index|no\.?|#|round)$/i.test(column.heading);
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

function findUnlabelledDate(columns: GuessedColumn[]): void {
	if (hasField(columns, "date")) return;
	const column = selectColumns(columns, null).find(
		(one) =>
			!canMean(one.heading, "added") &&
			hasMostly(
				one,
				(value) => /\d\D+\d.*\d/.test(value) && parseDate(value) !== null,
			),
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
		const isNumeric = hasMostly(column, (value) =>
			/^-?\d[^\p{L}]*$/u.test(value),
		);
		const isFlag = column.values.every((value) =>
			/^(0|1|0[.,]5)([.,]0)?$/.test(value),
		);
		if (isNumeric && !isFlag && /result|outcome|ergebnis/i.test(column.heading))
			column.field = hasField(columns, "score") ? "rank" : "score";
	}
}

/** Without a second place, "First" is the player who started. */
function dropStartPlayer(columns: GuessedColumn[]): void {
	if (columns.some(({ heading }) => /2nd|second|runner/i.test(heading))) return;
	for (const column of selectColumns(columns, "winner"))
		if (/^first$/i.test(column.heading)) column.field = null;
}

/** Players under "Team 1" and "Team 2", "White" and "Black", a numeric "Player", or the "Name" of a log of one game. */
function findUnlabelledPlayers(columns: GuessedColumn[]): void {
	if (
		hasField(columns, "player", "opponent") ||
		!hasField(columns, "score", "rank", "winner")
	)
		return;
	const sides = columns
		.filter(
			({ field, heading }) =>
				field === "team" || /^(white|black|home|away)$/i.test(heading),
		)
		.filter((column) => hasMostly(column, (value) => /^\p{L}{2}/u.test(value)));
	const hasPlayRuns = [
		...selectColumns(columns, "playId"),
		...selectColumns(columns, "date"),
	].some(hasRepeats);
	const namesWinners = selectColumns(columns, "winner").some(
		(column) => !hasMostly(column, (value) => parseVerdict(value) !== null),
	);
	const people = selectColumns(columns, "name").filter(
		(column) =>
			!startsWithGame(column.heading) &&
			!namesWinners &&
			hasRepeats(column) &&
			hasMostly(column, isLikelyPersonName) &&
			!column.values.some((name) => findReadySheet({ name })),
	);
	const numbered = selectColumns(columns, "players").filter(({ heading }) =>
		/^player$/i.test(heading),
	);
	const players =
		sides.length > 1
			? sides
			: hasPlayRuns
				? [...people, ...numbered].slice(0, 1)
				: [];
	for (const column of players) column.field = "player";
}

/** Beside "Opponent", a bare "Score" is the importer's. */
function findOwnScore(columns: GuessedColumn[]): void {
	if (!hasField(columns, "opponent") || hasField(columns, "player", "myScore"))
		return;
	const column = selectColumns(columns, "score").find(
		(one) =>
			!/opp|their|\d/i.test(one.heading) &&
			hasMostly(one, (value) => /^-?\d+$/.test(value)),
	);
	if (column) column.field = "myScore";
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
		const unnumbered = details.filter(({ heading }) => !/\d/.test(heading));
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
	refineNumericResults,
	dropStartPlayer,
	findUnlabelledPlayers,
	findOwnScore,
	findPersonColumns,
	dropSurplusDetails,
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
