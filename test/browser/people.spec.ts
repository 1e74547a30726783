import { expect } from "@playwright/test";
import { routeTable as routes } from "@lidlift/core/route-table";
import { createHousehold } from "../support/households";
import { catalogGame, logPlay, playsOf } from "../support/records";
import { expectAccessible } from "./support/expect-accessible";
import { test } from "./support/fixtures";
import { getButton, openLogPlay, savePlay } from "./support/log-play-page";

let ana, page;

test.beforeEach(async ({ newPerson }) => {
	ana = await newPerson("Ana");
	page = ana.page;
});

test("a bot and anonymous opponents stay out of the stats about people", async () => {
	await openLogPlay(ana);
	await getButton(page, "Add player").click();
	await getButton(page, "Anonymous opponent").dblclick();
	await page.getByLabel("Friend or guest name").fill("Automa");
	await page.getByRole("button", { name: /Add as a bot/ }).click();
	await expect(
		page.getByText("You · Jon · Opponent 1 · Opponent 2 · Automa"),
	).toBeVisible();
	await getButton(page, "Done").click();
	await savePlay(page);

	await page.getByRole("radio", { name: "Stats" }).click();

	await expect(
		page.getByRole("link", { name: /^(Jon|Automa|Opponent)/ }),
	).toHaveText([/Jon/]);
});

test("a group saved offline adds its players to the next play", async () => {
	await openLogPlay(ana, { guestNames: ["Jon", "Kim"] });
	await ana.goOffline();
	await getButton(page, "Add player").click();
	await getButton(page, "Save as a group").click();
	await page
		.getByRole("textbox", { name: "Name", exact: true })
		.fill("Thursdays");
	await getButton(page, "Save").click();
	await getButton(page, "Done").click();
	await savePlay(page);

	await page.getByRole("link", { name: "Log play" }).click();
	await page.getByRole("button", { name: /Azul/ }).click();
	await getButton(page, "Thursdays").click();

	await expect(page.getByLabel(/^Score for/)).toHaveCount(3);
	await ana.goOnline();
	await expect
		.poll(() => ana.call(routes.listGroups, {}))
		.toMatchObject({
			groups: [
				{
					name: "Thursdays",
					profileIds: [ana.id],
					guestIds: [expect.any(String), expect.any(String)],
				},
			],
		});
});

test("the add-player sheet sends a housemate a friend request", async ({
	server,
}) => {
	const ben = await server.newPerson("Ben");
	await createHousehold(ana, ben);
	await openLogPlay(ana);
	await getButton(page, "Add player").click();

	await getButton(page, "Add friend: Ben").click();

	await expect(page.getByText("Request sent")).toBeVisible();
	expect((await ben.call(routes.listFriends, {})).requests).toHaveLength(1);
});

test('"This is me" works offline and keeps the win', async () => {
	await logPlay(ana, await catalogGame(ana, "Azul"), {
		participants: [
			{ guestName: "Annie", categoryScores: { Score: 55 }, isWinner: true },
		],
	});
	await page.goto("/guests");
	await getButton(page, "Options for Annie").click();
	await expectAccessible(page);
	await ana.goOffline();

	await page.getByRole("button", { name: /This is me/ }).click();
	await getButton(page, "Yes, that's me").click();

	await expect(page.getByText("No guests yet")).toBeVisible();
	await ana.goOnline();
	await expect
		.poll(() => playsOf(ana))
		.toMatchObject([
			{ participants: [{ profileId: ana.id, total: 55, isWinner: true }] },
		]);
});
