import { plural } from "@lidlift/core/words";
import type { Backlog } from "@lidlift/sync/queue/backlog";
import { Dialog } from "@lidlift/ui/dialog";
import { useState, type ReactNode } from "react";
import { useReplicaState } from "@/lib/library/use-replica";
import { useWipeDevice } from "@/lib/library/use-wipe-device";
import { signOut } from "@/lib/session";

function countUnsynced({ waiting, refused }: Backlog): number {
	return refused.reduce(
		(sum, { dependents }) => sum + 1 + dependents.length,
		waiting.length,
	);
}

/** Signing out wipes the device, so it asks first where that would lose something. Render `dialog`. */
export function useSignOut(): { signOut: () => void; dialog: ReactNode } {
	const wipe = useWipeDevice();
	const unsynced = useReplicaState(({ backlog }) => countUnsynced(backlog));
	const [asking, setAsking] = useState(false);
	const leave = (): void => void wipe().finally(signOut);

	return {
		signOut: unsynced ? () => setAsking(true) : leave,
		dialog: (
			<Dialog
				open={asking}
				title="Sign out?"
				message={
					unsynced
						? `This device holds ${plural(unsynced, "change")} that your account doesn't have yet. Signing out discards ${unsynced === 1 ? "it" : "them"} for good.`
						: "Everything has synced now, so nothing will be lost."
				}
				confirmLabel={unsynced ? "Discard and sign out" : "Sign out"}
				cancelLabel="Stay signed in"
				danger={unsynced > 0}
				onConfirm={leave}
				onClose={() => setAsking(false)}
			/>
		),
	};
}
