import type { Play } from "@lidlift/core/plays/schemas";
import type { PeriodStats } from "@lidlift/core/stats/period-stats";
import type { PlayFilter } from "@lidlift/core/stats/play-filter";

export interface FigureProps {
	/** The plays that match `filter`, newest first. */
	plays: readonly Play[];
	/** Each figure's link narrows this filter. */
	filter: Partial<PlayFilter>;
}

export interface PeriodFigureProps extends Pick<FigureProps, "filter"> {
	stats: PeriodStats;
}
