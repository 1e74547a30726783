import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { buildManualGame } from "../games/game-records";
import { describeFacts } from "./describe-facts";
import { drawNext } from "./draw-next";
import { expansionName } from "./expansion-name";
import { filtersFromParams } from "./filter-params";
import { applyFilters } from "./filters";
import { findNamesake } from "./find-namesake";
import { tallyPlays } from "./play-tallies";
import { narrowShelf, viewFromParams, viewToParams } from "./shelf-view";
import { sortShelf } from "./sorting";
import { countTags } from "./tag-counts";

function item(name, facts = {}, own = {}) {
	return {
		game: { ...buildManualGame({ id: name, name }), ...facts },
		status: "owned",
		tags: [],
		addedAt: "2026-01-01T00:00:00.000Z",
		rating: null,
		favorite: false,
		playCount: 0,
		lastPlayedOn: null,
		...own,
	};
}

const names = (items) => items.map(({ game }) => game.name);

describe("filters", () => {
	const shelf = [
		item(
			"Mid",
			{ minPlayers: 2, maxPlayers: 4, playMinutes: 45, difficulty: 2 },
			{ tags: ["Cosy", "tiles"] },
		),
		item(
			"Long",
			{ minPlayers: 2, maxPlayers: 6, playMinutes: 90, difficulty: 3.01 },
			{ tags: ["cosy"] },
		),
		item("Short", { minPlayers: 1, maxPlayers: 4, playMinutes: 30 }),
		item("Party", { minPlayers: 5 }),
		item("Blank"),
	];

	test.each([
		[{}, ["Mid", "Long", "Short", "Party", "Blank"], 0],
		[{ players: 4, maxMinutes: 60 }, ["Mid", "Short"], 1],
		[{ players: 1 }, ["Short"], 1],
		[{ players: 5 }, ["Long", "Party"], 1],
		[{ players: 6 }, ["Long", "Party"], 1],
		[{ maxMinutes: 45 }, ["Mid", "Short"], 2],
		[{ maxMinutes: 44 }, ["Short"], 2],
		[{ difficulty: { min: 2, max: 3 } }, ["Mid", "Long"], 3],
		[{ difficulty: { min: 1, max: 5 } }, ["Mid", "Long"], 3],
		[{ difficulty: { min: 1, max: 2 }, players: 6 }, [], 2],
		[{ tags: ["COSY"] }, ["Mid", "Long"], 0],
		[{ tags: ["cosy", "tiles"] }, ["Mid"], 0],
	])("%j shows %j and leaves out %i as unknown", (filters, shown, unknown) => {
		const result = applyFilters(shelf, filters);
		expect([names(result.matches), result.unknown]).toEqual([shown, unknown]);
	});

	test.each([
		[2.04, "2.0/5", 1],
		[2.05, "2.1/5", 0],
	])(
		"filters a difficulty of %f as its label %s",
		(difficulty, label, matchCount) => {
			const rated = item("Rated", { difficulty });
			const { matches } = applyFilters([rated], {
				difficulty: { min: 1, max: 2 },
			});
			expect(describeFacts(rated.game)).toBe(label);
			expect(matches).toHaveLength(matchCount);
		},
	);

	test("unknown player counts can be let through, and known misfits still can't", () => {
		const { matches, unknown } = applyFilters(
			shelf,
			{ players: 2 },
			{ keepUnknownPlayers: true },
		);
		expect([names(matches), unknown]).toEqual([
			["Mid", "Long", "Short", "Blank"],
			0,
		]);
	});

	test("tags are counted whatever their case, even one named __proto__", () => {
		expect(countTags([...shelf, { tags: ["__proto__"] }])).toEqual([
			{ tag: "Cosy", count: 2 },
			{ tag: "__proto__", count: 1 },
			{ tag: "tiles", count: 1 },
		]);
	});

	test("facts leave out what is not known", () => {
		expect(shelf.map(({ game }) => describeFacts(game))).toEqual([
			"2–4 · 45 min · 2.0/5",
			"2–6 · 90 min · 3.0/5",
			"1–4 · 30 min",
			"5+",
			"",
		]);
	});
});

