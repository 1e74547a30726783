import type { ReactNode } from "react";
import { friendRoutes } from "@lidlift/core/friends/routes";
import type { Guest } from "@lidlift/core/plays/guests";
import type { PublicProfile } from "@lidlift/core/profile/schemas";
import { plural } from "@lidlift/core/words";
import { Dialog } from "@lidlift/ui/dialog";
import { getFirstName } from "@/features/people/first-name";
import { useFriendMutation } from "@/features/people/use-friend-mutation";
import { api } from "@/lib/api";
import { usePull } from "@/lib/library/use-pull";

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
	const offer = useFriendMutation(async () => {
		// Flushes the edit queue, as the server can offer only the plays that it has.
		await pull();
		const { playCount } = await api.call(friendRoutes.offerPlays, {
			params: { id: friend.id },
			body: { guestName: guest.name, guestId: guest.id },
		});
		onOffered();
		return `Offered ${plural(playCount, "play")} to ${name}`;
	});

	return (
		<Dialog
			open
			title={`Offer ${plural(guest.playCount, "play")} to ${name}?`}
			message={`If @${friend.handle} accepts, they take the place of your guest “${guest.name}”, and those plays join their history and stats. Your notes and photos stay private.`}
			confirmLabel="Offer plays"
			busy={offer.isPending}
			onConfirm={() => offer.mutate()}
			onClose={onClose}
		/>
	);
}
