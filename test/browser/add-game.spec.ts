import { expect } from "@playwright/test";
import { catalogGame, shelfOf, shelve } from "../support/records";
import { expectAccessible } from "./support/expect-accessible";
import { test } from "./support/fixtures";
import { expectListedGames } from "./support/shelf";

async function addFromCatalog(page, name, listName = "your shelf") {
	await page.getByRole("searchbox", { name: "Search games" }).fill(name);
	await page
		.getByRole("button", { name: `Add ${name} to ${listName}` })
		.click();
}

test("the empty shelf links to Search, Scan and Import", async ({
	newPerson,
}) => {
	const { page } = await newPerson();
	await page.goto("/");

	await expect(
		page.getByRole("heading", { name: "Add your first game" }),
	).toBeVisible();
	const expectedLinks = {
		Search: "/add-game",
		Scan: "/scan",
		Import: "/import",
	};
	for (const [name, href] of Object.entries(expectedLinks))
		await expect(page.getByRole("link", { name })).toHaveAttribute(
			"href",
			href,
		);
	await expectAccessible(page);
});

test("the sheet stays open to add several games", async ({ newPerson }) => {
	const { page } = await newPerson();
	await page.goto("/");
	await page.getByRole("link", { name: "Search" }).click();
	await addFromCatalog(page, "Wingspan");
	await addFromCatalog(page, "Azul");
	await expectAccessible(page);
	await page.getByRole("button", { name: "Close" }).click();

	await expectListedGames(page, ["Azul", "Wingspan"]);
});

test("a game is added to the wishlist when that list is selected", async ({
	newPerson,
}) => {
	const user = await newPerson();
	await user.page.goto("/add-game");
	await user.page.getByRole("radio", { name: "Wishlist" }).click();
	await addFromCatalog(user.page, "Azul", "your wishlist");

	await expect
		.poll(() => shelfOf(user))
		.toMatchObject([{ status: "wishlist", game: { name: "Azul" } }]);
});

test('a duplicate is blocked with "Already on your shelf"', async ({
	newPerson,
}) => {
	const user = await newPerson();
	await shelve(user, await catalogGame(user, "Azul"));
	await user.page.goto("/");
	await user.page.getByRole("link", { name: "Add game" }).click();
	await addFromCatalog(user.page, "Azul");

	await expect(user.page.getByText("Already on your shelf")).toBeVisible();
});

test("the query persists after opening a result and going back", async ({
	newPerson,
}) => {
	const { page } = await newPerson();
	const searchBox = page.getByRole("searchbox", { name: "Search games" });
	await page.goto("/add-game");
	await searchBox.fill("cascadia");
	await page.getByRole("link", { name: "Cascadia" }).first().click();
	await page.getByRole("button", { name: "Back" }).click();

	await expect(searchBox).toHaveValue("cascadia");
});

test("a manual game is saved with its optional fields", async ({
	newPerson,
}) => {
	const user = await newPerson();
	const { page } = user;
	await page.goto("/add-game?q=Garden+Prototype");
	await page.getByRole("button", { name: "Enter it by hand" }).click();
	await page.getByRole("textbox", { name: "Most players" }).fill("5");
	await page.getByRole("textbox", { name: "Difficulty" }).fill("2,5");
	await expectAccessible(page);
	await page.getByRole("button", { name: "Add to shelf" }).click();

	const expectedGame = {
		name: "Garden Prototype",
		minPlayers: null,
		maxPlayers: 5,
		difficulty: 2.5,
	};
	await expect
		.poll(() => shelfOf(user))
		.toMatchObject([{ game: expectedGame }]);
});

test("an invalid manual entry shows an error and keeps the input", async ({
	newPerson,
}) => {
	const { page } = await newPerson();
	await page.goto("/add-game");
	await page.getByRole("button", { name: "Enter it by hand" }).click();
	await page.getByRole("textbox", { name: "Name" }).fill("Garden");
	await page.getByRole("textbox", { name: "Difficulty" }).fill("9");
	await page.keyboard.press("Enter");

	await expect(page.getByRole("alert")).toContainText("1 to 5");
	await expect(page.getByRole("textbox", { name: "Name" })).toHaveValue(
		"Garden",
	);
});

test("a pasted link is not offered as a manual game's name", async ({
	newPerson,
}) => {
	const { page } = await newPerson();
	const link = "https://boardgamegeek.com/boardgame/13/catan";
	await page.goto(`/add-game?q=${encodeURIComponent(link)}`);
	await page.getByRole("button", { name: "Enter it by hand" }).click();
	await expect(page.getByRole("textbox", { name: "Name" })).toHaveValue("");
});
