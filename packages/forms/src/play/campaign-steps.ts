import { listPartyMembers } from "@lidlift/core/campaigns/campaign-party";
import { listCampaignPlays } from "@lidlift/core/campaigns/campaign-plays";
import type { Campaign } from "@lidlift/core/campaigns/collection";
import type { Library } from "@lidlift/core/library";
import { isSamePlayer } from "@lidlift/core/plays/seats";
import type { PlayStep } from "./play-values";
import { seatLineUp } from "./player-steps";

/** Makes the play the next one of `campaign`, with its party in their last roles. */
export function continueCampaign(
	campaign: Campaign,
	library: Library,
	createId: () => string,
): PlayStep {
	const members = listPartyMembers(
		{ campaign, plays: listCampaignPlays(campaign, library) },
		library,
	);
	return (values) => {
		if (members.length === 0) return { campaignId: campaign.id };
		const players = members.map(({ player }) => player);
		const { seats = [] } = seatLineUp(players, createId)(values);
		return {
			campaignId: campaign.id,
			seats: seats.map((seat) => {
				const member = members.find(({ player }) => isSamePlayer(player, seat));
				return { ...seat, role: seat.role || (member?.role ?? "") };
			}),
		};
	};
}
