import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { formatDate } from "@lidlift/core/formats";
import { listNightPlays } from "@lidlift/core/nights/night-plays";
import type { Night } from "@lidlift/core/nights/schemas";
import type { Play } from "@lidlift/core/plays/schemas";
import { describeOutcome } from "@lidlift/core/stats/describe-result";
import { plural } from "@lidlift/core/words";
import { Card } from "@lidlift/ui/card";
import { Cover } from "@lidlift/ui/cover";
import { SectionLabel } from "@lidlift/ui/section-label";
import { Text } from "@lidlift/ui/text";
import { TextButton } from "@lidlift/ui/text-button";
import { Touchable } from "@lidlift/ui/touchable";
import { PictureFrame } from "@/features/pictures/picture-frame";
import { PictureSheet } from "@/features/pictures/picture-sheet";
import { PictureText } from "@/features/pictures/picture-text";
import { useLibrary } from "@/lib/library/use-library";

const MAX_PICTURED_PLAY_COUNT = 8;

/** Without `viewerId`, the viewer is named like anyone else. */
function PlayResult({
	play,
	viewerId,
}: {
	play: Play;
	viewerId?: string;
}): ReactNode {
	const game = useLibrary(({ games }) => games.get(play.gameId));
	const people = useLibrary((library) => library.people);
	if (!game) return null;
	return (
		<View className="flex-row items-center gap-3">
			<Cover name={game.name} url={game.coverUrl} size={48} />
			<View className="flex-1">
				<Text variant="strong" numberOfLines={1}>
					{game.name}
				</Text>
				<Text variant="muted" tone="win" numberOfLines={2}>
					{describeOutcome(play, people, viewerId)}
				</Text>
			</View>
		</View>
	);
}

export function NightResults({ night }: { night: Night }): ReactNode {
	const library = useLibrary();
	const [isPictureOpen, setPictureOpen] = useState(false);
	const plays = listNightPlays(night, library);
	const omittedCount = plays.length - MAX_PICTURED_PLAY_COUNT;
	if (plays.length === 0) return null;

	return (
		<View>
			<SectionLabel
				trailing={
					<TextButton
						label="Share results"
						icon="share-variant-outline"
						onPress={() => setPictureOpen(true)}
					/>
				}
			>
				{plural(plays.length, "play")}
			</SectionLabel>
			{plays.map((play) => (
				<Touchable
					key={play.id}
					href={`/plays/${play.id}`}
					className="border-b border-line py-2 web:hover:opacity-80"
				>
					<PlayResult play={play} viewerId={library.account.profile.id} />
				</Touchable>
			))}
			{isPictureOpen && (
				<PictureSheet
					title="Share results"
					fileName={night.title}
					onClose={() => setPictureOpen(false)}
				>
					<PictureFrame label={formatDate(night.startsAt, "long")}>
						<PictureText variant="title" numberOfLines={3}>
							{night.title}
						</PictureText>
						<Card className="gap-3">
							{plays.slice(0, MAX_PICTURED_PLAY_COUNT).map((play) => (
								<PlayResult key={play.id} play={play} />
							))}
							{omittedCount > 0 && (
								<Text variant="muted">{`And ${plural(omittedCount, "more play")}`}</Text>
							)}
						</Card>
					</PictureFrame>
				</PictureSheet>
			)}
		</View>
	);
}
