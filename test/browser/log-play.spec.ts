import { expect } from "@playwright/test";
import { befriend, catalogGame, logPlay, playsOf } from "../support/records";
import { waitForStoredText } from "./support/device-storage";
import { expectAccessible } from "./support/expect-accessible";
import { test } from "./support/fixtures";
import {
	fillScores,
	getButton,
	getCheckbox,
	openLogPlay,
	openOnlyPlay,
	savePlay,
} from "./support/log-play-page";
import { getPlayRows } from "./support/offline-steps";

const PHONE = { hasTouch: true, isMobile: true };

async function chooseRule(page, name) {
	await getButton(page, "Highest wins").click();
	await page.getByRole("radio", { name }).click();
}

function getResultRows(page) {
	return page.getByRole("list", { name: "Result" }).getByRole("listitem");
}

test.describe("tap counts from Game detail with four players and a ready sheet", () => {
	let ana, page, tapCount;

	test.beforeEach(async ({ newPerson }) => {
		ana = await newPerson("Ana", PHONE);
		page = ana.page;
		const wingspan = await catalogGame(ana, "Wingspan");
		for (const guestNames of [
			["Kim", "Leo", "Noor"],
			["Jon", "Maya", "Priya"],
		]) {
			const guests = guestNames.map((guestName) => ({ guestName }));
			await logPlay(ana, wingspan, {
				participants: [{ profileId: ana.id }, ...guests],
			});
		}
		await page.goto(`/games/${(await catalogGame(ana, "Azul")).id}`);

		tapCount = 0;
		await page.exposeFunction("countTap", () => tapCount++);
		await page.evaluate(() =>
			addEventListener(
				"touchstart",
				({ target }) => {
					const isDigitKey = /^\d$/.test(target.textContent);
					if (!isDigitKey) window.countTap();
				},
				{ capture: true },
			),
		);
		await page.getByRole("link", { name: "Log play" }).tap();
	});

	async function tapScores(scores) {
		await expect(page.getByLabel("Columns for You")).toBeAttached();
		await expect(page.getByLabel("Score for You")).toBeInViewport();
		await page.getByLabel("Score for You").tap();
		for (const [index, score] of scores.entries()) {
			if (index > 0) await getButton(page, "Next").tap();
			for (const digit of score) await getButton(page, digit).tap();
		}
	}

	async function saveAndGetParticipants() {
		await getButton(page, "Save play").tap();
		await expect.poll(() => playsOf(ana)).toHaveLength(3);
		return (await playsOf(ana))[0].participants;
	}

	test("takes 7 taps with scores and the last line-up", async () => {
		await page.getByText("Same players as last time").tap();
		await tapScores(["61", "72", "48", "55"]);
		expect(await saveAndGetParticipants()).toMatchObject([
			{ profileId: ana.id, total: 61, isWinner: false },
			{ guestName: "Jon", total: 72, isWinner: true },
			{ guestName: "Maya", total: 48, isWinner: false },
			{ guestName: "Priya", total: 55, isWinner: false },
		]);
		expect(tapCount).toBe(7);
	});

	test("takes 9 taps with scores and a new line-up of known players", async () => {
		for (const name of ["Leo", "Maya", "Kim"])
			await getCheckbox(page, name).tap();
		await tapScores(["61", "72", "48", "55"]);
		expect(await saveAndGetParticipants()).toMatchObject([
			{ profileId: ana.id, total: 61 },
			{ guestName: "Leo", total: 72 },
			{ guestName: "Maya", total: 48 },
			{ guestName: "Kim", total: 55 },
		]);
		expect(tapCount).toBe(9);
	});

	test("takes 4 taps with a winner and no scores", async () => {
		await page.getByText("Same players as last time").tap();
		await getCheckbox(page, "Maya won").tap();
		expect(await saveAndGetParticipants()).toMatchObject([
			{ total: null, isWinner: false },
			{ total: null, isWinner: false },
			{ total: null, isWinner: true, guestName: "Maya" },
			{ total: null, isWinner: false },
		]);
		expect(tapCount).toBe(4);
	});
});

