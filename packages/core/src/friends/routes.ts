import { z } from "zod";
import {
	freeText,
	id,
	idParams,
	nextCursor,
	nothing,
	pageQuery,
	shortText,
} from "../field-schemas";
import { defineRoute } from "../http/define-route";
import { limits } from "../limits";
import { handle, publicProfile } from "../profile/schemas";
import { friendList, friendship, ownedGame, playOffer } from "./schemas";

export const friendRoutes = {
	searchPeople: defineRoute({
		method: "get",
		path: "/people",
		summary:
			"A few people whose handle starts as typed, from two characters on",
		query: z.object({ handle: freeText("The handle", limits.nameLength) }),
		response: z.object({ people: z.array(publicProfile) }),
	}),
	listFriends: defineRoute({
		method: "get",
		path: "/friends",
		summary: "Your friends, and the requests and offers that wait",
		response: friendList,
	}),
	sendFriendRequest: defineRoute({
		method: "post",
		path: "/friends/requests",
		summary: "Ask to be friends. Crossed requests accept each other",
		status: 201,
		body: z.object({ handle }),
		response: friendship,
	}),
	acceptFriendRequest: defineRoute({
		method: "post",
		path: "/friends/requests/:id/accept",
		summary: "Accept a request that was sent to you",
		params: idParams,
		response: friendship,
	}),
	declineFriendRequest: defineRoute({
		method: "post",
		path: "/friends/requests/:id/decline",
		summary: "Decline a request. After that, only you can start again",
		params: idParams,
		response: friendship,
	}),
	cancelFriendRequest: defineRoute({
		method: "delete",
		path: "/friends/requests/:id",
		summary: "Take back a request that has no answer yet",
		params: idParams,
		response: nothing,
	}),
	removeFriend: defineRoute({
		method: "delete",
		path: "/friends/:id",
		summary: "End the friendship with a profile. Past plays stay",
		params: idParams,
		response: nothing,
	}),
	getFriendShelf: defineRoute({
		method: "get",
		path: "/friends/:id/shelf",
		summary:
			"A friend's owned games, or with `overlap=1` those that you both own",
		params: idParams,
		query: pageQuery.extend({
			overlap: z.stringbool("overlap is 1 or 0").optional(),
		}),
		response: z.object({ items: z.array(ownedGame), nextCursor }),
	}),
	offerPlays: defineRoute({
		method: "post",
		path: "/friends/:id/offers",
		summary:
			"Offer a friend the past plays of one of your guests, without notes and photos",
		edit: true,
		status: 201,
		params: idParams,
		body: z.object({
			guestName: shortText("A guest's name"),
			guestId: id.optional(),
		}),
		response: playOffer.pick({ id: true, playCount: true }),
	}),
	acceptOffer: defineRoute({
		method: "post",
		path: "/friends/offers/:id/accept",
		summary:
			"Take the guest's seat in each offered play that your history lacks",
		params: idParams,
		response: z.object({ added: z.int(), alreadyLogged: z.int() }),
	}),
	dropOffer: defineRoute({
		method: "delete",
		path: "/friends/offers/:id",
		summary: "Decline an offer of past plays, or take back your own",
		params: idParams,
		response: nothing,
	}),
};
