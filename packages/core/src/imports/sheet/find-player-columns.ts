import { parseScoreCell } from "../../csv/score-cells";
import { guestKey } from "../../guests/guest-index";
import { foldName } from "../../names";
import {
	hasField,
	hasMostly,
	hasRepeats,
	isKnownGame,
	selectColumns,
	type Column,
	type GuessedColumn,
} from "./columns";
import { startsWithGivenName } from "./given-names";
import { canMean, mentionsScore, startsWithGame } from "./headings";
import { findNamePosition } from "./layouts/names-with-roles";
import {
	getFirstWord,
	getSlotLabels,
	SIDE_HEADING,
} from "./layouts/player-slots";
import { hasDifferentResults } from "./match-winners";
import { parsePlayers, SIDE_SEPARATOR } from "./parse-players";
import { parsePersonHeading } from "./person-headings";
import { isLikelyPersonName } from "./person-names";
import { parseVerdict } from "./verdicts";

const MIN_AGREEING_SHARE = 0.8;
/** Bounds the search, which compares every pair of columns. */
const MAX_PLAYER_COLUMNS = 30;

function isNearlyAlways(checks: boolean[]): boolean {
	return checks.filter(Boolean).length >= checks.length * MIN_AGREEING_SHARE;
}

function listNameKeys(cells: (string | undefined)[]): string[] {
	return cells.flatMap((cell = "") =>
		parsePlayers(cell).map(({ name }) => guestKey(name)),
	);
}

function listRowKeys(columns: Column[], row: number): string[] {
	return listNameKeys(columns.map(({ cells }) => cells[row]));
}

function holdsNames(column: Column): boolean {
	return hasMostly(
		column,
		(value) =>
			!parseVerdict(value) &&
			parsePlayers(value).every(({ name }) => isLikelyPersonName(name)),
	);
}

/** "Ana's faction" names its player in the heading, however much the cells look like names. */
function holdsOwnRoles(column: Column): boolean {
	const { name, field } = parsePersonHeading(column.heading);
	return (
		field === "playerRole" &&
		isLikelyPersonName(name) &&
		!hasMostly(column, startsWithGivenName)
	);
}

function holdsNumbers(column: Column): boolean {
	return hasMostly(column, (value) => parseScoreCell(value) !== null);
}

function sharesNames(column: Column, others: Column[]): boolean {
	const keys = new Set(listNameKeys(column.values));
	return others.some(
		(other) =>
			other !== column &&
			listNameKeys([...new Set(other.values)]).some((key) => keys.has(key)),
	);
}

/** A person is in a play once, so a column that repeats a name of its row, such as "Dealer", lists no player. */
function dropRepeatingColumns(columns: GuessedColumn[]): GuessedColumn[] {
	const distinctColumns: GuessedColumn[] = [];
	for (const column of columns) {
		const checks = column.cells.flatMap((cell, row) =>
			listNameKeys([cell]).map(
				(key) => !listRowKeys(distinctColumns, row).includes(key),
			),
		);
		if (isNearlyAlways(checks)) distinctColumns.push(column);
	}
	return distinctColumns;
}

/** "Team 1" and "Team 2", "White" and "Black", or one "Team" column that lists people. */
function findSides(columns: GuessedColumn[]): GuessedColumn[] {
	const sides = columns.filter(
		(column) =>
			(column.field === "team" || SIDE_HEADING.test(column.heading)) &&
			hasMostly(column, (value) => /^\p{L}{2}/u.test(value)),
	);
	const listsPeople =
		sides.length > 1 ||
		sides.some((side) => hasMostly(side, startsWithGivenName));
	const hasResults =
		hasField(columns, "score", "rank", "winner") ||
		columns.some(({ heading }) => mentionsScore(heading));
	return listsPeople && hasResults ? sides : [];
}

/** Role columns that also name the players, as in "Ana's Goblins". */
function findNamedRoles(columns: GuessedColumn[]): GuessedColumn[] {
	const roles = selectColumns(columns, "role");
	const position = findNamePosition(
		roles.flatMap(({ values }) => values),
		selectColumns(columns, "winner").flatMap(({ values }) => values),
	);
	return position === "first" || position === "second" ? roles : [];
}

/** Results that list everyone, as in "Ana 52, Ben 40" or "Ana > Ben". */
function findScoreLists(columns: GuessedColumn[]): GuessedColumn[] {
	return selectColumns(columns, "winner", "score").filter((column) =>
		hasMostly(column, (cell) => hasDifferentResults(parsePlayers(cell))),
	);
}

/** A column such as "Match" that holds "Ana vs Ben". */
function findPairings(columns: GuessedColumn[]): GuessedColumn[] {
	return selectColumns(columns, "playId", null)
		.filter(
			(column) =>
				hasMostly(column, (value) => SIDE_SEPARATOR.test(value)) &&
				hasMostly(column, startsWithGivenName),
		)
		.slice(0, 1);
}

