import { INDEPENDENT_FIELDS } from "@lidlift/core/games/apply-shelf-details";
import { COVER_PHOTO_PATH } from "@lidlift/core/games/covers";
import type { Game } from "@lidlift/core/games/schemas";
import { PLAYER_RANGE_FIELDS } from "@lidlift/core/games/shelf-details";
import { notFound } from "@lidlift/core/http/api-error";
import { byId } from "@lidlift/core/index-rows";
import { nameKey } from "@lidlift/core/names";
import type { Profile } from "@lidlift/core/profile/schemas";
import { getShelfId } from "@lidlift/core/profile/shelf-id";
import type { Database } from "@lidlift/db/database";
import type { GameRow } from "@lidlift/db/models/game";
import { selectFields, toColumnName } from "../../sql/bulk-repository";
import { RECORD_OWNER_IDS } from "../collections/repository";
import { FRIEND_IDS, visiblePlays } from "../visibility/repository";
import { resolveGameIds } from "./redirect-repository";

const BASE_GAMES =
	"SELECT base_id FROM game_expansions WHERE expansion_id = g.id ORDER BY position";

const IDENTITY_COLUMNS = `
	g.id, g.external_id AS "externalId", g.alternate_name_words AS "alternateNameWords", g.barcodes,
	g.is_manual AS "isManual", coalesce(g.created_by = $viewerId, false) AS "isMine"`;

const DETAIL_FIELDS = ["name", ...INDEPENDENT_FIELDS];

/** Selects a Game from `games g`. The query binds `$viewerId`. */
export const GAME_COLUMNS = `
	${IDENTITY_COLUMNS}, ${selectFields("g", [...DETAIL_FIELDS, ...PLAYER_RANGE_FIELDS, "isExpansion"])},
	CASE WHEN g.is_expansion THEN (${BASE_GAMES} LIMIT 1) END AS "expansionOfId",
	CASE WHEN g.is_expansion THEN ARRAY(${BASE_GAMES}) ELSE '{}' END AS "baseGameIds"`;

/** Joins `games g`, `shelf_details details` and `covers cover` to `shelf_items item`. */
export const SHELF_GAME_JOINS = `
	JOIN games g ON g.id = item.game_id
	LEFT JOIN shelf_details details ON details.shelf_id = item.shelf_id AND details.game_id = item.game_id
	LEFT JOIN covers cover ON cover.shelf_id = item.shelf_id AND cover.game_id = item.game_id`;

const OWN_BASE_ID = "nullif(details.base_game_id, g.id)";

/** Needs `SHELF_GAME_JOINS`. */
export const IS_SHELF_EXPANSION = `coalesce(details.is_expansion, ${OWN_BASE_ID} IS NOT NULL OR g.is_expansion)`;

/**
 * Core's `applyShelfDetails` as a select list over `SHELF_GAME_JOINS`. The query binds `$viewerId`.
 * The shelf's own base game is given only where the SQL condition `isBaseVisible` holds.
 * `photoPath` is an SQL expression for the URL prefix of a cover photo.
 */
export function selectShelfGame(
	isBaseVisible = "true",
	photoPath = `'${COVER_PHOTO_PATH}'`,
): string {
	const selectOwnValue = (field: string, condition?: string): string => {
		const column = toColumnName(field);
		return `CASE WHEN ${condition ?? `details.${column} IS NOT NULL`} THEN details.${column} ELSE g.${column} END AS "${field}"`;
	};
	const hasOwnRange =
		"coalesce(details.min_players, details.max_players) IS NOT NULL";
	const baseIds = `CASE WHEN NOT ${IS_SHELF_EXPANSION} THEN '{}'
		WHEN ${OWN_BASE_ID} IS NOT NULL AND ${isBaseVisible} THEN ARRAY[details.base_game_id] ELSE ARRAY(${BASE_GAMES}) END`;
	return `${IDENTITY_COLUMNS},
		${DETAIL_FIELDS.filter((field) => field !== "coverUrl")
			.map((field) => selectOwnValue(field))
			.join()},
		coalesce(${photoPath} || cover.photo_id, details.cover_url, g.cover_url) AS "coverUrl",
		${PLAYER_RANGE_FIELDS.map((field) => selectOwnValue(field, hasOwnRange)).join()},
		CASE WHEN details.name IS NOT NULL THEN g.name END AS "originalName",
		${IS_SHELF_EXPANSION} AS "isExpansion", ${baseIds} AS "baseGameIds", (${baseIds})[1] AS "expansionOfId"`;
}

