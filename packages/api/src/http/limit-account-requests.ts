import type { Route } from "@lidlift/core/http/define-route";
import { createLimiter } from "@lidlift/db/create-limiter";
import { oncePerServer, type Context } from "../context";
import type { Endpoint } from "./endpoint";

const getLimiters = oncePerServer(() => ({
	// An edit locks its profile, so a second one could only wait.
	limitEdits: createLimiter(1),
	limitReads: createLimiter(3),
	limitWrites: createLimiter(2),
	limitUploads: createLimiter(3),
	limitExports: createLimiter(2),
}));

/** Queues an account's excess requests in memory, where they hold no database connection. */
export function limitAccountRequests<T>(
	context: Context,
	userId: string,
	route: Route,
	work: () => Promise<T>,
): Promise<T> {
	const { limitEdits, limitReads, limitWrites } = getLimiters(context);
	if (route.edit) return limitEdits(userId, work);
	if (route.method === "get") return limitReads(userId, work);
	return limitWrites(userId, work);
}

/**
 * Queues an account's excess uploads and exports before their first byte, so they take no event loop time, memory or disk.
 * `work` lasts until the response is sent.
 */
export function limitAccountTransfers(
	context: Context,
	userId: string,
	{ route, isExport }: Endpoint,
	work: () => Promise<void>,
): Promise<void> {
	const { limitUploads, limitExports } = getLimiters(context);
	if (route.file) return limitUploads(userId, work);
	return isExport ? limitExports(userId, work) : work();
}
