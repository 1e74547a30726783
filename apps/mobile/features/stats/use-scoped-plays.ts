import { useMemo } from "react";
import { narrowFilter } from "@lidlift/core/stats/play-filter";
import { useFilteredPlays } from "@/features/plays/filter/use-filtered-plays";
import {
	usePlaysParams,
	type PlaysContentProps,
} from "@/features/plays/use-plays-params";
import { useLibrary } from "@/lib/library/use-library";
import type { FigureProps } from "./figure-props";

interface ScopedPlays extends FigureProps {
	/** Its `plays` are all of the subject's, before the URL's filter. */
	filterBarProps: PlaysContentProps;
}

/** The plays of a page's subject (one game, player or group) that match the filter in the URL. */
export function useScopedPlays(
	field: "game" | "player" | "group",
	id: string,
): ScopedPlays {
	const { params, change } = usePlaysParams();
	const allPlays = useLibrary((library) => library.plays);
	const scope = useMemo(() => ({ [field]: id }), [field, id]);
	const scopedPlays = useFilteredPlays(allPlays, scope);
	return {
		plays: useFilteredPlays(scopedPlays, params),
		filter: narrowFilter(params, scope),
		filterBarProps: { params, change, plays: scopedPlays },
	};
}
