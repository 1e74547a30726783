import type { PlayChange } from "@lidlift/core/plays/play-records";
import type { Participant } from "@lidlift/core/plays/schemas";
import { pickChangedFields } from "../pick-changed-fields";
import type { EnteredPlay } from "./read-play";

function changedSeats(
	before: Participant[],
	after: Participant[],
): NonNullable<PlayChange["participants"]> {
	return after.flatMap(({ total: _total, ...seat }) => {
		const earlier = before.find(({ id }) => id === seat.id);
		const changed = earlier ? pickChangedFields(earlier, seat) : seat;
		return Object.keys(changed).length > 0 ? { ...changed, id: seat.id } : [];
	});
}

/** Only what the person changed, so that an edit overwrites nothing that another device wrote meanwhile. */
export function changedFields(
	before: EnteredPlay,
	after: EnteredPlay,
): PlayChange {
	const {
		participants: _seats,
		playedOn,
		...fields
	} = pickChangedFields(before, after);
	const participants = changedSeats(before.participants, after.participants);
	const removedParticipantIds = before.participants
		.map((seat) => seat.id)
		.filter((id) => !after.participants.some((seat) => seat.id === id));
	return {
		...fields,
		...(playedOn && { playedOn }),
		...(participants.length > 0 && { participants }),
		...(removedParticipantIds.length > 0 && { removedParticipantIds }),
	};
}