test("logs a first play of an unowned game with every field", async ({
	newPerson,
}) => {
	const ana = await newPerson("Ana", {
		viewport: { width: 1280, height: 800 },
	});
	const { page } = ana;
	await page.goto("/");
	await page.getByRole("link", { name: "Log play" }).click();
	await page.getByRole("searchbox", { name: "Search games" }).fill("wingspan");
	await page.getByRole("button", { name: /^Wingspan\W*2019/ }).click();

	await page.getByLabel("Duration in minutes").fill("65");
	await getButton(page, "Add player").click();
	await page.getByLabel("Friend or guest name").fill("Jon");
	await getButton(page, "Done").click();
	await getButton(page, "Add or change a category").click();
	await page.getByLabel("New category").pressSequentially("Feathers\nNests");
	await getButton(page, "Done").click();
	await page.getByLabel("Feathers for You").click();
	await page.keyboard.type("12+7-3\n20\n12,5\n-4\n");
	await expect(page.getByText("28.5", { exact: true })).toBeVisible();
	await page.getByLabel("Notes").fill("<b>Close</b> game");
	await page.getByLabel("Place").fill("Café Central");
	await getButton(page, "Choose").click();
	await page.getByRole("checkbox", { name: /European/ }).click();
	await expectAccessible(page);
	await savePlay(page);

	await expect
		.poll(() => playsOf(ana))
		.toMatchObject([
			{
				durationMin: 65,
				notes: "<b>Close</b> game",
				place: "Café Central",
				expansionIds: [(await catalogGame(ana, "Wingspan European")).id],
				participants: [
					{ categoryScores: { Feathers: 16, Nests: 12.5 }, isWinner: true },
					{ categoryScores: { Feathers: 20, Nests: -4 }, guestName: "Jon" },
				],
			},
		]);
});

test("keeps the active cell in view with 8 players and 3 categories at 320 px", async ({
	newPerson,
}) => {
	const ana = await newPerson("Ana", {
		...PHONE,
		viewport: { width: 320, height: 568 },
	});
	const { page } = ana;
	const categories = ["Rows", "Columns", "Colours"];
	const guestNames = ["Bartholomew Featherstonehaugh", ..."CDEFGH"];
	await logPlay(ana, await catalogGame(ana, "Azul"), { categories });
	await openLogPlay(ana, { guestNames });

	await page.getByLabel("Rows for You").tap();
	await expectAccessible(page);
	for (const category of categories) {
		for (const name of ["You", ...guestNames]) {
			const cell = page.getByLabel(`${category} for ${name}`);
			await expect(cell).toBeFocused();
			await expect(cell).toBeInViewport({ ratio: 0.95 });
			await page.getByRole("button", { name: /^(Next|Done)$/ }).tap();
		}
	}
	await expect(page.getByRole("group", { name: "Score keypad" })).toBeHidden();
});

test("keeps the input and names the error when a score is invalid", async ({
	newPerson,
}) => {
	const ana = await newPerson("Ana");
	const { page } = ana;
	await openLogPlay(ana);
	await page.getByLabel("Notes").fill("Close game");
	await fillScores(page, { You: "40", Jon: "1..2" });
	await getButton(page, "Save play").click();

	await expect(page.getByRole("alert")).toContainText("“1..2” is not a score");
	await expect(page.getByLabel("Score for Jon")).toHaveValue("1..2");
	await expect(page.getByLabel("Score for You")).toHaveValue("40");
	await expect(page.getByLabel("Notes")).toHaveValue("Close game");

	await fillScores(page, { Jon: "12" });
	await savePlay(page);
	await expect.poll(() => playsOf(ana)).toHaveLength(1);
});

test("tags the friends and selects the expansions in the URL", async ({
	newPerson,
	server,
}) => {
	const ana = await newPerson("Ana");
	const ben = await server.newPerson("Ben");
	await befriend(ana, ben);
	const wingspan = await catalogGame(ana, "Wingspan");
	const expansion = await catalogGame(ana, "Wingspan European");
	await ana.page.goto(
		`/log-play?gameId=${wingspan.id}&friends=${ben.id}&expansions=${expansion.id}`,
	);
	await expect(ana.page.getByText(/^Tagged friends see/)).toBeVisible();
	await savePlay(ana.page);
	await expect
		.poll(() => playsOf(ben))
		.toMatchObject([{ expansionIds: [expansion.id] }]);
});

