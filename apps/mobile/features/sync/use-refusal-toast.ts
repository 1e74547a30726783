import { router } from "expo-router";
import { useEffect } from "react";
import { showToast } from "@lidlift/ui/lib/toast";
import { useReplica } from "@/lib/library/use-replica";

/** Screens confirm an edit once it is queued. This retracts the confirmation when the server refuses the edit. */
export function useRefusalToast(): void {
	const { subscribe, getState } = useReplica();
	useEffect(() => {
		let previous = getState().backlog;
		return subscribe(() => {
			const { backlog } = getState();
			const hasNewRefusal = backlog.refused.some(({ edit }) =>
				previous.waiting.some(({ id }) => id === edit.id),
			);
			previous = backlog;
			if (!hasNewRefusal) return;
			showToast("A change didn't go through", {
				tone: "danger",
				action: { label: "Review", onPress: () => router.navigate("/sync") },
			});
		});
	}, [subscribe, getState]);
}
