import { IS_UNUSED } from "../../games/reference-repository";
import { CHUNK_SIZE } from "../turn";
import type { Undoing } from "./undoing";

export async function removeUnusedGames({
	db,
	jobId,
}: Undoing): Promise<number> {
	const released = await db.query<{ id: string }>(
		`DELETE FROM imported_games
		WHERE ctid = ANY (ARRAY(SELECT ctid FROM imported_games WHERE job_id = $jobId LIMIT ${CHUNK_SIZE}))
		RETURNING game_id AS id`,
		{ jobId },
	);
	const ids = released.map(({ id }) => id);
	// Waits for whoever is starting to use one of them, so that the next statement sees it.
	await db.query(
		"SELECT FROM games WHERE id = ANY ($ids::uuid[]) ORDER BY id FOR UPDATE",
		{ ids },
	);
	await db.query(
		`DELETE FROM games g WHERE id = ANY ($ids::uuid[]) AND ${IS_UNUSED}`,
		{ ids },
	);
	return ids.length;
}
