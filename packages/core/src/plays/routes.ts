import { z } from "zod";
import {
	id,
	idParams,
	instant,
	nothing,
	pageQuery,
	shortText,
} from "../field-schemas";
import { defineRoute } from "../http/define-route";
import { limits } from "../limits";
import { publicProfile } from "../profile/schemas";
import { RESULT_SOURCES } from "./derive-result";
import {
	participantFields,
	play,
	playFields,
	scoreChanges,
	TOO_MANY_CATEGORIES,
} from "./schemas";

const TOO_MANY_PLAYERS = `A play can have at most ${limits.playersPerPlay} players`;

const seatInput = participantFields
	.extend({ id, isAnonymous: z.boolean() })
	.partial();

const listedPlay = play.extend({
	taggedBy: publicProfile.nullable(),
	/** True if a winner does not have the best total. */
	isOverruled: z.boolean(),
});

export const playRoutes = {
	listPlays: defineRoute({
		method: "get",
		path: "/plays",
		summary: "Your plays and those that you are tagged in, newest first",
		query: pageQuery,
		response: z.object({
			plays: z.array(listedPlay),
			nextCursor: z.string().nullable(),
		}),
	}),
	createPlay: defineRoute({
		method: "post",
		path: "/plays",
		summary: "Log a play",
		edit: true,
		status: 201,
		body: playFields
			.extend({ id, loggedAt: instant, roundOf: id.nullable() })
			.partial()
			.extend({
				gameId: playFields.shape.gameId,
				/** Null, with `loggedAt`, for an imported play that a device sends again after a restore. */
				playedOn: play.shape.playedOn,
				participants: z
					.array(seatInput)
					.max(limits.playersPerPlay, TOO_MANY_PLAYERS)
					.default([]),
			}),
		response: play,
	}),
	updatePlay: defineRoute({
		method: "patch",
		path: "/plays/:id",
		summary: "Change a play that you logged. Send only what changed",
		edit: true,
		params: idParams,
		body: playFields
			.extend({
				/** Changed fields of known seats, and new seats, which join at the end. */
				participants: z
					.array(
						seatInput.extend({ id, scoreChanges: scoreChanges.optional() }),
					)
					.max(limits.playersPerPlay, TOO_MANY_PLAYERS),
				/** Replaces the result as a whole. It takes precedence over `isWinner` and `nobodyWon`. */
				result: z.object({
					source: z.enum(RESULT_SOURCES),
					winnerIds: z
						.array(id)
						.max(limits.playersPerPlay, TOO_MANY_PLAYERS)
						.default([]),
				}),
				/** Moves each row's scores to its new name, before the other fields apply. */
				renamedCategories: z
					.array(
						z.object({
							from: shortText("A category"),
							to: shortText("A category"),
						}),
					)
					.max(limits.categoriesPerPlay, TOO_MANY_CATEGORIES),
				/** The rows that `categories` replaces. Those that another edit has renamed since keep their new names. */
				previousCategories: playFields.shape.categories,
				removedParticipantIds: z
					.array(id)
					.max(limits.playersPerPlay, TOO_MANY_PLAYERS),
			})
			.partial(),
		response: nothing,
	}),
	deletePlay: defineRoute({
		method: "delete",
		path: "/plays/:id",
		summary: "Delete a play that you logged",
		edit: true,
		params: idParams,
		response: nothing,
	}),
	restorePlay: defineRoute({
		method: "post",
		path: "/plays/:id/restore",
		summary: "Undo the deletion of a play",
		edit: true,
		params: idParams,
		response: nothing,
	}),
	leavePlay: defineRoute({
		method: "post",
		path: "/plays/:id/leave",
		summary: "Remove yourself from a play that you were tagged in",
		edit: true,
		params: idParams,
		response: nothing,
	}),
	removeDuplicatePlay: defineRoute({
		method: "post",
		path: "/plays/:id/remove-duplicate",
		summary:
			"Delete or leave a play, if the copy that you keep is still in your history",
		edit: true,
		params: idParams,
		body: z.object({ keptPlayId: id }),
		response: nothing,
	}),
	renameGuest: defineRoute({
		method: "post",
		path: "/guests/rename",
		summary:
			"Rename a guest in all your plays. Another guest's name merges the two",
		edit: true,
		body: z.object({
			from: shortText("A guest's name"),
			to: shortText("A guest's name"),
			/** They tell namesakes apart. */
			fromId: id.optional(),
			toId: id.optional(),
		}),
		response: nothing,
	}),
};
