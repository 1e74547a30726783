import type { MappingChoices } from "@lidlift/core/imports/mapping-schemas";
import { requestUnmatchedLookups } from "../games/link-by-external-id";
import { importItems } from "../items/import-items";
import type { Attempt } from "../jobs/attempt";
import { openArchive, readArchivePhoto } from "../own/read-own-archive";
import { importPhoto } from "../plays/import-photo";
import { importPlays } from "../plays/import-plays";
import { claimKeyedPlays } from "../plays/play-keys";
import { UNREADABLE_PHOTO } from "../skip-reasons";
import type { Turn } from "../turn";
import type { PhotoReference } from "./file-tasks";
import { takeParsedUpload, type ParsedUpload } from "./parse-upload";
import { readChunks, type SpoolSection } from "./spool";
import { withUpload } from "./uploads";

async function savePhotos(
	attempt: Attempt,
	path: string,
	{ spool, sections }: ParsedUpload,
): Promise<void> {
	const { context, profileId, jobId } = attempt;
	const archive = await openArchive(path);
	const total = sections.photos.recordCount;
	let done = 0;
	try {
		for await (const photos of readChunks<PhotoReference>(
			spool,
			sections.photos,
		)) {
			for (const { key, name, gameName } of photos) {
				const isKept = await importPhoto(
					context.db,
					{ profileId, jobId, key },
					() => readArchivePhoto(archive, name),
				);
				if (!isKept) attempt.summary.skip(UNREADABLE_PHOTO, gameName);
				await attempt.report("photos", { done: ++done, total });
			}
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
	const parsed = await takeParsedUpload(context, uploadId, { choices }, signal);
	const { spool, sections } = parsed;

	async function saveSection<T>(
		section: SpoolSection,
		saveRecords: (turn: Turn, records: T[]) => Promise<void>,
		name?: "games" | "plays",
	): Promise<void> {
		let done = 0;
		for await (const records of readChunks<T>(spool, section)) {
			done += records.length;
			await attempt.takeTurn(
				(turn) => saveRecords(turn, records),
				name && { name, done, total: section.recordCount, note: null },
			);
		}
	}

	try {
		attempt.summary.include(parsed.summary);
		await saveSection(sections.items, importItems, "games");
		await saveSection(sections.rowKeys, claimKeyedPlays);
		await saveSection(sections.plays, importPlays, "plays");
		if (sections.photos.recordCount > 0)
			await withUpload(context.db, uploadId, (path) =>
				savePhotos(attempt, path, parsed),
			);
	} finally {
		await spool.close();
	}
	await requestUnmatchedLookups(attempt);
}
