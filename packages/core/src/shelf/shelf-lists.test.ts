import { expect, test } from "vitest";
import { mapCollections } from "../collection-registry";
import { buildManualGame } from "../games/game-records";
import { game as gameSchema } from "../games/schemas";
import { listShelfGames } from "./shelf-games";
import {
	buildShelfLists,
	SHELF_LISTS_FORMAT,
	truncateShelfLists,
} from "./shelf-lists";

function createItem(name, baseGameIds = []) {
	const game = buildManualGame({ id: name, name });
	return {
		game: { ...game, baseGameIds, isExpansion: baseGameIds.length > 0 },
		status: "owned",
	};
}

const truncated = truncateShelfLists(
	buildShelfLists([
		createItem("Root"),
		createItem("Zeppelins", ["Azul", "Heat"]),
		createItem("Heat"),
		createItem("Azul"),
	]),
	2,
);

test("a truncated list has its first games, and each of their expansions once", () => {
	expect(truncated.owned.items.map(({ game }) => game.name)).toEqual([
		"Azul",
		"Zeppelins",
		"Heat",
	]);
});

test("a truncated list keeps the whole list's counts", () => {
	expect(truncated.owned.counts).toEqual({ games: 3, expansions: 1 });
});

test("SHELF_LISTS_FORMAT changes with the fields of an item", () => {
	const { game } = createItem("Azul");
	const [item] = listShelfGames({
		...mapCollections(() => new Map()),
		games: new Map([[game.id, game]]),
		shelf: new Map([[game.id, { gameId: game.id }]]),
	});
	expect({
		format: SHELF_LISTS_FORMAT,
		itemFieldCount: Object.keys(item).length,
		gameFieldCount: Object.keys(gameSchema.shape).length,
	}).toEqual({ format: 1, itemFieldCount: 14, gameFieldCount: 21 });
});
