import type { KeyValueStorage } from "../device";

/** One person's corner of the device's storage. Values may be of any length. */
export interface ProfileStorage {
	keys(prefix: string): Promise<string[]>;
	/** Undefined for a missing value, and empty for one that lacks a chunk. */
	read(keys: string[]): Promise<(string | undefined)[]>;
	write(key: string, text: string): Promise<void>;
	remove(keys: string[]): Promise<void>;
	/** Refuses every later write, so that work in flight can't put back what a wipe took. */
	seal(): void;
	wipe(): Promise<void>;
}

// At most 1.2 MB as UTF-8. Android can't read back an entry of 2 MB.
const CHUNK_LENGTH = 400_000;
const CHUNK_MARK = "#";

function toChunks(text: string): string[] {
	const chunks: string[] = [];
	for (let start = 0; start < text.length;) {
		let end = start + CHUNK_LENGTH;
		// Half an emoji would not survive being stored as UTF-8.
		if ((text.codePointAt(end - 1) ?? 0) > 0xffff) end -= 1;
		chunks.push(text.slice(start, end));
		start = end;
	}
	return chunks;
}

/** A value's own entry is "N:" and its first chunk, where N more chunks follow in KEY#1 to KEY#N. */
export function openProfileStorage(
	storage: KeyValueStorage,
	profileId: string,
): ProfileStorage {
	const root = `profile/${profileId}/`;
	const chunkKey = (key: string, index: number): string =>
		`${root}${key}${CHUNK_MARK}${index + 1}`;
	let sealed = false;

	async function entryKeys(): Promise<string[]> {
		return (await storage.keys())
			.filter((key) => key.startsWith(root))
			.map((key) => key.slice(root.length));
	}

	async function joinChunks(
		key: string,
		head: string | null | undefined,
	): Promise<string | undefined> {
		if (!head) return undefined;
		const colon = head.indexOf(":");
		const length = Number(head.slice(0, colon));
		const rest = length
			? await storage.getMany(
					Array.from({ length }, (_, index) => chunkKey(key, index)),
				)
			: [];
		if (rest.some((chunk) => !chunk)) return "";
		return head.slice(colon + 1) + rest.join("");
	}

	async function removeWhere(goes: (key: string) => boolean): Promise<void> {
		const going = (await entryKeys()).filter((key) =>
			goes(key.split(CHUNK_MARK)[0] ?? key),
		);
		if (going.length) await storage.removeMany(going.map((key) => root + key));
	}

	return {
		keys: async (prefix) =>
			(await entryKeys()).filter(
				(key) => key.startsWith(prefix) && !key.includes(CHUNK_MARK),
			),
		async read(keys) {
			if (!keys.length) return [];
			const heads = await storage.getMany(keys.map((key) => root + key));
			return Promise.all(keys.map((key, at) => joinChunks(key, heads[at])));
		},
		async write(key, text) {
			if (sealed) throw new Error("You have signed out");
			const [first = "", ...rest] = toChunks(text);
			await storage.setMany([
				...rest.map((chunk, index): [string, string] => [
					chunkKey(key, index),
					chunk,
				]),
				[root + key, `${rest.length}:${first}`],
			]);
		},
		async remove(keys) {
			const going = new Set(keys);
			if (going.size) await removeWhere((key) => going.has(key));
		},
		seal() {
			sealed = true;
		},
		wipe: () => removeWhere(() => true),
	};
}
