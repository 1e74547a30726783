import type { ReactNode } from "react";
import { View } from "react-native";
import { describeDay } from "@lidlift/core/days";
import { formatScore } from "@lidlift/core/plays/scores";
import {
	recordLabels,
	type OwnScore,
} from "@lidlift/core/stats/personal-bests";
import { Cover } from "@lidlift/ui/cover";
import { Text } from "@lidlift/ui/text";
import { Touchable } from "@lidlift/ui/touchable";
import { GameName } from "@/features/games/game-name";
import { useLibrary } from "@/lib/library/use-library";
import { useToday } from "@/lib/use-today";

export function BestRow({
	best: { play, kind, total },
}: {
	best: OwnScore;
}): ReactNode {
	const today = useToday();
	const game = useLibrary(({ games }) => games.get(play.gameId));
	if (!game) return null;
	return (
		<Touchable
			href={`/plays/${play.id}`}
			className="flex-row items-center gap-3 border-b border-line py-2 web:hover:opacity-80"
		>
			<Cover name={game.name} url={game.coverUrl} size={48} />
			<View className="flex-1">
				<GameName name={game.name} />
				<Text variant="mono">{describeDay(play.playedOn, today)}</Text>
			</View>
			<View className="flex-col-reverse items-end">
				<Text variant="label">{recordLabels[kind]}</Text>
				<Text variant="figure" tone="win">
					{formatScore(total)}
				</Text>
			</View>
		</Touchable>
	);
}
