import { createReadStream } from "node:fs";
import { readFile, stat } from "node:fs/promises";
import { buffer } from "node:stream/consumers";
import { readTable } from "@lidlift/core/csv/read-table";
import { readExportedCsv } from "@lidlift/core/export/read-csv";
import { invalid } from "@lidlift/core/http/api-error";
import type { ImportBatch } from "@lidlift/core/imports/batch";
import { refuseOversize } from "@lidlift/core/imports/file-size";
import type { ImportSource } from "@lidlift/core/imports/job-schemas";
import type { MappingChoices } from "@lidlift/core/imports/mapping-schemas";
import type { SheetOutline } from "@lidlift/core/imports/preview-schemas";
import { rateHeader } from "@lidlift/core/imports/sheet/headings";
import { readSheet } from "@lidlift/core/imports/sheet/read-sheet";
import type { Importer } from "@lidlift/core/imports/sheet/survey-players";
import { decodeText } from "../../../decode-text";
import { readBgStats } from "../bgstats/read-bgstats";
import { readOwnArchive } from "../own/read-own-archive";
import { readOwnJson } from "../own/read-own-json";

export interface SourceFile {
	path: string;
	choices: MappingChoices;
	/** To guess which player they are. */
	importer?: Importer;
}

interface Reading {
	source: ImportSource;
	batches: Iterable<ImportBatch> | AsyncIterable<ImportBatch>;
	sheet: SheetOutline | null;
}

const ZIP_SIGNATURE = Buffer.from("PK\x03\x04");

function parseJson(text: string): unknown {
	try {
		return JSON.parse(text);
	} catch {
		throw invalid("This JSON file is damaged or cut short. Export it again.");
	}
}

function readJson(text: string): Reading {
	const json = parseJson(text);
	const ownBatch = readOwnJson(json);
	if (ownBatch) return { source: "lidlift", batches: [ownBatch], sheet: null };
	const batch = readBgStats(json);
	if (batch) return { source: "bgstats", batches: [batch], sheet: null };
	throw invalid("This JSON file is not an export from BG Stats or Lidlift.");
}

/** Tells a file's kind by what it holds, whatever its name. */
export async function readSourceFile({
	path,
	choices,
	importer,
}: SourceFile): Promise<Reading> {
	if (ZIP_SIGNATURE.equals(await buffer(createReadStream(path, { end: 3 }))))
		return { source: "lidlift", batches: readOwnArchive(path), sheet: null };
	refuseOversize((await stat(path)).size, "text");

	const text = decodeText(await readFile(path));
	if (!/\S/.test(text)) throw invalid("This file is empty.");
	if (/^\s*(\{\s*["}]|\[\s*[{[\]"])/.test(text)) return readJson(text);
	if (/^\s*(%PDF|<\?xml|<!doctype|<html)|\0\0/i.test(text.slice(0, 1_000)))
		throw invalid(
			"This file is neither CSV nor JSON. If it is a spreadsheet, save it as CSV first.",
		);
	const table = readTable(text, rateHeader);
	const batches = readExportedCsv(table);
	if (batches) return { source: "lidlift", batches, sheet: null };
	return { source: "csv", ...readSheet(table, choices, importer) };
}
