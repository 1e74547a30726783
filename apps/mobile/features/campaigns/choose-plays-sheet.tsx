import type { ReactNode } from "react";
import { findPlayCampaign } from "@lidlift/core/campaigns/campaign-plays";
import type { Campaign } from "@lidlift/core/campaigns/collection";
import { describeDay } from "@lidlift/core/days";
import { describeResult } from "@lidlift/core/stats/describe-result";
import { Button } from "@lidlift/ui/button";
import { Checkbox } from "@lidlift/ui/checkbox";
import { ScreenList } from "@lidlift/ui/screen-list";
import { Sheet } from "@lidlift/ui/sheet";
import { Text } from "@lidlift/ui/text";
import { useEdit } from "@/lib/library/use-edit";
import { useLibrary } from "@/lib/library/use-library";
import { toastFailure } from "@/lib/toast-failure";
import { useToday } from "@/lib/use-today";

/** Lists the viewer's own plays of the game that are in no other campaign. Each change is saved at once. */
export function ChoosePlaysSheet({
	campaign,
	onClose,
}: {
	campaign: Campaign;
	onClose: () => void;
}): ReactNode {
	const edit = useEdit();
	const today = useToday();
	const library = useLibrary();
	const viewerId = library.account.profile.id;
	const plays = library.plays.filter(
		(play) =>
			play.gameId === campaign.gameId &&
			play.createdBy === viewerId &&
			(play.campaignId === campaign.id || !findPlayCampaign(play, library)),
	);

	return (
		<Sheet
			open
			tall
			title="Plays in this campaign"
			onClose={onClose}
			footer={
				<Button
					label="Done"
					variant="primary"
					onPress={onClose}
					className="flex-1"
				/>
			}
		>
			<ScreenList
				data={plays}
				renderItem={({ item: play }) => (
					<Checkbox
						label={[describeDay(play.playedOn, today), play.variant]
							.filter(Boolean)
							.join(" · ")}
						hint={describeResult(play, library.people, viewerId)}
						value={play.campaignId === campaign.id}
						onChange={(isIncluded) =>
							toastFailure(
								edit("updatePlay", {
									params: { id: play.id },
									body: { campaignId: isIncluded ? campaign.id : null },
								}),
							)
						}
						className="border-b border-line py-2"
					/>
				)}
				ListEmptyComponent={
					<Text tone="muted" className="py-8 text-center">
						You have no plays of this game to add.
					</Text>
				}
			/>
		</Sheet>
	);
}
