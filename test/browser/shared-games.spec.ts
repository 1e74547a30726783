import { expect, type Page } from "@playwright/test";
import { collectionRoutes } from "@lidlift/core/collection-routes";
import { friendRoutes } from "@lidlift/core/friends/routes";
import { createHousehold, leaveHousehold } from "../support/households";
import {
	befriend,
	catalogGame,
	manualGame,
	shelfOf,
	shelve,
} from "../support/records";
import { test } from "./support/fixtures";
import { fillScores, getButton } from "./support/log-play-page";
import { selectMenuItem } from "./support/shelf";

async function openLinkDialog(page: Page, manualGameId: string) {
	await page.goto(`/games/${manualGameId}`);
	await selectMenuItem(page, "Game options", "Link to the catalog");
	await page.getByRole("searchbox", { name: "Search games" }).fill("wingspan");
	// The device lists its own games first, and the catalog's results then reuse their rows.
	await page.getByRole("button", { name: /^Wingspan: European/ }).waitFor();
	await page.getByRole("button", { name: /^Wingspan 2019/ }).click();
}

test("linking asks which of two ratings stays", async ({ newPerson }) => {
	const user = await newPerson();
	const { page } = user;
	const { game } = await shelve(user, await manualGame(user, "The bird game"));
	const rateGame = (params, rating) =>
		user.call(collectionRoutes.updatePersonal, { params, body: { rating } });
	await rateGame(game, 6);
	await rateGame(await catalogGame(user, "Wingspan"), 3);

	await openLinkDialog(page, game.id);
	await page.getByRole("radio", { name: "Keep 3" }).click();
	await getButton(page, "Link").click();

	await expect
		.poll(() => shelfOf(user))
		.toMatchObject([{ game: { name: "Wingspan" }, rating: 3 }]);
});

test("a play draft follows its game to the catalog", async ({ newPerson }) => {
	const user = await newPerson();
	const { page } = user;
	const { game } = await shelve(user, await manualGame(user, "The bird game"));
	await page.goto(`/log-play?gameId=${game.id}&guests=["Jon"]`);
	await fillScores(page, { Jon: "42" });
	await getButton(page, "Close").click();
	await expect(page.getByText("Continue The bird game")).toBeVisible();

	await openLinkDialog(page, game.id);
	await getButton(page, "Link").click();
	await expect(page).toHaveTitle("Wingspan · Lidlift");
	await page.goto(
		`/log-play?gameId=${(await catalogGame(user, "Wingspan")).id}`,
	);

	await expect(page.getByLabel("Score for Jon")).toHaveValue("42");
});

test("an open game follows the copy that editing a leaver's game makes", async ({
	server,
	newPerson,
}) => {
	const user = await newPerson();
	const { page } = user;
	const maker = await server.newPerson();
	const { game } = await shelve(maker, await manualGame(maker, "Garden"));
	await createHousehold(user, maker);
	await leaveHousehold(maker);

	await page.goto(`/games/${game.id}`);
	await selectMenuItem(page, "Game options", "Edit details");
	await page.getByRole("textbox", { name: "Name" }).fill("Our Garden");
	await getButton(page, "Save").click();
	await expect
		.poll(() => shelfOf(user))
		.toMatchObject([{ game: { name: "Our Garden" } }]);
	await page.getByRole("radio", { name: "8" }).click();

	await expect.poll(() => shelfOf(user)).toMatchObject([{ rating: 8 }]);
	await expect(page).toHaveTitle("Our Garden · Lidlift");
});

test("an open friend's shelf closes after unfriending", async ({
	server,
	newPerson,
}) => {
	const user = await newPerson();
	const { page } = user;
	const friend = await server.newPerson();
	await befriend(user, friend);
	await page.goto(`/friends/${friend.id}`);
	await expect(getButton(page, "Search")).toBeVisible();

	await friend.call(friendRoutes.removeFriend, { params: { id: user.id } });
	// Another tab's sync reaches this one without a focus event, which would refetch the shelf anyway.
	await (await page.context().newPage()).goto("/");

	await expect(page.getByText("This shelf is for friends")).toBeVisible();
});
