import { notFriends } from "@lidlift/core/friends/friendships";
import type { Friend } from "@lidlift/core/friends/schemas";
import type { Profile } from "@lidlift/core/profile/schemas";
import { getShelfId } from "@lidlift/core/profile/shelf-id";
import type { Database } from "@lidlift/db/database";
import { readPageJson } from "../../sql/page-repository";
import {
	IS_SHELF_EXPANSION,
	selectShelfGame,
	SHELF_GAME_JOINS,
} from "../games/repository";
import { AVAILABILITY_COLUMNS } from "../shelf/copy-repository";
import { FRIEND_IDS, PUBLIC_COLUMNS } from "../visibility/repository";

/** FROM and WHERE clauses for the games on a shelf, as `item`, `g` and `details`. */
function ownedGames(shelfId: string): string {
	return `FROM shelf_items item ${SHELF_GAME_JOINS}
		WHERE item.shelf_id = ${shelfId} AND item.status = 'owned' AND NOT item.removed`;
}

/** Begins a query that uses `IS_COMMON`, and binds the viewer's `$shelfId`. */
const WITH_MY_GAMES = `
	WITH mine AS MATERIALIZED (SELECT g.id, g.external_id, g.name_key, g.is_manual ${ownedGames("$shelfId")})`;

/**
 * Core's `isSameGame` between `g` and any game of mine. A name counts when either game is manual
 * and either lacks a BoardGameGeek id; the four cases are spelled out so that each is one hash look-up.
 */
const IS_COMMON = `(
	g.id IN (SELECT id FROM mine) OR g.external_id IN (SELECT external_id FROM mine)
	OR g.name_key IN (SELECT name_key FROM mine WHERE is_manual AND external_id IS NULL)
	OR g.is_manual AND g.name_key IN (SELECT name_key FROM mine WHERE external_id IS NULL)
	OR g.external_id IS NULL AND g.name_key IN (SELECT name_key FROM mine WHERE is_manual)
	OR g.is_manual AND g.external_id IS NULL AND g.name_key IN (SELECT name_key FROM mine)
)`;

/** A friend can't open a manual base game that the shelf does not own. */
export const IS_BASE_VISIBLE = `(
	SELECT NOT base.is_manual OR coalesce(owned.status = 'owned' AND NOT owned.removed, false)
	FROM games base LEFT JOIN shelf_items owned ON owned.shelf_id = item.shelf_id AND owned.game_id = base.id
	WHERE base.id = details.base_game_id
)`;

export async function readFriendShelfJson(
	db: Database,
	viewer: Profile,
	friendId: string,
	{ overlap, cursor }: { overlap?: boolean; cursor?: string },
): Promise<string> {
	const [friend] = await db.prepared.query<{ shelfId: string }>(
		`SELECT coalesce(household_id, id) AS "shelfId" FROM profiles WHERE id = $friendId AND id IN (${FRIEND_IDS})`,
		{ viewerId: viewer.id, friendId },
	);
	if (!friend) throw notFriends();
	return readPageJson(
		db,
		{
			listName: "items",
			withClause: WITH_MY_GAMES,
			columns: `(SELECT to_json(game) FROM (SELECT ${selectShelfGame(IS_BASE_VISIBLE)}) game) AS game, item.tags, ${AVAILABILITY_COLUMNS}`,
			source: `${ownedGames("$theirShelfId")} ${overlap ? `AND ${IS_COMMON}` : ""}`,
			sortKey: "left(g.name_key, 100) || ' ' || g.id",
		},
		{
			viewerId: viewer.id,
			shelfId: getShelfId(viewer),
			theirShelfId: friend.shelfId,
			cursor,
		},
	);
}

/** The counts leave out expansions. */
export function listFriends(db: Database, viewer: Profile): Promise<Friend[]> {
	return db.query<Friend>(
		`${WITH_MY_GAMES}
		SELECT ${PUBLIC_COLUMNS}, counts.* FROM profiles friend, LATERAL (
			SELECT count(*)::int AS "gameCount", count(*) FILTER (WHERE ${IS_COMMON})::int AS "gamesInCommon"
			${ownedGames("coalesce(friend.household_id, friend.id)")} AND NOT ${IS_SHELF_EXPANSION}
		) counts
		WHERE id IN (${FRIEND_IDS}) ORDER BY lower(display_name), handle`,
		{ viewerId: viewer.id, shelfId: getShelfId(viewer) },
	);
}
