import type { Game } from "@lidlift/core/games/schemas";
import { notFound } from "@lidlift/core/http/api-error";
import type { Database } from "@lidlift/db/database";
import { GAME_COLUMNS } from "../../games/game-columns";

/** A voter gets their own choice, and others the majority's. */
export async function findBarcode(
	db: Database,
	viewerId: string,
	code: string,
): Promise<Game> {
	const [game] = await db.query<Game>(
		`SELECT ${GAME_COLUMNS} FROM games g
		WHERE g.id = coalesce(
			(SELECT game_id FROM barcode_votes WHERE code = $code AND profile_id = $viewerId),
			(SELECT id FROM games WHERE barcodes <> '{}' AND barcodes @> ARRAY[$code::text])
		)`,
		{ viewerId, code },
	);
	if (!game) throw notFound("Barcode");
	return game;
}
