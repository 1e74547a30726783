import { beforeEach, describe, expect, it } from "vitest";
import { collectionRoutes } from "@lidlift/core/collection-routes";
import { friendRoutes } from "@lidlift/core/friends/routes";
import { gameRoutes } from "@lidlift/core/games/routes";
import {
	AZUL_BGG_ID,
	createBgStatsExport,
	createBgStatsPlay,
} from "../support/bgstats-export";
import { download } from "../support/exports";
import {
	befriend,
	catalogGame,
	manualGame,
	shelfOf,
	shelve,
} from "../support/records";
import { importFile, undoImport } from "../support/run-import";
import { useTestServer } from "../support/use-test-server";

const COVER_URL = "https://cf.geekdo-images.com/thumb/pic1.jpg";
const AZUL_FILE = `objectname,objectid,originalname,rating,bggbestplayers,bggrecplayers,bggrecagerange,designers,thumbnail
Kacheln,${AZUL_BGG_ID},Azul,7.3,2,"2,3,4",8+,"Ada Moss, Bo Lind, Jr.",${COVER_URL}`;
const AZUL_DETAILS = {
	name: "Kacheln",
	originalName: "Azul",
	isManual: false,
	coverUrl: COVER_URL,
	designers: ["Ada Moss", "Bo Lind, Jr."],
	minAge: 8,
	bestPlayerCounts: [2],
	recommendedPlayerCounts: [2, 3, 4],
};
const EXPANSION_FILE = "Name,Expansion\nTidewater: Barges,yes\nTidewater,no";

const server = useTestServer();
let ana;
beforeEach(async () => {
	ana = await server.newPerson();
});

async function getGamesByName(person) {
	return Object.fromEntries(
		(await shelfOf(person)).map(({ game }) => [game.name, game]),
	);
}

function updateDetails({ id }, body) {
	return ana.call(collectionRoutes.updateShelfDetails, {
		params: { id },
		body,
	});
}

describe("a file's title, cover and facts", () => {
	it("show on the shelf, with the decimal rating", async () => {
		await importFile(ana, AZUL_FILE);
		expect(await shelfOf(ana)).toMatchObject([
			{ game: AZUL_DETAILS, rating: 7, exactRating: 7.3 },
		]);
	});

	it("show to a friend, in the overlap too", async () => {
		const ben = await server.newPerson();
		await befriend(ana, ben);
		await shelve(ben, await catalogGame(ben, "Azul"));
		await importFile(ana, AZUL_FILE);
		const { items } = await ben.call(friendRoutes.getFriendShelf, {
			params: { id: ana.id },
			query: { overlap: "1" },
		});
		expect(items).toMatchObject([{ game: AZUL_DETAILS }]);
	});

	it("leave the catalog unchanged", async () => {
		const readCatalog = () =>
			server.context.db.query(
				`SELECT (SELECT md5(string_agg(g::text, '' ORDER BY id)) FROM games g WHERE NOT is_manual) AS games,
				(SELECT count(*) FROM game_names) AS names, (SELECT count(*) FROM game_expansions) AS links`,
			);
		const expected = await readCatalog();
		await importFile(ana, AZUL_FILE);
		await importFile(ana, "Name,Expansion\nAzul: Glass Tiles,yes");
		expect(await readCatalog()).toEqual(expected);
	});

	it("are removed by Undo, which keeps an earlier edit", async () => {
		await updateDetails(await catalogGame(ana, "Azul"), { minAge: 6 });
		const expected = await ana.call(collectionRoutes.listShelfDetails, {});
		await undoImport(ana, await importFile(ana, AZUL_FILE));
		expect(await ana.call(collectionRoutes.listShelfDetails, {})).toEqual(
			expected,
		);
	});

	it("do not come back once cleared", async () => {
		await importFile(ana, AZUL_FILE);
		await updateDetails(await catalogGame(ana, "Azul"), { coverUrl: null });
		await importFile(ana, AZUL_FILE);
		expect(await shelfOf(ana)).toMatchObject([{ game: { coverUrl: null } }]);
	});

	it("exclude a cover on another host", async () => {
		await importFile(
			ana,
			"Name,Cover\nTidewater,https://cf.geekdo-images.com.example.com/1.jpg",
		);
		expect(await shelfOf(ana)).toMatchObject([{ game: { coverUrl: null } }]);
	});

	it.each(["exportGames", "exportEverything"])(
		"survive %s and a new import",
		async (route) => {
			await importFile(ana, AZUL_FILE);
			await importFile(ana, EXPANSION_FILE);
			const ben = await server.newPerson();
			await importFile(ben, await download(ana, route));

			const games = await getGamesByName(ben);
			expect(games).toMatchObject({
				Kacheln: AZUL_DETAILS,
				"Tidewater: Barges": { expansionOfId: games.Tidewater.id },
			});
			expect(await shelfOf(ben)).toContainEqual(
				expect.objectContaining({ exactRating: 7.3 }),
			);
		},
	);
});

describe("base games", () => {
	it("are inferred from the name", async () => {
		await importFile(ana, EXPANSION_FILE);
		const games = await getGamesByName(ana);
		expect(games["Tidewater: Barges"].baseGameIds).toEqual([
			games.Tidewater.id,
		]);
	});

	it("are inferred from plays", async () => {
		const copies = [{ statusOwned: 1 }];
		await importFile(
			ana,
			createBgStatsExport({
				games: [
					{ id: 1, name: "Tidewater", copies },
					{ id: 2, name: "Barges", isExpansion: 1, copies },
				],
				plays: [createBgStatsPlay({ expansionPlays: [{ gameRefId: 2 }] })],
			}),
		);
		const games = await getGamesByName(ana);
		expect(games.Barges.expansionOfId).toBe(games.Tidewater.id);
	});

	it("stay corrected after another import", async () => {
		await importFile(ana, EXPANSION_FILE);
		await updateDetails((await getGamesByName(ana))["Tidewater: Barges"], {
			isExpansion: false,
			baseGameId: null,
		});
		await importFile(ana, EXPANSION_FILE);
		expect((await getGamesByName(ana))["Tidewater: Barges"]).toMatchObject({
			isExpansion: false,
			expansionOfId: null,
		});
	});

	it("are removed by Undo", async () => {
		await undoImport(ana, await importFile(ana, EXPANSION_FILE));
		expect(await ana.call(collectionRoutes.listShelfDetails, {})).toEqual({
			shelfDetails: [],
		});
	});
});

it("matches a name whatever its leading article", async () => {
	await importFile(ana, "Name\nCastles of Burgundy");
	expect(await shelfOf(ana)).toMatchObject([
		{ game: { name: "The Castles of Burgundy", isManual: false } },
	]);
});

it("does not list a game with a BoardGameGeek id and facts as unmatched", async () => {
	const job = await importFile(
		ana,
		"Name,BGG id,Players\nTidewater,7000001,2-4\nSaltmarsh,,2-4",
	);
	expect(job).toMatchObject({ unmatched: ["Saltmarsh"], unmatchedCount: 1 });
});

it("keeps a linked game's facts that the catalog lacks", async () => {
	const manual = await manualGame(ana, "Tiles", { bestPlayerCounts: [2] });
	await shelve(ana, manual);
	const { id: gameId } = await catalogGame(ana, "Azul");
	await ana.call(gameRoutes.linkGame, {
		params: { id: manual.id },
		body: { gameId },
	});
	expect(await shelfOf(ana)).toMatchObject([
		{ game: { name: "Azul", bestPlayerCounts: [2] } },
	]);
});
