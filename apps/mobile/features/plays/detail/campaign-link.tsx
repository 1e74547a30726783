import type { ReactNode } from "react";
import type { Play } from "@lidlift/core/plays/schemas";
import { formatCount } from "@lidlift/core/words";
import { ListRow } from "@lidlift/ui/list-row";
import { useCampaigns } from "../use-campaigns";

export function CampaignLink({ play }: { play: Play }): ReactNode {
	const entry = useCampaigns(play.gameId).find(({ plays }) =>
		plays.includes(play),
	);
	if (!entry) return null;
	const { campaign, plays } = entry;
	const playNumber = plays.length - plays.indexOf(play);
	return (
		<ListRow
			href={`/campaigns/${campaign.id}`}
			icon="map-marker-path"
			title={campaign.name}
			subtitle={`Campaign play ${formatCount(playNumber)} of ${formatCount(plays.length)}`}
		/>
	);
}
