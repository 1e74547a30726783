import { parseCookies } from "better-auth/cookies";
import { signJWT, verifyJWT } from "better-auth/crypto";
import type { Request, Response } from "express";
import type { Settings } from "@lidlift/env/settings";
import type { Context } from "../../context";
import { authOf } from "./auth";

/** A provider account that signed in with an `email` that the provider has not verified. */
interface PendingLink {
	providerId: string;
	accountId: string;
	email: string;
}

const LINK_LIFETIME_SECONDS = 15 * 60;

// The prefix keeps a link token from verifying as any other signed value.
function getSigningKey({ AUTH_SECRET }: Settings): string {
	return `provider-link:${AUTH_SECRET}`;
}

function isSecure({ PUBLIC_URL }: Settings): boolean {
	return PUBLIC_URL.startsWith("https:");
}

// With the __Host- prefix, a sibling subdomain can't set the cookie.
function getCookieName(settings: Settings): string {
	return `${isSecure(settings) ? "__Host-" : ""}lidlift.provider_link`;
}

export function createLinkToken(
	settings: Settings,
	link: PendingLink,
): Promise<string> {
	return signJWT(link, getSigningKey(settings), LINK_LIFETIME_SECONDS);
}

/** Resolves to null for an invalid or expired `token`. */
export function verifyLinkToken(
	settings: Settings,
	token: string,
): Promise<PendingLink | null> {
	return verifyJWT<PendingLink>(token, getSigningKey(settings));
}

/** A browser never takes the token from a URL, which the provider account's owner could send to the address's owner. */
export function setLinkCookie(
	settings: Settings,
	response: Response,
	token: string,
): void {
	response.cookie(getCookieName(settings), token, {
		httpOnly: true,
		sameSite: "lax",
		secure: isSecure(settings),
		maxAge: LINK_LIFETIME_SECONDS * 1000,
	});
}

export function readLinkCookie(
	settings: Settings,
	{ headers }: Request,
): string | undefined {
	return parseCookies(headers.cookie ?? "").get(getCookieName(settings));
}

/** Call it once a mailed code has proved `user.email`. A token for another address is ignored. */
export async function linkProviderAccount(
	context: Context,
	user: { id: string; email: string },
	token: string,
): Promise<void> {
	const link = await verifyLinkToken(context.settings, token);
	if (link?.email !== user.email) return;
	const accountKey = { providerId: link.providerId, accountId: link.accountId };
	const { internalAdapter } = await authOf(context).$context;
	if (!(await internalAdapter.findAccountByKey(accountKey)))
		await internalAdapter.linkAccount({ ...accountKey, userId: user.id });
}
