import { CHUNK_SIZE } from "../turn";
import type { Undoing } from "./undoing";

// A play is the person's own once they have edited it, changed its photo or tagged a friend.
const IS_UNTOUCHED = `
	p.stamps - 'deleted' = '{}' AND p.photo_id IS NOT DISTINCT FROM released.photo_id
	AND NOT EXISTS (SELECT FROM play_participants WHERE play_id = p.id AND tagged_by IS NOT NULL)`;

/** The earliest other job that matched the play of `receipt` under its own key, or filled its blanks. */
const NEXT_JOB_ID = `
	SELECT id FROM import_jobs WHERE id <> $jobId AND id IN (
		SELECT job_id FROM imported_plays WHERE play_id = receipt.play_id
		UNION ALL SELECT job_id FROM filled_plays WHERE play_id = receipt.play_id
	) ORDER BY created_at LIMIT 1`;

/** A play that another job also imported is transferred to that job instead of being deleted. */
export async function removeMadePlays({ db, jobId }: Undoing): Promise<number> {
	const released = await db.query(
		`UPDATE imported_plays receipt SET job_id = CASE WHEN made THEN (${NEXT_JOB_ID}) END
		WHERE ctid = ANY (ARRAY(SELECT ctid FROM imported_plays WHERE job_id = $jobId LIMIT ${CHUNK_SIZE}))
		RETURNING play_id, job_id AS next_job_id, made, photo_id`,
		{ jobId },
	);
	await db.query(
		`DELETE FROM plays p
		USING json_to_recordset($released) AS released (play_id uuid, next_job_id uuid, made boolean, photo_id uuid)
		WHERE p.id = released.play_id AND released.made AND released.next_job_id IS NULL
			AND (p.deleted OR ${IS_UNTOUCHED})`,
		{ released: JSON.stringify(released) },
	);
	return released.length;
}
