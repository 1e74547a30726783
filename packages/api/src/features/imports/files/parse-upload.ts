import { isDeepStrictEqual } from "node:util";
import { serialize } from "node:v8";
import { LRUCache } from "lru-cache";
import type { MappingChoices } from "@lidlift/core/imports/mapping-schemas";
import { oncePerServer, type Context } from "../../../context";
import type { ParsedFile } from "./file-tasks";
import { runFileTask } from "./file-thread";
import type { SourceFile } from "./read-source-file";
import { withUpload } from "./uploads";

interface CacheEntry {
	choices: MappingChoices;
	parsedFile: ParsedFile;
}

const MAX_CACHE_BYTES = 32 * 1024 * 1024;
const CACHE_TTL_MS = 10 * 60_000;

/** Each upload's latest result, so that its preview, its validation and its job share one parse. */
const getCache = oncePerServer(
	() =>
		new LRUCache<string, CacheEntry>({
			maxSize: MAX_CACHE_BYTES,
			sizeCalculation: (entry) => serialize(entry).length,
			ttl: CACHE_TTL_MS,
			ttlAutopurge: true,
		}),
);

export function cacheParsedFile(
	context: Context,
	uploadId: string,
	entry: CacheEntry,
): void {
	getCache(context).set(uploadId, entry);
}

/** Only a spreadsheet has a mapping. Its job asks with the complete mapping, which includes the guesses. */
function matchesChoices(entry: CacheEntry, choices: MappingChoices): boolean {
	const { sheet } = entry.parsedFile.preview;
	return (
		!sheet ||
		isDeepStrictEqual(choices, entry.choices) ||
		isDeepStrictEqual(choices, sheet.mapping)
	);
}

/** The caller must have checked that the upload is the importer's. */
export async function parseUpload(
	context: Context,
	uploadId: string,
	{ choices, importer }: Omit<SourceFile, "path">,
	signal?: AbortSignal,
): Promise<ParsedFile> {
	const entry = getCache(context).get(uploadId);
	if (entry && matchesChoices(entry, choices)) return entry.parsedFile;

	const parsedFile = await withUpload(context.db, uploadId, (path) =>
		runFileTask(context, "parseFile", { path, choices, importer }, signal),
	);
	cacheParsedFile(context, uploadId, { choices, parsedFile });
	return parsedFile;
}
