import { gameRoutes } from "@lidlift/core/games/routes";
import { handle, type Endpoint } from "../../http/endpoint";
import { updateAndMergeGame } from "./merge-duplicates";
import { createManualGame, linkGame } from "./service";

export const gameRouter: Endpoint[] = [
	handle(gameRoutes.createGame, ({ edit, body }) =>
		createManualGame(edit, body),
	),
	handle(gameRoutes.updateGame, ({ edit, params, body }) =>
		updateAndMergeGame(edit, params.id, body),
	),
	handle(gameRoutes.linkGame, ({ edit, params, body }) =>
		linkGame(edit, params.id, body),
	),
];
