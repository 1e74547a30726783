import { expect } from "@playwright/test";
import { importRoutes } from "@lidlift/core/imports/routes";
import { holdAnswers } from "../support/bgg";
import { createBgStatsExport } from "../support/bgstats-export";
import { playsOf, shelfOf } from "../support/records";
import { importFile } from "../support/run-import";
import { createWorkbook } from "../support/workbook";
import { expectAccessible } from "./support/expect-accessible";
import { test } from "./support/fixtures";

const getButton = (page, name) =>
	page.getByRole("button", { name, exact: true });
const getTotals = (page) => page.getByRole("group", { name: "Totals" });

async function uploadFile(page, name, content) {
	await page.goto("/import");
	const fileChooser = page.waitForEvent("filechooser");
	await getButton(page, "Choose a file").click();
	await (
		await fileChooser
	).setFiles({ name, mimeType: "text/plain", buffer: Buffer.from(content) });
}

async function startBggImport(page, username) {
	await page.goto("/import");
	await page
		.getByRole("textbox", { name: "BoardGameGeek username" })
		.fill(username);
	await getButton(page, "Import collection and plays").click();
}

/** Starts an import with no preview, as Refresh does. */
async function openBggRefresh(person, username) {
	const job = await person.call(importRoutes.startImport, {
		body: { username },
	});
	await person.page.goto(`/imports/${job.id}`);
}

test.afterEach(({ server }) => {
	server.standIns.bgg.intercept = undefined;
});

test("acceptance 8: a CSV of 3 rows with one duplicate shows 2 added and 1 skipped", async ({
	newPerson,
}) => {
	const { page } = await newPerson();
	await uploadFile(page, "games.csv", "Name\nAzul\nWingspan\nAzul\n");
	await getButton(page, "Import 2 games").click();

	await expect(getTotals(page)).toContainText(/2\s*Added\s*1\s*Skipped/);
	await expect(page.getByText("Listed more than once")).toBeVisible();
	await expectAccessible(page);
});

test("shows the plays of a BG Stats import in the history without a reload", async ({
	newPerson,
}) => {
	const { page } = await newPerson();
	await uploadFile(page, "BGStatsExport.json", createBgStatsExport());
	await getButton(page, "Import 1 game and 1 play").click();
	await page.getByRole("link", { name: "See plays" }).click();

	await expect(page.getByText("You 42 · Ben 30")).toBeVisible();
});

test("imports a headerless CSV once the header is turned off and the name column is chosen", async ({
	newPerson,
}) => {
	const { page } = await newPerson();
	await uploadFile(page, "spiele.csv", "Keller,Azul\nFlur,Wingspan\n");
	await expect(page.getByRole("alert")).toContainText("no name column");
	await expect(getButton(page, "Import this file")).toBeDisabled();
	await expectAccessible(page);

	await page.getByRole("switch", { name: "The file has headings" }).click();
	await getButton(page, "Column 2: Leave out").click();
	await page.getByRole("radio", { name: "Game name" }).click();
	await getButton(page, "Import 2 games").click();
	await expect(getTotals(page)).toContainText(
		/2\s*Added\s*0\s*Skipped\s*0\s*Unmatched/,
	);
});

test("requires a date order for an ambiguous play log and keeps it across a reload", async ({
	newPerson,
}) => {
	const ana = await newPerson("Ana");
	const { page } = ana;
	await uploadFile(
		page,
		"log.csv",
		"Date,Game,Players,Winner\n03/04/2024,Azul,Ana & Ben,Ben\n",
	);
	await expect(getButton(page, "Import 1 play")).toBeDisabled();

	await page.getByRole("radio", { name: "March 4, 2024" }).click();
	await expect(page).toHaveURL(/monthFirst/);
	await page.reload();
	await getButton(page, "Import 1 play").click();
	await expect(getTotals(page)).toBeVisible();
	expect(await playsOf(ana)).toMatchObject([{ playedOn: "2024-03-04" }]);
});

