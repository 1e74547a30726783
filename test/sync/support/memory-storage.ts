import type { KeyValueStorage } from "@lidlift/sync/device";

const ANDROID_ENTRY_BYTES = 2 * 1024 * 1024;

const sizeOf = (entries: Map<string, string>) =>
	[...entries.values()].reduce((sum, text) => sum + text.length, 0);

/** Keeps text as UTF-8 and limits an entry's size, as Android does. Lower `room` to fill it up. */
export function memoryStorage(stored: Record<string, string> = {}) {
	const entries = new Map(Object.entries(stored));
	const disk = { entries, room: Infinity, used: () => sizeOf(entries) };
	return Object.assign(disk, {
		keys: async () => [...entries.keys()],
		getMany: async (keys) => keys.map((key) => entries.get(key)),
		async setMany(written) {
			if (sizeOf(new Map([...entries, ...written])) > disk.room)
				throw new Error("The disk is full");
			if (
				written.some(
					([, text]) => Buffer.byteLength(text) > ANDROID_ENTRY_BYTES,
				)
			)
				throw new Error("The entry is too big");
			for (const [key, text] of written)
				entries.set(key, Buffer.from(text).toString());
		},
		async removeMany(keys) {
			for (const key of keys) entries.delete(key);
		},
	} satisfies KeyValueStorage);
}
