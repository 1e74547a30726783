import type { ReactNode } from "react";
import { View } from "react-native";
import { describePace } from "@lidlift/core/challenges/describe-challenge";
import { formatCount } from "@lidlift/core/words";
import { Card } from "@lidlift/ui/card";
import { getFirstName } from "@/features/people/first-name";
import { CoverGrid } from "@/features/pictures/cover-grid";
import { PictureFrame } from "@/features/pictures/picture-frame";
import { PictureText } from "@/features/pictures/picture-text";
import { useLibrary } from "@/lib/library/use-library";
import { KIND_DETAILS } from "./challenge-kinds";
import { ChallengeGrid, hasGameRows } from "./grid/challenge-grid";
import {
	useGameLookup,
	useProgress,
	type ChallengeProps,
} from "./use-challenges";

const COVER_COUNT = 3;

export function ChallengePicture({ challenge }: ChallengeProps): ReactNode {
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
