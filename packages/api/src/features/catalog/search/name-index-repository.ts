import { ALTERNATE_NAME_FACTOR } from "@lidlift/core/search/rank-names";
import { searchTerms } from "@lidlift/core/search/search-terms";
import type { Database } from "@lidlift/db/database";

const WEIGHT = `((g.popularity + 1.0) * CASE WHEN g.name_key = n.name_key THEN 1 ELSE ${ALTERNATE_NAME_FACTOR} END)::real`;

async function updateAlternateNameWords(
	db: Database,
	gameIds: string[],
): Promise<void> {
	const words = `ARRAY(
		SELECT DISTINCT word FROM game_names n, unnest(tsvector_to_array(n.words)) word
		WHERE n.game_id = g.id AND strpos(g.name_key, word) = 0 ORDER BY word
	)`;
	await db.query(
		`UPDATE games g SET alternate_name_words = ${words}
		WHERE g.id IN (
			SELECT game_id FROM game_names WHERE game_id = ANY ($gameIds::uuid[]) GROUP BY game_id HAVING count(*) > 1
		) AND alternate_name_words <> ${words}`,
		{ gameIds },
	);
}

/** Makes catalog games findable by these names, on top of their earlier ones. Resolves to the games that gained one. */
export async function indexNames(
	db: Database,
	games: { gameId: string; names: string[] }[],
): Promise<{ gameId: string }[]> {
	const names = games.flatMap(({ gameId, names }) =>
		names.map(searchTerms).map(({ key, words }) => ({
			game_id: gameId,
			name_key: key,
			words,
		})),
	);
	const gameIds = games.map((game) => game.gameId);
	await db.query(
		`UPDATE game_names n SET weight = ${WEIGHT} FROM games g
		WHERE g.id = n.game_id AND g.id = ANY ($gameIds::uuid[]) AND n.weight <> ${WEIGHT}`,
		{ gameIds },
	);
	await db.query(
		"INSERT INTO game_words SELECT unnest($words::text[]) ON CONFLICT DO NOTHING",
		{ words: [...new Set(names.flatMap((name) => name.words))] },
	);
	const gamesWithNewNames = await db.query<{ gameId: string }>(
		`INSERT INTO game_names (name_key, game_id, words, weight)
		SELECT n.name_key, n.game_id, array_to_tsvector(n.words), ${WEIGHT}
		FROM json_to_recordset($names) AS n (game_id uuid, name_key text, words text[])
		JOIN games g ON g.id = n.game_id
		ON CONFLICT DO NOTHING
		RETURNING game_id AS "gameId"`,
		{ names: JSON.stringify(names) },
	);
	await updateAlternateNameWords(db, gameIds);
	return gamesWithNewNames;
}
