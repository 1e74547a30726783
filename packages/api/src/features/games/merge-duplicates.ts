import {
	findDuplicateGames,
	findMissingFacts,
	toRedirects,
} from "@lidlift/core/games/duplicates";
import type { Game } from "@lidlift/core/games/schemas";
import { getShelfId } from "@lidlift/core/profile/shelf-id";
import type { Database } from "@lidlift/db/database";
import { listMemberIds } from "../profile/list-member-ids";
import { replaceGames } from "./replace-games";
import { GAME_COLUMNS } from "./repository";
import { updateManualGame, type GameEdit } from "./service";

/** The manual games on a shelf. With `addedByOthers`, only those that the viewer did not bring or add. */
export function listManualGames(
	db: Database,
	bind: { viewerId: string; shelfId: string; addedByOthers: boolean },
): Promise<Game[]> {
	return db.query<Game>(
		`SELECT ${GAME_COLUMNS} FROM shelf_items item JOIN games g ON g.id = item.game_id
		WHERE item.shelf_id = $shelfId AND NOT item.removed AND g.is_manual
			AND (NOT $addedByOthers OR NOT item.contributions ? $viewerId::uuid::text)
		ORDER BY item.added_at, item.id`,
		bind,
	);
}

/**
 * Call it before `addedGames` are written to the viewer's household shelf, with that shelf locked.
 * Replaces each one that another member has entered too by that member's game.
 */
export async function mergeDuplicateGames(
	edit: GameEdit,
	addedGames: readonly Game[],
): Promise<void> {
	const { db, viewer, stamp } = edit;
	const shelfId = getShelfId(viewer);
	const duplicates = findDuplicateGames(
		addedGames,
		await listManualGames(db, {
			viewerId: viewer.id,
			shelfId,
			addedByOthers: true,
		}),
	);
	if (duplicates.length === 0) return;

	await replaceGames(db, {
		redirects: toRedirects(duplicates),
		scope: { shelfId, profileIds: await listMemberIds(db, viewer) },
		stamp,
	});
	for (const pair of duplicates) {
		const facts = findMissingFacts(pair);
		if (facts) await updateManualGame(edit, pair.original.id, facts);
	}
}
