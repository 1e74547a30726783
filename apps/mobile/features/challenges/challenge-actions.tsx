import { useState, type ReactNode } from "react";
import { IconButton } from "@lidlift/ui/icon-button";
import { goBack } from "@lidlift/ui/lib/go-back";
import { showToast } from "@lidlift/ui/lib/toast";
import { MenuSheet } from "@lidlift/ui/menu-sheet";
import { PictureSheet } from "@/features/pictures/picture-sheet";
import { useEdit } from "@/lib/library/use-edit";
import { toastFailure } from "@/lib/toast-failure";
import { ChallengePicture } from "./challenge-picture";
import { ChallengeSheet } from "./form/challenge-sheet";
import { useGameLookup, type ChallengeProps } from "./use-challenges";

export function ChallengeActions({ challenge }: ChallengeProps): ReactNode {
	const edit = useEdit();
	const listGames = useGameLookup();
	const [openSheet, setOpenSheet] = useState<"menu" | "edit" | "share">();
	const closeSheet = () => setOpenSheet(undefined);

	async function deleteChallenge() {
		const games = listGames([
			...challenge.gameIds,
			...challenge.excludedGameIds,
		]);
		await edit("deleteChallenge", { params: { id: challenge.id } });
		goBack("/challenges");
		showToast("Challenge deleted", {
			onUndo: () =>
				toastFailure(edit("createChallenge", { body: challenge }, { games })),
		});
	}

	return (
		<>
			<IconButton
				icon="share-variant"
				label="Share"
				onPress={() => setOpenSheet("share")}
				className="-mr-2"
			/>
			<IconButton
				icon="dots-vertical"
				label="Challenge options"
				onPress={() => setOpenSheet("menu")}
				className="-mr-2.5"
			/>
			<MenuSheet
				open={openSheet === "menu"}
				title={challenge.name}
				onClose={closeSheet}
				items={[
					{
						label: "Edit challenge",
						icon: "pencil-outline",
						onPress: () => setOpenSheet("edit"),
					},
					{
						label: "Delete challenge",
						hint: "Its plays stay in your history",
						icon: "trash-can-outline",
						danger: true,
						onPress: () => toastFailure(deleteChallenge()),
					},
				]}
			/>
			{openSheet === "edit" && (
				<ChallengeSheet
					challengeId={challenge.id}
					initialFields={challenge}
					onClose={closeSheet}
				/>
			)}
			{openSheet === "share" && (
				<PictureSheet
					title="Share the challenge"
					fileName={challenge.name}
					onClose={closeSheet}
				>
					<ChallengePicture challenge={challenge} />
				</PictureSheet>
			)}
		</>
	);
}
