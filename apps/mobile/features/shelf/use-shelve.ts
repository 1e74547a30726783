import type { Game } from "@lidlift/core/games/schemas";
import type { ShelfStatus } from "@lidlift/core/shelf/schemas";
import { refuseDuplicate } from "@lidlift/core/shelf/shelf-records";
import { haptic } from "@lidlift/ui/lib/haptics";
import { showToast } from "@lidlift/ui/lib/toast";
import { useEdit } from "@/lib/library/use-edit";
import { useLibrary } from "@/lib/library/use-library";
import { toastFailure } from "@/lib/toast-failure";
import { listNames } from "./statuses";

/** Adds a game and offers Undo. Rejects a duplicate. */
export function useShelve(): (
	game: Game,
	status: ShelfStatus,
) => Promise<void> {
	const edit = useEdit();
	const shelf = useLibrary((library) => library.shelf);

	return async (game, status) => {
		const wished = shelf.get(game.id);
		refuseDuplicate(wished, { status });
		await edit(
			"addToShelf",
			{ body: { gameId: game.id, status } },
			{ games: [game] },
		);
		haptic();
		const asBefore = wished ? { status: wished.status } : { removed: true };
		showToast(
			`${wished ? "Moved" : "Added"} ${game.name} to ${listNames[status]}`,
			{
				onUndo: () =>
					toastFailure(
						edit("updateShelf", { body: { gameIds: [game.id], ...asBefore } }),
					),
			},
		);
	};
}
