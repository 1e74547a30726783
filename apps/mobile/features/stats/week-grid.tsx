import type { ReactNode } from "react";
import { View } from "react-native";
import { Path } from "react-native-svg";
import { describeDay, type Day } from "@lidlift/core/days";
import { formatDate } from "@lidlift/core/formats";
import { heatLevel, type ActiveDay } from "@lidlift/core/stats/activity";
import { plural } from "@lidlift/core/words";
import { Text } from "@lidlift/ui/text";
import { useToday } from "@/lib/use-today";
import { box, Drawing } from "./drawing";
import { useHeatColors } from "./use-heat-colors";

const CELL = 11;
const STEP = 13;
const LEVELS = [0, 1, 2, 3] as const;

function describeActivity(days: readonly ActiveDay[], today: Day): string {
	const active = days.filter(({ count }) => count > 0);
	if (active.length === 0) return "Activity calendar with no plays";
	const busiest = active.reduce((most, day) =>
		day.count > most.count ? day : most,
	);
	return `Played on ${plural(active.length, "day")}. Busiest: ${describeDay(busiest.day, today)}, with ${plural(busiest.count, "play")}`;
}

/** About half a year, a column for each week. */
export function WeekGrid({
	days,
	busiest,
}: {
	days: readonly ActiveDay[];
	busiest: number;
}): ReactNode {
	const today = useToday();
	const heat = useHeatColors();
	const weeks = (days.at(-1)?.week ?? 0) + 1;
	return (
		<View className="gap-1">
			<Drawing
				label={describeActivity(days, today)}
				width={weeks * STEP - (STEP - CELL)}
				height={6 * STEP + CELL}
			>
				{LEVELS.map((level) => (
					<Path
						key={level}
						fill={heat[level].fill}
						d={days
							.filter(({ count }) => heatLevel(count, busiest) === level)
							.map(({ week, weekday }) =>
								box(week * STEP, weekday * STEP, CELL, CELL),
							)
							.join("")}
					/>
				))}
			</Drawing>
			<View aria-hidden className="h-4">
				{days
					.filter(({ day }) => day.endsWith("-01"))
					.map(({ day, week }) => (
						<Text
							key={day}
							variant="mono"
							maxFontSizeMultiplier={1}
							className="absolute text-[11px] leading-[16px]"
							style={
								week < weeks - 2
									? { left: `${(100 * week) / weeks}%` }
									: { right: 0 }
							}
						>
							{formatDate(day, "month")}
						</Text>
					))}
			</View>
		</View>
	);
}
