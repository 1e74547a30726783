import { expect } from "@playwright/test";
import { catalogGame, logPlay, playsOf } from "../support/records";
import { readDeviceStorage, waitForStoredText } from "./support/device-storage";
import { expectAccessible } from "./support/expect-accessible";
import { test } from "./support/fixtures";
import {
	fillScores,
	getButton,
	getCheckbox,
	openLogPlay,
	savePlay,
} from "./support/log-play-page";

async function pressKeys(page, ...names) {
	const keypad = page.getByRole("group", { name: "Score keypad" });
	for (const name of names) await getButton(keypad, name).click();
}

async function logDuel(person, fields = {}) {
	return logPlay(person, await catalogGame(person, "Azul"), {
		participants: [
			{ profileId: person.id, categoryScores: { Score: 60 } },
			{ guestName: "Jon", role: "Mason", categoryScores: { Score: 40 } },
		],
		...fields,
	});
}

test("a crown moves the win to the lower score", async ({ newPerson }) => {
	const ana = await newPerson("Ana");
	const { page } = ana;
	await openLogPlay(ana);
	await fillScores(page, { You: "50", Jon: "40" });
	await getCheckbox(page, "Jon won").click();
	await expect(page.getByText(/^Overruled/)).toBeVisible();
	await savePlay(page);
	await expect
		.poll(() => playsOf(ana))
		.toMatchObject([
			{ participants: [{ isWinner: false }, { isWinner: true }] },
		]);
});

test("keyed digits replace a saved score", async ({ newPerson }) => {
	const ana = await newPerson("Ana");
	const { page } = ana;
	await page.goto(`/log-play?playId=${(await logDuel(ana)).id}`);
	await page.getByLabel("Score for You").click();
	await pressKeys(page, "6", "5");
	await expect(page.getByLabel("Score for You")).toHaveValue("65");
});

test("saves ranks, roles, turn order, variant and tags", async ({
	newPerson,
}) => {
	const ana = await newPerson("Ana");
	const { page } = ana;
	await logDuel(ana, { variant: "Grey wall", playedOn: "2026-01-01" });
	await openLogPlay(ana, { guestNames: ["Jon", "Kim"] });
	await getButton(page, "Finishing order").click();
	await getButton(page, "Move Kim up").click();
	await expectAccessible(page);
	await getButton(page, "Use this order").click();
	await getButton(page, "Turn order").click();
	await getButton(page, "Move Jon up").click();
	await getButton(page, "Use this order").click();
	await getButton(page, "Roles and first plays").click();
	await getButton(page, "Last time: Mason").click();
	await getCheckbox(page, "First play: Kim").click();
	await getButton(page, "Done").click();
	await getButton(page, "Grey wall").click();
	await getCheckbox(page, "Teaching").click();
	await page.getByRole("textbox", { name: "Tags" }).fill("League");
	await savePlay(page);
	await expect
		.poll(async () => (await playsOf(ana))[0])
		.toMatchObject({
			variant: "Grey wall",
			tags: ["Teaching", "League"],
			participants: [
				{ rank: 1, isWinner: true, turnOrder: 2, total: null },
				{ rank: 3, role: "Mason", turnOrder: 1, isStartPlayer: true },
				{ rank: 2, isWinner: false, isNewPlayer: true },
			],
		});
});

test("scores six players by round on a 390 px screen", async ({
	newPerson,
}) => {
	const ana = await newPerson("Ana", { viewport: { width: 390, height: 844 } });
	const { page } = ana;
	const guestNames = ["Maya", "Mara", "Priya", "Elif", "Noah"];
	await openLogPlay(ana, { gameName: "Skull King", guestNames });
	await page.getByLabel("Round 1 for Noah").click();
	await pressKeys(page, "3", "Times", "2", "0", "Next");
	await expect(page.getByText("Round 2 of 10")).toBeVisible();
	await expect(page.getByLabel("Round 2 for You")).toBeFocused();
	for (const name of ["You", ...guestNames])
		await expect(page.getByLabel(`Round 2 for ${name}`)).toBeInViewport({
			ratio: 0.95,
		});
	await expect(
		page.getByTestId("running-totals").getByText("60"),
	).toBeInViewport();
});

test("asks before No points removes scores", async ({ newPerson }) => {
	const ana = await newPerson("Ana");
	const { page } = ana;
	await openLogPlay(ana);
	await fillScores(page, { You: "42,300" });
	await getButton(page, "Highest wins").click();
	await page.getByRole("radio", { name: /No points/ }).click();
	await expect(page.getByText("Remove the scores?")).toBeVisible();
	await getButton(page, "Cancel").click();
	await expect(page.getByLabel("Score for You")).toHaveValue("42300");
});

