import type { CsvTable } from "@lidlift/core/csv/read-table";
import type { ImportBatch } from "@lidlift/core/imports/batch";

/** Undefined unless the table is our games.csv or plays.csv. */
export function readOwnCsv(_table: CsvTable): ImportBatch | undefined {
	return undefined;
}
