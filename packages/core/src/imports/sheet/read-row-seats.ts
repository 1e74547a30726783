import type { CsvRow } from "../../csv/read-table";
import { normalizeScoreCell } from "../../csv/score-cells";
import { parseFlag } from "../../csv/word-cells";
import { limits } from "../../limits";
import { parseScore } from "../../plays/parse-score";
import { guestKey } from "../../plays/seats";
import type { SourceSeat } from "../batch";
import type { RowReader } from "./row-reader";
import { parseVerdict } from "./verdicts";

export type NamedSeat = SourceSeat & { name: string };

// A comma between two digits is a decimal mark.
const BETWEEN_NAMES = /[;|/\n&]|,(?!\d)|\s(?:\+|and|und|et|y)\s/i;
const NAME_AND_SCORE =
	/^(.*?\p{L}.*?)(\s*[:=(]\s*|\s+-\s+|\s+)([-−]?\d[\d.,+-]*)\s*(?:pts|points)?\)?$/u;
const BETWEEN_SCORES = [/[;|/\n]/, /,\s/, /,/, /\s[-–]\s|(?<=\d)[-–:]/, /\s+/];

/** "Ana, Ben", "Ana (42) & Ben (37)", "Ana: 42; Ben: 37". */
export function parsePlayers(cell: string): NamedSeat[] {
	const parts = cell
		.split(BETWEEN_NAMES, 2 * limits.playersPerPlay)
		.map((part) => part.trim().slice(0, limits.nameLength))
		.filter(Boolean);
	return parts.map((part) => {
		const [, name = "", mark = "", score] = NAME_AND_SCORE.exec(part) ?? [];
		// With only a space before it, the number of "Player 2" is part of the name.
		const isScore =
			mark.trim() ||
			(parts.length > 1 && !/^(player|guest|bot|team)$/i.test(name));
		return score && isScore
			? { who: "guest", name, score }
			: { who: "guest", name: part };
	});
}

export function seatNamed(
	seats: NamedSeat[],
	name: string,
): NamedSeat | undefined {
	return seats.find((seat) => guestKey(seat.name) === guestKey(name));
}

/** The named player's seat, which is added if they have none yet. */
export function takeSeat(seats: NamedSeat[], player: NamedSeat): NamedSeat {
	const seat = seatNamed(seats, player.name);
	if (!seat) seats.push(player);
	else seat.score ||= player.score;
	return seat ?? player;
}

/** False when the cell does not hold one score for each player. */
function dealScores(seats: NamedSeat[], cell: string): boolean {
	const named = /\p{L}/u.test(cell) ? parsePlayers(cell) : [];
	if (named.length > 0 && named.every(({ score }) => score)) {
		for (const player of named) takeSeat(seats, player);
		return true;
	}
	const scores = [
		[cell],
		...BETWEEN_SCORES.map((between) => cell.split(between)),
	].find((parts) => parts.length === seats.length);
	seats.forEach((seat, index) => (seat.score = scores?.[index] || seat.score));
	return scores !== undefined;
}

function readPlayerColumns(reader: RowReader, row: CsvRow): NamedSeat[] {
	const cells = reader.all(row, "playerScore");
	return reader
		.headings("playerScore")
		.flatMap((heading, index): NamedSeat[] => {
			const cell = cells[index];
			if (!cell) return [];
			const name = heading.replace(
				/(['’]s)?[\s_](score|points|pts)$|^(score|points)[\s_:]+/i,
				"",
			);
			if (parseScore(normalizeScoreCell(cell)).kind === "score")
				return [{ who: "guest", name, score: cell }];
			// A tick says that they played, not that they won.
			const played = parseFlag(cell);
			if (played !== null) return played ? [{ who: "guest", name }] : [];
			const verdict = parseVerdict(cell);
			return [
				{
					who: "guest",
					name,
					isWinner: verdict === "won" || verdict === "tie",
					score: verdict ? null : cell,
				},
			];
		});
}

/** The players that one row names, and any scores that can't be given to one of them. */
export function readRowSeats(
	reader: RowReader,
	row: CsvRow,
): { seats: NamedSeat[]; looseScores: string[] } {
	const groups = [
		...reader.all(row, "player"),
		...reader.all(row, "opponent"),
	].map(parsePlayers);
	const teams = reader.all(row, "team");
	if (teams.length === groups.length)
		groups.forEach((group, index) =>
			group.forEach((seat) => (seat.team = teams[index])),
		);

	// Player 1, Score 1 and Won 1 belong together. Otherwise the scores follow the players' order.
	const verdicts = reader.all(row, "winner");
	if (groups.length > 1 && verdicts.length === groups.length)
		groups.forEach((group, index) =>
			group.forEach(
				(seat) =>
					(seat.isWinner = parseVerdict(verdicts[index] ?? "") === "won"),
			),
		);
	const scores = reader.all(row, "score");
	const deals: [NamedSeat[], string][] =
		scores.length === groups.length
			? groups.map((group, index) => [group, scores[index] ?? ""])
			: [[groups.flat(), scores.join("\n").trimEnd()]];
	const looseScores = deals.flatMap(([group, cell]) =>
		!cell || dealScores(group, cell) ? [] : cell,
	);
	return {
		seats: [
			...deals.flatMap(([group]) => group),
			...readPlayerColumns(reader, row),
		],
		looseScores,
	};
}
