import { limits } from "../../limits";
import { parseScore } from "../../plays/parse-score";
import { proposeWinners } from "../../plays/results";
import type { SourcePlay } from "../batch";
import type { PlayRows } from "./group-play-rows";
import {
	parsePlayers,
	seatNamed,
	takeSeat,
	type NamedSeat,
} from "./read-row-seats";
import type { RowReader } from "./row-reader";
import { parseVerdict, type Verdict } from "./verdicts";

type Result = Pick<SourcePlay, "rule" | "nobodyWon">;

function markWinners(seats: NamedSeat[]): void {
	for (const seat of seats) seat.isWinner = true;
}

/** Marks the winners that `rows` name, adding missing ones to `seats`. Returns the verdict that applies to the whole play, if any. */
export function readWinners(
	reader: RowReader,
	rows: PlayRows,
	seats: NamedSeat[],
): Verdict | null {
	const verdicts = new Set<Verdict>();
	for (const { row, seats: rowSeats } of rows) {
		const isSingleSide = rowSeats.length === 1 || rows.length > 1;
		if (isSingleSide && parseInt(reader.text(row, "rank")) === 1)
			markWinners(rowSeats);
		for (const cell of reader.all(row, "winner").filter(Boolean)) {
			const team = seats.filter((seat) => seat.team === cell);
			const verdict = seatNamed(seats, cell) ? null : parseVerdict(cell);
			if (verdict === "won" && isSingleSide && !reader.has("opponent"))
				markWinners(rowSeats);
			else if (verdict) verdicts.add(verdict);
			else if (team.length > 0) markWinners(team);
			else if (/\p{L}/u.test(cell))
				markWinners(
					parsePlayers(cell).map((winner) => takeSeat(seats, winner)),
				);
		}
	}
	return [...verdicts][0] ?? null;
}

function topScorers(seats: NamedSeat[]): NamedSeat[] {
	if (seats.length > limits.playersPerPlay) return [];
	const scored = seats.map(({ score, team }, index) => {
		const parsed = parseScore(score ?? "");
		return {
			id: `${index}`,
			team: team || null,
			total: parsed.kind === "score" ? parsed.value : null,
		};
	});
	const winners = proposeWinners("highest", scored);
	return seats.filter((_, index) => winners.includes(`${index}`));
}

/** Where nobody is named, a bare "Won" or "Lost" is the importer's own result, and without one the scores decide. */
export function settleResult(
	seats: NamedSeat[],
	verdict: Verdict | null,
	hasOpponents: boolean,
): Result {
	if (seats.some((seat) => seat.isWinner)) return {};
	const mine = seats.filter((seat) => seat.who === "me");
	const others = seats.filter((seat) => seat.who !== "me");
	const top = topScorers(seats);
	switch (verdict) {
		case "allWon":
			markWinners(seats);
			return { rule: "cooperative" };
		case "allLost":
			return { rule: "cooperative", nobodyWon: true };
		case "won":
			markWinners(mine.length > 0 ? mine : top.length > 0 ? top : seats);
			return {};
		case "lost": {
			const winners =
				hasOpponents && others.length === 1
					? others
					: top.filter((seat) => seat.who !== "me");
			markWinners(winners);
			return { nobodyWon: winners.length === 0 };
		}
		default:
			markWinners(verdict === "tie" && top.length === 0 ? seats : top);
			return {};
	}
}
