import { useState, type ReactNode } from "react";
import type { Game } from "@lidlift/core/games/schemas";
import { Sheet } from "@lidlift/ui/sheet";
import { Text } from "@lidlift/ui/text";
import { GameSearch } from "./game-search";
import { LinkGameDialog } from "./link-game-dialog";

interface LinkGameSheetProps {
	game: Pick<Game, "id" | "name">;
	onLinked?: (catalogGame: Game) => void;
	onClose: () => void;
}

/** Replaces a manual game by a catalog game. Mount it to open it. */
export function LinkGameSheet({
	game,
	onLinked,
	onClose,
}: LinkGameSheetProps): ReactNode {
	const [chosen, setChosen] = useState<Game>();

	return (
		<Sheet open tall title="Link to the catalog" onClose={onClose}>
			<Text variant="muted" numberOfLines={3}>
				Which game is “{game.name}”?
			</Text>
			<GameSearch
				initialQuery={game.name}
				accept={({ isManual }) => !isManual}
				onPick={setChosen}
			/>
			{chosen && (
				<LinkGameDialog
					manualGame={game}
					catalogGame={chosen}
					onLinked={() => {
						onClose();
						onLinked?.(chosen);
					}}
					onClose={() => setChosen(undefined)}
				/>
			)}
		</Sheet>
	);
}
