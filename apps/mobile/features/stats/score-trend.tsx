import type { ReactNode } from "react";
import { View } from "react-native";
import { Path } from "react-native-svg";
import { describeDay } from "@lidlift/core/days";
import { formatScore } from "@lidlift/core/plays/scores";
import type { ScoreStats } from "@lidlift/core/stats/game-stats";
import { useColors } from "@lidlift/ui/lib/theme";
import { Text } from "@lidlift/ui/text";
import { useToday } from "@/lib/use-today";
import { ChartCard } from "./chart-card";
import { box, Drawing } from "./drawing";

const WIDTH = 300;
const HEIGHT = 88;
const MARGIN = 8;
const LATEST_SCORES = 40;

export function ScoreTrend({ scoring }: { scoring: ScoreStats }): ReactNode {
	const today = useToday();
	const colors = useColors();
	const scores = scoring.scores.slice(-LATEST_SCORES);
	if (scores.length < 2) return null;

	const totals = scores.map(({ total }) => total);
	const [low, high] = [Math.min(...totals), Math.max(...totals)];
	const points = totals.map((total, index) => ({
		x: MARGIN + ((WIDTH - 2 * MARGIN) * index) / (totals.length - 1),
		y:
			MARGIN +
			(HEIGHT - 2 * MARGIN) *
				(high === low ? 0.5 : (high - total) / (high - low)),
	}));
	const line = `M${points.map(({ x, y }) => `${x} ${y}`).join("L")}`;
	const record = points[scores.indexOf(scoring.best)];

	return (
		<ChartCard
			title={
				scoring.kind === "lowest" ? "Score trend, lowest wins" : "Score trend"
			}
			aside={`last ${scores.length}`}
		>
			<View className="flex-row gap-1">
				<View aria-hidden className="items-end justify-between">
					<Text variant="mono">{formatScore(high)}</Text>
					<Text variant="mono">{formatScore(low)}</Text>
				</View>
				<View className="flex-1">
					<Drawing
						label={`Your scores, oldest first: ${totals.map(formatScore).join(", ")}`}
						width={WIDTH}
						height={HEIGHT}
					>
						<Path d={`${line}V${HEIGHT}H${MARGIN}z`} fill={colors.tint} />
						<Path
							d={line}
							fill="none"
							stroke={colors.accent}
							strokeWidth={1.5}
							strokeLinejoin="round"
						/>
						<Path
							d={points.map(({ x, y }) => box(x - 2, y - 2, 4, 4)).join("")}
							fill={colors.accent}
						/>
						{record && (
							<Path
								d={box(record.x - 4, record.y - 4, 8, 8)}
								fill={colors.win}
							/>
						)}
					</Drawing>
				</View>
			</View>
			<View className="flex-row flex-wrap justify-between gap-x-3">
				<Text variant="mono">
					{describeDay(scores[0]?.play.playedOn ?? null, today)}
				</Text>
				<Text variant="mono">
					{describeDay(scores.at(-1)?.play.playedOn ?? null, today)}
				</Text>
			</View>
		</ChartCard>
	);
}
