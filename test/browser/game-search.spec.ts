import { expect } from "@playwright/test";
import { holdAnswers } from "../support/bgg";
import { catalogGame, playsOf, shelfOf, shelve } from "../support/records";
import { test } from "./support/fixtures";
import { openSyncedShelf } from "./support/offline-steps";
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

test("a starter game added and played offline syncs as the catalog's game", async ({
	newPerson,
}) => {
	const ana = await newPerson();
	const { page } = ana;
	await openSyncedShelf(ana);
	await ana.goOffline();

	await page.goto("/add-game?q=gwt");
	await page
		.getByRole("button", { name: /^Add Great Western Trail to/ })
		.click();
	await expect(
		page.getByRole("link", { name: /Great Western Trail.*Owned/ }),
	).toBeVisible();
	await page.goto("/log-play");
	await page.getByLabel("Search games").fill("great western");
	await page.getByRole("button", { name: /Great Western Trail.*2016/ }).click();
	await page.getByRole("button", { name: "Save play" }).click();
	await expect(page.getByText("Waiting to sync").first()).toBeVisible();
	await ana.goOnline();

	const { id } = await catalogGame(ana, "Great Western Trail");
	await expect.poll(() => playsOf(ana)).toMatchObject([{ gameId: id }]);
	expect((await shelfOf(ana)).map(({ game }) => game.id)).toContain(id);
});

test("catalog search falls back on the starter list while a request hangs", async ({
	newPerson,
}) => {
	const { page } = await newPerson();
	await page.context().route(/\/api\/games\?q=/, () => {});
	await page.goto("/add-game?q=5+tribes");
	await expect(
		page.getByRole("button", { name: /^Add Five Tribes to/ }),
	).toBeVisible();
});
