import { tiers } from "@lidlift/core/limits";
import type { IconName } from "@lidlift/ui/icon";

interface FeatureFacts {
	name: string;
	icon: IconName;
	headline: string;
	pitch: string;
	/** How much each tier gets. Without it, free accounts get none. */
	amounts?: { free: number; member: number };
}

export type PaidFeature =
	"questions" | "rulebooks" | "box-scan" | "photos" | "guides";

const { free, member } = tiers;

export const paidFeatures = new Map<PaidFeature, FeatureFacts>([
	[
		"questions",
		{
			name: "Rules questions a month",
			icon: "chat-question-outline",
			headline: "Members get more rules questions",
			pitch: `A free account has ${free.questionsPerMonth} questions a month. Members have ${member.questionsPerMonth} each.`,
			amounts: {
				free: free.questionsPerMonth,
				member: member.questionsPerMonth,
			},
		},
	],
	[
		"rulebooks",
		{
			name: "Pages in a rulebook",
			icon: "book-open-page-variant-outline",
			headline: "Longer rulebooks are for members",
			pitch: `A free account reads rulebooks of up to ${free.rulebookPages} pages. Members go up to ${member.rulebookPages}.`,
			amounts: { free: free.rulebookPages, member: member.rulebookPages },
		},
	],
	[
		"box-scan",
		{
			name: "Box scanning",
			icon: "cube-scan",
			headline: "Box scanning is for members",
			pitch: "Take a photo of the lid, and pick the game from the matches.",
		},
	],
	[
		"photos",
		{
			name: "Score photos",
			icon: "camera-outline",
			headline: "Score photos are for members",
			pitch: "Keep the score pad, or the final board, with the play.",
		},
	],
	[
		"guides",
		{
			name: "How-to-play guides",
			icon: "school-outline",
			headline: "Guides are for members",
			pitch:
				"Setup, turns and scoring at a glance, drawn from the game's rulebook.",
		},
	],
]);
