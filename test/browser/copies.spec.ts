import { expect } from "@playwright/test";
import { collectionRoutes } from "@lidlift/core/collection-routes";
import { shelfRoutes } from "@lidlift/core/shelf/routes";
import {
	befriend,
	catalogGame,
	logPlay,
	shelfOf,
	shelve,
} from "../support/records";
import { expectAccessible } from "./support/expect-accessible";
import { test } from "./support/fixtures";
import { expectListedGames } from "./support/shelf";

async function addShelfGame(user, name: string, status = "owned") {
	const game = await catalogGame(user, name);
	await shelve(user, game, { status });
	return game;
}

function lendGame(user, game) {
	return user.call(collectionRoutes.createLoan, {
		body: { gameId: game.id, borrowerName: "Priya", lentOn: "2026-03-01" },
	});
}

test("a copy's price gives the cost per play and the shelf's cost", async ({
	newPerson,
}) => {
	const { page, ...user } = await newPerson();
	const root = await addShelfGame(user, "Root");
	await logPlay(user, root);
	await logPlay(user, root);
	await page.goto(`/games/${root.id}`);
	await page.getByRole("button", { name: "Add price" }).click();
	await page.getByLabel("Price paid").fill("55");
	await page.getByLabel("Currency").fill("eur");
	await expectAccessible(page);
	await page.getByRole("button", { name: "Save" }).click();
	await expect(page.getByText("€27.50")).toBeVisible();
	await page.goto("/copies");
	await expect(page.getByText("€55", { exact: true })).toBeVisible();
});

test("a previously owned game leaves the shelf and stays findable", async ({
	newPerson,
}) => {
	const { page, ...user } = await newPerson();
	await page.goto(`/games/${(await addShelfGame(user, "Root")).id}`);
	await page.getByRole("button", { name: "Add price" }).click();
	await page.getByRole("checkbox", { name: "Previously owned" }).click();
	await page.getByRole("button", { name: "Save" }).click();
	await expect.poll(() => shelfOf(user)).toEqual([]);
	await page.goto("/copies?view=previouslyOwned");
	await expectListedGames(page, ["Root"]);
});

test("a game is lent to a new guest, and returned in one tap", async ({
	newPerson,
}) => {
	const { page, ...user } = await newPerson();
	await page.goto(`/games/${(await addShelfGame(user, "Root")).id}`);
	await page.getByRole("button", { name: "Lend" }).click();
	await page.getByLabel("Borrower's name").fill("Priya");
	await page.getByRole("button", { name: "A new guest" }).click();
	await page.getByRole("checkbox", { name: "2 weeks" }).click();
	await page.getByRole("button", { name: "Lend to Priya" }).dblclick();
	await page.getByRole("button", { name: "Returned" }).click();
	await expect
		.poll(() => user.call(collectionRoutes.listLoans, {}))
		.toMatchObject({
			loans: [
				{
					guestId: expect.any(String),
					dueOn: expect.any(String),
					returnedOn: expect.any(String),
				},
			],
		});
});

test("the shelf filters by Lent out, and picks only what is at home", async ({
	newPerson,
}) => {
	const { page, ...user } = await newPerson();
	await addShelfGame(user, "Azul");
	await lendGame(user, await addShelfGame(user, "Root"));
	await page.goto("/?only=lent");
	await expectListedGames(page, ["Lent to Priya"]);
	await page.goto("/");
	await page.getByRole("button", { name: "Pick for me" }).click();
	await expect(page.getByRole("dialog")).toContainText("Out of 1 gameAzul");
});

test("Tonight leaves out the games that are away", async ({
	newPerson,
	server,
}) => {
	const { page, ...user } = await newPerson();
	const friend = await server.newPerson();
	await befriend(user, friend);
	await addShelfGame(user, "Azul");
	await lendGame(user, await addShelfGame(user, "Root"));
	await lendGame(friend, await addShelfGame(friend, "Scythe"));
	await page.goto(`/tonight?friend=${friend.id}`);
	await expect(page.getByText("Away on loan: Root, Scythe")).toBeVisible();
	await expect(page.getByText("1 game fits")).toBeVisible();
});

test("a friend's page shows their games for trade that the viewer wishes for", async ({
	newPerson,
	server,
}) => {
	const { page, ...user } = await newPerson();
	const friend = await server.newPerson();
	await befriend(user, friend);
	const { id: gameId } = await addShelfGame(friend, "Root");
	await friend.call(collectionRoutes.createCopy, {
		body: { gameId, status: "forTrade" },
	});
	await addShelfGame(user, "Root", "wishlist");
	await page.goto(`/games/${gameId}`);
	const priority = page.getByRole("checkbox", { name: "Must have" });
	await priority.click();
	await expect(priority).toBeChecked();
	await page.goto(`/friends/${friend.id}`);
	await expect(page.getByText("For trade, and on your wishlist")).toBeVisible();
	await expect(page.getByRole("link", { name: "Must have" })).toContainText(
		"Root",
	);
});

test("a removed game's copy is listed as previously owned", async ({
	newPerson,
}) => {
	const { page, ...user } = await newPerson();
	const { id: gameId } = await addShelfGame(user, "Root");
	await user.call(collectionRoutes.createCopy, { body: { gameId } });
	await user.call(shelfRoutes.updateShelf, {
		body: { gameIds: [gameId], removed: true },
	});
	await page.goto("/copies?view=previouslyOwned");
	await expectListedGames(page, ["Root"]);
});
