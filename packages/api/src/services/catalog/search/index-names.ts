import type { Database } from "@lidlift/db/database";
import { searchTerms } from "./search-terms";

// A famous game has a local title for every letter of the alphabet, so those count for less.
const WEIGHT =
	"((g.popularity + 1.0) * CASE WHEN g.name_key = n.name_key THEN 1 ELSE 0.1 END)::real";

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
	return db.query(
		`INSERT INTO game_names (name_key, game_id, words, weight)
		SELECT n.name_key, n.game_id, array_to_tsvector(n.words), ${WEIGHT}
		FROM json_to_recordset($names) AS n (game_id uuid, name_key text, words text[])
		JOIN games g ON g.id = n.game_id
		ON CONFLICT DO NOTHING
		RETURNING game_id AS "gameId"`,
		{ names: JSON.stringify(names) },
	);
}
