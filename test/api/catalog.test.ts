import { beforeAll, describe, expect, it } from "vitest";
import { loadStarterCatalog } from "@lidlift/api/features/catalog/load-starter-catalog";
import { saveCatalogGames } from "@lidlift/api/features/catalog/save-catalog-games";
import { catalogRoutes } from "@lidlift/core/catalog/routes";
import { gameRoutes } from "@lidlift/core/games/routes";
import { gameFacts } from "@lidlift/core/games/schemas";
import { STARTER_ENTRIES } from "@lidlift/core/starter/starter-entries";
import { catalogGame, manualGame } from "../support/records";
import type { TestPerson } from "../support/test-server";
import { useTestServer } from "../support/use-test-server";

describe("the catalog", () => {
	const server = useTestServer();
	let ana: TestPerson;
	beforeAll(async () => {
		ana = await server.newPerson();
	});

	const search = (q: string, person = ana) =>
		person.call(catalogRoutes.searchGames, { query: { q } });
	const namesFor = async (q: string, person = ana) =>
		(await search(q, person)).games.map((game) => game.name);

	it.each([
		["one letter", "w", "Wingspan"],
		["the start of each word", "terr mar", "Terraforming Mars"],
		["a later word", "arnak", "Lost Ruins of Arnak"],
		["no accents", "ORLEANS", "Orléans"],
		["no spaces", "7wonders", "7 Wonders"],
		["no apostrophe", "tzolkin", "Tzolk'in: The Mayan Calendar"],
		["an alternate name", "zug um zug", "Ticket to Ride"],
		["another script", "囲碁", "Go"],
		["swapped letters", "azlu", "Azul"],
		["a wrong first letter", "qingspan", "Wingspan"],
		["a typo before the name is complete", "terafor", "Terraforming Mars"],
		["two missing letters", "carcasone", "Carcassonne"],
		["a typo that is a real word", "ticket to rise", "Ticket to Ride"],
		["a typo in a short word", "king fo tokyo", "King of Tokyo"],
		['"and" for "&"', "cities and knights", "CATAN: Cities & Knights"],
		["a name with an extra article", "the wingspan", "Wingspan"],
		['a name followed by "board game"', "catan board game", "CATAN"],
		["a name followed by a year", "wingspan 2019", "Wingspan"],
		["a typo and a stop word", "the wingpsan", "Wingspan"],
		["digits for a number", "5 tribes", "Five Tribes"],
		["its initials", "gwt", "Great Western Trail"],
		[
			"the initials of its series",
			"lotr duel",
			"The Lord of the Rings: Duel for Middle-earth",
		],
		["a link", "https://boardgamegeek.com/boardgame/230802/azul", "Azul"],
	])("finds a game by %s", async (_way, q, name) => {
		expect((await namesFor(q))[0]).toBe(name);
	});

	it("ranks a popular game above obscure exact matches", async () => {
		const namesakes = [5_100_001, 5_100_002].map((externalId) => ({
			name: "Spirit",
			externalId,
			popularity: 20,
		}));
		await saveCatalogGames(server.db, namesakes, "fill");
		expect((await namesFor("spirit")).slice(0, 3)).toEqual([
			"Spirit Island",
			"Spirit",
			"Spirit",
		]);
	});

	it("ranks well-known exact matches next to a more popular sequel", async () => {
		const { games } = await search("dune");
		expect(games.slice(0, 4).map(({ name, year }) => [name, year])).toEqual([
			["Dune: Imperium", 2020],
			["Dune: Imperium – Uprising", 2023],
			["Dune", 2019],
			["Dune", 1979],
		]);
	});

	it("finds nothing for a link to an unknown game, without a BoardGameGeek token", async () => {
		expect(await search("boardgamegeek.com/boardgame/8000001")).toEqual({
			games: [],
			moreComing: false,
		});
	});

	it("finds obscure games behind thousands of better-known ones", async () => {
		const crowd = Array.from({ length: 2_100 }, (_, index) => ({
			name: `Quokka ${index}`,
			externalId: 5_000_000 + index,
			popularity: 100 + index,
		}));
		const obscure = ["Quokka", "Quokka Picnic", "Jaiprakash"].map((name) => ({
			name,
			externalId: null,
		}));
		await saveCatalogGames(server.db, [...crowd, ...obscure], "fill");

		const names = await namesFor("quokka");
		expect(names).toHaveLength(25);
		expect(names.slice(0, 3)).toEqual(["Quokka", "Quokka 2099", "Quokka 2098"]);
		expect(await namesFor("quok pic")).toEqual(["Quokka Picnic"]);
		expect(await namesFor("jaipr")).toEqual(["Jaiprakash", "Jaipur"]);
	});

	it.each([
		"",
		"   ",
		"zzzzqqq",
		"%",
		"_",
		"'\\ :* & | !(",
		"ﷺ".repeat(300),
		"鬱".repeat(300),
	])("finds nothing, and does not fail, for odd text %#", async (q) => {
		expect(await search(q)).toEqual({ games: [], moreComing: false });
	});

	it("finds your own manual games until they are linked, and nobody else's", async () => {
		const ben = await server.newPerson();
		const own = await manualGame(ben, "Grandpa's Öcean Race");
		for (const q of ["grandp", "ocean ra", "grandpas ocaen race"]) {
			expect(await namesFor(q, ben)).toContain(own.name);
			expect(await namesFor(q)).not.toContain(own.name);
		}
		await expect(
			ana.call(catalogRoutes.getGame, { params: own }),
		).rejects.toMatchObject({ status: 404 });

		const azul = await catalogGame(ben, "Azul");
		await ben.call(gameRoutes.linkGame, {
			params: own,
			body: { gameId: azul.id },
		});
		expect(await namesFor("grandp", ben)).not.toContain(own.name);
	});

	it("corrects a typo that matches the name of a manual game", async () => {
		const user = await server.newPerson();
		await manualGame(user, "Patchwrk");
		const names = await namesFor("Patchwrk", user);
		expect(names.slice(0, 2)).toEqual(["Patchwrk", "Patchwork"]);
	});

	it("finds a game by its BoardGameGeek id", async () => {
		const find = (externalId: number) =>
			ana.call(catalogRoutes.searchGames, { query: { externalId } });
		expect((await find(266_192)).games).toMatchObject([
			{ name: "Wingspan", minPlayers: 1, maxPlayers: 5, playMinutes: 70 },
		]);
		expect((await find(1_999_999_999)).games).toEqual([]);
	});

	it("gives a game's expansions, and every base game of an expansion", async () => {
		const dominion = await catalogGame(ana, "Dominion");
		const seaside = await catalogGame(ana, "Dominion: Seaside");
		const { expansions } = await ana.call(catalogRoutes.getGame, {
			params: dominion,
		});
		expect(expansions).toContainEqual(seaside);
		expect(
			await ana.call(catalogRoutes.getGame, { params: seaside }),
		).toMatchObject({
			expansionOfId: dominion.id,
			baseGames: [{ name: "Dominion" }, { name: "Dominion (Second Edition)" }],
			expansions: [],
		});
	});
});

