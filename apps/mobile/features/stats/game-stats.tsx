// The sections of Game detail that come from plays.
import { useMemo, type ReactNode } from "react";
import { formatCostPerPlay, sumGameCost } from "@lidlift/core/copies/prices";
import { describeTimeSince } from "@lidlift/core/days";
import { gameStats } from "@lidlift/core/stats/game-stats";
import { plural } from "@lidlift/core/words";
import { ListRow } from "@lidlift/ui/list-row";
import { Notice } from "@lidlift/ui/notice";
import { Skeleton } from "@lidlift/ui/skeleton";
import { useCopies } from "@/features/copies/use-copies";
import {
	getGameStatsHref,
	getHistoryHref,
} from "@/features/plays/filter/filter-hrefs";
import { useLibrary } from "@/lib/library/use-library";
import { useLoadState } from "@/lib/library/use-load-state";
import { useToday } from "@/lib/use-today";
import { GameScores, GameTotals } from "./game-figures";
import { WhoWinsCard } from "./who-wins-card";

function useGameStats(gameId: string): ReturnType<typeof gameStats> {
	const plays = useLibrary((library) => library.plays);
	const profileId = useLibrary(({ account }) => account.profile.id);
	return useMemo(
		() => gameStats(plays, profileId, gameId),
		[plays, profileId, gameId],
	);
}

/** The headline figures. */
export function GameStats({ gameId }: { gameId: string }): ReactNode {
	const { ready, error } = useLoadState("plays");
	const stats = useGameStats(gameId);
	const costPerPlay = formatCostPerPlay(
		sumGameCost(useCopies(gameId)),
		stats.plays.length,
	);
	if (!ready)
		return error ? (
			<Notice message="Your plays have not reached this device yet." />
		) : (
			<Skeleton className="h-[66px]" />
		);
	return (
		<GameTotals
			stats={stats}
			filter={{ game: gameId }}
			costPerPlay={costPerPlay}
		/>
	);
}

export function LastPlayedRow({ gameId }: { gameId: string }): ReactNode {
	const today = useToday();
	const { ready } = useLoadState("plays");
	const { plays } = useGameStats(gameId);
	const [latest] = plays;
	if (!ready || !latest) return null;
	return (
		<ListRow
			icon="history"
			title={
				latest.playedOn
					? `Last played ${describeTimeSince(latest.playedOn, today)}`
					: "Played, with no date"
			}
			subtitle={`See ${plural(plays.length, "play")}`}
			href={getHistoryHref({ game: gameId })}
			className="-mt-4"
		/>
	);
}

export function GameWinners({ gameId }: { gameId: string }): ReactNode {
	const { ready } = useLoadState("plays");
	const { plays } = useGameStats(gameId);
	return ready && <WhoWinsCard plays={plays} filter={{ game: gameId }} />;
}

/** Renders nothing for a game with no plays. */
export function GameStatsInDepth({ gameId }: { gameId: string }): ReactNode {
	const { ready } = useLoadState("plays");
	const stats = useGameStats(gameId);
	if (!ready || stats.plays.length === 0) return null;
	return (
		<>
			<GameScores stats={stats} filter={{ game: gameId }} />
			{stats.plays.length > 1 && (
				<ListRow
					icon="tune-variant"
					title="Filter these stats"
					subtitle="By dates, people, variant and more"
					href={getGameStatsHref(gameId)}
					className="-mt-4"
				/>
			)}
		</>
	);
}
