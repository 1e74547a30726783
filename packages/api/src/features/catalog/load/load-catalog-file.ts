import {
	readTable,
	rowsBelow,
	type CsvRow,
} from "@lidlift/core/csv/read-table";
import { externalId } from "@lidlift/core/games/schemas";
import { invalid } from "@lidlift/core/http/api-error";
import type { Database } from "@lidlift/db/database";
import { decodeText } from "../../../decode-text";
import { loadBarcodes } from "../barcodes/load-barcodes";
import { analyzeCatalog, disableIdleTimeout } from "../catalog-repository";
import {
	cellReader,
	findColumns,
	type CatalogColumns,
} from "./catalog-columns";
import { loadGameRows, type GameReport } from "./load-game-rows";
import { readId } from "./read-catalog-row";

export interface LoadReport {
	games?: GameReport;
	barcodes?: { linked: number; leftOut: number };
}

async function loadBarcodeRows(
	db: Database,
	rows: CsvRow[],
	columns: CatalogColumns,
): Promise<LoadReport["barcodes"]> {
	const given = rows
		.map((row) => cellReader(columns, row.cells))
		.filter((cell) => cell("barcode"));
	const linked = await loadBarcodes(
		db,
		given.flatMap((cell) => {
			const id = externalId.safeParse(readId(cell)).data;
			return id ? { barcode: cell("barcode"), externalId: id } : [];
		}),
	);
	return { linked, leftOut: given.length - linked };
}

/** Loads an operator's CSV of games, of barcodes or of both: all of it, or nothing. */
export async function loadCatalogFile(
	database: Database,
	bytes: Buffer,
): Promise<LoadReport> {
	const table = readTable(
		decodeText(bytes),
		(cells) => findColumns(cells).size,
	);
	const columns = findColumns(table.header?.cells ?? []);
	if (columns.has("bggId")) columns.delete("id");
	const hasBarcodes =
		columns.has("barcode") && (columns.has("bggId") || columns.has("id"));
	if (!columns.has("name") && !hasBarcodes) {
		throw invalid(
			'The file needs a header with a "name" column, or with "barcode" and "bggId"',
		);
	}
	const rows = rowsBelow(table, table.header?.number ?? 0);

	const report = await database.inTransaction(async (db) => {
		await disableIdleTimeout(db);
		const games = columns.has("name")
			? await loadGameRows(db, rows, columns)
			: undefined;
		if (!hasBarcodes || games?.ignoredIds) return { games };
		return { games, barcodes: await loadBarcodeRows(db, rows, columns) };
	});
	await analyzeCatalog(database);
	return report;
}
