import type { Profile } from "@lidlift/core/profile/schemas";
import { getShelfId } from "@lidlift/core/profile/shelf-id";
import type { ShelfItem } from "@lidlift/core/shelf/schemas";
import type { ShelfRecord } from "@lidlift/core/shelf/shelf-records";
import type { Database } from "@lidlift/db/database";
import type { ShelfItemRow } from "@lidlift/db/models/shelf-item";
import { insertRows } from "../../sql/bulk-repository";
import { isoTime } from "../../sql/json";
import { readPageJson } from "../../sql/page-repository";
import { selectShelfGame, SHELF_GAME_JOINS } from "../games/repository";

export type StoredItem = ShelfRecord & Omit<ShelfItemRow, "addedAt">;

/** Selects a ShelfEntry from `shelf_items item`. */
export const ENTRY_COLUMNS = `
	item.game_id AS "gameId", item.status, item.tags,
	${isoTime("item.added_at")} AS "addedAt", item.added_by AS "addedBy"`;

/** Includes removed items. Without `gameIds`, it locks whole shelves. */
export async function lockShelfItems(
	db: Database,
	{ shelfIds, gameIds }: { shelfIds: string[]; gameIds?: string[] },
): Promise<StoredItem[]> {
	const rows = await db.models.ShelfItem.findAll({
		where: { shelfId: shelfIds, ...(gameIds && { gameId: gameIds }) },
		order: ["id"],
		transaction: db.transaction,
		lock: true,
		raw: true,
	});
	return rows.map((row: ShelfItemRow) => ({
		...row,
		addedAt: row.addedAt.toISOString(),
	}));
}

/** Inserts or updates by shelf and game. An existing item keeps its id. */
export function saveItems(
	db: Database,
	items: readonly StoredItem[],
): Promise<void> {
	// `shelf_id` is a generated column.
	const rows = items.map(({ shelfId, ...row }) => row);
	return insertRows(db, db.models.ShelfItem, rows, {
		keyFields: ["shelfId", "gameId"],
		overrides: { id: "existing.id" },
	});
}

export async function deleteItems(
	db: Database,
	shelfId: string,
	gameIds: string[],
): Promise<void> {
	await db.models.ShelfItem.destroy({
		where: { shelfId, gameId: gameIds },
		transaction: db.transaction,
	});
}

const ITEM_COLUMNS = `
	item.id, ${ENTRY_COLUMNS}, to_json(game) AS game, mine.rating, mine.exact_rating AS "exactRating",
		coalesce(mine.favorite, false) AS favorite, coalesce(mine.private_note, '') AS "privateNote"`;

const ITEM_SOURCE = `
	FROM shelf_items item
	${SHELF_GAME_JOINS}
	CROSS JOIN LATERAL (SELECT ${selectShelfGame()}) game
	LEFT JOIN personal_game_data mine ON mine.game_id = item.game_id AND mine.profile_id = $viewerId
	WHERE item.shelf_id = $shelfId`;

export function readShelfJson(
	db: Database,
	viewer: Profile,
	cursor?: string,
): Promise<string> {
	return readPageJson(
		db,
		{
			listName: "items",
			columns: ITEM_COLUMNS,
			source: `${ITEM_SOURCE} AND NOT item.removed`,
			sortKey: `${isoTime("item.added_at")} || item.id`,
		},
		{ viewerId: viewer.id, shelfId: getShelfId(viewer), cursor },
	);
}

export async function readShelfItem(
	db: Database,
	viewer: Profile,
	gameId: string,
): Promise<ShelfItem> {
	const [item] = await db.query<ShelfItem>(
		`SELECT ${ITEM_COLUMNS} ${ITEM_SOURCE} AND item.game_id = $gameId`,
		{
			viewerId: viewer.id,
			shelfId: getShelfId(viewer),
			gameId,
		},
	);
	return item as ShelfItem;
}
