import { parseDate } from "../../csv/date-cells";
import { parseDecimal, parseLinkedId } from "../../csv/number-cells";
import { parseDifficulty, parseFlag, parseRating } from "../../csv/word-cells";
import { nameKey } from "../../names";
import { parseScore } from "../../plays/parse-score";
import {
	GAME_FIELDS,
	PLAY_FIELDS,
	REPEATABLE_FIELDS,
	type Field,
	type Mapping,
} from "../mapping-schemas";
import type { Column } from "./columns";
import { meaningsOf, startsWithGame, type Meaning } from "./headings";
import { parseVerdict } from "./verdicts";

type Fields = Mapping["columns"];

const isName = (value: string) =>
	/^\p{L}/u.test(value) && !/^(up to|ab|bis|de|from|solo)\b/i.test(value);

const TIME_OF_DAY = /^[1-9]\d:\d\d|\d\s?[ap]m$/i;

/** "Players", "Time", "Note" and "Place" each mean two things, which their cells tell apart. */
const FITS: Partial<Record<Field, (value: string) => boolean>> = {
	players: (value) => !isName(value),
	player: isName,
	minutes: (value) => !TIME_OF_DAY.test(value),
	rating: (value) => parseRating(value, 10) !== null,
	difficulty: (value) => parseDifficulty(value) !== null,
	expansion: (value) => parseFlag(value) !== null || !value.includes(" "),
	date: (value) => /\d/.test(value),
	added: (value) => parseDate(value) !== null,
	rank: (value) => /^\d+\S{0,3}$/.test(value),
};

const NOT_A_PERSON =
	/^(id|no|nr|index|month|week|age|plays|price|cost|rounds?|turns?|level|\d*)$|rank|count|rating/;
const COLLECTION_ONLY: Field[] = [
	"status",
	"owned",
	"wishlist",
	"minPlayers",
	"maxPlayers",
	"year",
	"difficulty",
];

function mostly({ values }: Column, fits: (value: string) => boolean): boolean {
	return values.filter(fits).length >= values.length / 2;
}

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
	const meanings = meaningsOf(heading).filter(({ field }) =>
		mostly(column, FITS[field] ?? Boolean),
	);
	if (
		meanings.length === 0 &&
		mostly(column, (value) => parseLinkedId(value) !== null)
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
	for (const { index, field, doubt } of options.sort(
		(a, b) => a.doubt - b.doubt,
	)) {
		const isFree =
			!fields.includes(field) || (doubt === 0 && REPEATABLE_FIELDS.has(field));
		if (isFree && allowedFields.includes(field)) fields[index] ??= field;
	}
	return fields;
}

function isHeadedByPlayer(column: Column): boolean {
	const { heading, values } = column;
	return (
		values.length > 0 &&
		meaningsOf(heading).length === 0 &&
		isName(heading) &&
		!NOT_A_PERSON.test(nameKey(heading)) &&
		mostly(
			column,
			(value) =>
				parseScore(value).kind === "score" || parseVerdict(value) !== null,
		)
	);
}

export function guessColumns(columns: Column[], kind: Mapping["kind"]): Fields {
	if (kind === "games") return guessFieldsByHeading(columns, GAME_FIELDS);
	const fields = guessFieldsByHeading(columns, PLAY_FIELDS);
	const personal = new Set(columns.filter(isHeadedByPlayer));
	if (
		fields.includes("player") ||
		fields.includes("opponent") ||
		personal.size < 2
	)
		return fields;
	return columns.map((column, index) =>
		personal.has(column) ? "playerScore" : (fields[index] ?? null),
	);
}

export function guessKind(columns: Column[]): Mapping["kind"] {
	const asPlays = guessColumns(columns, "plays");
	const asGames = guessColumns(columns, "games");
	const has = (field: Field) => asPlays.includes(field);
	const namesPeople = has("winner") || has("player") || has("opponent");
	if (namesPeople && has("date")) return "plays";
	if (COLLECTION_ONLY.some((field) => asGames.includes(field))) return "games";
	if (has("winner") || (namesPeople && has("score"))) return "plays";
	if (!has("date")) return "games";

	// "Name, Date" is more often a list of purchases; "Date, Name" and "Game, Date" a diary.
	const name = asPlays.indexOf("name");
	return asPlays.indexOf("date") < name ||
		startsWithGame(columns[name]?.heading ?? "")
		? "plays"
		: "games";
}
