import { expect, test } from "vitest";
import { buildManualGame } from "../games/game-records";
import { filterGameGroups } from "./game-groups";

function createItem(name, facts, baseGameIds = []) {
	return {
		game: {
			...buildManualGame({ id: name, name, ...facts }),
			isExpansion: baseGameIds.length > 0,
			baseGameIds,
		},
	};
}

const base = createItem("Tide", { maxPlayers: 4, playMinutes: 90 });
const barges = createItem("Barges", { maxPlayers: 6, year: 2021 }, ["Tide"]);
const crews = createItem("Crews", { maxPlayers: 6, year: 2020 }, ["Tide"]);
const promo = createItem("Promo", { maxPlayers: 8, playMinutes: 5 }, ["Tide"]);
const items = [barges, crews, promo, base];

test("expansions nest under their base game", () => {
	expect(filterGameGroups(items, items, {}).groups).toEqual([
		{ item: base, expansions: [barges, crews, promo] },
	]);
});

test("an expansion is its own group when its base game is not selected", () => {
	expect(filterGameGroups(items, [crews], {}).groups).toEqual([
		{ item: crews, expansions: [] },
	]);
});

test("the oldest expansion that fits the player count is required", () => {
	expect(filterGameGroups(items, [base], { players: 6 }).groups).toMatchObject([
		{ item: base, requiredExpansion: crews },
	]);
});

test("a promo does not extend the player range", () => {
	expect(filterGameGroups(items, items, { players: 8 }).matches).toEqual([]);
});

test("a short expansion does not pass the time filter without its base game", () => {
	expect(filterGameGroups(items, items, { maxMinutes: 30 })).toMatchObject({
		matches: [],
		unknown: 0,
	});
});
