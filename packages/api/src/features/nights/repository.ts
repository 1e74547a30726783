import type { OwnedGame } from "@lidlift/core/friends/schemas";
import type { Invitation } from "@lidlift/core/nights/schemas";
import type { Database } from "@lidlift/db/database";
import { selectFields } from "../../sql/bulk-repository";
import { selectShelfGame, SHELF_GAME_JOINS } from "../games/repository";
import { AVAILABILITY_COLUMNS } from "../shelf/copy-repository";
import { BLOCKED_PAIR_IDS } from "../visibility/block-repository";

const MAX_LISTED_INVITATION_COUNT = 200;

export function listInvitations(
	db: Database,
	viewerId: string,
): Promise<Invitation[]> {
	return db.query<Invitation>(
		`SELECT ${selectFields("night", ["id", "title", "startsAt", "timeZone", "durationMin", "place", "isCancelled"])},
			host.display_name AS "hostName", reply.answer
		FROM night_replies reply
		JOIN game_nights night ON night.profile_id = reply.host_id AND night.id = reply.night_id
		JOIN profiles host ON host.id = reply.host_id
		WHERE reply.profile_id = $viewerId AND reply.host_id <> $viewerId AND NOT night.deleted
			AND reply.host_id NOT IN (${BLOCKED_PAIR_IDS})
		ORDER BY night.starts_at DESC LIMIT ${MAX_LISTED_INVITATION_COUNT}`,
		{ viewerId },
	);
}

export async function listBlockedPairIds(
	db: Database,
	viewerId: string,
): Promise<string[]> {
	const rows = await db.query<{ id: string }>(BLOCKED_PAIR_IDS, { viewerId });
	return rows.map(({ id }) => id);
}

/** The owned items on `shelfIds` that may be one of `gameIds` by `isSameGame`, or an expansion of one. */
export function listRelatedShelfItems(
	db: Database,
	bind: { shelfIds: string[]; gameIds: string[] },
): Promise<(OwnedGame & { shelfId: string })[]> {
	return db.query(
		`WITH listed AS MATERIALIZED (SELECT external_id, name_key FROM games WHERE id = ANY ($gameIds::uuid[]))
		SELECT item.shelf_id AS "shelfId", (SELECT to_json(game) FROM (SELECT ${selectShelfGame()}) game) AS game,
			item.tags, ${AVAILABILITY_COLUMNS}
		FROM shelf_items item ${SHELF_GAME_JOINS}
		WHERE item.shelf_id = ANY ($shelfIds::uuid[]) AND item.status = 'owned' AND NOT item.removed AND (
			g.name_key IN (SELECT name_key FROM listed) OR g.external_id IN (SELECT external_id FROM listed)
			OR details.base_game_id = ANY ($gameIds::uuid[])
			OR g.id IN (SELECT expansion_id FROM game_expansions WHERE base_id = ANY ($gameIds::uuid[]))
		)`,
		{ ...bind, viewerId: null },
	);
}
