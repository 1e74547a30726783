import { hash } from "node:crypto";
import { LRUCache } from "lru-cache";
import { oncePerServer, type Context } from "../../context";
import { SESSION_LIFETIME } from "./auth";
import type { Session } from "./session";
import { findSessionWithProfile } from "./session-repository";

/**
 * Session ids by the credentials whose signature better-auth has verified. Only that verification is
 * cached: every request reads the session row, so a revocation applies at once in all server processes.
 */
const getSessionIds = oncePerServer(
	() => new LRUCache<string, string>({ max: 10_000 }),
);

function getCacheKey(credentials: Headers): string {
	return hash("sha256", JSON.stringify([...credentials]), "base64");
}

export function saveVerifiedCredentials(
	context: Context,
	credentials: Headers,
	sessionId: string,
): void {
	getSessionIds(context).set(getCacheKey(credentials), sessionId);
}

/**
 * Reads the session and its profile in one query. Resolves to undefined when better-auth must decide:
 * `credentials` are unverified, or the session is revoked, expired, due for renewal or without a profile.
 */
export async function findVerifiedSession(
	context: Context,
	credentials: Headers,
): Promise<Session | undefined> {
	const sessionId = getSessionIds(context).get(getCacheKey(credentials));
	if (!sessionId) return undefined;
	const { expiresIn, updateAge } = SESSION_LIFETIME;
	const minExpiresAt = new Date(Date.now() + (expiresIn - updateAge) * 1000);
	return findSessionWithProfile(context.db, sessionId, minExpiresAt);
}
