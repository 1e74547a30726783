import { guestKey } from "../guests/guest-index";
import type { Library } from "../library";
import type { Participant } from "./schemas";

/** Who sits in a seat. */
export type Player = Pick<
	Participant,
	"profileId" | "guestId" | "guestName" | "isAnonymous"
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

/** The same for one player in every play: the profile id, the guest id, or "guest:jon" for a guest who has none yet. Null if anonymous. */
export function playerKey(player: Player): string | null {
	return player.guestId ?? getPlayerNameKey(player);
}

/** `playerKey` without guest ids, for comparing with a source that has only names. */
export function getPlayerNameKey(player: Player): string | null {
	if (player.profileId !== null) return player.profileId;
	if (player.isAnonymous || player.guestName === null) return null;
	return guestKey(player.guestName);
}

/** Guests are compared by id, or by name if either has none. */
export function isSamePlayer(a: Player, b: Player): boolean {
	const getKey = a.guestId && b.guestId ? playerKey : getPlayerNameKey;
	return getKey(a) !== null && getKey(a) === getKey(b);
}

export function toPlayer({
	profileId,
	guestId = null,
	guestName,
	isAnonymous,
}: Player): Player {
	return { profileId, guestId, guestName, isAnonymous };
}

export function toGuestPlayer({
	id,
	name,
}: {
	id?: string | null;
	name: string;
}): Player {
	return { ...guestPlayer(name), guestId: id ?? null };
}

export function guestPlayer(guestName: string): Player {
	return { profileId: null, guestId: null, guestName, isAnonymous: false };
}

export function profilePlayer(profileId: string): Player {
	return { profileId, guestId: null, guestName: null, isAnonymous: false };
}

/** The same player for a new play. Only friends can be tagged, so anyone else sits down as a guest. */
export function reseat(
	player: Player,
	people: Library["people"],
	loggerId: string,
): Player {
	const { profileId } = player;
	const canStay =
		profileId === null ||
		profileId === loggerId ||
		people.get(profileId)?.isFriend;
	return canStay ? toPlayer(player) : guestPlayer(seatName(player, people));
}
