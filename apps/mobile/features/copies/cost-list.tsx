import { useMemo, type ReactNode } from "react";
import { View } from "react-native";
import { formatCostPerPlay, formatMoney } from "@lidlift/core/copies/prices";
import {
	computeShelfCost,
	type GameCost,
} from "@lidlift/core/shelf/shelf-cost";
import { plural } from "@lidlift/core/words";
import { EmptyState } from "@lidlift/ui/empty-state";
import { ScreenList } from "@lidlift/ui/screen-list";
import { SectionLabel } from "@lidlift/ui/section-label";
import { StatCells } from "@lidlift/ui/stat-cells";
import { Text } from "@lidlift/ui/text";
import { GameRow } from "@/features/games/game-row";
import { useLibrary } from "@/lib/library/use-library";
import { joinGames } from "./join-games";

function describeCost({ cost, playCount }: GameCost): string {
	const costPerPlay = formatCostPerPlay(cost, playCount);
	return `${cost.map(formatMoney).join(" + ")} · ${costPerPlay ? `${costPerPlay} per play` : "never played"}`;
}

export function CostList(): ReactNode {
	const { shelf, copies, plays, games } = useLibrary();
	const cost = useMemo(
		() => computeShelfCost({ shelf, copies, plays }),
		[shelf, copies, plays],
	);
	if (cost.games.length === 0)
		return (
			<EmptyState
				icon="cash-multiple"
				title="No prices yet"
				message="Open a game and add what you paid under Your copy, to see what each play costs."
			/>
		);
	return (
		<ScreenList
			data={joinGames(cost.games, games)}
			renderItem={({ item }) => (
				<GameRow game={item.game} note={describeCost(item)} noteTone="accent" />
			)}
			ListHeaderComponent={
				<View className="gap-3">
					<StatCells
						columns={2}
						cells={cost.totals.map((total) => ({
							label: total.currency
								? `Shelf cost, ${total.currency}`
								: "Shelf cost",
							value: formatMoney(total),
						}))}
					/>
					{cost.unpricedCount > 0 && (
						<Text variant="muted">{`Leaves out ${plural(cost.unpricedCount, "game")} with no price.`}</Text>
					)}
					<SectionLabel>Highest cost per play first</SectionLabel>
				</View>
			}
		/>
	);
}
