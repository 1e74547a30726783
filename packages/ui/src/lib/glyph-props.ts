import type MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";

export interface GlyphProps {
	name: keyof typeof MaterialCommunityIcons.glyphMap;
	size: number;
	color: string;
}
