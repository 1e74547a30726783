import { campaigns } from "../campaigns/collection";
import { parseDecimal } from "../csv/number-cells";
import type { CsvTable } from "../csv/read-table";
import { id as uuid } from "../field-schemas";
import type { ImportBatch } from "../imports/batch";
import { playRule } from "../plays/schemas";
import { PLAIN_SCORE } from "../plays/scores";
import { shelfStatus } from "../shelf/schemas";
import { splitList } from "./cells";
import { readCopyCells } from "./copy-columns";
import type { ExportedGame, ExportedPlay, NamedGame } from "./format";
import { gameHeadings, type GameHeading } from "./games-csv";
import { playHeadings, type PlayHeading } from "./plays-csv";
import { listDetailRecords, readGameDetails } from "./read-game-details";
import { readRows, type RowReader } from "./row-reader";
import { toSourceItem, toSourcePlay } from "./to-import-batch";

type PlayRow = RowReader<PlayHeading>;
type ScoreSheet = Map<string, number | null>;

function readNamedGame(
	row: RowReader<GameHeading> | PlayRow,
	name: string | null,
): NamedGame {
	return {
		id: row.readText("Lidlift game id")?.toLowerCase() ?? null,
		name: name ?? "",
		year: row.readInteger("Year"),
		externalId: row.readInteger("BGG id"),
		isManual: row.readBoolean("Manual game"),
	};
}

function readGame(row: RowReader<GameHeading>): ExportedGame {
	return {
		...readNamedGame(row, row.readText("Name")),
		minPlayers: row.readInteger("Min players"),
		maxPlayers: row.readInteger("Max players"),
		playMinutes: row.readInteger("Minutes"),
		difficulty: row.readDecimal("Difficulty"),
		isExpansion: row.readBoolean("Expansion"),
		shelf: row.readEnum("Shelf", ["personal", "household", "kept aside"]),
		status: row.readEnum("Status", shelfStatus.options),
		tags: row.readList("Tags"),
		addedAt: row.readTimestamp("Added at"),
		...readGameDetails(row),
		favorite: row.readBoolean("Favorite"),
		privateNote: row.readRawText("Private note"),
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
	const sheet = row.readValue(
		"Category scores",
		'a list such as "Birds: 48 | Eggs: 22"',
		parseScoreSheet,
	);
	if (sheet) return sheet;
	// A row that was added by hand may have a total alone.
	const total = row.readDecimal("Total");
	return new Map(total === null ? [] : [[PLAIN_SCORE, total]]);
}

function readPlay(rows: [PlayRow, ...PlayRow[]]): ExportedPlay {
	const [first] = rows;
	const sheets = new Map(rows.map((row) => [row, readScoreSheet(row)]));
	const categories = [
		...new Set([...sheets.values()].flatMap((sheet) => [...sheet.keys()])),
	];
	const expansionIds = first.readList("Lidlift expansion ids");
	return {
		id: first.readText("Lidlift play id"),
		game: readNamedGame(first, first.readText("Game")),
		expansions: first
			.readList("Expansions")
			.map((name, index) => ({ name, id: expansionIds[index]?.toLowerCase() })),
		playedOn: first.readDay("Date"),
		loggedAt: first.readTimestamp("Logged at"),
		taggedBy: first.readText("Tagged by"),
		durationMin: first.readInteger("Minutes"),
		place: first.readText("Place"),
		// Sorting the sheet may have moved the row that holds them.
		notes: rows.map((row) => row.readRawText("Notes")).find(Boolean) ?? null,
		rule: first.readEnum("Rule", playRule.options) ?? "highest",
		unfinished: first.readBoolean("Unfinished"),
		nobodyWon: first.readBoolean("Nobody won"),
		roundOf: first.readText("Round of"),
		photo: null,
		categories,
		hasCustomCategories: first.readBoolean("Custom categories"),
		campaignId: first.readValue(
			"Lidlift campaign id",
			"an id from Lidlift",
			(cell) => uuid.safeParse(cell).data,
		),
		campaignName: first.readText("Campaign") ?? undefined,
		variant: first.readText("Variant"),
		tags: first.readList("Tags"),
		players: [...sheets]
			.filter(([row]) => row.readText("Player") !== null)
			.map(([row, sheet]) => ({
				name: row.readText("Player") ?? "",
				kind:
					row.readEnum("Player type", ["me", "friend", "guest", "anonymous"]) ??
					"guest",
				team: row.readText("Team"),
				isWinner: row.readBoolean("Winner"),
				enteredRank: row.readInteger("Entered rank"),
				role: row.readText("Role"),
				turnOrder: row.readInteger("Turn order"),
				isStartPlayer: row.readBoolean("Start player"),
				isNewPlayer: row.readBoolean("First play"),
				scores: categories.map((category) => sheet.get(category) ?? null),
				// An import works these out anew.
				total: null,
				outcome: null,
				rank: null,
			})),
	};
}

/** Sorting the sheet may have separated a play's rows, so a first pass counts them. */
function* readPlays(rows: Iterable<PlayRow>): Generator<ImportBatch> {
	const rowCounts = new Map<string | null, number>();
	for (const row of rows) {
		const id = row.readText("Lidlift play id");
		rowCounts.set(id, (rowCounts.get(id) ?? 0) + 1);
	}
	const campaignIds = new Set<string>();
	function toBatch(play: ExportedPlay): ImportBatch {
		const { campaignId: id, campaignName: name, game } = play;
		const plays = [toSourcePlay(play)];
		if (!id || !name || campaignIds.has(id)) return { plays };
		campaignIds.add(id);
		const fields = { id, name, gameId: "game" };
		return {
			plays,
			records: [{ collection: campaigns.name, fields, games: { game } }],
		};
	}

	const pendingGroups = new Map<string, [PlayRow, ...PlayRow[]]>();
	for (const row of rows) {
		const id = row.readText("Lidlift play id");
		if (id === null) {
			yield toBatch(readPlay([row]));
			continue;
		}
		pendingGroups.get(id)?.push(row);
		const group = pendingGroups.get(id) ?? [row];
		pendingGroups.set(id, group);
		if (group.length !== rowCounts.get(id)) continue;
		pendingGroups.delete(id);
		yield toBatch(readPlay(group));
	}
}

/** Undefined unless the table is our games.csv or plays.csv. */
export function readExportedCsv(
	table: CsvTable,
): Iterable<ImportBatch> | undefined {
	const playRows = readRows(table, playHeadings, "Lidlift play id");
	if (playRows) return readPlays(playRows);
	const gameRows = readRows(table, gameHeadings, "Lidlift game id");
	if (!gameRows) return undefined;
	const games = [...gameRows].map(readGame);
	const copyCells = [...gameRows].map(readCopyCells);
	const items = games.map((game, index) => ({
		...toSourceItem(game),
		...copyCells[index],
	}));
	return [{ items, records: listDetailRecords(games) }];
}
