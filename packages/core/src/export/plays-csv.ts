import { csvHeader, csvLines, joinList, type Cell } from "./cells";
import type { ExportedPlay, ExportedPlayer } from "./format";

type Column = (
	play: ExportedPlay,
	player: ExportedPlayer | undefined,
	seat: number,
) => Cell;

const columns = {
	Date: (play) => play.playedOn,
	Game: (play) => play.game.name,
	Player: (_, player) => player?.name,
	"Player type": (_, player) => player?.kind,
	Team: (_, player) => player?.team,
	Winner: (_, player) => player?.isWinner,
	Result: (_, player) => player?.outcome,
	Rank: (_, player) => player?.rank,
	Total: (_, player) => player?.total,
	"Category scores": (play, player) =>
		joinList(
			play.categories.map((category, index) =>
				`${category}: ${player?.scores[index] ?? ""}`.trim(),
			),
		),
	// A play has a row for each player, so a pivot table sums this column to count plays.
	"Play count": (_play, _player, seat) => seat === 0,
	Minutes: (play) => play.durationMin,
	Place: (play) => play.place,
	Rule: (play) => play.rule,
	Unfinished: (play) => play.unfinished,
	"Nobody won": (play) => play.nobodyWon,
	Expansions: (play) => joinList(play.expansions.map(({ name }) => name)),
	Notes: (play, _, seat) => (seat === 0 ? play.notes : null),
	"Tagged by": (play) => play.taggedBy,
	"Logged at": (play) => play.loggedAt,
	Year: (play) => play.game.year,
	"Manual game": (play) => play.game.isManual,
	"BGG id": (play) => play.game.externalId,
	"Lidlift game id": (play) => play.game.id,
	"Lidlift expansion ids": (play) =>
		joinList(play.expansions.map(({ id }) => id ?? "")),
	"Lidlift play id": (play) => play.id,
	"Round of": (play) => play.roundOf,
	Variant: (play) => play.variant,
	Tags: (play) => joinList(play.tags),
	Role: (_, player) => player?.role,
	"Entered rank": (_, player) => player?.enteredRank,
	"Turn order": (_, player) => player?.turnOrder,
	"Start player": (_, player) => player?.isStartPlayer,
	"First play": (_, player) => player?.isNewPlayer,
	"Custom categories": (play) => play.hasCustomCategories,
	Campaign: (play) => play.campaignName,
	"Lidlift campaign id": (play) => play.campaignName && play.campaignId,
	Overruled: (play) => play.isOverruled,
} satisfies Record<string, Column>;

export type PlayHeading = keyof typeof columns;

export const playHeadings = Object.keys(columns) as PlayHeading[];

const cellsOf: Column[] = Object.values(columns);

function rowsOf(play: ExportedPlay): Cell[][] {
	const players = play.players.length > 0 ? play.players : [undefined];
	return players.map((player, seat) =>
		cellsOf.map((cellOf) => cellOf(play, player, seat)),
	);
}

/** The lines of `plays`, without the header. */
export function formatPlayLines(plays: readonly ExportedPlay[]): string {
	return csvLines(plays.flatMap(rowsOf));
}

/** The file in pieces, one for each page of plays, so that nobody has to hold it whole. */
export async function* playsCsv(
	pages: AsyncIterable<readonly ExportedPlay[]>,
): AsyncGenerator<string> {
	yield csvHeader(playHeadings);
	for await (const plays of pages) yield formatPlayLines(plays);
}
