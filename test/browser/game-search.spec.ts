import { expect } from "@playwright/test";
import { holdAnswers } from "../support/bgg";
import { catalogGame, shelve } from "../support/records";
import { test } from "./support/fixtures";
import { expectListedGames } from "./support/shelf";

test("shelf search finds a game by an alternate name", async ({
	newPerson,
}) => {
	const ana = await newPerson();
	for (const name of ["CATAN", "Azul"])
		await shelve(ana, await catalogGame(ana, name));
	await ana.page.goto("/?q=settlers");
	await expectListedGames(ana.page, ["CATAN"]);
});

test("catalog search times out when BoardGameGeek hangs", async ({
	newPerson,
	server,
}) => {
	const { page } = await newPerson();
	await page.clock.install();
	const releaseSearch = holdAnswers(server.standIns.bgg, "search");
	await page.goto("/add-game?q=xylophone");
	const progressText = page.getByText("Asking BoardGameGeek…");
	await expect(progressText).toBeVisible();

	await page.clock.runFor(25_000);

	await expect(page.getByText("BoardGameGeek isn't answering")).toBeVisible();
	await expect(progressText).toBeHidden();
	releaseSearch();
});

test("catalog search reports a BoardGameGeek failure until Retry succeeds", async ({
	newPerson,
	server,
}) => {
	const { page } = await newPerson();
	const { bgg } = server.standIns;
	bgg.things.set(8_100_002, { id: 8_100_002, name: "Zeppelin Quay" });
	bgg.intercept = () => ({ status: 502, body: "Bad Gateway" });
	await page.goto("/add-game?q=zeppelin");
	const errorText = page.getByText("BoardGameGeek isn't answering");
	await expect(errorText).toBeVisible();

	bgg.intercept = undefined;
	await page.getByRole("button", { name: "Retry" }).click();

	await expect(page.getByText("Zeppelin Quay").first()).toBeVisible();
	await expect(errorText).toBeHidden();
});
