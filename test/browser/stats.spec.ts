import { expect } from "@playwright/test";
import { collectionRoutes } from "@lidlift/core/collection-routes";
import { catalogGame, logPlay } from "../support/records";
import { expectAccessible } from "./support/expect-accessible";
import { test } from "./support/fixtures";
import { getButton } from "./support/log-play-page";

let ana, page, root, jonId;

function getLink(name) {
	return page.getByRole("link", { name });
}

function expectHistoryCount(playCount) {
	return expect(
		page.getByRole("heading", { name: `${playCount} of 3 plays` }),
	).toBeVisible();
}

// Ana beats Jon twice, and then Jon wins a game of four.
test.beforeEach(async ({ newPerson }) => {
	ana = await newPerson("Ana");
	page = ana.page;
	root = await catalogGame(ana, "Root");
	for (const playedOn of ["2025-03-01", "2025-06-01"])
		await logPlay(ana, root, {
			playedOn,
			participants: [
				{ profileId: ana.id, role: "Eyrie", isWinner: true },
				{ guestName: "Jon", role: "Marquise" },
			],
		});
	const play = await logPlay(ana, root, {
		playedOn: "2025-09-01",
		variant: "Winter map",
		participants: [
			{ profileId: ana.id, role: "Eyrie" },
			{ guestName: "Jon", role: "Vagabond", isWinner: true },
			{ guestName: "Kim" },
			{ guestName: "Lee" },
		],
	});
	jonId = play.participants[1].guestId;
});

test("three plays show only the cards that have data", async () => {
	await page.goto("/plays?view=stats");

	await expect(page.getByRole("heading", { level: 2 })).toHaveText([
		"Your form",
		"Most played",
		"Played with",
		"Activity",
	]);
});

test("a filter set in Stats also applies to History", async () => {
	await page.goto("/plays?view=stats");
	await getButton(page, "All filters").click();
	await page.getByRole("button", { name: /^Variant/ }).click();
	await page.getByRole("radio", { name: /^Winter map/ }).click();
	await expect(getLink("0% Win rate")).toBeVisible();

	await page.getByRole("radio", { name: "History" }).click();

	await expectHistoryCount(1);
});

test("a date range includes its first and last day", async () => {
	await page.goto("/plays");
	await getButton(page, "Period: All time").click();
	await page.getByLabel("From", { exact: true }).fill("2025-03-01");
	await page.getByLabel("To", { exact: true }).fill("2025-06-01");
	await expectAccessible(page);

	await getButton(page, "Use these dates").click();

	await expectHistoryCount(2);
});

test("offline, a player's page opens the plays behind a figure", async () => {
	await page.goto("/plays?view=stats");
	await getLink("Jon: 3 plays").waitFor();
	await ana.goOffline();
	await getLink("Jon: 3 plays").click();
	await expect(getLink("oldest first: You, You, Jon")).toBeVisible();
	await expectAccessible(page);

	await getLink(/^2 You won/i).click();

	await expectHistoryCount(2);
});

test("Back from a figure's plays keeps the page's own filter", async () => {
	await page.goto(`/players/${jonId}?playerCount=2`);
	await getLink(/^2 You won/i).click();
	await getButton(page, "Clear filters").click();

	await getButton(page, "Back").click();

	await expect(getLink("2 Together")).toBeVisible();
});

test("Game detail links a role's win rate to its plays", async () => {
	await page.goto(`/games/${root.id}`);
	await expect(getLink("Eyrie: won 2 of 3 plays, 67%")).toBeVisible();

	await getLink("Marquise: won 0 of 2 plays").click();

	await expectHistoryCount(2);
});

test("a group's league table compares wins with chance", async () => {
	const body = { name: "Thursdays", profileIds: [ana.id], guestIds: [jonId] };
	await ana.call(collectionRoutes.createGroup, { body });
	await page.goto("/groups");

	await getLink(/^Thursdays/).click();

	await expect(
		getLink("1. You: +0.8, won 2 of 3 · 1.3 expected"),
	).toBeVisible();
	await expect(
		getLink("2. Jon: −0.3, won 1 of 3 · 1.3 expected"),
	).toBeVisible();
	await expectAccessible(page);
});
