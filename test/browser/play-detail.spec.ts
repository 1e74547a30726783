import { expect } from "@playwright/test";
import { catalogGame, logPlay, playsOf } from "../support/records";
import { test } from "./support/fixtures";
import {
	fillScores,
	getButton,
	openLogPlay,
	savePlay,
} from "./support/log-play-page";
import { closeOfflinePage } from "./support/offline-steps";

test.describe("a saved play", () => {
	let ana, page, play;

	test.beforeEach(async ({ newPerson }) => {
		ana = await newPerson("Ana");
		page = ana.page;
		play = await logPlay(ana, await catalogGame(ana, "Azul"), {
			place: "Home",
			notes: "Close game",
			participants: [
				{ profileId: ana.id, categoryScores: { Score: 55 }, isWinner: true },
				{ guestName: "Jon", categoryScores: { Score: 40 } },
			],
		});
		await page.goto(`/plays/${play.id}`);
	});

	test("acceptance 9: Another round creates a play with the same players and empty scores", async () => {
		await getButton(page, "Another round").click();
		await expect(page.getByRole("heading", { name: "Round 2" })).toBeVisible();
		await expect(page.getByLabel("Score for You")).toHaveValue("");
		await expect(page.getByLabel("Score for Jon")).toHaveValue("");
		await expect
			.poll(() => playsOf(ana))
			.toMatchObject([
				{
					roundOf: play.id,
					playedOn: play.playedOn,
					place: "Home",
					notes: null,
					participants: [
						{ profileId: ana.id, total: null, isWinner: false },
						{ guestName: "Jon", total: null, isWinner: false },
					],
				},
				{ id: play.id },
			]);
	});

	test("deletes the new round and returns to the play on Undo", async () => {
		await getButton(page, "Another round").click();
		const deletion = page.waitForResponse(
			(response) => response.request().method() === "DELETE",
		);
		await getButton(page, "Undo").click();
		await deletion;
		await expect(page).toHaveURL(`/plays/${play.id}`);
		expect(await playsOf(ana)).toMatchObject([{ id: play.id }]);
	});

	test("changes the winner when a score is edited", async () => {
		await page.getByRole("link", { name: "Edit play" }).click();
		await fillScores(page, { Jon: "70" });
		await savePlay(page);
		await expect(page.getByRole("listitem").first()).toHaveText(/^1.*Jon.*70/);
		await expect
			.poll(() => playsOf(ana))
			.toMatchObject([
				{ participants: [{ isWinner: false }, { total: 70, isWinner: true }] },
			]);
	});

	test("is deleted on the server", async () => {
		await getButton(page, "Delete play").click();
		await expect(page.getByText("Log your first play")).toBeVisible();
		await expect.poll(() => playsOf(ana)).toEqual([]);
	});

	test("is restored with its scores when the deletion is undone", async () => {
		await getButton(page, "Delete play").click();
		const restoration = page.waitForResponse(/\/restore$/);
		await getButton(page, "Undo").click();
		await restoration;
		await expect(
			page.getByRole("link", { name: /You 55 · Jon 40/ }),
		).toBeVisible();
		expect(await playsOf(ana)).toMatchObject([
			{ participants: play.participants },
		]);
	});
});

test("syncs a play and two more rounds in order after an offline restart", async ({
	newPerson,
}) => {
	const ana = await newPerson("Ana");
	const { page } = ana;
	await openLogPlay(ana);
	await ana.goOffline();
	await fillScores(page, { You: "10" });
	await savePlay(page);
	for (const score of ["20", "30"]) {
		await getButton(page, "Another round").click();
		await fillScores(page, { You: score });
		await savePlay(page);
	}

	const reopenedPage = await page.context().newPage();
	await closeOfflinePage(page);
	await reopenedPage.goto("/plays");
	await expect(reopenedPage.getByText("3 rounds")).toBeVisible();
	expect(await playsOf(ana)).toEqual([]);

	await ana.goOnline();
	await expect
		.poll(async () =>
			(await playsOf(ana)).map((play) => play.participants[0].total),
		)
		.toEqual([30, 20, 10]);
	const [third, second, first] = await playsOf(ana);
	expect([first.roundOf, second.roundOf, third.roundOf]).toEqual([
		null,
		first.id,
		first.id,
	]);
});
