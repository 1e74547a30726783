import type { Game } from "@lidlift/core/games/schemas";
import { byId } from "@lidlift/core/index-rows";
import {
	rankNames,
	SEARCH_LIMIT,
	type IndexedName,
} from "@lidlift/core/search/rank-names";
import type { SearchPattern } from "@lidlift/core/search/search-patterns";
import {
	searchTerms,
	type SearchTerms,
} from "@lidlift/core/search/search-terms";
import type { Database } from "@lidlift/db/database";
import { GAME_COLUMNS } from "../../games/repository";

/** For each of the queries that select candidates. */
const MAX_CANDIDATES = 100;

function toLexeme(word: string): string {
	return `'${word.replace(/['\\]/g, "$&$&")}'`;
}

function toTsQuery({ spellings, wholeWords }: SearchPattern): string {
	const prefixGroups = spellings.map(
		(prefixes) =>
			`(${prefixes.map((prefix) => `${toLexeme(prefix)}:*`).join("|")})`,
	);
	return `(${[...prefixGroups, ...wholeWords.map(toLexeme)].join("&")})`;
}

// "t" matches a third of the catalog, too much to rank. But whatever matches that much also fills
// the page from the best-known names alone, and whatever doesn't is rare enough for the indexes.
const CANDIDATE_NAMES = `
	WITH well_known AS MATERIALIZED (
		SELECT * FROM (SELECT * FROM game_names ORDER BY weight DESC LIMIT 2000) AS best
		WHERE words @@ $words::tsquery
		LIMIT ${MAX_CANDIDATES}
	), candidate AS (
		SELECT * FROM well_known
		UNION ALL
		SELECT * FROM game_names WHERE name_key = ANY ($keys::text[])
		UNION ALL
		SELECT * FROM (
			(
				-- The expression keeps the planner from scanning the whole weight index for a rare word.
				SELECT * FROM game_names WHERE words @@ (SELECT $words::tsquery)
				ORDER BY -weight, name_key LIMIT ${MAX_CANDIDATES}
			)
			UNION ALL
			SELECT prefixed.* FROM unnest($keys::text[]) AS key, LATERAL (
				SELECT * FROM game_names
				WHERE name_key > key AND name_key < key || chr(1114111) ORDER BY name_key LIMIT ${MAX_CANDIDATES}
			) AS prefixed
		) AS rest
		WHERE (SELECT count(DISTINCT game_id) FROM well_known) < ${SEARCH_LIMIT}
	)
	SELECT game_id AS "gameId", name_key AS key, to_json(tsvector_to_array(words)) AS words, weight FROM candidate`;

/** SQL selects the candidates, and `rankNames` orders them. */
export async function searchCatalog(
	db: Database,
	viewerId: string,
	patterns: SearchPattern[],
): Promise<Game[]> {
	const names = await db.prepared.query<IndexedName>(CANDIDATE_NAMES, {
		keys: patterns.flatMap(({ keys }) => keys),
		words: patterns.map(toTsQuery).join("|"),
	});
	const gameIds = rankNames(names, patterns);
	if (gameIds.length === 0) return [];
	const games = byId(
		await db.prepared.query<Game>(
			`SELECT ${GAME_COLUMNS} FROM games g WHERE g.id = ANY ($gameIds::uuid[])`,
			{ viewerId, gameIds },
		),
	);
	return gameIds.flatMap((id) => games.get(id) ?? []);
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
