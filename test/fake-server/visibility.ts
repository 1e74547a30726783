import { applyShelfDetails } from "@lidlift/core/games/apply-shelf-details";
import type { Game } from "@lidlift/core/games/schemas";
import { isStarterId, listStarterIds } from "@lidlift/core/games/starter-id";
import { notFound } from "@lidlift/core/http/api-error";
import { newestFirst } from "@lidlift/core/plays/play-order";
import { toPublicProfile } from "@lidlift/core/profile/schemas";
import { getShelfId } from "@lidlift/core/profile/shelf-id";
import type { Caller } from "./handle";
import { listRecordGameIds } from "./records";
import type { World } from "./world";

export function friendIdsOf({ world, viewer }: Caller) {
	return [...world.friendships.values()].flatMap(
		({ requesterId, addresseeId, state }) => {
			if (state !== "accepted") return [];
			if (requesterId === viewer.id) return addresseeId;
			return addresseeId === viewer.id ? requesterId : [];
		},
	);
}

export function publicProfileOf({ world }: Caller, profileId: string) {
	return toPublicProfile(world.profiles.get(profileId)!);
}

export function visiblePlays({ world, viewer }: Caller) {
	// Whose notes and photos the viewer may see.
	const authorIds = [viewer.id, ...friendIdsOf({ world, viewer })];
	return [...world.plays.values()]
		.flatMap(({ value, deleted }) => (deleted ? [] : value))
		.filter(
			({ createdBy, participants }) =>
				createdBy === viewer.id ||
				participants.some((seat) => seat.profileId === viewer.id),
		)
		.map((play) =>
			!authorIds.includes(play.createdBy) ||
			play.participants.some(
				(seat) =>
					seat.profileId === viewer.id && world.offeredSeatIds.has(seat.id),
			)
				? { ...play, notes: null, photoUrl: null }
				: play,
		)
		.sort(newestFirst);
}

/** The games that a person's shelves, notes and plays name. */
export function namedGameIds(caller: Caller) {
	const { world, viewer } = caller;
	return new Set([
		...world.shelves.of(viewer.id).keys(),
		...world.shelves.of(getShelfId(viewer)).keys(),
		...listRecordGameIds(world, viewer.id),
		...listRecordGameIds(world, getShelfId(viewer)),
		...Object.values(world.gameRedirects.get(viewer.id) ?? {}),
		...visiblePlays(caller).flatMap((play) => [
			play.gameId,
			...play.expansionIds,
		]),
	]);
}

/** Checks nothing: for ids from rows that the viewer may see. */
export function gameAsSeenBy({ world, viewer }: Caller, gameId: string): Game {
	const { value, makerId } = world.games.get(gameId)!;
	return { ...value, isMine: makerId === viewer.id };
}

export function getShelfGame(
	caller: Caller,
	shelfId: string,
	gameId: string,
): Game {
	const details = caller.world.records.shelfDetails.of(shelfId).get(gameId);
	return applyShelfDetails(gameAsSeenBy(caller, gameId), details?.record);
}

export function resolveGameId(world: World, profileId: string, gameId: string) {
	if (!isStarterId(gameId))
		return world.gameRedirects.get(profileId)?.[gameId] ?? gameId;
	const row = [...world.games.values()].find(({ value }) =>
		listStarterIds(value).includes(gameId),
	);
	return row?.value.id ?? gameId;
}

/** A replaced manual game gives its replacement. */
export function requireVisibleGame(caller: Caller, givenId: string): Game {
	const { world, viewer } = caller;
	const gameId = resolveGameId(world, viewer.id, givenId);
	const row = world.games.get(gameId);
	const isOwnedBy = (friendId: string) => {
		const item = world.shelves
			.of(getShelfId(world.profiles.get(friendId)!))
			.get(gameId)?.value;
		return item?.status === "owned" && !item.removed;
	};
	const isVisible =
		row &&
		(!row.value.isManual ||
			row.makerId === viewer.id ||
			namedGameIds(caller).has(gameId) ||
			friendIdsOf(caller).some(isOwnedBy));
	if (!isVisible) throw notFound("Game");
	return gameAsSeenBy(caller, gameId);
}
