import type { tiers } from "@lidlift/core/limits";
import type { Profile } from "@lidlift/core/profile/schemas";
import type { Database } from "@lidlift/db/database";
import { isMember } from "./is-member";

export async function getTier(
	db: Database,
	profile: Profile,
): Promise<keyof typeof tiers> {
	return (await isMember(db, profile)) ? "member" : "free";
}
