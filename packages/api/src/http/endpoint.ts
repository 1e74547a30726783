import type {
	CheckedInput,
	Route,
	RouteResponse,
} from "@lidlift/core/routes/define-route";
import type { Profile } from "@lidlift/core/shapes/profile";
import type { Database } from "@lidlift/db/database";
import type { Request, Response } from "express";
import type { Context } from "../context";
import type { Session } from "../services/auth/session";
import type { Edit } from "../services/edits/apply-once";
import type { UploadedFile } from "./read-body";
import type { RawReply } from "./raw-reply";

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
	run(call: never): Promise<unknown>;
}

export function handle<R extends Route>(
	route: R,
	run: (call: Call<R>) => Promise<RouteResponse<R> | RawReply>,
): Endpoint {
	return { route, run };
}
