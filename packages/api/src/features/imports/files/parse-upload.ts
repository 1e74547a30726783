import { fstatSync } from "node:fs";
import { open, type FileHandle } from "node:fs/promises";
import { isDeepStrictEqual } from "node:util";
import { clamp } from "es-toolkit";
import { LRUCache } from "lru-cache";
import { ApiError } from "@lidlift/core/http/api-error";
import type { MappingChoices } from "@lidlift/core/imports/mapping-schemas";
import { MEGABYTE } from "@lidlift/core/limits";
import { oncePerServer, type Context } from "../../../context";
import { withTempFile } from "../../../temp-files";
import { createIsolatedRunner } from "../../../threads/isolated-process";
import type { ParsedFile } from "./file-tasks";
import type { SourceFile } from "./source-file";
import { withUpload } from "./uploads";

/** Its holder must close `spool`, or pass it to `cacheParsedUpload`. */
export interface ParsedUpload extends ParsedFile {
	choices: MappingChoices;
	/** Already unlinked, so closing it frees the disk space. */
	spool: FileHandle;
}

const MAX_CACHE_ENTRIES = 20;
const MAX_CACHED_SPOOL_BYTES = 512 * MEGABYTE;
const CACHE_TTL_MS = 10 * 60_000;

const runFileTask = createIsolatedRunner(
	"importFiles",
	() =>
		new ApiError(
			413,
			"too_large",
			"This file holds too much to read at once. Split it in two.",
		),
);

/** Each upload's latest result, so that its preview, its validation and its job share one parse. */
const getCache = oncePerServer((context) => {
	const cache = new LRUCache<string, ParsedUpload>({
		max: MAX_CACHE_ENTRIES,
		maxSize: MAX_CACHED_SPOOL_BYTES,
		// The cache would drop a larger entry without disposing of it.
		sizeCalculation: ({ spool }) =>
			clamp(fstatSync(spool.fd).size, 1, MAX_CACHED_SPOOL_BYTES),
		ttl: CACHE_TTL_MS,
		ttlAutopurge: true,
		dispose({ spool }, _uploadId, reason) {
			if (reason !== "delete") void spool.close();
		},
	});
	context.onClose(() =>
		Promise.all([...cache.values()].map(({ spool }) => spool.close())),
	);
	return cache;
});

export function cacheParsedUpload(
	context: Context,
	uploadId: string,
	parsed: ParsedUpload,
): void {
	getCache(context).set(uploadId, parsed);
}

/** A job asks with the complete mapping, which includes the guesses. */
function matchesChoices(
	parsed: ParsedUpload,
	choices: MappingChoices,
): boolean {
	return (
		isDeepStrictEqual(choices, parsed.choices) ||
		isDeepStrictEqual(choices, parsed.mapping)
	);
}

export function parseLocalFile(
	context: Context,
	file: SourceFile,
	signal?: AbortSignal,
): Promise<ParsedUpload> {
	return withTempFile([], async (spoolPath) => ({
		...(await runFileTask(
			context,
			"parseFile",
			{ ...file, spoolPath },
			signal,
		)),
		choices: file.choices,
		spool: await open(spoolPath),
	}));
}

/** Takes the upload's result out of the cache, or parses it. The caller must have checked that the upload is the importer's. */
export async function takeParsedUpload(
	context: Context,
	uploadId: string,
	options: Omit<SourceFile, "path">,
	signal?: AbortSignal,
): Promise<ParsedUpload> {
	const cached = getCache(context).get(uploadId);
	if (cached && matchesChoices(cached, options.choices)) {
		getCache(context).delete(uploadId);
		return cached;
	}
	const upload = await context.db.models.ImportUpload.findByPk(uploadId);
	const isBggDownload = upload?.source === "bgg";
	return withUpload(context.db, uploadId, (path) =>
		parseLocalFile(context, { ...options, path, isBggDownload }, signal),
	);
}
