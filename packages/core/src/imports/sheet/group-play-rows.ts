import type { CsvRow } from "../../csv/read-table";
import { limits } from "../../limits";
import type { FilledRow } from "./fill-down";
import { NamesInCells } from "./layouts/names-in-cells";
import { NamesInHeadings } from "./layouts/names-in-headings";
import { findPartIndex, joinScoreParts } from "./layouts/score-parts";
import {
	hasNumberedPlayers,
	readNumberedPlayers,
} from "./layouts/unnamed-scores";
import { findParticipant, type PlayDraft, type PlayRows } from "./participants";
import type { RowReader } from "./row-reader";

function canJoin(
	{ participants }: PlayRows,
	{ participants: [player] }: PlayDraft,
	hasPlayId: boolean,
): boolean {
	if (
		!player ||
		participants.length === 0 ||
		participants.length > limits.playersPerPlay
	)
		return false;
	// Without an id, a repeated placeholder can as well start the next play.
	if (hasPlayId && player.who === "anonymous") return true;
	return !findParticipant(participants, player.name);
}

function readPlayKey(reader: RowReader, row: CsvRow): string {
	return JSON.stringify(reader.getPlayKeyParts(row));
}

/** True if `row` states a game or date that the row above left to a merged cell. */
function restatesPlay(
	reader: RowReader,
	row: FilledRow,
	rowAbove = row,
): boolean {
	return (["name", "date"] as const).some(
		(field) =>
			reader.text(row.source, field) && !reader.text(rowAbove.source, field),
	);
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
	rows: Iterable<FilledRow>,
	readRow: (row: CsvRow) => PlayRows,
): Generator<PlayRows> {
	const lastRowNumbers = findLastRowNumbers(reader, rows);
	const splitsAtEmptyRows = !reader.has("date") && !reader.has("playId");
	const keysByPendingGroup = new Map<PlayRows, string>();
	const latestGroupByKey = new Map<string, PlayRows>();
	let lastGroup: PlayRows | undefined;
	let rowAbove: FilledRow | undefined;
	for (const row of rows) {
		const draft = readRow(row);
		const key = readPlayKey(reader, row);
		const group =
			lastGroup && reader.continuesPlay(row, lastGroup.rows[0])
				? lastGroup
				: latestGroupByKey.get(key);
		const isAdjacent =
			group === lastGroup &&
			!restatesPlay(reader, row, rowAbove) &&
			!(splitsAtEmptyRows && group?.rows.at(-1)?.number !== row.number - 1);
		rowAbove = row;
		const hasPlayId = reader.text(row, "playId") !== "";
		if (
			group &&
			(isAdjacent || hasPlayId) &&
			canJoin(group, draft, hasPlayId)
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
	rows: Iterable<FilledRow>,
	nonPersonKeys: ReadonlySet<string>,
): Iterable<PlayRows> {
	const namesInCells = new NamesInCells(reader, nonPersonKeys);
	const namesInHeadings = new NamesInHeadings(reader);
	const isNumbered = hasNumberedPlayers(reader);
	function readRow(row: CsvRow): PlayRows {
		const draft = namesInCells.readRow(row);
		namesInHeadings.addRow(row, draft);
		if (isNumbered) draft.participants = readNumberedPlayers(reader, row);
		return { rows: [row], ...draft };
	}
	function* readRows(): Generator<PlayRows> {
		for (const row of rows) yield readRow(row);
	}
	const partIndex = findPartIndex(reader);
	return {
		[Symbol.iterator](): Generator<PlayRows> {
			if (namesInCells.isRowPerPlayer)
				return groupPlayerRows(reader, rows, readRow);
			return partIndex === undefined
				? readRows()
				: joinScoreParts(reader, readRows(), partIndex);
		},
	};
}
