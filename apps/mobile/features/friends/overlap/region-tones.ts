import type { OverlapRegion } from "@lidlift/core/friends/overlap";
import type { Tone } from "@lidlift/ui/lib/colors";

export const REGION_TONES: Record<OverlapRegion, Tone> = {
	mine: "accent",
	both: "text",
	theirs: "friend",
};
