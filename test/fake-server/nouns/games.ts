import {
	blankPersonal,
	buildManualGame,
	changeGame,
	mergePersonal,
	refuseOverlongNote,
} from "@lidlift/core/records/game-records";
import { writeFields } from "@lidlift/core/records/ledger";
import { relinkPlay } from "@lidlift/core/records/play-records";
import {
	idTaken,
	notACatalogGame,
	notYourGame,
} from "@lidlift/core/records/refusals";
import {
	mergeLinkedItemStamps,
	mergeShelfRecords,
} from "@lidlift/core/records/shelf-records";
import { gameRoutes } from "@lidlift/core/routes/games";
import { randomUUID } from "node:crypto";
import { handle, type Caller } from "../handle";
import { restamp } from "../restamp";
import { requireVisibleGame } from "../visibility";
import type { Stamped } from "../world";

function requireOwnGame(caller: Caller, gameId: string) {
	const row = caller.world.games.get(gameId);
	if (row?.makerId === caller.viewer.id) return row;
	requireVisibleGame(caller, gameId);
	throw notYourGame();
}

function linkGame(
	{ world, viewer }: Caller,
	fromId: string,
	toId: string,
	stamp: number,
) {
	function move<Value>(
		rows: Map<string, Stamped<Value>>,
		merge: (kept: Value, moved: Value) => Value,
	) {
		const [moved, kept] = [rows.get(fromId), rows.get(toId)];
		if (!moved) return;
		const value = kept
			? merge(kept.value, moved.value)
			: { ...moved.value, gameId: toId };
		rows.set(toId, { ...(kept ?? moved), value }).delete(fromId);
	}
	const [manual, catalog] = [fromId, toId].map((id) =>
		world.personal.of(viewer.id).get(id),
	);
	if (manual && catalog)
		refuseOverlongNote(mergePersonal(catalog.value, manual.value));

	for (const shelf of world.shelves.all.values()) {
		const [moved, kept] = [shelf.get(fromId), shelf.get(toId)];
		if (moved && kept)
			kept.stamps = mergeLinkedItemStamps(
				{ ...kept.value, stamps: kept.stamps },
				{ ...moved.value, stamps: moved.stamps },
				stamp,
			);
		move(shelf, mergeShelfRecords);
	}
	for (const personal of world.personal.all.values())
		move(personal, mergePersonal);
	for (const play of world.plays.values())
		play.value = relinkPlay(play.value, fromId, toId);
}

export const gameEndpoints = [
	handle(
		gameRoutes.createGame,
		({ world, viewer, body: { id = randomUUID(), ...facts } }) => {
			const value = buildManualGame({ ...facts, id });
			const row = world.games.get(id) ?? {
				value,
				stamps: {},
				makerId: viewer.id,
			};
			if (row.makerId !== viewer.id) throw idTaken();
			world.games.set(id, row);
			return requireVisibleGame({ world, viewer }, id);
		},
	),
	handle(gameRoutes.updateGame, ({ params, body, stamp, ...caller }) => {
		const row = requireOwnGame(caller, params.id);
		caller.world.games.set(
			params.id,
			restamp(row, stamp, (game, ledger) => changeGame(game, body, ledger)),
		);
		return requireVisibleGame(caller, params.id);
	}),
	handle(gameRoutes.linkGame, ({ params, body, stamp, ...caller }) => {
		const row = requireOwnGame(caller, params.id);
		if (row.linkedToId) return requireVisibleGame(caller, params.id);
		const game = requireVisibleGame(caller, body.gameId);
		if (game.isManual) throw notACatalogGame();
		linkGame(caller, params.id, game.id, stamp);
		row.linkedToId = game.id;
		return game;
	}),
	handle(
		gameRoutes.updatePersonal,
		({ world, viewer, params, body, stamp }) => {
			const { id } = requireVisibleGame({ world, viewer }, params.id);
			const rows = world.personal.of(viewer.id);
			const before = rows.get(id) ?? { value: blankPersonal(id), stamps: {} };
			const after = restamp(before, stamp, (personal, ledger) =>
				writeFields(personal, body, ledger),
			);
			rows.set(id, after);
			return after.value;
		},
	),
];
