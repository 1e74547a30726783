import { formatDecimal } from "@lidlift/core/formats";
import type { Filters } from "@lidlift/core/shelf/filters";
import { plural } from "@lidlift/core/words";

export type FilterKey = keyof Filters;

/** In display order. */
export const FILTER_NAMES: Record<FilterKey, string> = {
	players: "Players",
	maxMinutes: "Time",
	tags: "Tags",
	difficulty: "Difficulty",
	bestAt: "Best at",
};

/** The value of each filter that is on, as its chip shows it. */
export function describeFilters({
	players,
	bestAt,
	maxMinutes,
	difficulty,
	tags = [],
}: Filters): Record<FilterKey, string | undefined> {
	return {
		players: players ? plural(players, "player") : undefined,
		bestAt: bestAt ? `Best at ${bestAt}` : undefined,
		maxMinutes: maxMinutes ? `≤ ${maxMinutes} min` : undefined,
		difficulty:
			difficulty &&
			`${formatDecimal(difficulty.min)}–${formatDecimal(difficulty.max)} of 5`,
		tags: tags.length > 1 ? plural(tags.length, "tag") : tags[0],
	};
}
