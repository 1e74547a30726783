import { router } from "expo-router";
import type { Play } from "@lidlift/core/plays/schemas";
import type { QueuedEdit } from "@lidlift/sync/queue/queued-edit";
import { showToast } from "@lidlift/ui/lib/toast";
import { useReplica } from "@/lib/library/use-replica";
import { useRestorePlay } from "../use-restore-play";

/**
 * Removes `duplicate` from the user's history and opens `kept`. Only the server knows whether
 * `kept` still exists, so the toast waits for its answer.
 */
export function useRemoveDuplicate(): (
	duplicate: Play,
	kept: Play,
) => Promise<void> {
	const { edit, sync, getState } = useReplica();
	const restorePlay = useRestorePlay();

	function reportOutcome(duplicate: Play) {
		const { backlog, library } = getState();
		const isRemoval = ({ name, input }: QueuedEdit) =>
			name === "removeDuplicatePlay" && input.params.id === duplicate.id;
		const isOwn = duplicate.createdBy === library.account.profile.id;
		const onUndo = isOwn ? () => restorePlay(duplicate) : undefined;
		const refusal = backlog.refused.find((refused) => isRemoval(refused.edit));

		if (backlog.waiting.some(isRemoval))
			showToast("The duplicate will be removed when you sync", { onUndo });
		else if (refusal)
			showToast(refusal.message, {
				tone: "danger",
				action: {
					label: "Open",
					onPress: () => router.navigate(`/plays/${duplicate.id}`),
				},
			});
		else showToast(isOwn ? "Play deleted" : "Kept your play", { onUndo });
	}

	return async (duplicate, kept) => {
		await edit("removeDuplicatePlay", {
			params: { id: duplicate.id },
			body: { keptPlayId: kept.id },
		});
		router.setParams({ id: kept.id });
		await sync();
		reportOutcome(duplicate);
	};
}
