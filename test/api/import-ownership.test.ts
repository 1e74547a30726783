import { beforeEach, describe, expect, test } from "vitest";
import { collectionRoutes } from "@lidlift/core/collection-routes";
import { gameRoutes } from "@lidlift/core/games/routes";
import { shelfRoutes } from "@lidlift/core/shelf/routes";
import { createPeople } from "../support/create-people";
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
let ana, ben, azul;
beforeEach(async () => {
	[ana, ben] = await createPeople(server, 2);
	azul = await catalogGame(ana, "Azul");
});

describe("undoing an import", () => {
	test("keeps a game that was added offline before it and synced after it", async () => {
		const job = await importFile(ana, "Name\nAzul");
		await ana.call(
			shelfRoutes.addToShelf,
			{ body: { gameId: azul.id, tags: ["tiles"] } },
			queued(5),
		);
		await undoImport(ana, job);
		expect(await shelfOf(ana)).toMatchObject([{ tags: ["tiles"] }]);
	});

	test("keeps an offline rating that equals the imported one", async () => {
		const job = await importFile(ana, "Name,Rating\nAzul,8");
		await ana.call(
			collectionRoutes.updatePersonal,
			{ params: azul, body: { rating: 8 } },
			queued(5),
		);
		await undoImport(ana, job);
		expect(await shelfOf(ana)).toMatchObject([{ rating: 8 }]);
	});

	test("keeps a game that was lent since", async () => {
		const job = await importFile(ana, "Name\nAzul");
		await ana.call(collectionRoutes.createLoan, {
			body: { gameId: azul.id, borrowerName: "Priya", lentOn: "2026-03-01" },
		});
		await undoImport(ana, job);
		expect(await shelfOf(ana)).toMatchObject([{ gameId: azul.id }]);
	});

	test("keeps a priority that a link merged into the imported one", async () => {
		const params = await manualGame(ana, "Tiles");
		await ana.call(collectionRoutes.updateWish, {
			params,
			body: { priority: 1 },
		});
		const job = await importFile(
			ana,
			"objectname,own,wishlist,wishlistpriority\nAzul,0,1,1",
		);
		await ana.call(gameRoutes.linkGame, { params, body: { gameId: azul.id } });
		await undoImport(ana, job);
		expect(await ana.call(collectionRoutes.listWishes, {})).toMatchObject({
			wishes: [{ gameId: azul.id, priority: 1 }],
		});
	});

	test("leaves a housemate's earlier wish for the imported game a wish", async () => {
		await shelve(ben, azul, { status: "wishlist" });
		const job = await importFile(ana, "Name\nAzul");
		await createHousehold(ana, ben);
		await undoImport(ana, job);
		expect(await shelfOf(ben)).toMatchObject([{ status: "wishlist" }]);
	});

	test("keeps the tags of a removed game that it added again", async () => {
		await shelve(ana, azul, { tags: ["tiles"] });
		await ana.call(shelfRoutes.updateShelf, {
			body: { gameIds: [azul.id], removed: true },
		});
		await undoImport(ana, await importFile(ana, "Name\nAzul"));
		expect(await shelve(ana, azul)).toMatchObject({ tags: ["tiles"] });
	});
});

test("a repeated import finds the copy that an edit made of its manual game", async () => {
	const csv = "Name\nKitchen Chess";
	const { unmatchedGames } = await importFile(ana, csv);
	await createHousehold(ben, ana);
	await leaveHousehold(ana);
	await ana.call(gameRoutes.updateGame, {
		params: { id: unmatchedGames[0].gameId },
		body: { name: "Our Chess" },
	});
	await importFile(ana, csv);
	expect(await shelfOf(ana)).toMatchObject([{ game: { name: "Our Chess" } }]);
});
