import type { ReactNode } from "react";
import { View } from "react-native";
import { useColors } from "@lidlift/ui/lib/theme";

interface BarProps {
	/** From 0 to 1. */
	fraction: number;
	/** Defaults to the accent color. */
	color?: string;
}

/** Decorative: the caller shows the value as text. */
export function Bar({ fraction, color }: BarProps): ReactNode {
	const { accent } = useColors();
	return (
		<View className="h-1.5 bg-raised">
			<View
				className="h-full"
				style={{
					width: `${100 * fraction}%`,
					backgroundColor: color ?? accent,
				}}
			/>
		</View>
	);
}
