import type { ReactNode } from "react";
import { View } from "react-native";
import { formatDecimal } from "@lidlift/core/formats";
import { IconButton } from "@lidlift/ui/icon-button";
import { Text } from "@lidlift/ui/text";

interface StepperProps {
	label: string;
	value: number;
	min: number;
	max: number;
	onChange: (value: number) => void;
}

const STEP = 0.5;

export function Stepper({
	label,
	value,
	min,
	max,
	onChange,
}: StepperProps): ReactNode {
	return (
		<View className="flex-1 gap-1.5">
			<Text variant="label">{label}</Text>
			<View className="flex-row items-center justify-between border border-line">
				<IconButton
					repeatable
					icon="minus"
					label={`${label}: lighter`}
					tone={value > min ? "text" : "line"}
					onPress={() => onChange(Math.max(min, value - STEP))}
				/>
				<Text variant="figure" aria-live="polite" className="text-[18px]">
					{formatDecimal(value, 1)}
				</Text>
				<IconButton
					repeatable
					icon="plus"
					label={`${label}: heavier`}
					tone={value < max ? "text" : "line"}
					onPress={() => onChange(Math.min(max, value + STEP))}
				/>
			</View>
		</View>
	);
}
