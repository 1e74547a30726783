import type { ReactNode } from "react";
import type { Guest } from "@lidlift/core/plays/guests";
import { guestKey } from "@lidlift/core/plays/seats";
import type { PublicProfile } from "@lidlift/core/profile/schemas";
import { ListRow } from "@lidlift/ui/list-row";
import { PersonPickerSheet } from "@/features/people/person-picker-sheet";
import type { TonightPlan } from "./use-tonight-plan";

interface AttendeePickerSheetProps {
	allFriends: readonly PublicProfile[];
	allGuests: readonly Guest[];
	plan: TonightPlan;
	onClose: () => void;
}

export function AttendeePickerSheet({
	allFriends,
	allGuests,
	plan,
	onClose,
}: AttendeePickerSheetProps): ReactNode {
	function addAttendee(person: PublicProfile | Pick<Guest, "name">) {
		if ("handle" in person) plan.toggleFriend(person.id);
		else plan.toggleGuest(person.name);
		onClose();
	}

	function renderNewGuestRow(name: string) {
		if (name === "") return null;
		if (plan.hasGuest(name))
			return <ListRow icon="check" title={`${name} is already coming`} />;
		if (allGuests.some((guest) => guestKey(guest.name) === guestKey(name)))
			return null;
		return (
			<ListRow
				icon="plus"
				tone="accent"
				title={`Add “${name}” as a guest`}
				onPress={() => addAttendee({ name })}
			/>
		);
	}

	return (
		<PersonPickerSheet
			title="Who else is coming?"
			searchLabel="Name"
			people={[
				...allFriends.filter((friend) => !plan.friends.includes(friend)),
				...allGuests.filter((guest) => !plan.hasGuest(guest.name)),
			]}
			emptyMessage="Type a name to add a guest. They need no account."
			renderFooter={renderNewGuestRow}
			onPick={addAttendee}
			onClose={onClose}
		/>
	);
}
