import { z } from "zod";
import { id, nothing } from "../field-schemas";
import { defineRoute } from "../http/define-route";
import { tokenParams } from "../links/schemas";
import { MAX_LISTED_NOTIFICATION_COUNT, notification } from "./schemas";

export const notificationRoutes = {
	listNotifications: defineRoute({
		method: "get",
		path: "/notifications",
		summary: `Up to ${MAX_LISTED_NOTIFICATION_COUNT} notifications: unread first, then newest first`,
		response: z.object({ notifications: z.array(notification) }),
	}),
	markNotificationsRead: defineRoute({
		method: "post",
		path: "/notifications/read",
		summary: "Mark notifications as read",
		body: z.object({
			ids: z
				.array(id)
				.max(
					MAX_LISTED_NOTIFICATION_COUNT,
					`Send at most ${MAX_LISTED_NOTIFICATION_COUNT} ids`,
				),
		}),
		response: nothing,
	}),
	setMailPreference: defineRoute({
		method: "put",
		path: "/mail/preference",
		summary: "Turn game night mail on or off",
		body: z.object({ isMailEnabled: z.boolean() }),
		response: nothing,
	}),
	unsubscribeFromMail: defineRoute({
		method: "post",
		path: "/mail/unsubscribe/:token",
		summary: "One-click unsubscribe (RFC 8058), with the token from a mail",
		access: "public",
		params: tokenParams,
		response: nothing,
	}),
};
