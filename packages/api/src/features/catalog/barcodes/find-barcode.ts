import type { Game } from "@lidlift/core/games/schemas";
import { notFound } from "@lidlift/core/http/api-error";
import type { Database } from "@lidlift/db/database";
import { findWinningGameId } from "../../games/barcode-repository";
import { readGames } from "../../games/repository";

/** A voter gets their own choice, and others the majority's. */
export async function findBarcode(
	db: Database,
	viewerId: string,
	code: string,
): Promise<Game> {
	const ownVote = await db.models.BarcodeVote.findOne({
		where: { code, profileId: viewerId },
		transaction: db.transaction,
	});
	const gameId = ownVote?.gameId ?? (await findWinningGameId(db, code));
	const [game] = gameId ? await readGames(db, viewerId, [gameId]) : [];
	if (!game) throw notFound("Barcode");
	return game;
}
