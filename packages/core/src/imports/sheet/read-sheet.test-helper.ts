import { readTable } from "../../csv/read-table";
import type { ImportBatch } from "../batch";
import type { MappingChoices } from "../mapping-schemas";
import type { Importer } from "../people";
import type { SheetOutline } from "../preview-schemas";
import { rateHeader } from "./headings";
import { readSheet } from "./read-sheet";

/** Reads `text` with all its batches merged into one. */
export function readWholeSheet(
	text: string,
	choices: MappingChoices,
	importer?: Importer,
): { batch: ImportBatch; sheet: SheetOutline } {
	const reading = readSheet(readTable(text, rateHeader), choices, { importer });
	const batches = [...reading.batches];
	return {
		sheet: reading.sheet,
		batch: {
			items: batches.flatMap(({ items = [] }) => items),
			plays: batches.flatMap(({ plays = [] }) => plays),
			skipped: batches.flatMap(({ skipped = [] }) => skipped),
			remarks: batches.flatMap(({ remarks = [] }) => remarks),
		},
	};
}
