import { memo } from "react";
import { addToDay } from "@lidlift/core/days";
import type { Play } from "@lidlift/core/plays/schemas";
import { busiestCount, getDailyActivity } from "@lidlift/core/stats/activity";
import { plural } from "@lidlift/core/words";
import { useToday } from "@/lib/use-today";
import { ChartCard } from "./chart-card";
import { WeekGrid } from "./week-grid";

export const RecentActivity = memo(function RecentActivity({
	plays,
}: {
	plays: readonly Play[];
}) {
	const today = useToday();
	const tomorrow = addToDay(today, 1, "day");
	const days = getDailyActivity(
		plays,
		addToDay(tomorrow, -6, "month"),
		tomorrow,
	);
	const playCount = days.reduce((sum, { count }) => sum + count, 0);
	return (
		<ChartCard title="Last 6 months" aside={plural(playCount, "play")}>
			<WeekGrid days={days} busiest={busiestCount(days)} />
		</ChartCard>
	);
});
