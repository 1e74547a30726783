import { expect, type Page } from "@playwright/test";
import { catalogGame } from "../../support/records";
import type { BrowserPerson } from "./fixtures";
import { getPlayRows } from "./offline-steps";

export function getCheckbox(page: Page, name: string) {
	return page.getByRole("checkbox", { name, exact: true });
}

export function getButton(page: Page, name: string) {
	return page.getByRole("button", { name, exact: true });
}

/** Opens a new play of `gameName` with the user and `guestNames` as players. */
export async function openLogPlay(
	person: BrowserPerson,
	{ gameName = "Azul", guestNames = ["Jon"] } = {},
) {
	const game = await catalogGame(person, gameName);
	const params = new URLSearchParams({
		gameId: game.id,
		guests: JSON.stringify(guestNames),
	});
	await person.page.goto(`/log-play?${params}`);
	await expect(getButton(person.page, "Save play")).toBeVisible();
}

export async function fillScores(
	page: Page,
	scoresByName: Record<string, string>,
) {
	for (const [name, score] of Object.entries(scoresByName)) {
		await page.getByLabel(`Score for ${name}`).fill(score);
	}
}

export async function savePlay(page: Page) {
	await getButton(page, "Save play").click();
	await expect(page).toHaveURL(/\/plays/);
}

/** Opens Play detail from a history that lists exactly one play. */
export function openOnlyPlay(page: Page) {
	return getPlayRows(page).click();
}
