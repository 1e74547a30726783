import type { ReactNode } from "react";
import { View } from "react-native";
import {
	describePeriod,
	inPeriod,
	kindOf,
	periodAround,
	shiftPeriod,
	type Period,
	type PeriodKind,
} from "@lidlift/core/stats/period";
import { Chip } from "@lidlift/ui/chip";
import { IconButton } from "@lidlift/ui/icon-button";
import { useWide } from "@lidlift/ui/lib/use-wide";
import { Text } from "@lidlift/ui/text";
import { useToday } from "@/lib/use-today";

const kinds: { kind: PeriodKind; label: string }[] = [
	{ kind: "month", label: "Month" },
	{ kind: "year", label: "Year" },
	{ kind: "all", label: "All time" },
];

export function PeriodPicker({
	period,
	onChange,
}: {
	period: Period;
	onChange: (period: Period) => void;
}): ReactNode {
	const today = useToday();
	const wide = useWide();
	const chosen = kindOf(period);
	// Going from 2024 to its months lands in 2024, not in today's month.
	const anchor = inPeriod(today, period) ? today : `${period}-12`;
	return (
		<View className={wide ? "flex-row justify-between" : undefined}>
			<View role="radiogroup" aria-label="Period" className="flex-row gap-1.5">
				{kinds.map(({ kind, label }) => (
					<Chip
						key={kind}
						role="radio"
						label={label}
						selected={kind === chosen}
						onPress={() => onChange(periodAround(anchor, kind))}
					/>
				))}
			</View>
			{chosen !== "all" && (
				<View className="flex-row items-center justify-between">
					<IconButton
						repeatable
						icon="chevron-left"
						label={`Previous ${chosen}`}
						onPress={() => onChange(shiftPeriod(period, -1))}
					/>
					<Text
						variant="strong"
						aria-live="polite"
						className="min-w-[140px] text-center"
					>
						{describePeriod(period)}
					</Text>
					<IconButton
						repeatable
						icon="chevron-right"
						label={`Next ${chosen}`}
						disabled={shiftPeriod(period, 1) > today}
						onPress={() => onChange(shiftPeriod(period, 1))}
					/>
				</View>
			)}
		</View>
	);
}
