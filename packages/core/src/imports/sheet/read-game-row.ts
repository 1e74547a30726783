import { parseDate } from "../../csv/date-cells";
import { parseRange, parseWhole } from "../../csv/number-cells";
import type { CsvRow } from "../../csv/read-table";
import {
	parseDifficulty,
	parseFlag,
	parseRating,
	parseStatus,
	saysExpansion,
} from "../../csv/word-cells";
import { parseDesigners, parsePlayerCounts } from "../../games/fact-lists";
import type { SourceGame, SourceItem } from "../batch";
import {
	describeCopyCells,
	hasCopyStatus,
	parsePriority,
	readCopies,
} from "./read-copy-cells";
import type { RowReader } from "./row-reader";

function parseYear(cell: string): number | null {
	return parseWhole(cell) ?? parseWhole(/\b(1[89]|20)\d\d\b/.exec(cell)?.[0]);
}

type PlayerRange = ReturnType<typeof parseRange>;

/** Spreadsheets convert a typed "2-4" into a date, such as "4-Feb" or "2/4/2024". Its month and day are the bounds. */
function parseRangeFromDate(cell: string): PlayerRange | null {
	const hasYear = /\d{4}/.test(cell);
	const date = parseDate(hasYear ? cell : `${cell} 2000`);
	if (!date) return null;
	const bounds = date.dayFirst.split("-").slice(1).map(Number);
	return { min: Math.min(...bounds), max: Math.max(...bounds) };
}

function parsePlayerRange(cell: string): PlayerRange | null {
	if (!/\d/.test(cell)) return null;
	return parseRangeFromDate(cell) ?? parseRange(cell);
}

function parseCountsCell(cell: string): number[] | null {
	const range = /\p{L}|\d{4}/u.test(cell) ? parseRangeFromDate(cell) : null;
	return parsePlayerCounts(range ? `${range.min}-${range.max}` : cell);
}

/** Marks an expansion in a file with no column for it. "Catan + expansion" and "Catan (with expansion)" are base games. */
const EXPANSION_WORD =
	/^[^+(]+(:| [–-]) [^+(]*\b(expansion|promo|erweiterung)\b/i;

function parseOwned(cell: string): ReturnType<typeof parseStatus> {
	const flag = parseFlag(cell);
	return flag === null ? parseStatus(cell) : flag ? "owned" : "neither";
}

function readStatus(reader: RowReader, row: CsvRow): SourceItem["status"] {
	const said = [
		reader.value(row, "owned", parseOwned),
		reader.value(row, "status", parseStatus),
	];
	if (said.includes("owned")) return "owned";
	const isWished = (cell: string) =>
		parseFlag(cell) ?? parseStatus(cell) === "wishlist";
	if (said.includes("wishlist") || reader.all(row, "wishlist").some(isWished))
		return "wishlist";
	if (hasCopyStatus(reader, row, "preordered")) return "wishlist";
	if (hasCopyStatus(reader, row, "previouslyOwned")) return null;
	// Where owned games are ticked, a blank says no.
	const isUnticked = reader.has("owned") && !reader.text(row, "owned");
	return said.includes("neither") || isUnticked ? null : reader.mapping.status;
}

function readGame(reader: RowReader, row: CsvRow): SourceGame {
	const players = reader.value(row, "players", parsePlayerRange);
	const fewest = reader.value(row, "minPlayers", parsePlayerRange);
	const most = reader.value(row, "maxPlayers", parsePlayerRange);
	return {
		name: reader.getGameName(row),
		externalId: reader.externalId(row),
		year: reader.value(row, "year", parseYear),
		minPlayers: fewest?.min ?? players?.min,
		maxPlayers: most?.max ?? most?.min ?? players?.max,
		playMinutes: reader.minutes(row),
		difficulty: reader.value(row, "difficulty", parseDifficulty),
		ownName: reader.text(row, "ownName"),
		coverUrl: reader.text(row, "cover"),
		designers: parseDesigners(reader.text(row, "designers")),
		minAge: parseRange(reader.text(row, "minAge")).min,
		bestPlayerCounts: reader.value(row, "bestPlayers", parseCountsCell),
		recommendedPlayerCounts: reader.value(
			row,
			"recommendedPlayers",
			parseCountsCell,
		),
		isExpansion:
			reader.value(row, "expansion", saysExpansion) ??
			EXPANSION_WORD.test(reader.text(row, "name")),
	};
}

export function readGameRow(reader: RowReader, row: CsvRow): SourceItem {
	const added = reader.day(row, "added");
	const status = readStatus(reader, row);
	const copies = readCopies(reader, row, {
		isOwned: status === "owned",
		addedOn: added,
	});
	const wishLines =
		status === "wishlist" && copies.length === 0
			? describeCopyCells(reader, row)
			: [];
	return {
		game: readGame(reader, row),
		status,
		copies,
		wishlistPriority: reader.value(row, "priority", parsePriority),
		tags: reader.text(row, "tags").split(/[,;|\n]/),
		// Noon is the same day in nearly every time zone.
		addedAt: added && `${added}T12:00:00.000Z`,
		rating:
			reader.value(row, "rating", (cell) => parseRating(cell, 10)) ??
			reader.value(row, "stars", (cell) => parseRating(cell, 5)),
		favorite: reader.value(row, "favorite", parseFlag) ?? false,
		privateNote: [reader.text(row, "note"), ...wishLines]
			.filter(Boolean)
			.join("\n"),
	};
}
