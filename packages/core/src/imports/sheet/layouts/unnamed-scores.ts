import { uniqBy } from "es-toolkit";
import type { CsvRow } from "../../../csv/read-table";
import { parseScoreCell } from "../../../csv/score-cells";
import { limits } from "../../../limits";
import type { PlayRule } from "../../../plays/schemas";
import type { NamedParticipant, PlayDraft } from "../participants";
import { isPersonField } from "../person-headings";
import type { RowReader } from "../row-reader";
import { namesOnlyWinners } from "./winner-and-loser";

const SEPARATOR = /\s*[;|/]\s*|,\s+|(?<=\d)\s?[-–:]\s?(?=\d)/;
/** A list with commas follows the order of the players. */
const PAIR = /^(\d+) ?[-–:] ?(\d+)$/;
/** Fewer pairs are too often in descending order by chance. */
const MIN_PAIR_COUNT = 4;

/** True if the scores are pairs that always have the higher first, as "10-7" has whoever won. */
function hasDescendingPairs(reader: RowReader): boolean {
	if (!reader.has("winner") || reader.indexesOf("score").length !== 1)
		return false;
	const lists = reader
		.getSampleValues("score")
		.filter((value) => SEPARATOR.test(value));
	return (
		lists.length >= MIN_PAIR_COUNT &&
		lists.every((value) => {
			const [, first, second] = PAIR.exec(value) ?? [];
			return Number(first) >= Number(second);
		})
	);
}

/** True if a play has several scores, such as "52-40" or "Score 1" and "Score 2", and no column says whose they are. */
export function hasUnnamedScores(reader: RowReader): boolean {
	if (reader.mapping.columns.some(isPersonField)) return false;
	const values = reader.getSampleValues("score");
	// In "21/25" and "18/25", the second number is the maximum.
	const maximums = new Set(
		values.map((value) => /^\d+\/(\d+)$/.exec(value)?.[1]),
	);
	if (values.length > 1 && maximums.size === 1 && !maximums.has(undefined))
		return false;
	if (reader.has("player")) return hasDescendingPairs(reader);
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

/** Gives the better of two `scores` to the winning one of two equal sides, both to a tie, or one to a solo player. Any other scores are left unassigned. */
export function assignScoresByResult(
	{ participants, unassigned }: PlayDraft,
	scores: string[],
	rule: PlayRule | undefined,
): void {
	if (!scores.some(Boolean)) return;
	const totals = scores.flatMap((score) => parseScoreCell(score) ?? []);
	const winners = participants.filter(({ isWinner }) => isWinner);
	const hasTwoSides =
		winners.length > 0 && participants.length === 2 * winners.length;
	const isTie = participants.length === 2 && totals[0] === totals[1];
	// A team's total is the sum of its players' scores, so its score is stored once.
	const scorers = uniqBy(
		participants,
		(participant) => participant.team || participant,
	);
	const isSolo = participants.length === 1 && totals.length === 1;
	if (isSolo || (totals.length === 2 && (hasTwoSides || isTie)))
		for (const participant of scorers) {
			const hasMore = Boolean(participant.isWinner) !== (rule === "lowest");
			participant.score = String((hasMore ? Math.max : Math.min)(...totals));
		}
	else
		unassigned.push({
			field: "score",
			cell: scores.filter(Boolean).join(", "),
		});
}
