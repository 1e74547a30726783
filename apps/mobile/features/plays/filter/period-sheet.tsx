import { useMemo, useState, type ReactNode } from "react";
import { View } from "react-native";
import { addToDay, type Day } from "@lidlift/core/days";
import type { Play } from "@lidlift/core/plays/schemas";
import { countPlaysBy } from "@lidlift/core/stats/activity";
import {
	createRange,
	describePeriod,
	firstDayOf,
	getLastDay,
	inPeriod,
	periodAround,
	readPeriod,
} from "@lidlift/core/stats/period";
import { Button } from "@lidlift/ui/button";
import { DateField } from "@lidlift/ui/date-field";
import { FieldError } from "@lidlift/ui/field-error";
import { Sheet } from "@lidlift/ui/sheet";
import { Text } from "@lidlift/ui/text";
import { VirtualList } from "@lidlift/ui/virtual-list";
import { useToday } from "@/lib/use-today";
import { ChoiceRow, type Choice } from "./choice-row";
import type { FilterSheetProps } from "./choice-sheet";

const RANGE_FIELDS = [
	{ name: "firstDay", label: "From" },
	{ name: "lastDay", label: "To" },
] as const;

function listPeriodChoices(plays: readonly Play[], today: Day): Choice[] {
	const last30Days = createRange(addToDay(today, -29, "day"), today);
	const months = [...countPlaysBy(plays, (day) => periodAround(day, "month"))];
	const years = [...countPlaysBy(plays, (day) => periodAround(day, "year"))];
	return [
		{ value: "", name: "All time", playCount: plays.length },
		{
			value: last30Days,
			name: "Last 30 days",
			playCount: plays.filter((play) => inPeriod(play.playedOn, last30Days))
				.length,
		},
		...years
			.flatMap((year) => [
				year,
				...months.filter(([month]) => inPeriod(month, year[0])),
			])
			.map(([value, playCount]) => ({
				value,
				name: describePeriod(value),
				playCount,
			})),
	];
}

export function PeriodSheet({
	plays,
	value,
	onChange,
	onClose,
}: FilterSheetProps): ReactNode {
	const today = useToday();
	const choices = useMemo(
		() => listPeriodChoices(plays, today),
		[plays, today],
	);
	const [range, setRange] = useState({
		firstDay: firstDayOf(value || periodAround(today, "year")),
		lastDay: value ? getLastDay(value) : today,
	});
	const rangePeriod = readPeriod(createRange(range.firstDay, range.lastDay));
	const rangeError =
		range.firstDay > range.lastDay
			? "The first day is after the last one."
			: "Choose dates between 1900 and 2199.";

	function selectPeriod(period: string): void {
		onClose();
		onChange(period);
	}

	const rangeForm = (
		<View className="flex-1 gap-2">
			<View className="flex-row gap-2">
				{RANGE_FIELDS.map(({ name, label }) => (
					<View key={name} className="flex-1 gap-1">
						<Text variant="label">{label}</Text>
						<DateField
							label={label}
							value={range[name]}
							onChange={(day) => setRange({ ...range, [name]: day })}
						/>
					</View>
				))}
			</View>
			<FieldError message={rangePeriod ? null : rangeError} />
			<Button
				label="Use these dates"
				disabled={!rangePeriod}
				onPress={() => selectPeriod(rangePeriod)}
			/>
		</View>
	);

	return (
		<Sheet open tall title="Period" onClose={onClose} footer={rangeForm}>
			<VirtualList
				data={choices}
				renderItem={({ item }) => (
					<ChoiceRow
						choice={item}
						role="radio"
						isSelected={item.value === value}
						onPress={() => selectPeriod(item.value)}
					/>
				)}
			/>
		</Sheet>
	);
}
