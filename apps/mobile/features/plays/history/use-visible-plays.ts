import { startTransition, useMemo, useState } from "react";
import type { Play } from "@lidlift/core/plays/schemas";
import { filterHistory } from "@lidlift/core/stats/history-filter";
import { createPlaySearch } from "@lidlift/core/stats/play-search";
import { useLibrary } from "@/lib/library/use-library";
import type { PlaysParams } from "../use-plays-params";

interface VisiblePlays {
	visiblePlays: readonly Play[];
	/** While the search field has focus, the index is kept ready for its first keystroke. */
	setSearchFocused: (isFocused: boolean) => void;
}

export function useVisiblePlays(params: PlaysParams): VisiblePlays {
	const { game: gameId, player: playerKey, place: placeKey, period } = params;
	const query = params.q.trim();
	const { plays, games, people } = useLibrary();
	const [isSearchFocused, setIsSearchFocused] = useState(false);

	const needsSearch = isSearchFocused || query !== "";
	const search = useMemo(
		() => (needsSearch ? createPlaySearch({ plays, games, people }) : null),
		[needsSearch, plays, games, people],
	);
	const visiblePlays = useMemo(() => {
		const matches = search && query ? search(query) : plays;
		return filterHistory(matches, { gameId, playerKey, placeKey, period });
	}, [plays, search, query, gameId, playerKey, placeKey, period]);

	return {
		visiblePlays,
		setSearchFocused: (isFocused) =>
			startTransition(() => setIsSearchFocused(isFocused)),
	};
}
