import type { CsvRow } from "../../../csv/read-table";
import { parseScoreCell } from "../../../csv/score-cells";
import { limits } from "../../../limits";
import type { PlayRule } from "../../../plays/schemas";
import type { PlayDraft } from "../participants";
import { isPersonField } from "../person-headings";
import type { RowReader } from "../row-reader";

const SEPARATOR = /\s*[;|/]\s*|,\s+|(?<=\d)\s?[-–:]\s?(?=\d)/;

/** True if a play has several scores, such as "52-40" or "Score 1" and "Score 2", and no column says whose they are. */
export function hasUnnamedScores(reader: RowReader): boolean {
	if (reader.has("player") || reader.mapping.columns.some(isPersonField))
		return false;
	const values = reader.getSampleValues("score");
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

/** For a log with no stated results. A score past the last participant is for a new one, such as "Player 2". */
export function assignScoresInOrder(
	{ participants }: PlayDraft,
	scores: string[],
): void {
	scores.forEach((score, index) => {
		const player = participants[index];
		if (player) player.score = score;
		else if (score)
			participants.push({ who: "guest", name: `Player ${index + 1}`, score });
	});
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
