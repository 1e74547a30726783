import type { ParticipantValues, PlayStep } from "./play-values";

const TEAM_NAMES = [..."ABCDEFGHIJKLMNOPQRSTUVWXYZ"].map(
	(letter) => `Team ${letter}`,
);

export function hasTeams(
	seats: readonly Pick<ParticipantValues, "team">[],
): boolean {
	return seats.some((seat) => seat.team !== null);
}

/** Splits the table down the middle, or ends the teams. */
export const toggleTeams: PlayStep = ({ seats }) => ({
	seats: seats.map((seat, position) => {
		const half = position < seats.length / 2 ? "Team A" : "Team B";
		return { ...seat, team: hasTeams(seats) ? null : half };
	}),
});

/** Goes through the other players' teams and one new team, and then round again. */
export function moveToNextTeam(seatId: string): PlayStep {
	return ({ seats }) => {
		const taken = seats.flatMap(({ id, team }) =>
			id !== seatId && team !== null ? team : [],
		);
		const fresh = TEAM_NAMES.filter((name) => !taken.includes(name));
		const teams = [...new Set([...taken, ...fresh.slice(0, 1)])].sort();
		return {
			seats: seats.map((seat) => {
				if (seat.id !== seatId) return seat;
				const next = (teams.indexOf(seat.team ?? "") + 1) % teams.length;
				return { ...seat, team: teams[next] ?? null };
			}),
		};
	};
}
