import { moderationRoutes } from "@lidlift/core/moderation/routes";
import { handle, type Endpoint } from "../../http/endpoint";
import { blockPerson, listBlockedPeople, unblockPerson } from "./blocks";
import { createReport } from "./reports";

export const moderationRouter: Endpoint[] = [
	handle(moderationRoutes.listBlockedPeople, async ({ db, viewer }) => ({
		people: await listBlockedPeople(db, viewer.id),
	})),
	handle(moderationRoutes.blockPerson, ({ db, viewer, params }) =>
		blockPerson(db, viewer.id, params.id),
	),
	handle(moderationRoutes.unblockPerson, ({ db, viewer, params }) =>
		unblockPerson(db, viewer.id, params.id),
	),
	handle(moderationRoutes.createReport, ({ context, session, viewer, body }) =>
		createReport(context, { ...viewer, email: session.email }, body),
	),
];
