import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { isDecided } from "@lidlift/core/plays/results";
import type { Play } from "@lidlift/core/plays/schemas";
import { describeOutcome } from "@lidlift/core/stats/describe-result";
import { Button } from "@lidlift/ui/button";
import { Card } from "@lidlift/ui/card";
import { Text } from "@lidlift/ui/text";
import { Touchable } from "@lidlift/ui/touchable";
import { PlayerAvatar } from "@/features/people/player-avatar";
import { useLibrary } from "@/lib/library/use-library";
import { PlayHighlights } from "../play-highlights";
import { useAnotherRound } from "../use-another-round";

/** Rendered above the list, which keeps Another round clear of toasts however many rounds there are. */
export const FeaturedPlay = memo(function FeaturedPlay({
	play,
}: {
	play: Play;
}): ReactNode {
	const { account, games, people } = useLibrary();
	const startRound = useAnotherRound();
	const [winner, ...otherWinners] = play.participants.filter(
		({ isWinner }) => isWinner && !play.unfinished,
	);
	return (
		<Card className="gap-1.5 py-2.5">
			<View className="flex-row flex-wrap items-center gap-2">
				<Touchable
					href={`/plays/${play.id}`}
					className="min-h-11 min-w-36 flex-1 flex-row items-center gap-2.5 web:hover:opacity-80"
				>
					{winner && otherWinners.length === 0 && (
						<PlayerAvatar player={winner} size={40} />
					)}
					<View className="flex-1">
						<Text variant="strong" numberOfLines={2}>
							{play.unfinished || isDecided(play)
								? describeOutcome(play, people, account.profile.id)
								: "Play logged"}
						</Text>
						<Text variant="mono" numberOfLines={1}>
							{games.get(play.gameId)?.name}
						</Text>
					</View>
				</Touchable>
				<Button
					label="Another round"
					icon="repeat"
					size="small"
					onPress={() => startRound(play)}
				/>
			</View>
			<PlayHighlights play={play} isCompact />
		</Card>
	);
});
