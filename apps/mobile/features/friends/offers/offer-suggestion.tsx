import { useState, type ReactNode } from "react";
import { couldBeGuest } from "@lidlift/core/friends/look-alikes";
import type { PublicProfile } from "@lidlift/core/profile/schemas";
import { plural } from "@lidlift/core/words";
import { Button } from "@lidlift/ui/button";
import { Notice } from "@lidlift/ui/notice";
import { getFirstName } from "@/features/people/first-name";
import { useFriendList } from "@/features/people/friend-queries";
import { useGuests } from "@/features/people/use-guests";
import { useDismissedKeys } from "@/lib/library/use-dismissed-keys";
import { OfferDialog } from "./offer-dialog";

function MatchingGuestNotice({
	friend,
	onDismiss,
}: {
	friend: PublicProfile;
	onDismiss: () => void;
}): ReactNode {
	const guest = useGuests().find(({ name }) => couldBeGuest(friend, name));
	const [isDialogOpen, setDialogOpen] = useState(false);
	if (!guest) return null;

	return (
		<Notice
			icon="account-convert-outline"
			tone="friend"
			title={`Was ${getFirstName(friend)} your guest?`}
			message={`You logged ${plural(guest.playCount, "play")} with a guest named “${guest.name}”.`}
		>
			<Button
				label="Offer those plays"
				size="small"
				onPress={() => setDialogOpen(true)}
			/>
			<Button
				label="No thanks"
				size="small"
				variant="ghost"
				onPress={onDismiss}
			/>
			{isDialogOpen && (
				<OfferDialog
					guest={guest}
					friend={friend}
					onOffered={onDismiss}
					onClose={() => setDialogOpen(false)}
				/>
			)}
		</Notice>
	);
}

/** Suggests an offer when one of the viewer's guests has the friend's name. */
export function OfferSuggestion({
	friend,
}: {
	friend: PublicProfile;
}): ReactNode {
	const offers = useFriendList().data?.offers;
	const { keys, dismissKey } = useDismissedKeys("dismissed-offer-suggestions");

	// Checked first, because finding the guests reads every play.
	if (!offers || !keys || keys.includes(friend.id)) return null;
	if (offers.some(({ isMine, person }) => isMine && person.id === friend.id))
		return null;
	return (
		<MatchingGuestNotice
			friend={friend}
			onDismiss={() => dismissKey(friend.id)}
		/>
	);
}
