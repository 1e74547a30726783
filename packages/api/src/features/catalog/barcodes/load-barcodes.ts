import { barcode } from "@lidlift/core/scan/schemas";
import type { Database } from "@lidlift/db/database";
import {
	recountVotes,
	saveOperatorVotes,
} from "../../games/barcode-repository";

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
		const codes = await saveOperatorVotes(db, links);
		await recountVotes(db, codes);
		return codes.length;
	});
}
