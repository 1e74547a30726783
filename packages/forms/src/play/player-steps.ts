import { PARTICIPANT_DEFAULTS } from "@lidlift/core/plays/fields";
import { isSamePlayer, toPlayer, type Player } from "@lidlift/core/plays/seats";
import { hasScores } from "./cells";
import {
	toParticipantValues,
	type ParticipantValues,
	type PlayStep,
	type PlayValues,
} from "./play-values";

/** The seat that a player already has. An anonymous player never has one. */
export function findSeat(
	seats: readonly ParticipantValues[],
	player: Player,
): ParticipantValues | undefined {
	return seats.find((seat) => isSamePlayer(seat, player));
}

function newSeat(
	values: PlayValues,
	player: Player,
	id: string,
): ParticipantValues {
	return toParticipantValues(
		{
			...PARTICIPANT_DEFAULTS,
			id,
			...toPlayer(player),
			categoryScores: {},
			total: null,
		},
		values.categories,
	);
}

export function addPlayer(player: Player, newId: () => string): PlayStep {
	return (values) =>
		findSeat(values.seats, player)
			? {}
			: { seats: [...values.seats, newSeat(values, player, newId())] };
}

export function removeSeat(seatId: string): PlayStep {
	return ({ seats }) => ({ seats: seats.filter((seat) => seat.id !== seatId) });
}

export function updateParticipant(
	seatId: string,
	fields: Partial<ParticipantValues>,
): PlayStep {
	return ({ seats }) => ({
		seats: seats.map((seat) =>
			seat.id === seatId ? { ...seat, ...fields } : seat,
		),
	});
}

/** Null clears the start player. An entered turn order is rotated to begin with the new one. */
export function setStartPlayer(seatId: string | null): PlayStep {
	return ({ seats }) => {
		const firstTurn = seats.find(({ id }) => id === seatId)?.turnOrder;
		const turnCount = Math.max(...seats.map(({ turnOrder }) => turnOrder ?? 0));
		return {
			seats: seats.map((seat) => ({
				...seat,
				isStartPlayer: seat.id === seatId,
				turnOrder:
					firstTurn && seat.turnOrder
						? ((seat.turnOrder - firstTurn + turnCount) % turnCount) + 1
						: seat.turnOrder,
			})),
		};
	};
}

/** `turnsById` is 1-based. An empty map clears the order and the start player. */
export function setTurnOrder(turnsById: ReadonlyMap<string, number>): PlayStep {
	return ({ seats }) => ({
		seats: seats.map((seat) => {
			const turnOrder = turnsById.get(seat.id) ?? null;
			return { ...seat, turnOrder, isStartPlayer: turnOrder === 1 };
		}),
	});
}

/** Seats these players, in this order. Someone else stays only if they already have a score. */
export function seatLineUp(
	players: readonly Player[],
	newId: () => string,
): PlayStep {
	return (values) => {
		const seats: ParticipantValues[] = [];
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
