import { expect } from "@playwright/test";
import { addToDay, today } from "@lidlift/core/days";
import { catalogGame, logPlay } from "../support/records";
import { importFile } from "../support/run-import";
import { expectAccessible } from "./support/expect-accessible";
import { test } from "./support/fixtures";
import { fillScores, getButton, savePlay } from "./support/log-play-page";
import { getPlayRows } from "./support/offline-steps";

function scored(
	person,
	Score,
	{ guestName = "Jon", won = false, ...play } = {},
) {
	const participants = [
		{ profileId: person.id, categoryScores: { Score }, isWinner: won },
		{ guestName, isWinner: !won },
	];
	return { participants, ...play };
}

test("acceptance 10: plays with totals of 40 and 55 show a best score of 55", async ({
	newPerson,
}) => {
	const ana = await newPerson("Ana");
	const { page } = ana;
	const azul = await catalogGame(ana, "Azul");
	const best = await logPlay(ana, azul, scored(ana, 55));
	await logPlay(ana, azul, scored(ana, 40));

	await page.goto("/plays");
	const record = page.getByRole("link", { name: /Azul.*Best score 55/i });
	await expect(record).toBeVisible();
	await page.getByRole("radio", { name: "Best scores" }).click();
	await expect(
		page.getByRole("searchbox", { name: "Find a game" }),
	).toBeVisible();
	await expectAccessible(page);
	await record.click();
	await expect(page).toHaveURL(`/plays/${best.id}`);
});

test("marked lowest-wins, 12 and 40 show a lowest score of 12", async ({
	newPerson,
}) => {
	const ana = await newPerson("Ana");
	const game = await catalogGame(ana, "No Thanks");
	for (const score of [12, 40])
		await logPlay(ana, game, scored(ana, score, { rule: "lowest" }));

	await ana.page.goto("/plays?view=bests");
	await expect(
		ana.page.getByRole("link", { name: /Lowest score 12/i }),
	).toBeVisible();
});

test("history is searched and filtered, and keeps its filters through a reload", async ({
	newPerson,
}) => {
	const ana = await newPerson("Ana");
	const { page } = ana;
	const [azul, wingspan] = [
		await catalogGame(ana, "Azul"),
		await catalogGame(ana, "Wingspan"),
	];
	await logPlay(
		ana,
		azul,
		scored(ana, 40, { playedOn: "2025-03-01", place: "Café Central" }),
	);
	await logPlay(ana, azul, scored(ana, 55, { guestName: "Priya" }));
	await logPlay(ana, wingspan, scored(ana, 80));
	const rows = getPlayRows(page);
	async function choose(filter, choice) {
		await getButton(page, filter).click();
		await page.getByRole("checkbox", { name: choice }).click();
		await getButton(page, "Done").click();
	}

	await page.goto("/plays");
	await expect(rows).toHaveCount(3);
	await expect(rows.filter({ hasText: "New personal best" })).toHaveText(
		/You 55/,
	);
	await expectAccessible(page);

	await choose("Game", /^Azul/);
	await expect(rows).toHaveCount(2);
	await choose("Player", /^Jon/);
	await expect(page).toHaveURL(/player=/);
	await page.reload();
	await expect(rows).toHaveText([/You 40/]);
	await getButton(page, "Period: All time").click();
	await page.getByRole("radio", { name: /^April 2026/ }).click();
	await expect(page.getByText("No plays match")).toBeVisible();

	await page.getByRole("button", { name: "Clear filters" }).click();
	await page.getByRole("button", { name: "Search" }).click();
	await page.getByRole("searchbox", { name: "Search plays" }).fill("cafe");
	await expect(rows).toHaveText([/You 40/]);
});

test("stats follow the period, and a game's own stats lead to its plays", async ({
	newPerson,
}) => {
	const ana = await newPerson("Ana");
	const { page } = ana;
	const azul = await catalogGame(ana, "Azul");
	await logPlay(
		ana,
		azul,
		scored(ana, 40, { playedOn: "2025-03-01", durationMin: 30 }),
	);
	await logPlay(
		ana,
		azul,
		scored(ana, 55, { playedOn: "2025-12-24", durationMin: 60, won: true }),
	);
	await logPlay(
		ana,
		await catalogGame(ana, "Wingspan"),
		scored(ana, 80, { playedOn: "2024-06-01" }),
	);
	const figure = (label) =>
		page
			.getByText(label, { exact: true })
			.filter({ visible: true })
			.locator("..");

	await page.goto("/plays?view=stats");
	await expect(figure("Win rate")).toContainText("33%");
	await expectAccessible(page);
	await page.getByRole("button", { name: "2025: 2 plays" }).click();
	await expect(figure("Hours")).toContainText("1.5");
	await expect(page.getByRole("img", { name: /Played on 1 day/ })).toHaveCount(
		2,
	);
	await getButton(page, "Period: 2025").click();
	await page.getByRole("radio", { name: /^December 2025/ }).click();
	await expect(getButton(page, "Period: December 2025")).toBeVisible();
	await expect(figure("Win rate")).toContainText("100%");
	await expectAccessible(page);

	await page.goto(`/games/${azul.id}`);
	await expect(figure("Average score")).toContainText("47.5");
	await expect(figure("Average length")).toContainText("45 min");
	await expect(
		page.getByRole("img", { name: "Your scores, oldest first: 40, 55" }),
	).toBeVisible();
	await page.getByRole("link", { name: /See 2 plays/ }).click();
	await expect(
		page.getByRole("heading", { name: "2 of 3 plays" }),
	).toBeVisible();
});

