import { z } from "zod";
import { defineRoute } from "../http/define-route";
import {
	changesPage,
	changesRequest,
	manifest,
	MAX_BUCKET_COUNT,
	restore,
	setParams,
	version,
} from "./schemas";

export const syncRoutes = {
	getManifest: defineRoute({
		method: "get",
		path: "/sync/sets",
		summary:
			"The digest and size of each record set in your library. 304 when If-None-Match still holds",
		response: manifest,
	}),
	getBucketDigests: defineRoute({
		method: "get",
		path: "/sync/sets/:name/digests",
		summary: "The digest of each bucket of a record set",
		params: setParams,
		query: z.object({
			bucketCount: z.coerce.number().int().min(1).max(MAX_BUCKET_COUNT),
		}),
		response: z.object({ digests: z.array(version) }),
	}),
	getChanges: defineRoute({
		method: "post",
		path: "/sync/sets/:name/changes",
		summary:
			"One page of the differences between a record set and the versions that you have",
		params: setParams,
		body: changesRequest,
		response: changesPage,
	}),
	listRestores: defineRoute({
		method: "get",
		path: "/sync/restores",
		summary: "When the database was restored from a backup",
		access: "public",
		response: z.object({ restores: z.array(restore) }),
	}),
};
