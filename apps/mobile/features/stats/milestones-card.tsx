import { useState, type ReactNode } from "react";
import { View } from "react-native";
import type { GameCount, PeriodStats } from "@lidlift/core/stats/period-stats";
import { formatCount, plural } from "@lidlift/core/words";
import { Cover } from "@lidlift/ui/cover";
import type { Tone } from "@lidlift/ui/lib/colors";
import { Text } from "@lidlift/ui/text";
import { Touchable } from "@lidlift/ui/touchable";
import { useLibrary } from "@/lib/library/use-library";
import { ChartCard } from "./chart-card";

interface MilestoneProps {
	name: string;
	meaning: string;
	tone: Tone;
	reached: readonly GameCount[];
}

const FIRST_COVERS = 11;
const MORE_COVERS = 48;

function Milestone({
	name,
	meaning,
	tone,
	reached,
}: MilestoneProps): ReactNode {
	const games = useLibrary((library) => library.games);
	const [shown, setShown] = useState(FIRST_COVERS);
	const hidden = reached.length - shown;
	return (
		<View className="gap-1.5">
			<View className="flex-row flex-wrap items-baseline gap-x-2">
				<Text variant="strong" tone={tone}>
					{plural(reached.length, name)}
				</Text>
				<Text variant="muted">{meaning}</Text>
			</View>
			<View className="flex-row flex-wrap gap-1">
				{reached.slice(0, shown).map(({ gameId, playCount }) => {
					const game = games.get(gameId);
					return (
						game && (
							<Touchable
								key={gameId}
								href={`/games/${gameId}`}
								aria-label={`${game.name}, ${plural(playCount, "play")}`}
							>
								<Cover name={game.name} url={game.coverUrl} size={76} />
							</Touchable>
						)
					);
				})}
				{hidden > 0 && (
					<Touchable
						aria-label={`Show more ${name}s`}
						onPress={() => setShown(shown + MORE_COVERS)}
						className="h-[76px] min-w-[76px] items-center justify-center border border-line"
					>
						<Text variant="mono">+{formatCount(hidden)}</Text>
					</Touchable>
				)}
			</View>
		</View>
	);
}

export function MilestonesCard({ stats }: { stats: PeriodStats }): ReactNode {
	return (
		<ChartCard title="Fives and tens">
			<Milestone
				name="ten"
				meaning="played 10 times or more"
				tone="win"
				reached={stats.tens}
			/>
			<Milestone
				name="five"
				meaning="played 5 to 9 times"
				tone="accent"
				reached={stats.fives}
			/>
		</ChartCard>
	);
}
