import type { Stamps } from "@lidlift/core/edits/field-timestamps";
import type { Play } from "@lidlift/core/plays/schemas";
import type { Database } from "@lidlift/db/database";
import { PLAY_COLUMNS } from "../../plays/repository";

export type HeldPlay = Play & { deleted: boolean; stamps: Stamps };

/** Plays as their logger sees them, deleted ones too, by id and held until the transaction ends. */
export async function lockPlays(
	db: Database,
	ids: string[],
): Promise<Map<string, HeldPlay>> {
	if (ids.length === 0) return new Map();
	// Locked first and read after: a statement that waits for a lock would still see the seats as they were.
	await db.query(
		"SELECT FROM plays WHERE id = ANY ($ids::uuid[]) ORDER BY id FOR UPDATE",
		{ ids },
	);
	const plays = await db.query<HeldPlay>(
		`SELECT ${PLAY_COLUMNS}, p.deleted, p.stamps
		FROM (SELECT *, false AS hides_notes FROM plays WHERE id = ANY ($ids::uuid[])) p`,
		{ ids },
	);
	return new Map(plays.map((play) => [play.id, play]));
}
