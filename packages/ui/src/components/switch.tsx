import type { ReactNode } from "react";
import { View } from "react-native";
import { cn } from "../lib/cn";
import { Labelled } from "./labelled";
import { Touchable } from "./touchable";

export interface ToggleProps {
	label: string;
	hint?: string;
	value: boolean;
	onChange: (value: boolean) => void;
	disabled?: boolean;
	className?: string;
}

export function Switch({
	label,
	hint,
	value,
	onChange,
	disabled,
	className,
}: ToggleProps): ReactNode {
	return (
		<Touchable
			role="switch"
			aria-label={label}
			aria-checked={value}
			accessibilityHint={hint}
			disabled={disabled}
			onPress={() => onChange(!value)}
			className={cn("min-h-11 flex-row items-center gap-3", className)}
		>
			<Labelled label={label} hint={hint} />
			<View
				className={cn(
					"w-[46px] border p-0.5",
					value
						? "items-end border-primary bg-primary"
						: "border-muted bg-raised",
				)}
			>
				<View className={cn("h-5 w-5", value ? "bg-white" : "bg-muted")} />
			</View>
		</Touchable>
	);
}
