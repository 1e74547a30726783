import { router } from "expo-router";
import type { ReactNode } from "react";
import type { Rulebook } from "@lidlift/core/rules/schemas";
import { Sheet } from "@lidlift/ui/sheet";
import { Text } from "@lidlift/ui/text";
import { GameRow } from "@/features/games/game-row";
import { GameSearch } from "@/features/games/game-search";
import { useLibrary } from "@/lib/library/use-library";
import { getDefaultRulebookPerGame } from "../rulebooks/default-rulebook";
import { RulebookRow } from "./rulebook-row";

const MAX_SUGGESTIONS = 12;

interface ChooseGameSheetProps {
	rulebooks: Rulebook[];
	onClose: () => void;
}

export function ChooseGameSheet({
	rulebooks,
	onClose,
}: ChooseGameSheetProps): ReactNode {
	const { games, plays, shelf } = useLibrary();
	const suggestedRulebooks = getDefaultRulebookPerGame(rulebooks).slice(
		0,
		MAX_SUGGESTIONS,
	);
	const recentGameIds = plays
		.slice(0, MAX_SUGGESTIONS)
		.map(({ gameId }) => gameId);
	const suggestedGames = [...new Set([...recentGameIds, ...shelf.keys()])]
		.filter((id) => !suggestedRulebooks.some(({ gameId }) => gameId === id))
		.slice(0, MAX_SUGGESTIONS)
		.flatMap((id) => games.get(id) ?? []);

	function openAssistant(gameId: string) {
		onClose();
		router.push(`/games/${gameId}/rules`);
	}

	return (
		<Sheet open tall title="Which game?" onClose={onClose}>
			<GameSearch
				onPick={({ id }) => openAssistant(id)}
				idle={
					<>
						{suggestedRulebooks.map((rulebook) => (
							<RulebookRow
								key={rulebook.id}
								rulebook={rulebook}
								onPress={() => openAssistant(rulebook.gameId)}
							/>
						))}
						{suggestedGames.map((game) => (
							<GameRow
								key={game.id}
								game={game}
								onPress={() => openAssistant(game.id)}
							/>
						))}
						<Text variant="muted" className="pt-4 text-center">
							Search for any game, owned or not.
						</Text>
					</>
				}
			/>
		</Sheet>
	);
}
