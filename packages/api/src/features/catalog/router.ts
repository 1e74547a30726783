import { catalogRoutes } from "@lidlift/core/catalog/routes";
import { handle, type Endpoint } from "../../http/endpoint";
import { wantDetails } from "../bgg/growth/details-job";
import { widenSearch } from "../bgg/growth/search-job";
import { requireVisibleGame } from "../games/visible-games";
import { findByExternalId } from "./find-by-external-id";
import { readRelatedGames } from "./read-related-games";
import { searchGames } from "./search/search-games";

export const catalogRouter: Endpoint[] = [
	handle(
		catalogRoutes.searchGames,
		async ({ context, db, viewer, query: { q = "", externalId } }) => {
			if (externalId) {
				const games = await findByExternalId(db, viewer.id, externalId);
				return { games, moreComing: false };
			}
			const found = await searchGames(db, viewer.id, q);
			const moreComing = await widenSearch(context, viewer.id, q, found);
			return { games: found.games, moreComing };
		},
	),
	handle(catalogRoutes.getGame, async ({ context, db, viewer, params }) => {
		const game = await requireVisibleGame(db, viewer, params.id);
		await wantDetails(context, db, game.id);
		return { ...game, ...(await readRelatedGames(db, viewer.id, game.id)) };
	}),
];
