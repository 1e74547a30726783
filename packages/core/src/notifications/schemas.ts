import { z } from "zod";
import { id, instant } from "../field-schemas";
import { publicProfile } from "../profile/schemas";

export const MAX_LISTED_NOTIFICATION_COUNT = 100;

export const notification = z.object({
	id,
	kind: z.enum([
		"playTag",
		"householdRemoval",
		"nightInvitation",
		"nightChange",
		"nightCancellation",
	]),
	actor: publicProfile.nullable(),
	/** The id of the play or the game night. */
	subjectId: id.nullable(),
	/** The subject's name when the notification was created. */
	title: z.string().nullable(),
	createdAt: instant,
	isRead: z.boolean(),
});
export type Notification = z.infer<typeof notification>;
export type NotificationKind = Notification["kind"];
