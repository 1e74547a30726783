import type { ReactNode } from "react";
import { View } from "react-native";
import { cn } from "../lib/cn";
import { MAX_FONT_SCALE } from "../lib/font-scale";
import { Text } from "./text";
import { Touchable } from "./touchable";

interface SegmentedProps<Value> {
	/** Names the group for screen readers. */
	label: string;
	options: readonly { value: Value; label: string; count?: number }[];
	value: Value;
	onChange: (value: Value) => void;
	className?: string;
}

export function Segmented<Value>({
	label,
	options,
	value,
	onChange,
	className,
}: SegmentedProps<Value>): ReactNode {
	return (
		<View
			role="radiogroup"
			aria-label={label}
			className={cn("flex-row border border-line", className)}
		>
			{options.map((option) => {
				const chosen = option.value === value;
				return (
					<Touchable
						key={option.label}
						role="radio"
						aria-checked={chosen}
						onPress={() => onChange(option.value)}
						className={cn(
							"min-h-11 flex-1 flex-row items-center justify-center gap-2 px-1",
							chosen && "bg-raised",
						)}
					>
						<Text
							tone={chosen ? "text" : "muted"}
							maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
							className={cn("shrink text-center", chosen && "font-semibold")}
						>
							{option.label}
						</Text>
						{option.count !== undefined && (
							<Text
								variant="mono"
								maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
							>
								{option.count}
							</Text>
						)}
					</Touchable>
				);
			})}
		</View>
	);
}
