import { memoizeByIdentity } from "@lidlift/core/memoize-by-identity";
import { getDigest } from "@lidlift/core/sync/digests";
import type { SetName } from "@lidlift/core/sync/record-sets";
import { storageKeys } from "../storage/keys";
import { parseStored } from "../storage/parse-stored";
import type { ProfileStorage } from "../storage/profile-storage";
import type { CachedRecord, CachedSets, Snapshot } from "./snapshot";

type Page = readonly CachedRecord[];

/** Lists the pages of the stored snapshot. Writing it replaces one snapshot with the next atomically. */
export interface CacheIndex extends Omit<Snapshot, "sets" | "isStorageFull"> {
	pageDigests: Partial<Record<string, number[]>>;
}

// About 1 MB of plays, which parses within a frame.
const MAX_PAGE_LENGTH = 1000;
const MEAN_PAGE_LENGTH = 509;
const INDEX_KEY = `${storageKeys.cache}index`;

const getSetPrefix = (name: string): string => `${storageKeys.cache}${name}/`;

// A key contains its page's digest, so an entry is never overwritten and a crash can't mix two snapshots.
const getPageKey = (name: string, digest: number): string =>
	getSetPrefix(name) + digest;

/** By digest, in order. Versions decide where a page ends, so inserting a record does not shift the later pages. */
const splitIntoPages = memoizeByIdentity((records: Page) => {
	const pages = new Map<number, Page>();
	let startIndex = 0;
	records.forEach(([version], index) => {
		const endIndex = index + 1;
		const isPageEnd =
			version % MEAN_PAGE_LENGTH === 0 ||
			endIndex - startIndex === MAX_PAGE_LENGTH ||
			endIndex === records.length;
		if (!isPageEnd) return;
		const page = records.slice(startIndex, endIndex);
		pages.set(getDigest(page), page);
		startIndex = endIndex;
	});
	return pages;
});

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

/** A corrupt entry is removed, so that the next pull writes it again. */
export async function readCacheEntry<Value>(
	storage: ProfileStorage,
	key: string,
): Promise<Value | undefined> {
	const [text] = await storage.read([key]);
	const value = parseStored<Value>(text);
	if (text !== undefined && !value) await storage.remove([key]);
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
		const loadedPages = splitIntoPages(loaded[name] ?? []);
		const records: CachedRecord[] = [];
		// One page at a time, so that the UI thread runs in between.
		for (const digest of pageDigests[name] ?? []) {
			const page =
				loadedPages.get(digest) ??
				(await readCacheEntry<Page>(storage, getPageKey(name, digest)));
			if (!page) return;
			records.push(...page);
		}
		sets[name] = records;
	}

	await Promise.all(names.map(readSet));
	return names.every((name) => sets[name]) ? sets : undefined;
}

/** Stores the `records` of an unfinished pull as a page that no index lists. The next snapshot removes it. */
export function writeProgress(
	storage: ProfileStorage,
	name: SetName,
	records: Page,
): Promise<boolean> {
	return writeMissingPages(storage, [
		[getPageKey(name, getDigest(records)), records],
	]);
}

/** The `loaded` records of a set, followed by those of its other stored pages, for a pull to resume from. */
export async function readProgress(
	storage: ProfileStorage,
	name: SetName,
	loaded: Page = [],
): Promise<CachedRecord[]> {
	const keys = new Set(await storage.keys(getSetPrefix(name)));
	for (const digest of splitIntoPages(loaded).keys())
		keys.delete(getPageKey(name, digest));
	const records = [...loaded];
	for (const key of keys)
		records.push(...((await readCacheEntry<Page>(storage, key)) ?? []));
	return records;
}

/** Returns whether the whole snapshot fit. */
export async function writeSnapshot(
	storage: ProfileStorage,
	{ sets, etag, pulledAt, restoredAt }: Snapshot,
): Promise<boolean> {
	const index: CacheIndex = { pageDigests: {}, etag, pulledAt, restoredAt };
	const pagesByKey = new Map<string, Page>();
	for (const [name, records] of Object.entries(sets)) {
		const pages = splitIntoPages(records);
		index.pageDigests[name] = [...pages.keys()];
		for (const [digest, page] of pages)
			pagesByKey.set(getPageKey(name, digest), page);
	}

	async function writePagesAndIndex(): Promise<boolean> {
		const hasAllPages = await writeMissingPages(storage, pagesByKey);
		return (await writeIndex(storage, index)) && hasAllPages;
	}

	const isComplete = await writePagesAndIndex();
	const unusedKeys = (await storage.keys(storageKeys.everyCache)).filter(
		(key) => key !== INDEX_KEY && !pagesByKey.has(key),
	);
	await storage.remove(unusedKeys);
	if (isComplete || unusedKeys.length === 0) return isComplete;
	// Removing the previous snapshot freed space.
	return writePagesAndIndex();
}
