import type { ReactNode } from "react";
import { View } from "react-native";
import type { Tone } from "../lib/colors";
import { useColors } from "../lib/theme";

interface ProgressBarProps {
	label: string;
	value: number;
	max?: number;
	tone?: Tone;
}

export function ProgressBar({
	label,
	value,
	max = 1,
	tone = "accent",
}: ProgressBarProps): ReactNode {
	const backgroundColor = useColors()[tone];
	const percent =
		max > 0 ? Math.round(Math.min(1, Math.max(0, value / max)) * 100) : 0;
	return (
		<View
			accessible
			role="progressbar"
			aria-label={label}
			aria-valuemin={0}
			aria-valuemax={100}
			aria-valuenow={percent}
			className="h-2 bg-raised"
		>
			<View style={{ width: `${percent}%`, height: "100%", backgroundColor }} />
		</View>
	);
}
