import AsyncStorage from "@react-native-async-storage/async-storage";
import { Platform } from "react-native";
import type { Profile } from "@lidlift/core/profile/schemas";
import { createStore } from "@lidlift/ui/lib/store";
import { dismissToast } from "@lidlift/ui/lib/toast";
import { queryClient } from "../query-client";
import { tokenStore } from "./token-store";

export type SessionState =
	| {
			stage: "signedOut";
			/** "leftOffline": the server has yet to hear of the sign-out. */
			reason?: "expired" | "left" | "leftOffline";
			email?: string;
			/** The profile of an expired session, whose queue is still on the device. */
			profileId?: string;
	  }
	| { stage: "needsProfile"; email: string }
	| { stage: "signedIn"; email: string; profile: Profile };

const KEY = "session";

/** Null until the device's memory of it has been read. */
export const sessionState = createStore<SessionState | null>(null);

function show(state: SessionState): void {
	if (
		state.stage === "signedOut" ||
		state.email !== sessionState.get()?.email
	) {
		queryClient.clear();
		dismissToast();
	}
	sessionState.set(state);
}

export async function recallSession(): Promise<SessionState> {
	return AsyncStorage.getItem(KEY)
		.then((text) => JSON.parse(text ?? "") as SessionState)
		.catch(() => ({ stage: "signedOut" }));
}

export async function setSession(state: SessionState): Promise<void> {
	if (JSON.stringify(state) === JSON.stringify(sessionState.get())) return;
	show(state);
	// With storage full the session still works; it just can't be reopened offline.
	await AsyncStorage.setItem(KEY, JSON.stringify(state)).catch(() =>
		AsyncStorage.removeItem(KEY),
	);
}

/** Unsent edits and drafts stay on the device until the same profile signs in again. */
export async function expireSession(): Promise<void> {
	const state = sessionState.get();
	if (!state || state.stage === "signedOut") return;
	await tokenStore?.clear();
	await setSession({
		stage: "signedOut",
		reason: "expired",
		email: state.email,
		profileId: state.stage === "signedIn" ? state.profile.id : undefined,
	});
}

// Browser tabs share one cookie, so they must agree on whose it is.
if (Platform.OS === "web") {
	window.addEventListener("storage", ({ key }) => {
		if (key === KEY) void recallSession().then(show);
	});
}
