import { startTransition, useMemo, useState } from "react";
import type { Play } from "@lidlift/core/plays/schemas";
import { createPlaySearch } from "@lidlift/core/stats/play-search";
import { useLibrary } from "@/lib/library/use-library";
import { useFilteredPlays } from "../filter/use-filtered-plays";
import type { PlaysParams } from "../use-plays-params";

interface VisiblePlays {
	visiblePlays: readonly Play[];
	/** While the search field has focus, the index is kept ready for its first keystroke. */
	setSearchFocused: (isFocused: boolean) => void;
}

export function useVisiblePlays(params: PlaysParams): VisiblePlays {
	const query = params.q.trim();
	const { plays, games, people } = useLibrary();
	const [isSearchFocused, setIsSearchFocused] = useState(false);

	const needsSearch = isSearchFocused || query !== "";
	const search = useMemo(
		() => (needsSearch ? createPlaySearch({ plays, games, people }) : null),
		[needsSearch, plays, games, people],
	);
	const matches = useMemo(
		() => (search && query ? search(query) : plays),
		[plays, search, query],
	);
	const visiblePlays = useFilteredPlays(matches, params);

	return {
		visiblePlays,
		setSearchFocused: (isFocused) =>
			startTransition(() => setIsSearchFocused(isFocused)),
	};
}
