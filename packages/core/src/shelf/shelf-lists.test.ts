import { expect, test } from "vitest";
import { buildManualGame } from "../games/game-records";
import { buildShelfLists, truncateShelfLists } from "./shelf-lists";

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
