import { router } from "expo-router";
import { useEffect } from "react";
import { showToast } from "@lidlift/ui/lib/toast";
import { useReplica } from "@/lib/library/use-replica";
import { useLostEdits } from "./use-lost-edits";

function showReviewToast(message: string): void {
	showToast(message, {
		tone: "danger",
		action: { label: "Review", onPress: () => router.navigate("/sync") },
	});
}

/** Screens confirm an edit once it is queued. This retracts the confirmation when the server refuses, replaces or loses it. */
export function useSyncToasts(): void {
	const { subscribe, getState } = useReplica();
	useEffect(() => {
		let previous = getState();
		return subscribe(() => {
			const { backlog, library } = getState();
			const hasNewRejection = backlog.refused.some(({ edit }) =>
				previous.backlog.waiting.some(({ id }) => id === edit.id),
			);
			// Neither the first load nor an undone Discard is a new conflict.
			const hasNewReplacedNote =
				previous.loaded.shelf &&
				previous.backlog === backlog &&
				library.replacedNotes.size > previous.library.replacedNotes.size;
			previous = getState();
			if (hasNewRejection) showReviewToast("A change didn't go through");
			if (hasNewReplacedNote) showReviewToast("A note has two versions");
		});
	}, [subscribe, getState]);

	const hasLostEdits = Boolean(useLostEdits()?.length);
	useEffect(() => {
		if (hasLostEdits) showReviewToast("The server lost some of your changes");
	}, [hasLostEdits]);
}
