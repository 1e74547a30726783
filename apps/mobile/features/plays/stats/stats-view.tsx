import { useLibrary } from "@/lib/library/use-library";
import { seatName } from "@lidlift/core/plays/seats";
import { companyIn } from "@lidlift/core/stats/company";
import { describePeriod } from "@lidlift/core/stats/period";
import {
	periodStats,
	type PeriodStats,
} from "@lidlift/core/stats/period-stats";
import { describeWinRate } from "@lidlift/core/stats/win-record";
import { formatCount } from "@lidlift/core/words";
import { Avatar } from "@lidlift/ui/avatar";
import { Columns } from "@lidlift/ui/columns";
import { Cover } from "@lidlift/ui/cover";
import { EmptyState } from "@lidlift/ui/empty-state";
import { ScrollArea } from "@lidlift/ui/scroll-area";
import { StatCells } from "@lidlift/ui/stat-cells";
import { useMemo, type ReactNode } from "react";
import { historyWith, type PlaysViewProps } from "../use-plays-params";
import { ActivityCard } from "./activity-card";
import { HIndexCard } from "./h-index-card";
import { MilestonesCard } from "./milestones-card";
import { PeriodPicker } from "./period-picker";
import { RankingCard } from "./ranking-card";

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

function Rankings({
	stats,
	params,
	change,
}: PlaysViewProps & { stats: PeriodStats }): ReactNode {
	const { games, people, account } = useLibrary();
	const company = useMemo(
		() => companyIn(stats.plays, account.profile.id),
		[stats, account.profile.id],
	);
	return (
		<>
			<RankingCard
				title="Most played"
				tone="accent"
				entries={stats.games}
				describe={({ gameId }) => {
					const { name = "", coverUrl } = games.get(gameId) ?? {};
					return {
						name,
						picture: <Cover name={name} url={coverUrl} size={36} />,
					};
				}}
				onOpen={({ gameId }) =>
					change(historyWith({ game: gameId, period: params.stats }))
				}
			/>
			<RankingCard
				title="Played with"
				tone="friend"
				entries={company}
				describe={({ player }) => {
					const name = seatName(player, people);
					return { name, picture: <Avatar name={name} size={36} /> };
				}}
				onOpen={({ key }) =>
					change(historyWith({ player: key, period: params.stats }))
				}
			/>
		</>
	);
}

export function StatsView({ params, change }: PlaysViewProps): ReactNode {
	const plays = useLibrary((library) => library.plays);
	const profileId = useLibrary(({ account }) => account.profile.id);
	const period = params.stats;
	const stats = useMemo(
		() => periodStats(plays, profileId, period),
		[plays, profileId, period],
	);
	const showPeriod = (chosen: string): void => change({ stats: chosen });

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
							<HIndexCard stats={stats} />
						</>
					}
					right={
						<>
							<Rankings stats={stats} params={params} change={change} />
							<MilestonesCard stats={stats} />
						</>
					}
				/>
			)}
		</ScrollArea>
	);
}
