import { useEffect, useMemo, useState } from "react";
import type { Game } from "@lidlift/core/games/schemas";
import { useLibrary } from "@/lib/library/use-library";
import { useStarterCatalog } from "./use-starter-catalog";

/** With a weak signal, a request hangs instead of failing. */
const RESPONSE_TIMEOUT_MS = 2_000;

interface ServerSearchState {
	hasResponse: boolean;
	hasFailed: boolean;
}

/** True from a failure or timeout until the next response, so that the list doesn't empty at each keystroke. */
function useIsServerUnavailable({
	hasResponse,
	hasFailed,
}: ServerSearchState): boolean {
	const [isUnavailable, setIsUnavailable] = useState(false);
	const nextValue = !hasResponse && (hasFailed || isUnavailable);
	if (nextValue !== isUnavailable) setIsUnavailable(nextValue);

	useEffect(() => {
		if (hasResponse) return;
		const timer = setTimeout(() => setIsUnavailable(true), RESPONSE_TIMEOUT_MS);
		return () => clearTimeout(timer);
	}, [hasResponse]);
	return nextValue;
}

/** `games` holds the starter list's matches for `query` while the server has no response, and is otherwise undefined. */
export function useStarterResults(
	query: string,
	serverState: ServerSearchState,
): { games?: Game[]; isLoading: boolean } {
	const isNeeded = useIsServerUnavailable(serverState);
	const { data: catalog, isPending } = useStarterCatalog();
	const account = useLibrary((library) => library.account);
	const cachedGames = useLibrary((library) => library.games);
	const games = useMemo(
		() =>
			isNeeded
				? catalog?.searchStarterGames(query, { account, games: cachedGames })
				: undefined,
		[isNeeded, catalog, query, account, cachedGames],
	);
	return { games, isLoading: isNeeded && isPending };
}
