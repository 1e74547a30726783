import { memo } from "react";
import type { Tone } from "../lib/colors";
import type { GlyphProps } from "../lib/glyph-props";
import { useColors } from "../lib/theme";
import { Glyph } from "./glyph";

export { glyphFonts } from "./glyph";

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
		<Glyph
			name={name}
			size={size}
			color={color}
			{...(label
				? { role: "img", "aria-label": label }
				: { "aria-hidden": true })}
		/>
	);
});
