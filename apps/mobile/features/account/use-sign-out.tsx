import { useState, type ReactNode } from "react";
import { plural } from "@lidlift/core/words";
import type { Backlog } from "@lidlift/sync/queue/backlog";
import { Dialog } from "@lidlift/ui/dialog";
import { usePlayDrafts } from "@/features/plays/log/use-play-drafts";
import { useLostEdits } from "@/features/sync/use-lost-edits";
import { useReplicaState } from "@/lib/library/use-replica";
import { useWipeDevice } from "@/lib/library/use-wipe-device";
import { signOut } from "@/lib/session";

function countUnsynced({ waiting, refused }: Backlog): number {
	return refused.reduce(
		(sum, { dependents }) => sum + 1 + dependents.length,
		waiting.length,
	);
}

function describeLoss(editCount: number, draftCount: number): string {
	const totalCount = editCount + draftCount;
	if (totalCount === 0)
		return "Everything has synced now, so nothing will be lost.";
	const items = [
		editCount > 0 && plural(editCount, "change"),
		draftCount > 0 && plural(draftCount, "unsaved play"),
	].filter(Boolean);
	return `This device holds ${items.join(" and ")} that your account doesn't have yet. Signing out discards ${totalCount === 1 ? "it" : "them"} for good.`;
}

/** Sign-out wipes the profile's storage, so unsent edits and play drafts require a confirmation. Render `dialog`. */
export function useSignOut(): { signOut: () => void; dialog: ReactNode } {
	const wipeDevice = useWipeDevice();
	const editCount =
		useReplicaState(({ backlog }) => countUnsynced(backlog)) +
		(useLostEdits()?.length ?? 0);
	const draftCount = usePlayDrafts().drafts?.length ?? 0;
	const hasLocalData = editCount + draftCount > 0;
	const [isConfirming, setIsConfirming] = useState(false);
	const wipeAndSignOut = (): void => void wipeDevice().finally(signOut);

	return {
		signOut: hasLocalData ? () => setIsConfirming(true) : wipeAndSignOut,
		dialog: (
			<Dialog
				open={isConfirming}
				title="Sign out?"
				message={describeLoss(editCount, draftCount)}
				confirmLabel={hasLocalData ? "Discard and sign out" : "Sign out"}
				cancelLabel="Stay signed in"
				danger={hasLocalData}
				onConfirm={wipeAndSignOut}
				onClose={() => setIsConfirming(false)}
			/>
		),
	};
}
