import { linkRoutes } from "@lidlift/core/links/routes";
import { handle, type Endpoint } from "../../http/endpoint";
import { createPersonalLink, listLinks, revokeLink } from "./service";

export const linkRouter: Endpoint[] = [
	handle(linkRoutes.listShareLinks, async ({ context, viewer }) => ({
		links: await listLinks(context, viewer),
	})),
	handle(linkRoutes.createShareLink, ({ context, viewer, body }) =>
		createPersonalLink(context, viewer, body.kind),
	),
	handle(linkRoutes.revokeShareLink, ({ db, viewer, params }) =>
		revokeLink(db, viewer.id, params.id),
	),
];
