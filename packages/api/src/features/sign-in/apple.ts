import { createPrivateKey } from "node:crypto";
import { decryptOAuthToken } from "better-auth/oauth2";
import { SignJWT } from "jose";
import type { Settings } from "@lidlift/env/settings";
import type { Context } from "../../context";
import { authOf } from "./auth";

const REVOKE_TIMEOUT_MS = 10_000;

/** Apple's `client_secret` is a signed JWT that expires, so each request gets a new one. */
export async function addAppleCredentials(
	settings: Settings,
	body: URLSearchParams,
): Promise<void> {
	const { APPLE_CLIENT_ID, APPLE_PRIVATE_KEY } = settings;
	if (!APPLE_CLIENT_ID || !APPLE_PRIVATE_KEY)
		throw new Error("APPLE_CLIENT_ID and APPLE_PRIVATE_KEY are not set");
	const clientSecret = await new SignJWT({
		iss: settings.APPLE_TEAM_ID,
		sub: APPLE_CLIENT_ID,
		aud: settings.APPLE_ISSUER,
	})
		.setProtectedHeader({ alg: "ES256", kid: settings.APPLE_KEY_ID })
		.setIssuedAt()
		.setExpirationTime("10 minutes")
		.sign(createPrivateKey(APPLE_PRIVATE_KEY));
	body.set("client_id", APPLE_CLIENT_ID);
	body.set("client_secret", clientSecret);
}

/** The user's refresh tokens from Apple, still encrypted. */
export async function listAppleTokens(
	context: Context,
	userId: string,
): Promise<string[]> {
	const { internalAdapter } = await authOf(context).$context;
	const accounts = await internalAdapter.findAccounts(userId);
	return accounts
		.filter(({ providerId }) => providerId === "apple")
		.flatMap(({ refreshToken }) => refreshToken ?? []);
}

/** Apple requires this when an account is deleted. A failure is only logged, because the deletion must not depend on Apple. */
export async function revokeAppleToken(
	context: Context,
	encryptedToken: string,
): Promise<void> {
	const { settings, log } = context;
	try {
		const authContext = await authOf(context).$context;
		const body = new URLSearchParams({
			token: await decryptOAuthToken(encryptedToken, authContext as never),
			token_type_hint: "refresh_token",
		});
		await addAppleCredentials(settings, body);
		const { ok, status } = await fetch(`${settings.APPLE_ISSUER}/auth/revoke`, {
			method: "POST",
			body,
			signal: AbortSignal.timeout(REVOKE_TIMEOUT_MS),
		});
		if (!ok) throw new Error(`POST /auth/revoke returned status ${status}`);
	} catch (error) {
		log.warn({ err: error }, "Apple token not revoked");
	}
}
