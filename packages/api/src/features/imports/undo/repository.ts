import {
	selectCurrentGameId,
	selectGameAliases,
} from "../../games/redirect-repository";
import { IS_UNUSED } from "../../games/reference-repository";
import { CHUNK_SIZE, type UndoScope } from "../chunk-scope";
import { offersOf, type Written } from "../items/fill-item";

// A play is the person's own once they have edited it, changed its photo or tagged a friend.
// The tags are counted, because the planner may answer NOT EXISTS from a hash of everyone's tags.
const IS_UNTOUCHED = `
	p.stamps - 'deleted' = '{}' AND p.photo_id IS NOT DISTINCT FROM released.photo_id
	AND (SELECT count(tagged_by) FROM play_participants WHERE play_id = p.id) = 0`;

/** The earliest other job that matched the play of `receipt` under its own key, or filled its blanks. */
const NEXT_JOB_ID = `
	SELECT id FROM import_jobs WHERE id <> $jobId AND id IN (
		SELECT job_id FROM imported_plays WHERE play_id = receipt.play_id
		UNION ALL SELECT job_id FROM filled_plays WHERE play_id = receipt.play_id
	) ORDER BY created_at LIMIT 1`;

/** A play that another job also imported is transferred to that job instead of being deleted. */
export async function deleteCreatedPlays({
	db,
	jobId,
}: UndoScope): Promise<number> {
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

interface UndoneReceipt {
	gameId: string;
	written: Written;
}

/**
 * Where a later job moved or tagged a game that this job added, makes the addition that job's, so that the item stays.
 * Returns `receipts` without the transferred additions.
 */
export async function transferAdditions(
	{ db, viewer, jobId }: UndoScope,
	receipts: UndoneReceipt[],
): Promise<UndoneReceipt[]> {
	const additions = receipts.flatMap(
		({ gameId, written: { status, addedAt, details } }) =>
			addedAt ? { gameId, addition: { status, addedAt, details } } : [],
	);
	const transferred = await db.query<{ gameId: string }>(
		`UPDATE imported_items item SET written = next.addition || item.written
		FROM (
			SELECT DISTINCT ON (given."gameId") given.*, later.game_id, later.job_id
			FROM jsonb_to_recordset($additions) AS given ("gameId" uuid, addition jsonb)
			CROSS JOIN LATERAL ${selectGameAliases('given."gameId"')} game
			JOIN imported_items later ON later.game_id = game.id AND later.profile_id = $viewerId
			JOIN import_jobs job ON job.id = later.job_id
			WHERE job.created_at > (SELECT created_at FROM import_jobs WHERE id = $jobId)
				AND (later.written -> 'status' IS NOT NULL OR later.written -> 'tags' <> '[]')
			ORDER BY given."gameId", job.created_at
		) next
		WHERE item.game_id = next.game_id AND item.profile_id = $viewerId AND item.job_id = next.job_id
		RETURNING next."gameId"`,
		{ additions: JSON.stringify(additions), viewerId: viewer.id, jobId },
	);
	const transferredIds = new Set(transferred.map(({ gameId }) => gameId));
	return receipts.map(({ gameId, written }) => ({
		gameId,
		written: transferredIds.has(gameId)
			? {
					...written,
					status: undefined,
					addedAt: undefined,
					details: undefined,
				}
			: written,
	}));
}

export async function takeReceipts({
	db,
	viewer,
	jobId,
}: UndoScope): Promise<UndoneReceipt[]> {
	return db.query(
		`DELETE FROM imported_items
		WHERE ctid = ANY (ARRAY(SELECT ctid FROM imported_items WHERE job_id = $jobId LIMIT ${CHUNK_SIZE}))
		RETURNING ${selectCurrentGameId("game_id")} AS "gameId", written`,
		{ jobId, viewerId: viewer.id },
	);
}

/** A blank that Undo makes is no edit, so it must not stop the same value from being imported again. */
export async function removeOffers(
	{ db, viewer }: UndoScope,
	writes: Map<string, Written>,
): Promise<void> {
	const undone = [...writes].map(([gameId, written]) => ({
		gameId,
		offers: offersOf(written),
	}));
	await db.query(
		`UPDATE imported_items item SET offered = ARRAY(SELECT unnest(offered) EXCEPT SELECT unnest(undone.offers))
		FROM json_to_recordset($undone) AS undone ("gameId" uuid, offers text[]),
			LATERAL ${selectGameAliases('undone."gameId"')} game
		WHERE item.game_id = game.id AND item.profile_id = $viewerId`,
		{ undone: JSON.stringify(undone), viewerId: viewer.id },
	);
}

export async function deleteBlankPersonalData(
	{ db, viewer }: UndoScope,
	gameIds: string[],
): Promise<void> {
	await db.query(
		`DELETE FROM personal_game_data WHERE profile_id = $viewerId AND game_id = ANY ($gameIds::uuid[])
			AND rating IS NULL AND NOT favorite AND private_note = '' AND stamps = '{}'`,
		{ viewerId: viewer.id, gameIds },
	);
}

export async function deleteUnusedGames({
	db,
	jobId,
}: UndoScope): Promise<number> {
	const { models, transaction } = db;
	const receipts = await models.ImportedGame.findAll({
		where: { jobId },
		limit: CHUNK_SIZE,
		transaction,
	});
	const ids = receipts.map(({ gameId }) => gameId);
	await models.ImportedGame.destroy({ where: { gameId: ids }, transaction });
	// Waits for whoever is starting to use one of them, so that the next statement sees it.
	await models.Game.findAll({
		attributes: ["id"],
		where: { id: ids },
		order: ["id"],
		lock: true,
		transaction,
	});
	await db.query(
		`DELETE FROM games g WHERE id = ANY ($ids::uuid[]) AND ${IS_UNUSED}`,
		{ ids },
	);
	return ids.length;
}
