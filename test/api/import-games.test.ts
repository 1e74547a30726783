import { beforeEach, describe, expect, it } from "vitest";
import { linkByExternalId } from "@lidlift/api/features/imports/games/link-by-external-id";
import { catalogRoutes } from "@lidlift/core/catalog/routes";
import { collectionRoutes } from "@lidlift/core/collection-routes";
import { gameRoutes } from "@lidlift/core/games/routes";
import { shelfRoutes } from "@lidlift/core/shelf/routes";
import { AZUL_BGG_ID } from "../support/bgstats-export";
import { createHousehold } from "../support/households";
import { catalogGame, shelfOf, shelve } from "../support/records";
import { followImport, importFile, undoImport } from "../support/run-import";
import { useTestServer } from "../support/use-test-server";

const server = useTestServer({ standIns: true });
let ana;
let azul;
beforeEach(async () => {
	ana = await server.newPerson();
	azul = await catalogGame(ana, "Azul");
});

const rateAzul = (rating) =>
	ana.call(collectionRoutes.updatePersonal, {
		params: { id: azul.id },
		body: { rating },
	});
const searchGames = async (person, query) =>
	(await person.call(catalogRoutes.searchGames, { query })).games;

describe("matching", () => {
	it.each([
		["BoardGameGeek id before name", `Name,BGG id\nJaipur,${AZUL_BGG_ID}`],
		["exact name", "Name\nAzul"],
		["normalized name", "Name\n ÁZUL! "],
	])("matches by %s", async (_, csv) => {
		await importFile(ana, csv);
		expect(await shelfOf(ana)).toMatchObject([{ game: { id: azul.id } }]);
	});

	it("does not match a namesake with another BoardGameGeek id", async () => {
		await importFile(ana, "Name,BGG id\nAzul,7000001");
		expect(await shelfOf(ana)).toMatchObject([
			{ game: { isManual: true, externalId: 7_000_001 } },
		]);
	});

	it("keeps namesakes from different years apart", async () => {
		expect(
			await importFile(ana, "Name,Year\nTidewater,1984\nTidewater,2021"),
		).toMatchObject({ added: 2 });
	});

	it("counts an unknown name as added and lists it as unmatched", async () => {
		expect(await importFile(ana, "Name\nTidewater")).toMatchObject({
			added: 1,
			unmatched: ["Tidewater"],
		});
	});

	it("does not write file values to the catalog", async () => {
		await importFile(ana, "Name,Players\nAzul,1-99");
		expect(await catalogGame(await server.newPerson(), "Azul")).toMatchObject({
			maxPlayers: 4,
		});
	});

	it("hides an unmatched game from other users' searches", async () => {
		await importFile(ana, "Name\nQuillwhisk");
		expect(
			await searchGames(await server.newPerson(), { q: "Quillwhisk" }),
		).toEqual([]);
	});

	it("links an unmatched game once BoardGameGeek has supplied its id", async () => {
		const externalId = 7_000_002;
		server.standIns.bgg.things.set(externalId, {
			id: externalId,
			name: "Lantern Bay",
		});
		const job = await importFile(
			ana,
			`Name,BGG id\nLaternenbucht,${externalId}`,
		);
		const ben = await server.newPerson();
		await expect.poll(() => searchGames(ben, { externalId })).toHaveLength(1);

		await linkByExternalId(server.db);
		expect((await followImport(ana, job)).unmatchedGames).toMatchObject([
			{ linkedTo: "Lantern Bay" },
		]);
	});
});

describe("rows", () => {
	it("merges copies into one item that is owned if any copy is", async () => {
		await importFile(ana, "Name,Status\nAzul,wishlist\nAzul,owned");
		expect(await shelfOf(ana)).toMatchObject([{ status: "owned" }]);
	});

	it("saves the rating of a sold game without shelving it", async () => {
		const { counts } = await importFile(ana, "Name,Status,Rating\nAzul,sold,6");
		expect(counts).toEqual({ owned: 0, wishlist: 0, ratings: 1, plays: 0 });
	});

	it("rounds a rating to one decimal and reports it", async () => {
		const { remarks } = await importFile(ana, "Name,Rating\nAzul,7.46");
		expect(await shelfOf(ana)).toMatchObject([{ exactRating: 7.5 }]);
		expect(remarks).toEqual([expect.stringContaining("rounded")]);
	});
});

