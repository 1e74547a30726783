import { beforeEach, describe, expect, test } from "vitest";
import { collectionRoutes } from "@lidlift/core/collection-routes";
import { gameRoutes } from "@lidlift/core/games/routes";
import { householdRoutes } from "@lidlift/core/household/routes";
import { shelfRoutes } from "@lidlift/core/shelf/routes";
import { download } from "../support/exports";
import { createHousehold, leaveHousehold } from "../support/households";
import {
	catalogGame,
	manualGame,
	queued,
	shelfOf,
	shelve,
} from "../support/records";
import { importFile, undoImport } from "../support/run-import";
import { useTestServer } from "../support/use-test-server";

const server = useTestServer();
let ana;
let azul;
beforeEach(async () => {
	ana = await server.newPerson();
	azul = await catalogGame(ana, "Azul");
});

const linkToAzul = (id) =>
	ana.call(gameRoutes.linkGame, { params: { id }, body: { gameId: azul.id } });

describe("linking a manual game to a catalog game that is already on the shelf", () => {
	test("keeps the item when an earlier removal of the duplicate arrives", async () => {
		const duplicate = await manualGame(ana, "Azull");
		for (const { id } of [azul, duplicate])
			await ana.call(
				shelfRoutes.addToShelf,
				{ body: { gameId: id } },
				queued(10),
			);
		await linkToAzul(duplicate.id);
		await ana.call(
			shelfRoutes.updateShelf,
			{ body: { gameIds: [duplicate.id], removed: true } },
			queued(5),
		);
		expect(await shelfOf(ana)).toMatchObject([{ gameId: azul.id }]);
	});

	test("keeps the newer note when an older edit of it arrives", async () => {
		const duplicate = await manualGame(ana, "Azull");
		const updatePersonal = (params, body, options) =>
			ana.call(collectionRoutes.updatePersonal, { params, body }, options);
		await updatePersonal(azul, { rating: 8 });
		await updatePersonal(duplicate, { privateNote: "Newer" });
		await linkToAzul(duplicate.id);
		expect(
			await updatePersonal(duplicate, { privateNote: "Older" }, queued(5)),
		).toMatchObject({ privateNote: "Newer" });
	});

	test("keeps the item when the import of the duplicate is undone", async () => {
		await shelve(ana, azul, { tags: ["gift"] });
		const job = await importFile(ana, "Name,Added\nThe tile one,2019-05-01");
		await linkToAzul(job.unmatchedGames[0].gameId);
		await undoImport(ana, job);
		expect(await shelfOf(ana)).toMatchObject([{ tags: ["gift"] }]);
	});
});

describe("undoing an import into a household", () => {
	async function importKeptAsideGame() {
		await shelve(ana, azul, { tags: ["gift"] });
		await ana.call(householdRoutes.createHousehold, {
			body: { bringGames: false },
		});
		return importFile(ana, await download(ana, "exportGames"));
	}

	test("keeps the copy that was kept aside", async () => {
		await undoImport(ana, await importKeptAsideGame());
		await leaveHousehold(ana);
		expect(await shelfOf(ana)).toMatchObject([{ tags: ["gift"] }]);
	});

	test("keeps that copy after leaving has merged the two", async () => {
		const job = await importKeptAsideGame();
		await leaveHousehold(ana);
		await undoImport(ana, job);
		expect(await shelfOf(ana)).toMatchObject([{ tags: ["gift"] }]);
	});
});

test("undoing an import from before joining removes its game from both shelves", async () => {
	const job = await importFile(ana, "Name\nAzul");
	await createHousehold(ana);
	await undoImport(ana, job);
	await leaveHousehold(ana);
	expect(await shelfOf(ana)).toEqual([]);
});

test("undoing an import from before joining ends the claim on a housemate's older copy", async () => {
	const ben = await server.newPerson();
	await shelve(ben, azul);
	const job = await importFile(ana, "Name\nAzul");
	await createHousehold(ben, ana);
	await undoImport(ana, job);
	await leaveHousehold(ana);
	expect(await shelfOf(ana)).toEqual([]);
	expect(await shelfOf(ben)).toMatchObject([{ gameId: azul.id }]);
});
