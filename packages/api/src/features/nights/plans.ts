import { difference, intersection } from "es-toolkit";
import { Op } from "sequelize";
import { DAY_MS } from "@lidlift/core/days";
import { ApiError } from "@lidlift/core/http/api-error";
import { gameNights, type NightPlan } from "@lidlift/core/nights/collection";
import {
	describeStartInHostZone,
	getEndTime,
} from "@lidlift/core/nights/night-time";
import {
	createRecord,
	deleteRecord,
	updateRecord,
	type RecordInput,
} from "../collections/service";
import type { Edit } from "../edits/apply-once";
import { notifyInAppAndByMail } from "../notifications/service";
import { listFriendIds } from "../visibility/repository";
import {
	deleteLink,
	findActiveLink,
	renewLink,
	updateLink,
	type NightScope,
} from "./night-link";
import { deleteReplies, listReplies, type StoredNight } from "./stored-night";

const MAX_INVITATIONS_PER_DAY = 300;
// A later change replaces a pending mail, so a series of edits sends one.
const CHANGE_MAIL_DELAY_SECONDS = 10 * 60;

function toStoredNight({ viewer }: Edit, record: object): StoredNight {
	const plan = record as NightPlan;
	return { key: { hostId: viewer.id, nightId: plan.id }, plan, host: viewer };
}

async function findStoredRecord({ store, viewer }: Edit, id: string) {
	const [stored] = await store.readRecords(gameNights, {
		ownerId: viewer.id,
		ids: [id],
	});
	return stored;
}

async function notifyAttendees(
	scope: NightScope,
	{ plan, host }: StoredNight,
	kind: "nightInvitation" | "nightChange" | "nightCancellation",
	recipientIds: string[],
): Promise<void> {
	if (getEndTime(plan) < Date.now()) return;
	await notifyInAppAndByMail(
		scope,
		{
			kind,
			recipientIds,
			actorId: host.id,
			subjectId: plan.id,
			title: plan.title,
			mailLines: [
				`When: ${describeStartInHostZone(plan)}`,
				...(plan.place ? [`Where: ${plan.place}`] : []),
			],
		},
		kind === "nightChange" ? CHANGE_MAIL_DELAY_SECONDS : 0,
	);
}

/** Counts rows, because `rateLimit` can't be used in an edit's transaction. */
async function checkInvitationCount(
	{ db }: NightScope,
	hostId: string,
): Promise<void> {
	const sentCount = await db.models.Notification.count({
		where: {
			actorId: hostId,
			kind: "nightInvitation",
			createdAt: { [Op.gt]: new Date(Date.now() - DAY_MS) },
		},
		transaction: db.transaction,
	});
	if (sentCount > MAX_INVITATIONS_PER_DAY)
		throw new ApiError(
			409,
			"too_many_invitations",
			`You can send at most ${MAX_INVITATIONS_PER_DAY} invitations a day`,
		);
}

/** Invites the plan's friends who have no invitation or reply yet. */
async function inviteFriends(
	scope: NightScope,
	night: StoredNight,
): Promise<void> {
	const { models, transaction } = scope.db;
	const { key, plan, host } = night;
	if (plan.isCancelled) return;
	const replies = await listReplies(scope.db, night);
	const newIds = difference(
		intersection(await listFriendIds(scope.db, host.id), plan.profileIds),
		replies.flatMap(({ profileId }) => profileId ?? []),
	);
	if (newIds.length === 0) return;
	await models.NightReply.bulkCreate(
		newIds.map((profileId) => ({ ...key, profileId })),
		{ transaction, ignoreDuplicates: true },
	);
	await notifyAttendees(scope, night, "nightInvitation", newIds);
	await checkInvitationCount(scope, host.id);
}

/** Notifies the attendees who have not declined, and replaces their earlier "nightChange" notification. */
async function announceUpdate(
	scope: NightScope,
	night: StoredNight,
	kind: "nightChange" | "nightCancellation",
): Promise<void> {
	const { models, transaction } = scope.db;
	await models.Notification.destroy({
		where: {
			subjectId: night.plan.id,
			kind: "nightChange",
			actorId: night.host.id,
		},
		transaction,
	});
	const replies = await listReplies(scope.db, night);
	const recipientIds = replies
		.filter(({ answer }) => answer !== "no")
		.flatMap(({ profileId }) => profileId ?? []);
	await notifyAttendees(scope, night, kind, recipientIds);
}

function hasNewTimeOrPlace(previousPlan: NightPlan, plan: NightPlan): boolean {
	return (
		plan.startsAt !== previousPlan.startsAt || plan.place !== previousPlan.place
	);
}

/** The collection's create, plus the link and the invitations. Repeating it changes neither. */
export async function createPlan(
	scope: NightScope,
	edit: Edit,
	input: Pick<RecordInput, "body">,
): Promise<NightPlan & { token?: string; url?: string }> {
	const requestedId = input.body.id as string | undefined;
	const existing = requestedId && (await findStoredRecord(edit, requestedId));
	const night = toStoredNight(
		edit,
		await createRecord(edit, gameNights, input),
	);
	if (!existing) await inviteFriends(scope, night);
	const link = await (existing
		? findActiveLink(scope, night)
		: renewLink(scope, night));
	return { ...night.plan, token: link?.token, url: link?.url };
}

export async function updatePlan(
	scope: NightScope,
	edit: Edit,
	input: RecordInput,
): Promise<NightPlan> {
	const stored = await findStoredRecord(edit, input.params.id);
	const night = toStoredNight(
		edit,
		await updateRecord(edit, gameNights, input),
	);
	if (!stored || stored.deleted) return night.plan;

	const previousPlan = stored.record as NightPlan;
	await updateLink(scope, night);
	if (input.body.profileIds)
		await deleteReplies(scope.db, night, {
			profileId: difference(previousPlan.profileIds, night.plan.profileIds),
		});
	// Before `inviteFriends`, because a new invitation already has the new details.
	if (!night.plan.isCancelled && hasNewTimeOrPlace(previousPlan, night.plan))
		await announceUpdate(scope, night, "nightChange");
	// An imported plan names friends without inviting them, until its host sets the list.
	if (input.body.profileIds) await inviteFriends(scope, night);
	if (night.plan.isCancelled && !previousPlan.isCancelled)
		await announceUpdate(scope, night, "nightCancellation");
	return night.plan;
}

/** The plan keeps its row, as every deleted record does, but the link and the replies are erased. */
export async function deletePlan(
	scope: NightScope,
	edit: Edit,
	input: Pick<RecordInput, "params">,
): Promise<void> {
	await deleteRecord(edit, gameNights, input);
	const stored = await findStoredRecord(edit, input.params.id);
	if (!stored?.deleted) return;
	const night = toStoredNight(edit, stored.record);
	await announceUpdate(scope, night, "nightCancellation");
	await deleteLink(scope.db, night);
	await deleteReplies(scope.db, night);
}
