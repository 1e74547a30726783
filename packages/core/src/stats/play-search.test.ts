import { expect, test } from "vitest";
import { guestPlayer, profilePlayer } from "../plays/seats";
import { createPlaySearch } from "./play-search";

const azulPlay = {
	gameId: "azul",
	place: "Café Meeple",
	notes: "A close finish",
	variant: "Crystal mosaic",
	tags: ["teaching"],
	participants: [
		profilePlayer("maya"),
		{ ...guestPlayer("Zoë"), role: "Glazier" },
	],
};
const heatPlay = {
	gameId: "heat",
	place: null,
	notes: null,
	tags: [],
	participants: [guestPlayer("Jon")],
};
const search = createPlaySearch({
	plays: [azulPlay, heatPlay],
	games: new Map([
		["azul", { name: "Azul" }],
		["heat", { name: "Heat" }],
	]),
	people: new Map([["maya", { displayName: "Maya Chen" }]]),
});

test.each([
	["game", "AZU"],
	["place", "cafe"],
	["notes", "finish"],
	["variant", "crystal"],
	["tag", "teaching"],
	["role", "glazier"],
	["friend's name", "chen"],
	["guest's name", "zoe"],
])("finds a play by its %s", (_field, query) => {
	expect(search(query)).toEqual([azulPlay]);
});

test("matches words in different fields", () => {
	expect(search("zoe azul cafe")).toEqual([azulPlay]);
});

test("requires every word to be in the same play", () => {
	expect(search("azul jon")).toEqual([]);
});

test("does not match a word across two fields", () => {
	expect(search("azulcafe")).toEqual([]);
});
