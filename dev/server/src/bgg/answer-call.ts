import type { BggThings, BggUser } from "./bgg-data";
import { searchReply, thingReply } from "./game-replies";
import { collectionReply, playsReply } from "./user-replies";
import { writeXml } from "./write-xml";

export interface BggCall {
	resource: string;
	query: URLSearchParams;
}

export interface BggAnswer {
	status: number;
	body: string;
	headers?: Record<string, string>;
}

export interface BggSite {
	things: BggThings;
	/** By username, in lower case. */
	users: Map<string, BggUser>;
	/** The collection requests that have had their 202. */
	built: Set<string>;
}

export const BUILDING: BggAnswer = {
	status: 202,
	body: writeXml({
		message:
			"Your request for this collection has been accepted. Please try again later.",
	}),
};

export const THROTTLED: BggAnswer = {
	status: 429,
	body: writeXml({ error: { message: "Rate limit exceeded." } }),
};

function ok(body: string): BggAnswer {
	return { status: 200, body };
}

export function answerCall(
	{ things, users, built }: BggSite,
	{ resource, query }: BggCall,
): BggAnswer {
	const user = users.get(query.get("username")?.toLowerCase() ?? "");
	switch (resource) {
		case "collection":
			if (!user)
				return ok(
					writeXml({
						errors: { error: { message: "Invalid username specified" } },
					}),
				);
			if (built.has(String(query)))
				return ok(collectionReply(things, user, query));
			built.add(String(query));
			return BUILDING;
		case "plays":
			if (!user) return ok(writeXml({ div: "Invalid object or user" }));
			return ok(playsReply(things, user, Number(query.get("page") ?? 1)));
		case "thing": {
			const ids = (query.get("id") ?? "").split(",").map(Number);
			if (ids.length > 20)
				return { status: 400, body: "Cannot load more than 20 items" };
			return ok(thingReply(things, ids, query.get("stats") === "1"));
		}
		case "search":
			return ok(searchReply(things, query.get("query") ?? ""));
		default:
			return { status: 404, body: "Not found" };
	}
}
