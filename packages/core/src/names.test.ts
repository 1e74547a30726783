import { expect, test } from "vitest";
import { compareText, foldName, nameKey, sortKey } from "./names";

test.each([
	["Café Intl.", "cafe intl"],
	["Tzolk’in: The Mayan Calendar", "tzolkin the mayan calendar"],
	["Small World", "SMALLWORLD"],
	["Straße", "strasse"],
])("%s and %s are one name", (a, b) => {
	expect(nameKey(a)).toBe(nameKey(b));
});

test.each([
	["花火", "街コロ"],
	["ハト", "バト"],
	["мой", "мои"],
	["???", "!!!"],
])("%s and %s stay apart", (a, b) => {
	expect(nameKey(a)).not.toBe(nameKey(b));
});

test("folding keeps the words apart", () => {
	expect(foldName("  7 Wonders:  Duel ")).toBe("7 wonders duel");
});

test("sorting skips articles and reads numbers as numbers", () => {
	const names = [
		"Dune",
		"The Crew",
		"18 Holes",
		"Azul",
		"A Feast for Odin",
		"7 Wonders",
	];
	names.sort((a, b) => compareText(sortKey(a), sortKey(b)));
	expect(names).toEqual([
		"7 Wonders",
		"18 Holes",
		"Azul",
		"The Crew",
		"Dune",
		"A Feast for Odin",
	]);
});
