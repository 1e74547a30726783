import type { ReactNode } from "react";
import { View } from "react-native";
import { formatDate } from "@lidlift/core/formats";
import { cn } from "../lib/cn";
import type { DatePickerProps } from "../lib/date-picker-props";
import { DatePicker } from "./date-picker";
import { FieldError } from "./field-error";

interface DateFieldProps extends Omit<DatePickerProps, "text"> {
	/** What the field reads, such as "Today", in place of the plain date. */
	text?: string;
	error?: string | null;
	className?: string;
}

export function DateField({
	text,
	error,
	className,
	...picker
}: DateFieldProps): ReactNode {
	const plain = picker.value ? formatDate(picker.value, "medium") : "No date";
	return (
		<View className={cn("gap-1.5", className)}>
			<DatePicker {...picker} text={text ?? plain} />
			<FieldError message={error} />
		</View>
	);
}
