import { expect } from "@playwright/test";
import { friendRoutes } from "@lidlift/core/friends/routes";
import { catalogGame, logPlay, playsOf } from "../support/records";
import { expectAccessible } from "./support/expect-accessible";
import { test } from "./support/fixtures";
import { createFriends } from "./support/friends";

const getBenChip = (page) =>
	page.getByRole("checkbox", { name: "Ben", exact: true });

async function savePlay(page) {
	await page.getByRole("button", { name: "Save play" }).click();
	await expect(page.getByText("Play saved")).toBeVisible();
}

test("acceptance 2: a play that tags the winner appears in their history as a win", async ({
	newPerson,
}) => {
	const { ana, ben } = await createFriends(newPerson, { anaOwns: ["Azul"] });
	await ana.page.goto("/log-play");
	await ana.page.getByRole("button", { name: /Azul/ }).click();
	await getBenChip(ana.page).click();
	await ana.page.getByRole("checkbox", { name: "Ben won" }).click();
	await savePlay(ana.page);
	await expect.poll(() => playsOf(ana)).toHaveLength(1);

	await ben.page.goto("/plays");
	await expect(
		ben.page.getByRole("link", { name: /Azul.*tagged by Ana.*Won/ }),
	).toBeVisible();
});

test("Save as guest keeps the one queued play whose tag was refused", async ({
	newPerson,
}) => {
	const gameNames = ["Azul", "Root", "Wingspan"];
	const { ana, ben } = await createFriends(newPerson, { anaOwns: gameNames });
	const { page } = ana;
	await page.goto("/");
	await expect(page.getByRole("link", { name: /Wingspan/ })).toBeVisible();
	await ana.goOffline();
	for (const name of gameNames) {
		await page.goto("/log-play");
		await page.getByRole("button", { name }).click();
		if (name === "Root") await getBenChip(page).click();
		await savePlay(page);
	}

	await ben.call(friendRoutes.removeFriend, { params: { id: ana.id } });
	await ana.goOnline();
	await expect.poll(() => playsOf(ana)).toHaveLength(2);
	await page.getByRole("link", { name: "Couldn't sync 1 change" }).click();
	await page
		.getByRole("group", { name: /a play of Root/ })
		.getByRole("button", { name: "Save as guest" })
		.click();

	await expect
		.poll(() => playsOf(ana))
		.toMatchObject([
			{},
			{
				participants: [
					{ profileId: ana.id },
					{ profileId: null, guestName: "Ben" },
				],
			},
			{},
		]);
});

test("a guest's plays offered offline from Guests are accepted on the Friends tab", async ({
	newPerson,
}) => {
	const { ana, ben } = await createFriends(newPerson);
	await logPlay(ana, await catalogGame(ana, "Azul"), {
		participants: [
			{ profileId: ana.id },
			{ guestName: "Benny", isWinner: true },
		],
	});

	await ana.page.goto("/guests");
	await ana.page.getByRole("button", { name: "Options for Benny" }).click();
	await ana.goOffline();
	await ana.page.getByRole("button", { name: /This is my friend/ }).click();
	await ana.page.getByRole("button", { name: ben.handle }).click();
	await ana.page.getByRole("button", { name: "Offer plays" }).click();
	await expect(ana.page.getByText("Offered 1 play to Ben")).toBeVisible();
	const offerResponse = ana.page.waitForResponse(/\/offers$/);
	await ana.goOnline();
	await offerResponse;

	await ben.page.goto("/friends");
	await ben.page.getByRole("button", { name: "Add to my history" }).click();
	await ben.page.getByRole("link", { name: /^Ana.*Last played/ }).click();
	await ben.page
		.getByRole("button", { name: "Head to head: you won 1, Ana won 0" })
		.click();
	await expectAccessible(ben.page);
	await ben.page.getByRole("link", { name: "See 1 play together" }).click();
	await expect(
		ben.page.getByRole("link", { name: /Azul.*tagged by Ana/ }),
	).toBeVisible();
});

test("Keep mine removes the tagged duplicate and shows the own play", async ({
	newPerson,
}) => {
	const { ana, ben } = await createFriends(newPerson);
	const { page } = ana;
	const azul = await catalogGame(ana, "Azul");
	const own = await logPlay(ana, azul, {
		participants: [{ profileId: ana.id }, { guestName: "Ben" }],
	});
	await logPlay(ben, azul, {
		participants: [{ profileId: ben.id }, { profileId: ana.id }],
	});

	await page.goto("/plays");
	await page.getByRole("link", { name: /tagged by Ben.*Logged twice/ }).click();
	await page.getByRole("button", { name: "Keep mine" }).click();
	await page
		.getByRole("dialog")
		.getByRole("button", { name: "Keep mine" })
		.click();

	await expect(page).toHaveURL(`/plays/${own.id}`);
	await expect.poll(() => playsOf(ana)).toMatchObject([{ id: own.id }]);
});
