import { expect } from "@playwright/test";
import { createHousehold } from "../support/households";
import {
	catalogGame,
	logPlay,
	manualGame,
	shelfOf,
	shelve,
} from "../support/records";
import { expectAccessible } from "./support/expect-accessible";
import { test } from "./support/fixtures";
import { expectListedGames, selectMenuItem } from "./support/shelf";

async function openOwnedGame(user, game) {
	await shelve(user, game);
	await user.page.goto(`/games/${game.id}`);
}

test("the rating, favorite, note and tags reach the server", async ({
	newPerson,
}) => {
	const user = await newPerson();
	const { page } = user;
	await openOwnedGame(user, await catalogGame(user, "Wingspan"));
	await page.getByRole("radio", { name: "9" }).click();
	await page.getByRole("checkbox", { name: "Favorite" }).click();
	await page
		.getByRole("textbox", { name: "Private note" })
		.fill("One egg is missing");
	await expectAccessible(page);
	await page.getByRole("button", { name: "Add tag" }).click();
	await page.getByRole("textbox", { name: "New tag" }).fill("engine");
	await page.getByRole("button", { name: "Done" }).click();

	await expect
		.poll(() => shelfOf(user))
		.toMatchObject([
			{
				rating: 9,
				favorite: true,
				privateNote: "One egg is missing",
				tags: ["engine"],
			},
		]);
});

test("expansions are marked as owned or on the wishlist", async ({
	newPerson,
}) => {
	const user = await newPerson();
	const { page } = user;
	await shelve(user, await catalogGame(user, "Wingspan: European Expansion"));
	await openOwnedGame(user, await catalogGame(user, "Wingspan"));
	await page.getByRole("button", { name: "that you don't own" }).click();
	await page
		.getByRole("button", { name: "Add to wishlist: Oceania Expansion" })
		.click();

	await expect(
		page.getByRole("link", { name: "European Expansion" }),
	).toContainText("Owned");
	await expect(
		page.getByRole("link", { name: "Oceania Expansion" }),
	).toContainText("Wishlist");
});

test("the stats show the game's best and average score", async ({
	newPerson,
}) => {
	const user = await newPerson();
	const azul = await catalogGame(user, "Azul");
	for (const Score of [40, 55]) {
		const participants = [{ profileId: user.id, categoryScores: { Score } }];
		await logPlay(user, azul, { participants });
	}
	await openOwnedGame(user, azul);

	await expect(user.page.getByRole("main")).toContainText("55Best score");
	await expect(user.page.getByRole("main")).toContainText("47.5Average score");
});

test("a shared shelf shows who added the game", async ({
	newPerson,
	server,
}) => {
	const maya = await server.newPerson("Maya");
	const user = await newPerson();
	const azul = await catalogGame(maya, "Azul");
	await shelve(maya, azul);
	await createHousehold(maya, user);
	await user.page.goto(`/games/${azul.id}`);

	await expect(user.page.getByText("Added by Maya")).toBeVisible();
});

test("Remove returns to the shelf without the game", async ({ newPerson }) => {
	const user = await newPerson();
	await shelve(user, await catalogGame(user, "Wingspan"));
	await openOwnedGame(user, await catalogGame(user, "Azul"));
	await selectMenuItem(user.page, "Game options", "Remove");

	await expectListedGames(user.page, ["Wingspan"]);
});

test("a manual game's details can be edited", async ({ newPerson }) => {
	const user = await newPerson();
	const { page } = user;
	await openOwnedGame(user, await manualGame(user, "Garden"));
	await selectMenuItem(page, "Game options", "Edit details");
	await page.getByRole("textbox", { name: "Minutes" }).fill("25");
	await page.getByRole("button", { name: "Save" }).click();

	await expect
		.poll(() => shelfOf(user))
		.toMatchObject([{ game: { name: "Garden", playMinutes: 25 } }]);
});

test("linking a manual game to the catalog keeps its plays and rating", async ({
	newPerson,
}) => {
	const user = await newPerson();
	const { page } = user;
	const birdGame = await manualGame(user, "The bird game");
	await logPlay(user, birdGame);
	await openOwnedGame(user, birdGame);
	await page.getByRole("radio", { name: "8" }).click();
	await selectMenuItem(page, "Game options", "Link to the catalog");
	await page.getByRole("searchbox", { name: "Search games" }).fill("wingspan");
	await page.getByRole("button", { name: /^Wingspan 2019/ }).click();
	await page.getByRole("button", { name: "Link", exact: true }).click();

	await expect(page).toHaveTitle("Wingspan · Lidlift");
	await expect(page.getByRole("radio", { name: "8" })).toBeChecked();
	await expect(page.getByText("See 1 play")).toBeVisible();
});
