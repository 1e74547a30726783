import { invalid, Refusal } from "@lidlift/core/refusal";
import { checkInput } from "@lidlift/core/routes/check-input";
import { editHeaders } from "@lidlift/core/routes/headers";
import { id } from "@lidlift/core/shapes/fields";
import type { Request, RequestHandler, Response } from "express";
import { rm } from "node:fs/promises";
import { z } from "zod";
import type { Context } from "../context";
import { identify } from "../services/auth/identify";
import { applyOnce, type EditMarks } from "../services/edits/apply-once";
import { retryConflicts } from "../services/edits/retry-conflicts";
import type { Endpoint } from "./endpoint";
import { RawReply } from "./raw-reply";
import { readBody } from "./read-body";

const editMarks = z
	.object({ id, stamp: z.coerce.number().int().min(0), shelfId: id })
	.partial();

function readEditMarks(request: Request): EditMarks {
	const marks = editMarks.safeParse({
		id: request.get(editHeaders.id),
		stamp: request.get(editHeaders.stamp),
		shelfId: request.get(editHeaders.shelfId),
	});
	if (!marks.success) throw invalid("The edit headers are not valid");
	return marks.data;
}

async function answer(
	context: Context,
	{ route, run }: Endpoint,
	request: Request,
	response: Response,
): Promise<unknown> {
	// The caller is known before the body is read, so a stranger can't make us store an upload.
	const session =
		route.access === "public"
			? undefined
			: await identify(context, request, response);
	const viewer = session?.profile;
	if (!route.access && !viewer)
		throw new Refusal(403, "no_profile", "Choose your name and handle first");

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
	if (!route.edit || !viewer) return run(call as never);
	return retryConflicts(() =>
		applyOnce(context.db, viewer.id, readEditMarks(request), (edit) =>
			run({ ...call, edit, db: edit.db, viewer: edit.viewer } as never),
		),
	);
}

export function serveEndpoint(
	context: Context,
	endpoint: Endpoint,
): RequestHandler {
	const { status = 200, download = "application/json" } = endpoint.route;
	return async (request, response) => {
		try {
			const result = await answer(context, endpoint, request, response);
			if (response.headersSent) return;
			if (result instanceof RawReply)
				await result.sendTo(response.status(status), download);
			else if (result === undefined) response.sendStatus(204);
			else response.status(status).json(result);
		} finally {
			if (request.file) await rm(request.file.path, { force: true });
		}
	};
}
