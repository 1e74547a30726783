import type { ReactNode } from "react";
import {
	busiestCount,
	countPlaysBy,
	getDailyActivity,
} from "@lidlift/core/stats/activity";
import {
	firstDayOf,
	kindOf,
	shiftPeriod,
	type Period,
} from "@lidlift/core/stats/period";
import { plural } from "@lidlift/core/words";
import { getHistoryHref } from "@/features/plays/filter/filter-hrefs";
import { ChartCard } from "./chart-card";
import type { FigureProps } from "./figure-props";
import { MonthCalendar } from "./month-calendar";
import { WeekGrid } from "./week-grid";
import { YearRows } from "./year-rows";

interface ActivityProps extends FigureProps {
	onOpen: (year: Period) => void;
}

function Calendar({ plays, filter, onOpen }: ActivityProps): ReactNode {
	const { period = "" } = filter;
	if (kindOf(period) === "all" || kindOf(period) === "range")
		return <YearRows plays={plays} onOpen={onOpen} />;
	const days = getDailyActivity(
		plays,
		firstDayOf(period),
		firstDayOf(shiftPeriod(period, 1)),
	);
	if (kindOf(period) === "month") return <MonthCalendar days={days} />;
	// In one strip, a year's days would be too small to tell apart on a phone.
	return [`${period}-01`, `${period}-07`].map((month) => (
		<WeekGrid
			key={month}
			days={getDailyActivity(
				plays,
				firstDayOf(month),
				firstDayOf(shiftPeriod(month, 6)),
			)}
			busiest={busiestCount(days)}
		/>
	));
}

export function ActivityCard(props: ActivityProps): ReactNode {
	return (
		<ChartCard
			title="Activity"
			asideHref={getHistoryHref(props.filter)}
			aside={`${plural(countPlaysBy(props.plays, (day) => day).size, "day")} played`}
		>
			<Calendar {...props} />
		</ChartCard>
	);
}
