import { isSamePlayer, toPlayer, type Player } from "@lidlift/core/plays/seats";
import type { PlayStep, PlayValues, SeatValues } from "./play-values";

/** The seat that a player already has. An anonymous player never has one. */
export function findSeat(
	seats: readonly SeatValues[],
	player: Player,
): SeatValues | undefined {
	return seats.find((seat) => isSamePlayer(seat, player));
}

function newSeat(values: PlayValues, player: Player, id: string): SeatValues {
	const scores = values.categories.map(() => "");
	return { id, ...toPlayer(player), team: null, scores };
}

export function addPlayer(player: Player, newId: () => string): PlayStep {
	return (values) =>
		findSeat(values.seats, player)
			? {}
			: { seats: [...values.seats, newSeat(values, player, newId())] };
}

export function removeSeat(seatId: string): PlayStep {
	return ({ seats, winners }) => {
		const wasOnlyWinner =
			Array.isArray(winners) && winners.length === 1 && winners[0] === seatId;
		return {
			seats: seats.filter((seat) => seat.id !== seatId),
			winners: wasOnlyWinner ? "byScore" : winners,
		};
	};
}

export function hasScores(seat: SeatValues): boolean {
	return seat.scores.some((typed) => typed.trim() !== "");
}

/** Seats these players, in this order. Someone else stays only if they already have a score. */
export function seatLineUp(
	players: readonly Player[],
	newId: () => string,
): PlayStep {
	return (values) => {
		const seats: SeatValues[] = [];
		for (const player of players) {
			if (findSeat(seats, player)) continue;
			seats.push(
				findSeat(values.seats, player) ?? newSeat(values, player, newId()),
			);
		}
		const others = values.seats.filter((seat) => !seats.includes(seat));
		return { seats: [...seats, ...others.filter(hasScores)] };
	};
}
