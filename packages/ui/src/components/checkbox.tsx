import type { ReactNode } from "react";
import { cn } from "../lib/cn";
import { CheckMark } from "./check-mark";
import { Labelled } from "./labelled";
import type { ToggleProps } from "./switch";
import { Touchable } from "./touchable";

export function Checkbox({
	value,
	onChange,
	disabled,
	className,
	...words
}: ToggleProps): ReactNode {
	return (
		<Touchable
			role="checkbox"
			aria-checked={value}
			onPress={() => onChange(!value)}
			disabled={disabled}
			className={cn("min-h-11 flex-row items-center gap-3", className)}
		>
			<CheckMark checked={value} />
			<Labelled {...words} />
		</Touchable>
	);
}
