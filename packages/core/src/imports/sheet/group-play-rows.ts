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

function readPlayRow(reader: RowReader, row: CsvRow): PlayRow {
	return { row, ...readRowSeats(reader, row) };
}

/** A row-per-player log may still name a few teams ("Ana & Ben") in one cell. */
function hasRowPerPlayer(
	reader: RowReader,
	rows: Iterable<CsvRow>,
	rowCount: number,
): boolean {
	if (reader.headings("player").length !== 1) return false;
	let multiPlayerRowCount = 0;
	for (const row of rows) {
		if (readRowSeats(reader, row).seats.length > 1) multiPlayerRowCount += 1;
		if (multiPlayerRowCount > rowCount * MAX_MULTI_PLAYER_SHARE) return false;
	}
	return true;
}

function readPlayKey(reader: RowReader, row: CsvRow): string {
	return JSON.stringify([
		nameKey(reader.text(row, "name")),
		reader.text(row, "date").toLowerCase(),
		reader.text(row, "playId").toLowerCase(),
	]);
}

/** For each play key with a `playId`, the number of its last row. */
function findLastRowNumbers(
	reader: RowReader,
	rows: Iterable<CsvRow>,
): Map<string, number> {
	const lastRowNumbers = new Map<string, number>();
	for (const row of rows)
		if (reader.text(row, "playId"))
			lastRowNumbers.set(readPlayKey(reader, row), row.number);
	return lastRowNumbers;
}

/** Yields the groups in order, each as soon as no later row can join it. */
function* groupPlayerRows(
	reader: RowReader,
	rows: Iterable<CsvRow>,
): Generator<PlayRows> {
	const lastRowNumbers = findLastRowNumbers(reader, rows);
	const keysByPendingGroup = new Map<PlayRows, string>();
	const latestGroupByKey = new Map<string, PlayRows>();
	let lastGroup: PlayRows | undefined;
	for (const row of rows) {
		const playRow = readPlayRow(reader, row);
		const key = readPlayKey(reader, row);
		// With merged cells, only a play's first row has the game and date.
		const isMerged = !reader.text(row, "name") && !reader.text(row, "date");
		const group = isMerged ? lastGroup : latestGroupByKey.get(key);
		if (
			group &&
			(reader.text(row, "playId") || group === lastGroup) &&
			canJoin(group, playRow)
		) {
			group.push(playRow);
			continue;
		}
		for (const [pendingGroup, pendingKey] of keysByPendingGroup) {
			if ((lastRowNumbers.get(pendingKey) ?? 0) > row.number) break;
			keysByPendingGroup.delete(pendingGroup);
			latestGroupByKey.delete(pendingKey);
			yield pendingGroup;
		}
		lastGroup = [playRow];
		keysByPendingGroup.set(lastGroup, key);
		latestGroupByKey.set(key, lastGroup);
	}
	yield* keysByPendingGroup.keys();
}

/**
 * Groups rows by play, again at each iteration. In a row-per-player log, rows with the same game and date form one
 * play until a player repeats. They must be adjacent unless there is a `playId` column.
 */
export function groupPlayRows(
	reader: RowReader,
	rows: Iterable<CsvRow>,
	rowCount: number,
): Iterable<PlayRows> {
	const isRowPerPlayer = hasRowPerPlayer(reader, rows, rowCount);
	return {
		*[Symbol.iterator](): Generator<PlayRows> {
			if (isRowPerPlayer) yield* groupPlayerRows(reader, rows);
			else for (const row of rows) yield [readPlayRow(reader, row)];
		},
	};
}
