import type { ReactNode } from "react";
import type { TimePickerProps } from "./time-picker-props";

export function TimePicker({
	label,
	value,
	onChange,
}: TimePickerProps): ReactNode {
	return (
		<input
			type="time"
			aria-label={label}
			value={value}
			onChange={(event) => event.target.value && onChange(event.target.value)}
			className="min-h-[46px] border border-line bg-transparent px-3 font-mono text-[16px] text-text"
		/>
	);
}
