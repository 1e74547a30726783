import type { Game } from "@lidlift/core/games/schemas";
import { ApiError, notFound } from "@lidlift/core/http/api-error";
import type { Context } from "../../../context";
import { rateLimit } from "../../../rate-limits/rate-limit";
import { recountVotes } from "../../games/barcode-repository";
import { resolveGameIds } from "../../games/redirect-repository";
import { lockProfile } from "../../profile/lock-profile";
import { findBarcode } from "./find-barcode";

/** For one account. It allows for owning several editions. */
export const MAX_VOTES_PER_GAME = 5;

// Twice what scanning a 500-game shelf in one hour needs.
const voteRateLimit = rateLimit({
	name: "barcode-votes",
	times: 1_000,
	perMinutes: 60,
	excess: "You can link at most 1,000 barcodes an hour",
});

/** Records the viewer's one vote for `code`. A vote for a manual game applies to its maker only. */
export async function linkBarcode(
	context: Context,
	viewerId: string,
	code: string,
	gameId: string,
): Promise<Game> {
	await voteRateLimit.spend(context, viewerId);
	return context.db.inTransaction(async (db) => {
		const { transaction, models } = db;
		await lockProfile(db, viewerId);
		const currentIds = await resolveGameIds(db, viewerId, [gameId]);
		const game = await models.Game.findByPk(currentIds.get(gameId), {
			transaction,
		});
		if (!game || (game.isManual && game.createdBy !== viewerId))
			throw notFound("Game");

		const where = { profileId: viewerId, gameId: game.id };
		const votes = await models.BarcodeVote.findAll({ where, transaction });
		// A repeated vote keeps its row, whose time breaks ties.
		if (!votes.some((vote) => vote.code === code)) {
			if (votes.length >= MAX_VOTES_PER_GAME)
				throw new ApiError(
					409,
					"too_many_barcodes",
					`You can link at most ${MAX_VOTES_PER_GAME} barcodes to one game`,
				);
			await models.BarcodeVote.destroy({
				where: { code, profileId: viewerId },
				transaction,
			});
			await models.BarcodeVote.create({ ...where, code }, { transaction });
			await recountVotes(db, [code]);
		}
		return findBarcode(db, viewerId, code);
	});
}
