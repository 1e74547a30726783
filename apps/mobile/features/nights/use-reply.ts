import { useMutation, useMutationState } from "@tanstack/react-query";
import { applyReply } from "@lidlift/core/nights/apply-reply";
import type { Answer, Night, ReplyChange } from "@lidlift/core/nights/schemas";
import { haptic } from "@lidlift/ui/lib/haptics";
import { showErrorToast } from "@/lib/toast-failure";

interface ReplyState {
	/** With the changes that the server has yet to confirm. */
	night: Night;
	answer: Answer | null;
	sendChange: (change: ReplyChange) => void;
}

/** Sends changes one after another. A change shows at once, and disappears if `saveChange` rejects. */
export function useReply(
	night: Night,
	saveChange: (change: ReplyChange) => Promise<void>,
): ReplyState {
	const key = `night-reply-${night.id}`;
	const { mutate } = useMutation({
		mutationKey: [key],
		scope: { id: key },
		mutationFn: saveChange,
		onMutate: () => haptic(),
		onError: showErrorToast,
	});
	const pendingChanges = useMutationState({
		filters: { mutationKey: [key], status: "pending" },
		select: ({ state }) => state.variables as ReplyChange,
	});
	const pendingAnswer = pendingChanges
		.flatMap(({ answer }) => answer ?? [])
		.at(-1);
	const savedAnswer = night.attendees.find(
		({ id }) => id === night.viewerAttendeeId,
	)?.answer;
	return {
		night: pendingChanges.reduce(applyReply, night),
		answer: pendingAnswer ?? savedAnswer ?? null,
		sendChange: mutate,
	};
}
