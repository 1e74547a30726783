import { randomBytes } from "node:crypto";
import { expect } from "@playwright/test";
import { catalogGame, logPlay, playsOf } from "../support/records";
import { test } from "./support/fixtures";
import {
	getPlayRows,
	openSyncedShelf,
	queuePlayOffline,
	submitPlayForm,
} from "./support/offline-steps";

test.use({ installsServiceWorker: true });

async function signIn(page, server, email) {
	await page.getByRole("textbox", { name: "Email" }).fill(email);
	await page.getByRole("button", { name: "Send code" }).click();
	const codeField = page.getByRole("textbox", { name: "Code" });
	await expect(codeField).toBeVisible();
	await codeField.fill(server.mailbox.codeFor(email));
	await expect(codeField).toBeHidden();
}

async function pressSignOut({ page, email }) {
	await page.goto("/settings");
	await page.getByRole("button", { name: email }).click();
}

/** Closes the play form without saving, which leads to History. */
async function leaveDraft(person, notes) {
	const { page } = person;
	const azul = await openSyncedShelf(person);
	await page.goto(`/log-play?gameId=${azul.id}`);
	await page.getByRole("textbox", { name: "Notes" }).fill(notes);
	await page.getByRole("button", { name: "Close", exact: true }).click();
	await expect
		.poll(() => listStoredKeys(page))
		.toContainEqual(expect.stringContaining("draft"));
	return azul;
}

function listStoredKeys(page) {
	return page.evaluate(async () => {
		const getResult = (request) =>
			new Promise((resolve) => {
				request.onsuccess = () => resolve(request.result);
			});
		const database = (await getResult(
			indexedDB.open("lidlift"),
		)) as IDBDatabase;
		const store = database.transaction("library").objectStore("library");
		return getResult(store.getAllKeys());
	});
}

test.describe("two tabs", () => {
	test("show each other's offline plays and send each once", async ({
		newPerson,
	}) => {
		const ana = await newPerson("Ana");
		const azul = await queuePlayOffline(ana);
		const secondTab = await ana.page.context().newPage();
		await submitPlayForm(secondTab, azul.id);
		for (const tab of [ana.page, secondTab])
			await expect(getPlayRows(tab)).toHaveCount(2);

		await ana.goOnline();
		for (const tab of [ana.page, secondTab]) {
			await expect(tab.getByText("Waiting to sync")).toHaveCount(0);
			await expect(getPlayRows(tab)).toHaveCount(2);
		}
		expect(await playsOf(ana)).toHaveLength(2);
	});

	test("do not resume a draft that the other tab has saved", async ({
		newPerson,
	}) => {
		const ana = await newPerson("Ana");
		const azul = await leaveDraft(ana, "First game");
		const secondTab = await ana.page.context().newPage();
		await submitPlayForm(secondTab, azul.id, "First game");
		await expect(getPlayRows(ana.page)).toHaveCount(1);

		await ana.page.getByRole("link", { name: "Log play" }).click();
		await expect(ana.page.getByRole("searchbox")).toBeVisible();
		await expect(ana.page.getByRole("textbox", { name: "Notes" })).toBeHidden();
	});

	test("both sign out when one does", async ({ newPerson }) => {
		const ana = await newPerson("Ana");
		await openSyncedShelf(ana);
		const secondTab = await ana.page.context().newPage();

		await pressSignOut({ ...ana, page: secondTab });
		await expect(ana.page).toHaveTitle("Sign in · Lidlift");
		await expect.poll(() => listStoredKeys(ana.page)).toEqual([]);
	});
});

