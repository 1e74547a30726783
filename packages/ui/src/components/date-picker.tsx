import DateTimePicker, {
	DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import dayjs from "dayjs";
import { useState, type ReactNode } from "react";
import { Platform } from "react-native";
import type { DatePickerProps } from "../lib/date-picker-props";
import { useColors } from "../lib/theme";
import { Button } from "./button";
import { Sheet } from "./sheet";

export function DatePicker({
	label,
	text,
	value,
	max,
	onChange,
}: DatePickerProps): ReactNode {
	const [open, setOpen] = useState(false);
	const colors = useColors();
	// dayjs reads and writes the day in the device's zone, as the picker does, so it can't shift.
	const selectDate = (date: Date) => onChange(dayjs(date).format("YYYY-MM-DD"));
	const calendar = {
		mode: "date",
		value: dayjs(value ?? undefined)
			.hour(12)
			.toDate(),
		maximumDate: max ? dayjs(max).endOf("day").toDate() : undefined,
		onValueChange: (_event: unknown, date: Date) => selectDate(date),
	} as const;

	// The iOS calendar reports each turn of its month and year wheels, and no tap on the preselected day.
	function confirmDate() {
		selectDate(calendar.value);
		setOpen(false);
	}

	return (
		<>
			<Button
				icon="calendar"
				label={text}
				aria-label={`${label}: ${text}`}
				onPress={() =>
					Platform.OS === "android"
						? DateTimePickerAndroid.open(calendar)
						: setOpen(true)
				}
			/>
			<Sheet
				open={open}
				title={label}
				onClose={() => setOpen(false)}
				footer={
					<Button
						label="Done"
						variant="primary"
						onPress={confirmDate}
						className="flex-1"
					/>
				}
			>
				<DateTimePicker
					{...calendar}
					display="inline"
					accentColor={colors.accent}
					style={{ alignSelf: "center" }}
				/>
			</Sheet>
		</>
	);
}
