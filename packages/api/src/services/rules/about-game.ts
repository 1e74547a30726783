/** Joins the game of a row `r` as `g`. Rulebooks and questions follow a manual game to the catalog game that it is linked to. */
export const JOIN_GAME = `
	JOIN games given ON given.id = r.game_id
	JOIN games g ON g.id = coalesce(given.linked_to_id, given.id)`;

export const ABOUT_GAME = `g.id AS "gameId", json_build_object('name', g.name, 'coverUrl', g.cover_url) AS game`;

/** The query binds `$gameId`, which is null for all games. */
export const IS_OF_GAME =
	"($gameId::uuid IS NULL OR $gameId IN (given.id, g.id))";
