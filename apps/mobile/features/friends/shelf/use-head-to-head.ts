import { useMemo } from "react";
import {
	getHeadToHead,
	type HeadToHead,
} from "@lidlift/core/friends/head-to-head";
import { useLibrary } from "@/lib/library/use-library";
import { useSession } from "@/lib/session";

export function useHeadToHead(friendId: string): HeadToHead {
	const viewerId = useSession().profile.id;
	const plays = useLibrary((library) => library.plays);
	return useMemo(
		() => getHeadToHead(plays, viewerId, friendId),
		[plays, viewerId, friendId],
	);
}