test("shows the reason when a file is rejected", async ({ newPerson }) => {
	const { page } = await newPerson();
	await uploadFile(page, "export.json", '{"games": [');

	await expect(page.getByRole("alert")).toContainText("damaged or cut short");
	await expectAccessible(page);
});

test("links an unmatched name from the summary", async ({ newPerson }) => {
	const ana = await newPerson();
	const { page } = ana;
	const job = await importFile(ana, "Name\nThe camel one\n");
	await page.goto(`/imports/${job.id}`);

	await getButton(page, "Link The camel one").click();
	await page.getByRole("searchbox", { name: "Search games" }).fill("Jaipur");
	await page.getByRole("button", { name: /^Jaipur 2009/ }).click();
	await getButton(page, "Link").click();
	await expect(getButton(page, "Link The camel one")).toBeHidden();
	await expect
		.poll(() => shelfOf(ana))
		.toMatchObject([{ game: { name: "Jaipur", isManual: false } }]);
});

test("undoes an earlier import", async ({ newPerson }) => {
	const ana = await newPerson();
	const { page } = ana;
	await importFile(ana, "Name\nAzul\n");
	await page.goto("/import");
	const listEntry = page.getByRole("link", { name: /import\.csv/ });
	await listEntry.click();

	await getButton(page, "Undo").click();
	await getButton(page, "Undo import").click();
	await expect(getButton(page, "Choose a file")).toBeVisible();
	await expect(listEntry).toBeHidden();
	expect(await shelfOf(ana)).toEqual([]);
});

test('"Stop and undo" returns to the import list', async ({
	newPerson,
	server,
}) => {
	const person = await newPerson();
	const { page } = person;
	await page.clock.install();
	const releasePlays = holdAnswers(server.standIns.bgg, "plays");
	await openBggRefresh(person, "newcomer");
	// Several poll intervals pass between the job's deletion and the response.
	await page.route("**/api/imports/**", async (route) => {
		if (route.request().method() === "GET") return route.continue();
		const response = await route.fetch();
		await page.clock.runFor(2000);
		await route.fulfill({ response });
	});

	await getButton(page, "Stop and undo").click();
	await getButton(page, "Undo import").click();

	await expect(getButton(page, "Choose a file")).toBeVisible();
	releasePlays();
});

test("shows the progress of a BoardGameGeek import after leaving and returning", async ({
	newPerson,
	server,
}) => {
	const { page } = await newPerson();
	const releasePlays = holdAnswers(server.standIns.bgg, "plays");
	await startBggImport(page, "newcomer");
	const gamesProgress = page.getByRole("progressbar", {
		name: "Games, wishlist and ratings",
	});
	await expect(gamesProgress).toHaveAttribute("aria-valuenow", "100");

	await page.goto("/import");
	await page.getByRole("link", { name: /newcomer/ }).click();
	await expect(gamesProgress).toBeVisible();
	await expectAccessible(page);
	releasePlays();
	await getButton(page, "Import 13 games and 12 plays").click();
	await expect(getTotals(page)).toContainText("12 plays");
});

test("completes a failed BoardGameGeek import on Retry", async ({
	newPerson,
	server,
}) => {
	const { page } = await newPerson();
	server.standIns.bgg.intercept = () => "drop";
	await startBggImport(page, "newcomer");
	await expect(page.getByRole("alert")).toContainText("can't be reached");

	server.standIns.bgg.intercept = undefined;
	await getButton(page, "Retry").click();
	await getButton(page, "Import 13 games and 12 plays").click();
	await expect(getTotals(page)).toContainText("12 plays");
});

test("shows the not-found message for an unknown BoardGameGeek user", async ({
	newPerson,
}) => {
	const { page } = await newPerson();
	await startBggImport(page, "nobody");

	await expect(page.getByRole("alert")).toContainText(
		"Collection not found or private",
	);
});

