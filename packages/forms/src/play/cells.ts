import { limits } from "@lidlift/core/limits";
import {
	getRoundCategory,
	isRoundSheet,
} from "@lidlift/core/plays/round-sheet";
import type { ParticipantValues, PlayValues } from "./play-values";

/** One box of the score sheet. */
export interface Cell {
	seatId: string;
	/** An index into `categories`, or `TOTAL_ROW`. */
	row: number;
}

export const TOTAL_ROW = -1;

export function hasRowScores(seat: ParticipantValues): boolean {
	return seat.scores.some((typed) => typed.trim() !== "");
}

export function usesTypedTotal(seat: ParticipantValues): boolean {
	return seat.typedTotal.trim() !== "" && !hasRowScores(seat);
}

export function hasScores(seat: ParticipantValues): boolean {
	return hasRowScores(seat) || usesTypedTotal(seat);
}

export function getCellText(
	{ seats }: PlayValues,
	{ seatId, row }: Cell,
): string {
	const seat = seats.find(({ id }) => id === seatId);
	return (row === TOTAL_ROW ? seat?.typedTotal : seat?.scores[row]) ?? "";
}

export function getRowName({ categories }: PlayValues, row: number): string {
	return row === TOTAL_ROW
		? "Total"
		: (categories[row] ?? getRoundCategory(row));
}

/** The number of rows up to the last one that has a score. */
export function countStartedRows({ seats }: PlayValues): number {
	return Math.max(
		0,
		...seats.map(
			({ scores }) =>
				scores.map((typed) => typed.trim() !== "").lastIndexOf(true) + 1,
		),
	);
}

/** The index of the round in progress. It equals `categories.length` once the last round is complete. */
export function getCurrentRow(values: PlayValues): number {
	const lastRow = countStartedRows(values) - 1;
	const isComplete = values.seats.every(({ scores }) =>
		scores[lastRow]?.trim(),
	);
	return lastRow < 0 || isComplete ? lastRow + 1 : lastRow;
}

/** The rows that can be typed into. A round sheet always has a blank one, which `typeScore` adds when it is used. */
export function countRows(values: PlayValues): number {
	const { categories } = values;
	const roundCount = isRoundSheet(categories)
		? countStartedRows(values) + 1
		: 0;
	return Math.max(
		categories.length,
		Math.min(roundCount, limits.categoriesPerPlay),
	);
}

/** Scores are called out category by category, once round the table for each. */
export function cellAfter(
	values: PlayValues,
	{ seatId, row }: Cell,
): Cell | null {
	const { seats } = values;
	const nextParticipant = seats
		.slice(seats.findIndex((seat) => seat.id === seatId) + 1)
		.find((seat) => row !== TOTAL_ROW || !hasRowScores(seat));
	if (nextParticipant) return { seatId: nextParticipant.id, row };
	const [first] = seats;
	return first && row !== TOTAL_ROW && row + 1 < countRows(values)
		? { seatId: first.id, row: row + 1 }
		: null;
}