describe("a person's own shelf", () => {
	const shelf = [
		item("Dune", {}, { rating: 9, playCount: 1 }),
		item(
			"The Crew",
			{},
			{ playCount: 9, lastPlayedOn: "2026-02-01", favorite: true },
		),
		item(
			"Orléans: Invasion",
			{ isExpansion: true },
			{ addedAt: "2026-05-01T00:00:00.000Z" },
		),
		item("Azul", {}, { rating: 7, playCount: 2, lastPlayedOn: "2026-03-01" }),
	];

	test.each([
		["name", ["Azul", "The Crew", "Dune", "Orléans: Invasion"]],
		["added", ["Orléans: Invasion", "Azul", "The Crew", "Dune"]],
		["rating", ["Dune", "Azul", "The Crew", "Orléans: Invasion"]],
		["lastPlayed", ["Azul", "The Crew", "Dune", "Orléans: Invasion"]],
		["mostPlayed", ["The Crew", "Azul", "Dune", "Orléans: Invasion"]],
	])("sorts by %s as %j", (order, sorted) => {
		expect(names(sortShelf(shelf, order))).toEqual(sorted);
	});

	test.each([
		[{ q: "invas ORLEANS" }, ["Orléans: Invasion"]],
		[{ only: "favorites" }, ["The Crew"]],
		[{ only: "unplayed" }, ["Orléans: Invasion"]],
		[{ only: ["unplayed", "base"] }, []],
	])("%j narrows it to %j", (params, shown) => {
		expect(names(narrowShelf(shelf, viewFromParams(params)).matches)).toEqual(
			shown,
		);
	});

	test("a view survives its address, and nonsense in an address is ignored", () => {
		const filters = {
			players: 4,
			maxMinutes: 60,
			difficulty: { min: 1.5, max: 3 },
			tags: ["a,b", "c"],
		};
		const view = {
			status: "wishlist",
			order: "rating",
			query: "x",
			filters,
			only: ["favorites"],
		};
		expect(viewFromParams(viewToParams(view))).toEqual(view);
		expect(
			filtersFromParams({
				players: "0",
				minutes: "soon",
				difficulty: "4-2",
				tag: "",
			}),
		).toEqual({ tags: [] });
	});

	test("an expansion counts the plays that it was used in", () => {
		const tallies = tallyPlays([
			{ gameId: "base", expansionIds: [], playedOn: "2026-03-01" },
			{ gameId: "base", expansionIds: ["more"], playedOn: "2026-02-01" },
			{ gameId: "base", expansionIds: [], playedOn: null },
		]);
		expect(Object.fromEntries(tallies)).toEqual({
			base: { playCount: 3, lastPlayedOn: "2026-03-01" },
			more: { playCount: 1, lastPlayedOn: "2026-02-01" },
		});
	});

	test("a newer play is added to a copy of the earlier tallies", () => {
		const createPlay = (gameId, playedOn) => ({
			gameId,
			expansionIds: [],
			playedOn,
		});
		const plays = [
			createPlay("azul", "2026-02-01"),
			createPlay("root", "2026-01-01"),
		];
		const earlierTallies = tallyPlays(plays);

		const tallies = tallyPlays([createPlay("root", "2026-03-01"), ...plays]);

		expect([...tallies]).toEqual([
			["root", { playCount: 2, lastPlayedOn: "2026-03-01" }],
			["azul", { playCount: 1, lastPlayedOn: "2026-02-01" }],
		]);
		expect(earlierTallies.get("root").playCount).toBe(1);
	});
});

test("a manual entry doubles a shelved game of its name, unless the years differ", () => {
	const { game } = item("Dune", { year: 1979, isMine: false });
	const library = {
		games: new Map([[game.id, game]]),
		shelf: new Map([[game.id, {}]]),
		removed: new Map(),
		keptAside: new Map(),
		personal: new Map(),
		plays: [],
	};
	expect(findNamesake({ name: "DUNE ", year: null }, library)).toBe(game);
	expect(findNamesake({ name: "Dune", year: 2019 }, library)).toBeUndefined();
	expect(
		findNamesake(
			{ name: "Dune", year: null },
			{ ...library, shelf: new Map() },
		),
	).toBeUndefined();
});

test("an expansion drops its base game's name only before a separator", () => {
	expect(
		["CATAN: Seafarers", "Catan – Cities", "Catan Histories"].map((name) =>
			expansionName(name, "Catan"),
		),
	).toEqual(["Seafarers", "Cities", "Catan Histories"]);
});

test("picking again shows every game once before any twice, and none twice running", () => {
	fc.assert(
		fc.property(
			fc.uniqueArray(fc.nat(), { minLength: 2 }),
			fc.infiniteStream(fc.nat(99)),
			(choices, rolls) => {
				let drawn = [];
				const shown = [...choices, ...choices].map(() => {
					drawn = drawNext(choices, drawn, () => rolls.next().value / 100);
					return drawn.at(-1);
				});
				expect(new Set(shown.slice(0, choices.length))).toEqual(
					new Set(choices),
				);
				expect(shown.filter((choice, at) => choice === shown[at - 1])).toEqual(
					[],
				);
			},
		),
		{ seed: 7 },
	);
});
