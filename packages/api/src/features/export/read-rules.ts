import { pick, uniq } from "es-toolkit";
import { toNamedGame } from "@lidlift/core/export/exported-games";
import type { NamedGame } from "@lidlift/core/export/format";
import type { ArchivePart } from "@lidlift/core/export/routes";
import {
	getRulebookFileName,
	type ExportedRulebook,
	type ExportedRules,
} from "@lidlift/core/export/rules-format";
import type { Database } from "@lidlift/db/database";
import { readGames } from "../games/repository";
import { readChunks, readUploadedRulebooks } from "../rules/repository";
import { isInPart } from "./archive-parts";

/** The rulebooks that the viewer uploaded and the questions that they asked. It has no text of a housemate's rulebook. */
export async function readRules(
	db: Database,
	viewerId: string,
	part: ArchivePart,
): Promise<ExportedRules> {
	const rulebookRows = await readUploadedRulebooks(db, viewerId);
	const questionRows = await db.models.RulesQuestion.findAll({
		where: { profileId: viewerId },
		order: ["createdAt"],
		raw: true,
	});
	const games = await readGames(
		db,
		viewerId,
		uniq([...rulebookRows, ...questionRows].map(({ gameId }) => gameId)),
	);
	const gamesById = new Map(games.map((game) => [game.id, toNamedGame(game)]));
	const getSharedFields = (row: { gameId: string; createdAt: Date }) => ({
		game: gamesById.get(row.gameId) as NamedGame,
		createdAt: row.createdAt.toISOString(),
	});

	const citations = questionRows.flatMap(({ passages }) => passages);
	const rulebooks: ExportedRulebook[] = [];
	for (const { id, name, ...row } of rulebookRows) {
		const chunks = await readChunks(db, {
			rulebookId: id,
			position: citations
				.filter(({ rulebookId }) => rulebookId === id)
				.map(({ position }) => position),
		});
		rulebooks.push({
			id,
			name,
			...getSharedFields(row),
			file: isInPart(id, part) ? getRulebookFileName(id) : null,
			passages: chunks.map((chunk) =>
				pick(chunk, ["position", "page", "text"]),
			),
		});
	}

	const rulebookIds = new Set<string | null>(rulebooks.map(({ id }) => id));
	const questions = questionRows.map(({ rulebookId, passages, ...row }) => ({
		...pick(row, ["question", "answer", "citedPages"]),
		...getSharedFields(row),
		rulebookId: rulebookIds.has(rulebookId) ? rulebookId : null,
		citations: passages
			.filter((citation) => rulebookIds.has(citation.rulebookId))
			.map((citation) => pick(citation, ["rulebookId", "position"])),
	}));
	return { rulebooks, questions };
}
