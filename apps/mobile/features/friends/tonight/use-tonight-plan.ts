import { useMemo } from "react";
import { id as idSchema } from "@lidlift/core/field-schemas";
import { GuestIndex } from "@lidlift/core/guests/guest-index";
import { participantFields } from "@lidlift/core/plays/schemas";
import {
	isSamePlayer,
	playerKey,
	toGuestPlayer,
	type Player,
} from "@lidlift/core/plays/seats";
import type { PublicProfile } from "@lidlift/core/profile/schemas";
import {
	filtersFromParams,
	type UrlParams,
} from "@lidlift/core/shelf/filter-params";
import { useFriends } from "@/features/people/use-friends";
import { useLibrary } from "@/lib/library/use-library";
import { toggleItem } from "@/lib/toggle-item";
import { useUrlParams } from "@/lib/use-url-params";

export interface TonightPlan {
	allFriends: readonly PublicProfile[];
	friends: PublicProfile[];
	guests: Player[];
	/** Includes the viewer. */
	playerCount: number;
	maxMinutes: number | undefined;
	/** The selected region of the drawn overlap. */
	region: string | undefined;
	hasGuest: (guest: Player) => boolean;
	toggleFriend: (friendId: string) => void;
	toggleGuest: (guest: Player) => void;
	toggleRegion: (region: string) => void;
	setMaxMinutes: (minutes: number | undefined) => void;
}

/** A guest's id, or the typed name of one who has no record yet. */
function toGuestParam({ guestId, guestName }: Player): string {
	return guestId ?? guestName ?? "";
}

/** Drops unknown ids, invalid names and repeats, as the URL can be edited by hand. */
function parseGuests(param: UrlParams[string], index: GuestIndex): Player[] {
	const guests = [param]
		.flat()
		.flatMap((value) => {
			if (idSchema.safeParse(value).success) return index.findById(value) ?? [];
			const name = participantFields.shape.guestName.safeParse(value).data;
			return name ? (index.findByName(name) ?? { name }) : [];
		})
		.map(toGuestPlayer);
	return [
		...new Map(guests.map((guest) => [playerKey(guest), guest])).values(),
	];
}

/** The URL of the game night form, which reads its party with `useTonightPlan`. */
export function getPlanNightHref(
	players: readonly Player[],
	title?: string,
): string {
	const params = new URLSearchParams();
	if (title) params.set("title", title);
	for (const player of players) {
		if (player.profileId) params.append("friend", player.profileId);
		else params.append("guest", toGuestParam(player));
	}
	return `/plan-night?${params}`;
}

/** Who is coming and for how long, stored in the URL. Ids of people who are not friends are ignored. */
export function useTonightPlan(): TonightPlan {
	const [params, setParams] = useUrlParams();
	const guestRecords = useLibrary((library) => library.guests);
	const guestIndex = useMemo(
		() => new GuestIndex(guestRecords.values()),
		[guestRecords],
	);
	const allFriends = useFriends();
	const friendIdsText = [params.friend].flat().join();
	const friends = useMemo(
		() => allFriends.filter(({ id }) => friendIdsText.includes(id)),
		[allFriends, friendIdsText],
	);
	const friendIds = friends.map(({ id }) => id);
	const guests = parseGuests(params.guest, guestIndex);
	const hasGuest = (guest: Player) =>
		guests.some((other) => isSamePlayer(other, guest));
	const [region] = [params.region].flat();

	return {
		allFriends,
		friends,
		guests,
		playerCount: 1 + friends.length + guests.length,
		maxMinutes: filtersFromParams(params).maxMinutes,
		region,
		hasGuest,
		toggleFriend: (friendId) =>
			setParams({
				friend: toggleItem(friendIds, friendId),
				region: undefined,
			}),
		toggleGuest(guest) {
			const nextGuests = hasGuest(guest)
				? guests.filter((other) => !isSamePlayer(other, guest))
				: [...guests, guest];
			setParams({ guest: nextGuests.map(toGuestParam) });
		},
		toggleRegion: (toggled) =>
			setParams({ region: toggled === region ? undefined : toggled }),
		setMaxMinutes: (minutes) => setParams({ minutes: minutes?.toString() }),
	};
}
