import type { ReactNode } from "react";
import type { DatePickerProps } from "../lib/date-picker-props";
import { Icon } from "./icon";
import { Text } from "./text";

/** The browser's own input lies unseen over our label, and shows itself to the keyboard. */
export function DatePicker({
	label,
	text,
	value,
	max,
	onChange,
}: DatePickerProps): ReactNode {
	return (
		<div className="relative flex min-h-[46px] items-center justify-center gap-2 border border-line px-3 hover:bg-raised">
			<Icon name="calendar" />
			<Text numberOfLines={1} className="font-semibold">
				{text}
			</Text>
			<input
				type="date"
				aria-label={label}
				value={value ?? ""}
				max={max ?? "9999-12-31"}
				onClick={(event) => event.currentTarget.showPicker()}
				onChange={(event) => event.target.value && onChange(event.target.value)}
				className="absolute inset-0 h-full w-full cursor-pointer bg-card px-3 font-mono text-[16px] text-text opacity-0 focus-visible:opacity-100"
			/>
		</div>
	);
}
