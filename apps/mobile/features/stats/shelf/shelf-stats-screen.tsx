import { useMemo, type ReactNode } from "react";
import { describeTimeSince } from "@lidlift/core/days";
import type { Game } from "@lidlift/core/games/schemas";
import { isFilterActive } from "@lidlift/core/stats/play-filter";
import {
	listLongestUnplayed,
	listUnplayedGames,
	rankCostPerPlay,
} from "@lidlift/core/stats/shelf-stats";
import { plural } from "@lidlift/core/words";
import { Button } from "@lidlift/ui/button";
import { Columns } from "@lidlift/ui/columns";
import { Cover } from "@lidlift/ui/cover";
import { EmptyState } from "@lidlift/ui/empty-state";
import { Screen } from "@lidlift/ui/screen";
import { Text } from "@lidlift/ui/text";
import { getHistoryHref } from "@/features/plays/filter/filter-hrefs";
import { PlayFilterBar } from "@/features/plays/filter/play-filter-bar";
import { useFilteredPlays } from "@/features/plays/filter/use-filtered-plays";
import { PlaysLoader } from "@/features/plays/plays-loader";
import { usePlaysParams } from "@/features/plays/use-plays-params";
import { useLibrary } from "@/lib/library/use-library";
import { useToday } from "@/lib/use-today";
import { ChartCard } from "../chart-card";
import { CoverGrid } from "../cover-grid";
import type { FigureProps } from "../figure-props";
import { FigureRow } from "../figure-row";
import { PagedRows } from "../paged-rows";
import { useOwnedBaseGames } from "../use-owned-base-games";
import { CostCard } from "./cost-card";
import { ShelfShareCard } from "./shelf-share-card";

interface ShelfCardProps extends FigureProps {
	games: readonly Game[];
}

function NeverPlayedCard({ games, plays, filter }: ShelfCardProps): ReactNode {
	const unplayedGames = listUnplayedGames(games, plays);
	if (unplayedGames.length === 0) return null;
	return (
		<ChartCard
			title={
				isFilterActive(filter) ? "Unplayed with these filters" : "Never played"
			}
			aside={plural(unplayedGames.length, "game")}
		>
			<CoverGrid games={unplayedGames} />
		</ChartCard>
	);
}

function LongestUnplayedCard({
	games,
	plays,
	filter,
}: ShelfCardProps): ReactNode {
	const today = useToday();
	const entries = useMemo(
		() => listLongestUnplayed(games, plays),
		[games, plays],
	);
	if (entries.length === 0) return null;
	return (
		<ChartCard title="Longest unplayed" aside="last play">
			<PagedRows
				entries={entries}
				renderRow={({ game, lastPlayedOn }) => (
					<FigureRow
						name={game.name}
						detail={describeTimeSince(lastPlayedOn, today)}
						description={`last played ${describeTimeSince(lastPlayedOn, today)}`}
						image={<Cover name={game.name} url={game.coverUrl} size={40} />}
						href={getHistoryHref(filter, { game: game.id })}
					/>
				)}
			/>
		</ChartCard>
	);
}

function ShelfStats({ games }: { games: readonly Game[] }): ReactNode {
	const { shelf, copies, plays: allPlays } = useLibrary();
	const { params, change } = usePlaysParams();
	const plays = useFilteredPlays(allPlays, params);
	const { best, worst } = useMemo(
		() => rankCostPerPlay({ shelf, copies, plays }),
		[shelf, copies, plays],
	);
	return (
		<>
			<PlayFilterBar params={params} change={change} plays={allPlays} />
			<Columns
				left={
					<>
						<ShelfShareCard plays={plays} filter={params} />
						<NeverPlayedCard games={games} plays={plays} filter={params} />
					</>
				}
				right={
					<>
						<LongestUnplayedCard games={games} plays={plays} filter={params} />
						<CostCard title="Best cost per play" costs={best} filter={params} />
						<CostCard
							title="Worst cost per play"
							costs={worst}
							filter={params}
						/>
						{best.length + worst.length === 0 && (
							<Text variant="muted">
								Add what you paid under a game’s Your copy, to see your best and
								worst cost per play here.
							</Text>
						)}
					</>
				}
			/>
		</>
	);
}

export function ShelfStatsScreen(): ReactNode {
	const games = useOwnedBaseGames();
	return (
		<Screen title="Shelf stats" backTo="/plays?view=stats" scroll>
			<PlaysLoader>
				{games.length > 0 ? (
					<ShelfStats games={games} />
				) : (
					<EmptyState
						icon="bookshelf"
						title="No games on your shelf"
						message="Add the games that you own, to see which of them reach the table."
					>
						<Button label="Add game" variant="primary" href="/add-game" />
					</EmptyState>
				)}
			</PlaysLoader>
		</Screen>
	);
}
