import type { HeatLevel } from "@lidlift/core/stats/activity";
import { useColors, useScheme } from "@lidlift/ui/lib/theme";

/** A fill for each level, with the ink that can be read on it. */
export function useHeatColors(): Record<
	HeatLevel,
	{ fill: string; ink: string }
> {
	const { raised, primary, accent, muted, text, white, card } = useColors();
	const dark = useScheme() === "dark";
	return {
		0: { fill: raised, ink: muted },
		1: { fill: `${primary}${dark ? "90" : "45"}`, ink: text },
		2: dark
			? { fill: primary, ink: white }
			: { fill: `${primary}90`, ink: text },
		3: { fill: accent, ink: card },
	};
}
