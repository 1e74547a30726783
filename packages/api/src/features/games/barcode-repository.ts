import type { Database } from "@lidlift/db/database";

/** `games.barcodes` is part of every search result and pull, so it lists only a game's most voted codes. */
export const MAX_LISTED_BARCODES = 20;

/** Selects the catalog game with the most votes for each of `codes`, an SQL array. A tie goes to the earlier vote. */
function selectWinners(codes: string): string {
	return `SELECT DISTINCT ON (code) code, game_id, count(*) AS vote_count, min(voted_at) AS first_voted_at
		FROM barcode_votes JOIN games voted ON voted.id = game_id AND NOT voted.is_manual
		WHERE code = ANY (${codes})
		GROUP BY code, game_id ORDER BY code, vote_count DESC, first_voted_at`;
}

export async function findWinningGameId(
	db: Database,
	code: string,
): Promise<string | undefined> {
	const [winner] = await db.query<{ game_id: string }>(
		selectWinners("ARRAY[$code::text]"),
		{ code },
	);
	return winner?.game_id;
}

/** Updates `games.barcodes`. Call it after adding, moving or deleting votes for `codes`. */
export async function recountVotes(
	db: Database,
	codes: string[],
): Promise<void> {
	if (codes.length === 0) return;
	await db.lock("barcodes");
	await db.query(
		`WITH affected AS (
			SELECT game_id AS id FROM barcode_votes WHERE code = ANY ($codes::text[])
			UNION SELECT id FROM unnest($codes::text[]) code JOIN games ON barcodes <> '{}' AND barcodes @> ARRAY[code]
		), recounted AS MATERIALIZED (
			SELECT id, ARRAY(
				SELECT code FROM (${selectWinners("ARRAY(SELECT DISTINCT code FROM barcode_votes WHERE game_id = affected.id)")}) winner
				WHERE game_id = affected.id ORDER BY vote_count DESC, first_voted_at, code LIMIT ${MAX_LISTED_BARCODES}
			) AS barcodes
			FROM affected JOIN games USING (id) WHERE NOT is_manual
		)
		UPDATE games g SET barcodes = recounted.barcodes
		FROM recounted WHERE g.id = recounted.id AND g.barcodes <> recounted.barcodes`,
		{ codes },
	);
}

/** Saves an operator's vote for each code whose BoardGameGeek id is in the catalog, and resolves to those codes. */
export async function saveOperatorVotes(
	db: Database,
	externalIdsByCode: Map<string, number>,
): Promise<string[]> {
	const votes = await db.query<{ code: string }>(
		`INSERT INTO barcode_votes (code, game_id)
		SELECT link.code, g.id
		FROM unnest($codes::text[], $externalIds::int[]) link (code, external_id)
		JOIN games g ON g.external_id = link.external_id AND NOT g.is_manual
		ON CONFLICT (code) WHERE profile_id IS NULL DO UPDATE SET game_id = excluded.game_id
		RETURNING code`,
		{
			codes: [...externalIdsByCode.keys()],
			externalIds: [...externalIdsByCode.values()],
		},
	);
	return votes.map((vote) => vote.code);
}
