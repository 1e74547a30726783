import { expect } from "@playwright/test";
import { collectionRoutes } from "@lidlift/core/collection-routes";
import { playsOf, shelfOf } from "../support/records";
import { expectAccessible } from "./support/expect-accessible";
import { test } from "./support/fixtures";
import { createFriends } from "./support/friends";

async function createNight(newPerson) {
	const { ana, ben } = await createFriends(newPerson, { benOwns: ["Azul"] });
	const night = await ana.call(collectionRoutes.createGameNight, {
		body: {
			title: "Friday games",
			startsAt: "2100-01-15T19:30:00Z",
			timeZone: "Europe/London",
			place: "The attic",
			profileIds: [ben.id],
			gameIds: (await shelfOf(ben)).map(({ game }) => game.id),
		},
	});
	return { ana, ben, night };
}

async function replyAndVote(page, gameName: string) {
	await page.getByRole("radio", { name: "Yes" }).click();
	const response = page.waitForResponse((candidate) =>
		candidate.request().postData()?.includes('"vote"'),
	);
	await page.getByRole("checkbox", { name: `Vote for ${gameName}` }).click();
	expect((await response).status()).toBe(200);
}

async function replyAsGuest(page, url: string, name: string) {
	await page.goto(url);
	await page.getByRole("textbox", { name: "Your name" }).fill(name);
	await replyAndVote(page, "Azul");
}

