import { notificationRoutes } from "@lidlift/core/notifications/routes";
import { handle, type Endpoint } from "../../http/endpoint";
import { setMailEnabled, unsubscribeFromMail } from "./mail-preference";
import { listNotifications } from "./repository";
import { markNotificationsRead } from "./service";

export const notificationRouter: Endpoint[] = [
	handle(notificationRoutes.listNotifications, async ({ db, viewer }) => ({
		notifications: await listNotifications(db, viewer.id),
	})),
	handle(notificationRoutes.markNotificationsRead, ({ db, viewer, body }) =>
		markNotificationsRead(db, viewer.id, body.ids),
	),
	handle(notificationRoutes.setMailPreference, ({ db, viewer, body }) =>
		setMailEnabled(db, viewer.id, body.isMailEnabled),
	),
	handle(notificationRoutes.unsubscribeFromMail, ({ context, params }) =>
		unsubscribeFromMail(context, params.token),
	),
];
