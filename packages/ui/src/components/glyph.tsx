import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ReactNode } from "react";
import type { GlyphProps } from "../lib/glyph-props";

export function Glyph(props: GlyphProps): ReactNode {
	const { size } = props;
	return (
		<MaterialCommunityIcons
			{...props}
			accessible={!props["aria-hidden"]}
			style={{ width: size, height: size, lineHeight: size }}
		/>
	);
}

/** Loaded with the text fonts, because an icon has no size until its font is loaded. */
export const glyphFonts: Record<string, string | number> =
	MaterialCommunityIcons.font;
