import { z } from "zod";
import { id, pageQuery } from "../field-schemas";
import { defineRoute } from "../http/define-route";
import { tokenParams } from "../links/schemas";
import { sharedContent } from "./schemas";

export const sharedPageRoutes = {
	getSharedContent: defineRoute({
		method: "get",
		path: "/shared/:token",
		summary: "What a link shows. 404 for a wrong, revoked or expired token",
		access: "public",
		params: tokenParams,
		query: pageQuery,
		response: sharedContent,
	}),
	getSharedCoverPhoto: defineRoute({
		method: "get",
		path: "/shared/:token/cover-photos/:id",
		summary: "The cover photo of a game that the link shows",
		access: "public",
		params: tokenParams.extend({ id }),
		download: "image/jpeg",
		response: z.unknown(),
	}),
};
