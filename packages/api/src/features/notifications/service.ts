import { Op } from "sequelize";
import { DAY_MS } from "@lidlift/core/days";
import type { Database } from "@lidlift/db/database";
import type { Context } from "../../context";
import { enqueue, type Job } from "../../jobs/define-job";
import { mailNotificationJob } from "./mail-job";
import { insertNotifications, type NewNotification } from "./repository";

const RETENTION_DAYS = 90;

/**
 * Notifies each recipient in the app, and by mail unless they have unsubscribed.
 * If `db` is a transaction, nothing is sent unless it commits.
 * Deleting a notification within `mailDelaySeconds` cancels its mail.
 */
export async function notifyInAppAndByMail(
	scope: Pick<Context, "db" | "boss">,
	notification: NewNotification,
	mailDelaySeconds = 0,
): Promise<void> {
	const notificationIds = await insertNotifications(scope.db, notification);
	for (const notificationId of notificationIds)
		await enqueue(
			scope,
			mailNotificationJob,
			{ notificationId },
			{ startAfter: mailDelaySeconds },
		);
}

export async function markNotificationsRead(
	db: Database,
	profileId: string,
	ids: string[],
): Promise<void> {
	await db.models.Notification.update(
		{ isRead: true },
		{ where: { id: ids, profileId }, transaction: db.transaction },
	);
}

export const pruneNotificationsJob: Job<object> = {
	name: "prune-notifications",
	schedule: "17 4 * * *",
	async run({ db }) {
		const cutoff = new Date(Date.now() - RETENTION_DAYS * DAY_MS);
		await db.models.Notification.destroy({
			where: { createdAt: { [Op.lt]: cutoff } },
		});
	},
};
