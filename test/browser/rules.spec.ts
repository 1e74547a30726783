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

test.use({ installsServiceWorker: true });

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

function getPageImage(page: Page, pageNumber: number) {
	return page.getByAltText(`Page ${pageNumber}`, { exact: true });
}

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

	await page.getByRole("link", { name: "Open page 3" }).click();
	await expect(getPageImage(page, 3)).toBeVisible();
	await expect(
		page.getByTestId("highlight").filter({ visible: true }).first(),
	).toBeInViewport();
	await expectAccessible(page);
	await page.goBack();

	await askOnScreen(page, "Xylophone?");
	await expect(
		shown(page, "The rulebook doesn't seem to cover this"),
	).toBeVisible();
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
		if (request.method() === "POST" && request.url().includes("/rules/"))
			sent.push(request.url());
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

test("a file that is too long or has no text says so, and can be deleted", async ({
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
	await expect(page.getByRole("alert")).toContainText("No text could be read");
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
	await page.getByRole("link", { name: /Lay the river/ }).click();
	await expect(getPageImage(page, 1)).toBeVisible();
	await expect(page.getByTestId("highlight")).toHaveCount(1);
});

test.describe("the reader", () => {
	let ana, page: Page, rulebook;

	test.beforeEach(async ({ newPerson }) => {
		ana = await newPerson();
		page = ana.page;
		rulebook = await readyRulebook(ana);
		await page.goto(`/rulebooks/${rulebook.id}?page=2`);
		await expect(getPageImage(page, 2)).toBeVisible();
	});

	test("turns to the last page", async () => {
		await page.getByRole("button", { name: "Next page" }).click();
		await expect(getPageImage(page, 3)).toBeVisible();
		await expect(
			page.getByRole("button", { name: "Next page" }),
		).toBeDisabled();
	});

	test("keeps a search result in view while zooming", async () => {
		await page.getByRole("button", { name: "Search", exact: true }).click();
		await page.getByRole("searchbox").fill("nightf");
		await page.getByRole("button", { name: /Goal of the game/ }).click();
		const getWidth = async () =>
			(await getPageImage(page, 1).boundingBox())?.width ?? 0;
		await expect.poll(getWidth).toBeGreaterThan(0);
		const fittedWidth = await getWidth();

		await page.getByRole("button", { name: "Zoom in" }).click();
		await page.getByRole("button", { name: "Zoom in" }).click();

		await expect.poll(getWidth).toBe(4 * fittedWidth);
		await expect(page.getByTestId("highlight").last()).toBeInViewport();
	});

	test("shows an opened page after a restart without a connection", async () => {
		await page.evaluate(() => navigator.serviceWorker.ready);
		await ana.goOffline();
		await page.goto("/rules");
		await page.getByRole("link", { name: /1 of 3 pages/ }).click();
		await expect(getPageImage(page, 2)).not.toHaveJSProperty("naturalWidth", 0);

		await page.getByRole("button", { name: "Next page" }).click();
		await expect(shown(page, "Page 3 isn't on this device")).toBeVisible();
	});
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
			/Page 3 · Final scoring.*furthest upstream/,
		);
	} finally {
		server.context.answerEngine = answerEngine;
	}
});
