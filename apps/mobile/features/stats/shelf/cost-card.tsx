import type { ReactNode } from "react";
import { formatCostPerPlay, formatMoney } from "@lidlift/core/copies/prices";
import type { GameCost } from "@lidlift/core/shelf/shelf-cost";
import { plural } from "@lidlift/core/words";
import { Cover } from "@lidlift/ui/cover";
import { Text } from "@lidlift/ui/text";
import { joinGames } from "@/features/copies/join-games";
import { getHistoryHref } from "@/features/plays/filter/filter-hrefs";
import { useLibrary } from "@/lib/library/use-library";
import { ChartCard } from "../chart-card";
import type { FigureProps } from "../figure-props";
import { FigureRow } from "../figure-row";
import { PagedRows } from "../paged-rows";

interface CostCardProps extends Pick<FigureProps, "filter"> {
	title: string;
	costs: readonly GameCost[];
}

export function CostCard({ title, costs, filter }: CostCardProps): ReactNode {
	const games = useLibrary((library) => library.games);
	if (costs.length === 0) return null;
	return (
		<ChartCard title={title} aside="All costs" asideHref="/copies">
			<PagedRows
				entries={joinGames(costs, games)}
				renderRow={({ game, cost, playCount }) => {
					const costPerPlay = formatCostPerPlay(cost, playCount);
					const basis = `${cost.map(formatMoney).join(" + ")} · ${plural(playCount, "play")}`;
					return (
						<FigureRow
							name={game.name}
							value={costPerPlay}
							detail={costPerPlay ? undefined : "unplayed"}
							description={
								costPerPlay ? `${costPerPlay} per play, ${basis}` : basis
							}
							image={<Cover name={game.name} url={game.coverUrl} size={40} />}
							href={
								costPerPlay
									? getHistoryHref(filter, { game: game.id })
									: `/games/${game.id}`
							}
						>
							<Text variant="mono" className="-mt-1">
								{basis}
							</Text>
						</FigureRow>
					);
				}}
			/>
		</ChartCard>
	);
}
