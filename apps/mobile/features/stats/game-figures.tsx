import { Fragment, useMemo, type ReactNode } from "react";
import { formatCount } from "@lidlift/core/formats";
import { formatScore } from "@lidlift/core/plays/scores";
import type { GameStats } from "@lidlift/core/stats/game-stats";
import {
	recordLabels,
	type RecordKind,
} from "@lidlift/core/stats/personal-bests";
import { getUsualWinningScore } from "@lidlift/core/stats/score-averages";
import { describeWinRate } from "@lidlift/core/stats/win-record";
import { StatCells, type StatCell } from "@lidlift/ui/stat-cells";
import { getHistoryHref } from "@/features/plays/filter/filter-hrefs";
import { useLibrary } from "@/lib/library/use-library";
import { CategoryAverages } from "./category-averages";
import { CategoryBests } from "./category-bests";
import type { FigureProps } from "./figure-props";
import { ScoreTrend } from "./score-trend";

interface GameFigureProps extends Pick<FigureProps, "filter"> {
	stats: GameStats;
}

const RECORD_KINDS: RecordKind[] = ["highest", "lowest"];

export function GameTotals({
	stats,
	filter,
	costPerPlay,
}: GameFigureProps & { costPerPlay?: string }): ReactNode {
	const profileId = useLibrary(({ account }) => account.profile.id);
	const playCount = stats.plays.length;
	const playsHref = playCount > 0 ? getHistoryHref(filter) : undefined;
	const cells: StatCell[] = [
		{
			label: playCount === 1 ? "Play" : "Plays",
			value: formatCount(playCount),
			href: playsHref,
		},
		{
			label: "Won",
			value: describeWinRate(stats),
			href:
				stats.wins + stats.losses > 0
					? getHistoryHref(filter, { player: profileId, subset: "decided" })
					: undefined,
		},
		...stats.scoring.map(({ kind, best }) => ({
			label: recordLabels[kind],
			value: formatScore(best.total),
			tone: "win" as const,
			href: `/plays/${best.play.id}`,
		})),
	];
	if (stats.scoring.length === 0)
		cells.push({ label: recordLabels.highest, value: "–" });
	if (costPerPlay)
		cells.push({
			label: "Per play",
			value: costPerPlay,
			tone: "accent",
			href: playsHref,
		});
	return <StatCells cells={cells} columns={cells.length === 4 ? 2 : 3} />;
}

/** One cell for each kind of record. The label names the kind only if there are two. */
function createScoreCells(
	label: string,
	scores: readonly { kind: RecordKind; average: number }[],
	href: string,
): StatCell[] {
	return scores.map(({ kind, average }) => ({
		label:
			kind === "lowest" && scores.length > 1 ? `${label}, lowest wins` : label,
		value: formatScore(average),
		href,
	}));
}

/** Averages, the score trend, and figures by category. */
export function GameScores({ stats, filter }: GameFigureProps): ReactNode {
	const { plays, scoring, averageMinutes } = stats;
	const winningScores = useMemo(
		() =>
			RECORD_KINDS.flatMap((kind) => {
				const average = getUsualWinningScore(plays, kind);
				return average === null ? [] : { kind, average };
			}),
		[plays],
	);
	const cells = [
		...createScoreCells(
			"Average score",
			scoring,
			getHistoryHref(filter, { subset: "ownScore" }),
		),
		...createScoreCells(
			"Usual win score",
			winningScores,
			getHistoryHref(filter, { subset: "winningScore" }),
		),
	];
	if (averageMinutes !== null)
		cells.push({
			label: "Average length",
			value: `${averageMinutes} min`,
			href: getHistoryHref(filter, { subset: "timed" }),
		});
	return (
		<>
			{cells.length > 0 && (
				<StatCells cells={cells} columns={cells.length === 3 ? 3 : 2} />
			)}
			<CategoryAverages plays={plays} filter={filter} />
			{scoring.map((scores) => (
				<Fragment key={scores.kind}>
					<ScoreTrend scoring={scores} />
					<CategoryBests scoring={scores} />
				</Fragment>
			))}
		</>
	);
}
