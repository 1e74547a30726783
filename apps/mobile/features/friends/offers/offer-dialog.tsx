import { useQueryClient } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { nothingToOffer } from "@lidlift/core/friends/friendships";
import type { Guest } from "@lidlift/core/plays/guests";
import type { PublicProfile } from "@lidlift/core/profile/schemas";
import { plural } from "@lidlift/core/words";
import { Dialog } from "@lidlift/ui/dialog";
import { showToast } from "@lidlift/ui/lib/toast";
import { getFirstName } from "@/features/people/first-name";
import { FRIEND_LIST_KEY } from "@/features/people/friend-queries";
import { useClaimablePlayCount } from "@/features/people/use-claimable-play-count";
import { useEdit } from "@/lib/library/use-edit";
import { usePull } from "@/lib/library/use-pull";
import { toastFailure } from "@/lib/toast-failure";

interface OfferDialogProps {
	guest: Guest;
	friend: PublicProfile;
	onOffered: () => void;
	onClose: () => void;
}

/** Confirms and sends an offer of a guest's past plays. Mount it to open it. */
export function OfferDialog({
	guest,
	friend,
	onOffered,
	onClose,
}: OfferDialogProps): ReactNode {
	const pull = usePull();
	const name = getFirstName(friend);
	const edit = useEdit();
	const queryClient = useQueryClient();
	const playCount = useClaimablePlayCount(guest.key, friend.id);

	async function offerPlays() {
		if (playCount === 0) throw nothingToOffer(guest.name);
		await edit("offerPlays", {
			params: { id: friend.id },
			body: { guestName: guest.name, guestId: guest.id },
		});
		onOffered();
		showToast(`Offered ${plural(playCount, "play")} to ${name}`);
		// The friend list shows pending offers, and is not part of a pull.
		await pull();
		await queryClient.invalidateQueries({ queryKey: FRIEND_LIST_KEY });
	}

	return (
		<Dialog
			open
			title={`Offer ${plural(playCount, "play")} to ${name}?`}
			message={`If @${friend.handle} accepts, they take the place of your guest “${guest.name}”, and those plays join their history and stats. Your notes and photos stay private.`}
			confirmLabel="Offer plays"
			onConfirm={() => toastFailure(offerPlays())}
			onClose={onClose}
		/>
	);
}
