import type { Profile } from "@lidlift/core/profile/schemas";
import { getShelfId } from "@lidlift/core/profile/shelf-id";
import type { Database } from "@lidlift/db/database";
import { visiblePlays } from "../visibility/repository";

/** The size of the score photos and covers in the viewer's archive, including those that other people uploaded. */
export async function sumArchivePhotoBytes(
	db: Database,
	viewer: Profile,
): Promise<number> {
	const [row] = await db.query<{ byteCount: number | null }>(
		`SELECT sum(byte_count)::float8 AS "byteCount" FROM (
			SELECT (SELECT byte_count FROM play_photos WHERE play_id = p.id)
			FROM (${visiblePlays("AND p.photo_id IS NOT NULL")}) p WHERE NOT p.hides_notes
			UNION ALL
			SELECT (SELECT max(byte_count) FROM cover_photos WHERE id = cover.photo_id)
			FROM covers cover WHERE shelf_id IN ($viewerId, $shelfId)
		) photo`,
		{ viewerId: viewer.id, shelfId: getShelfId(viewer) },
	);
	return row?.byteCount ?? 0;
}
