import type { ReactNode } from "react";
import { View } from "react-native";
import { cn } from "../lib/cn";
import { MAX_FONT_SCALE } from "../lib/font-scale";
import { memoizeControl } from "./memoize-control";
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

interface SegmentProps {
	label: string;
	count?: number;
	isSelected: boolean;
	onPress: () => void;
}

const Segment = memoizeControl(function Segment({
	label,
	count,
	isSelected,
	onPress,
}: SegmentProps): ReactNode {
	return (
		<Touchable
			role="radio"
			aria-checked={isSelected}
			onPress={onPress}
			className={cn(
				"min-h-11 flex-1 flex-row items-center justify-center gap-2 px-1",
				isSelected && "bg-raised",
			)}
		>
			<Text
				tone={isSelected ? "text" : "muted"}
				maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
				className={cn("shrink text-center", isSelected && "font-semibold")}
			>
				{label}
			</Text>
			{count !== undefined && (
				<Text variant="mono" maxFontSizeMultiplier={MAX_FONT_SCALE.compact}>
					{count}
				</Text>
			)}
		</Touchable>
	);
});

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
			{options.map((option) => (
				<Segment
					key={option.label}
					label={option.label}
					count={option.count}
					isSelected={option.value === value}
					onPress={() => onChange(option.value)}
				/>
			))}
		</View>
	);
}
