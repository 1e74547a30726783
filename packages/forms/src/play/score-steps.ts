import type { Game } from "@lidlift/core/games/schemas";
import type { ScoreSheet } from "@lidlift/core/plays/habits";
import { PLAIN_SCORE } from "@lidlift/core/plays/schemas";
import type { PlayStep, PlayValues } from "./play-values";
import { hasScores } from "./player-steps";
import { chooseRule } from "./result-steps";

/** One box of the score sheet. */
export interface Cell {
	seatId: string;
	row: number;
}

export function isPlainSheet(categories: readonly string[]): boolean {
	return categories.every((name, row) => row === 0 && name === PLAIN_SCORE);
}

export function typeScore({ seatId, row }: Cell, typed: string): PlayStep {
	return ({ seats }) => ({
		seats: seats.map((seat) => {
			if (seat.id !== seatId) return seat;
			const scores = seat.scores.map((was, at) => (at === row ? typed : was));
			return { ...seat, scores };
		}),
	});
}

/** Scores are called out category by category, once round the table for each. */
export function cellAfter(
	{ seats, categories }: PlayValues,
	{ seatId, row }: Cell,
): Cell | null {
	const neighbour = seats[seats.findIndex((seat) => seat.id === seatId) + 1];
	if (neighbour) return { seatId: neighbour.id, row };
	const [first] = seats;
	return first && row + 1 < categories.length
		? { seatId: first.id, row: row + 1 }
		: null;
}

/** The first category takes the place of a plain score that nobody has filled in. */
export function addCategory(name: string): PlayStep {
	return ({ categories, seats }) =>
		isPlainSheet(categories) && !seats.some(hasScores)
			? { categories: [name] }
			: {
					categories: [...categories, name],
					seats: seats.map((seat) => ({
						...seat,
						scores: [...seat.scores, ""],
					})),
				};
}

export function renameCategory(row: number, name: string): PlayStep {
	return ({ categories }) => ({
		categories: categories.map((was, at) => (at === row ? name : was)),
	});
}

/** The last category turns back into the plain score, and keeps its figures. */
export function removeCategory(row: number): PlayStep {
	const stays = (_: string, at: number) => at !== row;
	return ({ categories, seats }) =>
		categories.length === 1
			? { categories: [PLAIN_SCORE] }
			: {
					categories: categories.filter(stays),
					seats: seats.map((seat) => ({
						...seat,
						scores: seat.scores.filter(stays),
					})),
				};
}

/** Brings the game's own score sheet along, unless scores have been typed into this one. */
export function chooseGame(game: Game, sheet: ScoreSheet): PlayStep {
	return (values) => {
		if (game.id === values.game.id) return {};
		if (values.seats.some(hasScores)) return { game, expansions: [] };
		const scores = sheet.categories.map(() => "");
		return {
			game,
			expansions: [],
			categories: sheet.categories,
			seats: values.seats.map((seat) => ({ ...seat, scores })),
			...chooseRule(sheet.rule)(values),
		};
	};
}