test.describe("drafts", () => {
	test("restores the draft after a reload", async ({ newPerson }) => {
		const ana = await newPerson("Ana");
		const { page } = ana;
		await openLogPlay(ana);
		await fillScores(page, { You: "40", Jon: "12+7" });
		await page.getByLabel("Notes").fill("Half-time");
		await expect(page.getByLabel("Score for Jon")).toHaveValue("19");
		await waitForStoredText(page, "Half-time");

		await page.reload();
		await expect(page.getByLabel("Score for Jon")).toHaveValue("19");
		await expect(page.getByLabel("Notes")).toHaveValue("Half-time");
	});

	test("fills in the duration from a timer that ran through a reload", async ({
		newPerson,
	}) => {
		const ana = await newPerson("Ana");
		const { page } = ana;
		const startTime = Date.now();
		await page.clock.setFixedTime(startTime);
		await openLogPlay(ana);
		await getButton(page, "Start timer").click();
		await expect(getButton(page, "Stop timer at 00:00")).toBeVisible();
		await waitForStoredText(page, `timerStartedAt\\":${startTime}`);

		await page.clock.setFixedTime(startTime + 42 * 60_000);
		await page.reload();
		await expect(getButton(page, "Stop timer at 42:00")).toBeVisible();
		await savePlay(page);
		await expect.poll(() => playsOf(ana)).toMatchObject([{ durationMin: 42 }]);
	});

	test("offers a closed draft in the game picker", async ({ newPerson }) => {
		const ana = await newPerson("Ana");
		const { page } = ana;
		await openLogPlay(ana);
		await fillScores(page, { You: "40" });
		await getButton(page, "Close").click();
		await expect(page.getByText("Your draft is kept")).toBeVisible();

		await page.goto("/log-play");
		await page.getByRole("link", { name: /Continue Azul/ }).click();
		await expect(page.getByLabel("Score for You")).toHaveValue("40");
	});
});

test.describe("results", () => {
	const getHeadline = (page) => page.getByRole("heading", { level: 1 });

	test("ranks 50, 50 and 40 as 1, 1 and 3", async ({ newPerson }) => {
		const ana = await newPerson("Ana");
		const { page } = ana;
		await openLogPlay(ana, { guestNames: ["Jon", "Kim"] });
		await fillScores(page, { You: "40", Jon: "50", Kim: "50" });
		await savePlay(page);
		await openOnlyPlay(page);
		await expect(getResultRows(page)).toHaveText([
			/^1.*Jon/,
			/^1.*Kim/,
			/^3.*You/,
		]);
		await expect(getHeadline(page)).toHaveText("Jon and Kim tie");
		await expectAccessible(page);
	});

	test("records a team's win as two wins and no tie", async ({ newPerson }) => {
		const ana = await newPerson("Ana");
		const { page } = ana;
		await openLogPlay(ana, { guestNames: ["Jon", "Kim", "Leo"] });
		await getCheckbox(page, "Teams").click();
		await fillScores(page, { You: "30", Jon: "30", Kim: "45", Leo: "5" });
		await savePlay(page);
		await openOnlyPlay(page);
		const winners = getResultRows(page).filter({
			has: page.getByLabel("Winner"),
		});
		await expect(winners).toHaveText([/You.*Team A · 60/, /Jon.*Team A · 60/]);
		await expect(getHeadline(page)).not.toContainText("tie");
	});

	test("records a lost co-operative play", async ({ newPerson }) => {
		const ana = await newPerson("Ana");
		const { page } = ana;
		await openLogPlay(ana);
		await chooseRule(page, /Co-operative/);
		await getCheckbox(page, "Lost together").click();
		await savePlay(page);
		await expect(getPlayRows(page)).toHaveText([/Lost together/]);
		await expect
			.poll(() => playsOf(ana))
			.toMatchObject([{ rule: "cooperative", nobodyWon: true }]);
	});
});

test("shows 16 April, picked in Lisbon, as 16 April in Los Angeles and Auckland", async ({
	newPerson,
}) => {
	const ana = await newPerson("Ana", { timezoneId: "Europe/Lisbon" });
	await openLogPlay(ana);
	await ana.page.getByLabel("Date").fill("2026-04-16");
	await savePlay(ana.page);
	await expect
		.poll(() => playsOf(ana))
		.toMatchObject([{ playedOn: "2026-04-16" }]);

	const [play] = await playsOf(ana);
	for (const timezoneId of ["America/Los_Angeles", "Pacific/Auckland"]) {
		const { page } = await newPerson(ana, { timezoneId });
		await page.goto(`/plays/${play.id}`);
		await expect(
			page.getByText("Thu, April 16").filter({ visible: true }),
		).toBeVisible();
	}
});
