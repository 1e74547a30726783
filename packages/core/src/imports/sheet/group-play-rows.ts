import type { CsvRow } from "../../csv/read-table";
import { limits } from "../../limits";
import { nameKey } from "../../names";
import { NamesInCells } from "./layouts/names-in-cells";
import { NamesInHeadings } from "./layouts/names-in-headings";
import { findParticipant, type PlayDraft } from "./participants";
import type { RowReader } from "./row-reader";

export interface PlayRows extends PlayDraft {
	rows: [CsvRow, ...CsvRow[]];
}

function canJoin(
	{ participants }: PlayRows,
	{ participants: [player] }: PlayDraft,
): boolean {
	if (
		!player ||
		participants.length === 0 ||
		participants.length > limits.playersPerPlay
	)
		return false;
	return !findParticipant(participants, player.name);
}

function readPlayKey(reader: RowReader, row: CsvRow): string {
	const parts = [
		nameKey(reader.getGameName(row)),
		reader.text(row, "date"),
		reader.text(row, "playId"),
	];
	return parts.some(Boolean) ? JSON.stringify(parts).toLowerCase() : "";
}

/** For each play key with a `playId`, the number of its last row. */
function findLastRowNumbers(
	reader: RowReader,
	rows: Iterable<CsvRow>,
): Map<string, number> {
	const lastRowNumbers = new Map<string, number>();
	for (const row of reader.has("playId") ? rows : [])
		if (reader.text(row, "playId"))
			lastRowNumbers.set(readPlayKey(reader, row), row.number);
	return lastRowNumbers;
}

/** Yields the groups in order, each as soon as no later row can join it. */
function* groupPlayerRows(
	reader: RowReader,
	rows: Iterable<CsvRow>,
	readRow: (row: CsvRow) => PlayRows,
): Generator<PlayRows> {
	const lastRowNumbers = findLastRowNumbers(reader, rows);
	const splitsAtEmptyRows = !reader.has("date") && !reader.has("playId");
	const keysByPendingGroup = new Map<PlayRows, string>();
	const latestGroupByKey = new Map<string, PlayRows>();
	let lastGroup: PlayRows | undefined;
	for (const row of rows) {
		const draft = readRow(row);
		const key = readPlayKey(reader, row);
		// With merged cells, only a play's first row has the game and date.
		const isMerged =
			!key ||
			(reader.has("name") &&
				!reader.text(row, "name") &&
				!reader.text(row, "date"));
		const group = isMerged ? lastGroup : latestGroupByKey.get(key);
		const isAdjacent =
			group === lastGroup &&
			!(splitsAtEmptyRows && group?.rows.at(-1)?.number !== row.number - 1);
		if (
			group &&
			(isAdjacent || reader.text(row, "playId")) &&
			canJoin(group, draft)
		) {
			group.rows.push(row);
			group.participants.push(...draft.participants);
			group.results.push(...draft.results);
			group.unassigned.push(...draft.unassigned);
			group.notes.push(...draft.notes);
			continue;
		}
		for (const [pendingGroup, pendingKey] of keysByPendingGroup) {
			if ((lastRowNumbers.get(pendingKey) ?? 0) > row.number) break;
			keysByPendingGroup.delete(pendingGroup);
			latestGroupByKey.delete(pendingKey);
			yield pendingGroup;
		}
		lastGroup = draft;
		keysByPendingGroup.set(lastGroup, key);
		latestGroupByKey.set(key, lastGroup);
	}
	yield* keysByPendingGroup.keys();
}

/**
 * Reads rows through the layouts and groups them by play, again at each iteration. In a row-per-player log, rows with
 * the same game and date form one play until a player repeats. They must be adjacent unless there is a `playId` column.
 */
export function groupPlayRows(
	reader: RowReader,
	rows: Iterable<CsvRow>,
): Iterable<PlayRows> {
	const namesInCells = new NamesInCells(reader);
	const namesInHeadings = new NamesInHeadings(reader);
	function readRow(row: CsvRow): PlayRows {
		const draft = namesInCells.readRow(row);
		namesInHeadings.addRow(row, draft);
		return { rows: [row], ...draft };
	}
	return {
		*[Symbol.iterator](): Generator<PlayRows> {
			if (namesInCells.isRowPerPlayer)
				yield* groupPlayerRows(reader, rows, readRow);
			else for (const row of rows) yield readRow(row);
		},
	};
}
