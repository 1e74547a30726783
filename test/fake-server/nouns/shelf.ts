import { shelfChanged } from "@lidlift/core/edits/errors";
import { blankPersonal } from "@lidlift/core/games/game-records";
import {
	addTrackedItem,
	changeTrackedItem,
} from "@lidlift/core/household/tracked-items";
import { editHeaders } from "@lidlift/core/http/headers";
import { getShelfId } from "@lidlift/core/profile/shelf-id";
import { shelfRoutes } from "@lidlift/core/shelf/routes";
import {
	isDuplicateRemoval,
	refuseDuplicate,
} from "@lidlift/core/shelf/shelf-records";
import { renameTag } from "@lidlift/core/shelf/tags";
import { handle, type Call, type Caller } from "../handle";
import {
	deleteRedirectsFromShelf,
	findShelfDuplicates,
	mergeDuplicateGames,
} from "../manual-games";
import { restamp } from "../restamp";
import { toTrackedItem, writeItems } from "../shelf-items";
import { gameAsSeenBy, requireVisibleGame, resolveGameId } from "../visibility";

function intendedShelf({ world, viewer, header }: Call) {
	const shelfId = getShelfId(viewer);
	if ((header(editHeaders.shelfId) ?? shelfId) !== shelfId)
		throw shelfChanged();
	return world.shelves.of(shelfId);
}

function toItemEdit({ world, viewer, stamp }: Call) {
	return { profileId: viewer.id, stamp, receivedAt: world.now() };
}

function itemOf(caller: Caller, gameId: string) {
	const { world, viewer } = caller;
	const { id, value } = world.shelves.of(getShelfId(viewer)).get(gameId)!;
	const { removed, ...entry } = value;
	const personal =
		world.personal.of(viewer.id).get(gameId)?.value ?? blankPersonal(gameId);
	return { id, ...entry, ...personal, game: gameAsSeenBy(caller, gameId) };
}

export function shelfItemsOf(caller: Caller) {
	return [...caller.world.shelves.of(getShelfId(caller.viewer))]
		.filter(([, { value }]) => !value.removed)
		.map(([gameId]) => itemOf(caller, gameId));
}

export const shelfEndpoints = [
	handle(shelfRoutes.getShelf, (call) => ({ items: shelfItemsOf(call) })),
	handle(shelfRoutes.addToShelf, ({ body, ...call }) => {
		const { world, viewer } = call;
		const shelf = intendedShelf(call);
		const game = requireVisibleGame(call, body.gameId);
		const duplicates = findShelfDuplicates(call, [game]);
		if (!call.header(editHeaders.id))
			refuseDuplicate(
				shelf.get(duplicates[0]?.original.id ?? game.id)?.value,
				body,
			);
		mergeDuplicateGames(call, duplicates, call.stamp);

		const gameId = resolveGameId(world, viewer.id, game.id);
		const existing = shelf.get(gameId);
		writeItems(world, getShelfId(viewer), [
			addTrackedItem(
				existing && toTrackedItem(existing),
				{ ...body, gameId },
				toItemEdit(call),
			),
		]);
		deleteRedirectsFromShelf(call);
		return itemOf(call, gameId);
	}),
	handle(shelfRoutes.updateShelf, ({ body, ...call }) => {
		const { world, viewer } = call;
		const shelf = intendedShelf(call);
		const changed = body.gameIds
			.flatMap((id) => {
				const row = shelf.get(resolveGameId(world, viewer.id, id));
				return row && !isDuplicateRemoval(body, id, row.stamps) ? row : [];
			})
			.map((row) =>
				changeTrackedItem(toTrackedItem(row), body, toItemEdit(call)),
			);
		writeItems(world, getShelfId(viewer), changed);
	}),
	handle(shelfRoutes.renameTag, ({ body, ...call }) => {
		const shelf = intendedShelf(call);
		const changed = [...shelf.values()].map((row) =>
			restamp(row, call.stamp, (item, ledger) => renameTag(item, body, ledger)),
		);
		for (const row of changed) shelf.set(row.value.gameId, row);
	}),
];
