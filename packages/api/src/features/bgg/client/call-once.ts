import { stringify } from "node:querystring";
import { ApiError } from "@lidlift/core/http/api-error";
import type { Context } from "../../../context";
import { createIsolatedRunner } from "../../../threads/isolated-process";
import type { Reply, Resource } from "../xml/read-reply";

const TIME_LIMIT_MS = 120_000;

const runReplyTask = createIsolatedRunner(
	"bggReplies",
	() =>
		new ApiError(
			413,
			"too_large",
			"BoardGameGeek sent too much to read at once. Import its collection CSV instead.",
		),
);

async function download(
	{ settings }: Context,
	path: string,
	signal: AbortSignal,
): Promise<{ response: Response; xml: string } | "faulty" | "unreachable"> {
	const timeLimit = AbortSignal.timeout(TIME_LIMIT_MS);
	try {
		const response = await fetch(
			`${settings.BGG_API_URL.replace(/\/$/, "")}/${path}`,
			{
				headers: {
					Authorization: `Bearer ${settings.BGG_API_TOKEN}`,
					"User-Agent": "Lidlift",
				},
				signal: AbortSignal.any([signal, timeLimit]),
			},
		);
		return { response, xml: await response.text() };
	} catch {
		signal.throwIfAborted();
		return timeLimit.aborted ? "faulty" : "unreachable";
	}
}

export async function callOnce<R extends Resource>(
	context: Context,
	resource: R,
	query: Record<string, string>,
	signal: AbortSignal,
): Promise<Reply<R> & { retryAfterMs?: number }> {
	const answer = await download(
		context,
		// Encodes a space as %20. URLSearchParams writes "+", which BoardGameGeek can read as part of a username.
		`${resource}?${stringify(query)}`,
		signal,
	);
	if (typeof answer === "string") return { kind: answer };

	const { response, xml } = answer;
	const retryAfterMs = Number(response.headers.get("Retry-After")) * 1000 || 0;
	switch (response.status) {
		case 200:
			return (await runReplyTask(context, "readReply", {
				resource,
				xml,
			})) as Reply<R>;
		case 202:
			return { kind: "building", retryAfterMs };
		case 401:
			return { kind: "refusedToken" };
		case 403:
			context.log.warn(
				"a proxy or firewall refused the call to BoardGameGeek with status 403",
			);
			return { kind: "unreachable" };
		// BoardGameGeek's wiki documents throttling as status 500 or 503.
		case 429:
		case 500:
		case 503:
			return { kind: "throttled", retryAfterMs };
		default:
			return { kind: "faulty", retryAfterMs };
	}
}
