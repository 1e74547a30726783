import type { Game } from "@lidlift/core/games/schemas";
import { getShelfId } from "@lidlift/core/profile/shelf-id";
import type { DetailsByGameId } from "../../games/fill-shelf-details";
import { selectShelfGame, SHELF_GAME_JOINS } from "../../games/repository";
import type { ChunkScope } from "../chunk-scope";

/** Bounds the work of inferring base games on the event loop. Devices infer the rest from names. */
const MAX_TITLE_COUNT = 10_000;

export function readShelfTitles({
	db,
	viewer,
}: ChunkScope): Promise<
	Pick<Game, "id" | "name" | "originalName" | "isExpansion" | "baseGameIds">[]
> {
	return db.query(
		`SELECT id, name, "originalName", "isExpansion", "baseGameIds" FROM (
			SELECT ${selectShelfGame()} FROM shelf_items item ${SHELF_GAME_JOINS}
			WHERE item.shelf_id = $shelfId AND NOT item.removed LIMIT ${MAX_TITLE_COUNT}
		) game`,
		{ viewerId: viewer.id, shelfId: getShelfId(viewer) },
	);
}

/** Maps each of `expansionIds` to the base game that the viewer played it with most often. */
export async function readPlayedBaseIds(
	{ db, viewer }: ChunkScope,
	expansionIds: string[],
): Promise<Map<string, string>> {
	const rows = await db.query<{ expansionId: string; baseId: string }>(
		`SELECT expansion_id AS "expansionId", mode() WITHIN GROUP (ORDER BY g.id) AS "baseId"
		FROM plays p JOIN games g ON g.id = p.game_id AND NOT g.is_expansion, unnest(p.expansion_ids) expansion_id
		WHERE p.created_by = $viewerId AND NOT p.deleted AND p.expansion_ids <> '{}' AND expansion_id = ANY ($expansionIds::uuid[])
		GROUP BY expansion_id`,
		{ viewerId: viewer.id, expansionIds },
	);
	return new Map(rows.map(({ expansionId, baseId }) => [expansionId, baseId]));
}

/** Adds `written` to the job's receipts, for Undo. */
export async function saveDetailReceipts(
	{ db, viewer, jobId }: ChunkScope,
	written: DetailsByGameId,
): Promise<void> {
	if (written.size === 0) return;
	await db.query(
		`INSERT INTO imported_items AS receipt (profile_id, job_id, game_id, offered, written)
		SELECT $viewerId, $jobId, key::uuid, '{}', jsonb_build_object('details', value) FROM jsonb_each($written)
		ON CONFLICT (game_id, profile_id, job_id) DO UPDATE SET written = jsonb_set(
			receipt.written, '{details}', coalesce(receipt.written -> 'details', '{}') || (excluded.written -> 'details')
		)`,
		{
			viewerId: viewer.id,
			jobId,
			written: JSON.stringify(Object.fromEntries(written)),
		},
	);
}
