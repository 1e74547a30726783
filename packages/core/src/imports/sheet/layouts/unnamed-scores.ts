import type { CsvRow } from "../../../csv/read-table";
import { parseScoreCell } from "../../../csv/score-cells";
import { limits } from "../../../limits";
import type { PlayRule } from "../../../plays/schemas";
import type { NamedParticipant, PlayDraft } from "../participants";
import { isPersonField } from "../person-headings";
import type { RowReader } from "../row-reader";
import { namesOnlyWinners } from "./winner-and-loser";

const SEPARATOR = /\s*[;|/]\s*|,\s+|(?<=\d)\s?[-–:]\s?(?=\d)/;

/** True if a play has several scores, such as "52-40" or "Score 1" and "Score 2", and no column says whose they are. */
export function hasUnnamedScores(reader: RowReader): boolean {
	if (reader.has("player") || reader.mapping.columns.some(isPersonField))
		return false;
	const values = reader.getSampleValues("score");
	// In "21/25" and "18/25", the second number is the maximum.
	const maximums = new Set(
		values.map((value) => /^\d+\/(\d+)$/.exec(value)?.[1]),
	);
	if (values.length > 1 && maximums.size === 1 && !maximums.has(undefined))
		return false;
	const lists = values.filter(
		(value) => SEPARATOR.test(value) && !/\p{L}/u.test(value),
	);
	return (
		lists.length > values.length / 2 ||
		(reader.indexesOf("score").length > 1 && !reader.has("opponent"))
	);
}

export function readUnnamedScores(reader: RowReader, row: CsvRow): string[] {
	return reader
		.all(row, "score")
		.flatMap((cell) => cell.split(SEPARATOR, limits.playersPerPlay));
}

/** True if scores are all that a log has of its other players. */
export function hasNumberedPlayers(reader: RowReader): boolean {
	if (reader.has("winner") || !namesOnlyWinners(reader)) return false;
	return (
		hasUnnamedScores(reader) || (reader.has("myScore") && reader.has("score"))
	);
}

/** "Player 1", "Player 2" and so on, each with a score. The importer's own score counts as the first. */
export function readNumberedPlayers(
	reader: RowReader,
	row: CsvRow,
): NamedParticipant[] {
	const firstNumber = reader.has("myScore") ? 2 : 1;
	return readUnnamedScores(reader, row).flatMap((score, index) =>
		score ? { who: "guest", name: `Player ${firstNumber + index}`, score } : [],
	);
}

/** Gives the better of two `scores` to the winner of two players. Any other scores are left unassigned. */
export function assignScoresByResult(
	{ participants, unassigned }: PlayDraft,
	scores: string[],
	rule: PlayRule | undefined,
): void {
	const totals = scores.flatMap((score) => parseScoreCell(score) ?? []);
	const winners = participants.filter(({ isWinner }) => isWinner);
	if (totals.length === 2 && participants.length === 2 && winners.length === 1)
		for (const participant of participants) {
			const hasMore = Boolean(participant.isWinner) !== (rule === "lowest");
			participant.score = String((hasMore ? Math.max : Math.min)(...totals));
		}
	else if (scores.some(Boolean))
		unassigned.push({
			field: "score",
			cell: scores.filter(Boolean).join(", "),
		});
}
