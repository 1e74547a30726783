import type { ChunkScope } from "../chunk-scope";
import type { Offer, Written } from "./fill-item";

export interface ItemReceipt {
	gameId: string;
	offered: Offer[];
	written: Written;
}

/** What each of the person's imports did with these games, or with manual games that they replaced. */
export function readReceipts(
	{ db, viewer }: ChunkScope,
	gameIds: string[],
): Promise<(ItemReceipt & { jobId: string })[]> {
	return db.query(
		`SELECT game_id AS "gameId", job_id AS "jobId", offered, written
		FROM imported_items WHERE game_id = ANY ($gameIds::uuid[]) AND profile_id = $viewerId
		UNION ALL
		SELECT to_id, job_id, offered, written
		FROM game_redirects JOIN imported_items USING (profile_id)
		WHERE profile_id = $viewerId AND game_id = from_id AND to_id = ANY ($gameIds::uuid[])`,
		{ gameIds, viewerId: viewer.id },
	);
}

export async function saveReceipts(
	{ db, viewer, jobId }: ChunkScope,
	receipts: ItemReceipt[],
): Promise<void> {
	await db.query(
		`INSERT INTO imported_items (profile_id, job_id, game_id, offered, written)
		SELECT $viewerId, $jobId, * FROM json_to_recordset($receipts) AS given ("gameId" uuid, offered text[], written jsonb)
		ON CONFLICT (game_id, profile_id, job_id) DO UPDATE SET offered = excluded.offered, written = excluded.written`,
		{ viewerId: viewer.id, jobId, receipts: JSON.stringify(receipts) },
	);
}
