import type { Request, Response } from "express";
import type {
	CheckedInput,
	Route,
	RouteResponse,
} from "@lidlift/core/http/define-route";
import type { Profile } from "@lidlift/core/profile/schemas";
import type { Database } from "@lidlift/db/database";
import type { Context } from "../context";
import type { Edit } from "../features/edits/apply-once";
import type { Session } from "../features/sign-in/session";
import type { RawReply } from "./raw-reply";
import type { UploadedFile } from "./read-body";

type Caller<R extends Route> = R extends { access: "public" }
	? unknown
	: R extends { access: "session" }
		? { session: Session }
		: { session: Session; viewer: Profile };

export type Call<R extends Route> = CheckedInput<R> &
	Caller<R> &
	(R extends { edit: true } ? { edit: Edit } : unknown) & {
		context: Context;
		/** On an edit route, the edit's own transaction. */
		db: Database;
		file: UploadedFile | undefined;
		request: Request;
		response: Response;
	};

export interface Endpoint {
	route: Route;
	/** Its response holds the account's library in memory until the download ends. */
	isExport?: boolean;
	run(call: never): Promise<unknown>;
}

export function handle<R extends Route>(
	route: R,
	run: (call: Call<R>) => Promise<RouteResponse<R> | RawReply>,
): Endpoint {
	return { route, run };
}

export function handleExport<R extends Route>(
	route: R,
	run: (call: Call<R>) => Promise<RawReply>,
): Endpoint {
	return { route, isExport: true, run };
}
