import { z } from "zod";
import { id, idParams } from "../field-schemas";
import { defineRoute } from "../http/define-route";
import { tokenParams } from "../links/schemas";
import { invitation, linkReply, night, replyChange } from "./schemas";

const gameParams = idParams.extend({ gameId: id });
const CALENDAR_MEDIA_TYPE = "text/calendar";

/** The host's plan itself is the `gameNights` collection. */
export const nightRoutes = {
	listInvitations: defineRoute({
		method: "get",
		path: "/invitations",
		summary: "The latest game nights that you were invited to or replied to",
		response: z.object({ invitations: z.array(invitation) }),
	}),
	getNight: defineRoute({
		method: "get",
		path: "/game-nights/:id",
		summary: "A game night with its replies and votes",
		params: idParams,
		response: night,
	}),
	getNightCalendar: defineRoute({
		method: "get",
		path: "/game-nights/:id/calendar.ics",
		summary: "A game night as a calendar file",
		params: idParams,
		download: CALENDAR_MEDIA_TYPE,
		response: z.unknown(),
	}),
	replyToNight: defineRoute({
		method: "patch",
		path: "/game-nights/:id/reply",
		summary: "Set your answer or one vote",
		params: idParams,
		body: replyChange,
		response: night,
	}),
	removeNightReply: defineRoute({
		method: "delete",
		path: "/game-nights/:id/replies/:replyId",
		summary: "As the host, remove a reply with its votes",
		params: idParams.extend({ replyId: id }),
		response: night,
	}),
	suggestNightGame: defineRoute({
		method: "put",
		path: "/game-nights/:id/suggestions/:gameId",
		summary:
			"As the host's friend, add a game from your shelf to the shortlist",
		params: gameParams,
		response: night,
	}),
	removeNightSuggestion: defineRoute({
		method: "delete",
		path: "/game-nights/:id/suggestions/:gameId",
		summary: "Remove a game that you added or, as the host, that anyone added",
		params: gameParams,
		response: night,
	}),
	renewNightLink: defineRoute({
		method: "post",
		path: "/game-nights/:id/link",
		summary: "As the host, create a link and revoke the previous one",
		params: idParams,
		response: night,
	}),
	replyThroughLink: defineRoute({
		method: "patch",
		path: "/shared/:token/reply",
		access: "public",
		summary: "Reply to a game night or vote, with or without an account",
		params: tokenParams,
		body: linkReply,
		response: night,
	}),
	getSharedCalendar: defineRoute({
		method: "get",
		path: "/shared/:token/calendar.ics",
		access: "public",
		summary: "A link's game night as a calendar file",
		params: tokenParams,
		download: CALENDAR_MEDIA_TYPE,
		response: z.unknown(),
	}),
};
