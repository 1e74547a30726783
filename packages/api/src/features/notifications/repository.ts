import {
	MAX_LISTED_NOTIFICATION_COUNT,
	type Notification,
	type NotificationKind,
} from "@lidlift/core/notifications/schemas";
import type { Database } from "@lidlift/db/database";
import { isoTime } from "../../sql/json";
import { BLOCKED_PAIR_IDS } from "../visibility/block-repository";
import { publicProfileJson } from "../visibility/repository";

export interface NewNotification {
	kind: NotificationKind;
	recipientIds: readonly string[];
	/** Without an actor, no block suppresses the notification. */
	actorId?: string;
	subjectId?: string;
	title?: string;
	/** Plain text below the headline of the mail, such as a time and a place. */
	mailLines?: string[];
}

/** A tag is hidden while its play is deleted, and once the recipient is no longer in it. */
const IS_CURRENT = `(notification.kind <> 'playTag' OR (
	SELECT NOT play.deleted FROM play_participants tag JOIN plays play ON play.id = tag.play_id
	WHERE tag.play_id = notification.subject_id AND tag.profile_id = notification.profile_id LIMIT 1
))`;

/** The notification fields of an Account, for `profiles me`. */
export const ACCOUNT_NOTIFICATION_COLUMNS = `
	(SELECT count(*) FROM notifications notification WHERE profile_id = me.id AND NOT is_read AND ${IS_CURRENT}) AS "unreadNotificationCount",
	NOT EXISTS (SELECT FROM mail_opt_outs WHERE profile_id = me.id) AS "isMailEnabled"`;

/** Returns the new rows' ids. Skips the actor, blocked pairs, and recipients who already have this kind for this subject. */
export async function insertNotifications(
	db: Database,
	{
		kind,
		recipientIds,
		actorId,
		subjectId,
		title,
		mailLines = [],
	}: NewNotification,
): Promise<string[]> {
	const rows = await db.query<{ id: string }>(
		`WITH inserted AS (
			INSERT INTO notifications (profile_id, actor_id, kind, subject_id, title, mail_lines)
			SELECT id, $viewerId::uuid, $kind::text, $subjectId::uuid, $title::text, $mailLines::text[] FROM profiles
			WHERE id = ANY ($recipientIds::uuid[]) AND id IS DISTINCT FROM $viewerId AND id NOT IN (${BLOCKED_PAIR_IDS})
			ON CONFLICT DO NOTHING RETURNING id
		)
		SELECT id FROM inserted`,
		{
			kind,
			recipientIds,
			mailLines,
			viewerId: actorId ?? null,
			subjectId: subjectId ?? null,
			title: title ?? null,
		},
	);
	return rows.map(({ id }) => id);
}

export function listNotifications(
	db: Database,
	viewerId: string,
): Promise<Notification[]> {
	return db.query<Notification>(
		`SELECT id, kind, subject_id AS "subjectId", title, is_read AS "isRead",
			${publicProfileJson("notification.actor_id")} AS actor, ${isoTime("created_at")} AS "createdAt"
		FROM notifications notification WHERE profile_id = $viewerId AND ${IS_CURRENT}
		ORDER BY is_read, created_at DESC LIMIT ${MAX_LISTED_NOTIFICATION_COUNT}`,
		{ viewerId },
	);
}
