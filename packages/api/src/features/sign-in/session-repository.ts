import type { Database } from "@lidlift/db/database";
import type { ProfileRow } from "@lidlift/db/models/account-models";
import { toProfile } from "../profile/lock-profile";
import type { Session } from "./session";

/** Every request runs this, so it is a prepared statement, which a model query cannot be. */
export async function findSessionWithProfile(
	db: Database,
	sessionId: string,
	minExpiresAt: Date,
): Promise<Session | undefined> {
	const [row] = await db.prepared.query<ProfileRow & { email: string }>(
		`SELECT account.email, profile.id, profile.handle, profile.display_name AS "displayName",
			profile.household_id AS "householdId", profile.created_at AS "createdAt"
		FROM auth_sessions session
		JOIN auth_users account ON account.id = session."userId"
		JOIN profiles profile ON profile.id = session."userId"
		WHERE session.id = $sessionId AND session."expiresAt" > $minExpiresAt`,
		{ sessionId, minExpiresAt },
	);
	return row && { userId: row.id, email: row.email, profile: toProfile(row) };
}
