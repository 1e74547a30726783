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
