import { posix } from "node:path";
import { buffer, json } from "node:stream/consumers";
import { openPromise, type Entry, type ZipFile } from "yauzl";
import { exportFiles } from "@lidlift/core/export/format";
import { ApiError, invalid } from "@lidlift/core/http/api-error";
import type { ImportBatch } from "@lidlift/core/imports/batch";
import { limits, MEGABYTE } from "@lidlift/core/limits";
import { readOwnJson } from "./read-own-json";

export interface ArchivePhotos {
	/** Undefined for a photo that is missing, damaged or too large. */
	load(name: string): Promise<Buffer | undefined>;
	close(): void;
}

const MOST_ENTRIES = 200_000;

/** Entries go by their last name, because unpacking and zipping again puts them all in a folder. */
async function openArchive(
	path: string,
): Promise<{ zip: ZipFile; entries: Map<string, Entry> }> {
	const zip = await openPromise(path, { autoClose: false });
	try {
		if (zip.entryCount > MOST_ENTRIES)
			throw invalid("This zip holds too many files to be a Lidlift export");
		const entries = new Map<string, Entry>();
		for await (const entry of zip.eachEntry())
			entries.set(posix.basename(entry.fileName), entry);
		return { zip, entries };
	} catch (error) {
		zip.close();
		throw error;
	}
}

async function readData(path: string): Promise<unknown> {
	const { zip, entries } = await openArchive(path);
	try {
		const entry = entries.get(exportFiles.json);
		if (!entry) return undefined;
		// yauzl holds an entry to its declared size, so this bounds what is unpacked.
		if (entry.uncompressedSize > limits.importBytes) {
			throw new ApiError(
				413,
				"too_large",
				`${exportFiles.json} can be at most ${limits.importBytes / MEGABYTE} MB`,
			);
		}
		return await json(await zip.openReadStreamPromise(entry));
	} finally {
		zip.close();
	}
}

/** Undefined unless the zip is our own archive. */
export async function readOwnArchive(
	path: string,
): Promise<ImportBatch | undefined> {
	const data = await readData(path).catch((error: unknown) => {
		throw error instanceof ApiError
			? error
			: invalid("This zip is damaged or cut short. Export it again.");
	});
	return readOwnJson(data);
}

export async function openArchivePhotos(path: string): Promise<ArchivePhotos> {
	const { zip, entries } = await openArchive(path);
	return {
		async load(name) {
			const entry = entries.get(posix.basename(name));
			if (!entry || entry.uncompressedSize > limits.photoBytes)
				return undefined;
			return zip
				.openReadStreamPromise(entry)
				.then(buffer)
				.catch(() => undefined);
		},
		close: () => zip.close(),
	};
}
