import { expect, type Page } from "@playwright/test";
import { collectionRoutes } from "@lidlift/core/collection-routes";
import { createBlankImage } from "../support/images";
import { catalogGame, shelve } from "../support/records";
import { expectAccessible } from "./support/expect-accessible";
import { test } from "./support/fixtures";

test.use({ installsServiceWorker: true });

function getCoverImage(page: Page) {
	return page
		.getByRole("button", { name: "Change cover" })
		.locator("img")
		.last();
}

function waitForCachedCover(page: Page, cacheName: string) {
	return expect
		.poll(() =>
			page.evaluate(
				async (name) => (await (await caches.open(name)).keys()).length,
				cacheName,
			),
		)
		.toBe(1);
}

test("a photo is cropped offline, uploaded later, and then cached", async ({
	newPerson,
}) => {
	const { page, ...user } = await newPerson();
	const { gameId } = await shelve(user, await catalogGame(user, "Azul"));
	await page.goto(`/games/${gameId}`);
	await page.getByRole("button", { name: "Change cover" }).click();
	await user.goOffline();
	const fileChooser = page.waitForEvent("filechooser");
	await page.getByRole("button", { name: "Choose photo" }).click();
	const buffer = await createBlankImage(800, 480).jpeg().toBuffer();
	await (
		await fileChooser
	).setFiles({ name: "lid.jpg", mimeType: "image/jpeg", buffer });
	await page.getByRole("button", { name: "Zoom in" }).click();
	await expectAccessible(page);
	await page.getByRole("button", { name: "Use as cover" }).click();
	await expect(getCoverImage(page)).toHaveJSProperty("naturalWidth", 400);

	await user.goOnline();
	await waitForCachedCover(page, "cover-photos");
	await user.goOffline();
	await page.reload();
	await expect(getCoverImage(page)).toHaveJSProperty("naturalWidth", 400);
});

test("a cover that was never on screen shows offline", async ({
	newPerson,
}) => {
	const { page, ...user } = await newPerson();
	const coverUrl = "https://cf.geekdo-images.com/azul.jpg";
	const { gameId } = await shelve(user, await catalogGame(user, "Azul"));
	await user.call(collectionRoutes.updateShelfDetails, {
		params: { id: gameId },
		body: { coverUrl },
	});
	const body = await createBlankImage(200, 200).jpeg().toBuffer();
	await page
		.context()
		.route(coverUrl, (route) =>
			route.fulfill({ contentType: "image/jpeg", body }),
		);
	await page.goto("/about");
	await waitForCachedCover(page, "covers");

	await page.context().unroute(coverUrl);
	await user.goOffline();
	await page.goto(`/games/${gameId}`);
	await expect(getCoverImage(page)).toHaveJSProperty("naturalWidth", 200);
});
