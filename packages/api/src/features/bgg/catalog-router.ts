import { catalogRoutes } from "@lidlift/core/catalog/routes";
import { parseLinkedId } from "@lidlift/core/csv/number-cells";
import type { Game } from "@lidlift/core/games/schemas";
import type { Context } from "../../context";
import { handle, type Endpoint } from "../../http/endpoint";
import { readRelatedGames } from "../catalog/catalog-repository";
import { searchGames } from "../catalog/search/search-games";
import { findByExternalId } from "../catalog/search/search-repository";
import { requireVisibleGame } from "../games/repository";
import { isConnectedToBgg } from "./client/ask-bgg";
import { requestLookups } from "./growth/details-job";
import { requestBggSearch } from "./growth/search-job";

async function findLinkedGame(
	context: Context,
	viewerId: string,
	externalId: number,
): Promise<{ games: Game[]; moreComing: boolean }> {
	const { db } = context;
	await requestLookups(context, [externalId]);
	// Read before the games: a lookup that ends in between must not give an empty, final response.
	const lookup = await db.models.BggLookup.findByPk(externalId);
	const isQueued = isConnectedToBgg(context) && Boolean(lookup?.requestedAt);
	const games = await findByExternalId(db, viewerId, externalId);
	return {
		games,
		moreComing: isQueued && games.every(({ isManual }) => isManual),
	};
}

/** Each route reads the catalog, and then requests what it lacks from BoardGameGeek. */
export const catalogRouter: Endpoint[] = [
	handle(
		catalogRoutes.searchGames,
		async ({ context, db, viewer, query: { q = "", externalId } }) => {
			if (externalId) {
				const games = await findByExternalId(db, viewer.id, externalId);
				return { games, moreComing: false };
			}
			const linkedId = parseLinkedId(q);
			if (linkedId) return findLinkedGame(context, viewer.id, linkedId);
			const result = await searchGames(db, viewer.id, q);
			const bggStatus = await requestBggSearch(context, viewer.id, q, result);
			return { games: result.games, ...bggStatus };
		},
	),
	handle(catalogRoutes.getGame, async ({ context, db, viewer, params }) => {
		const game = await requireVisibleGame(db, viewer, params.id);
		if (game.externalId) await requestLookups(context, [game.externalId]);
		return { ...game, ...(await readRelatedGames(db, viewer.id, game.id)) };
	}),
];
