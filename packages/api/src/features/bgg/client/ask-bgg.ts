import { setTimeout as sleep } from "node:timers/promises";
import { ApiError } from "@lidlift/core/http/api-error";
import { BGG_NOT_CONNECTED } from "@lidlift/core/imports/job-schemas";
import type { Context } from "../../../context";
import type { Content, Resource, Setback } from "../xml/read-reply";
import { callOnce } from "./call-once";
import { holdCalls, waitForTurn } from "./pace-repository";
import { planRetry } from "./retry-plan";

function notConnected(): ApiError {
	return new ApiError(
		409,
		BGG_NOT_CONNECTED,
		"This server isn't connected to BoardGameGeek. Download your collection there as a CSV file, and import that instead.",
	);
}

/** The job on whose behalf BoardGameGeek is asked. */
export interface Asker {
	context: Context;
	signal: AbortSignal;
	/** Nobody is watching, so imports and searches go first. */
	inBackground?: boolean;
	/** For each kind of setback, in place of the retry plan's limits. */
	maxAttempts?: number;
	onSetback?(setback: Setback): Promise<void>;
}

export function isConnectedToBgg({ settings }: Context): boolean {
	return Boolean(settings.BGG_API_TOKEN);
}

/** One question to the XML API2, in its turn and with retries. Throws an ApiError that a person can act on. */
export async function askBgg<R extends Resource>(
	{ context, signal, inBackground, maxAttempts, onSetback }: Asker,
	resource: R,
	query: Record<string, string>,
): Promise<Content<R>> {
	if (!isConnectedToBgg(context)) throw notConnected();
	const gapMs = context.settings.BGG_REQUEST_GAP_MS;
	const setbacks = new Map<Setback, number>();

	for (;;) {
		await waitForTurn(context, signal, inBackground);
		const reply = await callOnce(context, resource, query, signal);
		// Counted from the answer too, as a call can leave well after its turn began.
		await holdCalls(context, gapMs);
		if (reply.kind === "content") return reply.content;
		if (reply.kind === "unknownUser")
			throw new ApiError(
				404,
				"collection_not_found",
				"Collection not found or private",
			);
		if (reply.kind === "refusedToken") {
			context.log.warn("BoardGameGeek refused BGG_API_TOKEN");
			throw notConnected();
		}

		const count = (setbacks.get(reply.kind) ?? 0) + 1;
		setbacks.set(reply.kind, count);
		const wait = planRetry(reply.kind, count, {
			gapMs,
			maxAttempts,
			askedMs: reply.retryAfterMs,
		});
		if (wait === null) {
			context.log.warn(
				{ resource, setback: reply.kind },
				"gave up on BoardGameGeek",
			);
			throw new ApiError(
				424,
				"bgg_unreachable",
				"BoardGameGeek can't be reached right now. Try again in a few minutes.",
			);
		}
		// Its limit is on this server as a whole, so every other job waits as well.
		if (reply.kind === "throttled") await holdCalls(context, wait);
		await onSetback?.(reply.kind);
		await sleep(wait, undefined, { signal });
	}
}
