import { expect, test } from "vitest";
import { logPlay as logPlayOnServer } from "../support/records";
import { setUp } from "./support/set-up";

const LONG_NOTES = "🎲".repeat(9999);

test("a page larger than a storage entry is read back exactly", async () => {
	const { ana, app, phone, logPlay } = await setUp();
	for (let count = 0; count < 120; count++)
		await logPlay({ notes: LONG_NOTES });
	await app.sync();
	const { plays } = (await phone.open(ana)).library();
	expect(plays.filter((play) => play.notes === LONG_NOTES)).toHaveLength(120);
});

test("full storage gives up the cached plays, then the shelf, and never an edit", async () => {
	const { ana, app, phone, logPlay, addAzul, playsOnServer } = await setUp();
	await addAzul();
	await logPlay({ notes: LONG_NOTES });
	await app.sync();

	phone.storage.room = phone.storage.used();
	await logPlay();
	expect((await phone.open(ana)).getState().loaded).toEqual({
		shelf: true,
		plays: false,
	});
	phone.storage.room = phone.storage.used();
	await logPlay();
	await expect(logPlay({ notes: LONG_NOTES })).rejects.toThrow("no room left");
	expect(app.library().plays).toHaveLength(3);

	const reopened = await phone.open(ana);
	expect(reopened.getState().loaded.shelf).toBe(false);
	expect(await reopened.sync()).toBe(true);
	expect(playsOnServer()).toHaveLength(3);
	expect(reopened.library().plays).toHaveLength(3);
});

test("isStorageFull is set until the pulled snapshot fits", async () => {
	const { ana, azul, app, phone } = await setUp();
	await logPlayOnServer(ana, azul, { notes: LONG_NOTES });
	phone.storage.room = phone.storage.used() + 5000;
	await app.sync();
	expect(app.getState().isStorageFull).toBe(true);

	phone.storage.room = Infinity;
	await app.sync();
	expect(app.getState().isStorageFull).toBe(false);
});

test("a snapshot is stored when it fits only without the previous one", async () => {
	const { ana, azul, app, phone } = await setUp();
	await logPlayOnServer(ana, azul, { notes: LONG_NOTES });
	await app.sync();
	phone.storage.room = phone.storage.used() + 5000;

	await logPlayOnServer(ana, azul);
	await app.sync();
	expect((await phone.open(ana)).library().plays).toHaveLength(2);
});

test("a damaged cache is pulled again, and mended", async () => {
	const { ana, app, phone, logPlay } = await setUp();
	await logPlay();
	await app.sync();
	for (const [key, text] of phone.storage.entries)
		if (/\/(plays|games)\//.test(key))
			phone.storage.entries.set(key, text.slice(0, -9));

	await phone.launch(ana).sync();
	expect((await phone.open(ana)).library()).toEqual(app.library());
});

test("two tabs show each other's edits, and send each once", async () => {
	const { server, ana, app, phone, logPlay } = await setUp();
	const tabs = [app, await phone.open(ana)];
	const counts = () =>
		tabs.map((tab) => [
			tab.library().plays.length,
			tab.backlog().waiting.length,
		]);
	for (const tab of tabs) tab.followTabs();
	await Promise.all(tabs.map((tab) => logPlay({}, tab)));
	await expect.poll(counts).toEqual([
		[2, 2],
		[2, 2],
	]);

	const seen = new Set<number>();
	for (const tab of tabs)
		tab.subscribe(() => seen.add(tab.library().plays.length));
	await Promise.all(tabs.map((tab) => tab.sync()));
	await expect.poll(counts).toEqual([
		[2, 0],
		[2, 0],
	]);
	expect([...seen]).toEqual([2]);
	expect(server.requests.filter(({ route }) => route.edit)).toHaveLength(2);
});

test("a wipe takes one person's all, also from under another tab's sync, and nobody else's", async () => {
	const { server, ana, app, phone, logPlay } = await setUp();
	const bens = await phone.open(server.newPerson("Ben"));
	await bens.values.update("draft", () => "Ben's");
	await app.values.update("draft", () => "Ana's");
	await logPlay();
	const otherTab = await phone.open(ana);
	otherTab.followTabs();
	const release = server.delay();
	const syncing = otherTab.sync();
	await expect.poll(() => server.requests.at(-1)?.route.edit).toBe(true);

	await app.wipe();
	release();
	await syncing;
	expect([...phone.storage.entries.values()]).toEqual([`0:"Ben's"`]);
	expect(await bens.values.read("draft")).toBe("Ben's");
});

test("concurrent updates of one value from two tabs are both kept", async () => {
	const { ana, app, phone } = await setUp();
	const otherTab = await phone.open(ana);

	await Promise.all([
		app.values.update("drafts", (stored) => [...(stored ?? []), "Azul"]),
		otherTab.values.update("drafts", (stored) => [...(stored ?? []), "Heat"]),
	]);

	expect(await app.values.read("drafts")).toEqual(["Azul", "Heat"]);
});

test("restoring ends when the cached shelf has been read", async () => {
	const { ana, phone } = await setUp();
	const app = phone.launch(ana);
	const states = [app.getState()];
	app.subscribe(() => states.push(app.getState()));

	await app.load();

	expect(states.find(({ isRestoring }) => !isRestoring)?.loaded).toEqual({
		shelf: true,
		plays: false,
	});
});

test("restoring ends when the device has no cache", async () => {
	const { server, phone } = await setUp();

	const app = await phone.open(server.newPerson("Ben"));

	expect(app.getState()).toMatchObject({
		isRestoring: false,
		loaded: { shelf: false },
	});
});

async function openBeforeAllPlays(phone, person) {
	const app = phone.launch(person);
	const states = [];
	app.subscribe(() => states.push(app.getState()));
	await app.load();
	return states.find(({ loaded }) => loaded.shelf && !loaded.plays);
}

test("the complete recent days are listed with queued plays before all plays are loaded", async () => {
	const { ana, app, phone, logPlay } = await setUp();
	await logPlay({ playedOn: "2026-03-10" });
	await logPlay({ playedOn: "2026-03-12" });
	await app.sync();
	await logPlay({ playedOn: "2026-03-11" });
	await logPlay({ playedOn: "2020-01-01" });

	const { recentPlays } = await openBeforeAllPlays(phone, ana);

	expect(recentPlays.map(({ playedOn }) => playedOn)).toEqual([
		"2026-03-12",
		"2026-03-11",
	]);
});

test("the library has no cached play until it has them all", async () => {
	const { ana, app, phone, logPlay } = await setUp();
	await logPlay({ playedOn: "2026-03-10" });
	await logPlay({ playedOn: "2026-03-12" });
	await app.sync();

	const { library } = await openBeforeAllPlays(phone, ana);

	expect(library.plays).toEqual([]);
});
