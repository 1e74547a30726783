import { hash } from "node:crypto";
import { syncRoutes } from "@lidlift/core/sync/routes";
import { handle, type Endpoint } from "../../http/endpoint";
import { RawReply } from "../../http/raw-reply";
import { readManifestJson } from "./read-manifest";
import { readMonthsJson } from "./read-months";
import { readPartsJson } from "./read-parts";

export const syncRouter: Endpoint[] = [
	handle(syncRoutes.getManifest, async ({ db, viewer, request, response }) => {
		const manifest = await readManifestJson(db, viewer);
		const etag = `"${hash("sha1", manifest, "base64url")}"`;
		response.set("ETag", etag);
		// Express would not answer 304 itself: fetch adds "no-cache" to a request that names an ETag.
		if (request.get("If-None-Match")?.includes(etag))
			response.status(304).end();
		return new RawReply(manifest);
	}),
	handle(
		syncRoutes.getParts,
		async ({ db, viewer, query }) =>
			new RawReply(await readPartsJson(db, viewer, query.names)),
	),
	handle(
		syncRoutes.getMonths,
		async ({ db, viewer, query }) =>
			new RawReply(await readMonthsJson(db, viewer.id, query.months)),
	),
];
