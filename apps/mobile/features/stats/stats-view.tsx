import { useMemo, type ReactNode } from "react";
import { periodStats } from "@lidlift/core/stats/period-stats";
import { ScrollArea } from "@lidlift/ui/scroll-area";
import { PlayFilterBar } from "@/features/plays/filter/play-filter-bar";
import { useFilteredPlays } from "@/features/plays/filter/use-filtered-plays";
import type { PlaysContentProps } from "@/features/plays/use-plays-params";
import { useLibrary } from "@/lib/library/use-library";
import { ActivityCard } from "./activity-card";
import { DeferredColumns } from "./deferred-columns";
import { HIndexCard } from "./h-index-card";
import { LeagueLinks } from "./league/league-links";
import { MilestonesCard } from "./milestones-card";
import { NoMatchingPlays } from "./no-matching-plays";
import { PeriodStepper } from "./period-stepper";
import { GameRanking, PlaceRanking, PlayerRanking } from "./rankings";
import { RecentFormCard } from "./recent-form-card";
import { ReviewButton } from "./review/review-button";
import { ShelfShareCard } from "./shelf/shelf-share-card";
import { Totals } from "./totals";

export function StatsView({
	params,
	change,
	plays,
}: PlaysContentProps): ReactNode {
	const profileId = useLibrary(({ account }) => account.profile.id);
	const { period } = params;
	// The plays before the period decide which games are new in it.
	const allTimeFilter = useMemo(() => ({ ...params, period: "" }), [params]);
	const allTimePlays = useFilteredPlays(plays, allTimeFilter);
	const stats = useMemo(
		() => periodStats(allTimePlays, profileId, period),
		[allTimePlays, profileId, period],
	);
	const showPeriod = (selected: string): void => change({ period: selected });

	return (
		<ScrollArea className="gap-2 pb-6">
			<PlayFilterBar params={params} change={change} plays={plays} />
			<PeriodStepper period={period} onChange={showPeriod} />
			{stats.plays.length === 0 ? (
				<NoMatchingPlays change={change} />
			) : (
				<DeferredColumns
					left={
						<>
							<Totals stats={stats} filter={params} />
							<ReviewButton period={period} />
							<RecentFormCard
								title="Your form"
								playerKey={profileId}
								plays={stats.plays}
								filter={params}
							/>
							<GameRanking stats={stats} filter={params} />
							<PlayerRanking stats={stats} filter={params} />
							<LeagueLinks filter={params} />
						</>
					}
					right={
						<>
							<ActivityCard
								plays={stats.plays}
								filter={params}
								onOpen={showPeriod}
							/>
							<ShelfShareCard isSummary plays={stats.plays} filter={params} />
							<HIndexCard stats={stats} />
							<MilestonesCard stats={stats} filter={params} />
							<PlaceRanking stats={stats} filter={params} />
						</>
					}
				/>
			)}
		</ScrollArea>
	);
}
