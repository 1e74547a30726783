import { router } from "expo-router";
import { Fragment, useMemo, type ReactNode } from "react";
import { View } from "react-native";
import { formatCostPerPlay, sumGameCost } from "@lidlift/core/copies/prices";
import { describeTimeSince } from "@lidlift/core/days";
import { formatScore } from "@lidlift/core/plays/scores";
import { gameStats } from "@lidlift/core/stats/game-stats";
import {
	getRecordKind,
	recordLabels,
} from "@lidlift/core/stats/personal-bests";
import { describeWinRate } from "@lidlift/core/stats/win-record";
import { formatCount, plural } from "@lidlift/core/words";
import { ListRow } from "@lidlift/ui/list-row";
import { Notice } from "@lidlift/ui/notice";
import { Skeleton } from "@lidlift/ui/skeleton";
import { StatCells } from "@lidlift/ui/stat-cells";
import { useCopies } from "@/features/copies/use-copies";
import { useLibrary } from "@/lib/library/use-library";
import { useLoadState } from "@/lib/library/use-load-state";
import { useToday } from "@/lib/use-today";
import { CategoryBests } from "./category-bests";
import { Leaderboard } from "./leaderboard";
import { ScoreTrend } from "./score-trend";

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
	const records = stats.scoring.map(({ kind, best }) => ({
		label: recordLabels[kind],
		value: formatScore(best.total),
		tone: "win" as const,
	}));
	const cells = [
		{
			label: stats.plays.length === 1 ? "Play" : "Plays",
			value: formatCount(stats.plays.length),
		},
		{ label: "Won", value: describeWinRate(stats) },
		...(records.length > 0
			? records
			: [{ label: recordLabels.highest, value: "–" }]),
		...(costPerPlay
			? [{ label: "Per play", value: costPerPlay, tone: "accent" as const }]
			: []),
	];
	return <StatCells cells={cells} columns={cells.length === 4 ? 2 : 3} />;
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
			href={`/plays?view=history&game=${gameId}`}
			follow={router.dismissTo}
			className="-mt-4"
		/>
	);
}

/** Averages, the score trend and bests by category. Renders nothing for a game with no plays. */
export function GameStatsInDepth({ gameId }: { gameId: string }): ReactNode {
	const { ready } = useLoadState("plays");
	const { plays, scoring, averageMinutes } = useGameStats(gameId);
	if (!ready || plays.length === 0) return null;
	const averages = [
		...scoring.map(({ kind, average }) => ({
			label:
				kind === "lowest" && scoring.length > 1
					? "Average, lowest wins"
					: "Average score",
			value: formatScore(average),
		})),
		...(averageMinutes === null
			? []
			: [{ label: "Average length", value: `${averageMinutes} min` }]),
	];
	return (
		<View className="gap-3">
			{averages.length > 0 && <StatCells cells={averages} columns={2} />}
			{scoring.map((scores) => (
				<Fragment key={scores.kind}>
					<ScoreTrend scoring={scores} />
					<CategoryBests scoring={scores} />
				</Fragment>
			))}
		</View>
	);
}

export function GameLeaderboard({ gameId }: { gameId: string }): ReactNode {
	const { ready } = useLoadState("plays");
	const { plays } = useGameStats(gameId);
	const [latestPlay] = plays;
	if (!ready || !latestPlay) return null;
	return (
		<Leaderboard
			gameId={gameId}
			plays={plays}
			recordKind={getRecordKind(latestPlay)}
		/>
	);
}
