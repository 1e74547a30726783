import { getCoverPhotoFileName } from "@lidlift/core/games/covers";
import { ApiError, notFound } from "@lidlift/core/http/api-error";
import { getShelfId } from "@lidlift/core/profile/shelf-id";
import {
	clearDanglingCovers,
	listDanglingCovers,
} from "../../games/cover-repository";
import { storeCoverPhoto } from "../../photos/cover-photos";
import { runPhotoTask } from "../../photos/run-photo-task";
import { STORAGE_FULL } from "../../stored-files/quota";
import { withUpload } from "../files/uploads";
import type { Attempt } from "../jobs/attempt";
import {
	openArchive,
	readArchivePhoto,
	type Archive,
} from "../own/read-own-archive";
import { PHOTO_OVER_QUOTA, UNREADABLE_PHOTO } from "../skip-reasons";

async function importCoverPhoto(
	attempt: Attempt,
	archive: Archive | undefined,
	photoId: string,
): Promise<void> {
	if (!archive) throw notFound("Photo");
	const source = await readArchivePhoto(
		archive,
		getCoverPhotoFileName(photoId),
	);
	const jpeg = await runPhotoTask(
		attempt.context,
		"encodeCoverPhoto",
		source,
		attempt.signal,
	);
	await attempt.saveChunk((scope) => storeCoverPhoto(scope, photoId, jpeg));
}

/** Stores the photos of the covers that were just imported. A cover whose photo fails is cleared, so that a later import fills it again. */
export async function importCoverPhotos(
	attempt: Attempt,
	uploadId: string,
): Promise<void> {
	const { db } = attempt.context;
	const shelfId = getShelfId(
		await db.models.Profile.findByPk(attempt.profileId, {
			rejectOnEmpty: true,
		}),
	);
	const covers = await listDanglingCovers(db, shelfId);
	if (covers.length === 0) return;
	await withUpload(db, uploadId, async (path) => {
		// The upload may be the archive's JSON alone.
		const archive = await openArchive(path).catch(() => undefined);
		try {
			for (const { photoId, gameName } of covers)
				await importCoverPhoto(attempt, archive, photoId).catch(
					(error: unknown) => {
						if (!(error instanceof ApiError)) throw error;
						attempt.summary.skip(
							error.code === STORAGE_FULL ? PHOTO_OVER_QUOTA : UNREADABLE_PHOTO,
							gameName,
						);
					},
				);
		} finally {
			archive?.close();
		}
	});
	await attempt.saveChunk((scope) => clearDanglingCovers(scope.db, [shelfId]));
}
