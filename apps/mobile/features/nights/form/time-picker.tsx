import DateTimePicker, {
	DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import dayjs from "dayjs";
import type { ReactNode } from "react";
import { Platform } from "react-native";
import { formatDate } from "@lidlift/core/formats";
import { Button } from "@lidlift/ui/button";
import { useColors } from "@lidlift/ui/lib/theme";
import type { TimePickerProps } from "./time-picker-props";

/** The picker needs a date. This one has no daylight saving change. */
const REFERENCE_DAY = "2020-01-15";

export function TimePicker({
	label,
	value,
	onChange,
}: TimePickerProps): ReactNode {
	const colors = useColors();
	const time = dayjs(`${REFERENCE_DAY}T${value}`);
	const pickerProps = {
		mode: "time",
		value: time.toDate(),
		onValueChange: (_event: unknown, date: Date) =>
			onChange(dayjs(date).format("HH:mm")),
	} as const;

	if (Platform.OS === "ios")
		return (
			<DateTimePicker
				{...pickerProps}
				display="compact"
				accessibilityLabel={label}
				accentColor={colors.accent}
				style={{ minHeight: 46 }}
			/>
		);

	const text = formatDate(time.valueOf(), "time");
	return (
		<Button
			icon="clock-outline"
			label={text}
			aria-label={`${label}: ${text}`}
			onPress={() => DateTimePickerAndroid.open(pickerProps)}
		/>
	);
}
