import { GuestIndex } from "@lidlift/core/guests/guest-index";
import { toParty } from "@lidlift/core/people/party";
import type { Party } from "@lidlift/core/people/party-schema";
import { toGuestPlayer, type Player } from "@lidlift/core/plays/seats";
import { useCollection } from "@/lib/library/use-collection";
import { useCreateGuest } from "./use-create-guest";

/** A party stores guest ids, so the returned function first creates a record for each typed name. */
export function useResolveParty(): (
	players: readonly Player[],
) => Promise<Party> {
	const guests = useCollection("guests");
	const createGuest = useCreateGuest();

	async function resolveGuest(player: Player): Promise<Player> {
		if (player.guestName === null) return player;
		const index = new GuestIndex(guests);
		const guest =
			index.findById(player.guestId) ?? index.findByName(player.guestName);
		return guest
			? toGuestPlayer(guest)
			: createGuest({ name: player.guestName });
	}

	return async (players) =>
		toParty(await Promise.all(players.map(resolveGuest)));
}
