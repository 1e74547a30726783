import { foldName } from "../names";
import type { Participant } from "./schemas";
import { sumScores } from "./scores";

export type ScoredParticipant = Pick<Participant, "id" | "team" | "total"> &
	Partial<Pick<Participant, "rank">>;

/** Those who win or lose as one: a team, or a player with no team. */
export interface Side<Seat> {
	/** Identifies the side across edits: its normalized team name, or its only participant's id. */
	key: string;
	seats: Seat[];
	/** The highest `rank` value among its players. */
	rank: number | null;
	/** What its players scored between them, so a team's score can be written once or shared out. */
	total: number | null;
}

export function sidesOf<Seat extends ScoredParticipant>(
	seats: readonly Seat[],
): Side<Seat>[] {
	const sides = new Map<string | Seat, Side<Seat>>();
	for (const seat of seats) {
		const key = seat.team === null ? seat.id : `team:${foldName(seat.team)}`;
		// An importer's participants have no distinct ids yet.
		const mapKey = seat.team === null ? seat : key;
		const side = sides.get(mapKey) ?? {
			key,
			seats: [],
			rank: null,
			total: null,
		};
		side.seats.push(seat);
		if (seat.rank) side.rank = Math.max(side.rank ?? 0, seat.rank);
		if (seat.total !== null) {
			side.total = sumScores([side.total ?? 0, seat.total]);
		}
		sides.set(mapKey, side);
	}
	return [...sides.values()];
}
