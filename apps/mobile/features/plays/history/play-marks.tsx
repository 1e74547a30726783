import type { ReactNode } from "react";
import { View } from "react-native";
import { outcomeFor } from "@lidlift/core/plays/results";
import type { Play } from "@lidlift/core/plays/schemas";
import { profilePlayer, seatName } from "@lidlift/core/plays/seats";
import { Text } from "@lidlift/ui/text";
import { useLibrary } from "@/lib/library/use-library";
import { useSession } from "@/lib/session";
import { SmallLine } from "./result-line";

export interface PlayFlags {
	isRecord: boolean;
	isWaiting: boolean;
	hasLookAlike: boolean;
}

export function Logger({ play }: { play: Play }): ReactNode {
	const name = useLibrary(({ people }) =>
		seatName(profilePlayer(play.createdBy), people),
	);
	return play.createdBy === useSession().profile.id ? (
		<SmallLine>logged by you</SmallLine>
	) : (
		<SmallLine tone="friend">{`tagged by ${name}`}</SmallLine>
	);
}

export function PlayMarks({
	isRecord,
	isWaiting,
	hasLookAlike,
	children,
}: PlayFlags & { children?: ReactNode }): ReactNode {
	return (
		<View className="flex-row flex-wrap gap-x-2.5">
			{isRecord && <SmallLine tone="win">New personal best</SmallLine>}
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
	const won = outcomeFor(play, useSession().profile.id) === "win";
	return (
		<View className="items-end">
			{won && (
				<Text variant="mono" tone="win">
					Won
				</Text>
			)}
			{play.unfinished && <Text variant="mono">Unfinished</Text>}
			{play.durationMin !== null && (
				<Text variant="mono">{play.durationMin} min</Text>
			)}
		</View>
	);
}
