import type { Database } from "@lidlift/db/database";

/** Each table whose `game_id` keeps a manual game in use, with the column for the profile or shelf that owns the row. */
export const OWNER_COLUMNS = {
	shelf_items: "shelf_id",
	personal_game_data: "profile_id",
	plays: "created_by",
	rulebooks: "uploaded_by",
	rules_questions: "profile_id",
	barcode_votes: "profile_id",
} as const;

/** Selects the `id` of each profile and shelf that references the game `g`, with duplicates. */
const REFERRER_IDS = [
	...Object.entries(OWNER_COLUMNS).map(
		([table, owner]) =>
			`SELECT ${owner} AS id FROM ${table} WHERE game_id = g.id`,
	),
	"SELECT created_by FROM plays WHERE expansion_ids <> '{}' AND expansion_ids @> ARRAY[g.id]",
	"SELECT profile_id FROM game_redirects WHERE to_id = g.id",
].join(" UNION ALL ");

/** A replaced game `g` keeps its row, so that queued edits and repeated imports find its replacement. */
export const IS_REPLACED =
	"EXISTS (SELECT FROM game_redirects WHERE from_id = g.id)";

/** Whether the manual game `g` can be deleted. */
export const IS_UNUSED = `NOT ${IS_REPLACED} AND NOT EXISTS (${REFERRER_IDS})`;

export async function listReferrerIds(
	db: Database,
	gameId: string,
): Promise<string[]> {
	const rows = await db.query<{ id: string }>(
		`SELECT DISTINCT referrer.id FROM games g, LATERAL (${REFERRER_IDS}) referrer WHERE g.id = $gameId`,
		{ gameId },
	);
	return rows.map(({ id }) => id);
}
