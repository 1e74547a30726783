import { useLibrary } from "@/lib/library/use-library";
import { useSession } from "@/lib/session";
import { outcomeFor } from "@lidlift/core/plays/results";
import { profilePlayer, seatName } from "@lidlift/core/plays/seats";
import type { Play } from "@lidlift/core/shapes/play";
import { Text } from "@lidlift/ui/text";
import type { ReactNode } from "react";
import { View } from "react-native";
import { SmallLine } from "./result-line";

/** Plays to point out, by id. */
export interface Highlights {
	records: ReadonlySet<string>;
	waiting: ReadonlySet<string>;
	lookAlikes: ReadonlyMap<string, unknown>;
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

interface PlayMarksProps {
	play: Play;
	highlights: Highlights;
	children?: ReactNode;
}

export function PlayMarks({
	play,
	highlights,
	children,
}: PlayMarksProps): ReactNode {
	return (
		<View className="flex-row flex-wrap gap-x-2.5">
			{highlights.records.has(play.id) && (
				<SmallLine tone="win">New personal best</SmallLine>
			)}
			{highlights.waiting.has(play.id) && (
				<SmallLine icon="cloud-clock-outline">Waiting to sync</SmallLine>
			)}
			{children}
			{highlights.lookAlikes.has(play.id) && (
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
