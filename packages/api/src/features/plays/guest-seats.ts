import { foldName } from "@lidlift/core/names";
import type { Database } from "@lidlift/db/database";

/** The named guests' seats in the plays of `$loggerId`, as FROM and WHERE clauses to go on from. */
export const GUEST_SEATS = `
	FROM plays p JOIN play_participants seat ON seat.play_id = p.id
	WHERE p.created_by = $loggerId AND seat.guest_name IS NOT NULL AND NOT seat.is_anonymous`;

/** Every way in which a logger has written one guest's name. */
export async function spellingsOf(
	db: Database,
	loggerId: string,
	guestName: string,
): Promise<string[]> {
	const written = await db.query<{ name: string }>(
		`SELECT DISTINCT seat.guest_name AS name ${GUEST_SEATS}`,
		{ loggerId },
	);
	const wanted = foldName(guestName);
	return written
		.map(({ name }) => name)
		.filter((name) => foldName(name) === wanted);
}
