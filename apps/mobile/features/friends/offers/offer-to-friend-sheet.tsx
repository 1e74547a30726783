import { useState, type ReactNode } from "react";
import type { Guest } from "@lidlift/core/plays/guests";
import type { PublicProfile } from "@lidlift/core/profile/schemas";
import { getFirstName } from "@/features/people/first-name";
import { PersonPickerSheet } from "@/features/people/person-picker-sheet";
import { useGuests } from "@/features/people/use-guests";
import { OfferDialog } from "./offer-dialog";

interface OfferToFriendSheetProps {
	friend: PublicProfile;
	onClose: () => void;
}

/** Asks which guest `friend` was, then confirms the offer. */
export function OfferToFriendSheet({
	friend,
	onClose,
}: OfferToFriendSheetProps): ReactNode {
	const guests = useGuests();
	const [guest, setGuest] = useState<Guest>();
	return (
		<>
			<PersonPickerSheet
				title={`Which guest was ${getFirstName(friend)}?`}
				searchLabel="Search guests"
				people={guests}
				emptyMessage="None of your plays has a guest."
				onPick={setGuest}
				onClose={onClose}
			/>
			{guest && (
				<OfferDialog
					guest={guest}
					friend={friend}
					onOffered={onClose}
					onClose={() => setGuest(undefined)}
				/>
			)}
		</>
	);
}
