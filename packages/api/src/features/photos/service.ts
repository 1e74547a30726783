import { randomUUID } from "node:crypto";
import { trackTimestamps } from "@lidlift/core/edits/field-timestamps";
import type { Edit } from "../edits/apply-once";
import { createMembersOnlyError } from "../membership/is-member";
import { revisePlay } from "../plays/repository";
import { lockOwnPlay } from "../plays/service";
import { enforceStorageQuota } from "../stored-files/quota";

/** Gives one of the viewer's plays a JPEG from `encodePhoto`, and returns its new `photoId`. */
export async function storePhoto(
	{ db, viewer }: Pick<Edit, "db" | "viewer">,
	playId: string,
	jpeg: Uint8Array,
): Promise<string> {
	await db.models.PlayPhoto.upsert(
		{
			playId,
			profileId: viewer.id,
			jpeg: Buffer.from(jpeg),
			byteCount: jpeg.length,
		},
		{ transaction: db.transaction, returning: false },
	);
	await enforceStorageQuota(db, viewer);
	const photoId = randomUUID();
	await revisePlay(db, playId, { photoId });
	return photoId;
}

/** Locks the logger's play, and says whether this edit is the last word on its photo. */
async function claimPhoto(edit: Edit, playId: string): Promise<boolean> {
	const { stamps } = await lockOwnPlay(edit, playId);
	const timestamps = trackTimestamps(stamps, edit.stamp);
	if (!timestamps.claim("photo")) return false;
	await revisePlay(edit.db, playId, { stamps: timestamps.stamps });
	return true;
}

/** `jpeg` is null without a membership, because the upload is then not decoded. */
export async function setPhoto(
	edit: Edit,
	playId: string,
	jpeg: Uint8Array | null,
): Promise<void> {
	if (!(await claimPhoto(edit, playId))) return;
	if (!jpeg) throw createMembersOnlyError("Score photos are");
	await storePhoto(edit, playId, jpeg);
}

/** Needs no membership, so that a lapse leaves nobody stuck with a photo. */
export async function removePhoto(edit: Edit, playId: string): Promise<void> {
	if (!(await claimPhoto(edit, playId))) return;
	const { models, transaction } = edit.db;
	await models.PlayPhoto.destroy({ where: { playId }, transaction });
	await revisePlay(edit.db, playId, { photoId: null });
}
