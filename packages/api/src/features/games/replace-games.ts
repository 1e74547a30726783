import { redirectPlay } from "@lidlift/core/games/redirects";
import {
	redirectPersonalData,
	redirectShelfItems,
	type GameReplacement,
} from "@lidlift/core/household/game-replacement";
import type { Play } from "@lidlift/core/plays/schemas";
import type { Database } from "@lidlift/db/database";
import { countVotes } from "../catalog/barcodes/count-votes";
import { lockItems, saveItems } from "../shelf/repository";
import { REPLACEMENTS, saveRedirects } from "./redirect-repository";
import { OWNER_COLUMNS } from "./reference-repository";

async function moveShelfItems(
	db: Database,
	shelfId: string,
	replacement: GameReplacement,
): Promise<void> {
	const { redirects } = replacement;
	const items = await lockItems(
		db,
		"shelf_id = $shelfId AND game_id = ANY ($gameIds::uuid[])",
		{ shelfId, gameIds: Object.entries(redirects).flat() },
	);
	await db.models.ShelfItem.destroy({
		where: { shelfId, gameId: Object.keys(redirects) },
		transaction: db.transaction,
	});
	await saveItems(db, redirectShelfItems(items, replacement));
}

async function movePersonalData(
	{ models: { PersonalGameData }, transaction }: Database,
	profileId: string,
	replacement: GameReplacement,
): Promise<void> {
	const { redirects } = replacement;
	const rows = await PersonalGameData.findAll({
		where: { profileId, gameId: Object.entries(redirects).flat() },
		transaction,
		lock: true,
		raw: true,
	});
	await PersonalGameData.destroy({
		where: { profileId, gameId: Object.keys(redirects) },
		transaction,
	});
	for (const row of redirectPersonalData(profileId, rows, replacement))
		await PersonalGameData.upsert(row, { transaction });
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

/** The caller holds the lock of `scope.shelfId`. Records outside the scope keep the replaced games. */
export async function replaceGames(
	db: Database,
	replacement: GameReplacement,
): Promise<void> {
	const { transaction, models } = db;
	const { redirects, scope } = replacement;
	const fromIds = Object.keys(redirects);
	// Waits for the writes that resolved one of these ids, so that the statements below see their rows.
	await models.Game.findAll({
		attributes: ["id"],
		where: { id: fromIds },
		order: ["id"],
		transaction,
		lock: true,
	});

	for (const shelfId of new Set([scope.shelfId, ...scope.profileIds]))
		await moveShelfItems(db, shelfId, replacement);
	for (const profileId of scope.profileIds)
		await movePersonalData(db, profileId, replacement);
	await movePlays(db, replacement);
	await moveRows(db, "rulebooks", replacement);
	await moveRows(db, "rules_questions", replacement);
	const barcodes = await moveRows(db, "barcode_votes", replacement, "code");
	if (barcodes.length > 0) await countVotes(db, barcodes);

	await saveRedirects(db, scope.profileIds, redirects);
	// With no maker, a replaced game leaves that maker's search and belongs to whoever still uses it.
	await models.Game.update(
		{ createdBy: null },
		{ where: { id: fromIds, createdBy: scope.profileIds }, transaction },
	);
}
