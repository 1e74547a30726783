import { readFile, stat } from "node:fs/promises";
import { createInflate } from "node:zlib";
import { MEGABYTE } from "@lidlift/core/limits";

/** A page with this much content could not be parsed within an isolated process's memory. */
const MAX_INFLATED_BYTES = 128 * MEGABYTE;
const MAX_DEFLATE_RATIO = 1032;
/** A larger file can hold an attachment of `MAX_INFLATED_BYTES`, which PDFium never decodes. */
const MAX_CHECKED_FILE_BYTES = 8 * MEGABYTE;

/** Leaves out pictures, which reading the text does not decode. */
function* listStreams(pdf: Buffer): Generator<Buffer> {
	let offset = 0;
	for (const object of pdf.toString("latin1").split("endobj")) {
		const keyword = /stream\r?\n/.exec(object);
		if (keyword && !/\/Subtype\s*\/Image/.test(object.slice(0, keyword.index)))
			yield pdf.subarray(
				offset + keyword.index + keyword[0].length,
				offset + object.length,
			);
		offset += object.length + "endobj".length;
	}
}

async function isOversized(stream: Buffer): Promise<boolean> {
	if (stream.length * MAX_DEFLATE_RATIO < MAX_INFLATED_BYTES) return false;
	let byteCount = 0;
	return (
		createInflate({ chunkSize: MEGABYTE })
			.end(stream)
			.some((chunk: Buffer) => (byteCount += chunk.length) > MAX_INFLATED_BYTES)
			// The stream has another filter, or is encrypted.
			.catch(() => false)
	);
}

/** Finds a decompression bomb without storing its output. PDFium would take seconds to fill the memory of two processes with it. */
export async function hasOversizedStream(path: string): Promise<boolean> {
	if ((await stat(path)).size > MAX_CHECKED_FILE_BYTES) return false;
	for (const stream of listStreams(await readFile(path)))
		if (await isOversized(stream)) return true;
	return false;
}
