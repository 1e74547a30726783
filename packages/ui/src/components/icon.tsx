import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { memo } from "react";
import { View } from "react-native";
import type { Tone } from "../lib/colors";
import { useColors } from "../lib/theme";

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
	name: IconName;
	size?: number;
	tone?: Tone;
	/** Give one only where the icon says something that no text beside it does. */
	label?: string;
}

export const Icon = memo(function Icon({
	name,
	size = 20,
	tone = "text",
	label,
}: IconProps) {
	const color = useColors()[tone];
	return (
		// The box holds the icon's place while its font loads.
		<View
			style={{ width: size, height: size }}
			{...(label
				? { accessible: true, role: "img", "aria-label": label }
				: { "aria-hidden": true })}
		>
			<MaterialCommunityIcons
				name={name}
				size={size}
				color={color}
				style={{ lineHeight: size }}
			/>
		</View>
	);
});