test("a game's leaderboard links to the plays of each player", async ({
	newPerson,
}) => {
	const ana = await newPerson("Ana");
	const azul = await catalogGame(ana, "Azul");
	await logPlay(ana, azul, scored(ana, 40, { guestName: "Jon" }));
	await logPlay(ana, azul, scored(ana, 55, { guestName: "Kim", won: true }));
	await ana.page.goto(`/games/${azul.id}`);

	await ana.page.getByRole("link", { name: "Jon: 1 play, 1 win" }).click();

	await expect(ana.page.getByText("1 of 2 plays")).toBeVisible();
});

test("a place in Stats opens the history filtered by that place", async ({
	newPerson,
}) => {
	const ana = await newPerson("Ana");
	const azul = await catalogGame(ana, "Azul");
	for (const place of ["Home", "cafe", "Café"])
		await logPlay(ana, azul, { place });
	await ana.page.goto("/plays?view=stats");

	await ana.page.getByRole("link", { name: "Café: 2 plays" }).click();

	await expect(ana.page.getByText("2 of 3 plays")).toBeVisible();
});

test("scrolling reaches the oldest play of a long history", async ({
	newPerson,
}) => {
	const ana = await newPerson("Ana");
	const { page } = ana;
	const rows = Array.from(
		{ length: 300 },
		(_, index) => `${addToDay("2025-01-01", index, "day")},Azul,Ana`,
	);
	await importFile(
		ana,
		["Date,Game,Players", "2024-01-01,Jaipur,Ana", ...rows].join("\n"),
	);
	await page.goto("/plays");
	await page.getByRole("link", { name: /^Azul/ }).first().hover();

	await expect(async () => {
		await page.mouse.wheel(0, 50_000);
		await expect(page.getByRole("link", { name: /^Jaipur/ })).toBeVisible({
			timeout: 500,
		});
	}).toPass();
});

test("after the eighth round, its result and Another round are above the toast", async ({
	newPerson,
}) => {
	const ana = await newPerson("Ana");
	const { page } = ana;
	const azul = await catalogGame(ana, "Azul");
	const first = await logPlay(
		ana,
		azul,
		scored(ana, 40, { playedOn: today() }),
	);
	for (let round = 2; round < 8; round++)
		await logPlay(
			ana,
			azul,
			scored(ana, 30, { playedOn: today(), roundOf: first.id }),
		);
	await page.goto("/plays");
	await getButton(page, "Another round").click();
	await fillScores(page, { You: "55", Jon: "50" });

	await savePlay(page);

	const toast = await page
		.getByText("New personal best: 55 at Azul")
		.boundingBox();
	const button = await getButton(page, "Another round").boundingBox();
	expect(button.y + button.height).toBeLessThan(toast.y);
	await expect(page.getByText("You win")).toBeInViewport();
	await expect(page.getByText("Your best score, up from 40")).toBeInViewport();
});

test("History survives editing one play's date and deleting another", async ({
	newPerson,
}) => {
	const ana = await newPerson("Ana");
	const { page } = ana;
	const azul = await catalogGame(ana, "Azul");
	const oldest = await logPlay(
		ana,
		azul,
		scored(ana, 10, { playedOn: "2026-04-01" }),
	);
	await logPlay(ana, azul, scored(ana, 20, { playedOn: "2026-04-02" }));
	await logPlay(ana, azul, scored(ana, 30, { playedOn: "2026-04-03" }));
	await page.goto("/plays");
	await getPlayRows(page).filter({ hasText: "You 10" }).click();
	await page.getByRole("link", { name: "Edit play" }).click();
	await page.locator('input[type="date"]').fill("2026-04-03");
	await getButton(page, "Save play").click();
	await expect(page).toHaveURL(`/plays/${oldest.id}`);
	await getButton(page, "Back").click();

	await getPlayRows(page).filter({ hasText: "You 20" }).click();
	await getButton(page, "Delete play").click();

	await expect(getPlayRows(page)).toHaveCount(2);
});
