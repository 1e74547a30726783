import { expect, type Page } from "@playwright/test";

export function getGameLinks(page: Page) {
	return page.locator('a[href^="/games/"]').filter({ visible: true });
}

/** Asserts the listed games and their order. Each name matches a substring of its row. */
export async function expectListedGames(page: Page, names: string[]) {
	await expect(getGameLinks(page)).toHaveCount(names.length);
	await expect(getGameLinks(page)).toContainText(names);
}

export async function selectFilter(
	page: Page,
	filterName: string,
	presetName: string,
) {
	await page.getByRole("button", { name: filterName, exact: true }).click();
	await page.getByRole("radio", { name: presetName, exact: true }).click();
}

export async function selectMenuItem(
	page: Page,
	menuName: string,
	itemName: string,
) {
	await page.getByRole("button", { name: menuName }).click();
	await page
		.getByRole("dialog")
		.getByRole("button", { name: itemName })
		.click();
}
