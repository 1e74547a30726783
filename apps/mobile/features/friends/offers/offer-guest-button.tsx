import { useState, type ReactNode } from "react";
import { compareText, foldName } from "@lidlift/core/names";
import type { Guest } from "@lidlift/core/plays/guests";
import type { PublicProfile } from "@lidlift/core/profile/schemas";
import { IconButton } from "@lidlift/ui/icon-button";
import { PersonPickerSheet } from "@/features/people/person-picker-sheet";
import { useLibrary } from "@/lib/library/use-library";
import { OfferDialog } from "./offer-dialog";

function compareDisplayNames(a: PublicProfile, b: PublicProfile): number {
	return compareText(foldName(a.displayName), foldName(b.displayName));
}

/** Asks which friend `guest` has become, then confirms the offer. Renders nothing without friends. */
export function OfferGuestButton({ guest }: { guest: Guest }): ReactNode {
	const people = useLibrary((library) => library.people);
	const [isPickerOpen, setPickerOpen] = useState(false);
	const [friend, setFriend] = useState<PublicProfile>();
	const closeDialog = () => setFriend(undefined);
	const friends = [...people.values()].filter((person) => person.isFriend);
	if (friends.length === 0) return null;

	return (
		<>
			<IconButton
				icon="account-convert-outline"
				tone="muted"
				label={`Offer ${guest.name}'s plays to a friend`}
				onPress={() => setPickerOpen(true)}
			/>
			{isPickerOpen && (
				<PersonPickerSheet
					title={`Which friend is ${guest.name}?`}
					searchLabel="Search friends"
					people={friends.sort(compareDisplayNames)}
					onPick={setFriend}
					onClose={() => setPickerOpen(false)}
				/>
			)}
			{friend && (
				<OfferDialog
					guest={guest}
					friend={friend}
					onOffered={() => {
						closeDialog();
						setPickerOpen(false);
					}}
					onClose={closeDialog}
				/>
			)}
		</>
	);
}
