import { useMemo } from "react";
import { participantFields } from "@lidlift/core/plays/schemas";
import { guestKey } from "@lidlift/core/plays/seats";
import type { PublicProfile } from "@lidlift/core/profile/schemas";
import {
	filtersFromParams,
	type UrlParams,
} from "@lidlift/core/shelf/filter-params";
import { useUrlParams } from "@/lib/use-url-params";

export interface TonightPlan {
	friends: PublicProfile[];
	guestNames: string[];
	/** Includes the viewer. */
	playerCount: number;
	maxMinutes: number | undefined;
	hasGuest: (name: string) => boolean;
	toggleFriend: (friendId: string) => void;
	toggleGuest: (name: string) => void;
	setMaxMinutes: (minutes: number | undefined) => void;
}

/** Drops invalid names and repeated spellings, as the URL can be edited by hand. */
function parseGuestNames(param: UrlParams[string]): string[] {
	const names = [param]
		.flat()
		.flatMap(
			(value) => participantFields.shape.guestName.safeParse(value).data ?? [],
		);
	return [...new Map(names.map((name) => [guestKey(name), name])).values()];
}

/** Who is coming and for how long, stored in the URL. Ids that are not in `allFriends` are ignored. */
export function useTonightPlan(
	allFriends: readonly PublicProfile[],
): TonightPlan {
	const [params, setParams] = useUrlParams();
	const friendIdsText = [params.friend].flat().join();
	const friends = useMemo(
		() => allFriends.filter(({ id }) => friendIdsText.includes(id)),
		[allFriends, friendIdsText],
	);
	const friendIds = friends.map(({ id }) => id);
	const guestNames = parseGuestNames(params.guest);
	const hasGuest = (name: string) =>
		guestNames.some((guestName) => guestKey(guestName) === guestKey(name));

	return {
		friends,
		guestNames,
		playerCount: 1 + friends.length + guestNames.length,
		maxMinutes: filtersFromParams(params).maxMinutes,
		hasGuest,
		toggleFriend: (friendId) =>
			setParams({
				friend: friendIds.includes(friendId)
					? friendIds.filter((id) => id !== friendId)
					: [...friendIds, friendId],
			}),
		toggleGuest: (name) =>
			setParams({
				guest: hasGuest(name)
					? guestNames.filter((other) => guestKey(other) !== guestKey(name))
					: [...guestNames, name],
			}),
		setMaxMinutes: (minutes) => setParams({ minutes: minutes?.toString() }),
	};
}