test("offers the CSV route when BoardGameGeek rejects the token", async ({
	newPerson,
	server,
}) => {
	const { page } = await newPerson();
	server.standIns.bgg.intercept = () => ({ status: 401, body: "Unauthorized" });
	await startBggImport(page, "newcomer");

	await expect(page.getByRole("alert")).toContainText(
		"isn't connected to BoardGameGeek",
	);
	await expect(getButton(page, "Choose a file")).toBeVisible();
});

test("shows the offline state without a connection", async ({ newPerson }) => {
	const ana = await newPerson();
	await ana.page.goto("/import");
	await expect(getButton(ana.page, "Choose a file")).toBeVisible();

	await ana.goOffline();
	await expect(
		ana.page.getByRole("heading", { name: "You're offline" }),
	).toBeVisible();
});

test("imports a workbook's log of one game once the sheet, the game and the numbers are chosen", async ({
	newPerson,
}) => {
	const person = await newPerson();
	const { page } = person;
	const workbook = await createWorkbook({
		Shelf: [["Name"], ["Azul"]],
		Duels: [
			["Date", "Omar", "Uma"],
			[new Date("2024-03-25"), 2, 1],
		],
	});
	await uploadFile(page, "games.xlsx", workbook);
	await getButton(page, "Sheet: Shelf").click();
	await page.getByRole("radio", { name: "Duels" }).click();
	await getButton(page, "Choose the game").click();
	await page.getByLabel("Search games").fill("Patchwork");
	await page
		.getByRole("button", { name: /^Patchwork/ })
		.first()
		.click();
	await expect(getButton(page, "Import 1 play")).toBeDisabled();
	await page.getByRole("radio", { name: "Positions: 1 is the winner" }).click();
	await expectAccessible(page);
	await getButton(page, "Import 1 play").click();

	await expect(getTotals(page)).toBeVisible();
	expect(await playsOf(person)).toMatchObject([
		{ participants: [{ rank: 2 }, { guestName: "Uma", isWinner: true }] },
	]);
});

test("asks which unusual winners are people", async ({ newPerson }) => {
	const person = await newPerson();
	const { page } = person;
	await uploadFile(
		page,
		"log.csv",
		"Date,Game,Winner\n2024-03-25,Azul,Hail\n,Jaipur,Zorka\n2024-03-26,Azul,Ben",
	);
	await expect(getButton(page, "Import 3 plays")).toBeDisabled();
	await page.getByText("Zorka", { exact: true }).click();
	await expectAccessible(page);
	await getButton(page, "Import 3 plays").click();

	await expect(getTotals(page)).toBeVisible();
	expect(await playsOf(person)).toMatchObject([
		{ participants: [{ guestName: "Ben" }] },
		{ participants: [{ guestName: "Zorka" }] },
		{ participants: [], notes: "Result: Hail" },
	]);
});

test("asks who I am in a shared play, and merges a name with my guest", async ({
	newPerson,
}) => {
	const person = await newPerson();
	const { page } = person;
	await importFile(person, "Date,Game,Players\n2020-01-20,Go,Me & Anastasia");
	await uploadFile(
		page,
		"azul.bgsplay",
		createBgStatsExport({ about: "A play" }),
	);
	await expect(getButton(page, "Import 1 play")).toBeDisabled();
	await getButton(page, "Which player are you?: Choose").click();
	await page.getByRole("radio", { name: "Ben" }).click();
	await getButton(page, "Merge Ana").click();
	await page.getByRole("button", { name: /^Anastasia/ }).click();
	await expect(
		page.getByText("Merged with your guest Anastasia"),
	).toBeVisible();
	await getButton(page, "Import 1 play").click();

	await expect(getTotals(page)).toBeVisible();
	expect((await playsOf(person))[0].participants).toMatchObject([
		{ guestName: "Anastasia", total: 42 },
		{ guestName: null, total: 30 },
	]);
});