describe("re-import", () => {
	it("adds nothing", async () => {
		await importFile(ana, "Name\nAzul\nTidewater");
		expect(await importFile(ana, "Name\nAzul\nTidewater")).toMatchObject({
			added: 0,
			skips: [{ reason: "Already on your shelf", count: 2 }],
		});
	});

	it("does not duplicate games when two imports run concurrently", async () => {
		await Promise.all([
			importFile(ana, "Name\nTidewater"),
			importFile(ana, "Name\nTidewater"),
		]);
		expect(await shelfOf(ana)).toHaveLength(1);
	});

	it("fills a blank rating", async () => {
		await importFile(ana, "Name\nAzul");
		await importFile(ana, "Name,Rating\nAzul,7");
		expect(await shelfOf(ana)).toMatchObject([{ rating: 7 }]);
	});

	it.each([10, null])(
		"keeps a rating that was edited to %j",
		async (rating) => {
			await importFile(ana, "Name,Rating\nAzul,7");
			await rateAzul(rating);
			await importFile(ana, "Name,Rating\nAzul,7");
			expect(await shelfOf(ana)).toMatchObject([{ rating }]);
		},
	);

	it("does not restore a removed game", async () => {
		await importFile(ana, "Name\nAzul");
		await ana.call(shelfRoutes.updateShelf, {
			body: { gameIds: [azul.id], removed: true },
		});
		await importFile(ana, "Name\nAzul");
		expect(await shelfOf(ana)).toEqual([]);
	});

	it("matches a linked name to its catalog game", async () => {
		const { unmatchedGames } = await importFile(ana, "Name\nThe tile one");
		await ana.call(gameRoutes.linkGame, {
			params: { id: unmatchedGames[0].gameId },
			body: { gameId: azul.id },
		});
		await importFile(ana, "Name\nThe tile one");
		expect(await shelfOf(ana)).toMatchObject([{ game: { id: azul.id } }]);
	});
});

describe("undo", () => {
	it("removes only the games that the import added", async () => {
		await shelve(ana, azul);
		await undoImport(
			ana,
			await importFile(ana, "Name\nAzul\nJaipur\nTidewater"),
		);
		expect(await shelfOf(ana)).toMatchObject([{ game: { id: azul.id } }]);
	});

	it("restores the previous state of an existing item", async () => {
		await shelve(ana, azul, { status: "wishlist", tags: ["gift"] });
		await undoImport(
			ana,
			await importFile(ana, "Name,Rating,Tags\nAzul,7,tiles"),
		);
		expect(await shelfOf(ana)).toMatchObject([
			{ status: "wishlist", tags: ["gift"], rating: null },
		]);
	});

	it("keeps a game that was edited after the import", async () => {
		const job = await importFile(ana, "Name\nAzul\nJaipur");
		await rateAzul(9);
		await undoImport(ana, job);
		expect(await shelfOf(ana)).toMatchObject([
			{ game: { id: azul.id }, rating: 9 },
		]);
	});

	it("removes a game that was linked after the import", async () => {
		const job = await importFile(ana, "Name,Rating\nThe tile one,7");
		await ana.call(gameRoutes.linkGame, {
			params: { id: job.unmatchedGames[0].gameId },
			body: { gameId: azul.id },
		});
		await undoImport(ana, job);
		expect(await shelfOf(ana)).toEqual([]);
	});

	it("deletes the import's unused manual games", async () => {
		await undoImport(ana, await importFile(ana, "Name\nQuillwhisk"));
		expect(await searchGames(ana, { q: "Quillwhisk" })).toEqual([]);
	});

	it("allows the same file to be imported again", async () => {
		const csv = "Name,Rating\nAzul,7\nTidewater,8";
		await undoImport(ana, await importFile(ana, csv));
		expect((await importFile(ana, csv)).counts).toMatchObject({
			owned: 2,
			ratings: 2,
		});
	});
});

describe("undoing the first of two imports", () => {
	let secondJob;
	beforeEach(async () => {
		const firstJob = await importFile(ana, "Name,Status,Tags\nAzul,wishlist,");
		secondJob = await importFile(ana, "Name,Status,Tags\nAzul,owned,tiles");
		await undoImport(ana, firstJob);
	});

	it("keeps a game that the second moved and tagged", async () => {
		expect(await shelfOf(ana)).toMatchObject([
			{ status: "owned", tags: ["tiles"] },
		]);
	});

	it("lets the second's undo remove that game", async () => {
		await undoImport(ana, secondJob);
		expect(await shelfOf(ana)).toEqual([]);
	});
});

describe("in a household", () => {
	let ben;
	beforeEach(async () => {
		ben = await server.newPerson();
		await createHousehold(ana, ben);
	});

	it("shares the imported games but not their ratings or notes", async () => {
		await importFile(ana, "Name,Rating,Notes\nAzul,7,A present for Ben");
		expect(await shelfOf(ben)).toMatchObject([
			{ game: { id: azul.id }, rating: null, privateNote: "" },
		]);
	});

	it("reuses a housemate's manual game", async () => {
		await importFile(ben, "Name\nTidewater");
		await importFile(ana, "Name\nTidewater");
		expect(await shelfOf(ana)).toHaveLength(1);
	});

	it("keeps a housemate's game on undo", async () => {
		await shelve(ben, azul);
		await undoImport(ana, await importFile(ana, "Name\nAzul\nJaipur"));
		expect(await shelfOf(ben)).toMatchObject([{ game: { id: azul.id } }]);
	});
});
