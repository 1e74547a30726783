import { catalogRoutes } from "@lidlift/core/routes/catalog";
import { handle, type Endpoint } from "../http/endpoint";
import { findByExternalId } from "../services/catalog/find-by-external-id";
import { searchGames } from "../services/catalog/search/search-games";

export const catalogRouter: Endpoint[] = [
	handle(catalogRoutes.searchGames, async ({ db, viewer, query }) => {
		const games = query.externalId
			? await findByExternalId(db, viewer.id, query.externalId)
			: (await searchGames(db, viewer.id, query.q ?? "")).games;
		return { games, moreComing: false };
	}),
];
