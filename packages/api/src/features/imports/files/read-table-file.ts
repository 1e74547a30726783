import type { CsvTable } from "@lidlift/core/csv/read-table";
import { readExportedCsv } from "@lidlift/core/export/read-csv";
import { readSheet } from "@lidlift/core/imports/sheet/read-sheet";
import type { FileContents, SourceFile } from "./source-file";

/** Reads a CSV file or a worksheet, either of which may be our own export. */
export function readTableFile(table: CsvTable, file: SourceFile): FileContents {
	const batches = readExportedCsv(table);
	if (batches) return { source: "lidlift", batches, sheet: null };
	return { source: "csv", ...readSheet(table, file.choices, file) };
}
