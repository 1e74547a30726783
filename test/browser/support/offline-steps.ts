import { expect, type Page } from "@playwright/test";
import { catalogGame, shelve } from "../../support/records";
import type { BrowserPerson } from "./fixtures";

export const getPlayRows = (page: Page) =>
	page.locator('[data-index] a[href^="/plays/"]').filter({ visible: true });

/** Closing a page ends its offline emulation before its scripts stop, which lets a retry reach the server. So the app is unloaded first. */
export async function closeOfflinePage(page: Page) {
	await page.goto("about:blank");
	await page.close();
}

/** Adds Azul to the shelf through the API, and waits until the browser has stored its first pull. */
export async function openSyncedShelf(person: BrowserPerson) {
	const { page } = person;
	const azul = await catalogGame(person, "Azul");
	await shelve(person, azul);
	await page.goto("/sync");
	await expect(page.getByText("Everything is synced")).toBeVisible();
	await page.goto("/");
	await expect(page.getByRole("link", { name: /Azul/ })).toBeVisible();
	return azul;
}

export async function submitPlayForm(page: Page, gameId: string, notes = "") {
	await page.goto(`/log-play?gameId=${gameId}`);
	await page.getByRole("textbox", { name: "Notes" }).fill(notes);
	await page.getByRole("button", { name: "Save play" }).click();
}

/** Leaves the browser offline on History, with one play in its queue. */
export async function queuePlayOffline(person: BrowserPerson, notes = "") {
	const azul = await openSyncedShelf(person);
	await person.goOffline();
	await submitPlayForm(person.page, azul.id, notes);
	await expect(getPlayRows(person.page)).toHaveText([/Waiting to sync/]);
	return azul;
}
