import { readCollection } from "./read-collection";
import { readPlays } from "./read-plays";
import { readSearchHits, readThings } from "./read-things";
import { child, parseXml } from "./xml-element";

const READERS = {
	collection: readCollection,
	plays: readPlays,
	search: readSearchHits,
	thing: readThings,
};

export type Resource = keyof typeof READERS;
export type Content<R extends Resource> = ReturnType<(typeof READERS)[R]>;

/** Why a call is worth another try. */
export type Setback = "building" | "throttled" | "faulty" | "unreachable";

export type Reply<R extends Resource> =
	| { kind: "content"; content: Content<R> }
	| { kind: Setback | "unknownUser" | "refusedToken" };

/** Reads a body that came with status 200, which does not make it good news. */
export function readReply<R extends Resource>({
	resource,
	xml,
}: {
	resource: R;
	xml: string;
}): Reply<R> {
	const rootName = resource === "plays" ? "plays" : "items";
	const document = parseXml(xml);
	const root = child(document, rootName);
	if (root) {
		// The parser forgives a missing end, and half a collection must not pass for a whole one.
		const end = new RegExp(`</${rootName}>|<${rootName}[^<>]*/>`);
		if (!end.test(xml)) return { kind: "faulty" };
		return { kind: "content", content: READERS[resource](root) as Content<R> };
	}
	if (/rate limit/i.test(xml)) return { kind: "throttled" };
	if (child(document, "message")) return { kind: "building" };
	const isUnknownUser =
		child(document, "errors") || /invalid object or user/i.test(xml);
	return { kind: isUnknownUser ? "unknownUser" : "faulty" };
}
