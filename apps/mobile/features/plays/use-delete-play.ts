import type { Play } from "@lidlift/core/shapes/play";
import { showToast } from "@lidlift/ui/lib/toast";
import { useEdit } from "@/lib/library/use-edit";
import { useLibrary } from "@/lib/library/use-library";
import { toastFailure } from "@/lib/toast-failure";

/**
 * Queues the deletion of one of the user's own plays, and shows a toast with Undo.
 * With `keptPlayId`, the server deletes it only if that duplicate is still in the user's history.
 */
export function useDeletePlay(): (
	play: Play,
	keptPlayId?: string,
) => Promise<void> {
	const edit = useEdit();
	const knownGames = useLibrary((library) => library.games);

	return async (play, keptPlayId) => {
		const params = { id: play.id };
		// A game that only this play references is evicted from the library, and Undo needs it.
		const games = [play.gameId, ...play.expansionIds].flatMap(
			(id) => knownGames.get(id) ?? [],
		);
		if (keptPlayId)
			await edit("removeDuplicatePlay", { params, body: { keptPlayId } });
		else await edit("deletePlay", { params });
		showToast("Play deleted", {
			onUndo: () =>
				toastFailure(edit("restorePlay", { params }, { play, games })),
		});
	};
}
