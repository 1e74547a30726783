import { getShelfId } from "@lidlift/core/profile/shelf-id";
import type { Turn } from "../turn";
import type { Candidate } from "./choose-game";

interface Clues {
	ids: string[];
	externalIds: number[];
	nameKeys: string[];
}

// Someone else's manual game counts once it is part of this person's own records.
const IS_USABLE = `
	NOT g.is_manual OR g.created_by = $viewerId
	OR g.id IN (SELECT game_id FROM shelf_items WHERE shelf_id IN ($viewerId, $shelfId))
	OR g.id IN (SELECT game_id FROM personal_game_data WHERE profile_id = $viewerId)
	OR g.id IN (SELECT DISTINCT game_id FROM plays WHERE created_by = $viewerId)
	OR redirect.to_id IS NOT NULL`;

/** The games that each clue leads to, under the keys "id …", "bgg …" and "name …". */
export async function readCandidates(
	{ db, viewer }: Turn,
	clues: Clues,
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
		{ ...clues, viewerId: viewer.id, shelfId: getShelfId(viewer) },
	);
	const byClue = new Map<string, Candidate[]>();
	for (const row of rows) {
		if (!byClue.has(row.clue)) byClue.set(row.clue, []);
		byClue.get(row.clue)?.push(row);
	}
	return byClue;
}
