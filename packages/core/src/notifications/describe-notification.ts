import type { Notification } from "./schemas";

interface NotificationDescription {
	/** The row's title in the app, and the subject of a mail. */
	headline: string;
	/** The screen that the notification opens. */
	path: string;
}

export function describeNotification({
	kind,
	actor,
	subjectId,
	title,
}: Pick<
	Notification,
	"kind" | "actor" | "subjectId" | "title"
>): NotificationDescription {
	const actorName = actor?.displayName ?? "Someone";
	switch (kind) {
		case "playTag":
			return {
				headline: `${actorName} tagged you in ${title ?? "a play"}`,
				path: `/plays/${subjectId}`,
			};
		case "householdRemoval":
			return {
				headline: "You were removed from your household",
				path: "/household",
			};
		case "nightInvitation":
			return {
				headline: `${actorName} invited you to ${title}`,
				path: `/nights/${subjectId}`,
			};
		case "nightChange":
			return {
				headline: `${actorName} changed the time or place of ${title}`,
				path: `/nights/${subjectId}`,
			};
		case "nightCancellation":
			return {
				headline: `${actorName} cancelled ${title}`,
				path: `/nights/${subjectId}`,
			};
	}
}
