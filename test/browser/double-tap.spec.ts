import { expect, type Locator } from "@playwright/test";
import { friendRoutes } from "@lidlift/core/friends/routes";
import { authRoutes } from "@lidlift/core/sign-in/routes";
import { pathOf } from "@lidlift/sync/api-client";
import { befriend, catalogGame, logPlay, shelve } from "../support/records";
import { readyRulebook } from "../support/rulebooks";
import { test } from "./support/fixtures";
import { getButton, openLogPlay, openOnlyPlay } from "./support/log-play-page";

/** Sends the second click of a double click only once `firstResult` is visible, which is the worst case. */
async function doubleClickSlowly(control: Locator, firstResult: Locator) {
	const { mouse } = control.page();
	await control.click();
	await expect(firstResult).toBeVisible();
	await mouse.down({ clickCount: 2 });
	await mouse.up({ clickCount: 2 });
}

test("Add friend does not cancel its request", async ({
	newPerson,
	server,
}) => {
	const { page } = await newPerson("Ana");
	const ben = await server.newPerson("Ben");
	await page.goto("/friends");
	await page.getByRole("searchbox").fill(`@${ben.handle}`);
	const cancelButton = getButton(page, "Cancel request: Ben");
	await doubleClickSlowly(getButton(page, "Add friend: Ben"), cancelButton);

	await expect(cancelButton).not.toHaveAttribute("aria-busy", "true");
	const { requests } = await ben.call(friendRoutes.listFriends, {});
	expect(requests).toHaveLength(1);
});

test("Remove friend sends one request", async ({ newPerson, server }) => {
	const ana = await newPerson("Ana");
	const ben = await server.newPerson("Ben");
	await befriend(ana, ben);
	const { page } = ana;
	let requestCount = 0;
	page.on("request", (request) => {
		if (request.method() === "DELETE") requestCount++;
	});
	await page.goto(`/friends/${ben.id}`);
	await getButton(page, "More").click();
	await getButton(page, "Remove friend").click();
	await page
		.getByRole("dialog", { name: "Remove Ben?" })
		.getByRole("button", { name: "Remove friend" })
		.dblclick();

	await expect(page.getByText("Removed Ben from your friends")).toBeVisible();
	expect(requestCount).toBe(1);
});

test("Ask uses one question", async ({ newPerson }) => {
	const ana = await newPerson();
	const { gameId } = await readyRulebook(ana);
	const { page } = ana;
	await page.goto(`/games/${gameId}/rules`);
	await page
		.getByRole("textbox", { name: "Your question" })
		.fill("What's the tiebreaker?");
	let requestCount = 0;
	page.on("request", (request) => {
		if (request.postData()?.includes("tiebreaker")) requestCount++;
	});
	await getButton(page, "Ask").dblclick();

	await expect(page.getByText("4 of 5 questions left")).toBeVisible();
	expect(requestCount).toBe(1);
});

test("Add reports the addition, not a duplicate", async ({ newPerson }) => {
	const { page } = await newPerson();
	await page.goto("/add-game?q=Azul");
	const toast = page.getByText("Added Azul to your shelf");
	await doubleClickSlowly(getButton(page, "Add Azul to your shelf"), toast);

	await expect(toast).toBeVisible();
});

test("Save play does not open the tab beneath it", async ({ newPerson }) => {
	const ana = await newPerson();
	await openLogPlay(ana);
	const heading = ana.page.getByRole("heading", { name: "Plays", exact: true });
	await doubleClickSlowly(getButton(ana.page, "Save play"), heading);

	await expect(heading).toBeVisible();
	await expect(ana.page).toHaveURL(/\/plays/);
});

test("Delete play does not open Log play", async ({ newPerson }) => {
	const ana = await newPerson();
	await logPlay(ana, await catalogGame(ana, "Azul"));
	await logPlay(ana, await catalogGame(ana, "Root"));
	await ana.page.goto("/plays?q=Azul");
	await openOnlyPlay(ana.page);
	const heading = ana.page.getByRole("heading", { name: "Plays", exact: true });
	await doubleClickSlowly(getButton(ana.page, "Delete play"), heading);

	await expect(heading).toBeVisible();
	await expect(ana.page).toHaveURL("/plays?q=Azul");
});

test("a sheet's backdrop ignores the second click on its opener", async ({
	newPerson,
}) => {
	const ana = await newPerson();
	await shelve(ana, await catalogGame(ana, "Azul"));
	await ana.page.goto("/");
	const sheet = ana.page.getByRole("dialog");
	await doubleClickSlowly(getButton(ana.page, "Players"), sheet);

	await expect(sheet).toBeVisible();
});

test("a stepper counts both clicks", async ({ newPerson }) => {
	const ana = await newPerson();
	await logPlay(ana, await catalogGame(ana, "Azul"));
	await ana.page.goto("/plays?view=stats&period=2026");
	await getButton(ana.page, "Previous year").dblclick();

	await expect(ana.page).toHaveURL(/period=2024/);
});

test("Enter pressed twice on Send code sends one request", async ({ page }) => {
	let requestCount = 0;
	await page.route(`**${pathOf(authRoutes.requestCode)}`, (route) => {
		requestCount++;
		return route.fulfill({ status: 400, json: { message: "Address refused" } });
	});
	await page.goto("/sign-in");
	await page.getByLabel("Email").fill("ana@example.com");
	// Makes the interval between key presses independent of the machine's load.
	await page.evaluate(
		() =>
			void Object.defineProperty(KeyboardEvent.prototype, "timeStamp", {
				value: 0,
			}),
	);
	for (let pressCount = 0; pressCount < 2; pressCount++) {
		await getButton(page, "Send code").press("Enter");
		await expect(page.getByText("Address refused")).toBeVisible();
	}

	await page.reload();
	expect(requestCount).toBe(1);
});
