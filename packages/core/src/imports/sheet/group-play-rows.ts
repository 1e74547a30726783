import type { CsvRow } from "../../csv/read-table";
import { limits } from "../../limits";
import { nameKey } from "../../names";
import { readRowSeats, seatNamed, type NamedSeat } from "./read-row-seats";
import type { RowReader } from "./row-reader";

export interface PlayRow {
	row: CsvRow;
	seats: NamedSeat[];
	looseScores: string[];
}

export type PlayRows = [PlayRow, ...PlayRow[]];

const MAX_MULTI_PLAYER_SHARE = 0.25;

function canJoin(play: PlayRows, { seats: [seat] }: PlayRow): boolean {
	if (!seat || play.length > limits.playersPerPlay) return false;
	return play.every(
		({ seats }) => seats.length > 0 && !seatNamed(seats, seat.name),
	);
}

/** A row-per-player log may still name a few teams ("Ana & Ben") in one cell. */
function hasRowPerPlayer(reader: RowReader, rows: PlayRow[]): boolean {
	const multiPlayerRowCount = rows.filter(
		({ seats }) => seats.length > 1,
	).length;
	return (
		reader.headings("player").length === 1 &&
		multiPlayerRowCount <= rows.length * MAX_MULTI_PLAYER_SHARE
	);
}

/**
 * Groups rows by play. In a row-per-player log, rows with the same game and date form one play until
 * a player repeats. They must be adjacent unless there is a `playId` column.
 */
export function groupPlayRows(reader: RowReader, rows: CsvRow[]): PlayRows[] {
	const playRows = rows.map((row) => ({ row, ...readRowSeats(reader, row) }));
	if (!hasRowPerPlayer(reader, playRows))
		return playRows.map((playRow) => [playRow]);

	const groups: PlayRows[] = [];
	const latestGroupByKey = new Map<string, PlayRows>();
	for (const playRow of playRows) {
		const name = nameKey(reader.text(playRow.row, "name"));
		const date = reader.text(playRow.row, "date").toLowerCase();
		const playId = reader.text(playRow.row, "playId").toLowerCase();
		const key = JSON.stringify([name, date, playId]);
		// With merged cells, only a play's first row has the game and date.
		const group = name || date ? latestGroupByKey.get(key) : groups.at(-1);
		if (
			group &&
			(playId || group === groups.at(-1)) &&
			canJoin(group, playRow)
		) {
			group.push(playRow);
		} else {
			const newGroup: PlayRows = [playRow];
			groups.push(newGroup);
			latestGroupByKey.set(key, newGroup);
		}
	}
	return groups;
}
