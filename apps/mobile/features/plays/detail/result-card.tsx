import type { ReactNode } from "react";
import { View } from "react-native";
import type { Game } from "@lidlift/core/games/schemas";
import { isOverruled, isTieBroken } from "@lidlift/core/plays/derive-result";
import type { Play } from "@lidlift/core/plays/schemas";
import { describeOutcome } from "@lidlift/core/stats/describe-result";
import { Card } from "@lidlift/ui/card";
import { Cover } from "@lidlift/ui/cover";
import { Text } from "@lidlift/ui/text";
import { Touchable } from "@lidlift/ui/touchable";
import { useLibrary } from "@/lib/library/use-library";
import { Fact } from "./play-facts";
import { Standings } from "./standings";

export function ResultCard({
	play,
	game,
}: {
	play: Play;
	game: Game;
}): ReactNode {
	const { account, people } = useLibrary();
	const caption = [
		game.name,
		play.variant,
		play.durationMin && `${play.durationMin} min`,
	];
	return (
		<Card className="gap-3 p-4">
			<Touchable
				href={`/games/${game.id}`}
				className="flex-row items-center gap-3"
			>
				<Cover name={game.name} url={game.coverUrl} size={64} />
				<View className="flex-1 gap-0.5">
					<Text
						variant="title"
						level={1}
						numberOfLines={3}
						className="text-[24px] leading-[30px]"
					>
						{describeOutcome(play, people, account.profile.id)}
					</Text>
					<Text variant="mono">{caption.filter(Boolean).join(" · ")}</Text>
				</View>
			</Touchable>
			<Standings play={play} />
			<ResultRemarks play={play} />
		</Card>
	);
}

/** Explains a winner that the scores alone do not give. */
export function ResultRemarks({ play }: { play: Play }): ReactNode {
	return (
		<>
			{isOverruled(play) && (
				<Fact
					icon="gavel"
					text="Result overruled: it doesn't follow the scores"
				/>
			)}
			{isTieBroken(play) && (
				<Fact icon="scale-balance" text="Won on a tie-break" />
			)}
		</>
	);
}
