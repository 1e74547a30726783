import { createReadStream } from "node:fs";
import { readFile, stat } from "node:fs/promises";
import { buffer } from "node:stream/consumers";
import { sumBy } from "es-toolkit";
import { readTable } from "@lidlift/core/csv/read-table";
import { exportFiles } from "@lidlift/core/export/format";
import { invalid } from "@lidlift/core/http/api-error";
import { tooLarge } from "@lidlift/core/http/too-large";
import { refuseOversize } from "@lidlift/core/imports/file-size";
import { rateHeader } from "@lidlift/core/imports/sheet/headings";
import { limits } from "@lidlift/core/limits";
import { decodeText } from "../../../decode-text";
import { readBgCatalog } from "../bgcatalog/read-bgcatalog";
import { readBgStats } from "../bgstats/read-bgstats";
import {
	openArchive,
	readOwnArchive,
	toZipError,
} from "../own/read-own-archive";
import { readOwnJson } from "../own/read-own-json";
import { normalizeDates } from "./normalize-dates";
import { readTableFile } from "./read-table-file";
import { readWorkbook } from "./read-workbook";
import type { FileContents, SourceFile } from "./source-file";

const ZIP_SIGNATURE = Buffer.from("PK\x03\x04");

function parseJson(text: string): unknown {
	try {
		return JSON.parse(text);
	} catch {
		throw invalid("This JSON file is damaged or cut short. Export it again.");
	}
}

function readJson(text: string): FileContents {
	const json = parseJson(text);
	normalizeDates(json);
	const ownBatch = readOwnJson(json);
	if (ownBatch) return { source: "lidlift", batches: [ownBatch], sheet: null };
	// BG Catalog's file has the keys that identify BG Stats', so it comes first.
	const catalogBatch = readBgCatalog(json);
	if (catalogBatch)
		return { source: "bgcatalog", batches: [catalogBatch], sheet: null };
	const batches = readBgStats(json);
	if (batches) return { source: "bgstats", batches, sheet: null };
	throw invalid(
		"This JSON file is not an export from BG Stats, BG Catalog or Lidlift.",
	);
}

function throwZipError(error: unknown): never {
	throw toZipError(error);
}

/** A zip is our own archive, a workbook, or another app's JSON backup with its images. */
async function readZip(file: SourceFile): Promise<FileContents> {
	const archive = await openArchive(file.path).catch(throwZipError);
	try {
		const { entrySizes } = archive;
		const names = [...entrySizes.keys()];
		if (entrySizes.has("workbook.xml")) {
			refuseOversize((await stat(file.path)).size, "text");
			const xmlBytes = sumBy(
				names.filter((name) => name.endsWith(".xml")),
				(name) => entrySizes.get(name) ?? 0,
			);
			if (xmlBytes > limits.importBytes)
				throw tooLarge("An unpacked workbook", limits.importBytes);
			return await readWorkbook(file);
		}
		if (
			names.some((name) => /^(content\.xml|workbook\.bin|.*\.iwa)$/.test(name))
		)
			throw invalid(
				"This kind of spreadsheet can't be read. Save it as .xlsx or CSV first.",
			);

		const [jsonName, ...otherJsonNames] = names.filter((name) =>
			/^[^.].*\.json$/.test(name),
		);
		const isForeignBackup =
			jsonName && jsonName !== exportFiles.json && otherJsonNames.length === 0;
		const json =
			isForeignBackup &&
			(await archive
				.openEntry(jsonName, limits.importBytes)
				.catch(throwZipError));
		if (json)
			return readJson(decodeText(await buffer(json).catch(throwZipError)));
		return {
			source: "lidlift",
			batches: readOwnArchive(file.path),
			sheet: null,
		};
	} finally {
		archive.close();
	}
}

/** Tells a file's kind by what it holds, whatever its name. */
export async function readSourceFile(file: SourceFile): Promise<FileContents> {
	const { path } = file;
	if (file.isBggDownload) {
		const batches = JSON.parse(await readFile(path, "utf8"));
		return { source: "bgg", batches, sheet: null };
	}
	if (ZIP_SIGNATURE.equals(await buffer(createReadStream(path, { end: 3 }))))
		return readZip(file);
	refuseOversize((await stat(path)).size, "text");

	const text = decodeText(await readFile(path));
	if (!/\S/.test(text)) throw invalid("This file is empty.");
	if (/^\s*(\{\s*["}]|\[\s*[{[\]"])/.test(text)) return readJson(text);
	if (/^\{\s*"\w+"\s*:/m.test(text.slice(0, 1_000)))
		throw invalid(
			"This JSON file has other text before its data. Export it again.",
		);
	if (/^\s*(%PDF|<\?xml|<!doctype|<html)|\0\0/i.test(text.slice(0, 1_000)))
		throw invalid(
			"This kind of file can't be read. If it is a spreadsheet, save it as CSV or .xlsx first.",
		);
	return readTableFile(readTable(text, rateHeader), file);
}
