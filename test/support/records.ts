import { randomUUID } from "node:crypto";
import { catalogRoutes } from "@lidlift/core/catalog/routes";
import { friendRoutes } from "@lidlift/core/friends/routes";
import { gameRoutes } from "@lidlift/core/games/routes";
import type { GameFacts } from "@lidlift/core/games/schemas";
import type { RouteInput } from "@lidlift/core/http/define-route";
import { editHeaders } from "@lidlift/core/http/headers";
import { linkRoutes } from "@lidlift/core/links/routes";
import { playRoutes } from "@lidlift/core/plays/routes";
import { shelfRoutes } from "@lidlift/core/shelf/routes";
import type { ApiClient } from "@lidlift/sync/api-client";

type Addition = RouteInput<typeof shelfRoutes.addToShelf>["body"];
type NewPlay = RouteInput<typeof playRoutes.createPlay>["body"];

export async function befriend(
	asker: ApiClient,
	asked: ApiClient & { handle: string },
) {
	const { id } = await asker.call(friendRoutes.sendFriendRequest, {
		body: { handle: asked.handle },
	});
	await asked.call(friendRoutes.acceptFriendRequest, { params: { id } });
}

export async function catalogGame(
	person: ApiClient,
	name: string,
	year?: number,
) {
	const { games } = await person.call(catalogRoutes.searchGames, {
		query: { q: name },
	});
	const game = games.find(
		(one) => !one.isManual && (!year || one.year === year),
	);
	if (!game) throw new Error(`The catalog has no ${name}`);
	return game;
}

export function manualGame(
	person: ApiClient,
	name: string,
	facts: Partial<GameFacts> = {},
) {
	return person.call(gameRoutes.createGame, { body: { ...facts, name } });
}

export function shelve(
	person: ApiClient,
	game: { id: string },
	addition: Partial<Addition> = {},
) {
	return person.call(shelfRoutes.addToShelf, {
		body: { gameId: game.id, ...addition },
	});
}

export function logPlay(
	person: ApiClient,
	game: { id: string },
	play: Partial<NewPlay> = {},
) {
	return person.call(playRoutes.createPlay, {
		body: { gameId: game.id, playedOn: "2026-04-16", ...play },
	});
}

export async function shelfOf(person: ApiClient) {
	return (await person.call(shelfRoutes.getShelf, {})).items;
}

export async function playsOf(person: ApiClient) {
	return (await person.call(playRoutes.listPlays, { query: {} })).plays;
}

/** Call options for an edit that has waited in a device's queue. */
export function queued(minutesAgo = 0, shelfId?: string) {
	return {
		headers: {
			[editHeaders.id]: randomUUID(),
			[editHeaders.stamp]: String(Date.now() - minutesAgo * 60_000),
			...(shelfId && { [editHeaders.shelfId]: shelfId }),
		},
	};
}

export function createLink(
	owner: ApiClient,
	kind: RouteInput<typeof linkRoutes.createShareLink>["body"]["kind"],
) {
	return owner.call(linkRoutes.createShareLink, { body: { kind } });
}
