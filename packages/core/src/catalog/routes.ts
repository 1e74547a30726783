import { z } from "zod";
import { freeText, idParams } from "../field-schemas";
import { externalId, game } from "../games/schemas";
import { defineRoute } from "../http/define-route";
import { limits } from "../limits";

export const catalogRoutes = {
	searchGames: defineRoute({
		method: "get",
		path: "/games",
		summary:
			"Search the catalog and your manual games, by name, BoardGameGeek link or id",
		query: z.object({
			q: freeText("A search", limits.nameLength).optional(),
			externalId: z.coerce.number<number>().pipe(externalId).optional(),
		}),
		response: z.object({
			games: z.array(game),
			/** BoardGameGeek is being asked too: the same search may soon find more. */
			moreComing: z.boolean(),
			/** The BoardGameGeek search failed, so games may be missing. Repeating the request retries it. */
			bggFailed: z.literal(true).optional(),
		}),
	}),
	getGame: defineRoute({
		method: "get",
		path: "/games/:id",
		summary: "A game with its base games and every expansion known for it",
		params: idParams,
		response: game.extend({
			baseGames: z.array(game),
			expansions: z.array(game),
		}),
	}),
};