test.describe("full storage", () => {
	/** Returns a function that restores the default quota. */
	async function limitStorage(page, origin, quotaSize) {
		const session = await page.context().newCDPSession(page);
		await session.send("Storage.overrideQuotaForOrigin", { origin, quotaSize });
		return () => session.send("Storage.overrideQuotaForOrigin", { origin });
	}

	// Random, because IndexedDB compresses values.
	const createLongNotes = () => randomBytes(14_000).toString("base64");

	test("evicts cached plays to store a new play", async ({
		newPerson,
		server,
	}) => {
		const ana = await newPerson("Ana", { serviceWorkers: "block" });
		const azul = await catalogGame(ana, "Azul");
		for (let year = 2000; year < 2020; year++)
			await logPlay(ana, azul, {
				playedOn: `${year}-01-01`,
				notes: createLongNotes(),
			});
		await limitStorage(ana.page, server.url, 200_000);
		await ana.page.goto("/sync");
		await expect(ana.page.getByText("no room for a full copy")).toBeVisible();

		await submitPlayForm(ana.page, azul.id, createLongNotes());
		await expect.poll(() => playsOf(ana)).toHaveLength(21);
	});

	test("reports a play that does not fit and keeps the form for a retry", async ({
		newPerson,
		server,
	}) => {
		const ana = await newPerson("Ana", { serviceWorkers: "block" });
		const { page } = ana;
		const restoreQuota = await limitStorage(page, server.url, 10_000);
		const azul = await openSyncedShelf(ana);
		const notes = createLongNotes();

		await submitPlayForm(page, azul.id, notes);
		await expect(page.getByText("This device has no room left")).toBeVisible();

		await restoreQuota();
		await page.getByRole("button", { name: "Save play" }).click();
		await expect.poll(() => playsOf(ana)).toMatchObject([{ notes }]);
	});
});

test.describe("a session that expires with a queued play", () => {
	async function expireSessionOverQueue(person) {
		await queuePlayOffline(person);
		await person.page.context().clearCookies();
		await person.goOnline();
		await expect(person.page.getByText("Your session has ended")).toBeVisible();
	}

	test("sends the play after the same person signs in", async ({
		newPerson,
		server,
	}) => {
		const ana = await newPerson("Ana");
		await expireSessionOverQueue(ana);
		expect(await playsOf(ana)).toEqual([]);

		await signIn(ana.page, server, ana.email);
		await expect.poll(() => playsOf(ana)).toHaveLength(1);
	});

	test("neither shows nor sends the play when another person signs in", async ({
		newPerson,
		server,
	}) => {
		const ana = await newPerson("Ana");
		const ben = await server.newPerson("Ben");
		await expireSessionOverQueue(ana);

		await signIn(ana.page, server, ben.email);
		await ana.page.goto("/plays");
		await expect(ana.page.getByText("Log your first play")).toBeVisible();
		expect(await playsOf(ben)).toEqual([]);
		expect(await playsOf(ana)).toEqual([]);
	});

	test("keeps the play through another person's sign-in and sign-out", async ({
		newPerson,
		server,
	}) => {
		const ana = await newPerson("Ana");
		const ben = await server.newPerson("Ben");
		const { page } = ana;
		await expireSessionOverQueue(ana);
		await signIn(page, server, ben.email);
		await pressSignOut({ page, email: ben.email });

		await signIn(page, server, ana.email);
		await expect.poll(() => playsOf(ana)).toHaveLength(1);
	});
});

test.describe("sign-out with a queued play", () => {
	test("keeps the play when the confirmation is cancelled", async ({
		newPerson,
	}) => {
		const ana = await newPerson("Ana");
		await queuePlayOffline(ana);

		await pressSignOut(ana);
		await expect(
			ana.page.getByText("This device holds 1 change"),
		).toBeVisible();
		await ana.page.getByRole("button", { name: "Stay signed in" }).click();
		await ana.goOnline();
		await expect.poll(() => playsOf(ana)).toHaveLength(1);
	});

	test("wipes the cache and the queue when confirmed", async ({
		newPerson,
	}) => {
		const ana = await newPerson("Ana");
		const { page } = ana;
		await queuePlayOffline(ana);

		await pressSignOut(ana);
		await page.getByRole("button", { name: "Discard and sign out" }).click();
		await expect(page).toHaveTitle("Sign in · Lidlift");
		expect(await listStoredKeys(page)).toEqual([]);
	});
});

test("sign-out asks before it discards a play draft", async ({ newPerson }) => {
	const ana = await newPerson("Ana");
	await leaveDraft(ana, "Half scored");

	await pressSignOut(ana);
	await expect(
		ana.page.getByText("This device holds 1 unsaved play"),
	).toBeVisible();
});
