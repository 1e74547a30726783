import type { UnmatchedGame } from "@lidlift/core/imports/job-schemas";
import { getShelfId } from "@lidlift/core/profile/shelf-id";
import type { Database } from "@lidlift/db/database";
import { insertRows } from "../../../sql/bulk-repository";
import { RECORD_GAME_IDS } from "../../collections/repository";
import { selectCurrentGameId } from "../../games/redirect-repository";
import type { ChunkScope, JobScope } from "../chunk-scope";
import type { CleanGame } from "../prepare/clean-game";
import { MAX_NAME_COUNT } from "../summary";
import type { Candidate } from "./choose-game";

interface LookupKeys {
	ids: string[];
	externalIds: number[];
	nameKeys: string[];
}

// Someone else's manual game counts once it is part of this person's own records.
const IS_USABLE = `
	NOT g.is_manual OR g.created_by = $viewerId
	OR g.id IN (SELECT game_id FROM shelf_items WHERE shelf_id IN ($viewerId, $shelfId))
	OR g.id IN (${RECORD_GAME_IDS})
	OR (SELECT true FROM plays WHERE game_id = g.id AND created_by = $viewerId LIMIT 1)
	OR redirect.to_id IS NOT NULL`;

/** The games that each clue leads to, under the keys "id …", "bgg …" and "name …". */
export async function readCandidates(
	{ db, viewer }: JobScope,
	lookupKeys: LookupKeys,
): Promise<Map<string, Candidate[]>> {
	const rows = await db.query<Candidate & { clue: string }>(
		`SELECT clue, g.id, coalesce(redirect.to_id, g.id) AS "gameId", g.name, g.name_key AS "nameKey",
			g.external_id AS "externalId", g.year, g.is_manual AS "isManual",
			coalesce(redirect.to_id, g.id) IN (
				SELECT game_id FROM shelf_items WHERE shelf_id = $shelfId AND NOT removed
			) AS "isOnShelf"
		FROM (
			SELECT 'id ' || id AS clue, * FROM games WHERE id = ANY ($ids::uuid[])
			UNION ALL SELECT 'bgg ' || external_id, * FROM games WHERE NOT is_manual AND external_id = ANY ($externalIds::int[])
			UNION ALL SELECT 'bgg ' || external_id, * FROM games WHERE is_manual AND external_id = ANY ($externalIds::int[])
			UNION ALL SELECT 'name ' || name_key, * FROM games WHERE name_key = ANY ($nameKeys::text[])
			UNION ALL SELECT 'name ' || alternate.name_key COLLATE "default", games.*
				FROM game_names alternate JOIN games ON games.id = alternate.game_id
				WHERE alternate.name_key = ANY ($nameKeys::text[]) AND alternate.name_key <> games.name_key
		) g
		LEFT JOIN game_redirects redirect ON redirect.profile_id = $viewerId AND redirect.from_id = g.id
		WHERE ${IS_USABLE}
		ORDER BY g.id`,
		{ ...lookupKeys, viewerId: viewer.id, shelfId: getShelfId(viewer) },
	);
	const candidatesByKey = new Map<string, Candidate[]>();
	for (const row of rows) {
		if (!candidatesByKey.has(row.clue)) candidatesByKey.set(row.clue, []);
		candidatesByKey.get(row.clue)?.push(row);
	}
	return candidatesByKey;
}

/** Those of `ids` whose game has been deleted or linked to another. */
export async function listReplacedGameIds(
	{ db, viewer }: JobScope,
	ids: string[],
): Promise<Set<string>> {
	if (ids.length === 0) return new Set();
	const rows = await db.query<{ id: string }>(
		`SELECT id FROM unnest($ids::uuid[]) given (id) WHERE NOT EXISTS (SELECT FROM games WHERE id = given.id)
		UNION ALL SELECT from_id FROM game_redirects WHERE profile_id = $viewerId AND from_id = ANY ($ids::uuid[])`,
		{ ids, viewerId: viewer.id },
	);
	return new Set(rows.map(({ id }) => id));
}

export type NewGame = CleanGame & { reason: string | null };

export async function insertManualGames(
	{ db, viewer, jobId }: ChunkScope,
	games: NewGame[],
): Promise<void> {
	await insertRows(
		db,
		db.models.Game,
		games.map((game) => ({ ...game, isManual: true, createdBy: viewer.id })),
	);
	await insertRows(
		db,
		db.models.ImportedGame,
		games.map(({ id, reason }) => ({ gameId: id, jobId, reason })),
	);
}

/** A game with a BoardGameGeek id and facts is complete, so it is not listed. */
export function readUnmatched(
	db: Database,
	viewerId: string,
	id: string,
): Promise<(UnmatchedGame & { count: number })[]> {
	return db.query(
		`SELECT CASE WHEN latest.is_manual THEN latest.id ELSE g.id END AS "gameId",
			CASE WHEN latest.is_manual THEN latest.name ELSE g.name END AS name,
			CASE WHEN NOT latest.is_manual THEN latest.name END AS "linkedTo", made.reason, made.count::int
		FROM (
			SELECT imported_games.*, count(*) OVER () FROM imported_games JOIN games ON games.id = game_id
			WHERE job_id = $id AND reason IS NOT NULL
				AND (external_id IS NULL OR coalesce(min_players, max_players, play_minutes) IS NULL AND cover_url IS NULL)
			ORDER BY position LIMIT ${MAX_NAME_COUNT}
		) made JOIN games g ON g.id = made.game_id
		JOIN games latest ON latest.id = ${selectCurrentGameId("g.id")}
		ORDER BY made.position`,
		{ viewerId, id },
	);
}

interface PendingLink {
	profileId: string;
	manualGameId: string;
	catalogGameId: string;
}

export function listPendingLinks(db: Database): Promise<PendingLink[]> {
	return db.query<PendingLink>(
		`SELECT job.profile_id AS "profileId", manual.id AS "manualGameId", catalog.id AS "catalogGameId"
		FROM import_jobs job
		JOIN imported_games imported ON imported.job_id = job.id AND imported.reason IS NOT NULL
		JOIN games manual ON manual.id = imported.game_id AND manual.created_by = job.profile_id AND manual.stamps = '{}'
		JOIN games catalog ON catalog.external_id = manual.external_id AND NOT catalog.is_manual
		WHERE job.state = 'done' AND job.created_at > now() - interval '7 days'`,
	);
}
