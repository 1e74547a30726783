import { expect } from "@playwright/test";
import { routeTable as routes } from "@lidlift/core/route-table";
import { befriend, catalogGame, logPlay, playsOf } from "../support/records";
import { expectAccessible } from "./support/expect-accessible";
import { test } from "./support/fixtures";
import { getButton, savePlay } from "./support/log-play-page";

let ana, page, gloomhaven, play;

test.beforeEach(async ({ newPerson }) => {
	ana = await newPerson("Ana");
	page = ana.page;
	gloomhaven = await catalogGame(ana, "Gloomhaven");
	play = await logPlay(ana, gloomhaven, {
		variant: "Scenario 1",
		notes: "Jon owes 10 gold",
		participants: [
			{ profileId: ana.id, role: "Brute" },
			{ guestName: "Jon", role: "Tinkerer" },
		],
	});
});

async function createCampaign() {
	const { id } = await ana.call(routes.createCampaign, {
		body: { name: "Lanterns", gameId: gloomhaven.id },
	});
	await ana.call(routes.updatePlay, { params: play, body: { campaignId: id } });
	return id;
}

test("a campaign created offline continues with its players, roles and last notes", async () => {
	await page.goto("/campaigns");
	await getButton(page, "New campaign").click();
	await ana.goOffline();
	await page.getByRole("button", { name: /Gloomhaven/ }).click();
	await page.getByRole("textbox", { name: "Name" }).fill("Lanterns");
	await getButton(page, "Save").click();
	await getButton(page, "Choose plays").click();
	await page.getByRole("checkbox", { name: /Scenario 1/ }).click();
	await getButton(page, "Done").click();
	await expectAccessible(page);

	await page.getByRole("link", { name: "Continue Lanterns" }).click();
	await getButton(page, "Copy to notes").click();
	await savePlay(page);

	await ana.goOnline();
	await expect.poll(() => playsOf(ana)).toHaveLength(2);
	const [campaign] = (await ana.call(routes.listCampaigns, {})).campaigns;
	const expected = {
		campaignId: campaign.id,
		notes: "Jon owes 10 gold",
		participants: [
			{ profileId: ana.id, role: "Brute" },
			{ guestName: "Jon", role: "Tinkerer" },
		],
	};
	expect(await playsOf(ana)).toMatchObject([expected, expected]);
});

test("undoing a campaign's deletion restores its timeline", async () => {
	await page.goto(`/campaigns/${await createCampaign()}`);
	await getButton(page, "Campaign options").click();
	await page.getByRole("button", { name: /Delete campaign/ }).click();
	await expect(page.getByText("No campaigns yet")).toBeVisible();

	await getButton(page, "Undo").click();

	await expect(
		page.getByRole("link", { name: /Lanterns.*1 play/ }),
	).toBeVisible();
});

test("a tagged friend's next round is saved without the logger's campaign", async ({
	newPerson,
}) => {
	const ben = await newPerson("Ben");
	await befriend(ana, ben);
	const tagged = await logPlay(ana, gloomhaven, {
		campaignId: await createCampaign(),
		participants: [{ profileId: ben.id }],
	});
	await ben.page.goto(`/plays/${tagged.id}`);

	await getButton(ben.page, "Another round").click();

	await expect
		.poll(async () => (await playsOf(ben))[0])
		.toMatchObject({ createdBy: ben.id, campaignId: null });
});
