import { deserialize } from "node:v8";
import { inflateSync } from "node:zlib";
import type { MappingChoices } from "@lidlift/core/imports/mapping-schemas";
import { requestUnmatchedLookups } from "../games/link-by-external-id";
import { importItems } from "../items/import-items";
import type { Attempt } from "../jobs/attempt";
import { openArchivePhotos } from "../own/read-own-archive";
import { importPhoto } from "../plays/import-photo";
import { importPlays } from "../plays/import-plays";
import { claimKeyedPlays } from "../plays/play-keys";
import { UNREADABLE_PHOTO } from "../skip-reasons";
import type { Turn } from "../turn";
import type { Packed, PackedFile } from "./file-tasks";
import { parseUpload } from "./parse-upload";
import { withUpload } from "./uploads";

async function saveChunks<T>(
	attempt: Attempt,
	{ total, chunks }: Packed,
	save: (turn: Turn, things: T[]) => Promise<void>,
	name?: "games" | "plays",
): Promise<void> {
	let done = 0;
	for (const chunk of chunks) {
		const things: T[] = deserialize(inflateSync(chunk));
		done += things.length;
		await attempt.takeTurn(
			(turn) => save(turn, things),
			name && { name, done, total, note: null },
		);
	}
}

async function savePhotos(
	attempt: Attempt,
	path: string,
	photos: PackedFile["photos"],
): Promise<void> {
	const { context, profileId, jobId } = attempt;
	const archive = await openArchivePhotos(path);
	try {
		for (const [index, { key, name, gameName }] of photos.entries()) {
			const isKept = await importPhoto(
				context.db,
				{ profileId, jobId, key },
				() => archive.load(name),
			);
			if (!isKept) attempt.summary.skip(UNREADABLE_PHOTO, gameName);
			await attempt.report("photos", { done: index + 1, total: photos.length });
		}
	} finally {
		archive.close();
	}
}

export async function importFile(
	attempt: Attempt,
	uploadId: string,
	choices: MappingChoices,
): Promise<void> {
	const { context, signal } = attempt;
	await attempt.report("read");
	const { packed } = await parseUpload(context, uploadId, { choices }, signal);
	attempt.summary.include(packed.summary);
	await saveChunks(attempt, packed.items, importItems, "games");
	await saveChunks(attempt, packed.rowKeys, claimKeyedPlays);
	await saveChunks(attempt, packed.plays, importPlays, "plays");
	if (packed.photos.length > 0)
		await withUpload(context.db, uploadId, (path) =>
			savePhotos(attempt, path, packed.photos),
		);
	await requestUnmatchedLookups(attempt);
}
