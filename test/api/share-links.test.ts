import { randomUUID } from "node:crypto";
import { fileURLToPath } from "node:url";
import { describe, expect, test } from "vitest";
import { declareRestore } from "@lidlift/api/features/sync/restore-repository";
import { routeTable } from "@lidlift/core/route-table";
import { createPhotoFile } from "../guards/support/sample-files";
import {
	befriend,
	catalogGame,
	createLink,
	manualGame,
	shelve,
} from "../support/records";
import { useTestServer } from "../support/use-test-server";

const server = useTestServer({
	webRoot: fileURLToPath(new URL("fixtures/web-app", import.meta.url)),
});

function readLink({ token }, caller = server.visitor) {
	return caller.call(routeTable.getSharedContent, { params: { token } });
}

async function readPage(url) {
	return (await fetch(url)).text();
}

async function createOwner(displayName = "Ana Silva") {
	const owner = await server.newPerson(displayName);
	const ownedGame = await catalogGame(owner, "Azul");
	const wishlistGame = await manualGame(owner, "Ferryman");
	await shelve(owner, ownedGame, { tags: ["quick"] });
	await shelve(owner, wishlistGame, { status: "wishlist", tags: ["secret"] });
	return { owner, ownedGame, wishlistGame };
}

async function setCoverPhoto(owner, game) {
	const photoId = randomUUID();
	await owner.call(routeTable.setCoverPhoto, {
		params: { id: game.id, photoId },
		file: await createPhotoFile(),
	});
	return photoId;
}

describe("a link's content", () => {
	test("a shelf link shows exactly what a friend sees", async () => {
		const { owner } = await createOwner();
		const friend = await server.newPerson();
		await befriend(owner, friend);
		const { id, handle } = owner;
		const { items } = await friend.call(routeTable.getFriendShelf, {
			params: { id },
		});

		expect(await readLink(await createLink(owner, "shelf"))).toEqual({
			kind: "shelf",
			owner: { id, handle, displayName: "Ana Silva" },
			items,
		});
		expect(items).toHaveLength(1);
	});

	test("a wishlist link shows only wishlist games and priorities", async () => {
		const { owner, wishlistGame } = await createOwner();
		await owner.call(routeTable.updateWish, {
			params: { id: wishlistGame.id },
			body: { priority: 1 },
		});

		const { items } = await readLink(await createLink(owner, "wishlist"));
		expect(items).toEqual([
			{
				game: expect.objectContaining({ name: "Ferryman" }),
				tags: [],
				priority: 1,
			},
		]);
	});

	test("a cover photo's URL needs no session", async () => {
		const { owner, ownedGame } = await createOwner();
		await setCoverPhoto(owner, ownedGame);

		const { items } = await readLink(await createLink(owner, "shelf"));
		const response = await fetch(server.url + items[0].game.coverUrl);
		expect(response.headers.get("Content-Type")).toBe("image/jpeg");
	});

	test.each(["wishlist", "friend"])(
		"a %s link does not serve an owned game's cover photo",
		async (kind) => {
			const { owner, ownedGame } = await createOwner();
			const photoId = await setCoverPhoto(owner, ownedGame);
			const { token } = await createLink(owner, kind);

			const url = `${server.url}/api/shared/${token}/cover-photos/${photoId}`;
			expect((await fetch(url)).status).toBe(404);
		},
	);

	test("pages repeat the owner, and stay within 4 MB", async () => {
		const owner = await server.newPerson("語".repeat(300));
		const link = await createLink(owner, "shelf");
		for (const name of ["One", "Two", "Three"])
			await shelve(owner, await manualGame(owner, name));
		await server.sql(
			"UPDATE shelf_items SET tags = ARRAY[repeat('x', 1500000)] WHERE shelf_id = $1",
			[owner.id],
		);

		const firstPage = await readLink(link);
		const secondPage = await server.visitor.call(routeTable.getSharedContent, {
			params: { token: link.token },
			query: { cursor: firstPage.nextCursor },
		});
		expect([firstPage.items.length, secondPage.items.length]).toEqual([2, 1]);
		expect(secondPage.owner).toEqual(firstPage.owner);
	});
});

describe("the list of links", () => {
	test("has only the caller's links", async () => {
		const [ana, ben] = [await server.newPerson(), await server.newPerson()];
		const link = await createLink(ana, "shelf");
		await createLink(ben, "shelf");
		expect(await ana.call(routeTable.listShareLinks, {})).toEqual({
			links: [link],
		});
	});

	test("is emptied by a database restore, which could revive revoked links", async () => {
		const link = await createLink(await server.newPerson(), "shelf");
		await declareRestore(server.db);
		await expect(readLink(link)).rejects.toMatchObject({ status: 404 });
	});

	test("holds at most 50 links", async () => {
		const owner = await server.newPerson();
		for (let count = 0; count < 50; count++) await createLink(owner, "shelf");
		await expect(createLink(owner, "shelf")).rejects.toThrow(
			"at most 50 links",
		);
	});
});

describe("a link's page", () => {
	test("has a title, a description and noindex", async () => {
		const { owner } = await createOwner();
		const page = await readPage((await createLink(owner, "shelf")).url);
		expect(page).toContain('"og:title" content="Ana Silva&#39;s shelf"');
		expect(page).toContain('"og:description" content="1 board game on Lidlift');
		expect(page).toContain('"robots" content="noindex');
	});

	test("escapes markup, line breaks and replacement patterns in a name", async () => {
		const { owner } = await createOwner('"><script>\r\n$`x</script>');
		const page = await readPage((await createLink(owner, "shelf")).url);
		expect(page).toContain(
			"<title>&quot;&gt;&lt;script&gt; $`x&lt;/script&gt;&#39;s shelf</title>",
		);
		expect(page).not.toContain("<script>");
	});

	test("is a 404 that names nobody once the link is revoked", async () => {
		const { owner } = await createOwner();
		const { id, url } = await createLink(owner, "shelf");
		await owner.call(routeTable.revokeShareLink, { params: { id } });

		const response = await fetch(url);
		expect(response.status).toBe(404);
		expect(await response.text()).not.toContain("Ana");
	});

	test("names the owner of a friend link", async () => {
		const { owner } = await createOwner();
		const { url } = await createLink(owner, "friend");
		expect(await readPage(url)).toContain("<title>Ana Silva invites you");
	});

	test("shows only the handle when the token is someone else's", async () => {
		const { owner } = await createOwner();
		const { token } = await createLink(await server.newPerson(), "friend");
		const page = await readPage(
			`${server.url}/u/${owner.handle}?invite=${token}`,
		);
		expect(page).toContain(`<title>@${owner.handle} invites you`);
	});
});
