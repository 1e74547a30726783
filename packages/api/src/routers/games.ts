import { gameRoutes } from "@lidlift/core/routes/games";
import { handle, type Endpoint } from "../http/endpoint";
import {
	createManualGame,
	linkGame,
	updateManualGame,
} from "../services/games/manual-games";
import { updatePersonal } from "../services/games/update-personal";

export const gameRouter: Endpoint[] = [
	handle(gameRoutes.createGame, ({ edit, body }) =>
		createManualGame(edit, body),
	),
	handle(gameRoutes.updateGame, ({ edit, params, body }) =>
		updateManualGame(edit, params.id, body),
	),
	handle(gameRoutes.linkGame, ({ edit, params, body }) =>
		linkGame(edit, params.id, body),
	),
	handle(gameRoutes.updatePersonal, ({ edit, params, body }) =>
		updatePersonal(edit, params.id, body),
	),
];
