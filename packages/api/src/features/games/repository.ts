import type { Game } from "@lidlift/core/games/schemas";
import { notFound } from "@lidlift/core/http/api-error";
import type { Profile } from "@lidlift/core/profile/schemas";
import { getShelfId } from "@lidlift/core/profile/shelf-id";
import type { Database } from "@lidlift/db/database";
import { FRIEND_IDS, visiblePlays } from "../visibility/repository";
import { resolveGameIds } from "./redirect-repository";

const BASE_GAMES =
	"SELECT base_id FROM game_expansions WHERE expansion_id = g.id ORDER BY position";

/** Selects a Game from `games g`. The query binds `$viewerId`. */
export const GAME_COLUMNS = `
	g.id, g.external_id AS "externalId", g.name, g.alternate_name_words AS "alternateNameWords", g.year,
	g.min_players AS "minPlayers", g.max_players AS "maxPlayers", g.play_minutes AS "playMinutes",
	g.difficulty, g.barcodes, g.cover_url AS "coverUrl", g.is_expansion AS "isExpansion",
	CASE WHEN g.is_expansion THEN (${BASE_GAMES} LIMIT 1) END AS "expansionOfId",
	CASE WHEN g.is_expansion THEN ARRAY(${BASE_GAMES}) ELSE '{}' END AS "baseGameIds",
	g.is_manual AS "isManual", coalesce(g.created_by = $viewerId, false) AS "isMine"`;

// Someone else's manual game shows only through a shelf or play that the viewer may see, or their own notes.
const IS_VISIBLE = `
	NOT g.is_manual OR g.created_by = $viewerId
	OR EXISTS (SELECT FROM shelf_items WHERE game_id = g.id AND shelf_id IN ($viewerId, $shelfId))
	OR EXISTS (SELECT FROM personal_game_data WHERE game_id = g.id AND profile_id = $viewerId)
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

/** The games that ids from a request stand for, in their order. Refuses unless the viewer may see them all. */
export async function requireVisibleGames(
	db: Database,
	viewer: Profile,
	givenIds: readonly string[],
): Promise<Game[]> {
	if (givenIds.length === 0) return [];
	const resolvedIds = await resolveGameIds(db, viewer.id, givenIds);
	const ids = [...new Set(resolvedIds.values())];
	const games = await db.query<Game>(
		`SELECT ${GAME_COLUMNS} FROM games g WHERE g.id = ANY ($ids::uuid[]) AND (${IS_VISIBLE})
		ORDER BY array_position($ids::uuid[], g.id)`,
		{ viewerId: viewer.id, shelfId: getShelfId(viewer), ids },
	);
	if (games.length < ids.length) throw notFound("Game");
	return games;
}

/** Go on with the id of the game that comes back: a replaced manual game gives its replacement. */
export async function requireVisibleGame(
	db: Database,
	viewer: Profile,
	id: string,
): Promise<Game> {
	const [game] = await requireVisibleGames(db, viewer, [id]);
	return game as Game;
}
