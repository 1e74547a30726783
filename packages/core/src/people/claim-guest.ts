import type { Participant, Play } from "../plays/schemas";

/** The participant of `guestId` that `profileId` can replace. Undefined if that profile is in the play already. */
export function findClaimableParticipant(
	{ participants }: Pick<Play, "participants">,
	guestId: string,
	profileId: string,
): Participant | undefined {
	if (participants.some((player) => player.profileId === profileId))
		return undefined;
	return participants.find((player) => player.guestId === guestId);
}
