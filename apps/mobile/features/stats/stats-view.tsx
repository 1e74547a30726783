import { useMemo, type ReactNode } from "react";
import { describePeriod } from "@lidlift/core/stats/period";
import {
	periodStats,
	type PeriodStats,
} from "@lidlift/core/stats/period-stats";
import { describeWinRate } from "@lidlift/core/stats/win-record";
import { formatCount } from "@lidlift/core/words";
import { Columns } from "@lidlift/ui/columns";
import { EmptyState } from "@lidlift/ui/empty-state";
import { ScrollArea } from "@lidlift/ui/scroll-area";
import { StatCells } from "@lidlift/ui/stat-cells";
import {
	historyWith,
	type PlaysContentProps,
	type PlaysParams,
} from "@/features/plays/use-plays-params";
import { useLibrary } from "@/lib/library/use-library";
import { ActivityCard } from "./activity-card";
import { HIndexCard } from "./h-index-card";
import { MilestonesCard } from "./milestones-card";
import { PeriodPicker } from "./period-picker";
import { GameRanking, PlaceRanking, PlayerRanking } from "./rankings";

function Totals({ stats }: { stats: PeriodStats }): ReactNode {
	const hours = stats.minutes / 60;
	return (
		<StatCells
			cells={[
				{ label: "Plays", value: formatCount(stats.plays.length) },
				{
					label: "Hours",
					value: formatCount(Number(hours.toFixed(hours < 10 ? 1 : 0))),
				},
				{ label: "Games", value: formatCount(stats.games.length) },
				{ label: "New games", value: formatCount(stats.newGames) },
				{ label: "Win rate", value: describeWinRate(stats), tone: "win" },
				{ label: "H-index", value: stats.hIndex, tone: "accent" },
			]}
		/>
	);
}

export function StatsView({
	params,
	change,
	plays,
}: PlaysContentProps): ReactNode {
	const profileId = useLibrary(({ account }) => account.profile.id);
	const period = params.stats;
	const stats = useMemo(
		() => periodStats(plays, profileId, period),
		[plays, profileId, period],
	);
	const showPeriod = (selected: string): void => change({ stats: selected });
	const openHistory = (filters: Partial<PlaysParams>): void =>
		change(historyWith({ ...filters, period }));

	return (
		<ScrollArea className="gap-2 pb-6">
			<PeriodPicker period={period} onChange={showPeriod} />
			{stats.plays.length === 0 ? (
				<EmptyState
					icon="calendar-blank-outline"
					title={`No plays in ${describePeriod(period)}`}
					message="Step back to an earlier one, or look at all time."
				/>
			) : (
				<Columns
					left={
						<>
							<Totals stats={stats} />
							<ActivityCard
								plays={stats.plays}
								period={period}
								onOpen={showPeriod}
							/>
							<GameRanking stats={stats} onOpenHistory={openHistory} />
							<HIndexCard stats={stats} />
						</>
					}
					right={
						<>
							<MilestonesCard stats={stats} />
							<PlayerRanking stats={stats} onOpenHistory={openHistory} />
							<PlaceRanking stats={stats} onOpenHistory={openHistory} />
						</>
					}
				/>
			)}
		</ScrollArea>
	);
}
