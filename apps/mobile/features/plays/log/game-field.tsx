import { router } from "expo-router";
import { memo, useState } from "react";
import type { Game } from "@lidlift/core/games/schemas";
import { getUsualSheet } from "@lidlift/core/score-sheets/usual-sheet";
import { chooseGame } from "@lidlift/forms/play/score-steps";
import type { PlayForm } from "@lidlift/forms/play/use-play-form";
import { Card } from "@lidlift/ui/card";
import { Cover } from "@lidlift/ui/cover";
import { Sheet } from "@lidlift/ui/sheet";
import { Text } from "@lidlift/ui/text";
import { TextButton } from "@lidlift/ui/text-button";
import { useStarterCatalog } from "@/features/games/use-starter-catalog";
import { useLibrary } from "@/lib/library/use-library";
import { GamePicker } from "./game-picker";

interface GameFieldProps {
	draftId: string;
	game: Game;
	change: PlayForm["change"];
}

export const GameField = memo(function GameField({
	draftId,
	game,
	change,
}: GameFieldProps) {
	const library = useLibrary();
	const findReadySheet = useStarterCatalog().data?.findReadySheet;
	const [isPickerOpen, setIsPickerOpen] = useState(false);

	function pickGame(picked: Game) {
		change(
			chooseGame(picked, getUsualSheet(library, picked, [], findReadySheet)),
		);
		// A reload must find this draft, and the game may have another.
		router.setParams({ gameId: picked.id, draftId });
		setIsPickerOpen(false);
	}

	return (
		<Card className="flex-row items-center gap-3">
			<Cover name={game.name} url={game.coverUrl} size={44} />
			<Text variant="strong" numberOfLines={2} className="min-w-0 flex-1">
				{game.name}
			</Text>
			<TextButton
				label="Change"
				aria-label="Change game"
				onPress={() => setIsPickerOpen(true)}
			/>
			<Sheet
				tall
				open={isPickerOpen}
				title="Choose a game"
				onClose={() => setIsPickerOpen(false)}
			>
				<GamePicker onPick={pickGame} />
			</Sheet>
		</Card>
	);
});
