import type { ReactNode } from "react";
import { View } from "react-native";
import { byGameId } from "@lidlift/core/index-rows";
import { plural } from "@lidlift/core/words";
import { Text } from "@lidlift/ui/text";
import { getGameStatsHref } from "@/features/plays/filter/filter-hrefs";
import { useLibrary } from "@/lib/library/use-library";
import { ChartCard } from "./chart-card";
import { CoverGrid } from "./cover-grid";
import type { PeriodFigureProps } from "./figure-props";

const MILESTONES = [
	{
		field: "tens",
		name: "ten",
		meaning: "played 10 times or more",
		tone: "win",
	},
	{
		field: "fives",
		name: "five",
		meaning: "played 5 to 9 times",
		tone: "accent",
	},
] as const;

export function MilestonesCard({
	stats,
	filter,
}: PeriodFigureProps): ReactNode {
	const games = useLibrary((library) => library.games);
	const milestones = MILESTONES.filter(({ field }) => stats[field].length > 0);
	if (milestones.length === 0) return null;
	const counts = byGameId(stats.games);
	return (
		<ChartCard title="Fives and tens">
			{milestones.map(({ field, name, meaning, tone }) => (
				<View key={field} className="gap-2">
					<View className="flex-row flex-wrap items-baseline gap-x-2">
						<Text variant="strong" tone={tone}>
							{plural(stats[field].length, name)}
						</Text>
						<Text variant="muted">{meaning}</Text>
					</View>
					<CoverGrid
						games={stats[field].flatMap(
							({ gameId }) => games.get(gameId) ?? [],
						)}
						getLink={(game) => ({
							href: getGameStatsHref(game.id, filter),
							"aria-label": `${game.name}, ${plural(counts.get(game.id)?.playCount ?? 0, "play")}`,
						})}
					/>
				</View>
			))}
		</ChartCard>
	);
}
