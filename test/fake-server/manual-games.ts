import { randomUUID } from "node:crypto";
import { notACatalogGame, notYourGame } from "@lidlift/core/edits/errors";
import {
	findDuplicateGames,
	findMissingFacts,
	toRedirects,
	type DuplicateGame,
} from "@lidlift/core/games/duplicates";
import { planGameEdit } from "@lidlift/core/games/edit-scope";
import { changeGame } from "@lidlift/core/games/game-records";
import type { RatingChoice } from "@lidlift/core/games/merge-personal-data";
import { addRedirects, redirectPlay } from "@lidlift/core/games/redirects";
import type { Game, GameFacts } from "@lidlift/core/games/schemas";
import {
	redirectPersonalData,
	redirectShelfItems,
	type GameReplacement,
} from "@lidlift/core/household/game-replacement";
import { getShelfId } from "@lidlift/core/profile/shelf-id";
import type { Caller } from "./handle";
import { restamp } from "./restamp";
import { readItems, writeItems } from "./shelf-items";
import { gameAsSeenBy, requireVisibleGame } from "./visibility";
import type { World } from "./world";

function listMemberIds({ world, viewer }: Caller) {
	return (
		world.households.get(viewer.householdId ?? "")?.memberIds ?? [viewer.id]
	);
}

function listReferrerIds(world: World, gameId: string) {
	const ownerIds = [...world.shelves.all, ...world.personal.all].flatMap(
		([ownerId, rows]) => (rows.has(gameId) ? ownerId : []),
	);
	const loggerIds = [...world.plays.values()].flatMap(({ value: play }) =>
		[play.gameId, ...play.expansionIds].includes(gameId) ? play.createdBy : [],
	);
	return [...ownerIds, ...loggerIds];
}

function movePersonalData(world: World, replacement: GameReplacement) {
	// Every merge precedes the first write, because a merge can throw.
	const moves = replacement.scope.profileIds.map((profileId) => {
		const table = world.personal.of(profileId);
		const rows = [...table.values()].map(({ value, stamps }) => ({
			...value,
			stamps,
		}));
		return { table, rows: redirectPersonalData(profileId, rows, replacement) };
	});
	for (const { table, rows } of moves) {
		for (const { stamps, ...value } of rows)
			table.set(value.gameId, { value, stamps });
		for (const fromId in replacement.redirects) table.delete(fromId);
	}
}

function replaceGames(world: World, replacement: GameReplacement) {
	const { redirects, scope } = replacement;
	movePersonalData(world, replacement);
	for (const shelfId of new Set([scope.shelfId, ...scope.profileIds])) {
		const items = redirectShelfItems(readItems(world, shelfId), replacement);
		writeItems(world, shelfId, items);
		for (const fromId in redirects) world.shelves.of(shelfId).delete(fromId);
	}
	for (const play of world.plays.values())
		if (scope.profileIds.includes(play.value.createdBy))
			play.value = redirectPlay(play.value, redirects);
	for (const id of scope.profileIds)
		world.gameRedirects.set(
			id,
			addRedirects(world.gameRedirects.get(id), redirects),
		);
	for (const fromId in redirects) {
		const game = world.games.get(fromId)!;
		if (scope.profileIds.includes(game.makerId!)) game.makerId = undefined;
	}
}

/** Undefined if the viewer's household has linked the game since. */
function findEditableGame(caller: Caller, requestedId: string) {
	const { world, viewer } = caller;
	const { id, isManual } = requireVisibleGame(caller, requestedId);
	if (!isManual && id !== requestedId) return undefined;
	if (!isManual) throw notYourGame();
	const row = world.games.get(id)!;
	const usage = {
		makerId: row.makerId ?? null,
		referrerIds: listReferrerIds(world, id),
	};
	return { id, row, ...planGameEdit(usage, viewer, listMemberIds(caller)) };
}

export function updateManualGame(
	caller: Caller,
	requestedId: string,
	change: Partial<GameFacts>,
	stamp: number,
) {
	const { world } = caller;
	const editable = findEditableGame(caller, requestedId);
	if (!editable) return;
	const { id, row, scope, requiresCopy, copyMakerId } = editable;
	const changed = restamp(row, stamp, (game, ledger) =>
		changeGame(game, change, ledger),
	);
	if (requiresCopy) {
		const copy = { ...changed.value, id: randomUUID() };
		world.games.set(copy.id, { ...changed, value: copy, makerId: copyMakerId });
		replaceGames(world, { redirects: { [id]: copy.id }, scope, stamp });
	} else {
		world.games.set(id, changed);
	}
}

export function linkGame(
	caller: Caller,
	requestedId: string,
	{ gameId, keepRating }: { gameId: string; keepRating?: RatingChoice },
	stamp: number,
) {
	const editable = findEditableGame(caller, requestedId);
	if (!editable) return;
	const catalogGame = requireVisibleGame(caller, gameId);
	if (catalogGame.isManual) throw notACatalogGame();
	replaceGames(caller.world, {
		redirects: { [editable.id]: catalogGame.id },
		scope: editable.scope,
		stamp,
		requester: { profileId: caller.viewer.id, keepRating },
	});
}

/** Pairs `addedGames` with the games that other members put on the viewer's household shelf. */
export function findShelfDuplicates(caller: Caller, addedGames: Game[]) {
	const { world, viewer } = caller;
	if (!viewer.householdId) return [];
	const shelfGames = readItems(world, viewer.householdId)
		.filter((item) => !item.removed && !(viewer.id in item.contributions))
		.map(({ gameId }) => gameAsSeenBy(caller, gameId));
	return findDuplicateGames(addedGames, shelfGames);
}

export function mergeDuplicateGames(
	caller: Caller,
	duplicates: DuplicateGame[],
	stamp: number,
) {
	if (duplicates.length === 0) return;
	replaceGames(caller.world, {
		redirects: toRedirects(duplicates),
		scope: {
			shelfId: getShelfId(caller.viewer),
			profileIds: listMemberIds(caller),
		},
		stamp,
	});
	for (const pair of duplicates) {
		const facts = findMissingFacts(pair);
		if (facts) updateManualGame(caller, pair.original.id, facts, stamp);
	}
}

export function deleteRedirectsFromShelf(caller: Caller) {
	const { world, viewer } = caller;
	for (const memberId of listMemberIds(caller))
		for (const gameId of world.shelves.of(getShelfId(viewer)).keys())
			delete world.gameRedirects.get(memberId)?.[gameId];
}
