import type { ComponentProps, ReactNode } from "react";
import type { CampaignWithPlays } from "@lidlift/core/campaigns/campaign-plays";
import { Button } from "@lidlift/ui/button";
import { getLogPlayHref } from "@/features/plays/log/log-play-href";

type ContinueButtonProps = CampaignWithPlays &
	Pick<ComponentProps<typeof Button>, "variant" | "size" | "className">;

export function ContinueButton({
	campaign,
	plays,
	...appearance
}: ContinueButtonProps): ReactNode {
	const label = plays.length > 0 ? "Continue" : "Start";
	return (
		<Button
			label={label}
			aria-label={`${label} ${campaign.name}`}
			href={getLogPlayHref({
				gameId: campaign.gameId,
				campaignId: campaign.id,
			})}
			{...appearance}
		/>
	);
}
