import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { shelfRoutes } from "@lidlift/core/shelf/routes";
import { describeBothServers, findGame } from "./support/both-servers";
import { queued } from "./support/queued";

const { addToShelf, updateShelf, renameTag, getShelf } = shelfRoutes;

describeBothServers((server) => {
	async function setUp() {
		const ana = await server.newPerson();
		const { id: gameId } = await findGame(ana, "Azul");
		const shelf = async () => (await ana.call(getShelf, {})).items;
		return { ana, gameId, gameIds: [gameId], shelf };
	}

	test("adding a wished game as owned moves it, and any other repeat is refused", async () => {
		const { ana, gameId, shelf } = await setUp();
		await ana.call(addToShelf, { body: { gameId, status: "wishlist" } });
		await ana.call(addToShelf, { body: { gameId, status: "owned" } });

		await expect(
			ana.call(addToShelf, { body: { gameId } }),
		).rejects.toMatchObject({ status: 409, message: "Already on your shelf" });
		expect(await shelf()).toMatchObject([
			{ game: { name: "Azul" }, status: "owned", rating: null },
		]);
	});

	test("two queued adds merge", async () => {
		const { ana, gameId, shelf } = await setUp();
		await ana.call(
			addToShelf,
			{ body: { gameId, status: "wishlist", tags: ["tiles"] } },
			queued(2000),
		);
		await ana.call(
			addToShelf,
			{ body: { gameId, status: "owned", tags: ["quick"] } },
			queued(1000),
		);
		expect(await shelf()).toMatchObject([
			{ status: "owned", tags: ["tiles", "quick"] },
		]);
	});

	test("the last write wins, field by field", async () => {
		const { ana, gameId, gameIds, shelf } = await setUp();
		await ana.call(addToShelf, { body: { gameId } }, queued(1000));
		await ana.call(
			updateShelf,
			{ body: { gameIds, status: "wishlist" } },
			queued(3000),
		);
		await ana.call(
			updateShelf,
			{ body: { gameIds, status: "owned", addTags: ["lent"] } },
			queued(2000),
		);
		expect(await shelf()).toMatchObject([
			{ status: "wishlist", tags: ["lent"] },
		]);
	});

	test("a removed game comes back as it was, with its tags renamed meanwhile", async () => {
		const { ana, gameId, gameIds, shelf } = await setUp();
		const added = await ana.call(addToShelf, {
			body: { gameId, tags: ["tils", "quick"] },
		});
		await ana.call(updateShelf, { body: { gameIds, removed: true } });
		expect(await shelf()).toEqual([]);

		await ana.call(renameTag, { body: { from: "TILS", to: "tiles" } });
		await ana.call(updateShelf, { body: { gameIds, removed: false } });
		expect(await shelf()).toEqual([{ ...added, tags: ["tiles", "quick"] }]);
	});

	test("a removed game keeps its tags when it is added again", async () => {
		const { ana, gameId, gameIds, shelf } = await setUp();
		await ana.call(addToShelf, { body: { gameId, tags: ["tiles"] } });
		await ana.call(updateShelf, { body: { gameIds, removed: true } });
		await ana.call(addToShelf, { body: { gameId, tags: ["quick"] } });
		expect(await shelf()).toMatchObject([{ tags: ["tiles", "quick"] }]);
	});

	test("an edit that was meant for another shelf is refused", async () => {
		const { ana, gameId, shelf } = await setUp();
		await expect(
			ana.call(addToShelf, { body: { gameId } }, queued(1000, randomUUID())),
		).rejects.toMatchObject({ status: 409, code: "shelf_changed" });
		expect(await shelf()).toEqual([]);
	});

	test("a shelf is one person's", async () => {
		const { ana, gameId, gameIds, shelf } = await setUp();
		const ben = await server.newPerson();
		await ana.call(addToShelf, { body: { gameId } });
		await ben.call(updateShelf, { body: { gameIds, removed: true } });
		expect(await ben.call(getShelf, {})).toEqual({ items: [] });
		expect(await shelf()).toHaveLength(1);
	});
});