test("four people, two without an account, plan, reply, vote and log", async ({
	newPerson,
	browser,
	page: jonPage,
}) => {
	test.slow();
	const { ana, ben } = await createFriends(newPerson, {
		anaOwns: ["Azul"],
		benOwns: ["Patchwork"],
	});
	const { page } = ana;
	await page.goto(`/tonight?friend=${ben.id}`);
	await expect(page.getByText("2 games fit")).toBeVisible();
	await page.getByRole("link", { name: "Plan a night" }).click();
	await page
		.getByLabel("Date", { exact: true })
		.fill(await page.evaluate(() => new Date().toLocaleDateString("sv")));
	await page.getByLabel("Start time").fill("23:55");
	await page.getByRole("textbox", { name: "Place" }).fill("The attic");
	await page.getByRole("button", { name: "Remove Patchwork" }).click();
	await expectAccessible(page);
	await page.getByRole("button", { name: "Create and invite" }).click();
	await page.getByRole("button", { name: "Invite by link" }).click();
	const url = await page.getByText(/\/s\/\w+/).innerText();
	await page.keyboard.press("Escape");

	await ben.page.goto("/nights");
	await ben.page.getByRole("link", { name: /Games at Ana's/ }).click();
	await replyAndVote(ben.page, "Azul");
	await ben.page
		.getByRole("button", { name: "Add a game from your shelf" })
		.click();
	await ben.page.getByRole("button", { name: /Patchwork/ }).click();
	await expect(
		ben.page.getByRole("checkbox", { name: "Patchwork", exact: true }),
	).toBeVisible();

	await replyAsGuest(jonPage, url, "Jon");
	const elifPage = await browser.newPage();
	await replyAsGuest(elifPage, url, "Elif");
	await expect(
		elifPage.getByText("Doesn't fit 4: takes at most 2"),
	).toBeVisible();
	await elifPage.close();
	await expectAccessible(jonPage);

	await page.reload();
	await expect(page.getByText("4 coming with you")).toBeVisible();
	await expectAccessible(page);
	const nightUrl = page.url();
	await page.getByRole("button", { name: "Log play" }).click();
	await page.getByRole("button", { name: /Azul.*3 votes/ }).click();
	await page.getByRole("button", { name: "Save play" }).click();
	for (const person of [ana, ben])
		await expect
			.poll(() => playsOf(person))
			.toMatchObject([
				{
					place: "The attic",
					participants: [
						{ profileId: ana.id },
						{ profileId: ben.id },
						{ guestName: "Jon" },
						{ guestName: "Elif" },
					],
				},
			]);

	await ben.page.goto(nightUrl);
	await ben.page.getByRole("button", { name: "Share results" }).click();
	const download = ben.page.waitForEvent("download");
	await ben.page.getByRole("button", { name: "Download picture" }).click();
	expect((await download).suggestedFilename()).toMatch(/\.png$/);
});

test("a guest changes their reply after a reload", async ({
	newPerson,
	page,
}) => {
	const { night } = await createNight(newPerson);
	await replyAsGuest(page, night.url, "Jon");
	await page.reload();
	await expect(
		page.getByRole("checkbox", { name: "Vote for Azul" }),
	).toBeChecked();
	await page.getByRole("radio", { name: "Maybe" }).click();
	await expect(
		page.getByText("1 coming with Ana · 1 maybe · 1 yet to reply"),
	).toBeVisible();
});

test("a guest's first reply stays selected while it is saved", async ({
	newPerson,
	page,
}) => {
	const { night } = await createNight(newPerson);
	await page.goto(night.url);
	await page.getByRole("textbox", { name: "Your name" }).fill("Jon");
	const yesOption = page.getByRole("radio", { name: "Yes" });
	const checkedStates = await yesOption.evaluateHandle((option) => {
		const states = [];
		new MutationObserver(() => states.push(option.ariaChecked)).observe(
			option,
			{ attributeFilter: ["aria-checked"] },
		);
		return states;
	});
	await yesOption.click();
	await expect(page.getByText("Are you coming, Jon?")).toBeVisible();

	expect(await checkedStates.jsonValue()).toEqual(["true"]);
});

test("markup in a guest's name stays text", async ({ newPerson, page }) => {
	const { night } = await createNight(newPerson);
	await replyAsGuest(page, night.url, "<script>");
	await expect(page.getByText("Are you coming, <script>?")).toBeVisible();
});

test("a friend in another time zone sees their own time", async ({
	newPerson,
}) => {
	const { ben, night } = await createNight(newPerson);
	const { page } = await newPerson(ben, { timezoneId: "Asia/Tokyo" });
	await page.goto(night.url);
	await expect(page).toHaveURL(`/nights/${night.id}`);
	await expect(page.getByText(/4:30\sAM your time/)).toBeVisible();
	await expect(page.getByRole("img", { name: /January 16/ })).toBeVisible();
});

test("the last synced plan opens offline", async ({ newPerson }) => {
	const { ben, night } = await createNight(newPerson);
	const { page } = ben;
	await page.goto(`/nights/${night.id}`);
	await page.getByRole("checkbox", { name: "Azul", exact: true }).click();
	await ben.goOffline();
	await page.goto("/friends");
	await page.getByRole("link", { name: /Game nights/ }).click();
	await page.getByRole("link", { name: /Friday games/ }).click();
	await expect(page.getByText("The attic")).toBeVisible();
	await expect(
		page.getByRole("checkbox", { name: "Azul", exact: true }),
	).toBeChecked();
});

async function chooseHostAction(page, night, action: string) {
	await page.goto(`/nights/${night.id}`);
	await expect(
		page.getByRole("button", { name: "Invite by link" }),
	).toBeVisible();
	await page.getByRole("button", { name: "More", exact: true }).click();
	await page.getByText(action, { exact: true }).click();
}

async function listPlans(person) {
	return (await person.call(collectionRoutes.listGameNights, {})).gameNights;
}

test("the host edits a night", async ({ newPerson }) => {
	const { ana, night } = await createNight(newPerson);
	await chooseHostAction(ana.page, night, "Edit");
	await ana.page.getByRole("textbox", { name: "Place" }).fill("The cellar");
	await ana.page.getByRole("button", { name: "Save" }).click();
	await expect(ana.page).toHaveURL(`/nights/${night.id}`);
	await expect
		.poll(() => listPlans(ana))
		.toMatchObject([
			{ place: "The cellar", startsAt: night.startsAt, gameIds: night.gameIds },
		]);
});

test("the host repeats a night a week later", async ({ newPerson }) => {
	const { ana, ben, night } = await createNight(newPerson);
	await chooseHostAction(ana.page, night, "Repeat");
	await ana.page.getByRole("button", { name: "Create and invite" }).click();
	await expect
		.poll(() => listPlans(ana))
		.toContainEqual(
			expect.objectContaining({
				startsAt: "2100-01-22T19:30:00.000Z",
				profileIds: [ben.id],
			}),
		);
});

test("the link shows that the host cancelled", async ({ newPerson, page }) => {
	const { ana, night } = await createNight(newPerson);
	await chooseHostAction(ana.page, night, "Cancel the night");
	await ana.page.getByRole("button", { name: "Cancel night" }).click();
	await expect
		.poll(() => listPlans(ana))
		.toMatchObject([{ isCancelled: true }]);
	await page.goto(night.url);
	await expect(page.getByText("This game night was cancelled.")).toBeVisible();
});

test("the host removes a reply", async ({ newPerson, page }) => {
	const { ana, night } = await createNight(newPerson);
	await replyAsGuest(page, night.url, "Jon");
	await ana.page.goto(`/nights/${night.id}`);
	await ana.page.getByText("2 coming with you").click();
	await ana.page.getByRole("button", { name: "Remove Jon" }).click();
	await ana.page.getByRole("button", { name: "Remove", exact: true }).click();
	await expect(ana.page.getByText("1 coming with you")).toBeVisible();
});
