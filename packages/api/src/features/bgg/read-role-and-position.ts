import type { ParticipantDetails } from "@lidlift/core/plays/fields";

export const ROLE_SEPARATOR = " / ";

/** BoardGameGeek's `startPosition`, which BG Stats copies, is free text: a turn order, a start player mark or a faction. */
export function readRoleAndPosition(
	roles: string[],
	startPosition: string,
): Pick<ParticipantDetails, "role" | "turnOrder" | "isStartPlayer"> {
	const digits = /^(\d{1,2})(?:\.|st|nd|rd|th)?$/i.exec(startPosition)?.[1];
	const isStartMark = /^(start(ing)?|first)( ?player)?$/i.test(startPosition);
	const turnOrder = Number(digits) || null;
	const allRoles = digits || isStartMark ? roles : [...roles, startPosition];
	return {
		role: [...new Set(allRoles)].filter(Boolean).join(ROLE_SEPARATOR) || null,
		turnOrder,
		isStartPlayer: isStartMark || turnOrder === 1,
	};
}
