import { barcode } from "@lidlift/core/scan/schemas";
import type { Database } from "@lidlift/db/database";
import { countVotes } from "./count-votes";

interface BarcodeRow {
	barcode: string;
	externalId: number;
}

/**
 * Takes an operator's links, each as one vote, and answers how many codes it linked.
 * A code that fails its check, or whose game is not in the catalog, is left out.
 */
export function loadBarcodes(
	database: Database,
	rows: readonly BarcodeRow[],
): Promise<number> {
	const links = new Map<string, number>();
	for (const row of rows) {
		const code = barcode.safeParse(row.barcode).data;
		if (code && !links.has(code)) links.set(code, row.externalId);
	}
	return database.inTransaction(async (db) => {
		const votes = await db.query<{ code: string }>(
			`INSERT INTO barcode_votes (code, game_id)
			SELECT link.code, g.id
			FROM unnest($codes::text[], $externalIds::int[]) link (code, external_id)
			JOIN games g ON g.external_id = link.external_id AND NOT g.is_manual
			ON CONFLICT (code) WHERE profile_id IS NULL DO UPDATE SET game_id = excluded.game_id
			RETURNING code`,
			{ codes: [...links.keys()], externalIds: [...links.values()] },
		);
		await countVotes(
			db,
			votes.map((vote) => vote.code),
		);
		return votes.length;
	});
}
