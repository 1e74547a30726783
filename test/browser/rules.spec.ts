import { expect, type Page } from "@playwright/test";
import { gameRoutes } from "@lidlift/core/games/routes";
import { makeMember } from "../support/make-member";
import { rulebookPdf } from "../support/rulebook-pdf";
import {
	ask,
	ferryman,
	pdfOfLength,
	readyRulebook,
	scannedPdf,
} from "../support/rulebooks";
import { expectAccessible } from "./support/expect-accessible";
import { test } from "./support/fixtures";

async function upload(page: Page, button: string, buffer: Buffer) {
	const chooser = page.waitForEvent("filechooser");
	await page.getByRole("button", { name: button }).click();
	await (
		await chooser
	).setFiles({ name: "rules.pdf", mimeType: "application/pdf", buffer });
}

async function askOnScreen(page: Page, question: string) {
	await page.getByRole("textbox", { name: "Your question" }).fill(question);
	await page.getByRole("button", { name: "Ask", exact: true }).click();
}

const shown = (page: Page, text: string | RegExp) =>
	page.getByText(text).filter({ visible: true });

test("a player picks a game, uploads its rulebook and opens the cited passage", async ({
	newPerson,
}) => {
	const { page } = await newPerson();
	await page.goto("/rules");
	await page.getByRole("button", { name: "Choose a game" }).click();
	await page.getByRole("searchbox").fill("Azul");
	await page.getByRole("button", { name: /^Azul/ }).first().click();
	await upload(page, "Upload PDF", await rulebookPdf(ferryman));
	await expect(shown(page, "Ready · 3 pages")).toBeVisible();

	await askOnScreen(page, "What's the tiebreaker?");
	await expect(page.getByRole("article")).toContainText("The rulebook says");
	await expect(shown(page, "4 of 5 questions left")).toBeVisible();
	await expectAccessible(page);

	await page.getByRole("button", { name: "Page 3" }).click();
	const sheet = page.getByRole("dialog", { name: "Page 3" });
	await expect(sheet.getByText("tie", { exact: true })).toBeVisible();
	await sheet.getByRole("button", { name: "Read the whole page" }).click();
	await expect(sheet).toContainText("The game ends when");
	await page.keyboard.press("Escape");

	await askOnScreen(page, "Xylophone?");
	await expect(shown(page, "Nothing found in this rulebook")).toBeVisible();
	await expect(shown(page, "4 of 5 questions left")).toBeVisible();

	await page.getByRole("button", { name: "Back" }).click();
	await expect(
		page.getByRole("link", { name: /What's the tiebreaker/ }),
	).toBeVisible();
	await expectAccessible(page);
});

test("acceptance 6: with five questions used, the paywall shows and no request is sent", async ({
	newPerson,
}) => {
	const ana = await newPerson();
	const rulebook = await readyRulebook(ana);
	for (let asked = 0; asked < 5; asked++) await ask(ana, rulebook);
	const { page } = ana;
	const sent: string[] = [];
	page.on("request", (request) => {
		if (request.method() === "POST") sent.push(request.url());
	});

	await page.goto(`/games/${rulebook.gameId}/rules`);
	await askOnScreen(page, "Who goes first?");
	await expect(
		page.getByRole("heading", { name: "Members get more rules questions" }),
	).toBeVisible();
	expect(sent).toEqual([]);

	await page.goBack();
	await expect(
		page.getByRole("textbox", { name: "Your question" }),
	).toHaveValue("Who goes first?");
});

test("a file that is too long or scanned says so, and can be deleted", async ({
	newPerson,
}) => {
	const { page, call } = await newPerson();
	const game = await call(gameRoutes.createGame, {
		body: { name: "Ferryman" },
	});
	await page.goto(`/games/${game.id}/rules`);
	await upload(page, "Upload PDF", await pdfOfLength(61));
	await expect(page.getByRole("alert")).toContainText("it has 61 pages");
	await expect(
		page.getByRole("link", { name: "See membership" }),
	).toBeVisible();

	await upload(page, "Upload PDF", await scannedPdf());
	await expect(page.getByRole("alert")).toContainText("This PDF is scanned");
	await page.getByRole("button", { name: "Change rulebook" }).click();
	await page.getByRole("button", { name: "Delete rules" }).click();
	await page.getByRole("button", { name: "Delete", exact: true }).click();
	await expect(
		page.getByRole("heading", { name: "Add the rulebook" }),
	).toBeVisible();
});

test("a question asked offline stays in its box", async ({ newPerson }) => {
	const ana = await newPerson();
	const { page } = ana;
	await page.goto(`/games/${(await readyRulebook(ana)).gameId}/rules`);
	await expect(shown(page, "5 of 5 questions left")).toBeVisible();
	await ana.goOffline();
	await askOnScreen(page, "Who wins a tie?");
	await expect(page.getByRole("alert")).toContainText("You're offline");

	await ana.goOnline();
	await page.getByRole("textbox", { name: "Your question" }).press("Enter");
	await expect(page.getByRole("article")).toContainText("furthest upstream");
});

test("the guide is for members, who read it out part by part", async ({
	newPerson,
}) => {
	const ana = await newPerson();
	const { page } = ana;
	await page.goto(`/games/${(await readyRulebook(ana)).gameId}/guide`);
	await expect(
		page.getByRole("heading", { name: "Guides are for members" }),
	).toBeVisible();

	await makeMember(ana);
	await page.reload();
	await page.getByRole("button", { name: "Next: Setup" }).click();
	await expect(page.getByRole("listitem")).toContainText([
		"Lay the river",
		"Give each player a ferry",
		"Shuffle the travellers",
	]);
	await expect(page).toHaveURL(/part=setup/);
	await expectAccessible(page);
	await page.getByRole("button", { name: "Page 1" }).click();
	await expect(page.getByRole("dialog")).toContainText(
		"Carry travellers across the river",
	);
});

test("the page sheet continues to the next page", async ({ newPerson }) => {
	const ana = await newPerson();
	const { page } = ana;
	const rulebook = await readyRulebook(ana);
	await ask(ana, rulebook, "How do I cross downstream?");
	await page.goto(`/games/${rulebook.gameId}/rules`);

	await page.getByRole("button", { name: "Page 2" }).click();
	await page.getByRole("button", { name: "Read the whole page" }).click();
	await page.getByRole("button", { name: "Next page" }).click();

	await expect(page.getByRole("dialog", { name: "Page 3" })).toContainText(
		"The game ends when",
	);
	await expect(page.getByRole("button", { name: "Next page" })).toBeDisabled();
});

test("shows the passages and their pages when the server has no engine", async ({
	newPerson,
	server,
}) => {
	const { answerEngine } = server.context;
	server.context.answerEngine = undefined;
	try {
		const ana = await newPerson();
		await ana.page.goto(`/games/${(await readyRulebook(ana)).gameId}/rules`);
		await askOnScreen(ana.page, "Who wins a tie?");
		await expect(ana.page.getByRole("article")).toContainText(
			/p\. 3 · Final scoring.*furthest upstream/,
		);
	} finally {
		server.context.answerEngine = answerEngine;
	}
});
