import { rm } from "node:fs/promises";
import type { Request, RequestHandler, Response } from "express";
import { ApiError } from "@lidlift/core/http/api-error";
import { checkInput } from "@lidlift/core/http/check-input";
import type { Context } from "../context";
import { applyOnce } from "../features/edits/apply-once";
import { retryConflicts } from "../features/edits/retry-conflicts";
import { identify } from "../features/sign-in/identify";
import type { Session } from "../features/sign-in/session";
import { readEditHeaders } from "./edit-headers";
import type { Endpoint } from "./endpoint";
import {
	limitAccountRequests,
	limitAccountTransfers,
} from "./limit-account-requests";
import { RawReply } from "./raw-reply";
import { readBody } from "./read-body";

interface Exchange {
	context: Context;
	session?: Session;
	request: Request;
	response: Response;
}

async function handleRequest(
	{ route, run }: Endpoint,
	{ context, session, request, response }: Exchange,
): Promise<unknown> {
	const viewer = session?.profile;
	if (!route.access && !viewer)
		throw new ApiError(403, "no_profile", "Choose your name and handle first");

	await readBody(route, request, response);
	const call = {
		...checkInput(route, request),
		context,
		db: context.db,
		session,
		viewer,
		file: request.file,
		request,
		response,
	};
	function runHandler(): Promise<unknown> {
		if (!route.edit || !viewer) return run(call as never);
		return retryConflicts(() =>
			applyOnce(context.db, viewer.id, readEditHeaders(request), (edit) =>
				run({ ...call, edit, db: edit.db, viewer: edit.viewer } as never),
			),
		);
	}
	return session
		? limitAccountRequests(context, session.userId, route, runHandler)
		: runHandler();
}

async function sendResponse(
	endpoint: Endpoint,
	exchange: Exchange,
): Promise<void> {
	const { status = 200, download = "application/json" } = endpoint.route;
	const { request, response } = exchange;
	try {
		const result = await handleRequest(endpoint, exchange);
		if (response.headersSent) return;
		if (result instanceof RawReply)
			await result.sendTo(response.status(status), download);
		else if (result === undefined) response.sendStatus(204);
		else response.status(status).json(result);
	} finally {
		// After a parse error multer has deleted the file, and may leave an entry without a path.
		if (request.file?.path) await rm(request.file.path, { force: true });
	}
}

export function serveEndpoint(
	context: Context,
	endpoint: Endpoint,
): RequestHandler {
	return async (request, response) => {
		const exchange = { context, request, response };
		if (endpoint.route.access === "public")
			return sendResponse(endpoint, exchange);
		// Authentication precedes body parsing, so an unauthenticated upload is never written to disk.
		const session = await identify(context, request, response);
		return limitAccountTransfers(context, session.userId, endpoint, () =>
			sendResponse(endpoint, { ...exchange, session }),
		);
	};
}
