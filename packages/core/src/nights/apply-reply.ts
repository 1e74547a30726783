import type { Night, ReplyChange } from "./schemas";

/** Predicts the viewer's change, for the time until the server responds. */
export function applyReply(night: Night, { answer, vote }: ReplyChange): Night {
	const viewerId = night.viewerAttendeeId;
	if (!viewerId) return night;
	return {
		...night,
		attendees: night.attendees.map((attendee) =>
			answer && attendee.id === viewerId ? { ...attendee, answer } : attendee,
		),
		shortlist: night.shortlist.map((entry) => {
			if (entry.game.id !== vote?.gameId) return entry;
			const otherIds = entry.voterIds.filter((id) => id !== viewerId);
			return {
				...entry,
				voterIds: vote.isVoted ? [...otherIds, viewerId] : otherIds,
			};
		}),
	};
}
