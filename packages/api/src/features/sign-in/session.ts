import type { Profile } from "@lidlift/core/profile/schemas";

export interface Session {
	/** Equals `profile.id` once the profile exists. */
	userId: string;
	email: string;
	profile: Profile | null;
}
