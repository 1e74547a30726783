import { useMemo } from "react";
import { guestKey } from "@lidlift/core/guests/guest-index";
import {
	seatName,
	toGuestPlayer,
	type Player,
} from "@lidlift/core/plays/seats";
import { plural } from "@lidlift/core/words";
import { useAllGuests } from "@/features/people/use-guests";
import { useMembers, type Member } from "@/features/people/use-members";
import { useRecentPlayers } from "@/features/people/use-recent-players";
import { useLibrary } from "@/lib/library/use-library";

export interface PlayerChoice {
	player: Player;
	name: string;
	hint: string;
	/** A household member who is not a friend. They can't be tagged, so `player` is a guest with their name. */
	housemate?: Member;
}

/** Housemates who are not friends yet, then friends and guests with recent company first. */
export function usePlayerChoices(): PlayerChoice[] {
	const people = useLibrary((library) => library.people);
	const members = useMembers();
	const guests = useAllGuests();
	const recentPlayers = useRecentPlayers();

	return useMemo(() => {
		const guestsById = new Map(guests.map((guest) => [guest.id, guest]));
		function describePlayer({ profileId, guestId }: Player): string {
			const guest = guestsById.get(guestId ?? "");
			if (guest)
				return `${guest.isBot ? "Bot" : "Guest"} · ${plural(guest.playCount, "play")}`;
			const member = members.find(({ id }) => id === profileId);
			if (member?.isYou) return "You";
			return `${member ? "Housemate" : "Friend"} · @${people.get(profileId ?? "")?.handle}`;
		}

		const housemates = members
			.filter(({ isYou, isFriend }) => !isYou && !isFriend)
			.map((housemate) => {
				const name = housemate.displayName;
				const guest = guests.find(
					(other) => guestKey(other.name) === guestKey(name),
				);
				return {
					player: toGuestPlayer(guest ?? { name }),
					name,
					hint: "Housemate · a guest until you are friends",
					housemate,
				};
			});
		const housemateGuestIds = new Set(
			housemates.flatMap(({ player }) => player.guestId ?? []),
		);
		const others = recentPlayers
			.filter(({ guestId }) => !housemateGuestIds.has(guestId ?? ""))
			.map((player) => ({
				player,
				name: seatName(player, people),
				hint: describePlayer(player),
			}));
		return [...housemates, ...others];
	}, [people, members, guests, recentPlayers]);
}
