import { findClaimableParticipant } from "@lidlift/core/people/claim-guest";
import { useLibrary } from "@/lib/library/use-library";

/** The number of the viewer's own plays in which `profileId` can replace `guestId`. */
export function useClaimablePlayCount(
	guestId: string,
	profileId: string,
): number {
	const { account, plays } = useLibrary();
	return plays.filter(
		(play) =>
			play.createdBy === account.profile.id &&
			findClaimableParticipant(play, guestId, profileId),
	).length;
}
