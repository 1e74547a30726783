import { redirectPlay } from "@lidlift/core/games/redirects";
import type { GameReplacement } from "@lidlift/core/household/game-replacement";
import type { Play } from "@lidlift/core/plays/schemas";
import type { Database } from "@lidlift/db/database";
import { RECORD_GAME_IDS, RECORD_OWNER_IDS } from "../collections/repository";
import { REPLACEMENTS, saveRedirects } from "./redirect-repository";

/** Each table, besides the collections', whose `game_id` keeps a manual game in use, with the column for the profile or shelf that owns the row. */
const OWNER_COLUMNS = {
	shelf_items: "shelf_id",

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
	RECORD_OWNER_IDS,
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

async function movePlays(
	db: Database,
	{ redirects, scope: { profileIds } }: GameReplacement,
): Promise<void> {
	const plays = await db.query<Pick<Play, "id" | "gameId" | "expansionIds">>(
		`SELECT id, game_id AS "gameId", expansion_ids AS "expansionIds" FROM plays
		WHERE created_by = ANY ($profileIds::uuid[])
			AND (game_id = ANY ($fromIds::uuid[]) OR expansion_ids <> '{}' AND expansion_ids && $fromIds::uuid[])
		ORDER BY id FOR NO KEY UPDATE`,
		{ profileIds, fromIds: Object.keys(redirects) },
	);
	const movedPlays = plays.map((play) => redirectPlay(play, redirects));
	await db.query(
		`UPDATE plays SET game_id = moved."gameId", expansion_ids = moved."expansionIds", revision = revision + 1
		FROM json_to_recordset($plays) AS moved (id uuid, "gameId" uuid, "expansionIds" uuid[])
		WHERE plays.id = moved.id`,
		{ plays: JSON.stringify(movedPlays) },
	);
}

/** For a table whose rows never merge. Resolves to the `keyColumn` of each moved row. */
async function moveRows(
	db: Database,
	table: keyof typeof OWNER_COLUMNS,
	{ redirects, scope: { profileIds } }: GameReplacement,
	keyColumn = "id",
): Promise<string[]> {
	const rows = await db.query<{ key: string }>(
		`UPDATE ${table} SET game_id = to_id FROM ${REPLACEMENTS}
		WHERE game_id = from_id AND ${OWNER_COLUMNS[table]} = ANY ($profileIds::uuid[])
		RETURNING ${keyColumn} AS key`,
		{ profileIds, redirects: JSON.stringify(redirects) },
	);
	return rows.map(({ key }) => key);
}

/** Redirects the references that never merge, unlike shelf items and records. Resolves to the barcodes whose votes moved. */
export async function redirectGameReferences(
	db: Database,
	replacement: GameReplacement,
): Promise<string[]> {
	const { redirects, scope } = replacement;
	await movePlays(db, replacement);
	await moveRows(db, "rulebooks", replacement);
	await moveRows(db, "rules_questions", replacement);
	await saveRedirects(db, scope.profileIds, redirects);
	// With no maker, a replaced game leaves that maker's search and belongs to whoever still uses it.
	await db.models.Game.update(
		{ createdBy: null },
		{
			where: { id: Object.keys(redirects), createdBy: scope.profileIds },
			transaction: db.transaction,
		},
	);
	return moveRows(db, "barcode_votes", replacement, "code");
}

const OWNER_GAME_IDS = [
	...Object.entries(OWNER_COLUMNS).map(
		([table, owner]) =>
			`SELECT game_id FROM ${table} WHERE ${owner} = $viewerId`,
	),
	RECORD_GAME_IDS,
	"SELECT unnest(expansion_ids) FROM plays WHERE created_by = $viewerId AND expansion_ids <> '{}'",
	"SELECT unnest(ARRAY[from_id, to_id]) FROM game_redirects WHERE profile_id = $viewerId",
	"SELECT id FROM games WHERE created_by = $viewerId",
].join(" UNION ");

/** The manual games that a profile or a household's shelf made or references. */
export async function listManualGameIds(
	db: Database,
	ownerId: string,
): Promise<string[]> {
	const rows = await db.query<{ id: string }>(
		`SELECT id FROM games WHERE id = ANY (ARRAY(${OWNER_GAME_IDS})) AND is_manual`,
		{ viewerId: ownerId, shelfId: ownerId },
	);
	return rows.map(({ id }) => id);
}
