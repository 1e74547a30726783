import type { ReactNode } from "react";
import { View } from "react-native";
import { describeDay } from "@lidlift/core/days";
import {
	busiestCount,
	heatLevel,
	type ActiveDay,
} from "@lidlift/core/stats/activity";
import { plural } from "@lidlift/core/words";
import { Text } from "@lidlift/ui/text";
import { useToday } from "@/lib/use-today";
import { useHeatColors } from "./use-heat-colors";

const COLUMN = 14.28;

export function MonthCalendar({
	days,
}: {
	days: readonly ActiveDay[];
}): ReactNode {
	const today = useToday();
	const heat = useHeatColors();
	const busiest = busiestCount(days);
	const spoken = days
		.filter(({ count }) => count > 0)
		.map(
			({ day, count }) =>
				`${describeDay(day, today)}: ${plural(count, "play")}`,
		);
	return (
		<View
			accessible
			role="img"
			aria-label={spoken.join(". ")}
			className="flex-row flex-wrap"
		>
			{[..."MTWTFSS"].map((letter, weekday) => (
				<Text
					key={weekday}
					variant="mono"
					className="text-center"
					style={{ width: `${COLUMN}%` }}
				>
					{letter}
				</Text>
			))}
			{days.map(({ day, count, weekday }, index) => {
				const { fill, ink } = heat[heatLevel(count, busiest)];
				return (
					<View
						key={day}
						className="p-px"
						style={{
							width: `${COLUMN}%`,
							marginLeft: `${index ? 0 : weekday * COLUMN}%`,
						}}
					>
						<View
							className="min-h-9 items-center justify-center"
							style={{ backgroundColor: fill }}
						>
							<Text variant="mono" style={{ color: ink }}>
								{index + 1}
							</Text>
						</View>
					</View>
				);
			})}
		</View>
	);
}
