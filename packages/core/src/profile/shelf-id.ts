import type { Profile } from "./schemas";

/** The shelf that a person uses now: their household's, or else their own. */
export function getShelfId(
	profile: Pick<Profile, "id" | "householdId">,
): string {
	return profile.householdId ?? profile.id;
}
