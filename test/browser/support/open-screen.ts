import { expect, type Page } from "@playwright/test";

/** Navigates to `path` and waits until the screen has a heading and no loading indicator. */
export async function openScreen(page: Page, path: string) {
	await page.goto(path);
	await expect(page.getByRole("heading").first()).toBeVisible();
	await expect(page.getByRole("progressbar", { name: "Loading" })).toHaveCount(
		0,
	);
}
