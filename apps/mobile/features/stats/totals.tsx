import type { ReactNode } from "react";
import { formatCount } from "@lidlift/core/formats";
import { countPlaysBy } from "@lidlift/core/stats/activity";
import { describeWinRate } from "@lidlift/core/stats/win-record";
import { StatCells, type StatCell } from "@lidlift/ui/stat-cells";
import { getHistoryHref } from "@/features/plays/filter/filter-hrefs";
import { useLibrary } from "@/lib/library/use-library";
import type { PeriodFigureProps } from "./figure-props";

/** Omits the figures that say nothing yet, so a short history gets a short table. */
export function Totals({ stats, filter }: PeriodFigureProps): ReactNode {
	const profileId = useLibrary(({ account }) => account.profile.id);
	const hours = stats.minutes / 60;
	const cells: StatCell[] = [
		{
			label: stats.plays.length === 1 ? "Play" : "Plays",
			value: formatCount(stats.plays.length),
			href: getHistoryHref(filter),
		},
		{
			label: stats.games.length === 1 ? "Game" : "Games",
			value: formatCount(stats.games.length),
			href: getHistoryHref(filter),
		},
		{
			label: "Win rate",
			value: describeWinRate(stats),
			tone: "win",
			href: getHistoryHref(filter, { player: profileId, subset: "decided" }),
		},
	];
	if (hours > 0)
		cells.push({
			label: "Hours",
			value: formatCount(Number(hours.toFixed(hours < 10 ? 1 : 0))),
			href: getHistoryHref(filter, { subset: "timed" }),
		});
	// Over all time, every game is new, so the days played complete the second row instead.
	if (filter.period)
		cells.push({
			label: "New games",
			value: formatCount(stats.newGames),
			href: getHistoryHref(filter, { subset: "newGames" }),
		});
	else if (hours > 0 || stats.hIndex > 1)
		cells.push({
			label: "Days",
			value: formatCount(countPlaysBy(stats.plays, (day) => day).size),
			href: getHistoryHref(filter),
		});
	if (stats.hIndex > 1)
		cells.push({
			label: "H-index",
			value: stats.hIndex,
			tone: "accent",
			href: getHistoryHref(filter, { subset: "hIndex" }),
		});
	return <StatCells cells={cells} columns={cells.length === 4 ? 2 : 3} />;
}
