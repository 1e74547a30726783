import type { z } from "zod";

export interface Route {
	method: "get" | "post" | "put" | "patch" | "delete";
	/** Under /api, with Express-style parameters. */
	path: string;
	summary: string;
	/** Without it, the route needs a signed-in person who has a profile. */
	access?: "public" | "session";
	params?: z.ZodObject;
	query?: z.ZodObject;
	/** JSON, or the text fields of a multipart request. */
	body?: z.ZodType;
	/** The body may also be a URL-encoded form. Any site can post one, so the route must change nothing. */
	form?: true;
	/** The route takes a multipart `file`. */
	file?: { label: string; maxBytes: number };
	/** The route can be queued offline: it reads the edit headers and applies once. */
	edit?: true;
	/** 200 unless given; 204 when the response is `nothing`. */
	status?: number;
	response: z.ZodType;
	/** The media type, when the route answers with a file. */
	download?: string;
}

export function defineRoute<const R extends Route>(route: R): R {
	return route;
}

type Part = "params" | "query" | "body";

/** A query without required parameters can be left out. */
type QueryInput<R extends Route> = R extends { query: z.ZodObject }
	? object extends z.input<R["query"]>
		? { query?: z.input<R["query"]> }
		: { query: z.input<R["query"]> }
	: unknown;

/** What a caller gives. */
export type RouteInput<R extends Route> = {
	[P in Exclude<Part, "query"> & keyof R]: z.input<R[P]>;
} & QueryInput<R>;

/** What a server works with, once it is checked. */
export type CheckedInput<R extends Route> = {
	[P in Part & keyof R]: z.output<R[P]>;
};

export type RouteResponse<R extends Route> = z.output<R["response"]>;
