import { describe, expect, it } from "vitest";
import { playRule } from "../plays/schemas";
import { parseTable, splitList } from "../starter/parse-table";
import { STARTER_ENTRIES } from "../starter/starter-entries";
import { CATEGORY_TABLE, EXPANSION_CATEGORY_TABLE } from "./data/categories";
import { ROLE_TABLE } from "./data/roles";
import { ROUND_TABLE } from "./data/rounds";
import { findReadySheet } from "./find-ready-sheet";

describe("findReadySheet", () => {
	it("finds a renamed game by its id", () => {
		const sheet = findReadySheet({ name: "Our copy", externalId: 68448 });
		expect(sheet?.categories).toContain("Guilds");
	});

	it.each(["wingspan", "Flügelschlag"])("finds the name %s", (name) => {
		expect(findReadySheet({ name })?.categories).toContain("Eggs");
	});

	it("ignores a namesake with another id", () => {
		expect(
			findReadySheet({ name: "Wingspan", externalId: 9e8 }),
		).toBeUndefined();
	});

	it("has no sheet for an unknown game", () => {
		expect(
			findReadySheet({ name: "Prototype", externalId: null }),
		).toBeUndefined();
	});

	it.each([
		["Azul", "highest"],
		["No Thanks!", "lowest"],
		["Gloomhaven", "cooperative"],
		["Chess", "noPoints"],
	])("gives %s the rule %s", (name, rule) => {
		expect(findReadySheet({ name })?.rule).toBe(rule);
	});

	it.each([
		["Skull King", { count: 10 }],
		["Skyjo", { count: null }],
		["Azul", null],
	])("gives %s the rounds %j", (name, rounds) => {
		expect(findReadySheet({ name })?.rounds).toEqual(rounds);
	});

	it("lists a row that two expansions add once", () => {
		const sheet = findReadySheet({ name: "Dominion" }, [
			{ name: "Dominion: Prosperity", externalId: 66690 },
			{ name: "Dominion: Empires" },
		]);
		expect(sheet?.expansionCategories).toEqual([
			"Colonies",
			"Point tokens",
			"Landmarks",
		]);
	});

	it("appends an expansion's roles", () => {
		const sheet = findReadySheet({ name: "Scythe" }, [
			{ name: "Scythe: Invaders from Afar" },
		]);
		expect(sheet?.roles.slice(-3)).toEqual(["Saxony", "Albion", "Togawa"]);
	});
});

describe("the ready sheets", () => {
	const games = STARTER_ENTRIES.filter((entry) => !entry.isExpansion);
	const sheets = games.map((game) => findReadySheet(game)!);
	const sheetsWithRows = sheets.filter(
		({ categories, rounds }) => categories.length > 0 || rounds,
	);

	it("name only starter games", () => {
		const starterNames = new Set(STARTER_ENTRIES.map(({ name }) => name));
		const names = [
			CATEGORY_TABLE,
			EXPANSION_CATEGORY_TABLE,
			ROLE_TABLE,
			ROUND_TABLE,
		]
			.flatMap((table) => parseTable<"games">(table))
			.flatMap((row) => splitList(row.games));
		expect(names.filter((name) => !starterNames.has(name))).toEqual([]);
	});

	it("give every starter game a valid rule", () => {
		expect(new Set(sheets.map(({ rule }) => rule))).toEqual(
			new Set(playRule.options),
		);
	});

	it("have categories or rounds for more than 100 games", () => {
		expect(sheetsWithRows.length).toBeGreaterThan(100);
	});

	it("have rows only where points decide the result", () => {
		expect(new Set(sheetsWithRows.map(({ rule }) => rule))).toEqual(
			new Set(["highest", "lowest"]),
		);
	});
});
