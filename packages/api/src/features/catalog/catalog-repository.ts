import type { Game } from "@lidlift/core/games/schemas";
import { searchTerms } from "@lidlift/core/search/search-terms";
import type { Database } from "@lidlift/db/database";
import { gameDetailColumns, type GameRow } from "@lidlift/db/models/game";
import { selectFields } from "../../sql/bulk-repository";
import { GAME_COLUMNS } from "../games/repository";
import type { CatalogEntry } from "./catalog-entry";

export interface CatalogRow extends Omit<
	GameRow,
	"barcodes" | "isManual" | "createdBy" | "stamps"
> {
	/** Of its name and its alternate names. */
	nameKeys: string[];
	baseExternalIds: number[];
}

const CATALOG_FIELDS = ["id", "externalId", "nameKey", "popularity"].concat(
	Object.keys(gameDetailColumns),
);

/** The catalog games that share an id or a name with one of the entries. */
export function readCandidates(
	db: Database,
	entries: CatalogEntry[],
): Promise<CatalogRow[]> {
	return db.query<CatalogRow>(
		`SELECT ${selectFields("g", CATALOG_FIELDS)},
			ARRAY(SELECT name_key FROM game_names WHERE game_id = g.id) AS "nameKeys",
			ARRAY(
				SELECT base.external_id FROM game_expansions JOIN games base ON base.id = base_id
				WHERE expansion_id = g.id AND base.external_id IS NOT NULL
			) AS "baseExternalIds"
		FROM games g
		WHERE g.id = ANY (ARRAY(
			SELECT id FROM games WHERE external_id = ANY ($externalIds::integer[]) AND NOT is_manual
			UNION
			SELECT game_id FROM game_names WHERE name_key = ANY ($keys::text[])
		))`,
		{
			externalIds: entries.flatMap((entry) => entry.externalId ?? []),
			keys: entries.map((entry) => searchTerms(entry.name).key),
		},
	);
}

/** Resolves to the expansions that gained a base game. One that the catalog lacks is passed over. */
export async function linkBaseGames(
	db: Database,
	links: { gameId: string; baseExternalId: number }[],
): Promise<{ gameId: string }[]> {
	if (links.length === 0) return [];
	return db.query(
		`INSERT INTO game_expansions (expansion_id, base_id)
		SELECT link.game_id, base.id
		FROM unnest($gameIds::uuid[], $baseIds::integer[]) WITH ORDINALITY AS link (game_id, external_id, position)
		JOIN games base ON base.external_id = link.external_id AND NOT base.is_manual AND base.id <> link.game_id
		ORDER BY link.position
		ON CONFLICT DO NOTHING
		RETURNING expansion_id AS "gameId"`,
		{
			gameIds: links.map((link) => link.gameId),
			baseIds: links.map((link) => link.baseExternalId),
		},
	);
}

/** A hit has hundreds of promo cards, so its best-known expansions come first. */
export async function readRelatedGames(
	db: Database,
	viewerId: string,
	gameId: string,
): Promise<{ baseGames: Game[]; expansions: Game[] }> {
	const [baseGames, expansions] = await Promise.all([
		db.query<Game>(
			`SELECT ${GAME_COLUMNS} FROM game_expansions link JOIN games g ON g.id = link.base_id
			WHERE link.expansion_id = $gameId AND NOT g.is_manual ORDER BY link.position`,
			{ viewerId, gameId },
		),
		db.query<Game>(
			`SELECT ${GAME_COLUMNS} FROM game_expansions link JOIN games g ON g.id = link.expansion_id
			WHERE link.base_id = $gameId AND NOT g.is_manual ORDER BY g.popularity DESC, g.year, g.name`,
			{ viewerId, gameId },
		),
	]);
	return { baseGames, expansions };
}

/** A column headed just "ID" is often a file's own numbering. Believing it would rename our games. */
export async function holdsOtherIds(
	db: Database,
	entries: CatalogEntry[],
): Promise<boolean> {
	const known = await db.query<{ agrees: boolean }>(
		`SELECT EXISTS (SELECT FROM game_names WHERE game_id = g.id AND name_key = given.key) AS agrees
		FROM unnest($ids::integer[], $keys::text[]) AS given (id, key)
		JOIN games g ON g.external_id = given.id AND NOT g.is_manual`,
		{
			ids: entries.map((entry) => entry.externalId),
			keys: entries.map((entry) => searchTerms(entry.name).key),
		},
	);
	const agreeing = known.filter((game) => game.agrees).length;
	const countsRows = entries.every(
		(entry, index) => entry.externalId === index + 1,
	);
	return (
		(countsRows && agreeing === 0) || known.length - agreeing > agreeing + 1
	);
}

/** Until autovacuum runs, searches would be planned for the catalog's size before a load. */
export async function analyzeCatalog(db: Database): Promise<void> {
	await db.query("VACUUM ANALYZE games, game_names, game_words");
}

/** For the open transaction. Validating a large file between two statements can outlast the session's idle timeout. */
export async function disableIdleTimeout(db: Database): Promise<void> {
	await db.query("SET LOCAL idle_in_transaction_session_timeout = 0");
}
