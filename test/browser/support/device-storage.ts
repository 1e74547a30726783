import { expect, type Page } from "@playwright/test";

/** Cookies, localStorage and IndexedDB, serialized. */
export async function readDeviceStorage(page: Page) {
	return JSON.stringify(await page.context().storageState({ indexedDB: true }));
}

/** Waits until the device's storage contains `text`. A navigation aborts an IndexedDB write that has not committed. */
export async function waitForStoredText(page: Page, text: string) {
	await expect.poll(() => readDeviceStorage(page)).toContain(text);
}
