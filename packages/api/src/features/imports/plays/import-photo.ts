import { ApiError } from "@lidlift/core/http/api-error";
import type { Database } from "@lidlift/db/database";
import { storePhoto } from "../../photos/store-photo";

/** Gives a play that this job made its photo, unless it has had one. False if the picture can't be used. */
export async function importPhoto(
	database: Database,
	filed: { profileId: string; jobId: string; key: string },
	load: () => Promise<Buffer | undefined>,
): Promise<boolean> {
	const [play] = await database.query<{ id: string }>(
		`SELECT p.id FROM imported_plays filed JOIN plays p ON p.id = filed.play_id
		WHERE source_key = $key AND profile_id = $profileId AND job_id = $jobId AND made
			AND filed.photo_id IS NULL AND p.photo_id IS NULL`,
		filed,
	);
	if (!play) return true;
	const picture = await load();
	if (!picture) return false;
	try {
		await database.inTransaction(async (db) => {
			await storePhoto(db, play.id, picture);
			await db.query(
				"UPDATE imported_plays SET photo_id = (SELECT photo_id FROM plays WHERE id = $id) WHERE play_id = $id",
				play,
			);
		});
		return true;
	} catch (error) {
		if (error instanceof ApiError) return false;
		throw error;
	}
}
