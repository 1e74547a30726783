import { playerColors } from "@lidlift/ui/lib/colors";
import { useColors, useScheme } from "@lidlift/ui/lib/theme";

/** A player's color where it has enough contrast as text, which is only in the dark scheme. */
export function usePlayerTextColor(color: keyof typeof playerColors): string {
	const { text } = useColors();
	return useScheme() === "dark" ? playerColors[color] : text;
}
