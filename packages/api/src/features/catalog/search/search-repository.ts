import type { Game } from "@lidlift/core/games/schemas";
import type { Database } from "@lidlift/db/database";
import { GAME_COLUMNS } from "../../games/repository";
import { searchTerms, type SearchTerms } from "./search-terms";

export const SEARCH_LIMIT = 25;

export interface SearchPattern {
	/** For each typed word, the ways in which a word of the name may begin. */
	spellings: string[][];
	/** The ways in which the whole name may begin. A name equal to one is an exact hit. */
	keys: string[];
}

function toTsQuery(spellings: string[][]): string {
	const prefix = (word: string): string =>
		`'${word.replace(/['\\]/g, "$&$&")}':*`;
	return spellings.map((ways) => `(${ways.map(prefix).join("|")})`).join("&");
}

// "t" matches a third of the catalog, too much to rank. But whatever matches that much also fills
// the page from the best-known names alone, and whatever doesn't is rare enough for the indexes.
const SEARCH = `
	WITH well_known AS MATERIALIZED (
		SELECT game_id, name_key, weight
		FROM (SELECT * FROM game_names ORDER BY weight DESC LIMIT 2000) AS best
		WHERE words @@ $words::tsquery
		LIMIT 200
	), found AS (
		SELECT * FROM well_known
		UNION ALL
		SELECT game_id, name_key, weight FROM game_names WHERE name_key = ANY ($keys::text[])
		UNION ALL
		SELECT * FROM (
			SELECT game_id, name_key, weight FROM game_names WHERE words @@ (SELECT $words::tsquery)
			UNION ALL
			SELECT begun.* FROM unnest($keys::text[]) AS key, LATERAL (
				SELECT game_id, name_key, weight FROM game_names
				WHERE name_key > key AND name_key < key || chr(1114111) ORDER BY name_key LIMIT 200
			) AS begun
		) AS rest
		WHERE (SELECT count(DISTINCT game_id) FROM well_known) < ${SEARCH_LIMIT}
	), ranked AS (
		SELECT game_id, bool_or(name_key = ANY ($keys::text[])) AS is_exact, min(name_key) AS name_key,
			max(weight * CASE WHEN name_key ^@ ANY ($keys::text[]) THEN 5 ELSE 1 END) AS score
		FROM found GROUP BY game_id
		ORDER BY is_exact DESC, score DESC, name_key LIMIT ${SEARCH_LIMIT}
	)
	SELECT ${GAME_COLUMNS} FROM ranked JOIN games g ON g.id = game_id
	ORDER BY is_exact DESC, score DESC, ranked.name_key, g.year DESC`;

/** Exact names first, then the most popular, with a lift for names that begin as typed. */
export function searchCatalog(
	db: Database,
	viewerId: string,
	{ spellings, keys }: SearchPattern,
): Promise<Game[]> {
	return db.prepared.query<Game>(SEARCH, {
		viewerId,
		keys,
		words: toTsQuery(spellings),
	});
}

const OWN_GAMES = `SELECT ${GAME_COLUMNS} FROM games g
	WHERE g.created_by = $viewerId AND g.is_manual`;

export async function searchManualGames(
	db: Database,
	viewerId: string,
	{ words, key }: SearchTerms,
): Promise<Game[]> {
	const containing = await db.prepared.query<Game>(
		`${OWN_GAMES} AND g.name_key LIKE ALL ($patterns::text[])
		ORDER BY g.name_key ^@ $key DESC, length(g.name_key), g.name LIMIT 100`,
		{
			viewerId,
			key,
			patterns: words.map((word) => `%${word.replace(/[%_\\]/g, "\\$&")}%`),
		},
	);
	// The stored key has no spaces, so where a word begins can only be seen here.
	return containing.filter((game) => {
		const name = searchTerms(game.name);
		return (
			name.key.startsWith(key) ||
			words.every((typed) => name.words.some((word) => word.startsWith(typed)))
		);
	});
}

export function findSimilarManualGames(
	db: Database,
	viewerId: string,
	key: string,
): Promise<Game[]> {
	const closeness = "similarity(left(g.name_key, length($key) + 1), $key)";
	return db.query<Game>(
		`${OWN_GAMES} AND ${closeness} >= 0.45 ORDER BY ${closeness} DESC LIMIT 5`,
		{ viewerId, key },
	);
}

/** The catalog's game with this BoardGameGeek id, then the viewer's manual games that carry it. */
export function findByExternalId(
	db: Database,
	viewerId: string,
	externalId: number,
): Promise<Game[]> {
	return db.query<Game>(
		`SELECT ${GAME_COLUMNS} FROM games g
		WHERE g.external_id = $externalId AND (NOT g.is_manual OR g.created_by = $viewerId)
		ORDER BY g.is_manual`,
		{ viewerId, externalId },
	);
}
