import { notFound } from "@lidlift/core/http/api-error";
import { sharedPageRoutes } from "@lidlift/core/shared-pages/routes";
import { handle, type Endpoint } from "../../http/endpoint";
import { limitAccountRequests } from "../../http/limit-account-requests";
import { RawReply } from "../../http/raw-reply";
import { requireLinkVisit } from "../links/service";
import { linkHandlers } from "./link-handlers";

const { getSharedContent, getSharedCoverPhoto } = sharedPageRoutes;

export const sharedPageRouter: Endpoint[] = [
	handle(getSharedContent, async (call) => {
		const { context, db, query } = call;
		const visit = await requireLinkVisit(call);
		const { kind, profileId } = visit.link;
		// All visitors of one owner's links share a queue, so they can't exhaust the connection pool.
		return limitAccountRequests(
			context,
			`visitors:${profileId}`,
			getSharedContent,
			() => linkHandlers[kind].readContent(db, visit, query.cursor),
		);
	}),
	handle(getSharedCoverPhoto, async (call) => {
		const { link } = await requireLinkVisit(call);
		const jpeg = await linkHandlers[link.kind].readCoverPhoto?.(
			call.db,
			link,
			call.params.id,
		);
		if (!jpeg) throw notFound("Photo");
		return new RawReply(jpeg);
	}),
];
