import { playKey } from "@lidlift/core/imports/batch";
import type { Database } from "@lidlift/db/database";

/** Keeps the plays' import keys, and the key that they have in the exports of everyone who was in them. */
export async function saveErasedKeys(
	db: Database,
	playIds: string[],
): Promise<void> {
	await db.query(
		`INSERT INTO erased_play_keys (profile_id, source_key, job_id)
		SELECT profile_id, source_key, CASE WHEN made THEN job_id END FROM imported_plays WHERE play_id = ANY ($playIds::uuid[])
		UNION ALL
		SELECT profile_id, $exportKeyPrefix::text || play_id, NULL FROM (
			SELECT created_by AS profile_id, id AS play_id FROM plays
			UNION ALL SELECT profile_id, play_id FROM play_participants
			UNION ALL SELECT profile_id, play_id FROM play_departures
		) viewer WHERE play_id = ANY ($playIds::uuid[]) AND profile_id IS NOT NULL
		ON CONFLICT DO NOTHING`,
		{ playIds, exportKeyPrefix: playKey("lidlift", "") },
	);
}

/** The stored response of the edit that created a play is a copy of it. */
export async function clearEditOutcomes(
	db: Database,
	playIds: string[],
): Promise<void> {
	await db.query(
		`UPDATE applied_edits SET outcome = NULL, mentioned_ids = '{}'
		WHERE mentioned_ids && $playIds::uuid[] AND outcome ->> 'id' = ANY ($playIds::uuid[]::text[])`,
		{ playIds },
	);
}
