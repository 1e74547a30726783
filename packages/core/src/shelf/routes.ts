import { z } from "zod";
import { id, instant, nextCursor, nothing, pageQuery } from "../field-schemas";
import { defineRoute } from "../http/define-route";
import { limits } from "../limits";
import { plural } from "../words";
import { shelfItem, shelfStatus, tag, tags } from "./schemas";

const gameIds = z
	.array(id)
	.min(1, "Choose a game")
	.max(
		limits.gamesPerEdit,
		`Choose at most ${plural(limits.gamesPerEdit, "game")}`,
	);

export const shelfRoutes = {
	getShelf: defineRoute({
		method: "get",
		path: "/shelf",
		summary: "Your shelf and wishlist, or your household's",
		query: pageQuery,
		response: z.object({ items: z.array(shelfItem), nextCursor }),
	}),
	addToShelf: defineRoute({
		method: "post",
		path: "/shelf",
		summary: "Add a game, or move it from the wishlist to owned",
		edit: true,
		status: 201,
		body: z.object({
			gameId: id,
			status: shelfStatus.default("owned"),
			tags: tags.optional(),
			addedAt: instant.optional(),
		}),
		response: shelfItem,
	}),
	updateShelf: defineRoute({
		method: "patch",
		path: "/shelf",
		summary: "Move, tag, remove or put back one or more games",
		edit: true,
		body: z.object({
			gameIds,
			status: shelfStatus.optional(),
			addTags: tags.optional(),
			removeTags: tags.optional(),
			/** False puts removed games back as they were. */
			removed: z.boolean().optional(),
		}),
		response: nothing,
	}),
	renameTag: defineRoute({
		method: "post",
		path: "/shelf/tags/rename",
		summary: "Rename a tag on every game, or delete it with `to: null`",
		edit: true,
		body: z.object({ from: tag, to: tag.nullable() }),
		response: nothing,
	}),
};
