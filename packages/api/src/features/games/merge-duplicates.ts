import {
	findConflictingFacts,
	findDuplicateGames,
	findMissingFacts,
	toRedirects,
	type DuplicateGame,
} from "@lidlift/core/games/duplicates";
import type { Game, GameFacts } from "@lidlift/core/games/schemas";
import { getShelfId } from "@lidlift/core/profile/shelf-id";
import { fillShelfDetails, type DetailsByGameId } from "./fill-shelf-details";
import { replaceGames } from "./replace-games";
import { updateManualGame, type GameEdit } from "./service";

/**
 * Call it when the viewer adds or renames `addedGames` on their household's shelf, with that shelf locked.
 * Replaces each one that another member has entered too by that member's game, and resolves to those pairs.
 */
export async function mergeDuplicateGames(
	edit: GameEdit,
	addedGames: readonly Game[],
): Promise<DuplicateGame[]> {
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
	if (duplicates.length === 0) return [];

	await replaceGames(store, {
		redirects: toRedirects(duplicates),
		scope: { shelfId, profileIds: await store.listMemberIds(viewer) },
		stamp,
	});
	for (const pair of duplicates) {
		const facts = findMissingFacts(pair);
		if (facts) await updateManualGame(edit, pair.original.id, facts);
	}
	return duplicates;
}

/** Saves the facts that lost in a merge as details of the viewer's personal shelf, which apply once they leave the household. */
export async function keepConflictingFacts(
	{ store, viewer }: GameEdit,
	duplicates: readonly DuplicateGame[],
): Promise<void> {
	const details: DetailsByGameId = new Map();
	for (const pair of duplicates) {
		const mergedGame = await store.requireVisibleGame(viewer, pair.original.id);
		details.set(mergedGame.id, findConflictingFacts(pair));
	}
	await fillShelfDetails(
		{ store, viewer: { ...viewer, householdId: null } },
		details,
	);
}

/** `updateManualGame`, followed by a merge if the new name is that of another member's game. */
export async function updateAndMergeGame(
	edit: GameEdit,
	id: string,
	change: Partial<GameFacts>,
): Promise<Game> {
	const { store, viewer } = edit;
	const game = await updateManualGame(edit, id, change);
	if (!change.name || !viewer.householdId) return game;

	const [item] = await store.lockShelfItems({
		shelfIds: [viewer.householdId],
		gameIds: [game.id],
	});
	if (!item || item.removed) return game;
	await keepConflictingFacts(edit, await mergeDuplicateGames(edit, [game]));
	return store.requireVisibleGame(viewer, id);
}
