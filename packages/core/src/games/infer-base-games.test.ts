import { expect, test } from "vitest";
import { inferBaseGames } from "./infer-base-games";

function inferBase(expansionName, baseNames) {
	const games = [expansionName, ...baseNames].map((name) => ({
		id: name,
		name,
		isExpansion: name === expansionName,
		baseGameIds: [],
	}));
	return inferBaseGames(games).get(expansionName);
}

test.each([
	["Tide: Barges", ["Tide", "Tide: Duel"]],
	["Tide: Duel – Barges", ["Tide: Duel", "Tide"]],
	["Tide: Duel Guest Box – Ada", ["Tide: Duel", "Tide"]],
	["Tide: Promo Pack 2 – Barges", ["Tide"]],
	["Tide: Barges", ["The Tide"]],
	["Tide Barges", ["Tide"]],
	["Tide: Barges", ["Tide (Second Edition)", "Tide: The Card Game"]],
	["Tide: Barges", ["Tide: Masters of the Delta"]],
])("%s belongs to the first of %j", (name, baseNames) => {
	expect(inferBase(name, baseNames)).toBe(baseNames[0]);
});

test.each([
	["Tide: Duel – Barges", ["Tide"]],
	["Tide Junior: Barges", ["Tide"]],
	["Tidewater: Barges", ["Tide"]],
	["Tide: Barges", ["Tide: North", "Tide: South"]],
])("%s belongs to none of %j", (name, baseNames) => {
	expect(inferBase(name, baseNames)).toBeUndefined();
});
