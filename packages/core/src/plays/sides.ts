import { foldName } from "../names";
import type { Participant } from "./schemas";
import { sumScores } from "./scores";

export type ScoredSeat = Pick<Participant, "id" | "team" | "total">;

/** Those who win or lose as one: a team, or a player with no team. */
export interface Side<Seat> {
	seats: Seat[];
	/** What its players scored between them, so a team's score can be written once or shared out. */
	total: number | null;
}

export function sidesOf<Seat extends ScoredSeat>(
	seats: readonly Seat[],
): Side<Seat>[] {
	const sides = new Map<string | Seat, Side<Seat>>();
	for (const seat of seats) {
		const key = seat.team === null ? seat : foldName(seat.team);
		const side = sides.get(key) ?? { seats: [], total: null };
		side.seats.push(seat);
		if (seat.total !== null) {
			side.total = sumScores([side.total ?? 0, seat.total]);
		}
		sides.set(key, side);
	}
	return [...sides.values()];
}
