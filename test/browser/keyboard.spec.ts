import { expect } from "@playwright/test";
import { manualGame, playsOf, shelve } from "../support/records";
import { importFile } from "../support/run-import";
import { test } from "./support/fixtures";
import { expectListedGames } from "./support/shelf";

const MAX_TAB_PRESSES = 60;

/** Presses Tab until the element has the focus. */
async function tabTo(page, role, name) {
	const target = page.getByRole(role, { name, exact: true });
	await expect(target).toBeVisible();
	for (let count = 0; count < MAX_TAB_PRESSES; count++) {
		if (await target.evaluate((element) => element.matches(":focus"))) return;
		await page.keyboard.press("Tab");
	}
	throw new Error(
		`${role} "${name}" is not reachable in ${MAX_TAB_PRESSES} Tab presses`,
	);
}

async function activateControl(page, role, name) {
	await tabTo(page, role, name);
	await page.keyboard.press(role === "link" ? "Enter" : "Space");
}

async function typeInto(page, role, name, text) {
	await tabTo(page, role, name);
	await page.keyboard.type(text);
}

test("a new user signs in, adds a game, filters and logs a scored play by keyboard alone", async ({
	page,
	server,
}) => {
	const email = "keys@example.com";
	await page.goto("/");
	await typeInto(page, "textbox", "Email", `${email}\n`);
	await tabTo(page, "textbox", "Code");
	await page.keyboard.type(server.mailbox.codeFor(email));
	await typeInto(page, "textbox", "Display name", "Kim Keys");
	await activateControl(page, "button", "Continue");

	await activateControl(page, "link", "Search");
	await typeInto(page, "searchbox", "Search games", "wingspan");
	await activateControl(page, "button", "Add Wingspan to your shelf");
	await page.keyboard.press("Escape");

	await activateControl(page, "button", "Players");
	await activateControl(page, "radio", "4 players");
	await expect(
		page.getByRole("button", { name: "Players: 4 players" }),
	).toBeFocused();
	await expectListedGames(page, ["Wingspan"]);

	await activateControl(page, "link", /^Wingspan/);
	await activateControl(page, "link", "Log play");
	await activateControl(page, "button", "Add player");
	await typeInto(page, "textbox", "Friend or guest name", "Jon\n");
	await page.keyboard.press("Escape");
	await typeInto(page, "textbox", "Score for You", "81");
	await typeInto(page, "textbox", "Score for Jon", "64");
	await activateControl(page, "button", "Save play");

	await expect(page).toHaveTitle("Plays · Lidlift");
	const user = await server.newPerson({ email });
	await expect
		.poll(() => playsOf(user))
		.toMatchObject([
			{
				participants: [
					{ total: 81, isWinner: true },
					{ total: 64, guestName: "Jon" },
				],
			},
		]);
});

test("a form opened from a menu takes the focus in its first field", async ({
	newPerson,
}) => {
	const user = await newPerson();
	const { page } = user;
	const game = await manualGame(user, "Garden");
	await shelve(user, game);
	await page.goto(`/games/${game.id}`);
	await activateControl(page, "button", "Game options");
	await activateControl(page, "button", "Edit details");

	await expect(
		page.getByRole("dialog", { name: "Edit details" }),
	).toBeVisible();
	await expect(page.getByRole("textbox", { name: "Name" })).toBeFocused();
});

test("a form opened over a sheet takes the focus in its first field", async ({
	newPerson,
}) => {
	const { page } = await newPerson();
	await page.goto("/add-game");
	await activateControl(page, "button", /^Enter it by hand/);

	await expect(
		page.getByRole("dialog", { name: "Enter a game" }),
	).toBeVisible();
	await expect(page.getByRole("textbox", { name: "Name" })).toBeFocused();
});

test("Tab follows the visual order after the shelf has recycled its rows", async ({
	newPerson,
}) => {
	const user = await newPerson();
	const { page } = user;
	const names = Array.from(
		{ length: 40 },
		(_, index) => `Prototype ${index + 10}`,
	);
	await importFile(user, ["name", ...names].join("\n"));
	await page.goto("/");
	await tabTo(page, "button", "Shelf options");

	for (const name of names) {
		const row = page.getByRole("link", { name });
		await expect(row).toBeAttached();
		await page.keyboard.press("Tab");
		await expect(row).toBeFocused();
	}
	await page.keyboard.press("Tab");
	await expect(page.getByRole("link", { name: "Shelf" })).toBeFocused();
});
