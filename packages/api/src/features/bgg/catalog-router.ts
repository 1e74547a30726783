import { catalogRoutes } from "@lidlift/core/catalog/routes";
import { handle, type Endpoint } from "../../http/endpoint";
import { readRelatedGames } from "../catalog/catalog-repository";
import { searchGames } from "../catalog/search/search-games";
import { findByExternalId } from "../catalog/search/search-repository";
import { requireVisibleGame } from "../games/repository";
import { requestLookups } from "./growth/details-job";
import { requestBggSearch } from "./growth/search-job";

/** Each route reads the catalog, and then requests what it lacks from BoardGameGeek. */
export const catalogRouter: Endpoint[] = [
	handle(
		catalogRoutes.searchGames,
		async ({ context, db, viewer, query: { q = "", externalId } }) => {
			if (externalId) {
				const games = await findByExternalId(db, viewer.id, externalId);
				return { games, moreComing: false };
			}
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
