import { escape as escapeHtml } from "es-toolkit";
import { Router, type Request, type Response } from "express";
import { tokenParams } from "@lidlift/core/links/schemas";
import { handle as handleSchema } from "@lidlift/core/profile/schemas";
import type { Context } from "../../context";
import { toSingleLine } from "../../to-single-line";
import type { PagePreview } from "../links/link-handler";
import { findLinkVisit, type ActiveLink } from "../links/service";
import { createFriendPreview, linkHandlers } from "./link-handlers";

interface PageCall {
	context: Context;
	request: Request;
	response: Response;
}

const DEFAULT_PREVIEW: PagePreview = {
	title: "Lidlift",
	description: "Your board games, plays and friends.",
};

const INACTIVE_LINK_PREVIEW: PagePreview = {
	title: "This link no longer works",
	description: "Ask the person who sent it for a new one.",
};

function renderPage(
	page: string,
	preview: PagePreview,
	publicUrl: string,
): string {
	const title = escapeHtml(toSingleLine(preview.title));
	const description = escapeHtml(toSingleLine(preview.description));
	const tags = `<title>${title}</title>
<meta name="robots" content="noindex, nofollow" />
<meta name="description" content="${description}" />
<meta property="og:type" content="website" />
<meta property="og:site_name" content="Lidlift" />
<meta property="og:title" content="${title}" />
<meta property="og:description" content="${description}" />
<meta property="og:image" content="${publicUrl}/icon-512.png" />
<meta name="twitter:card" content="summary" />`;
	// A replacement string would expand "$&" and "$`" in user text.
	return page.replace(/<title>.*?<\/title>/, () => tags);
}

async function findLink(
	call: PageCall,
	token: unknown,
): Promise<ActiveLink | undefined> {
	const { data } = tokenParams.safeParse({ token });
	return data && (await findLinkVisit(call, data.token))?.link;
}

async function readLinkPreview(call: PageCall): Promise<PagePreview> {
	const link = await findLink(call, call.request.params.token);
	if (link) return linkHandlers[link.kind].readPreview(call.context.db, link);
	call.response.status(404);
	return INACTIVE_LINK_PREVIEW;
}

/** Without the owner's token it only repeats the URL's handle, so it discloses nothing. */
async function readFriendPreview(call: PageCall): Promise<PagePreview> {
	const { data: handle } = handleSchema.safeParse(call.request.params.handle);
	if (!handle) return DEFAULT_PREVIEW;
	const link = await findLink(call, call.request.query.invite);
	const isOwnToken = link?.kind === "friend" && link.owner.handle === handle;
	return createFriendPreview(
		isOwnToken ? link.owner.displayName : `@${handle}`,
	);
}

/** Serves the web app's `page` at the URLs that people share, with the tags that chat previews and crawlers read. */
export function servePublicPages(context: Context, page: string): Router {
	function createHandler(
		readPreview: (call: PageCall) => Promise<PagePreview>,
	) {
		return async (request: Request, response: Response) => {
			const preview = await readPreview({ context, request, response }).catch(
				(error: unknown) => {
					// The app still loads, and shows its own error state with Retry.
					context.log.warn({ err: error }, "page preview failed");
					return DEFAULT_PREVIEW;
				},
			);
			response
				.set("Cache-Control", "private, no-store")
				.type("html")
				.send(renderPage(page, preview, context.settings.PUBLIC_URL));
		};
	}
	return Router()
		.get("/s/:token", createHandler(readLinkPreview))
		.get("/u/:handle", createHandler(readFriendPreview))
		.get(
			"/unsubscribe/:token",
			createHandler(async () => DEFAULT_PREVIEW),
		);
}
