import { describe, expect, it } from "vitest";
import { findCurrentGame } from "../games/redirects";
import { game as gameSchema, type Game } from "../games/schemas";
import { byId } from "../index-rows";
import { STARTER_ENTRIES } from "../starter/starter-entries";
import {
	findStarterGameDetails,
	STARTER_ENTRIES_BY_ID,
	type GameLibrary,
} from "../starter/starter-games";
import { searchStarterGames } from "./search-starter-games";

function createLibrary(...games: Game[]) {
	return { account: {}, games: byId(games) } as unknown as GameLibrary;
}

function findFirst(query: string, library = createLibrary()) {
	return searchStarterGames(query, library)[0]!;
}

describe("searchStarterGames", () => {
	it.each([
		["terr mar", "Terraforming Mars"],
		["7wonders", "7 Wonders"],
		["zug um zug", "Ticket to Ride"],
		["mind", "The Mind"],
		["5 tribes", "Five Tribes"],
		["six nimmt", "6 nimmt!"],
		["twilight imperium 3", "Twilight Imperium: Third Edition"],
		["gwt nz", "Great Western Trail: New Zealand"],
		["7wd", "7 Wonders Duel"],
		["wignspan", "Wingspan"],
		["azul board game", "Azul"],
		["https://boardgamegeek.com/boardgame/13/catan", "CATAN"],
	])("ranks first for %s: %s", (query, name) => {
		expect(findFirst(query).name).toBe(name);
	});

	it.each(["", "zzzzqqq", "%", "2 qqq ".repeat(50), "鬱".repeat(300)])(
		"finds nothing for odd text %#",
		(query) => {
			expect(searchStarterGames(query, createLibrary())).toEqual([]);
		},
	);

	it("returns the catalog's game if the library has it", () => {
		const azul = { ...findFirst("azul"), id: "catalog-id" };
		expect(findFirst("azul", createLibrary(azul))).toBe(azul);
	});

	it("recognizes an expansion that has a BoardGameGeek id only in the catalog", () => {
		const oceania = {
			...findFirst("oceania"),
			id: "catalog-id",
			externalId: 300_580,
		};
		expect(findFirst("oceania", createLibrary(oceania))).toBe(oceania);
	});

	it("links an expansion to the base game in the library", () => {
		const wingspan = { ...findFirst("wingspan"), id: "catalog-id" };
		expect(findFirst("oceania", createLibrary(wingspan)).baseGameIds).toEqual([
			wingspan.id,
		]);
	});
});

describe("starter ids", () => {
	it("keep the format that queued edits hold", () => {
		expect([findFirst("azul").id, findFirst("oceania").id]).toEqual([
			"00000000-0000-8000-8000-000000230802",
			"00000000-0000-8000-9000-000461981191",
		]);
	});

	it("are unique", () => {
		expect(STARTER_ENTRIES_BY_ID.size).toBe(STARTER_ENTRIES.length);
	});

	it("each give a valid game", () => {
		const library = createLibrary();
		const invalidIds = [...STARTER_ENTRIES_BY_ID.keys()].filter(
			(id) =>
				!gameSchema.safeParse(findStarterGameDetails(id, library)?.game)
					.success,
		);
		expect(invalidIds).toEqual([]);
	});

	it("resolve to the catalog's game after a sync", () => {
		const starterGame = findFirst("azul");
		const azul = { ...starterGame, id: "catalog-id" };
		expect(findCurrentGame(createLibrary(azul), starterGame.id)).toBe(azul);
	});
});
