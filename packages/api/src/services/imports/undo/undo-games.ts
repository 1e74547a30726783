import { CHUNK_SIZE } from "../turn";
import type { Undoing } from "./undoing";

const USERS_OF_A_GAME = [
	"shelf_items",
	"personal_game_data",
	"plays",
	"rulebooks",
	"rules_questions",
	"barcode_votes",
];

/** A linked game stays as a signpost, so that running the import again keeps the link. */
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
		`DELETE FROM games g WHERE id = ANY ($ids::uuid[]) AND linked_to_id IS NULL
			AND id NOT IN (SELECT unnest(expansion_ids) FROM plays WHERE expansion_ids <> '{}' AND expansion_ids && $ids::uuid[])
			${USERS_OF_A_GAME.map((table) => `AND NOT EXISTS (SELECT FROM ${table} WHERE game_id = g.id)`).join(" ")}`,
		{ ids },
	);
	return ids.length;
}
