import { describeTimeSince } from "@lidlift/core/days";
import type { Library } from "@lidlift/core/library";
import type { Game } from "@lidlift/core/shapes/game";
import { byName } from "@lidlift/core/shelf/sorting";
import { EmptyState } from "@lidlift/ui/empty-state";
import { useMemo, type ReactNode } from "react";
import { GameRow } from "@/features/shelf/game-row";
import { GameSearch } from "@/features/shelf/game-search";
import { useLibrary } from "@/lib/library/use-library";
import { UnlistedGame } from "./unlisted-game";

const MOST_GAMES = 20;

/** The games played lately, and then others from the shelf. */
function likelyGames({
	games,
	plays,
	shelf,
}: Library): { game: Game; note?: string }[] {
	const recent = new Map<string, { game: Game; note: string }>();
	for (const { gameId, playedOn } of plays) {
		if (recent.size === MOST_GAMES || playedOn === null) break;
		const game = games.get(gameId);
		if (!game || recent.has(gameId)) continue;
		recent.set(gameId, { game, note: `Played ${describeTimeSince(playedOn)}` });
	}
	const owned = [...shelf.values()]
		.filter(({ status, gameId }) => status === "owned" && !recent.has(gameId))
		.flatMap(({ gameId }) => games.get(gameId) ?? [])
		.filter((game) => !game.isExpansion)
		.sort(byName);
	return [...recent.values(), ...owned.map((game) => ({ game }))].slice(
		0,
		MOST_GAMES,
	);
}

export function GamePicker({
	onPick,
}: {
	onPick: (game: Game) => void;
}): ReactNode {
	const library = useLibrary();
	const likely = useMemo(() => likelyGames(library), [library]);
	return (
		<GameSearch
			onPick={onPick}
			footer={(query) => <UnlistedGame name={query} onPick={onPick} />}
			idle={
				likely.length === 0 ? (
					<EmptyState
						icon="dice-multiple-outline"
						title="What did you play?"
						message="Search for any game. It doesn't have to be on your shelf."
					/>
				) : (
					likely.map((row) => (
						<GameRow
							key={row.game.id}
							{...row}
							onPress={() => onPick(row.game)}
						/>
					))
				)
			}
		/>
	);
}
