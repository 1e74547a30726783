import { foldName } from "../names";
import type { Participant } from "../shapes/play";
import { guestsShareAPlay } from "./refusals";

type Seat = Pick<Participant, "guestName" | "isAnonymous">;

/**
 * Renames a guest in one of the logger's own plays; onto another guest's name, that merges the two.
 * Both take the new spelling. Gives back the same play when nothing in it changes.
 */
export function renameGuest<Seated extends { participants: Seat[] }>(
	play: Seated,
	{ from, to }: { from: string; to: string },
): Seated {
	const keys = play.participants.map((seat) =>
		seat.guestName && !seat.isAnonymous ? foldName(seat.guestName) : null,
	);
	const [key, otherKey] = [...new Set([from, to].map(foldName))].filter(
		(candidate) => keys.includes(candidate),
	);
	if (otherKey) throw guestsShareAPlay(from, to);
	const changes = (seat: Seat, index: number) =>
		keys[index] === key && seat.guestName !== to;
	if (!play.participants.some(changes)) return play;
	const participants = play.participants.map((seat, index) =>
		changes(seat, index) ? { ...seat, guestName: to } : seat,
	);
	return { ...play, participants };
}
