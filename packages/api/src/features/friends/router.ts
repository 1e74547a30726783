import { friendRoutes } from "@lidlift/core/friends/routes";
import { handle, type Endpoint } from "../../http/endpoint";
import { RawReply } from "../../http/raw-reply";
import { acceptOffer, dropOffer, offerPlays } from "./offers";
import { listFriends, readFriendShelfJson } from "./overlap-repository";
import { listPending, searchPeople } from "./repository";
import {
	answerRequest,
	cancelRequest,
	removeFriend,
	sendRequest,
} from "./requests";

export const friendRouter: Endpoint[] = [
	handle(friendRoutes.searchPeople, async ({ db, viewer, query }) => ({
		people: await searchPeople(db, viewer.id, query.handle),
	})),
	handle(friendRoutes.listFriends, async ({ db, viewer }) => ({
		friends: await listFriends(db, viewer),
		...(await listPending(db, viewer.id)),
	})),
	handle(friendRoutes.sendFriendRequest, ({ context, viewer, body }) =>
		sendRequest(context, viewer.id, body.handle),
	),
	handle(friendRoutes.acceptFriendRequest, ({ db, viewer, params }) =>
		answerRequest(db, viewer.id, params.id, "accepted"),
	),
	handle(friendRoutes.declineFriendRequest, ({ db, viewer, params }) =>
		answerRequest(db, viewer.id, params.id, "declined"),
	),
	handle(friendRoutes.cancelFriendRequest, ({ db, viewer, params }) =>
		cancelRequest(db, viewer.id, params.id),
	),
	handle(friendRoutes.removeFriend, ({ db, viewer, params }) =>
		removeFriend(db, viewer.id, params.id),
	),
	handle(
		friendRoutes.getFriendShelf,
		async ({ db, viewer, params, query }) =>
			new RawReply(await readFriendShelfJson(db, viewer, params.id, query)),
	),
	handle(friendRoutes.offerPlays, ({ edit, params, body }) =>
		offerPlays(edit.db, {
			loggerId: edit.viewer.id,
			friendId: params.id,
			...body,
		}),
	),
	handle(friendRoutes.acceptOffer, ({ db, viewer, params }) =>
		acceptOffer(db, viewer.id, params.id),
	),
	handle(friendRoutes.dropOffer, ({ db, viewer, params }) =>
		dropOffer(db, viewer.id, params.id),
	),
];
