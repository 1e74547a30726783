import { z } from "zod";
import { id, idParams } from "../field-schemas";
import { defineRoute } from "../http/define-route";
import { RATING_CHOICES } from "./merge-personal-data";
import { game, gameFacts } from "./schemas";

export const gameRoutes = {
	createGame: defineRoute({
		method: "post",
		path: "/games",
		summary: "Make a manual game",
		edit: true,
		status: 201,
		body: gameFacts
			.partial()
			.extend({ id: id.optional(), name: gameFacts.shape.name }),
		response: game,
	}),
	updateGame: defineRoute({
		method: "patch",
		path: "/games/:id",
		summary:
			"Change a manual game for your household. If others use it too, the result is a copy with a new id",
		edit: true,
		params: idParams,
		body: gameFacts.partial(),
		response: game,
	}),
	linkGame: defineRoute({
		method: "post",
		path: "/games/:id/link",
		summary:
			"Replace a manual game by a catalog game for your household, keeping its plays, rating and note",
		edit: true,
		params: idParams,
		body: z.object({
			gameId: id,
			/** Which rating stays if you rated both games. */
			keepRating: z.enum(RATING_CHOICES).optional(),
		}),
		response: game,
	}),
};
