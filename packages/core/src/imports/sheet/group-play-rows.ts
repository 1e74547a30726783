import type { CsvRow } from "../../csv/read-table";
import { limits } from "../../limits";
import { readRowSeats, seatNamed, type NamedSeat } from "./read-row-seats";
import type { RowReader } from "./row-reader";

export interface PlayRow {
	row: CsvRow;
	seats: NamedSeat[];
	looseScores: string[];
}

export type PlayRows = [PlayRow, ...PlayRow[]];

function canJoin(play: PlayRows, { seats: [seat] }: PlayRow): boolean {
	if (!seat || play.length > limits.playersPerPlay) return false;
	return play.every(
		({ seats }) => seats.length > 0 && !seatNamed(seats, seat.name),
	);
}

/**
 * Gives each play its rows. Where every row names one player, rows of one game and day are one
 * play until a player comes again; they must follow each other unless a column numbers the plays.
 */
export function groupPlayRows(reader: RowReader, rows: CsvRow[]): PlayRows[] {
	const read = rows.map((row) => ({ row, ...readRowSeats(reader, row) }));
	const isRowAPlayer =
		reader.headings("player").length === 1 &&
		read.every(({ seats }) => seats.length <= 1);
	if (!isRowAPlayer) return read.map((playRow) => [playRow]);

	const plays: PlayRows[] = [];
	const latest = new Map<string, PlayRows>();
	for (const playRow of read) {
		const [name, date, playId] = (["name", "date", "playId"] as const).map(
			(field) => reader.text(playRow.row, field).toLowerCase(),
		);
		const key = JSON.stringify([name, date, playId]);
		// Merged cells leave the game and date on a play's first row only.
		const open = name || date ? latest.get(key) : plays.at(-1);
		if (open && (playId || open === plays.at(-1)) && canJoin(open, playRow)) {
			open.push(playRow);
		} else {
			const play: PlayRows = [playRow];
			plays.push(play);
			latest.set(key, play);
		}
	}
	return plays;
}
