import { friendRoutes } from "@lidlift/core/friends/routes";
import { handle, type Endpoint } from "../../http/endpoint";
import { RawReply } from "../../http/raw-reply";
import { acceptOffer } from "./accept-offer";
import { readFriendShelfJson } from "./friend-shelf";
import { listFriendsJson } from "./list-friends";
import { dropOffer, offerPlays } from "./offers";
import {
	answerRequest,
	cancelRequest,
	removeFriend,
	sendRequest,
} from "./requests";
import { searchPeople } from "./search-people";

export const friendRouter: Endpoint[] = [
	handle(friendRoutes.searchPeople, async ({ db, query }) => ({
		people: await searchPeople(db, query.handle),
	})),
	handle(
		friendRoutes.listFriends,
		async ({ db, viewer }) => new RawReply(await listFriendsJson(db, viewer)),
	),
	handle(friendRoutes.sendFriendRequest, ({ db, viewer, body }) =>
		sendRequest(db, viewer.id, body.handle),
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
			new RawReply(
				await readFriendShelfJson(db, viewer, params.id, query.overlap),
			),
	),
	handle(friendRoutes.offerPlays, ({ db, viewer, params, body }) =>
		offerPlays(db, {
			loggerId: viewer.id,
			friendId: params.id,
			guestName: body.guestName,
		}),
	),
	handle(friendRoutes.acceptOffer, ({ db, viewer, params }) =>
		acceptOffer(db, viewer.id, params.id),
	),
	handle(friendRoutes.dropOffer, ({ db, viewer, params }) =>
		dropOffer(db, viewer.id, params.id),
	),
];
