import type { Database } from "@lidlift/db/database";

/** A play's JPEG, or null when it has none that this person may see. */
export async function readPhoto(
	db: Database,
	viewerId: string,
	playId: string,
): Promise<Buffer | null> {
	const [photo] = await db.query<{ jpeg: Buffer }>(
		`SELECT photo.jpeg
		FROM plays p JOIN play_photos photo ON photo.play_id = p.id
		WHERE p.id = $playId AND NOT p.deleted AND (
			p.created_by = $viewerId OR EXISTS (
				SELECT FROM play_participants seat
				WHERE seat.play_id = p.id AND seat.profile_id = $viewerId AND NOT seat.hides_notes
			)
		)`,
		{ playId, viewerId },
	);
	return photo?.jpeg ?? null;
}
