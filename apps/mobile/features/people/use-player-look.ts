import { use, useCallback } from "react";
import type { Library } from "@lidlift/core/library";
import { memoizeByIdentity } from "@lidlift/core/memoize-by-identity";
import {
	PlayerStyleIndex,
	type PlayerStyle,
} from "@lidlift/core/people/player-styles";
import { seatName, type Player } from "@lidlift/core/plays/seats";
import { IsPictureContext } from "@/features/pictures/picture-context";
import { useLibrary } from "@/lib/library/use-library";

export interface PlayerLook extends PlayerStyle {
	name: string;
	/** Accent for the viewer, friend for another account, muted for a guest. */
	tone: "accent" | "friend" | "muted";
}

// Building the index reads every play, so all components share one until an input changes.
const getMemoizedIndex = memoizeByIdentity((account: Library["account"]) =>
	memoizeByIdentity((people: Library["people"]) =>
		memoizeByIdentity((guests: Library["guests"]) => {
			let latestIndex: PlayerStyleIndex | undefined;
			return memoizeByIdentity((plays: Library["plays"]) => {
				const source = { account, people, guests, plays };
				latestIndex = new PlayerStyleIndex(source, latestIndex);
				return latestIndex;
			});
		}),
	),
);

export function getStyleIndex({
	account,
	people,
	guests,
	plays,
}: Pick<Library, "account" | "people" | "guests" | "plays">): PlayerStyleIndex {
	return getMemoizedIndex(account)(people)(guests)(plays);
}

/** Returns a function that gives a player's name, color and initials. */
export function usePlayerLook(): (player: Player) => PlayerLook {
	const account = useLibrary((library) => library.account);
	const people = useLibrary((library) => library.people);
	const guests = useLibrary((library) => library.guests);
	const plays = useLibrary((library) => library.plays);
	const styles = getStyleIndex({ account, people, guests, plays });
	const viewerId = account.profile.id;
	const isPicture = use(IsPictureContext);
	return useCallback(
		(player) => {
			const accountTone = player.profileId === viewerId ? "accent" : "friend";
			return {
				...styles.getStyle(player),
				name: seatName(player, people, isPicture ? undefined : viewerId),
				tone: player.profileId === null ? "muted" : accountTone,
			};
		},
		[styles, people, viewerId, isPicture],
	);
}
