import type { ImportBatch } from "@lidlift/core/imports/batch";

export interface ArchivePhotos {
	/** Undefined for a photo that is missing, damaged or too large. */
	load(name: string): Promise<Buffer | undefined>;
	close(): void;
}

/** Undefined unless the zip is our own archive. */
export async function readOwnArchive(
	_path: string,
): Promise<ImportBatch | undefined> {
	return undefined;
}

export async function openArchivePhotos(_path: string): Promise<ArchivePhotos> {
	return { load: async () => undefined, close: () => undefined };
}
