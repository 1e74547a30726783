import type { ReactNode } from "react";
import { getOriginalGame } from "@lidlift/core/games/apply-shelf-details";
import { canEditGame } from "@lidlift/core/games/edit-scope";
import { planDetailsEdit } from "@lidlift/core/games/plan-details-edit";
import type { Game, GameFacts } from "@lidlift/core/games/schemas";
import { useEdit } from "@/lib/library/use-edit";
import { useLibrary } from "@/lib/library/use-library";
import { GameFormSheet } from "./game-form-sheet";

export function EditDetailsSheet({
	game,
	onClose,
}: {
	game: Game;
	onClose: () => void;
}): ReactNode {
	const edit = useEdit();
	const library = useLibrary();
	const isGameEditable = canEditGame(library, game);

	async function saveChanges(facts: GameFacts, changes: Partial<GameFacts>) {
		const { gameChange, detailsChange } = planDetailsEdit({
			facts,
			changes,
			isGameEditable,
			originalGame: getOriginalGame(library, game.id) ?? game,
			details: library.shelfDetails.get(game.id),
		});
		const params = { id: game.id };
		if (Object.keys(gameChange).length > 0)
			await edit("updateGame", { params, body: gameChange });
		if (Object.keys(detailsChange).length > 0)
			await edit("updateShelfDetails", { params, body: detailsChange });
	}

	return (
		<GameFormSheet
			title="Edit details"
			saveLabel="Save"
			hint={
				isGameEditable
					? undefined
					: "Changes apply to your shelf only. An empty field follows the catalog."
			}
			initial={game}
			onSave={saveChanges}
			onClose={onClose}
		/>
	);
}
