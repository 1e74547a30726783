import { useState, type ReactNode } from "react";
import { listShelfCopies } from "@lidlift/core/friends/shelf-copies";
import type { Game } from "@lidlift/core/games/schemas";
import type { Night } from "@lidlift/core/nights/schemas";
import { matchFacts } from "@lidlift/core/shelf/filters";
import { byName } from "@lidlift/core/shelf/sorting";
import { TextButton } from "@lidlift/ui/text-button";
import { useLibrary } from "@/lib/library/use-library";
import { GamePickerSheet } from "../game-picker-sheet";

export function AddGameButton({
	night,
	onPick,
}: {
	night: Night;
	onPick: (game: Game) => void;
}): ReactNode {
	const library = useLibrary();
	const [isPickerOpen, setPickerOpen] = useState(false);

	/** Those that fit the head count first. */
	function listCandidates(): Game[] {
		const getFitRank = (game: Game) =>
			matchFacts(game, { players: night.headCount }) ? 0 : 1;
		return listShelfCopies(library, "owned")
			.map(({ game }) => game)
			.filter(
				({ id, isExpansion }) =>
					!isExpansion && !night.shortlist.some(({ game }) => game.id === id),
			)
			.sort((a, b) => getFitRank(a) - getFitRank(b) || byName(a, b));
	}

	return (
		<>
			<TextButton
				label="Add a game from your shelf"
				icon="plus"
				className="self-start"
				onPress={() => setPickerOpen(true)}
			/>
			{isPickerOpen && (
				<GamePickerSheet
					games={listCandidates()}
					onPick={onPick}
					onClose={() => setPickerOpen(false)}
				/>
			)}
		</>
	);
}
