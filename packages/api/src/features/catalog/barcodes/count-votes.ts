import type { Database } from "@lidlift/db/database";

/**
 * Puts each code on the catalog game that most people chose, and takes it off any other.
 * A tie goes to the earlier vote, so the first link holds until it is outvoted.
 */
export async function countVotes(db: Database, codes: string[]): Promise<void> {
	await db.lock("barcodes");
	await db.query(
		`WITH winners AS (
			SELECT DISTINCT ON (v.code) v.code, v.game_id
			FROM barcode_votes v JOIN games g ON g.id = v.game_id AND NOT g.is_manual
			WHERE v.code = ANY($codes::text[])
			GROUP BY v.code, v.game_id
			ORDER BY v.code, count(*) DESC, min(v.voted_at)
		), held AS (
			SELECT id AS game_id, code FROM games, unnest(barcodes) code
			WHERE id IN (
				SELECT game_id FROM winners
				UNION SELECT g.id FROM unnest($codes::text[]) code
					JOIN games g ON g.barcodes <> '{}' AND g.barcodes @> ARRAY[code]
			)
		), outcome AS (
			SELECT game_id, coalesce(array_agg(code ORDER BY code) FILTER (WHERE stays), '{}') AS barcodes
			FROM (
				SELECT game_id, code, true AS stays FROM winners
				UNION ALL SELECT game_id, code, code <> ALL($codes::text[]) FROM held
			) links
			GROUP BY game_id
		)
		UPDATE games g SET barcodes = outcome.barcodes
		FROM outcome WHERE g.id = outcome.game_id AND g.barcodes <> outcome.barcodes`,
		{ codes },
	);
}
