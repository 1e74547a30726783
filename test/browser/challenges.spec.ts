import { expect } from "@playwright/test";
import { addToDay, today } from "@lidlift/core/days";
import { routeTable as routes } from "@lidlift/core/route-table";
import { catalogGame, logPlay, shelve } from "../support/records";
import { expectAccessible } from "./support/expect-accessible";
import { test } from "./support/fixtures";
import { getButton } from "./support/log-play-page";

let ana, page, azul, play;

test.beforeEach(async ({ newPerson }) => {
	ana = await newPerson("Ana");
	page = ana.page;
	azul = await catalogGame(ana, "Azul");
	await shelve(ana, azul);
	await shelve(ana, await catalogGame(ana, "Wingspan"));
	play = await logPlay(ana, azul, { playedOn: today() });
});

function createChallenge() {
	return ana.call(routes.createChallenge, {
		body: {
			name: "Tiles",
			gameCount: 1,
			playCount: 5,
			gameIds: [azul.id],
			startsOn: addToDay(today(), -5, "day"),
			endsOn: addToDay(today(), 5, "day"),
		},
	});
}

async function listChallenges() {
	return (await ana.call(routes.listChallenges, {})).challenges;
}

async function chooseMenuItem(name: RegExp) {
	await page.goto(`/challenges/${(await createChallenge()).id}`);
	await getButton(page, "Challenge options").click();
	await page.getByRole("button", { name }).click();
}

test("a challenge created offline shows its grid, and syncs later", async () => {
	await page.goto("/challenges");
	await getButton(page, "New challenge").click();
	await ana.goOffline();
	await page.getByRole("button", { name: /Games × plays/ }).click();
	await page.getByRole("textbox", { name: "Games", exact: true }).fill("2");
	await page.getByRole("button", { name: /Choose games/ }).click();
	await page.getByRole("checkbox", { name: /Wingspan/ }).click();
	await getButton(page, "Done").click();
	await getButton(page, "Start challenge").click();

	await expect(page.getByLabel("Azul: 1 of 10")).toBeVisible();
	await expect(page.getByLabel("Wingspan: 0 of 10")).toBeVisible();
	await expectAccessible(page);
	await ana.goOnline();
	await expect
		.poll(listChallenges)
		.toMatchObject([{ name: `2×10 in ${today().slice(0, 4)}` }]);
});

test("a row leads to its play, which says what it added", async () => {
	await page.goto(`/challenges/${(await createChallenge()).id}`);
	await getButton(page, "Azul: 1 of 5").click();
	await page.getByRole("dialog").getByRole("link", { name: /Azul/ }).click();
	await expect(page).toHaveURL(`/plays/${play.id}`);
	await expect(page.getByText("Tiles: Azul is at 1 of 5")).toBeVisible();
});

test("an invalid target shows its error, and saves once corrected", async () => {
	await chooseMenuItem(/Edit challenge/);
	const field = page.getByRole("textbox", { name: "Plays of each" });
	await field.fill("0");
	await getButton(page, "Save").click();
	await expect(page.getByText(/must be a whole number/)).toBeVisible();

	await field.fill("8");
	await getButton(page, "Save").click();
	await expect
		.poll(listChallenges)
		.toMatchObject([{ name: "Tiles", playCount: 8 }]);
});

test("Undo restores a deleted challenge", async () => {
	await chooseMenuItem(/Delete challenge/);
	await expect(page.getByText("No challenges yet")).toBeVisible();
	await getButton(page, "Undo").click();
	await expect(page.getByRole("link", { name: /Tiles.*1 of 5/ })).toBeVisible();
});

test("Pick for me draws a challenge's game first when asked to", async () => {
	await createChallenge();
	await page.goto("/");
	await getButton(page, "Pick for me").click();
	await page.getByRole("switch", { name: "Favor my challenges" }).click();
	await expect(
		page
			.getByRole("dialog")
			.getByRole("link", { name: /Azul.*Counts for Tiles/ }),
	).toBeVisible();
});
