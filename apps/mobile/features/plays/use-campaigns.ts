import { useMemo } from "react";
import {
	listCampaigns,
	type CampaignWithPlays,
} from "@lidlift/core/campaigns/campaign-plays";
import { useLibrary } from "@/lib/library/use-library";

/** The campaigns of `gameId`, or all of them. */
export function useCampaigns(gameId?: string): CampaignWithPlays[] {
	const library = useLibrary();
	return useMemo(() => listCampaigns(library, gameId), [library, gameId]);
}
