import { useCallback } from "react";
import { seatName, type Player } from "@lidlift/core/plays/seats";
import { useLibrary } from "@/lib/library/use-library";
import { useSession } from "@/lib/session";

interface PlayerLook {
	name: string;
	tone: "accent" | "friend" | "muted";
}

/** A player's name, and the colour that tells you, a friend and a guest apart. */
export function usePlayerLook(): (player: Player) => PlayerLook {
	const viewerId = useSession().profile.id;
	const people = useLibrary((library) => library.people);
	return useCallback(
		(player) => {
			const name = seatName(player, people, viewerId);
			if (player.profileId === null) return { name, tone: "muted" };
			return {
				name,
				tone: player.profileId === viewerId ? "accent" : "friend",
			};
		},
		[people, viewerId],
	);
}
