import type { ReactNode } from "react";
import { Path } from "react-native-svg";
import {
	describeHIndex,
	playsToNextHIndex,
	type PeriodStats,
} from "@lidlift/core/stats/period-stats";
import { plural } from "@lidlift/core/words";
import { useColors } from "@lidlift/ui/lib/theme";
import { Text } from "@lidlift/ui/text";
import { ChartCard } from "./chart-card";
import { box, Drawing } from "./drawing";

const WIDTH = 330;
const HEIGHT = 100;
// With fewer plays, the chart is almost empty.
const MIN_PLAY_COUNT = 5;

/** A bar for each game. The H-index is the largest block that fits under them; the next one is dashed. */
export function HIndexCard({ stats }: { stats: PeriodStats }): ReactNode {
	const colors = useColors();
	if (stats.plays.length < MIN_PLAY_COUNT) return null;
	const { hIndex, games } = stats;
	const columns = Math.max(12, hIndex + 2, Math.min(games.length, 3 * hIndex));
	const step = WIDTH / columns;
	const unit = HEIGHT / Math.max(4, 1.6 * hIndex);
	const bars = (counts: number[]): string =>
		counts
			.map((count, rank) =>
				box(rank * step, HEIGHT, step * 0.8, -Math.min(HEIGHT, count * unit)),
			)
			.join("");
	const next = hIndex + 1;

	return (
		<ChartCard
			title={`H-index ${hIndex}`}
			aside={`${plural(playsToNextHIndex(stats), "play")} to reach ${next}`}
		>
			<Drawing
				label="Plays of each game, most played first"
				width={WIDTH}
				height={HEIGHT}
			>
				<Path
					fill={colors.line}
					d={bars(games.slice(0, columns).map((game) => game.playCount))}
				/>
				<Path
					fill={colors.accent}
					d={bars(games.slice(0, hIndex).map(() => hIndex))}
				/>
				<Path
					fill="none"
					stroke={colors.win}
					strokeDasharray="3 3"
					d={`M0 ${HEIGHT - next * unit}H${(next - 0.1) * step}V${HEIGHT}`}
				/>
			</Drawing>
			<Text variant="muted">{describeHIndex(stats)}.</Text>
		</ChartCard>
	);
}
