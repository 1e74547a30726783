import { posix } from "node:path";
import type { Readable } from "node:stream";
import { buffer, json as parseJsonStream } from "node:stream/consumers";
import { openPromise, type Entry } from "yauzl";
import { exportFiles } from "@lidlift/core/export/format";
import { readExportedRules } from "@lidlift/core/export/json";
import {
	RULES_FILE_NAME,
	type ExportedRules,
} from "@lidlift/core/export/rules-format";
import { ApiError, invalid, notFound } from "@lidlift/core/http/api-error";
import { tooLarge } from "@lidlift/core/http/too-large";
import { limits, MEGABYTE } from "@lidlift/core/limits";
import type { FileBatch } from "../files/source-file";
import { createNotArchiveError, streamOwnJson } from "./read-own-json";

export interface Archive {
	/** Each entry's unpacked size, by base name. */
	entrySizes: Map<string, number>;
	/** Undefined for a missing entry. Throws for one that unpacks to more than `maxBytes`. */
	openEntry(name: string, maxBytes: number): Promise<Readable | undefined>;
	close(): void;
}

// The zip's directory is held in memory. A member's whole storage holds about 20,000 photos.
const MAX_ENTRY_COUNT = 100_000;
const MAX_DIRECTORY_BYTES = 16 * MEGABYTE;
/** Enough for about 30,000 rules questions. */
const MAX_RULES_BYTES = 32 * MEGABYTE;

/** Entries go by their base name, because unpacking and zipping again puts them all in a directory. */
export async function openArchive(path: string): Promise<Archive> {
	const zip = await openPromise(path, { autoClose: false });
	const entries = new Map<string, Entry>();
	let directoryBytes = 0;
	try {
		for await (const entry of zip.eachEntry()) {
			directoryBytes +=
				entry.fileNameLength + entry.extraFieldLength + entry.fileCommentLength;
			if (
				zip.entryCount > MAX_ENTRY_COUNT ||
				directoryBytes > MAX_DIRECTORY_BYTES
			)
				throw invalid("This zip holds too many files to be a Lidlift export");
			entries.set(posix.basename(entry.fileName), entry);
		}
	} catch (error) {
		zip.close();
		throw error;
	}
	return {
		entrySizes: new Map(
			[...entries].map(([name, entry]) => [name, entry.uncompressedSize]),
		),
		async openEntry(name, maxBytes) {
			const entry = entries.get(posix.basename(name));
			if (!entry) return undefined;
			// yauzl holds an entry to its declared size, so this bounds what is unpacked.
			if (entry.uncompressedSize > maxBytes) throw tooLarge(name, maxBytes);
			return zip.openReadStreamPromise(entry);
		},
		close: () => zip.close(),
	};
}

export function toZipError(error: unknown): ApiError {
	return error instanceof ApiError
		? error
		: invalid("This zip is damaged or cut short. Export it again.");
}

export async function* readOwnArchive(path: string): AsyncGenerator<FileBatch> {
	let archive: Archive | undefined;
	try {
		archive = await openArchive(path);
		const json = await archive.openEntry(exportFiles.json, limits.archiveBytes);
		if (!json) throw createNotArchiveError();
		yield* streamOwnJson(json);
		yield { rules: await readArchiveRules(archive) };
	} catch (error) {
		throw toZipError(error);
	} finally {
		archive?.close();
	}
}

/** Throws an ApiError for a photo that is missing, damaged or too large. */
export async function readArchivePhoto(
	archive: Archive,
	name: string,
): Promise<Buffer> {
	const bytes = await archive
		.openEntry(name, limits.photoBytes)
		.then((stream) => stream && buffer(stream))
		.catch(() => undefined);
	if (!bytes) throw notFound("Photo");
	return bytes;
}

/** Throws an ApiError for an entry that is missing, damaged or larger than `maxBytes`. */
export async function* streamArchiveEntry(
	archive: Archive,
	name: string,
	maxBytes: number,
): AsyncGenerator<Buffer> {
	try {
		const stream = await archive.openEntry(name, maxBytes);
		if (!stream) throw notFound("File");
		yield* stream;
	} catch (error) {
		throw toZipError(error);
	}
}

/** Undefined for an archive with no rulebook and no question. */
async function readArchiveRules(
	archive: Archive,
): Promise<ExportedRules | undefined> {
	const stream = await archive.openEntry(RULES_FILE_NAME, MAX_RULES_BYTES);
	return stream && readExportedRules(await parseJsonStream(stream));
}