test("asks for the duration when the timer ran for a week", async ({
	newPerson,
}) => {
	const ana = await newPerson("Ana");
	const { page } = ana;
	const now = Date.now();
	await page.clock.setFixedTime(now - 168 * 3_600_000);
	await openLogPlay(ana);
	await getButton(page, "Start timer").click();
	await page.clock.setFixedTime(now);
	await getButton(page, "Save play").click();
	await expect(page.getByText("running for 168 hours")).toBeVisible();
	await page.getByLabel("Minutes played").fill("45");
	await getButton(page, "Save").click();
	await expect.poll(() => playsOf(ana)).toMatchObject([{ durationMin: 45 }]);
});

test("keeps both drafts when one changes to the other's game", async ({
	newPerson,
}) => {
	const ana = await newPerson("Ana");
	const { page } = ana;
	await openLogPlay(ana);
	await fillScores(page, { You: "11" });
	await waitForStoredText(page, '\\"11\\"');
	await openLogPlay(ana, { gameName: "Wingspan" });
	await fillScores(page, { You: "22" });
	await waitForStoredText(page, "Wingspan");
	await getButton(page, "Change game").click();
	await page.getByRole("searchbox", { name: "Search games" }).fill("azul");
	await page.getByRole("button", { name: /^Azul\W*2017/ }).click();
	await expect.poll(() => readDeviceStorage(page)).not.toContain("Wingspan");
	for (const [index, expected] of ["22", "11"].entries()) {
		await page.goto("/log-play");
		await page
			.getByRole("link", { name: /Continue Azul/ })
			.nth(index)
			.click();
		await expect(page.getByLabel("Score for You")).toHaveValue(expected);
	}
});

test("Discard deletes an unsaved Another round", async ({ newPerson }) => {
	const ana = await newPerson("Ana");
	const { page } = ana;
	await page.goto(`/plays/${(await logDuel(ana)).id}`);
	await getButton(page, "Another round").click();
	await fillScores(page, { You: "5" });
	await expect.poll(() => playsOf(ana)).toHaveLength(2);
	await getButton(page, "Close").click();
	await getButton(page, "Discard").click();
	await expect.poll(() => playsOf(ana)).toHaveLength(1);
});

test("offers to link a game typed offline after reconnecting", async ({
	newPerson,
}) => {
	const ana = await newPerson("Ana");
	const { page } = ana;
	await page.goto("/log-play");
	const searchBox = page.getByRole("searchbox", { name: "Search games" });
	await expect(searchBox).toBeVisible();
	await page.context().setOffline(true);
	await searchBox.fill("Splendor");
	await page.getByRole("button", { name: /as typed/ }).click();
	await savePlay(page);
	await page.context().setOffline(false);
	await getButton(page, "Link games").click();
	await getButton(page, "Link").click();
	const splendor = await catalogGame(ana, "Splendor");
	await expect
		.poll(() => playsOf(ana))
		.toMatchObject([{ gameId: splendor.id }]);
});

test("requests a screen wake lock while the form is open", async ({
	newPerson,
}) => {
	const ana = await newPerson("Ana");
	await ana.page.addInitScript(() => {
		navigator.wakeLock.request = async () => {
			window.isAwake = true;
			return { release: () => (window.isAwake = false) };
		};
	});
	const isAwake = () => ana.page.evaluate(() => window.isAwake);
	await openLogPlay(ana);
	await expect.poll(isAwake).toBe(true);
	await savePlay(ana.page);
	await expect.poll(isAwake).toBe(false);
});

test("History throws no error when one play is redated and another deleted", async ({
	newPerson,
}) => {
	const ana = await newPerson("Ana");
	const { page } = ana;
	const errors = [];
	page.on("pageerror", ({ message }) => errors.push(message));
	const redated = await logDuel(ana, { playedOn: "2026-04-16" });
	const deleted = await logDuel(ana, { playedOn: "2026-04-16" });
	const getRow = ({ id }) =>
		page.locator(`a[href="/plays/${id}"]:visible`).first();
	await page.goto("/plays");
	await getRow(redated).click();
	await page.getByRole("link", { name: "Edit play" }).click();
	await page.getByLabel("Date").fill("2026-03-01");
	await savePlay(page);
	await page.goBack();
	await getRow(deleted).click();
	await getButton(page, "Delete play").click();
	await expect
		.poll(() => playsOf(ana))
		.toMatchObject([{ playedOn: "2026-03-01" }]);
	await expect(getRow(redated)).toBeVisible();
	expect(errors).toEqual([]);
});