describe("with a BoardGameGeek token", () => {
	const server = useTestServer({ standIns: true });

	async function searchUntilFinal(q: string) {
		const person = await server.newPerson();
		const search = () =>
			person.call(catalogRoutes.searchGames, { query: { q } });
		await expect.poll(search).toMatchObject({ moreComing: false });
		return (await search()).games;
	}

	it("fetches a linked game that the catalog lacks", async () => {
		expect(
			await searchUntilFinal(
				"https://boardgamegeek.com/boardgame/8000001/lantern-ferry",
			),
		).toMatchObject([{ name: "Lantern Ferry" }]);
	});

	it("stops waiting for a link to a game that does not exist", async () => {
		expect(
			await searchUntilFinal("https://boardgamegeek.com/boardgame/8999999"),
		).toEqual([]);
	});
});

describe("the starter list", () => {
	const server = useTestServer();
	const countOf = async (table: string) =>
		(await server.sql(`SELECT FROM ${table}`)).length;

	it("holds only possible facts", async () => {
		for (const entry of STARTER_ENTRIES) {
			expect(gameFacts.safeParse(entry).error, entry.name).toBeUndefined();
			expect(entry.minPlayers, entry.name).toBeLessThanOrEqual(
				Number(entry.maxPlayers),
			);
		}
	});

	it("holds at least 1,500 games", () => {
		const games = STARTER_ENTRIES.filter((entry) => !entry.isExpansion);
		expect(games.length).toBeGreaterThanOrEqual(1_500);
	});

	it("has best player counts only within a game's range", () => {
		const invalidEntries = STARTER_ENTRIES.filter(
			({ bestPlayerCounts, minPlayers, maxPlayers }) =>
				bestPlayerCounts?.some(
					(count) => count < minPlayers || count > maxPlayers,
				),
		);
		expect(invalidEntries).toEqual([]);
	});

	it("loads whole and once, when two servers start together", async () => {
		await server.sql("DELETE FROM games; DELETE FROM starter_loads");
		await Promise.all([
			loadStarterCatalog(server.db),
			loadStarterCatalog(server.db),
		]);
		expect(await countOf("games")).toBe(STARTER_ENTRIES.length);
		expect(await countOf("game_expansions")).toBe(
			STARTER_ENTRIES.flatMap((entry) => entry.baseExternalIds).length,
		);
	});

	it("in a new edition, neither undoes nor doubles what others have changed", async () => {
		const name = "Wingspan: European Expansion";
		await saveCatalogGames(
			server.db,
			[{ externalId: 290_448, name }],
			"replace",
		);
		await saveCatalogGames(
			server.db,
			[
				{ externalId: 290_448, name: "Wingspan: Birds of Europe" },
				{ externalId: 266_192, name: "Wingspan", playMinutes: 55 },
			],
			"replace",
		);
		const before = await server.sql("SELECT * FROM games ORDER BY id");
		await server.sql("DELETE FROM starter_loads");
		await loadStarterCatalog(server.db);
		expect(await server.sql("SELECT * FROM games ORDER BY id")).toEqual(before);
	});
});
