import { readFileSync } from "node:fs";
import axios from "axios";
import { afterAll, beforeAll, beforeEach, expect, test } from "vitest";
import { resolveStarterIds } from "@lidlift/api/features/games/starter-id-repository";
import { catalogRoutes } from "@lidlift/core/catalog/routes";
import { getStarterId } from "@lidlift/core/games/starter-id";
import { searchStarterGames } from "@lidlift/core/search/search-starter-games";
import { STARTER_ENTRIES_BY_ID } from "@lidlift/core/starter/starter-games";
import { catalogGame, playsOf, shelfOf, shelve } from "../support/records";
import { createTestEnvironment } from "../support/test-environment";
import { startTestServer } from "../support/test-server";
import { createDevice } from "../sync/support/test-device";

let environment, server, version1Games, person, app;

// A database from release 1.0.1, whose catalog games already have random ids.
beforeAll(async () => {
	environment = await createTestEnvironment({});
	await environment.sql(
		readFileSync(
			new URL("fixtures/version-1/database.sql", import.meta.url),
			"utf8",
		),
	);
	version1Games = await environment.sql(
		"SELECT id, name FROM public.games WHERE NOT is_manual",
	);
	server = await startTestServer({
		settings: { DATABASE_URL: environment.databaseUrl },
	});
});

afterAll(async () => {
	await server?.close();
	await environment?.close();
});

beforeEach(async () => {
	person = await server.newPerson();
	const network = { adapter: axios.getAdapter("http"), url: server.url };
	app = await createDevice(network).open(person);
	await app.sync();
});

function findOffline(query: string) {
	return searchStarterGames(query, app.library())[0];
}

async function queueAddition(query: string) {
	const game = findOffline(query);
	await app.edit(
		"addToShelf",
		{ body: { gameId: game.id } },
		{ games: [game] },
	);
	return game;
}

test("every starter entry has a catalog game of its own", async () => {
	const catalogIds = await resolveStarterIds(server.db, [
		...STARTER_ENTRIES_BY_ID.keys(),
	]);
	const distinctIds = new Set([...catalogIds.values()].filter(Boolean));
	expect(distinctIds.size).toBe(STARTER_ENTRIES_BY_ID.size);
});

test("a game added offline syncs as the row that the database had before the upgrade", async () => {
	const [existingGame] = version1Games;
	await queueAddition(existingGame.name);
	await app.sync();
	expect([...app.library().shelf.keys()]).toEqual([existingGame.id]);
});

test("a play logged offline references the catalog's game and expansion", async () => {
	const games = [findOffline("scythe"), findOffline("invaders from afar")];
	const body = {
		gameId: games[0].id,
		expansionIds: [games[1].id],
		playedOn: "2026-03-14",
	};
	await app.edit("createPlay", { body }, { games });
	await app.sync();
	expect(await playsOf(person)).toMatchObject([
		{
			gameId: (await catalogGame(person, "Scythe")).id,
			expansionIds: [
				(await catalogGame(person, "Scythe: Invaders from Afar")).id,
			],
		},
	]);
});

test("later offline edits follow the game", async () => {
	const { id } = await queueAddition("coloretto");
	await app.edit("updateShelf", {
		body: { gameIds: [id], addTags: ["filler"] },
	});
	await app.edit("updatePersonal", { params: { id }, body: { rating: 8 } });
	await app.sync();
	expect(await shelfOf(person)).toMatchObject([
		{ tags: ["filler"], rating: 8 },
	]);
});

test("an offline addition merges with one from another device", async () => {
	await queueAddition("coloretto");
	await shelve(person, await catalogGame(person, "Coloretto"));
	await app.sync();
	expect(app.backlog()).toEqual({ waiting: [], refused: [] });
	expect(app.library().shelf.size).toBe(1);
});

test("a starter id that the server lacks is not found", async () => {
	const id = getStarterId({ name: "Moss Garden", externalId: 8_999_999 });
	await expect(
		person.call(catalogRoutes.getGame, { params: { id } }),
	).rejects.toMatchObject({ status: 404 });
});
