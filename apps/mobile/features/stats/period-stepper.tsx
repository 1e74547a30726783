import type { ReactNode } from "react";
import { View } from "react-native";
import {
	describePeriod,
	kindOf,
	shiftPeriod,
	type Period,
} from "@lidlift/core/stats/period";
import { IconButton } from "@lidlift/ui/icon-button";
import { Text } from "@lidlift/ui/text";
import { useToday } from "@/lib/use-today";

/** Renders nothing unless `period` is a month or a year. */
export function PeriodStepper({
	period,
	onChange,
}: {
	period: Period;
	onChange: (period: Period) => void;
}): ReactNode {
	const today = useToday();
	const kind = kindOf(period);
	if (kind === "all" || kind === "range") return null;
	return (
		<View className="max-w-[420px] flex-row items-center justify-between">
			<IconButton
				repeatable
				icon="chevron-left"
				label={`Previous ${kind}`}
				onPress={() => onChange(shiftPeriod(period, -1))}
			/>
			<Text variant="strong" aria-live="polite">
				{describePeriod(period)}
			</Text>
			<IconButton
				repeatable
				icon="chevron-right"
				label={`Next ${kind}`}
				disabled={shiftPeriod(period, 1) > today}
				onPress={() => onChange(shiftPeriod(period, 1))}
			/>
		</View>
	);
}
