import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useEffect, useMemo, useState } from "react";
import { catalogRoutes } from "@lidlift/core/catalog/routes";
import type { Game } from "@lidlift/core/games/schemas";
import { listStarterIds } from "@lidlift/core/games/starter-id";
import type { RouteResponse } from "@lidlift/core/http/define-route";
import { nameMatcher } from "@lidlift/core/shelf/name-matcher";
import { byName } from "@lidlift/core/shelf/sorting";
import { api } from "@/lib/api";
import { useLibrary } from "@/lib/library/use-library";
import { useSettled } from "@/lib/use-settled";
import { useStarterResults } from "./use-starter-results";

interface GameSearchResult {
	games: Game[];
	/** More may still come. */
	searching: boolean;
	/** The server is asking BoardGameGeek too. */
	moreComing: boolean;
	error: Error | null;
	retry: () => void;
}

const TYPING_PAUSE_MS = 120;
const ASK_AGAIN_MS = 2000;
const BGG_TIMEOUT_MS = 20_000;
const BGG_ERROR = new Error(
	"BoardGameGeek isn't answering, so some games may be missing.",
);

/** A game that was added offline has its starter id on the device until the queue is sent. */
function preferQueuedGame(
	game: Game,
	cachedGames: ReadonlyMap<string, Game>,
): Game {
	const [queuedGame] = listStarterIds(game).flatMap(
		(id) => cachedGames.get(id) ?? [],
	);
	return queuedGame ?? game;
}

/** Searches the catalog, or the starter list when the server can't be reached, and the games on this device. */
export function useGameSearch(query: string): GameSearchResult {
	const q = useSettled(query, TYPING_PAUSE_MS);
	const known = useLibrary((library) => library.games);
	const [timedOutQuery, setTimedOutQuery] = useState<string>();
	const hasTimedOut = timedOutQuery === q;
	const { data, error, isFetching, isPlaceholderData, refetch } = useQuery<
		RouteResponse<typeof catalogRoutes.searchGames>
	>({
		queryKey: ["game-search", q],
		queryFn: ({ signal }) =>
			q
				? api.call(catalogRoutes.searchGames, { query: { q } }, { signal })
				: { games: [], moreComing: false },
		placeholderData: keepPreviousData,
		refetchInterval: ({ state }) =>
			!hasTimedOut &&
			state.status === "success" &&
			state.data?.moreComing === true &&
			ASK_AGAIN_MS,
	});

	const starterResults = useStarterResults(q, {
		hasResponse: data !== undefined && !isPlaceholderData,
		hasFailed: error !== null,
	});
	const catalogGames = starterResults.games ?? data?.games;

	const games = useMemo(() => {
		const found = (catalogGames ?? []).map((game) =>
			preferQueuedGame(game, known),
		);
		const foundIds = new Set(found.map(({ id }) => id));
		const onDevice = q
			? [...known.values()].filter(nameMatcher(q)).sort(byName)
			: [];
		return [
			...new Set(found),
			...onDevice.filter(({ id }) => !foundIds.has(id)),
		];
	}, [catalogGames, known, q]);

	const isBggPending = !error && data?.moreComing === true;
	const hasBggFailed = !error && !isFetching && data?.bggFailed === true;
	const moreComing = isBggPending && !hasTimedOut;
	useEffect(() => {
		if (!moreComing) return;
		const timer = setTimeout(() => setTimedOutQuery(q), BGG_TIMEOUT_MS);
		return () => clearTimeout(timer);
	}, [moreComing, q]);

	return {
		games,
		searching:
			q !== query || isFetching || moreComing || starterResults.isLoading,
		moreComing,
		error: hasBggFailed || (isBggPending && hasTimedOut) ? BGG_ERROR : error,
		retry() {
			setTimedOutQuery(undefined);
			void refetch();
		},
	};
}
