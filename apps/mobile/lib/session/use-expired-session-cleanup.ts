import { useEffect } from "react";
import { clearExpiredSession } from "@lidlift/sync/clear-expired-session";
import { useStore } from "@lidlift/ui/lib/store";
import { showToast } from "@lidlift/ui/lib/toast";
import { api } from "../api";
import { deleteUserFiles } from "../files/delete-user-files";
import { openPlatform } from "../library/platform";
import { deleteTextDrafts } from "../text-drafts";
import { sessionState, setSession, type SessionState } from "./session-state";

async function cleanUpIfExpired(state: SessionState | null): Promise<void> {
	if (state?.stage !== "signedOut" || !state.profileId) return;
	await deleteUserFiles();
	const { isAccountDeleted } = await clearExpiredSession(state.profileId, {
		...openPlatform(state.profileId),
		api,
	});
	if (!isAccountDeleted) return;
	await deleteTextDrafts(state.profileId);
	if (sessionState.get() !== state) return;
	await setSession({ stage: "signedOut", reason: "left" });
	showToast("Your account is deleted");
}

/** Clears the device's data after a session expires. The state is persisted, so a failed cleanup runs again at the next start. */
export function useExpiredSessionCleanup(): void {
	const state = useStore(sessionState);
	useEffect(() => {
		cleanUpIfExpired(state).catch(() => undefined);
	}, [state]);
}
