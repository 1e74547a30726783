import { expect } from "@playwright/test";
import { householdRoutes } from "@lidlift/core/household/routes";
import { catalogGame, logPlay, playsOf, shelfOf } from "../support/records";
import { expectAccessible } from "./support/expect-accessible";
import { test } from "./support/fixtures";
import {
	closeOfflinePage,
	getPlayRows,
	openSyncedShelf,
	queuePlayOffline,
} from "./support/offline-steps";

test.use({ installsServiceWorker: true });

test("acceptance 11: a play logged offline appears in a second browser after reconnecting", async ({
	newPerson,
}) => {
	const phone = await newPerson("Ana");
	await queuePlayOffline(phone, "At the cabin");
	expect(await playsOf(phone)).toEqual([]);

	await phone.goOnline();
	await expect(phone.page.getByText("Waiting to sync")).toBeHidden();

	const { page } = await newPerson(phone);
	await page.goto("/plays");
	await expect(getPlayRows(page)).toHaveText([/Azul/]);
	await getPlayRows(page).click();
	await expect(page.getByText("At the cabin")).toBeVisible();
});

test("reopens offline with the cached shelf and the queued play", async ({
	newPerson,
}) => {
	const ana = await newPerson("Ana");
	await queuePlayOffline(ana);
	await closeOfflinePage(ana.page);

	const page = await ana.page.context().newPage();
	await page.goto("/");
	await expect(page.getByRole("link", { name: /Azul/ })).toBeVisible();
	await page.goto("/plays");
	await expect(getPlayRows(page)).toHaveText([/Waiting to sync/]);
});

test("loads an unvisited on-demand screen offline", async ({ newPerson }) => {
	const ana = await newPerson("Ana");
	await openSyncedShelf(ana);
	await ana.goOffline();

	await ana.page.goto("/export");
	await expect(ana.page.getByText("1 game").first()).toBeVisible();
});

test("the indicator links to the queue, which drains on reconnect", async ({
	newPerson,
}) => {
	const ana = await newPerson("Ana");
	const { page } = ana;
	await queuePlayOffline(ana);

	await page.getByRole("link", { name: "Offline, 1 waiting" }).click();
	await expect(page.getByText(/^Log a play of Azul/)).toBeVisible();
	await expectAccessible(page);

	await ana.goOnline();
	await expect(page.getByText("Everything is synced")).toBeVisible();
	await expect(page.getByText(/^Log a play of Azul/)).toBeHidden();
});

test.describe("an edit refused because the shelf changed", () => {
	/** Queues an add for the personal shelf, then replaces that shelf with a household's. */
	async function openRefusedAdd(person) {
		const { page } = person;
		const wingspan = await catalogGame(person, "Wingspan");
		await logPlay(person, wingspan);
		await openSyncedShelf(person);
		await person.goOffline();
		await page.goto(`/games/${wingspan.id}`);
		const addButton = page.getByRole("button", { name: "Add to shelf" });
		await addButton.click();
		await expect(addButton).toBeHidden();

		await person.call(householdRoutes.createHousehold, { body: {} });
		await person.goOnline();
		await page.goto("/");
		await page.getByRole("link", { name: "Couldn't sync 1 change" }).click();
		return page.getByRole("group", { name: "Add Wingspan to the shelf" });
	}

	async function getShelfNames(person) {
		return (await shelfOf(person)).map(({ game }) => game.name).sort();
	}

	test('is applied to the current shelf by "Add to my shelf"', async ({
		newPerson,
	}) => {
		const ana = await newPerson("Ana");
		const card = await openRefusedAdd(ana);
		await expect(card).toContainText("a shelf that you no longer use");
		await expectAccessible(ana.page);

		await card.getByRole("button", { name: "Add to my shelf" }).click();
		await expect(ana.page.getByText("Everything is synced")).toBeVisible();
		expect(await getShelfNames(ana)).toEqual(["Azul", "Wingspan"]);
	});

	test('is dropped by "Discard" after a confirmation', async ({
		newPerson,
	}) => {
		const ana = await newPerson("Ana");
		const card = await openRefusedAdd(ana);

		await card.getByRole("button", { name: "Discard" }).click();
		await ana.page
			.getByLabel("Discard this change?")
			.getByRole("button", { name: "Discard" })
			.click();
		await expect(ana.page.getByText("Everything is synced")).toBeVisible();
		expect(await getShelfNames(ana)).toEqual(["Azul"]);
	});
});
