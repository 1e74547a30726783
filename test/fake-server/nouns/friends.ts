import { randomUUID } from "node:crypto";
import { copies } from "@lidlift/core/copies/collection";
import {
	afterAnswer,
	afterRequest,
	handlePrefix,
	notFriends,
	PEOPLE_PER_SEARCH,
	unknownHandle,
} from "@lidlift/core/friends/friendships";
import { friendRoutes } from "@lidlift/core/friends/routes";
import { indexGames } from "@lidlift/core/games/same-game";
import { notFound } from "@lidlift/core/http/api-error";
import { byId } from "@lidlift/core/index-rows";
import { loans } from "@lidlift/core/loans/collection";
import { findAwayGameIds } from "@lidlift/core/loans/open-loans";
import { compareText, nameKey } from "@lidlift/core/names";
import { getShelfId } from "@lidlift/core/profile/shelf-id";
import { countGames } from "@lidlift/core/shelf/game-groups";
import { handle, type Caller } from "../handle";
import { listRecords } from "../records";
import { friendIdsOf, getShelfGame, publicProfileOf } from "../visibility";

function findFriendship({ world, viewer }: Caller, otherId: string) {
	const pair = [viewer.id, otherId];
	return [...world.friendships.values()].find(
		(row) => pair.includes(row.requesterId) && pair.includes(row.addresseeId),
	);
}

export function requireFriendship(caller: Caller, friendId: string) {
	const friendship = findFriendship(caller, friendId);
	if (friendship?.state !== "accepted") throw notFriends();
	return friendship;
}

function listOwnedGames(caller: Caller, profileId: string) {
	const { shelves, profiles } = caller.world;
	const owner = { ...caller, viewer: profiles.get(profileId)! };
	const ownerCopies = listRecords(owner, copies);
	const awayGameIds = findAwayGameIds(
		byId(listRecords(owner, loans)),
		byId(ownerCopies),
	);
	const shelfId = getShelfId(profiles.get(profileId)!);
	return [...shelves.of(shelfId).values()]
		.filter(({ value }) => value.status === "owned" && !value.removed)
		.map(({ value }) => ({
			game: getShelfGame(caller, shelfId, value.gameId),
			tags: value.tags,
			isForTrade: ownerCopies.some(
				({ gameId, status }) =>
					gameId === value.gameId && status === "forTrade",
			),
			isAway: awayGameIds.has(value.gameId),
		}))
		.sort((a, b) => compareText(nameKey(a.game.name), nameKey(b.game.name)));
}

function listCommonGames(caller: Caller, friendId: string) {
	const myIndex = indexGames(listOwnedGames(caller, caller.viewer.id));
	return listOwnedGames(caller, friendId).filter(
		({ game }) => myIndex.matches(game).length > 0,
	);
}

/** The viewer's side of a request or an offer, or null when the viewer is not part of it. */
function getViewerSide(caller: Caller, senderId: string, recipientId: string) {
	const isMine = senderId === caller.viewer.id;
	if (!isMine && recipientId !== caller.viewer.id) return null;
	return {
		isMine,
		person: publicProfileOf(caller, isMine ? recipientId : senderId),
	};
}

function answerRequest(
	{ world, viewer }: Caller,
	id: string,
	state: "accepted" | "declined",
) {
	const friendship = afterAnswer(world.friendships.get(id), viewer.id, state);
	world.friendships.set(id, friendship);
	return friendship;
}

export const friendEndpoints = [
	handle(friendRoutes.searchPeople, (call) => {
		const prefix = handlePrefix(call.query.handle);
		const people = [...call.world.profiles.values()]
			.filter((profile) => prefix !== null && profile.handle.startsWith(prefix))
			.sort((a, b) => compareText(a.handle, b.handle))
			.slice(0, PEOPLE_PER_SEARCH)
			.map(({ id }) => publicProfileOf(call, id));
		return { people };
	}),
	handle(friendRoutes.listFriends, (call) => ({
		friends: friendIdsOf(call)
			.map((id) => ({
				...publicProfileOf(call, id),
				gameCount: countGames(listOwnedGames(call, id)).games,
				gamesInCommon: countGames(listCommonGames(call, id)).games,
			}))
			.sort((a, b) => a.displayName.localeCompare(b.displayName)),
		requests: [...call.world.friendships.values()].flatMap((row) => {
			const side = getViewerSide(call, row.requesterId, row.addresseeId);
			return side && row.state === "pending" ? { id: row.id, ...side } : [];
		}),
		offers: [...call.world.offers.values()].flatMap((row) => {
			const side = getViewerSide(call, row.loggerId, row.friendId);
			const { id, guestName, playIds } = row;
			return side ? { id, guestName, playCount: playIds.length, ...side } : [];
		}),
	})),
	handle(friendRoutes.sendFriendRequest, ({ body, ...caller }) => {
		const { world, viewer } = caller;
		const addressee = [...world.profiles.values()].find(
			(profile) => profile.handle === body.handle,
		);
		if (!addressee) throw unknownHandle(body.handle);
		const existing = findFriendship(caller, addressee.id);
		const friendship = {
			...afterRequest(existing, viewer.id, addressee.id),
			id: existing?.id ?? randomUUID(),
		};
		world.friendships.set(friendship.id, friendship);
		return friendship;
	}),
	handle(friendRoutes.acceptFriendRequest, (call) =>
		answerRequest(call, call.params.id, "accepted"),
	),
	handle(friendRoutes.declineFriendRequest, (call) =>
		answerRequest(call, call.params.id, "declined"),
	),
	handle(friendRoutes.cancelFriendRequest, ({ world, viewer, params }) => {
		const request = world.friendships.get(params.id);
		if (request?.requesterId !== viewer.id || request.state !== "pending")
			throw notFound("Request");
		world.friendships.delete(params.id);
	}),
	handle(friendRoutes.removeFriend, ({ params, ...caller }) => {
		const { world, viewer } = caller;
		world.friendships.delete(requireFriendship(caller, params.id).id);
		const pair = [viewer.id, params.id];
		for (const { id, loggerId, friendId } of world.offers.values()) {
			if (pair.includes(loggerId) && pair.includes(friendId))
				world.offers.delete(id);
		}
	}),
	handle(friendRoutes.getFriendShelf, ({ params, query, ...caller }) => {
		requireFriendship(caller, params.id);
		const listGames = query.overlap ? listCommonGames : listOwnedGames;
		return { items: listGames(caller, params.id) };
	}),
];
