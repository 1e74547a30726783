import { Directory, File, Paths } from "expo-file-system";

export interface CacheEntry {
	recordJson: string;
	cachedPages: number[];
}

const RECORD_FILE_NAME = "rulebook.json";

// Not the cache directory, which the system may empty just before the pages are needed.
function getDirectory(...rulebookId: string[]): Directory {
	return new Directory(Paths.document, "rulebooks", ...rulebookId);
}

function getPageFile(rulebookId: string, page: number): File {
	return new File(getDirectory(rulebookId), `${page}.webp`);
}

/** Resolves to the image's URI. */
export async function findCachedPage(
	rulebookId: string,
	page: number,
): Promise<string | undefined> {
	const file = getPageFile(rulebookId, page);
	return file.exists ? file.uri : undefined;
}

/** Resolves to the image's URI. */
export async function cachePage(
	rulebookId: string,
	page: number,
	webp: ArrayBuffer,
	recordJson: string,
): Promise<string> {
	const directory = getDirectory(rulebookId);
	directory.create({ intermediates: true, idempotent: true });
	new File(directory, RECORD_FILE_NAME).write(recordJson);
	const file = getPageFile(rulebookId, page);
	file.write(new Uint8Array(webp));
	return file.uri;
}

export async function listCacheEntries(): Promise<CacheEntry[]> {
	const root = getDirectory();
	return (root.exists ? root.list() : []).flatMap(({ name: rulebookId }) => {
		const directory = getDirectory(rulebookId);
		const record = new File(directory, RECORD_FILE_NAME);
		if (!record.exists) return [];
		const cachedPages = directory
			.list()
			.map(({ name }) => parseInt(name, 10))
			.filter(Number.isInteger);
		return { recordJson: record.textSync(), cachedPages };
	});
}

export async function deleteCachedRulebook(rulebookId: string): Promise<void> {
	const directory = getDirectory(rulebookId);
	if (directory.exists) directory.delete();
}

export async function clearRulebookCache(): Promise<void> {
	const root = getDirectory();
	if (root.exists) root.delete();
}
