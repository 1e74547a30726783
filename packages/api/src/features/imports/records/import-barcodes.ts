import { barcode } from "@lidlift/core/scan/schemas";
import { MAX_VOTES_PER_GAME } from "../../catalog/barcodes/link-barcode";
import type { ChunkScope } from "../chunk-scope";
import { matchGames } from "../games/match-games";
import { createOccurrenceCounter } from "../occurrence-counter";
import type { CleanRecord } from "../prepare/prepare-batch";

/** Links barcodes only to the viewer's manual games. A vote for a catalog game counts for everyone, and a file's values never do. */
export async function importBarcodes(
	scope: ChunkScope,
	sources: CleanRecord[],
): Promise<void> {
	const { db, viewer, jobId, summary } = scope;
	const { models, transaction } = db;
	const links = sources.map(({ fields, games }) => ({
		code: barcode.safeParse(fields.code).data,
		game: Object.values(games)[0],
	}));
	const manualGames = links.flatMap(({ game }) => (game?.isManual ? game : []));
	const getGameId = await matchGames(scope, manualGames);
	const ownGames = await models.Game.findAll({
		where: {
			id: manualGames.map(getGameId),
			isManual: true,
			createdBy: viewer.id,
		},
		transaction,
	});
	const ownGameIds = new Set(ownGames.map(({ id }) => id));
	const storedVotes = await models.BarcodeVote.findAll({
		where: { profileId: viewer.id },
		transaction,
		raw: true,
	});
	const linkedCodes = new Set(storedVotes.map(({ code }) => code));
	const countVote = createOccurrenceCounter();
	for (const { gameId } of storedVotes) countVote(gameId);

	const votes = [];
	for (const { code, game } of links) {
		if (code && linkedCodes.has(code)) continue;
		const gameId = game?.isManual ? getGameId(game) : "";
		if (
			!code ||
			!ownGameIds.has(gameId) ||
			countVote(gameId) > MAX_VOTES_PER_GAME
		) {
			summary.skip(
				"Barcodes that you have to scan again to link",
				game?.name ?? null,
			);
			continue;
		}
		linkedCodes.add(code);
		votes.push({ code, gameId, profileId: viewer.id, importJobId: jobId });
	}
	await models.BarcodeVote.bulkCreate(votes, { transaction });
}
