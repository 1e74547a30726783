import { useQueries, type UseQueryResult } from "@tanstack/react-query";
import { useMemo } from "react";
import type { OwnedGame } from "@lidlift/core/friends/schemas";
import { listShelfCopies } from "@lidlift/core/friends/shelf-copies";
import { planTonight, type TonightGame } from "@lidlift/core/friends/tonight";
import { findAwayGameIds } from "@lidlift/core/loans/open-loans";
import { getFriendShelfQuery } from "@/features/people/friend-queries";
import { useLibrary } from "@/lib/library/use-library";
import { useLoadState } from "@/lib/library/use-load-state";
import { useToday } from "@/lib/use-today";
import { useGameHistory } from "../use-game-history";
import type { TonightPlan } from "./use-tonight-plan";

interface TonightGames {
	/** Undefined until every shelf has loaded. */
	result:
		| { games: TonightGame[]; unknownCount: number; awayGames: TonightGame[] }
		| undefined;
	error: Error | null;
	refetch: () => void;
}

function combineShelfQueries(queries: UseQueryResult<OwnedGame[]>[]) {
	return {
		friendShelves: queries.map(({ data }) => data),
		error: queries.find(({ error }) => error)?.error ?? null,
		refetch: () => queries.forEach((query) => void query.refetch()),
	};
}

export function useTonightGames({
	friends,
	playerCount,
	maxMinutes,
}: TonightPlan): TonightGames {
	const today = useToday();
	const { shelf, games, account, loans, copies } = useLibrary();
	const viewerId = account.profile.id;
	// The sections depend on the play history, which loads after the shelf.
	const loadState = useLoadState("plays");
	const getHistory = useGameHistory();
	const { friendShelves, error, refetch } = useQueries({
		queries: friends.map(({ id }) => getFriendShelfQuery(id)),
		combine: combineShelfQueries,
	});
	const isLoaded = loadState.ready && !friendShelves.includes(undefined);

	const shelves = useMemo(() => {
		if (!isLoaded) return undefined;
		const awayGameIds = findAwayGameIds(loans, copies);
		const myItems = listShelfCopies({ shelf, games }, "owned").map((item) => ({
			...item,
			isAway: awayGameIds.has(item.game.id),
		}));
		return [
			{ ownerId: viewerId, items: myItems },
			...friends.map(({ id }, index) => ({
				ownerId: id,
				items: friendShelves[index] ?? [],
			})),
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
	return { result, error: error ?? loadState.error, refetch };
}
