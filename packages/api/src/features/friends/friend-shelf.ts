import { notFriends } from "@lidlift/core/friends/friendships";
import type { Profile } from "@lidlift/core/profile/schemas";
import { getShelfId } from "@lidlift/core/profile/shelf-id";
import type { Database } from "@lidlift/db/database";
import { jsonRows, selectJson } from "../../sql/json";
import { GAME_COLUMNS } from "../games/repository";
import { FRIEND_IDS } from "../visibility/repository";
import { IS_COMMON, ownedGames, WITH_MY_GAMES } from "./overlap-query";

export async function readFriendShelfJson(
	db: Database,
	viewer: Profile,
	friendId: string,
	onlyCommon = false,
): Promise<string> {
	const [friend] = await db.prepared.query<{ shelfId: string }>(
		`SELECT coalesce(household_id, id) AS "shelfId" FROM profiles WHERE id = $friendId AND id IN (${FRIEND_IDS})`,
		{ viewerId: viewer.id, friendId },
	);
	if (!friend) throw notFriends();
	const items = `
		SELECT (SELECT to_json(game) FROM (SELECT ${GAME_COLUMNS}) game) AS game, item.tags
		${ownedGames("$theirShelfId")} ${onlyCommon ? `AND ${IS_COMMON}` : ""}
		ORDER BY g.name_key COLLATE "C", g.id`;
	return selectJson(
		db.prepared,
		`${WITH_MY_GAMES} SELECT json_build_object('items', ${jsonRows(items)})`,
		{
			viewerId: viewer.id,
			shelfId: getShelfId(viewer),
			theirShelfId: friend.shelfId,
		},
	);
}
