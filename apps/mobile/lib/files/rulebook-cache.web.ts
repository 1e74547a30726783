import { clear, createStore, delMany, get, keys, setMany } from "idb-keyval";
import type { CacheEntry } from "./rulebook-cache";

type Key = [rulebookId: string, item: number | "record"];

const store = createStore("lidlift-rulebooks", "pages");

function createImageUri(webp: ArrayBuffer): string {
	return URL.createObjectURL(new Blob([webp], { type: "image/webp" }));
}

export async function findCachedPage(
	rulebookId: string,
	page: number,
): Promise<string | undefined> {
	const webp = await get<ArrayBuffer>([rulebookId, page], store);
	return webp && createImageUri(webp);
}

export async function cachePage(
	rulebookId: string,
	page: number,
	webp: ArrayBuffer,
	recordJson: string,
): Promise<string> {
	const entries: [Key, unknown][] = [
		[[rulebookId, "record"], recordJson],
		[[rulebookId, page], webp],
	];
	// With the browser's storage full, the page is still shown.
	await setMany(entries, store).catch(() => undefined);
	return createImageUri(webp);
}

export async function listCacheEntries(): Promise<CacheEntry[]> {
	const allKeys = await keys<Key>(store);
	const recordKeys = allKeys.filter(([, item]) => item === "record");
	return Promise.all(
		recordKeys.map(async (key) => ({
			recordJson: (await get<string>(key, store)) ?? "null",
			cachedPages: allKeys.flatMap(([id, item]) =>
				id === key[0] && item !== "record" ? item : [],
			),
		})),
	);
}

export async function deleteCachedRulebook(rulebookId: string): Promise<void> {
	const allKeys = await keys<Key>(store);
	await delMany(
		allKeys.filter(([id]) => id === rulebookId),
		store,
	);
}

export function clearRulebookCache(): Promise<void> {
	return clear(store);
}
