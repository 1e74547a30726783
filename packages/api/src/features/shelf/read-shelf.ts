import type { Profile } from "@lidlift/core/profile/schemas";
import { getShelfId } from "@lidlift/core/profile/shelf-id";
import type { ShelfItem } from "@lidlift/core/shelf/schemas";
import type { Database } from "@lidlift/db/database";
import { jsonRows, selectJson } from "../../sql/json";
import { GAME_COLUMNS } from "../games/game-columns";
import { ENTRY_COLUMNS } from "./stored-items";

const ITEMS = `
	SELECT item.id, ${ENTRY_COLUMNS}, to_json(game) AS game, mine.rating,
		coalesce(mine.favorite, false) AS favorite, coalesce(mine.private_note, '') AS "privateNote"
	FROM shelf_items item
	JOIN (SELECT ${GAME_COLUMNS} FROM games g) game ON game.id = item.game_id
	LEFT JOIN personal_game_data mine ON mine.game_id = item.game_id AND mine.profile_id = $viewerId
	WHERE item.shelf_id = $shelfId`;

export function readShelfJson(db: Database, viewer: Profile): Promise<string> {
	return selectJson(
		db.prepared,
		`json_build_object('items', ${jsonRows(`${ITEMS} AND NOT item.removed ORDER BY item.added_at, item.id`)})`,
		{ viewerId: viewer.id, shelfId: getShelfId(viewer) },
	);
}

export async function readShelfItem(
	db: Database,
	viewer: Profile,
	gameId: string,
): Promise<ShelfItem> {
	const [item] = await db.query<ShelfItem>(
		`${ITEMS} AND item.game_id = $gameId`,
		{
			viewerId: viewer.id,
			shelfId: getShelfId(viewer),
			gameId,
		},
	);
	return item as ShelfItem;
}
