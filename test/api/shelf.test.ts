import { describe, expect, test } from "vitest";
import { shelfRoutes } from "@lidlift/core/shelf/routes";
import { catalogGame, queued, shelfOf, shelve } from "../support/records";
import { useTestServer } from "../support/use-test-server";

const server = useTestServer();
const { addToShelf, updateShelf, renameTag, getShelf } = shelfRoutes;

async function start() {
	const ana = await server.newPerson();
	const azul = await catalogGame(ana, "Azul");
	const update = (change: object, minutesAgo = 0) =>
		ana.call(
			updateShelf,
			{ body: { gameIds: [azul.id], ...change } },
			queued(minutesAgo),
		);
	const add = (addition: object, minutesAgo = 0) =>
		ana.call(
			addToShelf,
			{ body: { gameId: azul.id, ...addition } },
			queued(minutesAgo),
		);
	return { ana, azul, update, add };
}

describe("adding", () => {
	test("answers with the item as the shelf lists it", async () => {
		const { ana, azul } = await start();
		const item = await shelve(ana, azul, { tags: ["Cosy", "cosy"] });
		expect(item).toMatchObject({
			game: azul,
			status: "owned",
			tags: ["Cosy"],
			rating: null,
		});
		expect(getShelf.response.parse(await ana.call(getShelf, {}))).toEqual({
			items: [item],
		});
	});

	test("moves a wished game to owned, and refuses any other repeat", async () => {
		const { ana, azul } = await start();
		const duplicate = { status: 409, message: "Already on your shelf" };
		await shelve(ana, azul, { status: "wishlist" });
		await expect(
			shelve(ana, azul, { status: "wishlist" }),
		).rejects.toMatchObject(duplicate);
		await shelve(ana, azul);
		await expect(shelve(ana, azul)).rejects.toMatchObject(duplicate);
		await expect(
			shelve(ana, azul, { status: "wishlist" }),
		).rejects.toMatchObject(duplicate);
		expect(await shelfOf(ana)).toMatchObject([{ status: "owned" }]);
	});

	test("merges two queued adds, where owned beats a later wish", async () => {
		const { ana, add } = await start();
		await add({ status: "wishlist", tags: ["gift"] }, 1);
		await add({ status: "owned", tags: ["tiles"] }, 5);
		expect(await shelfOf(ana)).toMatchObject([
			{ status: "owned", tags: ["gift", "tiles"] },
		]);
	});

	test("applies a repeated edit once", async () => {
		const { ana, azul, update } = await start();
		const edit = queued();
		const first = await ana.call(
			addToShelf,
			{ body: { gameId: azul.id } },
			edit,
		);
		await update({ removed: true });
		expect(
			await ana.call(addToShelf, { body: { gameId: azul.id } }, edit),
		).toEqual(first);
		expect(await shelfOf(ana)).toEqual([]);
	});

	test("refuses an edit that was meant for another shelf", async () => {
		const { ana, azul } = await start();
		const other = await server.newPerson();
		await expect(
			ana.call(addToShelf, { body: { gameId: azul.id } }, queued(0, other.id)),
		).rejects.toMatchObject({ status: 409, code: "shelf_changed" });
		expect([await shelfOf(ana), await shelfOf(other)]).toEqual([[], []]);
	});
});

describe("changing", () => {
	test("the last write wins for each field and each tag", async () => {
		const { ana, add, update } = await start();
		await add({ tags: ["old"] }, 60);
		await update(
			{ status: "wishlist", addTags: ["Kept"], removeTags: ["OLD"] },
			1,
		);
		await update(
			{ status: "owned", addTags: ["old", "late"], removeTags: ["kept"] },
			5,
		);
		expect(await shelfOf(ana)).toMatchObject([
			{ status: "wishlist", tags: ["Kept", "late"] },
		]);
	});

	test("a fast clock does not outvote later edits", async () => {
		const { ana, add, update } = await start();
		await add({}, 60);
		await update({ status: "wishlist" }, -600);
		await update({ status: "owned" });
		expect(await shelfOf(ana)).toMatchObject([{ status: "owned" }]);
	});

	test("Undo puts a game back as it was, and an older add or a later tag does not", async () => {
		const { ana, add, update } = await start();
		const item = await add({ tags: ["cosy"] }, 60);
		await update({ removed: true }, 10);
		await add({}, 30);
		await update({ addTags: ["cosy"] });
		expect(await shelfOf(ana)).toEqual([]);
		await update({ removed: false });
		expect(await shelfOf(ana)).toEqual([item]);
	});

	test("a removed game can be added with another status", async () => {
		const { ana, azul, update } = await start();
		await shelve(ana, azul, { tags: ["sold"] });
		await update({ removed: true });
		await shelve(ana, azul, { status: "wishlist" });
		expect(await shelfOf(ana)).toMatchObject([
			{ status: "wishlist", tags: ["sold"] },
		]);
	});

	test("a 51st tag on one game refuses the edit for all", async () => {
		const { ana, azul, update } = await start();
		const root = await catalogGame(ana, "Root");
		await shelve(ana, root);
		await shelve(ana, azul, {
			tags: Array.from({ length: 50 }, (_, n) => `tag ${n}`),
		});
		await expect(
			update({ gameIds: [root.id, azul.id], addTags: ["more"] }),
		).rejects.toMatchObject({ code: "too_many_tags" });
		expect((await shelfOf(ana)).flatMap((item) => item.tags)).not.toContain(
			"more",
		);
	});

	test("renames, merges and deletes a tag on one's own shelf only", async () => {
		const { ana, azul } = await start();
		const other = await server.newPerson();
		await shelve(other, azul, { tags: ["party"] });
		await shelve(ana, azul, { tags: ["Party", "__proto__"] });
		await shelve(ana, await catalogGame(ana, "Root"), {
			tags: ["party", "Loud"],
		});
		await ana.call(renameTag, { body: { from: "PARTY", to: "loud" } });
		await ana.call(renameTag, { body: { from: "__proto__", to: null } });
		expect((await shelfOf(ana)).map((item) => item.tags)).toEqual([
			["loud"],
			["loud"],
		]);
		expect(await shelfOf(other)).toMatchObject([{ tags: ["party"] }]);
	});
});
