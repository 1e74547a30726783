import { escape as escapeHtml } from "es-toolkit";
import { isFinalApiError } from "@lidlift/core/http/api-error";
import { describeNotification } from "@lidlift/core/notifications/describe-notification";
import type { PublicProfile } from "@lidlift/core/profile/schemas";
import type { NotificationRow } from "@lidlift/db/models/sharing-models";
import type { Settings } from "@lidlift/env/settings";
import type { Job } from "../../jobs/define-job";
import { sendMail, type Letter } from "../../mail/send-mail";
import { toSingleLine } from "../../to-single-line";
import { createUnsubscribeToken } from "./mail-preference";

function createLetter(
	settings: Settings,
	{ profileId, mailLines, ...notification }: NotificationRow,
	actor: PublicProfile | null,
): Letter {
	const { headline, path } = describeNotification({ ...notification, actor });
	const subject = toSingleLine(headline);
	const lines = mailLines.map(toSingleLine);
	const url = settings.PUBLIC_URL + path;
	const token = createUnsubscribeToken(settings, profileId);
	const unsubscribeUrl = `${settings.PUBLIC_URL}/unsubscribe/${token}`;
	return {
		subject,
		text: `${[subject, ...lines].join("\n")}\n\nOpen in Lidlift: ${url}\n\nUnsubscribe from game night emails: <${unsubscribeUrl}>\n`,
		html: `<div style="font: 16px/1.5 system-ui, sans-serif; max-width: 420px; padding: 24px">
<p style="font-size: 20px; font-weight: 600">${escapeHtml(subject)}</p>
<p>${lines.map(escapeHtml).join("<br>")}</p>
<p style="margin: 24px 0"><a href="${url}" style="display: inline-block; padding: 12px 20px; background: #6d28d9; color: #ffffff; font-weight: 600; text-decoration: none">Open in Lidlift</a></p>
<p style="font-size: 14px"><a href="${unsubscribeUrl}">Unsubscribe</a> from game night emails.</p>
</div>`,
		headers: {
			"List-Unsubscribe": `<${settings.PUBLIC_URL}/api/mail/unsubscribe/${token}>`,
			"List-Unsubscribe-Post": "List-Unsubscribe=One-Click",
		},
	};
}

/** Reads everything at each attempt, so a block, an unsubscribe or a deleted account stops a delayed mail. */
export const mailNotificationJob: Job<{ notificationId: string }> = {
	name: "mail-notification",
	concurrency: 2,
	// The retries span about 12 hours.
	queue: { retryLimit: 10, retryDelay: 30, retryBackoff: true },
	async run(context, { notificationId }) {
		const { AuthUser, MailOptOut, Notification } = context.db.models;
		const notification = await Notification.findByPk(notificationId, {
			include: ["actor"],
		});
		if (!notification) return;
		const recipient = await AuthUser.findByPk(notification.profileId);
		if (!recipient || (await MailOptOut.findByPk(recipient.id))) return;

		const actor = notification.get("actor") as PublicProfile | null;
		const letter = createLetter(context.settings, notification.get(), actor);
		try {
			await sendMail(context, recipient.email, letter);
		} catch (error) {
			// A retry can't fix an address that the SMTP server rejects.
			if (!isFinalApiError(error)) throw error;
		}
	},
};
