import type { Profile } from "@lidlift/core/profile/schemas";
import { getShelfId } from "@lidlift/core/profile/shelf-id";
import type { Database } from "@lidlift/db/database";
import { FRIEND_IDS } from "../visibility/repository";

/** A shelf shows only its own members' photos, so knowing a photo's id gives nobody else access. */
export const IS_PHOTO_OF_COVER = `
	photo.id = cover.photo_id
	AND cover.shelf_id IN (photo.profile_id, (SELECT household_id FROM profiles WHERE id = photo.profile_id))`;
const IS_USED = `EXISTS (SELECT FROM covers cover WHERE ${IS_PHOTO_OF_COVER})`;
const IS_DANGLING = `cover.photo_id IS NOT NULL AND NOT EXISTS (SELECT FROM cover_photos photo WHERE ${IS_PHOTO_OF_COVER})`;

/** Null unless it is the cover of a game on the viewer's shelves, or of one that a friend owns. */
export async function readCoverPhoto(
	db: Database,
	viewer: Profile,
	photoId: string,
): Promise<Buffer | null> {
	const [photo] = await db.query<{ jpeg: Buffer }>(
		`SELECT photo.jpeg FROM cover_photos photo JOIN covers cover ON ${IS_PHOTO_OF_COVER}
		WHERE photo.id = $photoId AND (
			cover.shelf_id IN ($viewerId, $shelfId)
			OR cover.shelf_id IN (SELECT coalesce(household_id, id) FROM profiles WHERE id IN (${FRIEND_IDS}))
			AND EXISTS (
				SELECT FROM shelf_items
				WHERE shelf_id = cover.shelf_id AND game_id = cover.game_id AND status = 'owned' AND NOT removed
			)
		) LIMIT 1`,
		{ photoId, viewerId: viewer.id, shelfId: getShelfId(viewer) },
	);
	return photo?.jpeg ?? null;
}

export async function sumCoverPhotoBytes(
	db: Database,
	profileId: string,
): Promise<number | null> {
	const [row] = await db.query<{ byteCount: number | null }>(
		`SELECT sum(byte_count)::float8 AS "byteCount" FROM cover_photos photo WHERE profile_id = $profileId AND ${IS_USED}`,
		{ profileId },
	);
	return row?.byteCount ?? null;
}

/** Of one profile, or of everyone. A removed photo stays until then, so that Undo can restore it. */
export async function deleteUnusedCoverPhotos(
	db: Database,
	profileId?: string,
): Promise<void> {
	await db.query(
		`DELETE FROM cover_photos photo WHERE ($profileId::uuid IS NULL OR profile_id = $profileId) AND NOT ${IS_USED}`,
		{ profileId: profileId ?? null },
	);
}

/** The shelf's covers whose photo none of its members has. */
export function listDanglingCovers(
	db: Database,
	shelfId: string,
): Promise<{ photoId: string; gameId: string; gameName: string }[]> {
	return db.query(
		`SELECT cover.photo_id AS "photoId", g.id AS "gameId", g.name AS "gameName"
		FROM covers cover JOIN games g ON g.id = cover.game_id
		WHERE cover.shelf_id = $shelfId AND ${IS_DANGLING}`,
		{ shelfId },
	);
}

/** Removes the timestamp too, so that the blank does not count as an edit. */
export async function clearDanglingCovers(
	db: Database,
	shelfIds: string[],
): Promise<void> {
	await db.query(
		`UPDATE covers cover SET photo_id = NULL, stamps = stamps - 'photoId' WHERE shelf_id = ANY ($shelfIds::uuid[]) AND ${IS_DANGLING}`,
		{ shelfIds },
	);
}
