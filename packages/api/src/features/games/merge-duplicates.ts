import {
	findDuplicateGames,
	findMissingFacts,
	toRedirects,
} from "@lidlift/core/games/duplicates";
import type { Game } from "@lidlift/core/games/schemas";
import { getShelfId } from "@lidlift/core/profile/shelf-id";
import { replaceGames } from "./replace-games";
import { updateManualGame, type GameEdit } from "./service";

/**
 * Call it before `addedGames` are written to the viewer's household shelf, with that shelf locked.
 * Replaces each one that another member has entered too by that member's game.
 */
export async function mergeDuplicateGames(
	edit: GameEdit,
	addedGames: readonly Game[],
): Promise<void> {
	const { store, viewer, stamp } = edit;
	const shelfId = getShelfId(viewer);
	const duplicates = findDuplicateGames(
		addedGames,
		await store.listManualGames({
			viewerId: viewer.id,
			shelfId,
			addedByOthers: true,
		}),
	);
	if (duplicates.length === 0) return;

	await replaceGames(store, {
		redirects: toRedirects(duplicates),
		scope: { shelfId, profileIds: await store.listMemberIds(viewer) },
		stamp,
	});
	for (const pair of duplicates) {
		const facts = findMissingFacts(pair);
		if (facts) await updateManualGame(edit, pair.original.id, facts);
	}
}
