import type { ReactNode } from "react";
import { View } from "react-native";
import type { Tone } from "../lib/colors";
import { Text } from "./text";

/** The words of a row: a name, and a quieter line under it. */
export function Labelled({
	label,
	hint,
	tone,
}: {
	label: string;
	hint?: ReactNode;
	tone?: Tone;
}): ReactNode {
	return (
		<View className="flex-1 gap-0.5">
			{/* A right-to-left name would otherwise move away from its icon or avatar. */}
			<Text tone={tone} className="text-left font-medium">
				{label}
			</Text>
			{typeof hint === "string" ? <Text variant="muted">{hint}</Text> : hint}
		</View>
	);
}
