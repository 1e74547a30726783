import { memo } from "react";
import { View } from "react-native";
import type { Tone } from "../lib/colors";
import type { GlyphProps } from "../lib/glyph-props";
import { useColors } from "../lib/theme";
import { Glyph } from "./glyph";

export type IconName = GlyphProps["name"];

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
		// The fixed size prevents a layout shift while the font loads.
		<View
			style={{ width: size, height: size }}
			{...(label
				? { accessible: true, role: "img", "aria-label": label }
				: { "aria-hidden": true })}
		>
			<Glyph name={name} size={size} color={color} />
		</View>
	);
});
