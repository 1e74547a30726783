import type { Database } from "@lidlift/db/database";
import { visiblePlays } from "../visibility/repository";

/** A play's JPEG, or null when it has none that this person may see. */
export async function readPhoto(
	db: Database,
	viewerId: string,
	playId: string,
): Promise<Buffer | null> {
	const [photo] = await db.query<{ jpeg: Buffer }>(
		`SELECT photo.jpeg
		FROM (${visiblePlays("AND p.id = $playId")}) p JOIN play_photos photo ON photo.play_id = p.id
		WHERE NOT p.hides_notes`,
		{ playId, viewerId },
	);
	return photo?.jpeg ?? null;
}
