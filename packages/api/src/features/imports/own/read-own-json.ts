import { readExportedJson } from "@lidlift/core/export/json";
import { toImportBatch } from "@lidlift/core/export/to-import-batch";
import type { ImportBatch } from "@lidlift/core/imports/batch";

/** Undefined unless the JSON is our own export. */
export function readOwnJson(json: unknown): ImportBatch | undefined {
	const data = readExportedJson(json);
	return data && toImportBatch(data);
}
