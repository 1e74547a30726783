import {
	useQuery,
	type UseQueryOptions,
	type UseQueryResult,
} from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useEffect } from "react";
import { friendRoutes } from "@lidlift/core/friends/routes";
import type { FriendList, OwnedGame } from "@lidlift/core/friends/schemas";
import type { PublicProfile } from "@lidlift/core/profile/schemas";
import { api } from "@/lib/api";
import { useLibrary } from "@/lib/library/use-library";

export const FRIEND_LIST_KEY = ["friends"];

/** Refetches when the screen regains focus, and when a sync brings a new request or friend. */
export function useFriendList(): UseQueryResult<FriendList> {
	const query = useQuery({
		queryKey: FRIEND_LIST_KEY,
		queryFn: () => api.call(friendRoutes.listFriends, {}),
	});
	const isFocused = useIsFocused();
	const people = useLibrary((library) => library.people);
	const waitingCount = useLibrary(({ account }) => account.waitingRequests);

	const { refetch } = query;
	useEffect(() => {
		if (isFocused) void refetch({ cancelRefetch: false });
	}, [isFocused, people, waitingCount, refetch]);
	return query;
}

export function getFriendShelfQuery(
	friendId: string,
): UseQueryOptions<OwnedGame[]> {
	return {
		queryKey: ["friend-shelf", friendId],
		async queryFn({ signal }) {
			const items: OwnedGame[] = [];
			let cursor: string | undefined;
			do {
				const page = await api.call(
					friendRoutes.getFriendShelf,
					{ params: { id: friendId }, query: { cursor } },
					{ signal },
				);
				items.push(...page.items);
				cursor = page.nextCursor;
			} while (cursor);
			return items;
		},
	};
}

/** Refetches when a sync changes the friendship, so that an open page loses the shelf with it. */
export function useFriendShelf(friendId: string): UseQueryResult<OwnedGame[]> {
	const query = useQuery(getFriendShelfQuery(friendId));
	const isFriend = useLibrary(({ people }) => people.get(friendId)?.isFriend);

	const { refetch } = query;
	useEffect(() => {
		void refetch({ cancelRefetch: false });
	}, [isFriend, refetch]);
	return query;
}

export function getPeopleSearchQuery(
	handle: string,
): UseQueryOptions<PublicProfile[]> {
	return {
		queryKey: ["people-search", handle],
		async queryFn({ signal }) {
			const { people } = await api.call(
				friendRoutes.searchPeople,
				{ query: { handle } },
				{ signal },
			);
			return people;
		},
	};
}
