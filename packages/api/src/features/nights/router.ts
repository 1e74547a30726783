import { collectionRoutes } from "@lidlift/core/collection-routes";
import { nightRoutes } from "@lidlift/core/nights/routes";
import type { Night } from "@lidlift/core/nights/schemas";
import type { Database } from "@lidlift/db/database";
import { handle, type Call, type Endpoint } from "../../http/endpoint";
import { clientOf } from "../../rate-limits/client-of";
import { rateLimit } from "../../rate-limits/rate-limit";
import { requireLinkVisit, toShareLink } from "../links/service";
import { createCalendarFile } from "./calendar";
import { renewLink } from "./night-link";
import { createPlan, deletePlan, updatePlan } from "./plans";
import { readNight, readNightInApp } from "./read-night";
import {
	removeReply,
	removeSuggestion,
	replyThroughLinkWithAccount,
	replyWithAccount,
	replyWithoutAccount,
	suggestGame,
} from "./replies";
import { listInvitations } from "./repository";
import {
	requireHostedNight,
	requireLinkedNight,
	requireVisibleNight,
	type StoredNight,
} from "./stored-night";

/** For each link and network address. It leaves room for a group that votes on one Wi-Fi network. */
const linkReplyRateLimit = rateLimit({
	name: "night-replies",
	times: 150,
	perMinutes: 10,
	excess: "Too many replies and votes",
});

/** Runs `write` with the night locked, and resolves to the night as the caller then sees it. */
async function changeNight(
	{ context, viewer, params }: Call<typeof nightRoutes.getNight>,
	requireNight: typeof requireVisibleNight,
	write: (db: Database, night: StoredNight) => Promise<unknown>,
): Promise<Night> {
	const night = await context.db.inTransaction(async (db) => {
		const locked = await requireNight(db, viewer.id, params.id);
		await write(db, locked);
		return locked;
	});
	return readNightInApp(context, night, viewer.id);
}

async function replyThroughLink(
	call: Call<typeof nightRoutes.replyThroughLink>,
): Promise<Night> {
	const { context, request, body } = call;
	const { link, visitor } = await requireLinkVisit(call);
	await linkReplyRateLimit.spend(context, `${link.id}:${clientOf(request)}`);
	return context.db.runExclusive(`night-link:${link.id}`, async (db) => {
		const night = await requireLinkedNight(db, link);
		if (visitor) {
			await replyThroughLinkWithAccount(db, night, visitor.id, body);
			return readNight(db, night, visitor.id);
		}
		const viewerAttendeeId = await replyWithoutAccount(db, night, body);
		return { ...(await readNight(db, night, null)), viewerAttendeeId };
	});
}

/** Must precede `collectionRouter`, whose handlers for a night's three edits it replaces. */
export const nightRouter: Endpoint[] = [
	handle(collectionRoutes.createGameNight, ({ context, db, edit, body }) =>
		createPlan({ ...context, db }, edit, { body }),
	),
	handle(
		collectionRoutes.updateGameNight,
		({ context, db, edit, params, body }) =>
			updatePlan({ ...context, db }, edit, { params, body }),
	),
	handle(collectionRoutes.deleteGameNight, ({ context, db, edit, params }) =>
		deletePlan({ ...context, db }, edit, { params }),
	),

	handle(nightRoutes.listInvitations, async ({ db, viewer }) => ({
		invitations: await listInvitations(db, viewer.id),
	})),
	handle(nightRoutes.getNight, async ({ context, db, viewer, params }) =>
		readNightInApp(
			context,
			await requireVisibleNight(db, viewer.id, params.id),
			viewer.id,
		),
	),
	handle(
		nightRoutes.getNightCalendar,
		async ({ context, db, viewer, params }) => {
			const { plan } = await requireVisibleNight(db, viewer.id, params.id);
			return createCalendarFile(
				plan,
				`${context.settings.PUBLIC_URL}/nights/${plan.id}`,
			);
		},
	),
	handle(nightRoutes.replyToNight, (call) =>
		changeNight(call, requireVisibleNight, (db, night) =>
			replyWithAccount(db, night, call.viewer.id, call.body),
		),
	),
	handle(nightRoutes.suggestNightGame, (call) =>
		changeNight(call, requireVisibleNight, (db, night) =>
			suggestGame(db, night, call.viewer, call.params.gameId),
		),
	),
	handle(nightRoutes.removeNightSuggestion, (call) =>
		changeNight(call, requireVisibleNight, (db, night) =>
			removeSuggestion(db, night, call.viewer.id, call.params.gameId),
		),
	),
	handle(nightRoutes.removeNightReply, (call) =>
		changeNight(call, requireHostedNight, (db, night) =>
			removeReply(db, night, call.params.replyId),
		),
	),
	handle(nightRoutes.renewNightLink, (call) =>
		changeNight(call, requireHostedNight, (db, night) =>
			renewLink({ ...call.context, db }, night),
		),
	),

	handle(nightRoutes.replyThroughLink, replyThroughLink),
	handle(nightRoutes.getSharedCalendar, async (call) => {
		const { link } = await requireLinkVisit(call);
		const { plan } = await requireLinkedNight(call.db, link);
		return createCalendarFile(
			plan,
			toShareLink(call.context, link, link.owner.handle).url,
		);
	}),
];
