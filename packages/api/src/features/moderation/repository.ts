import type { Play } from "@lidlift/core/plays/schemas";
import type { Database } from "@lidlift/db/database";
import { PLAY_COLUMNS } from "../plays/repository";
import { visiblePlays } from "../visibility/repository";

/** The play as the viewer sees it. */
export async function findVisiblePlay(
	db: Database,
	viewerId: string,
	playId: string,
): Promise<(Play & { gameName: string }) | undefined> {
	const [play] = await db.query<Play & { gameName: string }>(
		`SELECT ${PLAY_COLUMNS}, (SELECT name FROM games WHERE id = p.game_id) AS "gameName"
		FROM (${visiblePlays("AND p.id = $playId")}) p`,
		{ viewerId, playId },
	);
	return play;
}
