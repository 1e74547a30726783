import { expect, test } from "vitest";
import { nameMatcher } from "./name-matcher";

const games = [
	{ name: "CATAN", alternateNameWords: ["die", "settlers", "siedler", "von"] },
	{ name: "Cities & Knights" },
	{ name: "The Game" },
];

test.each([
	["cities and knights", ["Cities & Knights"]],
	["settlers", ["CATAN"]],
	["The Settlers of Catan", ["CATAN"]],
	["die siedl", ["CATAN"]],
	["die", []],
	["the game", ["The Game"]],
])("matches %j to %j", (query, expected) => {
	expect(games.filter(nameMatcher(query)).map(({ name }) => name)).toEqual(
		expected,
	);
});
