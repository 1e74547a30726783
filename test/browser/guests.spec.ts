import { expect } from "@playwright/test";
import { catalogGame, logPlay, playsOf } from "../support/records";
import { expectAccessible } from "./support/expect-accessible";
import { test } from "./support/fixtures";
import { getButton, openLogPlay } from "./support/log-play-page";

let ana, page;

test.beforeEach(async ({ newPerson }) => {
	ana = await newPerson("Ana");
	page = ana.page;
	const azul = await catalogGame(ana, "Azul");
	for (const guestNames of [["Jon", "Kim"], ["Jon"], ["Jonny"]]) {
		const participants = guestNames.map((guestName) => ({ guestName }));
		await logPlay(ana, azul, { participants });
	}
});

async function getStoredGuestNames() {
	const participants = (await playsOf(ana)).flatMap(
		(play) => play.participants,
	);
	return participants.map(({ guestName }) => guestName).sort();
}

async function openRenameSheet(guestName) {
	await page.goto("/guests");
	await getButton(page, `Rename or merge ${guestName}`).click();
}

test('resolves the input "jon " to the existing guest Jon', async () => {
	await openLogPlay(ana, { guestNames: [] });
	await getButton(page, "Add player").click();
	await page.getByLabel("Friend or guest name").fill("jon ");
	await expect(
		page.getByRole("dialog").getByRole("button", { name: /guest/i }),
	).toHaveText([/Jon.*2 plays/, /Jonny.*1 play/]);
	await getButton(page, "Done").click();
	await expect(page.getByLabel("Score for Jon", { exact: true })).toBeVisible();
});

test("renames a guest in every play", async () => {
	await openRenameSheet("Jon");
	await page.getByRole("textbox", { name: "Name" }).fill("Jón Páll");
	await getButton(page, "Rename").click();
	await expect(
		page.getByRole("link", { name: /Jón Páll.*2 plays/ }),
	).toBeVisible();
	await expect
		.poll(getStoredGuestNames)
		.toEqual(["Jonny", "Jón Páll", "Jón Páll", "Kim"]);
	await expectAccessible(page);
});

test("merges two guests", async () => {
	await openRenameSheet("Jonny");
	await page.getByRole("checkbox", { name: "Jon" }).click();
	await getButton(page, "Merge").click();
	await expect(page.getByRole("link", { name: /Jon/ })).toHaveText([/3 plays/]);
	await expect.poll(getStoredGuestNames).toEqual(["Jon", "Jon", "Jon", "Kim"]);
});

test("rejects a merge of two guests who share a play", async () => {
	await openRenameSheet("Jon");
	await page.getByRole("checkbox", { name: "Kim" }).click();
	await getButton(page, "Merge").click();
	await expect(page.getByRole("alert")).toContainText(/Jon and Kim/);
	expect(await getStoredGuestNames()).toEqual(["Jon", "Jon", "Jonny", "Kim"]);
});
