import type { Database } from "@lidlift/db/database";
import type {
	RulebookChunkRow,
	RulebookRow,
} from "@lidlift/db/models/rules-models";

export const INCLUDE_GAME = {
	association: "game",
	attributes: ["name", "coverUrl"],
};

/** Matches `gameId` and the game that replaced it for the viewer. Without `gameId`, it matches every game. */
export async function buildGameFilter(
	{ models, transaction }: Database,
	viewerId: string,
	gameId: string | undefined,
): Promise<{ gameId?: string[] }> {
	if (!gameId) return {};
	const redirect = await models.GameRedirect.findOne({
		where: { profileId: viewerId, fromId: gameId },
		transaction,
	});
	return { gameId: [gameId, redirect?.toId ?? gameId] };
}

/** Omits failed rulebooks, which have no file. */
export function readUploadedRulebooks(
	{ models, transaction }: Database,
	uploadedBy: string,
): Promise<Omit<RulebookRow, "guide">[]> {
	return models.Rulebook.findAll({
		attributes: { exclude: ["guide"] },
		where: { uploadedBy, status: ["processing", "ready"] },
		order: ["createdAt"],
		transaction,
		raw: true,
	});
}

/** In reading order. */
export function readChunks(
	db: Database,
	where: { rulebookId: string; page?: number; position?: number[] },
): Promise<RulebookChunkRow[]> {
	return db.models.RulebookChunk.findAll({
		where,
		order: ["position"],
		transaction: db.transaction,
		raw: true,
	});
}

export async function insertChunks(
	db: Database,
	rulebookId: string,
	chunksJson: string,
	firstPosition = 0,
): Promise<void> {
	await db.query(
		`INSERT INTO rulebook_chunks (rulebook_id, position, page, heading, text, sentences, is_aside)
		SELECT $rulebookId, position + $firstPosition, page, heading, text, sentences, "isAside"
		FROM json_to_recordset($chunksJson)
			AS chunk(position integer, page integer, heading text, text text, sentences json, "isAside" boolean)`,
		{ rulebookId, chunksJson, firstPosition },
	);
}

/** The base games of `gameId`, and its expansions that are owned on the shelf. */
export async function listRelatedGameIds(
	db: Database,
	gameId: string,
	shelfId: string,
): Promise<string[]> {
	const rows = await db.query<{ id: string }>(
		`SELECT base_id AS id FROM game_expansions WHERE expansion_id = $gameId
		UNION ALL
		SELECT expansion_id FROM game_expansions JOIN shelf_items ON game_id = expansion_id
		WHERE base_id = $gameId AND shelf_id = $shelfId AND status = 'owned' AND NOT removed`,
		{ gameId, shelfId },
	);
	return rows.map(({ id }) => id);
}
