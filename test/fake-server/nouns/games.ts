import { randomUUID } from "node:crypto";
import { idTaken } from "@lidlift/core/edits/errors";
import { writeFields } from "@lidlift/core/edits/field-timestamps";
import {
	blankPersonal,
	buildManualGame,
} from "@lidlift/core/games/game-records";
import { gameRoutes } from "@lidlift/core/games/routes";
import { handle } from "../handle";
import { linkGame, updateManualGame } from "../manual-games";
import { restamp } from "../restamp";
import { requireVisibleGame, resolveGameId } from "../visibility";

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
			const isReplaced = resolveGameId(world, viewer.id, id) !== id;
			if (row.makerId !== viewer.id && !isReplaced) throw idTaken();
			world.games.set(id, row);
			return requireVisibleGame({ world, viewer }, id);
		},
	),
	handle(gameRoutes.updateGame, ({ params, body, stamp, ...caller }) => {
		updateManualGame(caller, params.id, body, stamp);
		return requireVisibleGame(caller, params.id);
	}),
	handle(gameRoutes.linkGame, ({ params, body, stamp, ...caller }) => {
		linkGame(caller, params.id, body, stamp);
		return requireVisibleGame(caller, params.id);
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
