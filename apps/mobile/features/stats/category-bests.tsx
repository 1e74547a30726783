import type { ReactNode } from "react";
import { View } from "react-native";
import { formatScore } from "@lidlift/core/plays/scores";
import type { ScoreStats } from "@lidlift/core/stats/game-stats";
import { Text } from "@lidlift/ui/text";
import { Touchable } from "@lidlift/ui/touchable";
import { ChartCard } from "./chart-card";

export function CategoryBests({
	scoring: { kind, categoryBests },
}: {
	scoring: ScoreStats;
}): ReactNode {
	if (categoryBests.length === 0) return null;
	return (
		<ChartCard
			title={kind === "lowest" ? "Lowest by category" : "Bests by category"}
		>
			<View className="-mb-2 flex-row flex-wrap justify-between">
				{categoryBests.map(({ category, score, play }) => (
					<Touchable
						key={category}
						href={`/plays/${play.id}`}
						className="min-h-11 w-[47%] flex-row items-center justify-between gap-2 border-t border-line web:hover:opacity-80"
					>
						<Text variant="muted" numberOfLines={2} className="shrink">
							{category}
						</Text>
						<Text className="font-mono-bold">{formatScore(score)}</Text>
					</Touchable>
				))}
			</View>
		</ChartCard>
	);
}
