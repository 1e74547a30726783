import { isWrittenDate, parseDate } from "../../csv/date-cells";
import {
	parseDecimal,
	parseLinkedId,
	parseWhole,
} from "../../csv/number-cells";
import { parsePrice } from "../../csv/price-cells";
import { parseDifficulty, parseFlag, parseRating } from "../../csv/word-cells";
import {
	GAME_FIELDS,
	PLAY_FIELDS,
	REPEATABLE_FIELDS,
	type Field,
	type Mapping,
} from "../mapping-schemas";
import { hasMostly, hasRepeats, type Column } from "./columns";
import { meaningsOf, startsWithGame, type Meaning } from "./headings";
import { parsePlayers } from "./parse-players";
import { isPersonField } from "./person-headings";
import { parsePriority } from "./read-copy-cells";
import { refinePlayColumns } from "./refine-play-columns";
import { clearSideTables } from "./side-tables";
import { parseRank } from "./verdicts";

type Fields = Mapping["columns"];

const NAME_START =
	/^([["'@]*|\d[.)] ?|(\d(st|nd|rd|th)|#\d)\W+|[🥇🥈🥉🏆👑*]+ ?)\p{L}/u;
const COUNT_START = /^(up to|ab|bis|de|from|solo)\b/i;

/** False for a player count, such as "2-4", "3 players" or "up to 6". */
function isName(value: string): boolean {
	if (NAME_START.test(value)) return !COUNT_START.test(value);
	// "52 Ana, 40 Ben"
	const players = parsePlayers(value);
	return players.length > 1 && players.every(({ score }) => score);
}

const MAX_COUNT = 999;

/** "2", "2.0" or "2x". A spreadsheet's day numbers are larger. */
function isCount(value: string): boolean {
	const count = parseWhole(value.replace(/\s*(x|times)$/i, ""));
	return count !== null && count <= MAX_COUNT;
}

const TIME_OF_DAY = /^[1-9]\d:\d\d|\d\s?[ap]m$/i;

/** "Players", "Time", "Note" and "Place" each mean two things, which their cells tell apart. */
const FITS: Partial<Record<Field, (value: string) => boolean>> = {
	players: (value) => !isName(value),
	player: isName,
	minutes: (value) => !TIME_OF_DAY.test(value),
	rating: (value) => parseRating(value, 10) !== null,
	difficulty: (value) => parseDifficulty(value) !== null,
	expansion: (value) => parseFlag(value) !== null || !value.includes(" "),
	date: (value) => /\d/.test(value) && !isCount(value),
	price: (value) => parsePrice(value) !== null,
	priority: (value) => parsePriority(value) !== null,
	added: (value) => parseDate(value) !== null,
	rank: (value) =>
		value.split(/[;,|/+]/).every((part) => parseRank(part) !== null),
	place: (value) => /\p{L}/u.test(value) && parseRank(value) === null,
	turnOrder: (value) => /^\d[\d\s,;]*$/.test(value),
	isNewPlayer: (value) => parseFlag(value) !== null,
	role: (value) => /\p{L}/u.test(value) && parseFlag(value) === null,
	playId: (value) => !isWrittenDate(value),
	cooperative: (value) => parseFlag(value) !== null,
};

const MAX_RANK_BELOW_STARS = 4;
const COLLECTION_ONLY: Field[] = [
	"status",
	"owned",
	"wishlist",
	"minPlayers",
	"maxPlayers",
	"year",
	"difficulty",
];

function meaningsFor(column: Column): Meaning[] {
	const { heading, values } = column;
	// An empty Score 2 still keeps Score 3 beside Player 3.
	if (values.length === 0)
		return meaningsOf(heading)
			.filter(
				({ field }) =>
					field === "name" ||
					(/\d/.test(heading) && REPEATABLE_FIELDS.has(field)),
			)
			.map(({ field }) => ({ field, doubt: field === "name" ? 9 : 0 }));
	// "Rank 1;...;Rank N" describes a list.
	const meanings = meaningsOf(heading.replace(/(?<=\d)[,;].*/, "")).filter(
		({ field }) => hasMostly(column, FITS[field] ?? Boolean),
	);
	if (
		meanings.length === 0 &&
		hasMostly(column, (value) => parseLinkedId(value) !== null)
	)
		return [{ field: "bggId", doubt: 1 }];
	return meanings.map((meaning) =>
		meaning.field === "minutes" && countsHours(values)
			? { ...meaning, field: "hours" }
			: meaning,
	);
}

function countsHours(values: string[]): boolean {
	const amounts = values.map((value) => parseDecimal(value) ?? Infinity);
	return (
		amounts.every((amount) => amount <= 12) && !amounts.every(Number.isInteger)
	);
}

function guessFieldsByHeading(
	columns: Column[],
	allowedFields: readonly Field[],
): Fields {
	const fields: Fields = columns.map(() => null);
	const maxFilledCount = Math.max(
		...columns.map((column) => column.filledCount),
	);
	const options = columns.flatMap((column, index) =>
		meaningsFor(column).map(({ field, doubt }) => ({
			index,
			field,
			// "Original name" may be filled for a few translated games only.
			doubt:
				field === "name" && doubt === 0 && column.filledCount < maxFilledCount
					? 8
					: doubt,
		})),
	);
	options.sort((a, b) => a.doubt - b.doubt);
	const roleDoubt = options.find(({ field }) => field === "role")?.doubt;
	for (const { index, field, doubt } of options) {
		// Colors stand in for roles, in every player's column.
		const isRepeatable =
			REPEATABLE_FIELDS.has(field) &&
			(doubt === 0 || (field === "role" && doubt === roleDoubt));
		if (
			(isRepeatable || !fields.includes(field)) &&
			allowedFields.includes(field)
		)
			fields[index] ??= field;
	}
	return fields;
}

export function guessColumns(columns: Column[], kind: Mapping["kind"]): Fields {
	if (kind === "games") return guessFieldsByHeading(columns, GAME_FIELDS);
	const logColumns = clearSideTables(columns);
	return refinePlayColumns(
		logColumns,
		guessFieldsByHeading(logColumns, PLAY_FIELDS),
	);
}

export function guessKind(columns: Column[]): Mapping["kind"] {
	const asPlays = guessColumns(columns, "plays");
	const asGames = guessColumns(columns, "games");
	const has = (field: Field) => asPlays.includes(field);
	const hasPersonColumns = asPlays.some(isPersonField);
	const namesPeople = has("winner") || has("player") || has("opponent");
	const hasResults =
		has("winner") || (namesPeople && (has("score") || has("rank")));
	if (namesPeople && has("date")) return "plays";

	const nameColumn = columns[asPlays.indexOf("name")];
	if (!nameColumn) {
		const isAllMapped = columns.every(
			({ values }, index) => asPlays[index] || values.length === 0,
		);
		const isLog =
			hasResults ||
			(has("player") && has("playId")) ||
			asPlays.filter((field) => field === "player").length > 1 ||
			(has("date") && (has("score") || has("playId"))) ||
			(hasPersonColumns && (has("date") || has("playId") || isAllMapped));
		return isLog ? "plays" : "games";
	}
	// "Max" is also a player's name.
	const collectionFields = asGames.filter(
		(field, index) => field !== "maxPlayers" || !asPlays[index],
	);
	if (COLLECTION_ONLY.some((field) => collectionFields.includes(field)))
		return hasPersonColumns && has("date") && hasRepeats(nameColumn)
			? "plays"
			: "games";
	// Undated columns of people are their ratings, unless games recur or the numbers are too small for stars.
	const people = columns.filter((_, index) =>
		isPersonField(asPlays[index] ?? null),
	);
	const holdsRanks = people.every(({ values }) =>
		values.every(
			(value) =>
				(parseRank(value) ?? Infinity) <=
				Math.min(people.length, MAX_RANK_BELOW_STARS),
		),
	);
	if (
		hasResults ||
		(hasPersonColumns && (holdsRanks || hasRepeats(nameColumn)))
	)
		return "plays";
	if (!has("date")) return "games";

	// "Name, Date" is more often a list of purchases; "Date, Name" and "Game, Date" a diary.
	return asPlays.indexOf("date") < asPlays.indexOf("name") ||
		startsWithGame(nameColumn.heading)
		? "plays"
		: "games";
}
