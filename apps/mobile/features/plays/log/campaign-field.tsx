import type { ReactNode } from "react";
import { View } from "react-native";
import type { Campaign } from "@lidlift/core/campaigns/collection";
import { describeDay } from "@lidlift/core/days";
import { continueCampaign } from "@lidlift/forms/play/campaign-steps";
import type { PlayForm } from "@lidlift/forms/play/use-play-form";
import { Card } from "@lidlift/ui/card";
import { Chip } from "@lidlift/ui/chip";
import { ChipRow } from "@lidlift/ui/chip-row";
import { SectionLabel } from "@lidlift/ui/section-label";
import { Text } from "@lidlift/ui/text";
import { TextButton } from "@lidlift/ui/text-button";
import { newId } from "@/lib/library/new-id";
import { useLibrary } from "@/lib/library/use-library";
import { useToday } from "@/lib/use-today";
import { useCampaigns } from "../use-campaigns";

/** The game's unfinished campaigns, and the last notes of the selected one. Renders nothing without any. */
export function CampaignField({
	form: { values, change },
	isNewPlay,
}: {
	form: PlayForm;
	isNewPlay: boolean;
}): ReactNode {
	const library = useLibrary();
	const today = useToday();
	const campaigns = useCampaigns(values.game.id).filter(
		({ campaign }) => !campaign.isFinished || campaign.id === values.campaignId,
	);
	if (campaigns.length === 0) return null;

	const plays =
		campaigns.find(({ campaign }) => campaign.id === values.campaignId)
			?.plays ?? [];
	const earlierPlays = plays.slice(
		plays.findIndex(({ id }) => id === values.id) + 1,
	);
	const { notes, playedOn = null } =
		earlierPlays.find((play) => play.notes) ?? {};

	function toggleCampaign(campaign: Campaign) {
		if (campaign.id === values.campaignId) change({ campaignId: null });
		// The party must not replace players who were already chosen.
		else if (isNewPlay && values.seats.length <= 1)
			change(continueCampaign(campaign, library, newId));
		else change({ campaignId: campaign.id });
	}

	return (
		<View className="gap-1">
			<SectionLabel>Campaign</SectionLabel>
			<ChipRow>
				{campaigns.map(({ campaign }) => (
					<Chip
						key={campaign.id}
						label={campaign.name}
						icon="map-marker-path"
						selected={campaign.id === values.campaignId}
						onPress={() => toggleCampaign(campaign)}
					/>
				))}
			</ChipRow>
			{notes ? (
				<Card className="gap-0 pt-0">
					<SectionLabel
						className="min-h-11"
						trailing={
							values.notes === "" && (
								<TextButton
									label="Copy to notes"
									onPress={() => change({ notes })}
								/>
							)
						}
					>
						{`Notes · ${describeDay(playedOn, today)}`}
					</SectionLabel>
					<Text selectable>{notes}</Text>
				</Card>
			) : null}
		</View>
	);
}
