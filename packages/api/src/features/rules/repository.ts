import type { Passage } from "@lidlift/core/rules/schemas";
import type { Database } from "@lidlift/db/database";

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

/** In reading order. */
export function readPassageTexts(
	db: Database,
	where: { rulebookId: string; page?: number; position?: number[] },
): Promise<Omit<Passage, "marks">[]> {
	return db.models.RulebookChunk.findAll({
		attributes: ["position", "page", "heading", "text"],
		where,
		order: ["position"],
		raw: true,
	});
}

export async function insertChunks(
	db: Database,
	rulebookId: string,
	chunksJson: string,
): Promise<void> {
	await db.query(
		`INSERT INTO rulebook_chunks (rulebook_id, position, page, heading, text, heading_terms, terms)
		SELECT $rulebookId, * FROM json_to_recordset($chunksJson)
			AS chunk(position integer, page integer, heading text, text text, "headingTerms" text, terms text)`,
		{ rulebookId, chunksJson },
	);
}
