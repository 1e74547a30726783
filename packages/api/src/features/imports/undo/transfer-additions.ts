import { selectGameAliases } from "../../games/redirect-repository";
import type { Written } from "../items/fill-item";
import type { Undoing } from "./undoing";

export interface UndoneReceipt {
	gameId: string;
	written: Written;
}

/**
 * Where a later job moved or tagged a game that this job added, makes the addition that job's, so that the item stays.
 * Returns `receipts` without the transferred additions.
 */
export async function transferAdditions(
	{ db, viewer, jobId }: Undoing,
	receipts: UndoneReceipt[],
): Promise<UndoneReceipt[]> {
	const additions = receipts.flatMap(
		({ gameId, written: { status, addedAt } }) =>
			addedAt ? { gameId, addition: { status, addedAt } } : [],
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
			? { ...written, status: undefined, addedAt: undefined }
			: written,
	}));
}
