import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { isNotFound } from "@lidlift/core/http/api-error";
import { NoConnection } from "@lidlift/sync/api-client";
import { Button } from "@lidlift/ui/button";
import { Columns } from "@lidlift/ui/columns";
import { EmptyState } from "@lidlift/ui/empty-state";
import { ErrorState } from "@lidlift/ui/error-state";
import { useWide } from "@lidlift/ui/lib/use-wide";
import { OfflineState } from "@lidlift/ui/offline-state";
import { Screen } from "@lidlift/ui/screen";
import { SkeletonRows } from "@lidlift/ui/skeleton";
import { GameCampaigns } from "@/features/campaigns/game-campaigns";
import { CopyCard } from "@/features/copies/copy-card";
import { PriorityField } from "@/features/copies/priority-field";
import { BggCredit } from "@/features/games/bgg-credit";
import { NamesakeNotice } from "@/features/games/namesake-notice";
import { useGame, type GameLookup } from "@/features/games/use-game";
import {
	GameStats,
	GameStatsInDepth,
	GameWinners,
	LastPlayedRow,
} from "@/features/stats/game-stats";
import { ReplacedNotes } from "@/features/sync/replaced-notes";
import { useLibrary } from "@/lib/library/use-library";
import { AddedBy } from "./added-by";
import { FavoriteButton } from "./favorite-button";
import { GameButtons } from "./game-buttons";
import { GameHeader } from "./game-header";
import { GameMenu } from "./game-menu";
import { PrivateNote } from "./private-note";
import { RatingBar } from "./rating-bar";
import { Relatives } from "./relatives";

function NoGame({ error, retry }: GameLookup): ReactNode {
	if (!error) return <SkeletonRows count={4} />;
	if (error instanceof NoConnection)
		return (
			<OfflineState
				message="This game isn't on this device yet."
				onRetry={retry}
			/>
		);
	if (!isNotFound(error)) return <ErrorState cause={error} onRetry={retry} />;
	return (
		<EmptyState
			icon="puzzle-outline"
			title="Game not found"
			message="The link may be old, or lead to a game that someone else entered by hand."
		>
			<Button label="Search the catalog" icon="magnify" href="/add-game" />
		</EmptyState>
	);
}

export function GameScreen(): ReactNode {
	const { id } = useLocalSearchParams<{ id: string }>();
	const isWide = useWide();
	const lookup = useGame(id);
	const { game } = lookup;
	const entry = useLibrary(({ shelf }) => game && shelf.get(game.id));

	if (!game) {
		return (
			<Screen title="Game" scroll>
				<NoGame {...lookup} />
			</Screen>
		);
	}
	return (
		<Screen
			key={game.id}
			title={game.name}
			hideTitle
			scroll
			actions={
				<>
					<FavoriteButton game={game} />
					<GameMenu game={game} entry={entry} />
				</>
			}
		>
			<Columns
				left={
					<>
						<GameHeader game={game} entry={entry} />
						{entry && <AddedBy entry={entry} />}
						<NamesakeNotice game={game} />
						<GameButtons game={game} entry={entry} />
						<GameStats gameId={game.id} />
						<LastPlayedRow gameId={game.id} />
						<GameWinners gameId={game.id} />
						{!game.isExpansion && <GameCampaigns game={game} />}
						{isWide && <GameStatsInDepth gameId={game.id} />}
					</>
				}
				right={
					<>
						{entry?.status === "wishlist" && <PriorityField gameId={game.id} />}
						<CopyCard game={game} shelfStatus={entry?.status} />
						<RatingBar game={game} />
						<PrivateNote game={game} />
						<ReplacedNotes gameId={game.id} />
						<Relatives game={game} lookup={lookup} />
						{!isWide && <GameStatsInDepth gameId={game.id} />}
					</>
				}
			/>
			{!game.isManual && <BggCredit />}
		</Screen>
	);
}
