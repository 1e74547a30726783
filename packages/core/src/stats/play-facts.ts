// Statistics and the filter share these definitions, so that a figure and the plays behind it agree.
import { memoizeByIdentity } from "../memoize-by-identity";
import { hasResult, hasWon, type Outcome } from "../plays/results";
import type { Participant, Play } from "../plays/schemas";
import { playerKey } from "../plays/seats";
import { sidesOf } from "../plays/sides";

export type PlayMode = "solo" | "cooperative" | "competitive";

export function findParticipant(
	play: Play,
	key: string,
): Participant | undefined {
	return play.participants.find((player) => playerKey(player) === key);
}

export function hasPlayer(play: Play, key: string): boolean {
	return findParticipant(play, key) !== undefined;
}

/** Null if the play has no result, or no participant has the player key `key`. */
export function getPlayerOutcome(play: Play, key: string): Outcome | null {
	const participant = findParticipant(play, key);
	if (!participant || !hasResult(play)) return null;
	return participant.isWinner ? "win" : "loss";
}

/** One person against bots is solo. Null if the play has no people and is not co-operative. */
export function getPlayMode(
	play: Play,
	botIds: ReadonlySet<string>,
): PlayMode | null {
	const personCount = play.participants.filter(
		({ guestId }) => !guestId || !botIds.has(guestId),
	).length;
	if (personCount === 1) return "solo";
	if (play.rule === "cooperative") return "cooperative";
	return personCount === 0 ? null : "competitive";
}

export function getTurnOrder({
	turnOrder,
	isStartPlayer,
}: Participant): number | null {
	return turnOrder ?? (isStartPlayer ? 1 : null);
}

/**
 * Each player's probability of winning if the winners were drawn at random: winning sides ÷ sides.
 * Null unless at least two sides competed and one of them won.
 */
export const getWinChance = memoizeByIdentity((play: Play): number | null => {
	if (!hasResult(play) || play.nobodyWon || play.rule === "cooperative")
		return null;
	const { participants } = play;
	// sidesOf is most of a league table's cost, and without teams each participant is a side.
	const sideResults = participants.some(({ team }) => team !== null)
		? sidesOf(participants).map(hasWon)
		: participants.map(({ isWinner }) => isWinner);
	if (sideResults.length < 2) return null;
	return sideResults.filter(Boolean).length / sideResults.length;
});
