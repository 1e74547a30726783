/** The layout of the cache. The reader of the previous layout stays, so that a device can upgrade offline. */
const CACHE_FORMAT = 2;

/** The name of the device value that holds the LostRecords, until the user sends or discards them. */
export const LOST_RECORDS_VALUE = "lost-records";

/** Keys, and beginnings of keys, in a profile's storage. */
export const storageKeys = {
	edits: "edit/",
	values: "value/",
	clock: "clock",
	everyCache: "cache/",
	cache: `cache/${CACHE_FORMAT}/`,
	cachedPlays: `cache/${CACHE_FORMAT}/plays/`,
	shelfPreview: `cache/${CACHE_FORMAT}/shelf-preview`,
} as const;
