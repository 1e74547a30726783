import type { FileHandle } from "node:fs/promises";
import { ApiError } from "@lidlift/core/http/api-error";
import { runPhotoTask } from "../../photos/run-photo-task";
import { storePhoto } from "../../photos/service";
import { STORAGE_FULL } from "../../stored-files/quota";
import type { PhotoReference } from "../files/file-tasks";
import { readChunks, type SpoolSection } from "../files/spool";
import type { Attempt } from "../jobs/attempt";
import {
	openArchive,
	readArchivePhoto,
	type Archive,
} from "../own/read-own-archive";
import { PHOTO_OVER_QUOTA, UNREADABLE_PHOTO } from "../skip-reasons";

/** Gives a play that an import made its photo, unless the play has had one. */
async function importPhoto(
	attempt: Attempt,
	archive: Archive,
	{ key, name }: PhotoReference,
): Promise<void> {
	const { context, profileId, signal } = attempt;
	const receipt = await context.db.models.ImportedPlay.findOne({
		where: { sourceKey: key, profileId, made: true, photoId: null },
		include: {
			association: "play",
			attributes: ["stamps"],
			where: { photoId: null, deleted: false },
		},
	});
	if (!receipt || receipt.play.stamps.photo) return;
	const source = await readArchivePhoto(archive, name);
	const jpeg = await runPhotoTask(context, "encodePhoto", source, signal);
	await attempt.saveChunk(async (scope) => {
		const photoId = await storePhoto(scope, receipt.playId, jpeg);
		await receipt.update({ photoId }, { transaction: scope.db.transaction });
	});
}

export async function importPhotos(
	attempt: Attempt,
	archivePath: string,
	spool: FileHandle,
	section: SpoolSection,
): Promise<void> {
	const archive = await openArchive(archivePath);
	const progress = { done: 0, total: section.recordCount };
	try {
		for await (const photos of readChunks<PhotoReference>(spool, section)) {
			for (const photo of photos) {
				await importPhoto(attempt, archive, photo).catch((error: unknown) => {
					if (!(error instanceof ApiError)) throw error;
					const reason =
						error.code === STORAGE_FULL ? PHOTO_OVER_QUOTA : UNREADABLE_PHOTO;
					attempt.summary.skip(reason, photo.gameName);
				});
				progress.done += 1;
				await attempt.report("photos", progress);
			}
		}
	} finally {
		archive.close();
	}
}
