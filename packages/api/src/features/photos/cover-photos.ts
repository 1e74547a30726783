import { covers } from "@lidlift/core/games/covers";
import type { Job } from "../../jobs/define-job";
import { updateRecord } from "../collections/service";
import type { Edit } from "../edits/apply-once";
import { deleteUnusedCoverPhotos } from "../games/cover-repository";
import { enforceStorageQuota } from "../stored-files/quota";

/** Call it after a cover references `id`. Devices cache a photo by its id, so an existing one is never overwritten. */
export async function storeCoverPhoto(
	{ db, viewer }: Pick<Edit, "db" | "viewer">,
	id: string,
	jpeg: Uint8Array,
): Promise<void> {
	await db.models.CoverPhoto.bulkCreate(
		[
			{
				id,
				profileId: viewer.id,
				jpeg: Buffer.from(jpeg),
				byteCount: jpeg.length,
			},
		],
		{ transaction: db.transaction, ignoreDuplicates: true, returning: false },
	);
	await enforceStorageQuota(db, viewer);
}

export async function setCoverPhoto(
	edit: Edit,
	{ id, photoId }: { id: string; photoId: string },
	jpeg: Uint8Array,
): Promise<void> {
	await deleteUnusedCoverPhotos(edit.db, edit.viewer.id);
	await updateRecord(edit, covers, { params: { id }, body: { photoId } });
	await storeCoverPhoto(edit, photoId, jpeg);
}

export const deleteUnusedCoverPhotosJob: Job<object> = {
	name: "delete-unused-cover-photos",
	schedule: "43 * * * *",
	run: ({ db }) => deleteUnusedCoverPhotos(db),
};
