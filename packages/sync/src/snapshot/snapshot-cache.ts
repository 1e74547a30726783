import type { SetName } from "@lidlift/core/sync/record-sets";
import { storageKeys } from "../storage/keys";
import { parseStored } from "../storage/parse-stored";
import type { ProfileStorage } from "../storage/profile-storage";
import type { Page } from "./pages";
import type { CachedSets, Snapshot } from "./snapshot";

/** Lists the pages of the stored snapshot. Writing it replaces one snapshot with the next atomically. */
export interface CacheIndex extends Omit<Snapshot, "sets" | "isStorageFull"> {
	pageDigests: Partial<Record<string, number[]>>;
}

const INDEX_KEY = `${storageKeys.cache}index`;

const getSetPrefix = (name: string): string => `${storageKeys.cache}${name}/`;

// A key contains its page's digest, so an entry is never overwritten and a crash can't mix two snapshots.
const getPageKey = (name: string, digest: number): string =>
	getSetPrefix(name) + digest;

/** Returns false at the first page that doesn't fit. The app then runs from memory, and the next pull retries. */
async function writeMissingPages(
	storage: ProfileStorage,
	pagesByKey: Iterable<[string, Page]>,
): Promise<boolean> {
	const storedKeys = new Set(await storage.keys(storageKeys.cache));
	try {
		for (const [key, page] of pagesByKey)
			if (!storedKeys.has(key)) await storage.write(key, JSON.stringify(page));
		return true;
	} catch {
		return false;
	}
}

async function writeIndex(
	storage: ProfileStorage,
	index: CacheIndex,
): Promise<boolean> {
	try {
		await storage.write(INDEX_KEY, JSON.stringify(index));
		return true;
	} catch {
		// The previous snapshot lacks the acknowledged edits that are about to leave the queue, so it must not load.
		await storage.remove([INDEX_KEY]);
		return false;
	}
}

/** One request to storage. A corrupt entry is removed, so that the next pull writes it again. */
async function readCacheEntries<Value>(
	storage: ProfileStorage,
	keys: string[],
): Promise<(Value | undefined)[]> {
	const texts = await storage.read(keys);
	const values = texts.map((text) => parseStored<Value>(text));
	await storage.remove(
		keys.filter((_, index) => texts[index] !== undefined && !values[index]),
	);
	return values;
}

export async function readCacheEntry<Value>(
	storage: ProfileStorage,
	key: string,
): Promise<Value | undefined> {
	const [value] = await readCacheEntries<Value>(storage, [key]);
	return value;
}

export function readIndex(
	storage: ProfileStorage,
): Promise<CacheIndex | undefined> {
	return readCacheEntry(storage, INDEX_KEY);
}

/** Reads the sets in `names`, reusing the pages that `loaded` has. Undefined if a page is evicted or corrupt. */
export async function readSets(
	storage: ProfileStorage,
	{ pageDigests }: CacheIndex,
	names: readonly SetName[],
	loaded: CachedSets = {},
): Promise<CachedSets | undefined> {
	const sets: CachedSets = {};

	async function readSet(name: SetName): Promise<void> {
		const digests = pageDigests[name] ?? [];
		const pagesByDigest = new Map<number, Page | undefined>(
			loaded[name]?.map((page) => [page.digest, page]),
		);
		const missingDigests = digests.filter(
			(digest) => !pagesByDigest.has(digest),
		);
		// A screen is in use while plays load, so the UI thread must run between their pages.
		const batchSize = name === "plays" ? 1 : missingDigests.length;
		while (missingDigests.length > 0) {
			const batch = missingDigests.splice(0, batchSize);
			const keys = batch.map((digest) => getPageKey(name, digest));
			const batchPages = await readCacheEntries<Page>(storage, keys);
			batch.forEach((digest, index) =>
				pagesByDigest.set(digest, batchPages[index]),
			);
		}
		const pages = digests.map((digest) => pagesByDigest.get(digest));
		if (pages.every((page) => page !== undefined)) sets[name] = pages;
	}

	await Promise.all(names.map(readSet));
	return names.every((name) => sets[name]) ? sets : undefined;
}

export async function readNewestPlays(
	storage: ProfileStorage,
	{ pageDigests }: CacheIndex,
): Promise<Page | undefined> {
	const digest = pageDigests.plays?.[0];
	return digest === undefined
		? undefined
		: readCacheEntry(storage, getPageKey("plays", digest));
}

/** Stores a `page` of an unfinished pull, which no index lists. The next snapshot removes it. */
export function writeProgress(
	storage: ProfileStorage,
	name: SetName,
	page: Page,
): Promise<boolean> {
	return writeMissingPages(storage, [[getPageKey(name, page.digest), page]]);
}

/** The `loaded` pages of a set, followed by its other stored pages, for a pull to resume from. */
export async function readProgress(
	storage: ProfileStorage,
	name: SetName,
	loaded: readonly Page[] = [],
): Promise<Page[]> {
	const keys = new Set(await storage.keys(getSetPrefix(name)));
	for (const { digest } of loaded) keys.delete(getPageKey(name, digest));
	const pages = [...loaded];
	for (const key of keys) {
		const page = await readCacheEntry<Page>(storage, key);
		if (page) pages.push(page);
	}
	return pages;
}

/** Returns whether the whole snapshot fit. */
export async function writeSnapshot(
	storage: ProfileStorage,
	{ sets, etag, pulledAt, restoredAt }: Snapshot,
): Promise<boolean> {
	const index: CacheIndex = { pageDigests: {}, etag, pulledAt, restoredAt };
	const pagesByKey = new Map<string, Page>();
	for (const [name, pages] of Object.entries(sets)) {
		index.pageDigests[name] = pages.map(({ digest }) => digest);
		for (const page of pages)
			pagesByKey.set(getPageKey(name, page.digest), page);
	}

	async function writePagesAndIndex(): Promise<boolean> {
		const hasAllPages = await writeMissingPages(storage, pagesByKey);
		return (await writeIndex(storage, index)) && hasAllPages;
	}

	const isComplete = await writePagesAndIndex();
	const unusedKeys = (await storage.keys(storageKeys.everyCache)).filter(
		(key) =>
			key !== INDEX_KEY &&
			key !== storageKeys.shelfPreview &&
			!pagesByKey.has(key),
	);
	await storage.remove(unusedKeys);
	if (isComplete || unusedKeys.length === 0) return isComplete;
	// Removing the previous snapshot freed space.
	return writePagesAndIndex();
}
