import type { Library } from "../library";
import { foldName } from "../names";
import type { Participant } from "./schemas";

/** Who sits in a seat. */
export type Player = Pick<
	Participant,
	"profileId" | "guestName" | "isAnonymous"
>;

/** Given the viewer's id, their own seat reads "You". */
export function seatName(
	player: Player,
	people: Library["people"],
	viewerId?: string,
): string {
	if (player.profileId === null) return player.guestName ?? "Guest";
	if (player.profileId === viewerId) return "You";
	return people.get(player.profileId)?.displayName ?? "Former player";
}

// Folding is slow beside a look-up, and the same few names fill thousands of seats.
const guestKeys = new Map<string, string>();
const MOST_GUEST_KEYS = 10_000;

export function guestKey(name: string): string {
	let key = guestKeys.get(name);
	if (key === undefined) {
		if (guestKeys.size >= MOST_GUEST_KEYS) guestKeys.clear();
		key = `guest:${foldName(name)}`;
		guestKeys.set(name, key);
	}
	return key;
}

/** The same for one player in every play: their profile id, or "guest:jon". An anonymous seat has none. */
export function playerKey(player: Player): string | null {
	if (player.profileId !== null) return player.profileId;
	if (player.isAnonymous || player.guestName === null) return null;
	return guestKey(player.guestName);
}

export function guestPlayer(guestName: string): Player {
	return { profileId: null, guestName, isAnonymous: false };
}

export function profilePlayer(profileId: string): Player {
	return { profileId, guestName: null, isAnonymous: false };
}

/** The same player for a new play. Only friends can be tagged, so anyone else sits down as a guest. */
export function reseat(
	player: Player,
	people: Library["people"],
	loggerId: string,
): Player {
	const { profileId, guestName, isAnonymous } = player;
	const canStay =
		profileId === null ||
		profileId === loggerId ||
		people.get(profileId)?.isFriend;
	return canStay
		? { profileId, guestName, isAnonymous }
		: guestPlayer(seatName(player, people));
}
