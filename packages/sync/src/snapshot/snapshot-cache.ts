import type { Play } from "@lidlift/core/plays/schemas";
import { PART_NAMES } from "@lidlift/core/sync/part-names";
import type { Manifest, MonthOfPlays, Parts } from "@lidlift/core/sync/schemas";
import { storageKeys } from "../storage/keys";
import { parseStored } from "../storage/parse-stored";
import type { ProfileStorage } from "../storage/profile-storage";
import type { Snapshot } from "./snapshot";

export type ListedMonth = Manifest["months"][number];

/** Names the entries that make up the stored snapshot. Writing it is what replaces one snapshot by the next. */
export interface CacheIndex extends Pick<Snapshot, "etag" | "pulledAt"> {
	parts: Manifest["parts"];
	months: ListedMonth[] | null;
}

// About 1 MB, which parses within a frame. Each page is read by itself, so the screen stays alive in between.
const PLAYS_PER_PAGE = 1000;
const INDEX_KEY = `${storageKeys.cache}index`;

// A key holds its content's digest, so an entry is never overwritten and a crash can't mix two snapshots.
const partKey = (name: string, digest: string): string =>
	`${storageKeys.cache}${name}/${encodeURIComponent(digest)}`;

function pageKeys({ month, digest, count }: ListedMonth): string[] {
	return Array.from(
		{ length: Math.ceil(count / PLAYS_PER_PAGE) },
		(_, page) =>
			`${storageKeys.cachedPlays}${month}/${encodeURIComponent(digest)}/${page}`,
	);
}

function listed({ month, digest, plays }: MonthOfPlays): ListedMonth {
	return { month, digest, count: plays.length };
}

function pagesOf(months: readonly MonthOfPlays[]): [string, unknown][] {
	return months.flatMap((month) =>
		pageKeys(listed(month)).map((key, page): [string, unknown] => [
			key,
			month.plays.slice(page * PLAYS_PER_PAGE, (page + 1) * PLAYS_PER_PAGE),
		]),
	);
}

/** Returns false at the first entry that doesn't fit. The app then runs from memory, and the next pull retries. */
async function writeMissingEntries(
	storage: ProfileStorage,
	entries: Iterable<[string, unknown]>,
): Promise<boolean> {
	const storedKeys = new Set(await storage.keys(storageKeys.cache));
	try {
		for (const [key, value] of entries)
			if (!storedKeys.has(key)) await storage.write(key, JSON.stringify(value));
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

/** A damaged entry is removed, so that the next pull writes it anew. */
async function readEntry<Value>(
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
	return readEntry(storage, INDEX_KEY);
}

/** The parts with these digests, reading only those that are not held already. */
export async function readParts(
	storage: ProfileStorage,
	digests: Manifest["parts"],
	held: Parts | undefined,
): Promise<Parts | undefined> {
	const names = PART_NAMES.filter(
		(name) => held?.[name].digest !== digests[name],
	);
	const read = await Promise.all(
		names.map(async (name) => [
			name,
			await readEntry(storage, partKey(name, digests[name])),
		]),
	);
	if (read.some(([, part]) => !part)) return undefined;
	return { ...held, ...Object.fromEntries(read) } as Parts;
}

export async function readMonth(
	storage: ProfileStorage,
	wanted: ListedMonth,
): Promise<MonthOfPlays | undefined> {
	const plays: Play[] = [];
	for (const key of pageKeys(wanted)) {
		const page = await readEntry<Play[]>(storage, key);
		if (!page) return undefined;
		plays.push(...page);
	}
	return { month: wanted.month, digest: wanted.digest, plays };
}

/** Months are stored as they arrive, so that an interrupted pull can resume. */
export async function writeMonths(
	storage: ProfileStorage,
	months: readonly MonthOfPlays[],
): Promise<void> {
	await writeMissingEntries(storage, pagesOf(months));
}

/** Returns whether the whole snapshot fit. */
export async function writeSnapshot(
	storage: ProfileStorage,
	{ parts, months, etag, pulledAt }: Snapshot,
): Promise<boolean> {
	const entries = new Map([
		...PART_NAMES.map((name): [string, unknown] => [
			partKey(name, parts[name].digest),
			parts[name],
		]),
		...pagesOf(months ?? []),
	]);
	const digests = Object.fromEntries(
		PART_NAMES.map((name) => [name, parts[name].digest]),
	) as Manifest["parts"];
	const index = {
		parts: digests,
		months: months?.map(listed) ?? null,
		etag,
		pulledAt,
	};

	async function writeEntriesAndIndex(): Promise<boolean> {
		const hasAllEntries = await writeMissingEntries(storage, entries);
		return (await writeIndex(storage, index)) && hasAllEntries;
	}

	const isComplete = await writeEntriesAndIndex();
	const unusedKeys = (await storage.keys(storageKeys.everyCache)).filter(
		(key) => key !== INDEX_KEY && !entries.has(key),
	);
	await storage.remove(unusedKeys);
	if (isComplete || unusedKeys.length === 0) return isComplete;
	// Removing the previous snapshot freed space.
	return writeEntriesAndIndex();
}
