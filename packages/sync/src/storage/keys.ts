/** Raise it when a cached shape changes. Devices then drop their cache and pull afresh. */
const CACHE_FORMAT = 1;

/** Keys, and beginnings of keys, in a profile's storage. */
export const storageKeys = {
	edits: "edit/",
	values: "value/",
	clock: "clock",
	everyCache: "cache/",
	cache: `cache/${CACHE_FORMAT}/`,
	cachedPlays: `cache/${CACHE_FORMAT}/plays/`,
} as const;
