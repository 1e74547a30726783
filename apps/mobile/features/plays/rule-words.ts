import type { PlayRule } from "@lidlift/core/plays/schemas";

export const ruleWords: Record<PlayRule, { label: string; hint: string }> = {
	highest: { label: "Highest wins", hint: "The most points take it" },
	lowest: { label: "Lowest wins", hint: "Points are penalties" },
	cooperative: { label: "Co-operative", hint: "You win or lose together" },
	noPoints: { label: "No points", hint: "Just crown the winner" },
};
