import { useMemo } from "react";
import type { Play } from "@lidlift/core/plays/schemas";
import { readPeriod } from "@lidlift/core/stats/period";
import { useUrlParams } from "@/lib/use-url-params";

export type PlaysParams = Record<
	"view" | "q" | "game" | "player" | "place" | "period" | "stats",
	string
>;

export interface PlaysViewProps {
	params: PlaysParams;
	change: (changes: Partial<PlaysParams>) => void;
}

export interface PlaysContentProps extends PlaysViewProps {
	plays: readonly Play[];
}

/** The Plays tab's state in the URL query. History (`period`) and Stats (`stats`) have separate periods. */
export function usePlaysParams(): PlaysViewProps {
	const [params, setParams] = useUrlParams();
	return useMemo(() => {
		const read = (name: keyof PlaysParams): string =>
			String(params[name] ?? "");
		return {
			params: {
				view: read("view"),
				q: read("q"),
				game: read("game"),
				player: read("player"),
				place: read("place"),
				period: readPeriod(read("period")),
				stats: readPeriod(read("stats")),
			},
			change: (changes) =>
				setParams(
					Object.fromEntries(
						Object.entries(changes).map(([name, value]) => [
							name,
							value || undefined,
						]),
					),
				),
		};
	}, [params, setParams]);
}

/** History with these filters and no others. */
export function historyWith(
	filters: Partial<PlaysParams>,
): Partial<PlaysParams> {
	return {
		view: "",
		q: "",
		game: "",
		player: "",
		place: "",
		period: "",
		...filters,
	};
}
