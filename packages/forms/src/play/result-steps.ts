import {
	BY_SCORES,
	deriveResult,
	getResultChoice,
} from "@lidlift/core/plays/derive-result";
import { hasWon } from "@lidlift/core/plays/results";
import type { PlayRule } from "@lidlift/core/plays/schemas";
import { sidesOf } from "@lidlift/core/plays/sides";
import { toWinnerValues, type PlayStep } from "./play-values";
import { readParticipants, readResult } from "./read-play";

/** Another rule decides afresh, but crowns that were handed out still hold when there are no points. */
export function chooseRule(rule: PlayRule): PlayStep {
	return (values) => {
		if (rule === values.rule) return {};
		const keepsWinners = rule === "noPoints" && Array.isArray(values.winners);
		const winnerIds = readParticipants(values).flatMap(({ id, isWinner }) =>
			isWinner ? id : [],
		);
		return {
			rule,
			winners: keepsWinners ? winnerIds : "byScore",
			isTieBreak: false,
		};
	};
}

/** Makes winners of exactly these players and their teams. With no ids, the scores decide. */
export function setWinners(winnerIds: string[]): PlayStep {
	return (values) => {
		const result = deriveResult(readResult({ ...values, unfinished: false }), {
			source: "manual",
			winnerIds,
		});
		const choice = winnerIds.length > 0 ? getResultChoice(result) : BY_SCORES;
		return { ...toWinnerValues(choice), unfinished: false };
	};
}

/** Moves the win to a player's side. If that side is already the only winner, the scores decide again. */
export function toggleWinner(seatId: string): PlayStep {
	return (values) => {
		const [winner, ...coWinners] = sidesOf(readParticipants(values)).filter(
			hasWon,
		);
		const isOnlyWinner =
			coWinners.length === 0 && winner?.seats.some(({ id }) => id === seatId);
		return setWinners(isOnlyWinner ? [] : [seatId])(values);
	};
}

/** Sets the finishing order, in which rank 1 wins. An empty map clears it. */
export function setRanks(ranksById: ReadonlyMap<string, number>): PlayStep {
	return (values) => {
		const seats = values.seats.map((seat) => ({
			...seat,
			rank: ranksById.get(seat.id) ?? null,
		}));
		const winnerIds = seats.flatMap(({ id, rank }) => (rank === 1 ? id : []));
		return { seats, ...setWinners(winnerIds)({ ...values, seats }) };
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
