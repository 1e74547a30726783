import { useState, type ReactNode } from "react";
import type { Campaign } from "@lidlift/core/campaigns/collection";
import type { Game } from "@lidlift/core/games/schemas";
import { IconButton } from "@lidlift/ui/icon-button";
import { goBack } from "@lidlift/ui/lib/go-back";
import { showToast } from "@lidlift/ui/lib/toast";
import { MenuSheet } from "@lidlift/ui/menu-sheet";
import { useEdit } from "@/lib/library/use-edit";
import { toastFailure } from "@/lib/toast-failure";
import { EditCampaignSheet } from "./campaign-sheet";

export function CampaignMenu({
	campaign,
	game,
}: {
	campaign: Campaign;
	game: Game;
}): ReactNode {
	const edit = useEdit();
	const [openSheet, setOpenSheet] = useState<"menu" | "edit">();
	const closeSheet = () => setOpenSheet(undefined);
	const params = { id: campaign.id };

	async function deleteCampaign() {
		await edit("deleteCampaign", { params });
		goBack("/campaigns");
		showToast("Campaign deleted", {
			onUndo: () =>
				toastFailure(
					edit("createCampaign", { body: campaign }, { games: [game] }),
				),
		});
	}

	return (
		<>
			<IconButton
				icon="dots-vertical"
				label="Campaign options"
				onPress={() => setOpenSheet("menu")}
				className="-mr-2.5"
			/>
			<MenuSheet
				open={openSheet === "menu"}
				title={campaign.name}
				onClose={closeSheet}
				items={[
					{
						label: "Edit name and party",
						icon: "pencil-outline",
						onPress: () => setOpenSheet("edit"),
					},
					{
						label: campaign.isFinished ? "Reopen" : "Mark as finished",
						icon: "flag-checkered",
						onPress: () =>
							toastFailure(
								edit("updateCampaign", {
									params,
									body: { isFinished: !campaign.isFinished },
								}),
							),
					},
					{
						label: "Delete campaign",
						hint: "Its plays stay in your history",
						icon: "trash-can-outline",
						danger: true,
						onPress: () => toastFailure(deleteCampaign()),
					},
				]}
			/>
			{openSheet === "edit" && (
				<EditCampaignSheet campaign={campaign} onClose={closeSheet} />
			)}
		</>
	);
}
