import type { Participant, Play, PlayRule } from "./schemas";
import { sidesOf, type ScoredParticipant, type Side } from "./sides";

export type Outcome = "win" | "loss";

export type Result = Pick<
	Play,
	"rule" | "unfinished" | "nobodyWon" | "participants"
>;

/** True if `rule` compares totals and at least one exists. */
export function isDecidedByScore(
	rule: PlayRule,
	seats: readonly ScoredParticipant[],
): boolean {
	return (
		(rule === "highest" || rule === "lowest") &&
		seats.some((seat) => seat.total !== null)
	);
}

/** The ids of the participants that win by score or, in a play without scores, by rank. Ties share. */
export function proposeWinners(
	rule: PlayRule,
	seats: readonly ScoredParticipant[],
): string[] {
	if (rule === "cooperative") return [];
	const sides = sidesOf(seats);
	// Alone at the table, a score says nothing about winning.
	if (sides.length < 2) return [];
	const scored = sides.filter((side) => side.total !== null);
	const leaders = isDecidedByScore(rule, seats)
		? scored.filter(
				(side) => !scored.some((other) => outscores(other, side, rule)),
			)
		: sides.filter((side) => side.rank === 1);
	return leaders.flatMap((side) => side.seats.map((seat) => seat.id));
}

/** Only plays with a result count in win rates. */
export function hasResult(play: Result): boolean {
	return !play.unfinished && isDecided(play);
}

/** Someone won, or the play says that nobody did. */
export function isDecided(play: Result): boolean {
	return play.nobodyWon || play.participants.some((seat) => seat.isWinner);
}

/** Null when the play has no result, or the person had no seat in it. */
export function outcomeFor(play: Result, profileId: string): Outcome | null {
	const seat = play.participants.find((one) => one.profileId === profileId);
	if (!seat || !hasResult(play)) return null;
	return seat.isWinner ? "win" : "loss";
}

/** Several sides shared the win. One team, or a table that won together, is no tie. */
export function isTie(play: Result): boolean {
	if (play.unfinished || play.rule === "cooperative") return false;
	return sidesOf(play.participants).filter(hasWon).length > 1;
}

/**
 * Places by seat id: 50, 50, 40 is 1, 1, 3. Winners come first whatever they scored,
 * since a tie-break or the person may have overruled the scores. An entered rank precedes a score.
 * A participant that can't be ranked is left out.
 */
export function placesOf(play: Result): Map<string, number> {
	const places = new Map<string, number>();
	if (!hasResult(play) || play.nobodyWon || play.rule === "cooperative") {
		return places;
	}
	const sides = sidesOf(play.participants);
	for (const side of sides) {
		if (!hasWon(side) && side.total === null && side.rank === null) continue;
		const ahead = hasWon(side)
			? []
			: sides.filter(
					(other) => hasWon(other) || finishesAhead(other, side, play.rule),
				);
		for (const seat of side.seats) places.set(seat.id, ahead.length + 1);
	}
	return places;
}

export function hasWon(side: Side<Participant>): boolean {
	return side.seats.some((seat) => seat.isWinner);
}

function finishesAhead(
	side: Side<ScoredParticipant>,
	other: Side<ScoredParticipant>,
	rule: PlayRule,
): boolean {
	return side.rank !== null && other.rank !== null
		? side.rank < other.rank
		: outscores(side, other, rule);
}

export function outscores(
	side: Side<ScoredParticipant>,
	other: Side<ScoredParticipant>,
	rule: PlayRule,
): boolean {
	if (side.total === null || other.total === null) return false;
	return rule === "lowest"
		? side.total < other.total
		: side.total > other.total;
}
