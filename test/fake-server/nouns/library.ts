import { recordActions } from "@lidlift/api/features/collections/service";
import { gameRouter } from "@lidlift/api/features/games/router";
import { guestRouter } from "@lidlift/api/features/guests/router";
import {
	createPlay,
	removeDuplicatePlay,
	removeSelfFromPlay,
	setPlayDeleted,
	updatePlay,
} from "@lidlift/api/features/plays/service";
import {
	addShelfItem,
	renameShelfTag,
	updateShelf,
} from "@lidlift/api/features/shelf/service";
import {
	collectionEdits,
	collections,
} from "@lidlift/core/collection-registry";
import { getListRouteName } from "@lidlift/core/collection-routes";
import { copies } from "@lidlift/core/copies/collection";
import { resolveCopies } from "@lidlift/core/copies/copy-index";
import { blankPersonal } from "@lidlift/core/games/game-records";
import { redirectPlay } from "@lidlift/core/games/redirects";
import { isOverruled } from "@lidlift/core/plays/derive-result";
import { getShelfId } from "@lidlift/core/profile/shelf-id";
import { routeTable as routes } from "@lidlift/core/route-table";
import { handle, type Caller } from "../handle";
import { listRecords } from "../records";
import { getShelfGame, publicProfileOf, visiblePlays } from "../visibility";

function readShelfItem(caller: Caller, gameId: string) {
	const { world, viewer } = caller;
	const { id, value } = world.shelves.of(getShelfId(viewer)).get(gameId)!;
	const { removed, ...entry } = value;
	const personal =
		world.records.personal.of(viewer.id).get(gameId)?.record ??
		blankPersonal(gameId);
	return {
		id,
		...entry,
		...personal,
		game: getShelfGame(caller, getShelfId(viewer), gameId),
	};
}

const readEndpoints = [
	handle(routes.getShelf, (call) => ({
		items: [...call.world.shelves.of(getShelfId(call.viewer))]
			.filter(([, { value }]) => !value.removed)
			.map(([gameId]) => readShelfItem(call, gameId)),
	})),
	handle(routes.listPlays, (call) => ({
		plays: visiblePlays(call).map((play) => ({
			...redirectPlay(play, call.world.gameRedirects.get(call.viewer.id) ?? {}),
			isOverruled: isOverruled(play),
			taggedBy:
				play.createdBy === call.viewer.id
					? null
					: publicProfileOf(call, play.createdBy),
		})),
		nextCursor: null,
	})),
	...collections.map((collection) =>
		handle(routes[getListRouteName(collection)], (call) => ({
			[collection.name]: listRecords(call, collection),
		})),
	),

	handle(routes.listCopies, (call) => ({
		copies: resolveCopies(listRecords(call, copies), (gameId) => {
			const item = call.world.shelves.of(getShelfId(call.viewer)).get(gameId);
			return item?.value.removed ? undefined : item?.value.status;
		}),
	})),
];

/** Edits run the real server's services. Of two handlers for a route, the later one applies. */
export const libraryEndpoints = [
	...readEndpoints,
	...[...collectionEdits].map(([name, { collection, action }]) =>
		handle(routes[name], (call) =>
			recordActions[action](call.edit, collection, call),
		),
	),
	...guestRouter,
	...gameRouter,
	handle(routes.addToShelf, async (call) =>
		readShelfItem(call, await addShelfItem(call.edit, call.body)),
	),
	handle(routes.updateShelf, ({ edit, body }) => updateShelf(edit, body)),
	handle(routes.renameTag, ({ edit, body }) => renameShelfTag(edit, body)),
	handle(routes.createPlay, ({ edit, body }) => createPlay(edit, body)),
	handle(routes.updatePlay, ({ edit, params, body }) =>
		updatePlay(edit, params.id, body),
	),
	handle(routes.deletePlay, ({ edit, params }) =>
		setPlayDeleted(edit, params.id, true),
	),
	handle(routes.restorePlay, ({ edit, params }) =>
		setPlayDeleted(edit, params.id, false),
	),
	handle(routes.leavePlay, ({ edit, params }) =>
		removeSelfFromPlay(edit, params.id),
	),
	handle(routes.removeDuplicatePlay, ({ edit, params, body }) =>
		removeDuplicatePlay(edit, params.id, body.keptPlayId),
	),
];
