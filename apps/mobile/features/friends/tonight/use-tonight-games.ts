import { useQueries, type UseQueryResult } from "@tanstack/react-query";
import { useMemo } from "react";
import type { OwnedGame } from "@lidlift/core/friends/schemas";
import { listShelfCopies } from "@lidlift/core/friends/shelf-copies";
import { planTonight, type OwnerShelf } from "@lidlift/core/friends/tonight";
import { findAwayGameIds } from "@lidlift/core/loans/open-loans";
import { getFriendShelfQuery } from "@/features/people/friend-queries";
import { useLibrary } from "@/lib/library/use-library";
import { useLoadState } from "@/lib/library/use-load-state";
import { useOnline } from "@/lib/library/use-online";
import { useToday } from "@/lib/use-today";
import { useGameHistory } from "../use-game-history";
import type { TonightPlan } from "./use-tonight-plan";

interface TonightGames {
	/** The viewer's first, without those that failed to load. Undefined while one is loading. */
	shelves: OwnerShelf[] | undefined;
	result: ReturnType<typeof planTonight> | undefined;
	/** Why the viewer's own library failed to load. */
	error: Error | null;
	refetch: () => void;
}

function combineShelfQueries(queries: UseQueryResult<OwnedGame[]>[]) {
	return {
		friendShelves: queries.map(({ data }) => data),
		isPending: queries.some(({ isPending }) => isPending),
		refetch: () => queries.forEach((query) => void query.refetch()),
	};
}

export function useTonightGames({
	friends,
	playerCount,
	maxMinutes,
}: Pick<TonightPlan, "friends" | "playerCount" | "maxMinutes">): TonightGames {
	const today = useToday();
	const isOnline = useOnline();
	const { shelf, games, account, loans, copies } = useLibrary();
	const viewerId = account.profile.id;
	// The sections depend on the play history, which loads after the shelf.
	const loadState = useLoadState("plays");
	const getHistory = useGameHistory();
	const { friendShelves, isPending, refetch } = useQueries({
		queries: friends.map(({ id }) => getFriendShelfQuery(id)),
		combine: combineShelfQueries,
	});
	const isLoaded = loadState.ready && !(isPending && isOnline);

	const shelves = useMemo(() => {
		if (!isLoaded) return undefined;
		const awayGameIds = findAwayGameIds(loans, copies);
		const myItems = listShelfCopies({ shelf, games }, "owned").map((item) => ({
			...item,
			isAway: awayGameIds.has(item.game.id),
		}));
		return [
			{ ownerId: viewerId, items: myItems },
			...friends.flatMap(({ id }, index) => {
				const items = friendShelves[index];
				return items ? { ownerId: id, items } : [];
			}),
		];
	}, [isLoaded, viewerId, shelf, games, loans, copies, friends, friendShelves]);

	const result = useMemo(
		() =>
			shelves &&
			planTonight(shelves, {
				filters: { players: playerCount, maxMinutes },
				getHistory,
				viewerId,
				today,
			}),
		[shelves, playerCount, maxMinutes, getHistory, viewerId, today],
	);

	return { shelves, result, error: loadState.error, refetch };
}
