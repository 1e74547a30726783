import { compareText, foldName } from "@lidlift/core/names";
import type { Guest } from "@lidlift/core/plays/guests";
import type { PublicProfile } from "@lidlift/core/shapes/profile";
import { useState, type ReactNode } from "react";
import { useLibrary } from "@/lib/library/use-library";
import { PersonPickerSheet } from "../person-picker-sheet";
import { OfferDialog } from "./offer-dialog";

interface OfferGuestSheetProps {
	guest: Guest;
	onClose: () => void;
}

/** Asks which friend `guest` has become, then confirms the offer. */
export function OfferGuestSheet({
	guest,
	onClose,
}: OfferGuestSheetProps): ReactNode {
	const people = useLibrary((library) => library.people);
	const [friend, setFriend] = useState<PublicProfile>();
	const friends = [...people.values()]
		.filter((person) => person.isFriend)
		.sort((a, b) =>
			compareText(foldName(a.displayName), foldName(b.displayName)),
		);

	return friend ? (
		<OfferDialog
			guest={guest}
			friend={friend}
			onOffered={onClose}
			onClose={onClose}
		/>
	) : (
		<PersonPickerSheet
			title={`Which friend is ${guest.name}?`}
			searchLabel="Search friends"
			people={friends}
			emptyMessage="Add them on the Friends tab first. Then you can offer them these plays."
			onPick={setFriend}
			onClose={onClose}
		/>
	);
}
