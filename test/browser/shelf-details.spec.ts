import { expect } from "@playwright/test";
import { befriend, catalogGame, shelfOf, shelve } from "../support/records";
import { importFile } from "../support/run-import";
import { expectAccessible } from "./support/expect-accessible";
import { test } from "./support/fixtures";
import {
	expectListedGames,
	getGameLinks,
	selectFilter,
	selectMenuItem,
} from "./support/shelf";

const SCYTHE_FILE = "Name\nScythe\nScythe: Invaders from Afar";

test("an expansion nests under its base game, which it extends to 7 players", async ({
	newPerson,
}) => {
	const ana = await newPerson();
	const { page } = ana;
	await importFile(ana, SCYTHE_FILE);
	await page.goto("/");
	await expectListedGames(page, ["+1 expansion"]);
	await selectFilter(page, "Players", "7 players");
	await expect(getGameLinks(page)).toContainText([
		/Scythe.*Needs Invaders from Afar/,
	]);

	await selectMenuItem(page, "Shelf options", "Show as a list");
	await page.getByRole("button", { name: "1 expansion for Scythe" }).click();
	await expectListedGames(page, ["Scythe", "Invaders from Afar"]);
	await expectAccessible(page);
});

test("the overlap counts a common expansion apart from its game", async ({
	newPerson,
	server,
}) => {
	const ana = await newPerson();
	const ben = await server.newPerson();
	await befriend(ana, ben);
	await importFile(ana, SCYTHE_FILE);
	await importFile(ben, SCYTHE_FILE);
	await ana.page.goto(`/friends/${ben.id}`);

	await expect(
		ana.page.getByRole("button", { name: "Both: 1 game" }),
	).toBeVisible();
	await expect(
		ana.page.getByRole("button", { name: "1 expansion for Scythe" }),
	).toBeVisible();
	await expectListedGames(ana.page, ["Scythe"]);
});

test("a corrected base game offers the expansion in Log play", async ({
	newPerson,
}) => {
	const ana = await newPerson();
	const { page } = ana;
	await importFile(
		ana,
		"Name,Expansion\nTidewater,no\nSaltmarsh,no\nTidewater: Barges,yes",
	);
	const ids = Object.fromEntries(
		(await shelfOf(ana)).map(({ game }) => [game.name, game.id]),
	);
	await page.goto(`/games/${ids["Tidewater: Barges"]}`);
	await selectMenuItem(page, "Game options", "Change base game");
	await page
		.getByRole("dialog")
		.getByRole("button", { name: "Saltmarsh" })
		.click();
	await expect(page.getByRole("dialog")).toHaveCount(0);
	await page.goto(`/log-play?gameId=${ids.Saltmarsh}`);

	await expect(page.getByRole("checkbox", { name: "Barges" })).toBeVisible();
});

test("edited details of a catalog game reach the shelf and All filters", async ({
	newPerson,
}) => {
	const ana = await newPerson();
	const { page } = ana;
	await importFile(ana, "Name\nAzul\nJaipur");
	await page.goto("/");
	await page.getByRole("link", { name: "Azul" }).click();
	await selectMenuItem(page, "Game options", "Edit details");
	await page.getByRole("textbox", { name: "Name" }).fill("Our tiles");
	await page.getByRole("textbox", { name: "Best at" }).fill("2-3");
	await page.getByRole("button", { name: "Save", exact: true }).click();
	await expect(page.getByText("Also called Azul")).toBeVisible();
	await page.getByRole("button", { name: "Back" }).click();

	await page.getByRole("button", { name: "All filters" }).click();
	await page
		.getByRole("dialog")
		.getByRole("button", { name: "Best at" })
		.click();
	await page.getByRole("radio", { name: "3 players" }).click();
	await expect(page.getByRole("dialog")).toContainText("Best at 3");
	await page.getByRole("button", { name: "Done" }).click();
	await expectListedGames(page, ["Our tiles"]);
});

test("a half point is added with one tap", async ({ newPerson }) => {
	const ana = await newPerson();
	const azul = await catalogGame(ana, "Azul");
	await shelve(ana, azul);
	await ana.page.goto(`/games/${azul.id}`);
	await ana.page.getByRole("radio", { name: "7" }).click();
	await ana.page.getByRole("checkbox", { name: "Half point" }).click();

	await expect
		.poll(() => shelfOf(ana))
		.toMatchObject([{ rating: 8, exactRating: 7.5 }]);
});
