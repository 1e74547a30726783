import { describeStartInHostZone } from "@lidlift/core/nights/night-time";
import type { LinkHandler } from "../links/link-handler";
import { readNight } from "./read-night";
import { requireLinkedNight } from "./stored-night";

export const nightLinkHandler: LinkHandler = {
	async readContent(db, { link, visitor }) {
		const night = await requireLinkedNight(db, link);
		return {
			kind: "night",
			...(await readNight(db, night, visitor?.id ?? null)),
		};
	},
	// Without the place, which may be a home address: chat services store previews.
	async readPreview(db, link) {
		const { plan } = await requireLinkedNight(db, link);
		const status = plan.isCancelled
			? "Cancelled."
			: "Say if you're coming and vote on the games. No account needed.";
		return {
			title: plan.title,
			description: `${describeStartInHostZone(plan)}. ${status}`,
		};
	},
};
