import { parseDecimal } from "../csv/number-cells";
import type { CsvTable } from "../csv/read-table";
import { PLAIN_SCORE, playRule } from "../shapes/play";
import { shelfStatus } from "../shapes/shelf";
import { splitList } from "./cells";
import type {
	ExportedData,
	ExportedGame,
	ExportedPlay,
	NamedGame,
} from "./format";
import { gameHeadings, type GameHeading } from "./games-csv";
import { playHeadings, type PlayHeading } from "./plays-csv";
import { readRows, type RowReader } from "./row-reader";

type PlayRow = RowReader<PlayHeading>;
type ScoreSheet = Map<string, number | null>;

function readNamedGame(
	row: RowReader<GameHeading> | PlayRow,
	name: string | null,
): NamedGame {
	return {
		id: row.word("Lidlift game id")?.toLowerCase() ?? null,
		name: name ?? "",
		year: row.whole("Year"),
		externalId: row.whole("BGG id"),
		isManual: row.flag("Manual game"),
	};
}

function readGame(row: RowReader<GameHeading>): ExportedGame {
	return {
		...readNamedGame(row, row.word("Name")),
		minPlayers: row.whole("Min players"),
		maxPlayers: row.whole("Max players"),
		playMinutes: row.whole("Minutes"),
		difficulty: row.decimal("Difficulty"),
		isExpansion: row.flag("Expansion"),
		shelf: row.choice("Shelf", ["personal", "household", "kept aside"]),
		status: row.choice("Status", shelfStatus.options),
		tags: row.list("Tags"),
		addedAt: row.time("Added at"),
		rating: row.decimal("Rating"),
		favorite: row.flag("Favorite"),
		privateNote: row.text("Private note"),
	};
}

function parseScoreSheet(cell: string): ScoreSheet | null {
	const sheet: ScoreSheet = new Map();
	for (const entry of splitList(cell)) {
		// A category's name may hold colons too.
		const colon = entry.lastIndexOf(":");
		const typed = entry.slice(colon + 1);
		const score = parseDecimal(typed);
		if (colon < 1 || (typed && score === null)) return null;
		sheet.set(entry.slice(0, colon), score);
	}
	return sheet;
}

function readScoreSheet(row: PlayRow): ScoreSheet {
	const sheet = row.read(
		"Category scores",
		'a list such as "Birds: 48 | Eggs: 22"',
		parseScoreSheet,
	);
	if (sheet) return sheet;
	// A row that was added by hand may have a total alone.
	const total = row.decimal("Total");
	return new Map(total === null ? [] : [[PLAIN_SCORE, total]]);
}

function readPlay(rows: [PlayRow, ...PlayRow[]]): ExportedPlay {
	const [first] = rows;
	const sheets = new Map(rows.map((row) => [row, readScoreSheet(row)]));
	const categories = [
		...new Set([...sheets.values()].flatMap((sheet) => [...sheet.keys()])),
	];
	const expansionIds = first.list("Lidlift expansion ids");
	return {
		id: first.word("Lidlift play id"),
		game: readNamedGame(first, first.word("Game")),
		expansions: first
			.list("Expansions")
			.map((name, index) => ({ name, id: expansionIds[index]?.toLowerCase() })),
		playedOn: first.day("Date"),
		loggedAt: first.time("Logged at"),
		taggedBy: first.word("Tagged by"),
		durationMin: first.whole("Minutes"),
		place: first.word("Place"),
		// Sorting the sheet may have moved the row that holds them.
		notes: rows.map((row) => row.text("Notes")).find(Boolean) ?? null,
		rule: first.choice("Rule", playRule.options) ?? "highest",
		unfinished: first.flag("Unfinished"),
		nobodyWon: first.flag("Nobody won"),
		roundOf: first.word("Round of"),
		photo: null,
		categories,
		players: [...sheets]
			.filter(([row]) => row.word("Player") !== null)
			.map(([row, sheet]) => ({
				name: row.word("Player") ?? "",
				kind:
					row.choice("Player type", ["me", "friend", "guest", "anonymous"]) ??
					"guest",
				team: row.word("Team"),
				isWinner: row.flag("Winner"),
				scores: categories.map((category) => sheet.get(category) ?? null),
				// An import works these out anew.
				total: null,
				outcome: null,
				rank: null,
			})),
	};
}

function groupByPlay(rows: readonly PlayRow[]): [PlayRow, ...PlayRow[]][] {
	const plays = new Map<string | PlayRow, [PlayRow, ...PlayRow[]]>();
	for (const row of rows) {
		const key = row.word("Lidlift play id") ?? row;
		const earlier = plays.get(key);
		if (earlier) earlier.push(row);
		else plays.set(key, [row]);
	}
	return [...plays.values()];
}

/** Undefined unless the table is our games.csv or plays.csv. */
export function readExportedCsv(table: CsvTable): ExportedData | undefined {
	const playRows = readRows(table, playHeadings, "Lidlift play id");
	if (playRows)
		return { games: [], plays: groupByPlay(playRows).map(readPlay) };
	const gameRows = readRows(table, gameHeadings, "Lidlift game id");
	return gameRows && { games: gameRows.map(readGame), plays: [] };
}
