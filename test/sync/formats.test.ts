import { expect, test } from "vitest";
import { createFakeServer } from "../fake-server/fake-server";
import { storageInFormat1 } from "./support/format-1";
import { memoryStorage } from "./support/memory-storage";
import { createDevice, type TestApp } from "./support/test-device";

async function openOver(rewrite: (stored: string) => string = (same) => same) {
	const server = createFakeServer();
	const ana = server.newPerson("Ana");
	const stored = rewrite(JSON.stringify(await storageInFormat1(ana)));
	const phone = createDevice(server, memoryStorage(JSON.parse(stored)));
	const keysWith = (part: string) =>
		[...phone.storage.entries.keys()].filter((key) => key.includes(part));
	return { app: await phone.open(ana), keysWith };
}

function expectEveryEdit(app: TestApp) {
	const { games, shelf, personal, plays } = app.library();
	expect(
		[...shelf.values()].map(({ gameId, tags }) => [
			games.get(gameId)?.name,
			tags,
		]),
	).toEqual([
		["Azul", ["tiles"]],
		["Kitchen Chess", []],
	]);
	expect([...personal.values()]).toMatchObject([{ rating: 8 }]);
	expect(plays).toMatchObject([
		{ participants: [{ total: 12, isWinner: true }] },
		{ notes: "Close", participants: [{ guestName: "Jonas", total: 61 }] },
	]);
	expect(app.backlog().refused).toMatchObject([{ code: "members_only" }]);
}

test("a cache and queue in format 1 are shown, and sent", async () => {
	const { app } = await openOver();
	expect(app.backlog().waiting).toHaveLength(7);
	expectEveryEdit(app);
	await app.sync();
	expect(app.backlog().waiting).toEqual([]);
	expectEveryEdit(app);
});

test("a cache in another format is dropped, and the queue is still sent", async () => {
	const { app, keysWith } = await openOver((stored) =>
		stored.replaceAll("/cache/1/", "/cache/0/"),
	);
	expect(app.getState().loaded.shelf).toBe(false);
	await app.sync();
	expectEveryEdit(app);
	expect(keysWith("/cache/0/")).toEqual([]);
});

test("edits in a later format are left for the app that wrote them", async () => {
	const { app, keysWith } = await openOver((stored) =>
		stored.replaceAll('format\\":1', 'format\\":99'),
	);
	expect(await app.sync()).toBe(true);
	expect(app.library().plays).toHaveLength(1);
	expect(keysWith("/edit/")).toHaveLength(8);
});
