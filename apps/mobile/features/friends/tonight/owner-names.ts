import type { PublicProfile } from "@lidlift/core/profile/schemas";
import { getFirstName } from "@/features/people/first-name";

/** Uses the handle where two of `friends` share a first name. An id that is not in `friends` is the viewer's. */
export function getOwnerName(
	ownerId: string,
	friends: readonly PublicProfile[],
): string {
	const owner = friends.find(({ id }) => id === ownerId);
	if (!owner) return "You";
	const name = getFirstName(owner);
	const isAmbiguous = friends.some(
		(friend) => friend !== owner && getFirstName(friend) === name,
	);
	return isAmbiguous ? `@${owner.handle}` : name;
}

/** "You", "You or Maya", "You, Maya or Leo". */
export function formatOwners(
	ownerIds: readonly string[],
	friends: readonly PublicProfile[],
): string {
	const names = ownerIds.map((id) => getOwnerName(id, friends));
	return [names.slice(0, -1).join(", "), names.at(-1)]
		.filter(Boolean)
		.join(" or ");
}
