import { guestsShareAPlay } from "../edits/errors";
import { guestKey, playerKey, type Player } from "./seats";

/**
 * Renames a guest in one of the logger's own plays; onto another guest's name, that merges the two.
 * Both take the new spelling. Gives back the same play when nothing in it changes.
 */
export function renameGuest<Seated extends { participants: Player[] }>(
	play: Seated,
	{ from, to }: { from: string; to: string },
): Seated {
	const keys = play.participants.map(playerKey);
	const [key, otherKey] = [...new Set([from, to].map(guestKey))].filter(
		(candidate) => keys.includes(candidate),
	);
	if (otherKey) throw guestsShareAPlay(from, to);
	const changes = (seat: Player, index: number) =>
		keys[index] === key && seat.guestName !== to;
	if (!play.participants.some(changes)) return play;
	const participants = play.participants.map((seat, index) =>
		changes(seat, index) ? { ...seat, guestName: to } : seat,
	);
	return { ...play, participants };
}
