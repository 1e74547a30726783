import type { ReactNode } from "react";
import { View } from "react-native";
import {
	getPeriodFrom,
	type ChallengePeriod,
} from "@lidlift/core/challenges/describe-challenge";
import type { Day } from "@lidlift/core/days";
import { firstDayOf, periodAround } from "@lidlift/core/stats/period";
import type { ChallengeValues } from "@lidlift/forms/challenge/challenge-values";
import type { RecordForm } from "@lidlift/forms/use-record-form";
import { Chip } from "@lidlift/ui/chip";
import { ChipRow } from "@lidlift/ui/chip-row";
import { DateField } from "@lidlift/ui/date-field";
import { Text } from "@lidlift/ui/text";
import { useToday } from "@/lib/use-today";

const DATE_FIELDS = [
	{ field: "startsOn", label: "First day" },
	{ field: "endsOn", label: "Last day" },
] as const;

export function getCalendarPeriod(
	day: Day,
	unit: "month" | "year",
): ChallengePeriod {
	return getPeriodFrom(firstDayOf(periodAround(day, unit)), unit);
}

export function PeriodField({
	form,
}: {
	form: RecordForm<ChallengeValues>;
}): ReactNode {
	const today = useToday();
	const { values, errors, setValue } = form;
	const presets = [
		{ label: "This year", ...getCalendarPeriod(today, "year") },
		{ label: "This month", ...getCalendarPeriod(today, "month") },
		{ label: "Next 12 months", ...getPeriodFrom(today, "year") },
	];
	return (
		<View className="gap-1">
			<View className="flex-row gap-2.5">
				{DATE_FIELDS.map(({ field, label }) => (
					<View key={field} className="flex-1 gap-1.5">
						<Text variant="label">{label}</Text>
						<DateField
							label={label}
							value={values[field]}
							error={errors[field]}
							onChange={(day) => setValue(field, day)}
						/>
					</View>
				))}
			</View>
			<ChipRow>
				{presets.map(({ label, startsOn, endsOn }) => (
					<Chip
						key={label}
						label={label}
						selected={startsOn === values.startsOn && endsOn === values.endsOn}
						onPress={() => {
							setValue("startsOn", startsOn);
							setValue("endsOn", endsOn);
						}}
					/>
				))}
			</ChipRow>
		</View>
	);
}
