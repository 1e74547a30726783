import { useState, type ReactNode } from "react";
import { View } from "react-native";
import type { Game } from "@lidlift/core/games/schemas";
import { SectionLabel } from "@lidlift/ui/section-label";
import { TextButton } from "@lidlift/ui/text-button";
import { useCampaigns } from "@/features/plays/use-campaigns";
import { CampaignRow } from "./campaign-row";
import { NewCampaignSheet } from "./campaign-sheet";

/** Empty until the game has a campaign. `GameMenu` creates the first. */
export function GameCampaigns({ game }: { game: Game }): ReactNode {
	const campaigns = useCampaigns(game.id);
	const [isCreating, setCreating] = useState(false);
	if (campaigns.length === 0) return null;
	return (
		<View>
			<SectionLabel>Campaigns</SectionLabel>
			{campaigns.map((entry) => (
				<CampaignRow key={entry.campaign.id} {...entry} />
			))}
			<TextButton
				label="New campaign"
				icon="map-marker-path"
				className="self-start"
				onPress={() => setCreating(true)}
			/>
			{isCreating && (
				<NewCampaignSheet game={game} onClose={() => setCreating(false)} />
			)}
		</View>
	);
}
