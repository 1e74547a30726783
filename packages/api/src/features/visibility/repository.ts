import type { Database } from "@lidlift/db/database";

/** Selects the `id` of each accepted friend. The query binds `$viewerId`. */
export const FRIEND_IDS = `
	SELECT CASE WHEN requester_id = $viewerId THEN addressee_id ELSE requester_id END AS id
	FROM friendships WHERE state = 'accepted' AND $viewerId IN (requester_id, addressee_id)`;

export async function listFriendIds(
	db: Database,
	viewerId: string,
): Promise<string[]> {
	const friends = await db.query<{ id: string }>(FRIEND_IDS, { viewerId });
	return friends.map(({ id }) => id);
}

/** Selects a PublicProfile from `profiles`. */
export const PUBLIC_COLUMNS = `id, handle, display_name AS "displayName"`;

/** An SQL expression for the PublicProfile with this id, as JSON. */
export function publicProfileJson(id: string): string {
	return `(SELECT to_json(person) FROM (SELECT ${PUBLIC_COLUMNS} FROM profiles WHERE id = ${id}) person)`;
}

/**
 * The rows of the plays that `$viewerId` logged or is tagged in. Notes and photos are for the logger's current friends.
 * `narrowing` goes on from the WHERE clause of each half, where an index can serve it.
 */
export function visiblePlays(narrowing = ""): string {
	return `
		(SELECT p.*, false AS hides_notes FROM plays p
		WHERE p.created_by = $viewerId AND NOT p.deleted ${narrowing})
		UNION ALL
		(SELECT p.*, tag.hides_notes OR p.created_by NOT IN (${FRIEND_IDS})
		FROM play_participants tag JOIN plays p ON p.id = tag.play_id
		WHERE tag.profile_id = $viewerId AND tag.tagged_by IS NOT NULL AND NOT p.deleted ${narrowing})`;
}
