import { useState, type ReactNode } from "react";
import { compareText, foldName } from "@lidlift/core/names";
import type { Guest } from "@lidlift/core/plays/guests";
import type { PublicProfile } from "@lidlift/core/profile/schemas";
import { PersonPickerSheet } from "@/features/people/person-picker-sheet";
import { useFriends } from "@/features/people/use-friends";
import { OfferDialog } from "./offer-dialog";

function compareDisplayNames(a: PublicProfile, b: PublicProfile): number {
	return compareText(foldName(a.displayName), foldName(b.displayName));
}

interface OfferGuestSheetProps {
	guest: Guest;
	onOffered: () => void;
	onClose: () => void;
}

/** Asks which friend `guest` has become, then confirms the offer. */
export function OfferGuestSheet({
	guest,
	onOffered,
	onClose,
}: OfferGuestSheetProps): ReactNode {
	const [friend, setFriend] = useState<PublicProfile>();
	const friends = useFriends();
	return (
		<>
			<PersonPickerSheet
				title={`Which friend is ${guest.name}?`}
				searchLabel="Search friends"
				people={[...friends].sort(compareDisplayNames)}
				emptyMessage={`Add ${guest.name} on the Friends tab first.`}
				onPick={setFriend}
				onClose={onClose}
			/>
			{friend && (
				<OfferDialog
					guest={guest}
					friend={friend}
					onOffered={onOffered}
					onClose={() => setFriend(undefined)}
				/>
			)}
		</>
	);
}
