import type { PlayRule } from "@lidlift/core/plays/schemas";
import { sidesOf } from "@lidlift/core/plays/sides";
import type { PlayStep } from "./play-values";
import { readSeats } from "./read-play";

/** Another rule decides afresh, but crowns that were handed out still hold when there are no points. */
export function chooseRule(rule: PlayRule): PlayStep {
	return (values) => {
		const stillHold =
			rule === values.rule ||
			(rule === "noPoints" && Array.isArray(values.winners));
		return { rule, winners: stillHold ? values.winners : "byScore" };
	};
}

/** Overrules the scores for a player, and with them their team. */
export function toggleWinner(seatId: string): PlayStep {
	return (values) => {
		const seats = readSeats(values);
		const tapped = seats.find((seat) => seat.id === seatId);
		if (!tapped) return {};
		const side = sidesOf(seats).find(({ seats }) => seats.includes(tapped));
		const winners = seats.filter((seat) =>
			side?.seats.includes(seat) ? !tapped.isWinner : seat.isWinner,
		);
		const undecided =
			winners.length === 0 && seats.every((seat) => seat.total === null);
		return {
			winners: undecided ? "byScore" : winners.map((seat) => seat.id),
			unfinished: false,
		};
	};
}

/** Gives the whole table one result, or takes it back when it is the present one. */
export function toggleTableResult(winners: "everyone" | "nobody"): PlayStep {
	return (values) => ({
		winners: values.winners === winners ? "byScore" : winners,
		unfinished: false,
	});
}

export const toggleUnfinished: PlayStep = ({ unfinished }) => ({
	unfinished: !unfinished,
	winners: "byScore",
});
