import { hash } from "node:crypto";
import { syncRoutes } from "@lidlift/core/sync/routes";
import { handle, type Endpoint } from "../../http/endpoint";
import { RawReply } from "../../http/raw-reply";
import {
	readBucketDigests,
	readChangesJson,
	readManifestJson,
} from "./pull-repository";
import { listRestores } from "./restore-repository";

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
		syncRoutes.getBucketDigests,
		async ({ db, viewer, params, query }) => ({
			digests: await readBucketDigests(
				db,
				viewer,
				params.name,
				query.bucketCount,
			),
		}),
	),
	handle(
		syncRoutes.getChanges,
		async ({ db, viewer, params, body }) =>
			new RawReply(await readChangesJson(db, viewer, params.name, body)),
	),
	handle(syncRoutes.listRestores, async ({ db }) => ({
		restores: await listRestores(db),
	})),
];
