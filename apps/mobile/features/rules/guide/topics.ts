import type { GuideTopic } from "@lidlift/core/rules/schemas";
import type { IconName } from "@lidlift/ui/icon";

export const TOPICS: Record<
	GuideTopic,
	{ label: string; title: string; icon: IconName }
> = {
	goal: { label: "Goal", title: "The goal", icon: "target" },
	setup: {
		label: "Setup",
		title: "Setting up",
		icon: "view-grid-plus-outline",
	},
	turn: { label: "A turn", title: "Taking a turn", icon: "autorenew" },
	end: { label: "End", title: "How it ends", icon: "flag-checkered" },
	scoring: { label: "Scoring", title: "Scoring", icon: "crown-outline" },
};