/** Columns under any headings among which the same people rotate, if the winners, scores or headings agree. */
function findRotatingNames(columns: GuessedColumn[]): GuessedColumn[] {
	const candidates = selectColumns(columns, null)
		.filter((column) => holdsNames(column) && !holdsOwnRoles(column))
		.slice(0, MAX_PLAYER_COLUMNS);
	const winners = selectColumns(columns, "winner");
	const players = dropRepeatingColumns(
		candidates.filter(
			(column) =>
				hasMostly(column, startsWithGivenName) ||
				sharesNames(column, [...candidates, ...winners]),
		),
	);
	if (players.length < 2) return [];
	const hasGivenNames = players.some((column) =>
		hasMostly(column, startsWithGivenName),
	);
	if (columns.every(({ heading }) => !heading)) {
		const hasOtherText = selectColumns(columns, null).some(
			(column) => !players.includes(column) && !holdsNumbers(column),
		);
		return hasGivenNames || !hasOtherText ? players : [];
	}

	const winnerChecks = winners.flatMap(({ cells }) =>
		cells.flatMap((cell, row) =>
			!cell || parseVerdict(cell)
				? []
				: listRowKeys(players, row).includes(listNameKeys([cell])[0] ?? "") ||
					players.some(({ heading }) =>
						foldName(heading).includes(foldName(cell)),
					),
		),
	);
	if (winnerChecks.length > 0)
		return isNearlyAlways(winnerChecks) ? players : [];
	const isStructured =
		selectColumns(columns, "score").length > 1 ||
		players.every(({ heading }) => getSlotLabels(heading).length > 0);
	return isStructured &&
		players.some(({ values }) => values.some(startsWithGivenName))
		? players
		: [];
}

/** True if the rows, split where the play changes or a name of `column` repeats, form groups that each include their winner. */
function formsPlays(column: Column, columns: GuessedColumn[]): boolean {
	const keyColumns = selectColumns(columns, "date", "name", "playId");
	const winners = selectColumns(columns, "winner").filter(holdsNames);
	const differs = (parts: Column[], row: number): boolean =>
		parts.some(({ cells }) => cells[row] && cells[row] !== cells[row - 1]);
	const groups: number[][] = [];
	column.cells.forEach((cell, row) => {
		const group = groups.at(-1);
		const isRepeated = group?.some((other) => column.cells[other] === cell);
		if (!group || isRepeated || differs(keyColumns, row)) groups.push([row]);
		else group.push(row);
	});
	return isNearlyAlways(
		groups.map((rows) => {
			const keys = rows.flatMap((row) => listRowKeys([column], row));
			const [firstRow = 0, ...otherRows] = rows;
			return (
				otherRows.length > 0 &&
				!otherRows.some((row) => differs(winners, row)) &&
				listRowKeys(winners, firstRow).every((key) => keys.includes(key))
			);
		}),
	);
}

/** The people of a log with a row per player: under "Name", a numeric "Player", or an unknown heading. */
function findRowPlayers(columns: GuessedColumn[]): GuessedColumn[] {
	if (!selectColumns(columns, "playId", "date").some(hasRepeats)) return [];
	const winners = selectColumns(columns, "winner").filter(holdsNames);
	const headingKeys = new Set(columns.map(({ heading }) => guestKey(heading)));
	const hasResults = hasField(columns, "score", "rank", "winner");
	function holdsPlayers(column: GuessedColumn): boolean {
		const { field, heading, values } = column;
		if (field === "players") return hasResults && /^player$/i.test(heading);
		if (!holdsNames(column) || values.some(isKnownGame)) return false;
		if (field === "name")
			return (
				hasResults &&
				!startsWithGame(heading) &&
				winners.length === 0 &&
				hasRepeats(column)
			);
		return (
			(hasMostly(column, startsWithGivenName) ||
				sharesNames(column, winners)) &&
			!values.some((value) => headingKeys.has(guestKey(value))) &&
			isNearlyAlways(column.cells.map(Boolean)) &&
			formsPlays(column, columns)
		);
	}
	return selectColumns(columns, "name", "players", null)
		.filter(holdsPlayers)
		.slice(0, 1);
}

const FINDERS = [
	findSides,
	findNamedRoles,
	findScoreLists,
	findPairings,
	findRotatingNames,
	findRowPlayers,
];

/** Assigns `player` to the columns that list players although their headings do not say so. */
export function findPlayerColumns(columns: GuessedColumn[]): void {
	for (const findColumns of FINDERS)
		if (!hasField(columns, "player", "opponent"))
			for (const column of findColumns(columns)) column.field = "player";
	// A "Players" heading can be merged over several columns, and the last of several numbered ones may have too few names to show what it holds.
	const getStem = ({ heading }: Column): string => heading.replace(/\d+/, "#");
	columns.forEach((column, index) => {
		const previous = columns[index - 1];
		const isContinuation =
			previous?.field === "player" &&
			(!column.heading || getStem(column) === getStem(previous)) &&
			!column.field &&
			holdsNames(column) &&
			column.values.length > 0;
		const players = [...selectColumns(columns, "player"), column];
		if (
			isContinuation &&
			players.length <= MAX_PLAYER_COLUMNS &&
			dropRepeatingColumns(players).includes(column)
		)
			column.field = "player";
	});
}

/** Assigns `score` to the numbers beside each player, under "Red score" beside "Red 1", or under "Player 1" and "Player 2" in a log without names. */
export function findUnlabelledScores(columns: GuessedColumn[]): void {
	if (hasField(columns, "score", "rank")) return;
	const players = selectColumns(columns, "player");
	const numbers = selectColumns(columns, null).filter(holdsNumbers);
	const sides = new Set(players.map(({ heading }) => getFirstWord(heading)));
	const sideScores = numbers.filter(
		({ heading }) => mentionsScore(heading) && sides.has(getFirstWord(heading)),
	);
	const playerScores = numbers.filter((column) => {
		const { heading } = column;
		return players.length === 0
			? canMean(heading, "player") && getSlotLabels(heading).length > 0
			: columns[columns.indexOf(column) - 1]?.field === "player" &&
					(!heading || mentionsScore(heading));
	});
	const scores =
		playerScores.length >= players.length ? playerScores : sideScores;
	if (scores.length > 1) for (const column of scores) column.field = "score";
}
