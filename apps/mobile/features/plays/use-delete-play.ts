import type { Play } from "@lidlift/core/plays/schemas";
import { showToast } from "@lidlift/ui/lib/toast";
import { useEdit } from "@/lib/library/use-edit";
import { useRestorePlay } from "./use-restore-play";

/** Queues the deletion of one of the user's own plays, and shows a toast with Undo. */
export function useDeletePlay(): (play: Play) => Promise<void> {
	const edit = useEdit();
	const restorePlay = useRestorePlay();
	return async (play) => {
		await edit("deletePlay", { params: { id: play.id } });
		showToast("Play deleted", { onUndo: () => restorePlay(play) });
	};
}
