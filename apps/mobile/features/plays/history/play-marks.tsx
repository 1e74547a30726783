import type { ReactNode } from "react";
import { View } from "react-native";
import { outcomeFor } from "@lidlift/core/plays/results";
import type { Play } from "@lidlift/core/plays/schemas";
import { formatScore } from "@lidlift/core/plays/scores";
import { profilePlayer, seatName } from "@lidlift/core/plays/seats";
import { getOutcomeLabel } from "@lidlift/core/stats/describe-result";
import {
	recordLabels,
	type OwnScore,
} from "@lidlift/core/stats/personal-bests";
import { Text } from "@lidlift/ui/text";
import { useLibrary } from "@/lib/library/use-library";
import { useSession } from "@/lib/session";
import { SmallLine } from "./result-line";

export interface PlayFlags {
	isRecord: boolean;
	best: OwnScore | undefined;
	isWaiting: boolean;
	hasLookAlike: boolean;
}

export function TaggedBy({ play }: { play: Play }): ReactNode {
	const name = useLibrary(({ people }) =>
		seatName(profilePlayer(play.createdBy), people),
	);
	return <SmallLine tone="friend">{`tagged by ${name}`}</SmallLine>;
}

export function PlayMarks({
	isRecord,
	best,
	isWaiting,
	hasLookAlike,
	children,
}: PlayFlags & { children?: ReactNode }): ReactNode {
	if (!(isRecord || best || isWaiting || hasLookAlike || children)) return null;
	return (
		<View className="flex-row flex-wrap gap-x-2.5">
			{isRecord && <SmallLine tone="win">New personal best</SmallLine>}
			{best && !isRecord && (
				<SmallLine>{`${recordLabels[best.kind]} ${formatScore(best.total)}`}</SmallLine>
			)}
			{isWaiting && (
				<SmallLine icon="cloud-clock-outline">Waiting to sync</SmallLine>
			)}
			{children}
			{hasLookAlike && (
				<SmallLine icon="content-copy" tone="accent">
					Logged twice?
				</SmallLine>
			)}
		</View>
	);
}

export function OwnOutcome({ play }: { play: Play }): ReactNode {
	const viewerId = useSession().profile.id;
	const label = getOutcomeLabel(play, viewerId);
	return (
		<View className="items-end">
			{label && (
				<Text
					variant="mono"
					tone={outcomeFor(play, viewerId) === "win" ? "win" : "text"}
				>
					{label}
				</Text>
			)}
			{play.durationMin !== null && (
				<Text variant="mono">{play.durationMin} min</Text>
			)}
		</View>
	);
}
