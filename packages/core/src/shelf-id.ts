import type { Profile } from "./shapes/profile";

/** The shelf that a person uses now: their household's, or else their own. */
export function shelfIdOf(
	profile: Pick<Profile, "id" | "householdId">,
): string {
	return profile.householdId ?? profile.id;
}
