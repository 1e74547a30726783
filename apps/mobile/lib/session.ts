import { createContext, use } from "react";
import { ApiError } from "@lidlift/core/http/api-error";
import type { ProfileNames } from "@lidlift/core/profile/change-profile";
import { profileRoutes } from "@lidlift/core/profile/routes";
import type { Profile } from "@lidlift/core/profile/schemas";
import { authRoutes } from "@lidlift/core/sign-in/routes";
import { api } from "./api";
import {
	expireSession,
	recallSession,
	sessionState,
	setSession,
} from "./session/session-state";
import { tokenStore } from "./session/token-store";

interface Session {
	email: string;
	profile: Profile;
}

const FIRST_LOOK_MS = 5000;

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
	const session = use(SessionContext);
	if (!session)
		throw new Error("useSession is for screens behind the session guard");
	return session;
}

function enter({
	email,
	profile,
}: {
	email: string;
	profile: Profile | null;
}): Promise<void> {
	return setSession(
		profile
			? { stage: "signedIn", email, profile }
			: { stage: "needsProfile", email },
	);
}

async function askServer(timeout?: number): Promise<void> {
	const askedAs = sessionState.get();
	const { session } = await api.call(
		authRoutes.peekSession,
		{},
		timeout ? { timeout } : {},
	);
	if (sessionState.get() !== askedAs) return;
	await (session ? enter(session) : expireSession());
}

/** Ends or updates a restored session if the server disagrees with it. Never rejects. */
export function verifySession(): Promise<void> {
	return askServer().catch(() => undefined);
}

/** Opens as the person last seen, without waiting for a connection. */
export async function restoreSession(): Promise<void> {
	const recalled = await recallSession();
	if (recalled.stage !== "signedOut") {
		sessionState.set(recalled);
		// The signed-in layout verifies the session itself, after its first paint.
		if (recalled.stage === "needsProfile") await verifySession();
		return;
	}
	if (recalled.reason === "leftOffline") {
		await signOut();
		return;
	}
	// A browser may hold a cookie that this page has not heard of, as after a provider's sign-in.
	if (!tokenStore) await askServer(FIRST_LOOK_MS).catch(() => undefined);
	if (!sessionState.get())
		sessionState.set(
			recalled.reason === "expired" ? recalled : { stage: "signedOut" },
		);
}

export async function signInWithCode(
	email: string,
	code: string,
	linkToken?: string,
): Promise<void> {
	const { token, profile } = await api.call(authRoutes.createSession, {
		body: { email, code, linkToken },
	});
	await tokenStore?.save(token);
	await enter({ email, profile });
}

/** Takes up a session that a sign-in provider began. A browser has the cookie, and needs no token. */
export async function adoptSession(token?: string): Promise<void> {
	if (token) await tokenStore?.save(token);
	await askServer();
}

export async function saveProfile(body: Partial<ProfileNames>): Promise<void> {
	const profile = await api.call(profileRoutes.saveProfile, { body });
	const state = sessionState.get();
	if (state && state.stage !== "signedOut")
		await enter({ email: state.email, profile });
}

/** Works offline too: the server is then told at the next start. */
export async function signOut(): Promise<void> {
	await setSession({ stage: "signedOut", reason: "leftOffline" });
	const left = sessionState.get();
	const ended = await api
		.call(authRoutes.endSession, {}, { timeout: FIRST_LOOK_MS })
		.then(
			() => true,
			(error) => error instanceof ApiError && error.status === 401,
		);
	if (!ended || sessionState.get() !== left) return;
	await tokenStore?.clear();
	await setSession({ stage: "signedOut", reason: "left" });
}
