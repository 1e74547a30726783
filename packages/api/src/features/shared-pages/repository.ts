import { toPublicProfile } from "@lidlift/core/profile/schemas";
import { getShelfId } from "@lidlift/core/profile/shelf-id";
import type { Database } from "@lidlift/db/database";
import { readPageJson } from "../../sql/page-repository";
import { IS_BASE_VISIBLE } from "../friends/overlap-repository";
import { IS_PHOTO_OF_COVER } from "../games/cover-repository";
import {
	IS_SHELF_EXPANSION,
	selectShelfGame,
	SHELF_GAME_JOINS,
} from "../games/repository";
import type { ActiveLink } from "../links/service";
import { AVAILABILITY_COLUMNS } from "../shelf/copy-repository";

const IS_SHARED_ITEM =
	"item.shelf_id = $shelfId AND item.status = $status AND NOT item.removed";

function selectGameJson(isBaseVisible: string): string {
	return `(SELECT to_json(game) FROM (SELECT ${selectShelfGame(isBaseVisible, "$photoPath::text")}) game) AS game`;
}

const SHELF_COLUMNS = `${selectGameJson(IS_BASE_VISIBLE)}, item.tags, ${AVAILABILITY_COLUMNS}`;

// Friends see no wishlist tags, and a shelf's own base game would disclose an owned game.
const WISHLIST_COLUMNS = `${selectGameJson("false")}, '{}'::text[] AS tags,
	(SELECT priority FROM wishes WHERE shelf_id = item.shelf_id AND game_id = item.game_id) AS priority`;

function getItemParameters({ kind, owner }: ActiveLink) {
	return {
		shelfId: getShelfId(owner),
		status: kind === "wishlist" ? "wishlist" : "owned",
	};
}

/** One page of a SharedGameList. */
export function readSharedGamesJson(
	db: Database,
	link: ActiveLink,
	cursor?: string,
): Promise<string> {
	return readPageJson(
		db,
		{
			listName: "items",
			otherFields: { kind: link.kind, owner: toPublicProfile(link.owner) },
			columns: link.kind === "wishlist" ? WISHLIST_COLUMNS : SHELF_COLUMNS,
			source: `FROM shelf_items item ${SHELF_GAME_JOINS} WHERE ${IS_SHARED_ITEM}`,
			sortKey: "left(g.name_key, 100) || ' ' || g.id",
		},
		{
			...getItemParameters(link),
			viewerId: null,
			photoPath: `/api/shared/${link.token}/cover-photos/`,
			cursor,
		},
	);
}

export async function countSharedGames(
	db: Database,
	link: ActiveLink,
): Promise<{ gameCount: number; expansionCount: number }> {
	const [counts] = await db.query<{
		gameCount: number;
		expansionCount: number;
	}>(
		`SELECT count(*) FILTER (WHERE NOT ${IS_SHELF_EXPANSION})::int AS "gameCount",
			count(*) FILTER (WHERE ${IS_SHELF_EXPANSION})::int AS "expansionCount"
		FROM shelf_items item ${SHELF_GAME_JOINS} WHERE ${IS_SHARED_ITEM}`,
		getItemParameters(link),
	);
	return counts ?? { gameCount: 0, expansionCount: 0 };
}

export async function readSharedCoverPhoto(
	db: Database,
	link: ActiveLink,
	photoId: string,
): Promise<Buffer | null> {
	const [photo] = await db.query<{ jpeg: Buffer }>(
		`SELECT photo.jpeg FROM cover_photos photo JOIN covers cover ON ${IS_PHOTO_OF_COVER}
		JOIN shelf_items item ON item.shelf_id = cover.shelf_id AND item.game_id = cover.game_id
		WHERE photo.id = $photoId AND ${IS_SHARED_ITEM} LIMIT 1`,
		{ ...getItemParameters(link), photoId },
	);
	return photo?.jpeg ?? null;
}
