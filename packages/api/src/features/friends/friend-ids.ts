import type { Database } from "@lidlift/db/database";

/** Selects the `id` of each accepted friend. The query binds `$viewerId`. */
export const FRIEND_IDS = `
	SELECT CASE WHEN requester_id = $viewerId THEN addressee_id ELSE requester_id END AS id
	FROM friendships WHERE state = 'accepted' AND $viewerId IN (requester_id, addressee_id)`;

export async function areAllFriends(
	db: Database,
	viewerId: string,
	profileIds: readonly string[],
): Promise<boolean> {
	const strangers = await db.query(
		`SELECT unnest($profileIds::uuid[]) EXCEPT ${FRIEND_IDS}`,
		{ viewerId, profileIds },
	);
	return strangers.length === 0;
}
