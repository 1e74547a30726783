import { readFile } from "node:fs/promises";
import { expect } from "@playwright/test";
import { csvRows, download, unzip } from "../support/exports";
import { catalogGame, logPlay, shelve } from "../support/records";
import { expectAccessible } from "./support/expect-accessible";
import { test } from "./support/fixtures";

test.use({ installsServiceWorker: true });

async function exported(page, what) {
	const arriving = page.waitForEvent("download");
	await page.getByRole("button", { name: `Export ${what}` }).click();
	return readFile(await (await arriving).path());
}

test("the device and the server write the same files", async ({
	newPerson,
}) => {
	const ana = await newPerson("Ana");
	const azul = await catalogGame(ana, "Azul");
	await shelve(ana, azul, { tags: ["tiles"] });
	await logPlay(ana, azul, {
		notes: "Déjà vu",
		participants: [{ profileId: ana.id, categoryScores: { Rows: -4.5 } }],
	});

	await ana.page.goto("/export");
	await expect(ana.page.getByText("plays.csv · 1 play")).toBeVisible();
	await expectAccessible(ana.page);
	const files = await unzip(await exported(ana.page, "everything"));
	expect(Object.keys(files)).toEqual([
		"games.csv",
		"lidlift.json",
		"plays.csv",
	]);
	expect(await exported(ana.page, "games")).toEqual(files["games.csv"]);
	expect(await exported(ana.page, "plays")).toEqual(
		await download(ana, "exportPlays"),
	);
});

test("offline, the CSV holds the edit that is still waiting, and the zip waits", async ({
	newPerson,
}) => {
	const ana = await newPerson("Ana");
	const { page } = ana;
	const azul = await catalogGame(ana, "Azul");
	await shelve(ana, azul);
	await page.goto(`/games/${azul.id}`);
	await expect(page.getByText("Best score")).toBeVisible();

	await ana.goOffline();
	const rating = page.getByRole("radio", { name: /\b9\b/ });
	await rating.click();
	await expect(rating).toBeChecked();
	await page.goto("/export");

	await expect(
		page.getByText(/with 1 edit still waiting to sync/),
	).toBeVisible();
	await expect(
		page.getByRole("button", { name: "Export everything" }),
	).toBeDisabled();
	expect(csvRows(await exported(page, "games"))).toMatchObject([
		{ Name: "Azul", Rating: "9" },
	]);
});
