import { useState, type ReactNode } from "react";
import { View } from "react-native";
import type { Game } from "@lidlift/core/games/schemas";
import { Button } from "@lidlift/ui/button";
import { Sheet } from "@lidlift/ui/sheet";
import { Text } from "@lidlift/ui/text";
import { TextButton } from "@lidlift/ui/text-button";
import { GameSearch } from "@/features/games/game-search";
import { useGame } from "@/features/games/use-game";
import type { MappingProps } from "./mapping-props";
import { QuestionCard } from "./question-card";

const QUESTION = "Which game are these plays of?";

function ChosenGameName({ gameId }: { gameId: string }): ReactNode {
	return <Text className="flex-1">{useGame(gameId).game?.name}</Text>;
}

/** For a play log with no name column. `children` is the alternative to choosing a game. */
export function GameQuestion({
	sheet,
	onChange,
	children,
}: MappingProps & { children: ReactNode }): ReactNode {
	const [isOpen, setIsOpen] = useState(false);
	const { kind, columns, gameId } = sheet.mapping;
	if (kind !== "plays" || columns.includes("name")) return null;

	function handlePick(game: Game): void {
		setIsOpen(false);
		onChange({ gameId: game.id });
	}

	return (
		<QuestionCard question={QUESTION} isAnswered={Boolean(gameId)}>
			{gameId ? (
				<View className="flex-row items-center gap-3">
					<ChosenGameName gameId={gameId} />
					<TextButton label="Change game" onPress={() => setIsOpen(true)} />
				</View>
			) : (
				<>
					<Text variant="muted">
						No column names a game, so this looks like a log of one game.
					</Text>
					<View className="flex-row flex-wrap gap-2">
						<Button
							label="Choose the game"
							variant="primary"
							size="small"
							onPress={() => setIsOpen(true)}
						/>
						{children}
					</View>
				</>
			)}
			<Sheet
				open={isOpen}
				tall
				title={QUESTION}
				onClose={() => setIsOpen(false)}
			>
				<GameSearch
					onPick={handlePick}
					footer={() => (
						<Text variant="muted">
							If it isn't in the catalog, add it on your shelf first.
						</Text>
					)}
				/>
			</Sheet>
		</QuestionCard>
	);
}
