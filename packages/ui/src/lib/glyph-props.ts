import type MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";

export interface GlyphProps {
	name: keyof typeof MaterialCommunityIcons.glyphMap;
	size: number;
	color: string;
	role?: "img";
	"aria-label"?: string;
	"aria-hidden"?: boolean;
}
