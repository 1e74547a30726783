import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ReactNode } from "react";
import type { GlyphProps } from "../lib/glyph-props";

export function Glyph(props: GlyphProps): ReactNode {
	return (
		<MaterialCommunityIcons {...props} style={{ lineHeight: props.size }} />
	);
}
