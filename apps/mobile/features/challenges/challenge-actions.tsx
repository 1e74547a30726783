import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { describePace } from "@lidlift/core/challenges/describe-challenge";
import { formatCount } from "@lidlift/core/formats";
import { Card } from "@lidlift/ui/card";
import { IconButton } from "@lidlift/ui/icon-button";
import { goBack } from "@lidlift/ui/lib/go-back";
import { showToast } from "@lidlift/ui/lib/toast";
import { MenuSheet } from "@lidlift/ui/menu-sheet";
import { getFirstName } from "@/features/people/first-name";
import { CoverGrid } from "@/features/pictures/cover-grid";
import { PictureFrame } from "@/features/pictures/picture-frame";
import { PictureSheet } from "@/features/pictures/picture-sheet";
import { PictureText } from "@/features/pictures/picture-text";
import { useEdit } from "@/lib/library/use-edit";
import { useLibrary } from "@/lib/library/use-library";
import { toastFailure } from "@/lib/toast-failure";
import { KIND_DETAILS } from "./challenge-kinds";
import { ChallengeSheet } from "./form/challenge-sheet";
import { ChallengeGrid, hasGameRows } from "./grid/challenge-grid";
import {
	useGameLookup,
	useProgress,
	type ChallengeProps,
} from "./use-challenges";

const COVER_COUNT = 3;

function ChallengePicture({ challenge }: ChallengeProps): ReactNode {
	const profile = useLibrary(({ account }) => account.profile);
	const listGames = useGameLookup();
	const progress = useProgress(challenge);
	const { steps, targetCount } = progress;
	const latestGameIds = new Set(steps.map(({ gameId }) => gameId).reverse());
	return (
		<PictureFrame
			label={`${getFirstName(profile)}'s challenge`}
			figure={formatCount(steps.length)}
			caption={`of ${formatCount(targetCount)} ${KIND_DETAILS[challenge.kind].unit}`}
		>
			<Card className="border-0">
				<ChallengeGrid challenge={challenge} />
			</Card>
			{!hasGameRows(challenge.kind) && (
				<CoverGrid games={listGames(latestGameIds).slice(0, COVER_COUNT)} />
			)}
			<View className="gap-0.5">
				<PictureText variant="heading" numberOfLines={2}>
					{challenge.name}
				</PictureText>
				<PictureText variant="label">
					{describePace(challenge, progress)}
				</PictureText>
			</View>
		</PictureFrame>
	);
}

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
