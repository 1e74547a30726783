import type { Game } from "@lidlift/core/shapes/game";
import type { Rulebook } from "@lidlift/core/shapes/rules";
import { Sheet } from "@lidlift/ui/sheet";
import { Text } from "@lidlift/ui/text";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useLibrary } from "@/lib/library/use-library";
import { GameRow } from "../../shelf/game-row";
import { GameSearch } from "../../shelf/game-search";

const MOST_SUGGESTIONS = 12;

export function ChooseGameSheet({
	rulebooks,
	onClose,
}: {
	rulebooks: Rulebook[];
	onClose: () => void;
}): ReactNode {
	const { games, plays, shelf } = useLibrary();
	const withRulebook = new Set(
		rulebooks
			.filter(({ status }) => status === "ready")
			.map(({ gameId }) => gameId),
	);
	const lastPlayed = plays
		.slice(0, MOST_SUGGESTIONS)
		.map(({ gameId }) => gameId);
	const suggested = [
		...new Set([...withRulebook, ...lastPlayed, ...shelf.keys()]),
	]
		.slice(0, MOST_SUGGESTIONS)
		.flatMap((id) => games.get(id) ?? []);

	function open(game: Game) {
		onClose();
		router.push(`/games/${game.id}/rules`);
	}

	return (
		<Sheet open tall title="Which game?" onClose={onClose}>
			<GameSearch
				onPick={open}
				idle={
					<>
						{suggested.map((game) => (
							<GameRow
								key={game.id}
								game={game}
								note={withRulebook.has(game.id) ? "Rulebook ready" : undefined}
								noteTone="accent"
								onPress={() => open(game)}
							/>
						))}
						<Text variant="muted" className="pt-4 text-center">
							Search for any game, whether you own it or not.
						</Text>
					</>
				}
			/>
		</Sheet>
	);
}
