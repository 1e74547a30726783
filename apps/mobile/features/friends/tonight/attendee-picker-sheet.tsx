import type { ReactNode } from "react";
import { guestKey } from "@lidlift/core/guests/guest-index";
import type { Guest } from "@lidlift/core/plays/guests";
import { guestPlayer, toGuestPlayer } from "@lidlift/core/plays/seats";
import type { PublicProfile } from "@lidlift/core/profile/schemas";
import { ListRow } from "@lidlift/ui/list-row";
import { PersonPickerSheet } from "@/features/people/person-picker-sheet";
import type { TonightPlan } from "./use-tonight-plan";

interface AttendeePickerSheetProps {
	savedGuests: readonly Guest[];
	plan: TonightPlan;
	onClose: () => void;
}

export function AttendeePickerSheet({
	savedGuests,
	plan,
	onClose,
}: AttendeePickerSheetProps): ReactNode {
	const typedGuests = plan.guests.flatMap(
		({ guestId, guestName: name }): Guest[] =>
			name && !guestId
				? [
						{
							id: undefined,
							key: guestKey(name),
							name,
							playCount: 0,
							lastPlayedOn: null,
						},
					]
				: [],
	);
	const guests = [...typedGuests, ...savedGuests];

	function renderNewGuestRow(name: string, clearQuery: () => void) {
		if (
			name === "" ||
			guests.some((guest) => guestKey(guest.name) === guestKey(name))
		)
			return null;
		return (
			<ListRow
				icon="plus"
				tone="accent"
				title={`Add “${name}” as a guest`}
				onPress={() => {
					plan.toggleGuest(guestPlayer(name));
					clearQuery();
				}}
			/>
		);
	}

	return (
		<PersonPickerSheet<PublicProfile | Guest>
			title="Who else is coming?"
			searchLabel="Name"
			people={[...plan.allFriends, ...guests]}
			emptyMessage="Type a name to add a guest. They need no account."
			renderFooter={renderNewGuestRow}
			isSelected={(person) =>
				"handle" in person
					? plan.friends.includes(person)
					: plan.hasGuest(toGuestPlayer(person))
			}
			onPick={(person) =>
				"handle" in person
					? plan.toggleFriend(person.id)
					: plan.toggleGuest(toGuestPlayer(person))
			}
			onClose={onClose}
		/>
	);
}
