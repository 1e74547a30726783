import type { ReactNode } from "react";
import { Path } from "react-native-svg";
import {
	describePace,
	formatProgress,
} from "@lidlift/core/challenges/describe-challenge";
import { countDaysBetween, type Day } from "@lidlift/core/days";
import { useColors } from "@lidlift/ui/lib/theme";
import { Text } from "@lidlift/ui/text";
import { ChartCard } from "@/features/stats/chart-card";
import { box, Drawing } from "@/features/stats/drawing";
import { useToday } from "@/lib/use-today";
import { useProgress, type ChallengeProps } from "./use-challenges";

const WIDTH = 330;
const HEIGHT = 112;
const MARKER_SIZE = 8;
const PADDING = MARKER_SIZE / 2;

export function PaceCard({ challenge }: ChallengeProps): ReactNode {
	const today = useToday();
	const { accent, muted } = useColors();
	const progress = useProgress(challenge);
	const { steps, targetCount, initialCount, dayCount } = progress;
	if (targetCount === initialCount) return null;

	function getX(day: Day): number {
		const share = (countDaysBetween(challenge.startsOn, day) + 1) / dayCount;
		return PADDING + Math.min(1, Math.max(0, share)) * (WIDTH - MARKER_SIZE);
	}
	const getY = (count: number) =>
		PADDING +
		((targetCount - count) / (targetCount - initialCount)) *
			(HEIGHT - MARKER_SIZE);

	// A later step of the same day replaces the earlier one's count.
	const countsByDay = new Map(
		steps
			.slice(initialCount)
			.map(({ playedOn }, index) => [
				playedOn ?? today,
				initialCount + index + 1,
			]),
	);
	const origin = `M${PADDING} ${getY(initialCount)}`;
	const segments = [...countsByDay].map(
		([day, count]) => `H${getX(day)}V${getY(count)}`,
	);
	const markerX = Math.max(...[today, ...countsByDay.keys()].map(getX));

	return (
		<ChartCard title="Pace">
			<Drawing
				label={`${formatProgress(steps.length, targetCount)}. ${describePace(challenge, progress)}`}
				width={WIDTH}
				height={HEIGHT}
			>
				<Path
					d={`${origin}L${getX(challenge.endsOn)} ${getY(targetCount)}`}
					stroke={muted}
					strokeDasharray="3 4"
				/>
				<Path
					d={`${origin}${segments.join("")}H${markerX}`}
					stroke={accent}
					strokeWidth={2}
					fill="none"
				/>
				<Path
					d={box(
						markerX - PADDING,
						getY(steps.length) - PADDING,
						MARKER_SIZE,
						MARKER_SIZE,
					)}
					fill={accent}
				/>
			</Drawing>
			<Text variant="muted">
				The dashed line is an even pace to the last day.
			</Text>
		</ChartCard>
	);
}
