import { isDecided } from "@lidlift/core/plays/results";
import type { Participant, Play } from "@lidlift/core/plays/schemas";
import { getPlayerNameKey } from "@lidlift/core/plays/seats";

/** How sure it is that two records of one game on one day tell of the same play, the surest first. */
export const LIKENESSES = [
	"sameScores",
	"samePlayers",
	"nothingAgainst",
] as const;

export function counterpart(
	participant: Participant,
	play: Play,
): Participant | undefined {
	const key = getPlayerNameKey(participant);
	return key === null
		? undefined
		: play.participants.find((other) => getPlayerNameKey(other) === key);
}

function contradict(a: Play, b: Play): boolean {
	const bothDecided = [a, b].every(isDecided);
	return a.participants.some((participant) => {
		const other = counterpart(participant, b);
		if (!other || counterpart(participant, a) !== participant) return false;
		if (participant.total !== null && other.total !== null)
			return participant.total !== other.total;
		return bothDecided && participant.isWinner !== other.isWinner;
	});
}

function scoresOf(play: Play): string {
	return play.participants
		.flatMap((participant) => participant.total ?? [])
		.sort()
		.join();
}

/** A source that does not know which player is the importer has one guest more than one that does. */
function guestsAreAmong(a: Play, b: Play): boolean {
	return a.participants.every(
		(participant) =>
			participant.profileId ||
			participant.isAnonymous ||
			counterpart(participant, b),
	);
}

export function likeness(a: Play, b: Play): (typeof LIKENESSES)[number] | null {
	if (contradict(a, b)) return null;
	const [scoresA, scoresB] = [scoresOf(a), scoresOf(b)];
	const haveSamePlayers =
		a.participants.length === b.participants.length &&
		(guestsAreAmong(a, b) || guestsAreAmong(b, a));
	const shareAPlayer =
		haveSamePlayers ||
		a.participants.some((participant) => counterpart(participant, b));
	if (scoresA && scoresA === scoresB && shareAPlayer) return "sameScores";

	if (a.durationMin && b.durationMin && a.durationMin !== b.durationMin)
		return null;
	if (a.participants.length === 0 || b.participants.length === 0)
		return a.playedOn ? "nothingAgainst" : null;
	return haveSamePlayers ? "samePlayers" : null;
}
