import type { Library } from "../library";
import {
	profilePlayer,
	reseat,
	toGuestPlayer,
	type Player,
} from "../plays/seats";
import type { Party } from "./party-schema";

/** The members of `party` as players for a new play. Deleted guests and unknown profiles are omitted. */
export function listPartyPlayers(
	{ profileIds, guestIds }: Party,
	{ account, people, guests }: Pick<Library, "account" | "people" | "guests">,
): Player[] {
	return [
		...profileIds
			.filter((id) => people.has(id))
			.map((id) => reseat(profilePlayer(id), people, account.profile.id)),
		...guestIds.flatMap((id) => guests.get(id) ?? []).map(toGuestPlayer),
	];
}

/** Omits the players who have neither a profile id nor a guest id. */
export function toParty(players: readonly Player[]): Party {
	return {
		profileIds: players.flatMap(({ profileId }) => profileId ?? []),
		guestIds: players.flatMap(({ guestId }) => guestId ?? []),
	};
}

export function replacePartyGuest<Fields extends Party>(
	party: Fields,
	guestId: string,
	profileId: string,
): Fields {
	if (!party.guestIds.includes(guestId)) return party;
	return {
		...party,
		profileIds: [...new Set([...party.profileIds, profileId])],
		guestIds: party.guestIds.filter((id) => id !== guestId),
	};
}
