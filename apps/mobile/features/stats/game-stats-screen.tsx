import { useLocalSearchParams } from "expo-router";
import { useMemo, type ReactNode } from "react";
import type { Game } from "@lidlift/core/games/schemas";
import { tallyPlays } from "@lidlift/core/shelf/play-tallies";
import { gameStats } from "@lidlift/core/stats/game-stats";
import { Button } from "@lidlift/ui/button";
import { Columns } from "@lidlift/ui/columns";
import { EmptyState } from "@lidlift/ui/empty-state";
import { Icon } from "@lidlift/ui/icon";
import { Screen } from "@lidlift/ui/screen";
import { GameRow } from "@/features/games/game-row";
import { PlayFilterBar } from "@/features/plays/filter/play-filter-bar";
import { PlaysLoader } from "@/features/plays/plays-loader";
import { useLibrary } from "@/lib/library/use-library";
import { GameScores, GameTotals } from "./game-figures";
import { NoMatchingPlays } from "./no-matching-plays";
import { RecentFormCard } from "./recent-form-card";
import { useScopedPlays } from "./use-scoped-plays";
import { WhoWinsCard } from "./who-wins-card";

function FilteredGameStats({ game }: { game: Game }): ReactNode {
	const profileId = useLibrary(({ account }) => account.profile.id);
	const { plays, filter, filterBarProps } = useScopedPlays("game", game.id);
	const stats = useMemo(
		() => gameStats(plays, profileId, game.id),
		[plays, profileId, game.id],
	);
	return (
		<>
			<GameRow
				game={game}
				trailing={<Icon name="chevron-right" tone="muted" />}
			/>
			<PlayFilterBar {...filterBarProps} fixedField="game" />
			{plays.length === 0 ? (
				<NoMatchingPlays change={filterBarProps.change} />
			) : (
				<Columns
					left={
						<>
							<GameTotals stats={stats} filter={filter} />
							<WhoWinsCard plays={plays} filter={filter} />
							<RecentFormCard
								title="Your form"
								playerKey={profileId}
								plays={plays}
								filter={filter}
							/>
						</>
					}
					right={<GameScores stats={stats} filter={filter} />}
				/>
			)}
		</>
	);
}

export function GameStatsScreen(): ReactNode {
	const { id } = useLocalSearchParams<{ id: string }>();
	const game = useLibrary(({ games }) => games.get(id));
	const isPlayed = useLibrary(({ plays }) => tallyPlays(plays).has(id));
	return (
		<Screen title="Game stats" backTo={`/games/${id}`} scroll>
			<PlaysLoader>
				{game && isPlayed ? (
					<FilteredGameStats game={game} />
				) : (
					<EmptyState
						icon="chart-bar"
						title="No plays of this game"
						message="Its stats start with the first play that you log."
					>
						<Button label="Open the game" href={`/games/${id}`} />
					</EmptyState>
				)}
			</PlaysLoader>
		</Screen>
	);
}
