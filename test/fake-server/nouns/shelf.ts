import { blankPersonal } from "@lidlift/core/records/game-records";
import { openLedger } from "@lidlift/core/records/ledger";
import { shelfChanged } from "@lidlift/core/records/refusals";
import {
	addShelfRecord,
	changeShelfRecord,
	isDuplicateRemoval,
	refuseDuplicate,
} from "@lidlift/core/records/shelf-records";
import { renameTag } from "@lidlift/core/records/tags";
import { editHeaders } from "@lidlift/core/routes/headers";
import { shelfRoutes } from "@lidlift/core/routes/shelf";
import { shelfIdOf } from "@lidlift/core/shelf-id";
import { randomUUID } from "node:crypto";
import { handle, type Call, type Caller } from "../handle";
import { restamp } from "../restamp";
import { gameAsSeenBy, requireVisibleGame } from "../visibility";

function intendedShelf({ world, viewer, header }: Call) {
	const shelfId = shelfIdOf(viewer);
	if ((header(editHeaders.shelfId) ?? shelfId) !== shelfId)
		throw shelfChanged();
	return world.shelves.of(shelfId);
}

function itemOf(caller: Caller, gameId: string) {
	const { world, viewer } = caller;
	const { id, value } = world.shelves.of(shelfIdOf(viewer)).get(gameId)!;
	const { removed, ...entry } = value;
	const personal =
		world.personal.of(viewer.id).get(gameId)?.value ?? blankPersonal(gameId);
	return { id, ...entry, ...personal, game: gameAsSeenBy(caller, gameId) };
}

export function shelfItemsOf(caller: Caller) {
	return [...caller.world.shelves.of(shelfIdOf(caller.viewer))]
		.filter(([, { value }]) => !value.removed)
		.map(([gameId]) => itemOf(caller, gameId));
}

export const shelfEndpoints = [
	handle(shelfRoutes.getShelf, (call) => ({ items: shelfItemsOf(call) })),
	handle(shelfRoutes.addToShelf, ({ body, ...call }) => {
		const gameId = requireVisibleGame(call, body.gameId).id;
		const shelf = intendedShelf(call);
		const existing = shelf.get(gameId);
		if (!call.header(editHeaders.id)) refuseDuplicate(existing?.value, body);
		const ledger = openLedger(existing?.stamps, call.stamp);
		const adder = { profileId: call.viewer.id, stamp: call.stamp };
		const value = addShelfRecord(
			existing?.value,
			{ ...body, gameId },
			adder,
			ledger,
		);
		shelf.set(gameId, {
			id: existing?.id ?? randomUUID(),
			value,
			stamps: ledger.stamps,
		});
		return itemOf(call, gameId);
	}),
	handle(shelfRoutes.updateShelf, ({ body, ...call }) => {
		const shelf = intendedShelf(call);
		const changed = body.gameIds
			.flatMap((id) => {
				const row = shelf.get(call.world.games.get(id)?.linkedToId ?? id);
				return row && !isDuplicateRemoval(body, id, row.stamps) ? row : [];
			})
			.map((row) =>
				restamp(row, call.stamp, (item, ledger) =>
					changeShelfRecord(item, body, ledger),
				),
			);
		for (const row of changed) shelf.set(row.value.gameId, row);
	}),
	handle(shelfRoutes.renameTag, ({ body, ...call }) => {
		const shelf = intendedShelf(call);
		const changed = [...shelf.values()].map((row) =>
			restamp(row, call.stamp, (item, ledger) => renameTag(item, body, ledger)),
		);
		for (const row of changed) shelf.set(row.value.gameId, row);
	}),
];
