import type { Profile } from "@lidlift/core/profile/schemas";
import { getShelfId } from "@lidlift/core/profile/shelf-id";
import type { ShelfItem } from "@lidlift/core/shelf/schemas";
import type { ShelfRecord } from "@lidlift/core/shelf/shelf-records";
import type { Database } from "@lidlift/db/database";
import type { ShelfItemRow } from "@lidlift/db/models/shelf-item";
import { isoTime, jsonRows, selectJson } from "../../sql/json";
import { GAME_COLUMNS } from "../games/repository";

export type StoredItem = ShelfRecord & Omit<ShelfItemRow, "addedAt">;

/** Selects a ShelfEntry from `shelf_items item`. */
export const ENTRY_COLUMNS = `
	item.game_id AS "gameId", item.status, item.tags,
	${isoTime("item.added_at")} AS "addedAt", item.added_by AS "addedBy"`;

/** The items that meet a condition, removed ones too, held until the transaction ends. */
export function lockItems(
	db: Database,
	condition: string,
	bind: Record<string, unknown>,
): Promise<StoredItem[]> {
	return db.query<StoredItem>(
		`SELECT id, ${ENTRY_COLUMNS}, removed, stamps, contributions,
			shelf_id AS "shelfId", owner_profile_id AS "ownerProfileId", household_id AS "householdId"
		FROM shelf_items item WHERE ${condition} ORDER BY id FOR UPDATE`,
		bind,
	);
}

/** Writes any number of new or changed items in one statement. */
export async function saveItems(
	db: Database,
	items: readonly StoredItem[],
): Promise<void> {
	await db.query(
		`INSERT INTO shelf_items
			(id, owner_profile_id, household_id, game_id, status, tags, added_at, added_by, contributions, removed, stamps)
		SELECT * FROM jsonb_to_recordset($items) AS given (
			id uuid, "ownerProfileId" uuid, "householdId" uuid, "gameId" uuid, status text, tags text[],
			"addedAt" timestamptz, "addedBy" uuid, contributions jsonb, removed boolean, stamps jsonb
		)
		ON CONFLICT (shelf_id, game_id) DO UPDATE SET
			status = excluded.status, tags = excluded.tags, added_at = excluded.added_at, added_by = excluded.added_by,
			contributions = excluded.contributions, removed = excluded.removed, stamps = excluded.stamps`,
		{ items: JSON.stringify(items) },
	);
}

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
