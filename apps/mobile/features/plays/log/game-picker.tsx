import { useMemo, type ReactNode } from "react";
import { describeTimeSince, type Day } from "@lidlift/core/days";
import type { Game } from "@lidlift/core/games/schemas";
import type { Library } from "@lidlift/core/library";
import { byName } from "@lidlift/core/shelf/sorting";
import { EmptyState } from "@lidlift/ui/empty-state";
import { GameRow } from "@/features/games/game-row";
import { GameSearch } from "@/features/games/game-search";
import { useLibrary } from "@/lib/library/use-library";
import { useLoadState } from "@/lib/library/use-load-state";
import { useRecentPlays } from "@/lib/library/use-recent-plays";
import { useToday } from "@/lib/use-today";
import { UnlistedGame } from "./unlisted-game";

const MAX_SUGGESTIONS = 20;

/** Returns recently played games first, then other owned games by name. */
function getSuggestedGames(
	{ games, plays, shelf }: Library,
	today: Day,
	arePlaysPending: boolean,
): { game: Game; note?: string }[] {
	const recent = new Map<string, { game: Game; note: string }>();
	for (const { gameId, playedOn } of plays) {
		if (recent.size === MAX_SUGGESTIONS || playedOn === null) break;
		const game = games.get(gameId);
		if (!game || recent.has(gameId)) continue;
		recent.set(gameId, {
			game,
			note: `Played ${describeTimeSince(playedOn, today)}`,
		});
	}
	// Older plays would push owned games down, under the user's finger.
	if (arePlaysPending || recent.size === MAX_SUGGESTIONS)
		return [...recent.values()];
	const owned = [...shelf.values()]
		.filter(({ status, gameId }) => status === "owned" && !recent.has(gameId))
		.flatMap(({ gameId }) => games.get(gameId) ?? [])
		.filter((game) => !game.isExpansion)
		.sort(byName);
	return [...recent.values(), ...owned.map((game) => ({ game }))].slice(
		0,
		MAX_SUGGESTIONS,
	);
}

interface GamePickerProps {
	/** Rendered above the suggestions while the query is empty. */
	header?: ReactNode;
	onPick: (game: Game) => void;
}

export function GamePicker({ header, onPick }: GamePickerProps): ReactNode {
	const today = useToday();
	const library = useLibrary();
	const plays = useRecentPlays();
	const { ready, error } = useLoadState("plays");
	const arePlaysPending = !ready && !error;
	const suggestions = useMemo(
		() => getSuggestedGames({ ...library, plays }, today, arePlaysPending),
		[library, plays, today, arePlaysPending],
	);
	return (
		<GameSearch
			onPick={onPick}
			footer={(query) => <UnlistedGame name={query} onPick={onPick} />}
			idle={
				<>
					{header}
					{suggestions.map((row) => (
						<GameRow
							key={row.game.id}
							{...row}
							onPress={() => onPick(row.game)}
						/>
					))}
					{suggestions.length === 0 && (
						<EmptyState
							icon="dice-multiple-outline"
							title="What did you play?"
							message="Search for any game. It doesn't have to be on your shelf."
						/>
					)}
				</>
			}
		/>
	);
}
