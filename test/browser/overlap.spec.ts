import { expect } from "@playwright/test";
import { manualGame, shelfOf, shelve } from "../support/records";
import { expectAccessible } from "./support/expect-accessible";
import { test } from "./support/fixtures";
import { createFriends } from "./support/friends";

const SHELVES = { anaOwns: ["Wingspan", "Azul"], benOwns: ["Azul", "Root"] };

const getGameRows = (page) =>
	page.locator('a[href^="/games/"]').filter({ visible: true });
const getDiagram = (page) =>
	page.getByRole("group", { name: "Your shelf compared with Ben's" });

async function openBensShelf(newPerson, shelves = SHELVES) {
	const { ana, ben } = await createFriends(newPerson, shelves);
	await ana.page.goto(`/friends/${ben.id}`);
	return ana;
}

test("acceptance 3: with Overlap on, only the game that both own is listed", async ({
	newPerson,
}) => {
	const { ana, ben } = await createFriends(newPerson, SHELVES);
	for (const { page } of [ana, ben]) {
		await page.goto("/friends");
		await page.getByRole("link", { name: /1 game in common/ }).click();
		await expect(getGameRows(page)).toHaveCount(2);
		await page.getByRole("switch", { name: "Overlap" }).click();
		await expect(getGameRows(page)).toHaveText([/Azul/]);
	}
	await expectAccessible(ana.page);
});

test("each region button lists its games from the keyboard", async ({
	newPerson,
}) => {
	const { page } = await openBensShelf(newPerson);
	for (const [name, expectedGame] of [
		["Only you: 1 game", /Wingspan/],
		["Both: 1 game", /Azul/],
		["Only Ben: 1 game", /Root/],
	]) {
		await page.getByRole("button", { name }).press("Enter");
		await expect(
			page.getByRole("button", { name, pressed: true }),
		).toBeVisible();
		await expect(getGameRows(page)).toHaveText([expectedGame]);
	}
});

test("a click inside a circle but outside its label selects the region", async ({
	newPerson,
}) => {
	const { page } = await openBensShelf(newPerson);
	const label = await page
		.getByRole("button", { name: /^Only you/ })
		.boundingBox();
	await page.mouse.click(label.x + label.width / 2, label.y - 20);
	await expect(getGameRows(page)).toHaveText([/Wingspan/]);
});

test("common games hidden by the default filter are shown after Clear filters", async ({
	newPerson,
}) => {
	const { page } = await openBensShelf(newPerson, {
		anaOwns: ["CATAN"],
		benOwns: ["CATAN"],
	});
	await page.getByRole("switch", { name: "Overlap" }).click();
	await expect(
		page.getByText("You have 1 game in common, but none"),
	).toBeVisible();
	await page.getByRole("button", { name: "Clear filters" }).click();
	await expect(page).toHaveURL(/players=any/);
	await page.reload();
	await expect(getGameRows(page)).toHaveText([/CATAN/]);
});

test("choosing 2 players excludes the unknown counts that the default kept", async ({
	newPerson,
}) => {
	const {
		ana: { page },
		ben,
	} = await createFriends(newPerson);
	await shelve(ben, await manualGame(ben, "Homemade"));
	await page.goto(`/friends/${ben.id}`);
	await expect(getGameRows(page)).toHaveText([/Homemade/]);
	await page.getByRole("button", { name: "Players: 2 players" }).click();
	await page.getByRole("radio", { name: /^2/ }).click();
	await expect(page.getByText("1 game left out")).toBeVisible();
});

test("a friend's game is added to the wishlist and marked", async ({
	newPerson,
}) => {
	const ana = await openBensShelf(newPerson, {
		anaOwns: [],
		benOwns: ["Root"],
	});
	await ana.page.getByRole("button", { name: "Add to wishlist: Root" }).click();
	await expect(getGameRows(ana.page)).toHaveText([/Root.*On your wishlist/]);
	await expect.poll(() => shelfOf(ana)).toMatchObject([{ status: "wishlist" }]);
});

test("Pick for us opens Log play with the friend selected", async ({
	newPerson,
}) => {
	const { page } = await openBensShelf(newPerson);
	await page.getByRole("button", { name: "Pick for us" }).click();
	await page
		.getByRole("dialog")
		.getByRole("link", { name: "Log play" })
		.click();
	await expect(
		page.getByRole("checkbox", { name: "Ben", exact: true }),
	).toBeChecked();
});

/** Freezes `Date.now()`, which drives the animation, and applies a filter that changes the counts. */
async function filterAtFixedTime(page, time) {
	const lens = getDiagram(page).locator("path").first();
	const initialPath = await lens.getAttribute("d");
	await page.getByRole("button", { name: "Time", exact: true }).click();
	await page.clock.setFixedTime(time);
	await page.getByRole("radio", { name: /^45/ }).press("Space");
	await expect(
		page.getByRole("button", { name: "Only you: 0 games" }),
	).toBeVisible();
	return { lens, initialPath };
}

test("the lens passes through an intermediate shape after a filter change", async ({
	newPerson,
}) => {
	const { page } = await openBensShelf(newPerson);
	await page.emulateMedia({ reducedMotion: "no-preference" });
	const startTime = Date.now();
	const { lens, initialPath } = await filterAtFixedTime(page, startTime);

	await page.clock.setFixedTime(startTime + 200);
	await expect(lens).not.toHaveAttribute("d", initialPath);
	const intermediatePath = await lens.getAttribute("d");
	await page.clock.setFixedTime(startTime + 1000);
	await expect(lens).not.toHaveAttribute("d", intermediatePath);
});

test("the lens changes without elapsed time when motion is reduced", async ({
	newPerson,
}) => {
	const { page } = await openBensShelf(newPerson);
	await page.emulateMedia({ reducedMotion: "reduce" });
	const { lens, initialPath } = await filterAtFixedTime(page, Date.now());
	await expect(lens).not.toHaveAttribute("d", initialPath);
});
