import { z } from "zod";
import { idParams, nothing } from "../field-schemas";
import { defineRoute } from "../http/define-route";
import { personalLinkKind, shareLink } from "./schemas";

export const linkRoutes = {
	listShareLinks: defineRoute({
		method: "get",
		path: "/share-links",
		summary: "Your active links, newest first",
		response: z.object({ links: z.array(shareLink) }),
	}),
	createShareLink: defineRoute({
		method: "post",
		path: "/share-links",
		summary: "Create a link that opens without sign-in",
		status: 201,
		body: z.object({ kind: personalLinkKind }),
		response: shareLink,
	}),
	revokeShareLink: defineRoute({
		method: "delete",
		path: "/share-links/:id",
		summary: "Revoke one of your links",
		params: idParams,
		response: nothing,
	}),
};
