import type { CsvTable } from "@lidlift/core/csv/read-table";
import { readExportedCsv } from "@lidlift/core/export/read-csv";
import { toImportBatch } from "@lidlift/core/export/to-import-batch";
import type { ImportBatch } from "@lidlift/core/imports/batch";

/** Undefined unless the table is our games.csv or plays.csv. */
export function readOwnCsv(table: CsvTable): ImportBatch | undefined {
	const data = readExportedCsv(table);
	return data && toImportBatch(data);
}
