import { expect, onTestFinished, test } from "vitest";
import type { Context } from "@lidlift/api/context";
import { callOnce } from "@lidlift/api/features/bgg/client/call-once";
import { listenLocally } from "@lidlift/dev-server/listen-locally";
import { createLog } from "@lidlift/server/create-log";

async function requestCollection(username: string, responseStatus: number) {
	let requestUrl: string | undefined;
	const listener = await listenLocally((request, response) => {
		requestUrl = request.url;
		response.writeHead(responseStatus).end();
	});
	onTestFinished(listener.close);
	const context = {
		settings: { BGG_API_URL: listener.url },
		log: createLog({ write: () => {} }),
	} as Context;
	const { kind } = await callOnce(
		context,
		"collection",
		{ username },
		new AbortController().signal,
	);
	return { kind, requestUrl };
}

test.for([
	[401, "refusedToken"],
	[403, "unreachable"],
	[429, "throttled"],
	[500, "throttled"],
	[502, "faulty"],
	[503, "throttled"],
] as const)("classifies status %i as %s", async ([status, expected]) => {
	expect((await requestCollection("ana", status)).kind).toBe(expected);
});

test("percent-encodes a space and a plus sign in a username", async () => {
	const { requestUrl } = await requestCollection("ana b+c", 202);
	expect(requestUrl).toBe("/collection?username=ana%20b%2Bc");
});