// Someone else's manual game shows only through a shelf or play that the viewer may see, or their own notes.
const IS_VISIBLE = `
	NOT g.is_manual OR g.created_by = $viewerId
	OR EXISTS (SELECT FROM shelf_items WHERE game_id = g.id AND shelf_id IN ($viewerId, $shelfId))
	OR EXISTS (SELECT FROM (${RECORD_OWNER_IDS}) owner WHERE owner.id IN ($viewerId, $shelfId))
	OR EXISTS (SELECT FROM game_redirects WHERE to_id = g.id AND profile_id = $viewerId)
	OR EXISTS (
		SELECT FROM profiles friend
		JOIN shelf_items item ON item.shelf_id = coalesce(friend.household_id, friend.id)
		WHERE friend.id IN (${FRIEND_IDS}) AND item.game_id = g.id AND item.status = 'owned' AND NOT item.removed
	)
	OR EXISTS (${visiblePlays("AND (p.game_id = g.id OR g.id = ANY (p.expansion_ids))")})`;

/** For ids that came from rows the viewer may see. It checks nothing. */
export function readGames(
	db: Database,
	viewerId: string,
	ids: readonly string[],
): Promise<Game[]> {
	return db.query<Game>(
		`SELECT ${GAME_COLUMNS} FROM games g WHERE g.id = ANY ($ids::uuid[])`,
		{ viewerId, ids },
	);
}

/** Maps each id to its game, or to that game's replacement. Throws 404 unless the viewer may see them all. */
export async function resolveVisibleGames(
	db: Database,
	viewer: Profile,
	requestedIds: readonly string[],
): Promise<Map<string, Game>> {
	const resolvedIds = await resolveGameIds(db, viewer.id, requestedIds);
	const games = byId(
		await db.prepared.query<Game>(
			`SELECT ${GAME_COLUMNS} FROM games g WHERE g.id = ANY ($ids::uuid[]) AND (${IS_VISIBLE})`,
			{
				viewerId: viewer.id,
				shelfId: getShelfId(viewer),
				ids: [...resolvedIds.values()],
			},
		),
	);
	return new Map(
		[...resolvedIds].map(([requestedId, id]) => {
			const game = games.get(id);
			if (!game) throw notFound("Game");
			return [requestedId, game];
		}),
	);
}

/** Use the returned game's id: a replaced manual game resolves to its replacement. */
export async function requireVisibleGame(
	db: Database,
	viewer: Profile,
	id: string,
): Promise<Game> {
	return (await resolveVisibleGames(db, viewer, [id])).get(id) as Game;
}

export function findGame(db: Database, id: string): Promise<GameRow | null> {
	return db.models.Game.findByPk(id, {
		transaction: db.transaction,
		raw: true,
	});
}

/** Waits for the writes that resolved one of these ids, so that later statements see their rows. */
export function lockManualGames(
	db: Database,
	ids: string[],
): Promise<GameRow[]> {
	return db.models.Game.findAll({
		where: { id: ids, isManual: true },
		order: ["id"],
		transaction: db.transaction,
		lock: true,
		raw: true,
	});
}

export async function saveGame(
	db: Database,
	game: Partial<GameRow> & Pick<GameRow, "id" | "name">,
): Promise<void> {
	await db.models.Game.upsert(
		{ ...game, nameKey: nameKey(game.name) },
		{ transaction: db.transaction, returning: false },
	);
}

/** The manual games on a shelf. With `addedByOthers`, only those that the viewer did not bring or add. */
export function listManualGames(
	db: Database,
	bind: { viewerId: string; shelfId: string; addedByOthers: boolean },
): Promise<Game[]> {
	return db.query<Game>(
		`SELECT ${GAME_COLUMNS} FROM shelf_items item JOIN games g ON g.id = item.game_id
		WHERE item.shelf_id = $shelfId AND NOT item.removed AND g.is_manual
			AND (NOT $addedByOthers OR NOT item.contributions ? $viewerId::uuid::text)
		ORDER BY item.added_at, item.id`,
		bind,
	);
}
