/** FROM and WHERE clauses for the games on a shelf, as `item` and `g`. */
export function ownedGames(shelfId: string): string {
	return `FROM shelf_items item JOIN games g ON g.id = item.game_id
		WHERE item.shelf_id = ${shelfId} AND item.status = 'owned' AND NOT item.removed`;
}

/** Begins a query that uses `IS_COMMON`, and binds the viewer's `$shelfId`. */
export const WITH_MY_GAMES = `
	WITH mine AS MATERIALIZED (SELECT g.id, g.external_id, g.name_key, g.is_manual ${ownedGames("$shelfId")})`;

/**
 * Core's `isSameGame` between `g` and any game of mine. A name counts when either game is manual
 * and either lacks a BoardGameGeek id; the four cases are spelled out so that each is one hash look-up.
 */
export const IS_COMMON = `(
	g.id IN (SELECT id FROM mine) OR g.external_id IN (SELECT external_id FROM mine)
	OR g.name_key IN (SELECT name_key FROM mine WHERE is_manual AND external_id IS NULL)
	OR g.is_manual AND g.name_key IN (SELECT name_key FROM mine WHERE external_id IS NULL)
	OR g.external_id IS NULL AND g.name_key IN (SELECT name_key FROM mine WHERE is_manual)
	OR g.is_manual AND g.external_id IS NULL AND g.name_key IN (SELECT name_key FROM mine)
)`;
