import { randomUUID } from "node:crypto";
import { catalogRoutes } from "@lidlift/core/catalog/routes";
import { buildManualGame } from "@lidlift/core/games/game-records";
import type { Game } from "@lidlift/core/games/schemas";
import { nameKey } from "@lidlift/core/names";
import { handle, type Caller } from "../handle";
import { gameAsSeenBy, requireVisibleGame } from "../visibility";
import type { World } from "../world";

export function addCatalogGame(
	world: World,
	facts: Partial<Game> & { name: string },
): Game {
	const [expansionOfId = null] = facts.baseGameIds ?? [];
	const game = {
		...buildManualGame({ id: randomUUID(), name: facts.name }),
		isManual: false,
		isMine: false,
		isExpansion: expansionOfId !== null,
		expansionOfId,
		...facts,
	};
	world.games.set(game.id, { value: game, stamps: {} });
	return game;
}

/** A few of the real server's starter games. */
export function addStarterGames(world: World) {
	const rows = [
		["Wingspan", 266192, 2019, 1, 5, 70, 2.5],
		["Azul", 230802, 2017, 2, 4, 45, 1.8],
		["Carcassonne", 822, 2000, 2, 5, 45, 1.9],
		["Pandemic", 30549, 2008, 2, 4, 45, 2.4],
		["CATAN", 13, 1995, 3, 4, 120, 2.3],
	] as const;
	const [wingspan] = rows.map(
		([
			name,
			externalId,
			year,
			minPlayers,
			maxPlayers,
			playMinutes,
			difficulty,
		]) =>
			addCatalogGame(world, {
				name,
				externalId,
				year,
				minPlayers,
				maxPlayers,
				playMinutes,
				difficulty,
			}),
	);
	addCatalogGame(world, {
		name: "Wingspan: European Expansion",
		baseGameIds: [wingspan!.id],
	});
}

function searchable(caller: Caller) {
	return [...caller.world.games]
		.map(([id]) => gameAsSeenBy(caller, id))
		.filter((game) => !game.isManual || game.isMine);
}

export const catalogEndpoints = [
	handle(
		catalogRoutes.searchGames,
		({ query: { q, externalId }, ...caller }) => ({
			games: searchable(caller).filter((game) =>
				externalId
					? game.externalId === externalId
					: q && nameKey(game.name).includes(nameKey(q)),
			),
			moreComing: false,
		}),
	),
	handle(catalogRoutes.getGame, ({ params, ...caller }) => {
		const game = requireVisibleGame(caller, params.id);
		return {
			...game,
			baseGames: game.baseGameIds.map((id) => gameAsSeenBy(caller, id)),
			expansions: searchable(caller).filter(({ baseGameIds }) =>
				baseGameIds.includes(game.id),
			),
		};
	}),
];
