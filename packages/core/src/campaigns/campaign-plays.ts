import type { Library } from "../library";
import { compareText } from "../names";
import type { Play } from "../plays/schemas";
import type { Campaign } from "./collection";

type CampaignSource = Pick<Library, "account" | "campaigns" | "plays">;

export interface CampaignWithPlays {
	campaign: Campaign;
	/** Newest first. */
	plays: Play[];
}

/** Undefined if the campaign was deleted, belongs to the friend who logged `play`, or is of another game. */
export function findPlayCampaign(
	{
		campaignId,
		createdBy,
		gameId,
	}: Pick<Play, "campaignId" | "createdBy" | "gameId">,
	{ account, campaigns }: Omit<CampaignSource, "plays">,
): Campaign | undefined {
	if (!campaignId || createdBy !== account.profile.id) return undefined;
	const campaign = campaigns.get(campaignId);
	return campaign?.gameId === gameId ? campaign : undefined;
}

/** Newest first. */
export function listCampaignPlays(
	{ id }: Campaign,
	library: CampaignSource,
): Play[] {
	return library.plays.filter(
		(play) => findPlayCampaign(play, library)?.id === id,
	);
}

/** Unfinished campaigns first, and within each part the last played first. */
export function listCampaigns(
	library: CampaignSource,
	gameId?: string,
): CampaignWithPlays[] {
	return [...library.campaigns.values()]
		.filter((campaign) => !gameId || campaign.gameId === gameId)
		.map((campaign) => ({
			campaign,
			plays: listCampaignPlays(campaign, library),
		}))
		.sort(
			(a, b) =>
				Number(a.campaign.isFinished) - Number(b.campaign.isFinished) ||
				compareText(b.plays[0]?.playedOn ?? "", a.plays[0]?.playedOn ?? "") ||
				compareText(a.campaign.name, b.campaign.name),
		);
}
