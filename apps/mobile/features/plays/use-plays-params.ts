import { useMemo } from "react";
import type { Play } from "@lidlift/core/plays/schemas";
import { readPeriod } from "@lidlift/core/stats/period";
import {
	FILTER_FIELDS,
	type PlayFilter,
} from "@lidlift/core/stats/play-filter";
import { useUrlParams } from "@/lib/use-url-params";

export type PlaysParams = PlayFilter & Record<"view" | "q", string>;

export interface PlaysViewProps {
	params: PlaysParams;
	change: (changes: Partial<PlaysParams>) => void;
}

export interface PlaysContentProps extends PlaysViewProps {
	plays: readonly Play[];
}

const PARAM_NAMES = ["view", "q", ...FILTER_FIELDS];

/** The play filter in the URL query, with the Plays tab's view and History's search text. */
export function usePlaysParams(): PlaysViewProps {
	const [urlParams, setUrlParams] = useUrlParams();
	return useMemo(() => {
		const params = Object.fromEntries(
			PARAM_NAMES.map((name) => [name, String(urlParams[name] ?? "")]),
		) as PlaysParams;
		return {
			params: { ...params, period: readPeriod(params.period) },
			change: (changes) =>
				setUrlParams(
					Object.fromEntries(
						Object.entries(changes).map(([name, value]) => [
							name,
							value || undefined,
						]),
					),
				),
		};
	}, [urlParams, setUrlParams]);
}
